import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { JobProgress } from '../domain/jobs/jobControl';
import { useLocalization } from '../i18n/useLocalization';
import { useWakeLock } from '../queries/useWakeLock';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';

interface JobProgressViewProps {
  title: string;
  /** Null shows a spinner, for a step whose length is unknown. */
  progress: JobProgress | null;
  /** Replaces the default "3 of 20". */
  description?: string;
  onCancel?: () => void;
}

export function JobProgressView({ title, progress, description, onCancel }: JobProgressViewProps) {
  const { t } = useLocalization();
  const colors = useColors();
  useAnnouncement(title);
  useWakeLock({ isEnabled: true });
  const caption = description ?? (progress && t('common.progress', { ...progress }));
  return (
    <View style={styles.container}>
      <Text role="heading" variant="bodyStrong" align="center">
        {title}
      </Text>
      {progress ? (
        <ProgressBar label={title} {...progress} />
      ) : (
        <ActivityIndicator aria-label={title} color={colors.accent} />
      )}
      {caption !== null && (
        <Text variant="caption" color="textTertiary" align="center">
          {caption}
        </Text>
      )}
      {onCancel && <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md, paddingVertical: spacing.sm } });
