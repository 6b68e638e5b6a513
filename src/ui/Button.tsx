import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type ColorName } from './colors';
import { InlineIcon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANTS = {
  primary: TONES.accentSolid,
  secondary: TONES.accent,
  danger: TONES.danger,
  plain: { foreground: 'accent' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconGlyph;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getDisabledColors(variant: ButtonVariant): ButtonColors {
  return variant === 'plain' ? { foreground: 'textTertiary' } : TONES.neutral;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { foreground, background }: ButtonColors = isDisabled
    ? getDisabledColors(variant)
    : VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <InlineIcon glyph={icon} size={18} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'detailStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  regular: { minHeight: 50, minWidth: 88 },
  small: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
