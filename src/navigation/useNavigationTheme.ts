import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useColors, useIsDarkTheme } from '../ui/theme';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useIsDarkTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
}
