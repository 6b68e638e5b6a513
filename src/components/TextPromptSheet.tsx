import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useLocalization } from '../i18n/useLocalization';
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
  const { t } = useLocalization();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    values: { text: initialText },
  });
  const currentText = useWatch({ control, name: 'text' });
  const submitText = handleSubmit(({ text }) => onSubmit(text));
  const setText = (text: string) => setValue('text', text, { shouldValidate: true });

  // One row in the footer stays above the keyboard, also on a small phone.
  const buttons = (
    <View style={styles.buttons}>
      <Button
        {...(secondaryAction ?? { label: t('common.cancel'), onPress: controller.close })}
        variant="secondary"
        style={styles.button}
      />
      <Button label={submitLabel} isBusy={mutation?.isPending} onPress={submitText} style={styles.button} />
    </View>
  );

  return (
    <Sheet {...controller.sheetProps} title={title} footer={buttons}>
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
