import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './tokens';
import { Touchable } from './Touchable';

/** A native header keeps its height and its title's size, whatever the system's text size. */
const MAX_FONT_SCALE = 1.2;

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
