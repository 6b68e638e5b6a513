import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateButton } from '../../components/DateButton';
import { addDays, type CalendarDate } from '../../domain/dates/calendarDates';
import type { Direction } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { IconButton } from '../../ui/IconButton';
import { Pill, PillGroup } from '../../ui/Pill';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ROW_INSET, spacing } from '../../ui/tokens';
import type { RecordFormControl } from './recordFormControl';

/** Counted from the received date. */
const DEADLINE_SHORTCUTS = [
  { name: 'oneWeek', dayCount: 7 },
  { name: 'twoWeeks', dayCount: 14 },
  { name: 'thirtyDays', dayCount: 30 },
] as const;

type DateFieldName = 'documentDate' | 'letterDate' | 'deadline';

/** Checks the deadline at once, because a change of either date can make it invalid or valid. */
function setDate(form: RecordFormControl, name: DateFieldName, date: CalendarDate | null) {
  form.setValue(name, date);
  void form.trigger('deadline');
}

interface DateRowProps {
  form: RecordFormControl;
  name: DateFieldName;
  label: string;
  isClearable?: boolean;
  children?: ReactNode;
}

function DateRow({ form, name, label, isClearable = false, children }: DateRowProps) {
  const { t } = useLocalization();
  const { field, fieldState } = useController({ control: form.control, name });
  const documentDate = useWatch({ control: form.control, name: 'documentDate' });
  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <Text style={styles.label}>{label}</Text>
        {isClearable && field.value !== null && (
          <IconButton
            label={t('common.clearNamed', { name: label })}
            icon={X}
            color="textTertiary"
            onPress={() => setDate(form, name, null)}
          />
        )}
        <DateButton
          name={label}
          value={field.value}
          initialDate={documentDate}
          hasError={fieldState.invalid}
          onChange={(date) => setDate(form, name, date)}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
      {children ? <View style={styles.shortcuts}>{children}</View> : null}
    </View>
  );
}

function DeadlineShortcuts({ form }: { form: RecordFormControl }) {
  const { t } = useLocalization();
  const [documentDate, deadline] = useWatch({ control: form.control, name: ['documentDate', 'deadline'] });
  return (
    <PillGroup>
      {DEADLINE_SHORTCUTS.map(({ name, dayCount }) => {
        const period = t(`form.deadlineShortcuts.${name}`);
        const date = addDays(documentDate, dayCount);
        return (
          <Pill
            key={name}
            label={period}
            spokenLabel={t('form.deadlineShortcuts.spokenLabel', { period })}
            isSelected={date === deadline}
            onPress={() => setDate(form, 'deadline', date)}
          />
        );
      })}
      {deadline !== null && (
        <Pill
          label={t('common.none')}
          spokenLabel={t('form.deadlineShortcuts.none')}
          onPress={() => setDate(form, 'deadline', null)}
        />
      )}
    </PillGroup>
  );
}

export function DateFields({ form, direction }: { form: RecordFormControl; direction: Direction }) {
  const { t } = useLocalization();
  const isIncoming = direction === 'in';
  return (
    <Section title={t(`form.sections.dates.${direction}`)}>
      <Card>
        <DateRow form={form} name="documentDate" label={t(`common.fields.documentDate.${direction}`)} />
        {isIncoming && (
          <DateRow form={form} name="letterDate" label={t('common.fields.letterDate')} isClearable />
        )}
        {isIncoming && (
          <DateRow form={form} name="deadline" label={t('common.fields.deadline')}>
            <DeadlineShortcuts form={form} />
          </DateRow>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: ROW_INSET, paddingVertical: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexGrow: 1, paddingRight: spacing.md },
  shortcuts: { paddingVertical: spacing.xs },
});
