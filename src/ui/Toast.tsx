import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

const DISPLAY_DURATION_MS = 4000;
/** Above a tab bar or a bottom bar. */
const BOTTOM_OFFSET = 88;

interface ToastControls {
  showToast: (message: string) => void;
  hideToast: () => void;
}

const ToastContext = createContext<ToastControls | null>(null);

function useToastControls(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error('A toast hook was called outside ToastProvider');
  return controls;
}

/** Returns the function that briefly shows and announces a result. Never use it for an error. */
export function useToast(): ToastControls['showToast'] {
  return useToastControls().showToast;
}

export function useHideToast(): ToastControls['hideToast'] {
  return useToastControls().hideToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({ showToast: (message) => setToast({ message }), hideToast: () => setToast(null) }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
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
    </ToastContext>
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
