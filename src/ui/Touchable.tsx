import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'role' | 'aria-label'> {
  /** What a screen reader says. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control, so that each has a role, a label and a pressed state. */
export function Touchable({ label, role = 'button', style, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
