import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useLocalization } from '../i18n/useLocalization';
import { AboutScreen } from '../screens/about/AboutScreen';
import { ArchiveLocationsScreen } from '../screens/archiveLocations/ArchiveLocationsScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CheckDataScreen } from '../screens/checkData/CheckDataScreen';
import { DueRecordsScreen } from '../screens/dueRecords/DueRecordsScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { LinkRecordScreen } from '../screens/linkRecord/LinkRecordScreen';
import { NextNumbersScreen } from '../screens/nextNumbers/NextNumbersScreen';
import { NumberingFormatScreen } from '../screens/numberingFormat/NumberingFormatScreen';
import { NumberLogScreen } from '../screens/numberLog/NumberLogScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { RecordDetailScreen } from '../screens/recordDetail/RecordDetailScreen';
import { RecordFormScreen } from '../screens/recordForm/RecordFormScreen';
import { RecordHistoryScreen } from '../screens/recordHistory/RecordHistoryScreen';
import { RecordListScreen } from '../screens/recordList/RecordListScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { TextSettingScreen } from '../screens/textSetting/TextSettingScreen';
import { useColors } from '../ui/theme';
import { typography } from '../ui/tokens';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each screen sets its own title and header buttons with `useScreenHeader`. */
export function RootNavigator() {
  const { t } = useLocalization();
  const colors = useColors();
  const { fontFamily, fontSize, fontWeight } = typography.bodyStrong;
  return (
    <Stack.Navigator
      screenOptions={{
        title: '',
        headerBackTitle: t('common.back'),
        // The iOS back menu can pop several screens at once, past a form's unsaved-changes guard.
        headerBackButtonMenuEnabled: false,
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colors.background },
        headerTintColor: colors.accent,
        headerTitleAlign: 'center',
        headerTitleStyle: { fontFamily, fontSize, fontWeight, color: colors.textPrimary },
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      <Stack.Screen name="RecordForm" component={RecordFormScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
      <Stack.Screen name="RecordHistory" component={RecordHistoryScreen} />
      <Stack.Screen name="LinkRecord" component={LinkRecordScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        // A full-screen back swipe would take the swipe between photos.
        options={{ headerShown: false, animation: 'fade', fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="RecordList" component={RecordListScreen} />
      <Stack.Screen name="DueRecords" component={DueRecordsScreen} />
      <Stack.Screen name="Overview" component={OverviewScreen} />
      <Stack.Screen name="ArchiveLocations" component={ArchiveLocationsScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="NumberingFormat" component={NumberingFormatScreen} />
      <Stack.Screen name="NextNumbers" component={NextNumbersScreen} />
      <Stack.Screen name="NumberLog" component={NumberLogScreen} />
      <Stack.Screen name="TextSetting" component={TextSettingScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="CheckData" component={CheckDataScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
