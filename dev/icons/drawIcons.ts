import sharp from 'sharp';

import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/colors';

interface Icon {
  fileName: string;
  size: number;
  /** The glyph's share of its natural size. Android masks an adaptive icon down to the central 61%. */
  glyphScale: number;
  sheetColor: string;
  trayColor: string;
  backgroundColor?: string;
}

const WHITE = '#FFFFFF';
const TRAY_PATH = 'M212 590h150l38 70h224l38-70h150v150a72 72 0 0 1-72 72H284a72 72 0 0 1-72-72z';

/** A numbered letter entering a tray, on a 1024 grid. Details are holes, so one colour suffices. */
function drawIcon({ glyphScale, sheetColor, trayColor, backgroundColor = 'none' }: Icon): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <mask id="holes" maskUnits="userSpaceOnUse" x="0" y="0" width="1024" height="1024">
      <rect width="1024" height="720" fill="white"/>
      <g transform="rotate(-6 512 480)" fill="none" stroke="black" stroke-width="26" stroke-linecap="round">
        <path d="M432 278l-16 130M496 278l-16 130M398 320h126M390 368h126"/>
        <path d="M392 474h240M392 540h160"/>
      </g>
      <path d="${TRAY_PATH}" stroke="black" stroke-width="48" stroke-linejoin="round"/>
    </mask>
    <rect width="1024" height="1024" fill="${backgroundColor}"/>
    <g transform="translate(512 512) scale(${glyphScale}) translate(-512 -504)">
      <g mask="url(#holes)">
        <rect x="322" y="206" width="380" height="520" rx="44" transform="rotate(-6 512 480)" fill="${sheetColor}"/>
      </g>
      <path d="${TRAY_PATH}" fill="${trayColor}" stroke="${trayColor}" stroke-width="8" stroke-linejoin="round"/>
    </g>
  </svg>`;
}

const ON_ACCENT_COLORS = { sheetColor: WHITE, trayColor: DARK_COLORS.accent };
const MONOCHROME_COLORS = { sheetColor: WHITE, trayColor: WHITE };

const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    glyphScale: 1.08,
    ...ON_ACCENT_COLORS,
    backgroundColor: LIGHT_COLORS.accent,
  },
  { fileName: 'adaptive-icon.png', size: 1024, glyphScale: 0.68, ...ON_ACCENT_COLORS },
  { fileName: 'monochrome-icon.png', size: 1024, glyphScale: 0.68, ...MONOCHROME_COLORS },
  { fileName: 'notification-icon.png', size: 96, glyphScale: 1.5, ...MONOCHROME_COLORS },
  {
    fileName: 'splash-light.png',
    size: 640,
    glyphScale: 1.2,
    sheetColor: LIGHT_COLORS.accent,
    trayColor: DARK_COLORS.accent,
  },
  {
    fileName: 'splash-dark.png',
    size: 640,
    glyphScale: 1.2,
    sheetColor: DARK_COLORS.textPrimary,
    trayColor: DARK_COLORS.accent,
  },
];

for (const icon of ICONS) {
  void sharp(Buffer.from(drawIcon(icon)))
    .resize(icon.size)
    .toFile(`assets/${icon.fileName}`);
}
