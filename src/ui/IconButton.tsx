import type { ColorName } from './colors';
import { Icon, type IconGlyph } from './Icon';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE, radius } from './tokens';
import { Touchable } from './Touchable';

const ICON_COLORS = { plain: 'accent', outlined: 'textPrimary', filled: 'onAccent' } as const;

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  color,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon glyph={icon} size={22} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  plain: {},
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
