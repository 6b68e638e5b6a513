import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useConfirmation } from '../../components/useDialogs';
import { getYear } from '../../domain/dates/calendarDates';
import type { Draft } from '../../domain/drafts/drafts';
import { useLocalization } from '../../i18n/useLocalization';
import { useNumberPreview } from '../../queries/numbering';
import { useRecord } from '../../queries/records';
import { Pill, PillGroup } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ManualNumberField, NumberRow } from './NumberDisplays';
import type { RecordFormControl } from './recordFormControl';

interface NumberSectionProps {
  form: RecordFormControl;
  draft: Draft;
}

/** The number that the record has or will get, with the ways to change it. */
export function NumberSection({ form, draft: { target, initialValues } }: NumberSectionProps) {
  const { t } = useLocalization();
  const requestConfirmation = useConfirmation();
  const { control } = form;
  const { direction } = initialValues;
  const isEditing = target.mode === 'edit';
  const [documentDate, categoryId, takesNextNumber] = useWatch({
    control,
    name: ['documentDate', 'categoryId', 'takesNextNumber'],
  });
  const isManual = useWatch({ control, name: 'manualNumber', compute: (number) => number !== null });
  const nextNumber = useNumberPreview({ direction, documentDate, categoryId }).data;
  const currentNumber = useRecord(isEditing ? target.recordId : null).data?.registerNo;
  const shownNumber = takesNextNumber ? nextNumber : currentNumber;
  const isOverridden = isManual || takesNextNumber !== initialValues.takesNextNumber;

  function getHint() {
    if (!isEditing || isManual) return undefined;
    if (takesNextNumber) return t('form.number.replaces', { registerNo: currentNumber ?? '' });
    const isSameSequence =
      getYear(documentDate) === getYear(initialValues.documentDate) &&
      categoryId === initialValues.categoryId;
    return isSameSequence ? undefined : t('form.number.keptAfterChange');
  }

  async function startOverride() {
    const isConfirmed = await requestConfirmation({
      title: t('form.number.overrideTitle'),
      message: t('form.number.overrideMessage'),
      confirmLabel: t('form.number.override'),
    });
    if (isConfirmed) form.setValue('manualNumber', shownNumber ?? '');
  }

  function resetNumber() {
    form.setValue('manualNumber', null, { shouldValidate: true });
    form.setValue('takesNextNumber', initialValues.takesNextNumber);
  }

  const hint = getHint();
  const label = t(`common.fields.registerNo.${direction}`);
  return (
    <View style={styles.section}>
      {isManual ? (
        <ManualNumberField form={form} label={label} />
      ) : (
        <NumberRow label={label} registerNo={shownNumber} isPreview={takesNextNumber} />
      )}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      {(isEditing || direction === 'out') && (
        <PillGroup>
          {isOverridden && (
            <Pill
              label={t(isEditing ? 'form.number.keepCurrent' : 'form.number.useAutomatic')}
              icon={Undo2}
              onPress={resetNumber}
            />
          )}
          {!isOverridden && isEditing && (
            <Pill
              label={t('form.number.renumber')}
              icon={RefreshCw}
              onPress={() => form.setValue('takesNextNumber', true)}
            />
          )}
          {!isOverridden && direction === 'out' && (
            <Pill label={t('form.number.override')} icon={Pencil} onPress={startOverride} />
          )}
        </PillGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
