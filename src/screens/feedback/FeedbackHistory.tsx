import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/QueryContent';
import type { Feedback } from '../../domain/feedback/feedback';
import { useLocalization } from '../../i18n/useLocalization';
import { useFeedbackEntries } from '../../queries/feedback';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ROW_INSET, spacing } from '../../ui/tokens';
import { RatingStars } from './RatingStars';

interface FeedbackHistoryProps {
  onShare: (feedback: Feedback) => void;
}

function FeedbackRow({ feedback, onShare }: FeedbackHistoryProps & { feedback: Feedback }) {
  const { t, formatInstant } = useLocalization();
  const time = formatInstant(feedback.createdAt);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="caption" color="textTertiary">
            {time}
          </Text>
          {feedback.rating !== null && <RatingStars rating={feedback.rating} />}
        </View>
        <Text variant="detail">{feedback.text}</Text>
      </View>
      <IconButton
        label={t('settings.feedback.shareEntry', { time })}
        icon={Share}
        onPress={() => onShare(feedback)}
      />
    </View>
  );
}

export function FeedbackHistory({ onShare }: FeedbackHistoryProps) {
  const { t } = useLocalization();
  return (
    <QueryContent query={useFeedbackEntries()}>
      {(entries) =>
        entries.length > 0 && (
          <Section title={t('settings.feedback.earlierEntries')}>
            <Card>
              {entries.map((feedback) => (
                <FeedbackRow key={feedback.id} feedback={feedback} onShare={onShare} />
              ))}
            </Card>
          </Section>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: ROW_INSET, paddingRight: spacing.xs, paddingVertical: 10 },
  texts: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
