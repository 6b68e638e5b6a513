import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const PAGE_FILLS = ['background', 'surface', 'sheet'];
const PAGE_TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accent',
  'danger',
  'warning',
  'info',
  'success',
];

const COLOR_PAIRS = [
  ...PAGE_TEXT_COLORS.flatMap((foreground) => PAGE_FILLS.map((background) => ({ foreground, background }))),
  ...Object.values(TONES),
  ...Object.values(TONES)
    .filter(({ background }) => background.endsWith('Muted'))
    .flatMap(({ background }) => [
      { foreground: 'textPrimary', background },
      { foreground: 'textSecondary', background },
    ]),
  { foreground: 'textPrimary', background: 'surfaceRaised' },
  { foreground: 'background', background: 'textPrimary' },
  { foreground: 'onPhoto', background: 'photoBackground' },
  { foreground: 'onPhoto', background: 'photoOverlay' },
];

/** As defined by WCAG 2. */
function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text colour of the %s theme has a contrast of 4.5 on its fills', (_themeName, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ({ foreground, background }) =>
      getContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
