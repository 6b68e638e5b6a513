import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

const DISPLAY_DURATION_MS = 4000;
/** Above a tab bar or a bottom bar. */
const BOTTOM_OFFSET = 88;

const ShowToastContext = createContext<((message: string) => void) | null>(null);

/** Returns the function that briefly shows and announces a result. Never use it for an error. */
export function useToast(): (message: string) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <View style={styles.toast}>
            <Text variant="detailMedium" color="background" align="center">
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </ShowToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.textPrimary,
  },
}));
