import { addMonths, getEnclosingRange, type CalendarDate, type DateRange } from '../dates/calendarDates';

interface DatePreset {
  name: 'thisMonth' | 'lastMonth' | 'thisYear' | 'lastYear' | 'allDates';
  range: DateRange;
}

/** `registerRange` spans every record, and is null for an empty register. */
export function listDatePresets(today: CalendarDate, registerRange: DateRange | null): DatePreset[] {
  const presets: DatePreset[] = [
    { name: 'thisMonth', range: getEnclosingRange(today, 'month') },
    { name: 'lastMonth', range: getEnclosingRange(addMonths(today, -1), 'month') },
    { name: 'thisYear', range: getEnclosingRange(today, 'year') },
    { name: 'lastYear', range: getEnclosingRange(addMonths(today, -12), 'year') },
  ];
  return registerRange ? [...presets, { name: 'allDates', range: registerRange }] : presets;
}

export function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.from === right.from && left.to === right.to;
}
