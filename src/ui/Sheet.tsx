import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../i18n/useLocalization';
import { FixedArea, MaxFontScaleContext } from './fontScale';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { contentColumn, radius, spacing } from './tokens';

const ENTRY_OFFSET = 48;
const DISMISS_DISTANCE = 80;
const SLIDE = { duration: 200 };

export interface SheetProps {
  isOpen: boolean;
  /** The user asks to close it: backdrop, drag or Android back. */
  onClose: () => void;
  /**
   * The sheet has left the screen. iOS cannot present a picker, share sheet or another sheet while
   * one is closing, so start those here.
   */
  onClosed?: () => void;
  title?: string;
  /** False when the children are a virtualized list, which scrolls by itself. */
  isScrollable?: boolean;
  /** Stays visible under the scrolling children. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({
  onClose,
  onClosed,
  title,
  isScrollable = true,
  footer,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  // On both platforms, Modal unmounts its children only once it has left the screen.
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => () => reportClosed(), []);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.sm },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.grabber} />
          {title !== undefined && (
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
          )}
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer !== undefined && (
        <View style={styles.content}>
          <FixedArea>{footer}</FixedArea>
        </View>
      )}
    </Animated.View>
  );
}

export function Sheet({ isOpen, ...panelProps }: SheetProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={panelProps.onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home indicator, which the panel clears by itself.
          keyboardVerticalOffset={-insets.bottom}
          style={styles.keyboardArea}
        >
          <Pressable
            role="button"
            aria-label={t('common.closeSheet')}
            onPress={() => panelProps.onClose()}
            style={StyleSheet.absoluteFill}
          />
          {/* A sheet scrolls, even when a fixed area opens it. */}
          <MaxFontScaleContext value={undefined}>
            <SheetPanel {...panelProps} />
          </MaxFontScaleContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  keyboardArea: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.controlOutline,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
