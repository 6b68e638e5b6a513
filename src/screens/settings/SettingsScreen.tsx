import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tags from 'lucide-react-native/icons/tags';
import User from 'lucide-react-native/icons/user';
import { ScrollView, StyleSheet } from 'react-native';

import { BackupStatusCard } from '../../components/backup/BackupStatusCard';
import { useLocalization } from '../../i18n/useLocalization';
import { useCategories } from '../../queries/categories';
import { useSampleNumber } from '../../queries/numbering';
import { useReminderPlan } from '../../queries/reminders';
import { useSettings } from '../../queries/settings';
import { Card } from '../../ui/Card';
import type { IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow, type RowContentProps } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { TabScreen } from '../../ui/TabScreen';
import { screenContent, spacing } from '../../ui/tokens';

const REMINDER_STATE_KEYS = {
  on: 'settings.on',
  off: 'settings.off',
  blocked: 'reminders.blocked.status',
} as const;

function SettingsLink({ icon, ...rowProps }: RowContentProps & { icon: IconGlyph; onPress: () => void }) {
  return <ListRow leading={<IconTile glyph={icon} />} {...rowProps} />;
}

export function SettingsScreen() {
  const { t, formatNumber } = useLocalization();
  const { navigate } = useNavigation();
  const { data: settings } = useSettings();
  const { data: reminderPlan } = useReminderPlan();
  const { data: categories } = useCategories();
  const { data: sampleNumber } = useSampleNumber();
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ScrollView contentContainerStyle={styles.content}>
        <BackupStatusCard />
        <Section title={t('settings.sections.register')}>
          <Card>
            <SettingsLink
              icon={Tags}
              title={t('categories.title')}
              value={categories && formatNumber(categories.length)}
              onPress={() => navigate('Categories')}
            />
            <SettingsLink
              icon={Hash}
              title={t('numbering.format.title')}
              value={sampleNumber}
              valueVariant="numberSmall"
              onPress={() => navigate('NumberingFormat')}
            />
            <SettingsLink
              icon={ChevronsRight}
              title={t('numbering.nextNumbers.title')}
              onPress={() => navigate('NextNumbers')}
            />
            <SettingsLink
              icon={User}
              title={t('settings.defaultHandler.title')}
              value={settings?.defaultHandler}
              onPress={() => navigate('TextSetting', { name: 'defaultHandler' })}
            />
            <SettingsLink
              icon={Building}
              title={t('settings.officeName.title')}
              value={settings?.officeName}
              onPress={() => navigate('TextSetting', { name: 'officeName' })}
            />
          </Card>
        </Section>
        <Section title={t('settings.sections.data')}>
          <Card>
            <SettingsLink
              icon={HardDriveDownload}
              title={t('backup.title')}
              onPress={() => navigate('Backup')}
            />
            <SettingsLink
              icon={FileSpreadsheet}
              title={t('importing.title')}
              onPress={() => navigate('Import')}
            />
            <SettingsLink
              icon={ListOrdered}
              title={t('numbering.log.title')}
              onPress={() => navigate('NumberLog')}
            />
            <SettingsLink
              icon={Stethoscope}
              title={t('integrity.title')}
              onPress={() => navigate('CheckData')}
            />
          </Card>
        </Section>
        <Section title={t('settings.sections.app')}>
          <Card>
            <SettingsLink
              icon={Bell}
              title={t('reminders.title')}
              value={reminderPlan && t(REMINDER_STATE_KEYS[reminderPlan.state])}
              onPress={() => navigate('Reminders')}
            />
            <SettingsLink
              icon={MessageSquare}
              title={t('settings.feedback.title')}
              onPress={() => navigate('Feedback')}
            />
            <SettingsLink icon={Info} title={t('settings.about.title')} onPress={() => navigate('About')} />
          </Card>
        </Section>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ content: { ...screenContent, gap: spacing.lg } });
