import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from './colors';
import { InlineIcon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, spacing } from './tokens';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconGlyph;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <InlineIcon glyph={icon} size={13} color={foreground} />}
      <Text variant="chip" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
