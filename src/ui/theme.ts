import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

/** `ThemedRoot` provides the system's setting, so that every text and icon does not subscribe to it. */
export const IsDarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return use(IsDarkThemeContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** True when the system text size is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}

/** Returns a hook that gives the styles for the current theme. Each theme's styles are built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles(): Styles {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
