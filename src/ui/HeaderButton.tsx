import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './tokens';
import { Touchable } from './Touchable';

/** A navigation bar keeps its height at every text size, so its labels grow less than content. */
const MAX_FONT_SCALE = 1.3;

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function HeaderButton({ label, onPress, isPrimary = false, isDisabled = false }: HeaderButtonProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.button}>
      <Text
        variant={isPrimary ? 'bodyStrong' : 'bodyMedium'}
        color={isDisabled ? 'textTertiary' : 'accent'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
