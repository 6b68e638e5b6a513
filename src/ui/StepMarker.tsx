import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useColors } from './theme';
import { radius } from './tokens';

/** Steps stand side by side, so a larger name would not fit. */
const MAX_FONT_SCALE = 1.5;

interface StepMarkerProps {
  label: string;
  index: number;
  currentIndex: number;
  activeColor?: 'accent' | 'textSecondary';
}

/** One step of a sequence: a bar that is filled up to the current step, above the step's name. */
export function StepMarker({ label, index, currentIndex, activeColor = 'accent' }: StepMarkerProps) {
  const backgroundColor = useColors()[index <= currentIndex ? activeColor : 'border'];
  return (
    <View style={styles.marker}>
      <View style={[styles.bar, { backgroundColor }]} />
      <Text
        variant="chip"
        color={index === currentIndex ? activeColor : 'textTertiary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ marker: { gap: 6 }, bar: { height: 5, borderRadius: radius.round } });
