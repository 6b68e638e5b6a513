import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FormRequest } from '../domain/drafts/startDraft';
import type { Direction } from '../domain/records/record';
import type { RecordFilter } from '../domain/records/recordFilter';
import type { TextSettingName } from '../domain/settings/settings';

export type TabParamList = {
  Ledger: { direction?: Direction } | undefined;
  Search: undefined;
  Export: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RecordForm: FormRequest;
  RecordDetail: { recordId: string };
  RecordHistory: { recordId: string };
  LinkRecord: { recordId: string };
  /** A null `recordId` shows the photos of the form's draft. */
  PhotoViewer: { recordId: string | null; attachmentId: string };
  RecordList: { title: string; filter: RecordFilter };
  DueRecords: undefined;
  Overview: undefined;
  ArchiveLocations: undefined;
  Categories: undefined;
  NumberingFormat: undefined;
  NextNumbers: undefined;
  NumberLog: undefined;
  TextSetting: { name: TextSettingName };
  Reminders: undefined;
  Backup: undefined;
  Restore: undefined;
  CheckData: undefined;
  Import: undefined;
  Feedback: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  // React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
