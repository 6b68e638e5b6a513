import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { TextVariant } from './tokens';

/** Styles that are large or wide already grow less than body text, so that words and numbers stay whole. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  heading: 1.6,
  number: 1.6,
  numberLarge: 1.3,
};
const FIXED_AREA_MAX_FONT_SCALE = 1.4;
const LARGE_FONT_SCALE = 1.5;

/** Undefined follows the system's text size in full. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the text size in an area that never scrolls away, which would leave no room for the content. */
export function FixedArea({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext) ?? Infinity);
}

/** True when text is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}

/** The `maxFontSizeMultiplier` of a text or an input of `variant`. */
export function useMaxFontScale(variant: TextVariant): number | undefined {
  const areaLimit = use(MaxFontScaleContext);
  const variantLimit = MAX_FONT_SCALES[variant];
  return areaLimit && variantLimit ? Math.min(areaLimit, variantLimit) : (areaLimit ?? variantLimit);
}
