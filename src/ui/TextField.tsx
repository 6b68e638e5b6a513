import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { countCodePoints } from '../i18n/countCodePoints';
import { useLocalization } from '../i18n/useLocalization';
import { FieldError } from './FieldError';
import { useMaxFontScale } from './fontScale';
import { Text } from './Text';
import { useColors } from './theme';
import { ROW_INSET, spacing, typography, type TextVariant } from './tokens';

const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  ref?: Ref<TextInput | null>;
  label: string;
  value: string;
  error?: string;
  /** In code points. A counter appears near it. Longer text is kept, for the schema to refuse. */
  limit?: number;
  variant?: TextVariant;
  /** The height of a `multiline` field when it is empty. */
  minLineCount?: number;
  /** Shown under the input, such as suggestions. */
  children?: ReactNode;
}

function LengthCounter({ value, limit }: { value: string; limit: number }) {
  const { formatNumber } = useLocalization();
  const length = countCodePoints(value.trim());
  if (length < limit * COUNTER_THRESHOLD) return null;
  return (
    <Text variant="caption" color={length > limit ? 'danger' : 'textTertiary'}>
      {`${formatNumber(length)}\u00a0/\u00a0${formatNumber(limit)}`}
    </Text>
  );
}

/** A row of a `Card`, with a label that stays and its error beneath. */
export function TextField({
  ref,
  label,
  error,
  limit,
  variant = 'body',
  minLineCount = 1,
  children,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const validLabelColor = isFocused ? 'accent' : 'textTertiary';
  const { lineHeight, ...font } = typography[variant];
  return (
    // The whole row focuses the input, which alone is lower than a touch target.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={styles.field}
    >
      <View style={styles.labelRow}>
        <Text aria-hidden variant="caption" color={error ? 'danger' : validLabelColor} style={styles.label}>
          {label}
        </Text>
        {limit !== undefined && <LengthCounter value={inputProps.value} limit={limit} />}
      </View>
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={useMaxFontScale(variant)}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        // iOS misplaces the text of a single-line input that has a line height.
        style={[
          styles.input,
          font,
          { color: colors.textPrimary, minHeight: lineHeight * minLineCount + 2 },
          inputProps.multiline && { lineHeight },
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      <FieldError message={error} />
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: ROW_INSET, paddingVertical: 10 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  input: { padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
