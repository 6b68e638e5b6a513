import { ScrollView, StyleSheet } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../queries/useToday';
import { TabScreen } from '../../ui/TabScreen';
import { screenContent, spacing } from '../../ui/tokens';
import { ExportForm } from './ExportForm';
import { ExportHistory } from './ExportHistory';

export function ExportScreen() {
  const { t } = useLocalization();
  const today = useToday();
  return (
    <TabScreen title={t('common.tabs.export')}>
      <ScrollView contentContainerStyle={styles.content}>
        <ExportForm today={today} />
        <ExportHistory today={today} />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ content: { ...screenContent, gap: spacing.lg, paddingTop: spacing.xs } });
