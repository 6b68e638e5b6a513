import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { getToday, type CalendarDate } from '../domain/dates/calendarDates';
import { useLocalization } from '../i18n/useLocalization';
import { useAppServices } from '../queries/useServices';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { MIN_TOUCH_SIZE, radius } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

interface DateButtonProps {
  /** The field's name. The button is labelled "<name>, <date>". */
  name: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Where the picker opens while `value` is null. Defaults to today. */
  initialDate?: CalendarDate;
  hasError?: boolean;
}

/** Shows a date, and opens the platform's date picker. */
export function DateButton({ name, value, onChange, initialDate, hasError = false }: DateButtonProps) {
  const { t, formatDate } = useLocalization();
  const { dialogs, clock } = useAppServices();
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const text = value === null ? t('common.chooseDate') : formatDate(value);
  const validColor = value === null ? 'textSecondary' : 'textPrimary';

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function selectDate(date: CalendarDate) {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <>
      <Touchable label={`${name}, ${text}`} onPress={openPicker} style={styles.button}>
        <View style={[styles.fill, hasError && styles.errorFill]}>
          <Text variant="detailMedium" color={hasError ? 'danger' : validColor}>
            {text}
          </Text>
        </View>
      </Touchable>
      {isPicking && (
        <dialogs.DatePicker
          title={name}
          initialDate={value ?? initialDate ?? getToday(clock)}
          onSelect={selectDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  fill: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceMuted,
  },
  errorFill: { backgroundColor: colors.dangerMuted },
}));
