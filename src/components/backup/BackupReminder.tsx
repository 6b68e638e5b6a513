import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { isReminderVisible } from '../../domain/reminders/backupReminder';
import { useLocalization } from '../../i18n/useLocalization';
import { useBackupStatus, useDismissBackupReminder } from '../../queries/backup';
import { useToday } from '../../queries/useToday';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { ROW_INSET, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useErrorDialog } from '../useDialogs';
import { describeBackupStatus } from './describeBackupStatus';

/** Renders nothing until changes have gone too long without a backup. */
export function BackupReminder({ style }: { style?: StyleProp<ViewStyle> }) {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const today = useToday();
  const showError = useErrorDialog();
  const { data: status } = useBackupStatus();
  const dismissal = useDismissBackupReminder();
  if (!status || !isReminderVisible(status, today)) return null;

  const { icon, tone } = describeBackupStatus(localization, status, today);
  const title = t('backup.reminder.title');
  const description = t('backup.status.onlyOnPhone', { count: status.changeCount });
  return (
    <Card style={style}>
      <View style={styles.row}>
        <Touchable
          label={`${title}, ${description}`}
          onPress={() => navigation.navigate('Backup')}
          style={styles.link}
        >
          <IconTile glyph={icon} tone={tone} />
          <View style={styles.texts}>
            <Text variant="detailStrong" color="accent">
              {title}
            </Text>
            <Text variant="caption" color="textTertiary">
              {description}
            </Text>
          </View>
        </Touchable>
        <IconButton
          label={t('backup.reminder.dismiss')}
          icon={X}
          color="textTertiary"
          onPress={() => dismissal.mutate(undefined, { onError: (error) => showError(error) })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: ROW_INSET,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
