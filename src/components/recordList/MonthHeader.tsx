import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/dates/calendarDates';
import { useLocalization } from '../../i18n/useLocalization';
import { SectionTitle } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface MonthHeaderProps {
  date: CalendarDate;
  /** Defined while the list is selecting. */
  onSelect?: () => void;
}

export function MonthHeader({ date, onSelect }: MonthHeaderProps) {
  const { t, formatMonthHeading } = useLocalization();
  const month = formatMonthHeading(date);
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <SectionTitle>{month}</SectionTitle>
      </View>
      {onSelect && (
        <Touchable
          label={t('ledger.selection.selectNamedMonth', { month })}

          onPress={() => onSelect()}
          style={styles.button}
        >
          <Text variant="captionStrong" color="accent">
            {t('ledger.selection.selectMonth')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as its button, so that the rows stay where they are when a selection starts.
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'flex-end',
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
