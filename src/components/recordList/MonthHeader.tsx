import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/dates/calendarDates';
import { useLocalization } from '../../i18n/useLocalization';
import { SectionTitle } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const HEADER_HEIGHT = 36;

interface MonthHeaderProps {
  date: CalendarDate;
  /** Defined while the list is selecting. */
  onSelect?: () => void;
}

export function MonthHeader({ date, onSelect }: MonthHeaderProps) {
  const { t, formatMonthAndYear } = useLocalization();
  const month = formatMonthAndYear(date);
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <SectionTitle>{month}</SectionTitle>
      </View>
      {onSelect && (
        <Touchable
          label={t('ledger.selection.selectNamedMonth', { month })}
          hitSlop={{ top: MIN_TOUCH_SIZE - HEADER_HEIGHT }}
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
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    marginTop: spacing.sm,
  },
  title: { flexGrow: 1, paddingVertical: spacing.sm },
  button: { minHeight: HEADER_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
