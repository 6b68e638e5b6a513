import Inbox from 'lucide-react-native/icons/inbox';
import { StyleSheet, View } from 'react-native';

import type { ReminderCounts } from '../../domain/reminders/reminderPlan';
import { describeReminder } from '../../domain/reminders/scheduleReminders';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** A reminder, laid out as the system will show it. */
export function NotificationPreview({ counts }: { counts: ReminderCounts }) {
  const { t } = useLocalization();
  const { title, body } = describeReminder(t, counts);
  return (
    <Card isPadded>
      <View accessible style={styles.notification}>
        <IconTile glyph={Inbox} tone="accentSolid" size="medium" />
        <View style={styles.texts}>
          <Text variant="detailStrong">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {body}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notification: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
