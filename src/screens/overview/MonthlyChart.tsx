import { ScrollView, View } from 'react-native';

import type { MonthVolume } from '../../domain/overview/overview';
import { DIRECTIONS } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { useIsLargeText } from '../../ui/fontScale';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { ROW_INSET, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOpenList } from './useOpenList';

const MAX_BAR_HEIGHT = 110;

/** One bar is narrower than a touch target, so the month is the control and opens both directions. */
function MonthColumn({ month, maxCount }: { month: MonthVolume; maxCount: number }) {
  const { t, formatMonthAndYear, formatShortMonth, formatNumber } = useLocalization();
  const styles = useStyles();
  const openList = useOpenList();
  const isLargeText = useIsLargeText();
  const { dateRange } = month;
  const monthName = formatMonthAndYear(dateRange.from);
  return (
    <Touchable
      label={t('overview.month', {
        month: monthName,
        incomingCount: month.counts.in,
        outgoingCount: month.counts.out,
      })}
      onPress={() => openList(monthName, { dateRange })}
      style={styles.column}
    >
      <View style={[styles.bars, isLargeText && styles.spacedBars]}>
        {DIRECTIONS.map((direction) => (
          <View key={direction} style={styles.barColumn}>
            <Text variant="caption" color="textTertiary">
              {formatNumber(month.counts[direction])}
            </Text>
            <View
              style={[
                styles.bar,
                styles[direction],
                { height: (MAX_BAR_HEIGHT * month.counts[direction]) / maxCount },
              ]}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" color="textTertiary" align="center">
        {formatShortMonth(dateRange.from)}
      </Text>
    </Touchable>
  );
}

export function MonthlyChart({ months }: { months: MonthVolume[] }) {
  const { t } = useLocalization();
  const styles = useStyles();
  const maxCount = Math.max(1, ...months.flatMap(({ counts }) => [counts.in, counts.out]));
  return (
    <Section title={t('overview.perMonth')}>
      <Card>
        <View style={styles.chart}>
          <View style={styles.legend}>
            {DIRECTIONS.map((direction) => (
              <View key={direction} style={styles.legendItem}>
                <View style={[styles.swatch, styles[direction]]} />
                <Text variant="caption" color="textTertiary">
                  {t(`common.directions.${direction}`)}
                </Text>
              </View>
            ))}
          </View>
          {/* It scrolls only when large text or long counts make the columns wider than the card. */}
          <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.columns}>
            {months.map((month) => (
              <MonthColumn key={month.dateRange.from} month={month} maxCount={maxCount} />
            ))}
          </ScrollView>
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: spacing.sm, paddingVertical: 14 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingHorizontal: ROW_INSET },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  columns: { flexGrow: 1, paddingHorizontal: spacing.sm },
  column: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs, paddingHorizontal: 2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 3 },
  // Large counts are wider than their bars, and would read as one number.
  spacedBars: { gap: spacing.md, paddingHorizontal: spacing.md },
  barColumn: { alignItems: 'center' },
  bar: { width: 18, minHeight: 2, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  in: { backgroundColor: colors.accent },
  out: { backgroundColor: colors.controlOutline },
}));
