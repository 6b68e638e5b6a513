import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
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
  secondaryButton?: ReactNode;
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
  secondaryButton,
}: TextPromptSheetProps) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    values: { text: initialText },
  });
  const currentText = useWatch({ control, name: 'text' });
  const submitText = handleSubmit(({ text }) => onSubmit(text));
  const setText = (text: string) => setValue('text', text, { shouldValidate: true });

  return (
    <Sheet {...controller.sheetProps} title={title}>
      {description !== undefined && (
        <Text variant="detail" color="textSecondary" style={styles.description}>
          {description}
        </Text>
      )}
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
      <SaveErrorNotice error={mutation?.error ?? null} />
      <View style={styles.buttons}>
        <Button label={submitLabel} isBusy={mutation?.isPending} onPress={submitText} />
        {secondaryButton}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
  buttons: { gap: spacing.sm },
});
