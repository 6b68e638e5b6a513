import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getLocalDate } from '../domain/dates/calendarDates';
import { useLocalization } from '../i18n/useLocalization';
import type { DatePickerProps } from '../services/dialogs';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useColors } from '../ui/theme';
import { toLocalNoon } from './toLocalNoon';

/** The calendar also reports a value while its month and year wheels turn, so a button confirms. */
export function IosDatePicker({ title, initialDate, onSelect, onDismiss }: DatePickerProps) {
  const { t } = useLocalization();
  const colors = useColors();
  const [instant, setInstant] = useState(() => toLocalNoon(initialDate));
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onSelect(getLocalDate(instant))} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={instant}
        accentColor={colors.accent}
        onValueChange={(_event, nextInstant) => setInstant(nextInstant)}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
