export interface Font {
  className: string;
  size: number;
  lineHeight: number;
  isBold: boolean;
}

/**
 * Line heights are whole CSS pixels (0.75 pt), so that no engine rounds them. No size is under 6 pt,
 * the minimum of Android's WebView.
 */
export const FONTS = {
  small: { className: 'small', size: 7, lineHeight: 9, isBold: false },
  smallBold: { className: 'small-bold', size: 7, lineHeight: 9, isBold: true },
  body: { className: 'body', size: 9, lineHeight: 12, isBold: false },
  bodyBold: { className: 'body-bold', size: 9, lineHeight: 12, isBold: true },
  heading: { className: 'heading', size: 11.25, lineHeight: 15, isBold: true },
  title: { className: 'title', size: 18, lineHeight: 23.25, isBold: true },
} satisfies Record<string, Font>;
