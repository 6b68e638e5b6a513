import { View } from 'react-native';

import { useFontScale } from './fontScale';
import { InlineIcon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconGlyph }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // Enlarged labels may not fit equal segments, so each segment takes the width that it needs.
  const isEnlarged = useFontScale() > 1;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isEnlarged && styles.wrappingTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isEnlarged && styles.equalSegment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <InlineIcon glyph={option.icon} size={16} color={color} />}
            <Text variant="detailStrong" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.button - 1,
    backgroundColor: colors.surfaceMuted,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radius.small,
  },
  equalSegment: { flexBasis: 0 },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
  label: { flexShrink: 1 },
}));
