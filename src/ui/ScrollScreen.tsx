import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';
import { screenContent, spacing } from './tokens';

/** Leaves room under the focused field for its error or suggestions. */
const FOCUSED_FIELD_MARGIN = 72;

/** A higher footer stays behind the keyboard, because above it no room would be left for the field. */
const MAX_STICKY_WINDOW_FRACTION = 0.2;

interface ScrollScreenProps {
  children: ReactNode;
  /** Shown in a `BottomBar` that stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** The body of a stack screen: spaced children that scroll and keep the focused field visible. */
export function ScrollScreen({ children, footer, scrollRef }: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const { height: windowHeight } = useWindowDimensions();
  const footerHeight = footer ? measuredFooterHeight - insets.bottom : 0;
  const isFooterSticky = footerHeight <= windowHeight * MAX_STICKY_WINDOW_FRACTION;
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(isFooterSticky ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomBar>{footer}</BottomBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...screenContent, gap: spacing.lg },
});
