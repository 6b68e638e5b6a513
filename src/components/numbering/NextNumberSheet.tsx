import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createNumberFormatter } from '../../domain/numbering/formatNumber';
import type { NextNumber } from '../../domain/numbering/nextNumbers';
import { createNextSerialSchema } from '../../domain/numbering/numberingSchemas';
import { useLocalization } from '../../i18n/useLocalization';
import { useSetNextSerial } from '../../queries/numbering';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { SheetFormButtons } from '../../ui/SheetFormButtons';
import { useToast } from '../../ui/Toast';
import { NumberStamp } from '../NumberStamp';
import { SaveErrorNotice } from '../SaveErrorNotice';
import { useConfirmation } from '../useDialogs';

interface NextNumberSheetProps {
  nextNumber: NextNumber;
  onClosed: () => void;
}

/** Opens when it mounts. Unmount it in `onClosed`. */
export function NextNumberSheet({ nextNumber, onClosed }: NextNumberSheetProps) {
  const { t } = useLocalization();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const setNextSerial = useSetNextSerial();
  const [isOpen, setIsOpen] = useState(true);
  const schema = createNextSerialSchema(t);
  const { control, handleSubmit } = useForm({
    defaultValues: { nextSerial: String(nextNumber.serial) },
    resolver: zodResolver(schema),
  });

  const typedSerial = schema.safeParse(useWatch({ control })).data?.nextSerial;
  const serial = Number(typedSerial ?? nextNumber.serial);
  const previewNo = createNumberFormatter(nextNumber.format)({ ...nextNumber.subject, serial });

  function confirmLowering() {
    return requestConfirmation({
      title: t('numbering.nextNumbers.lower.title'),
      message: t('numbering.nextNumbers.lower.message', { from: nextNumber.registerNo, to: previewNo }),
      confirmLabel: t('numbering.nextNumbers.lower.confirm'),
    });
  }

  function finishSave() {
    setIsOpen(false);
    showToast(t('numbering.nextNumbers.saved'));
  }

  const submitForm = handleSubmit(async (values) => {
    const nextSerial = Number(values.nextSerial);
    if (nextSerial < nextNumber.serial && !(await confirmLowering())) return;
    setNextSerial.mutate({ sequence: nextNumber.sequence, nextSerial }, { onSuccess: finishSave });
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      title={t('numbering.nextNumbers.sheetTitle')}
      footer={
        <SheetFormButtons
          isBusy={setNextSerial.isPending}
          onSubmit={submitForm}
          onCancel={() => setIsOpen(false)}
        />
      }
    >
      <SaveErrorNotice error={setNextSerial.error} />
      <NumberStamp registerNo={previewNo} appearance="preview" />
      <Section footer={t('numbering.nextNumbers.serialHint')}>
        <Card>
          <FormTextField
            control={control}
            name="nextSerial"
            label={t('numbering.nextNumbers.serialLabel')}
            variant="number"
            keyboardType="number-pad"
            autoFocus
            selectTextOnFocus
            onSubmitEditing={() => submitForm()}
          />
        </Card>
      </Section>
    </Sheet>
  );
}
