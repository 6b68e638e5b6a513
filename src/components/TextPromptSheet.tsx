import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SheetFormButtons } from '../ui/SheetFormButtons';
import type { SheetController } from '../ui/useSheet';
import { SaveErrorNotice } from './SaveErrorNotice';

interface TextPromptSheetProps {
  controller: SheetController;
  title: string;
  description?: string;
  field: { label: string; placeholder: string; limit: number; schema: z.ZodType<string, string> };
  initialText?: string;
  renderSuggestions?: (text: string, setText: (text: string) => void) => ReactNode;
  submitLabel: string;
  /** Receives valid text. The caller closes the sheet. */
  onSubmit: (text: string) => void;
  /** The write that `onSubmit` starts. */
  mutation?: { isPending: boolean; error: Error | null };
  /** Replaces Cancel. */
  secondaryAction?: { label: string; onPress: () => void };
}

/** Asks for one line of text. The text outlives the sheet, so a stray tap on the backdrop loses nothing. */
export function TextPromptSheet({
  controller,
  title,
  description,
  field: { schema, ...fieldProps },
  initialText = '',
  renderSuggestions,
  submitLabel,
  onSubmit,
  mutation,
  secondaryAction,
}: TextPromptSheetProps) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    values: { text: initialText },
  });
  const currentText = useWatch({ control, name: 'text' });
  const submitText = handleSubmit(({ text }) => onSubmit(text));
  const setText = (text: string) => setValue('text', text, { shouldValidate: true });

  const buttons = (
    <SheetFormButtons
      submitLabel={submitLabel}
      cancelLabel={secondaryAction?.label}
      isBusy={mutation?.isPending}
      onSubmit={submitText}
      onCancel={secondaryAction?.onPress ?? controller.close}
    />
  );

  return (
    <Sheet {...controller.sheetProps} title={title} footer={buttons}>
      <SaveErrorNotice error={mutation?.error ?? null} />
      {/* The description follows the field, which so stays in view when the keyboard leaves little room. */}
      <Section footer={description}>
        <Card>
          <FormTextField
            {...fieldProps}
            control={control}
            name="text"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={() => submitText()}
          >
            {renderSuggestions?.(currentText, setText)}
          </FormTextField>
        </Card>
      </Section>
    </Sheet>
  );
}
