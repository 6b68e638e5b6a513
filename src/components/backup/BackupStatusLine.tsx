import Shield from 'lucide-react-native/icons/shield';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { useBackupStatus } from '../../queries/backup';
import { useToday } from '../../queries/useToday';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { describeBackupStatus, type BackupStatusText } from './describeBackupStatus';

function useBackupStatusText(): BackupStatusText {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const { data: status, isError } = useBackupStatus();
  if (status) return describeBackupStatus(localization, status, today);
  const description = t(isError ? 'backup.status.unknown' : 'common.loading');
  return { icon: Shield, tone: 'neutral', title: t('backup.create.section'), description };
}

/** The last backup and the changes since. */
export function BackupStatusLine() {
  const { icon, tone, title, description } = useBackupStatusText();
  return (
    <View accessible style={styles.line}>
      <IconTile glyph={icon} tone={tone} size="medium" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textTertiary">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
