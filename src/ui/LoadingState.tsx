import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useLocalization } from '../i18n/useLocalization';
import { useColors } from './theme';
import { spacing } from './tokens';

/** Most reads finish sooner, and a spinner that shows for a frame looks like a fault. */
const APPEARANCE_DELAY_MS = 300;

export function LoadingState() {
  const { t } = useLocalization();
  const colors = useColors();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withDelay(APPEARANCE_DELAY_MS, withTiming(1), ReduceMotion.Never)), [opacity]);
  return (
    <Animated.View style={[styles.container, fadeStyle]}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
