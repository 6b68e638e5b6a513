import { StyleSheet, View } from 'react-native';

import { DateButton } from '../../components/DateButton';
import type { CalendarDate, DateRange } from '../../domain/dates/calendarDates';
import { isSameRange, listDatePresets } from '../../domain/exports/datePresets';
import { useLocalization } from '../../i18n/useLocalization';
import { useRegisterDateRange } from '../../queries/exports';
import { rowStyles } from '../../ui/ListRow';
import { Pill, PillRow } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface DateRangeProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DatePresetRow({ range, onChange, today }: DateRangeProps & { today: CalendarDate }) {
  const { t } = useLocalization();
  const presets = listDatePresets(today, useRegisterDateRange().data ?? null);
  return (
    <PillRow>
      {presets.map((preset) => (
        <Pill
          key={preset.name}
          label={t(`exporting.presets.${preset.name}`)}
          isSelected={isSameRange(preset.range, range)}
          onPress={() => onChange(preset.range)}
        />
      ))}
    </PillRow>
  );
}

/** A date that would reverse the range moves its other end too. */
export function DateRangeRow({ range: { from, to }, onChange }: DateRangeProps) {
  const { t } = useLocalization();
  return (
    <View style={[rowStyles.row, styles.row]}>
      <Text style={styles.label}>{t('exporting.dates')}</Text>
      <View style={styles.dates}>
        <DateButton
          name={t('exporting.firstDate')}
          value={from}
          onChange={(date) => onChange({ from: date, to: date > to ? date : to })}
        />
        <Text aria-hidden color="textTertiary">
          –
        </Text>
        <DateButton
          name={t('exporting.lastDate')}
          value={to}
          onChange={(date) => onChange({ from: date < from ? date : from, to: date })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0, paddingVertical: spacing.xs },
  label: { paddingVertical: 6 },
  dates: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
