import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { getLocalDate } from '../domain/dates/calendarDates';
import type { DatePickerProps } from '../services/dialogs';
import { toLocalNoon } from './toLocalNoon';

/** Opens the system dialog once. The library's own component would reopen it on every render. */
export function AndroidDatePicker({ initialDate, onSelect, onDismiss }: DatePickerProps) {
  const selectDate = useEffectEvent((instant: Date) => onSelect(getLocalDate(instant)));
  const dismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(initialDate),
      onValueChange: (_event, instant) => selectDate(instant),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    // It rejects once the activity is gone, and the dialog with it.
    return () => void DateTimePickerAndroid.dismiss('date').catch(() => undefined);
  }, [initialDate]);

  return null;
}
