import { ScrollView, StyleSheet, View } from 'react-native';

import type { JobProgress } from '../domain/jobs/jobControl';
import { useLocalization } from '../i18n/useLocalization';
import type { IconGlyph } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { spacing } from '../ui/tokens';
import { JobProgressView } from './JobProgressView';

interface ProgressScreenProps {
  icon: IconGlyph;
  title: string;
  progress: JobProgress | null;
  onCancel?: () => void;
}

/** Fills a screen while a job of several phases runs. */
export function ProgressScreen({ icon, title, progress, onCancel }: ProgressScreenProps) {
  const { t } = useLocalization();
  const description = progress
    ? t('common.percentage', {
        percentage: Math.floor((100 * progress.completedCount) / progress.totalCount),
      })
    : t('common.keepAppOpen');
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <IconTile glyph={icon} size="large" />
      <View style={styles.progress}>
        <JobProgressView title={title} progress={progress} description={description} onCancel={onCancel} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: 2 * spacing.xl,
  },
  progress: { width: '100%', maxWidth: 420 },
});
