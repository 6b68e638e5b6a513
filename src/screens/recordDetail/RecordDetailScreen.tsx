import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';

import { PhotoSection } from '../../components/photos/PhotoSection';
import { RecordContent } from '../../components/RecordContent';
import { useScreenHeader } from '../../components/useScreenHeader';
import type { RegisterRecord } from '../../domain/records/record';
import { isVoided } from '../../domain/records/statusRules';
import { useLocalization } from '../../i18n/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../queries/records';
import { useToday } from '../../queries/useToday';
import { HeaderButton } from '../../ui/HeaderButton';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { useSheet, type SheetController } from '../../ui/useSheet';
import { LinkedRecords } from './LinkedRecords';
import { hasNextActions, NextActions } from './NextActions';
import { RecentHistory } from './RecentHistory';
import { RecordFields } from './RecordFields';
import { RecordHeading } from './RecordHeading';
import { RecordMenu } from './RecordMenu';
import { ReinstateButton } from './ReinstateButton';
import { StatusSteps } from './StatusSteps';
import { useRecordStatus } from './useRecordStatus';

interface RecordProps {
  record: RegisterRecord;
  menuSheet: SheetController;
}

function HeaderActions({ record, menuSheet }: RecordProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <View style={styles.headerActions}>
      {!isVoided(record) && (
        <HeaderButton
          label={t('common.edit')}
          onPress={() => navigation.navigate('RecordForm', { mode: 'edit', recordId: record.id })}
        />
      )}
      <IconButton label={t('detail.moreActions')} icon={Ellipsis} onPress={menuSheet.open} />
    </View>
  );
}

function RecordDetail({ record, menuSheet }: RecordProps) {
  const { t } = useLocalization();
  const today = useToday();
  const { selectStatus, archivePrompt } = useRecordStatus(record);
  const isReadOnly = isVoided(record);
  const nextActions = hasNextActions(record) && <NextActions record={record} onSelectStatus={selectStatus} />;
  return (
    <>
      <ScrollScreen footer={isReadOnly ? <ReinstateButton record={record} /> : nextActions}>
        <RecordHeading record={record} today={today} />
        {record.voidReason !== null && (
          <Notice
            icon={Ban}
            title={t('detail.void.noticeTitle')}
            message={t('detail.void.noticeReason', { reason: record.voidReason })}
          />
        )}
        <StatusSteps status={record.status} isReadOnly={isReadOnly} onSelect={selectStatus} />
        <PhotoSection recordId={record.id} isReadOnly={isReadOnly} />
        <RecordFields record={record} today={today} />
        <LinkedRecords record={record} />
        <RecentHistory record={record} />
      </ScrollScreen>
      <RecordMenu record={record} controller={menuSheet} />
      {archivePrompt}
    </>
  );
}

export function RecordDetailScreen({ route }: ScreenProps<'RecordDetail'>) {
  const { recordId } = route.params;
  const { data: loadedRecord, isError } = useRecord(recordId);
  const menuSheet = useSheet();
  useScreenHeader({
    title: '',
    right: loadedRecord && !isError && <HeaderActions record={loadedRecord} menuSheet={menuSheet} />,
  });
  return (
    <RecordContent recordId={recordId}>
      {(record) => <RecordDetail key={record.id} record={record} menuSheet={menuSheet} />}
    </RecordContent>
  );
}

const styles = StyleSheet.create({ headerActions: { flexDirection: 'row', alignItems: 'center' } });
