import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

/** From the edge of a card to the content of its rows. */
export const ROW_INSET = 14;

export const radius = { small: 10, button: 14, card: 16, sheet: 24, round: 999 } as const;

export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;

/** Centres content on a tablet, where full-width rows are hard to read. */
export const contentColumn = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
} as const satisfies ViewStyle;

// Both families are embedded by the expo-font config plugin, in exactly the weights used below.
const TEXT_FONT = 'Inter';
const NUMBER_FONT = 'IBM Plex Mono';

export const typography = {
  display: { fontFamily: TEXT_FONT, fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontFamily: TEXT_FONT, fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  body: { fontFamily: TEXT_FONT, fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyMedium: { fontFamily: TEXT_FONT, fontSize: 16, lineHeight: 22, fontWeight: '500' },
  bodyStrong: { fontFamily: TEXT_FONT, fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontFamily: TEXT_FONT, fontSize: 14, lineHeight: 20, fontWeight: '400' },
  detailMedium: { fontFamily: TEXT_FONT, fontSize: 14, lineHeight: 20, fontWeight: '500' },
  detailStrong: { fontFamily: TEXT_FONT, fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontFamily: TEXT_FONT, fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontFamily: TEXT_FONT, fontSize: 13, lineHeight: 18, fontWeight: '600' },
  chip: { fontFamily: TEXT_FONT, fontSize: 12, lineHeight: 16, fontWeight: '600' },
  numberSmall: { fontFamily: NUMBER_FONT, fontSize: 13, lineHeight: 18, fontWeight: '500' },
  number: { fontFamily: NUMBER_FONT, fontSize: 16, lineHeight: 22, fontWeight: '600' },
  numberLarge: { fontFamily: NUMBER_FONT, fontSize: 24, lineHeight: 32, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The content container of a screen's list or scroll view. */
export const screenContent = {
  ...contentColumn,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.sm,
  paddingBottom: spacing.xl,
} as const satisfies ViewStyle;
