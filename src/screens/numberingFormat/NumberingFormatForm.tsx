import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { z } from 'zod';

import { DirectionSwitch } from '../../components/DirectionSwitch';
import { useErrorDialog } from '../../components/useDialogs';
import { useScreenHeader } from '../../components/useScreenHeader';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import type { NumberFormat, NumberFormats } from '../../domain/numbering/numberFormats';
import { createNumberFormatSchema } from '../../domain/numbering/numberingSchemas';
import type { Direction } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { useSaveNumberFormats } from '../../queries/numbering';
import { useIsLargeText } from '../../ui/fontScale';
import { HeaderButton } from '../../ui/HeaderButton';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { useToast } from '../../ui/Toast';
import { FormatOptions } from './FormatOptions';
import { FormatPresets } from './FormatPresets';
import { FormatPreview } from './FormatPreview';
import { PatternEditor } from './PatternEditor';

/** Holds the formats of both directions, so that switching between them loses no edit. */
export function NumberingFormatForm({ savedFormats }: { savedFormats: NumberFormats }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const showToast = useToast();
  const showError = useErrorDialog();
  const saveFormats = useSaveNumberFormats();
  const [direction, setDirection] = useState<Direction>('in');
  const formatSchema = createNumberFormatSchema(t);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: savedFormats,
    resolver: zodResolver(z.object({ in: formatSchema, out: formatSchema })),
  });
  const { allowLeaving } = useUnsavedChangesGuard({ hasUnsavedChanges: formState.isDirty });

  const format = useWatch({ control })[direction] as NumberFormat;
  const validation = formatSchema.safeParse(format);

  function changeFormat(changes: Partial<NumberFormat>) {
    setValue(direction, { ...format, ...changes }, { shouldDirty: true });
  }

  function finishSave() {
    showToast(t('numbering.format.saved'));
    allowLeaving();
    navigation.goBack();
  }

  function save(formats: NumberFormats) {
    saveFormats.mutate([formats.in, formats.out], {
      onSuccess: finishSave,
      onError: (error) => showError(error, { fallbackKey: 'common.errors.saveFailed' }),
    });
  }

  function showInvalidDirection(errors: FieldErrors<NumberFormats>) {
    if (!errors[direction]) setDirection(errors.in ? 'in' : 'out');
  }

  useScreenHeader({
    title: t('numbering.format.title'),
    right: (
      <HeaderButton
        label={t('common.save')}
        isPrimary
        isDisabled={saveFormats.isPending}
        onPress={handleSubmit(save, showInvalidDirection)}
      />
    ),
  });

  // With large text and the keyboard open, a footer would leave no room for the field.
  const preview = <FormatPreview format={validation.data} />;
  return (
    <ScrollScreen footer={isLargeText ? undefined : preview}>
      <DirectionSwitch value={direction} onChange={setDirection} />
      <FormatPresets format={format} onChange={changeFormat} />
      <PatternEditor
        key={direction}
        format={format}
        error={validation.error?.issues[0]?.message}
        onChange={changeFormat}
      />
      {isLargeText && preview}
      <FormatOptions format={format} onChange={changeFormat} />
    </ScrollScreen>
  );
}
