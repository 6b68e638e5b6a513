import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FixedArea } from './fontScale';
import { createThemedStyles } from './theme';
import { contentColumn, spacing } from './tokens';

/** With large text, a failure notice above the actions could fill the screen. The bar then scrolls. */
const MAX_WINDOW_FRACTION = 0.45;

/** Holds a stack screen's main actions within thumb reach, under the notice of their failure. */
export function BottomBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        style={[styles.scrollView, { maxHeight: windowHeight * MAX_WINDOW_FRACTION }]}
        contentContainerStyle={styles.content}
      >
        <FixedArea>{children}</FixedArea>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  scrollView: { flexGrow: 0 },
  content: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
