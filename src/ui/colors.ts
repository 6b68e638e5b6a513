export const LIGHT_COLORS = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  sheet: '#F6F5F1',
  surfaceMuted: '#EBE9E3',
  surfaceRaised: '#FFFFFF',
  border: '#E2E0D9',
  controlOutline: '#B9BCC3',
  textPrimary: '#171A21',
  textSecondary: '#4E5461',
  textTertiary: '#646A76',
  accent: '#23429B',
  accentMuted: '#E6EBF9',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  dangerMuted: '#FCE9E7',
  onDanger: '#FFFFFF',
  warning: '#7A4E00',
  warningMuted: '#FCF0D3',
  info: '#1D4FA8',
  infoMuted: '#E3EDFD',
  success: '#17663A',
  successMuted: '#DFF3E5',
  /** Behind a full-screen photo, dark in both themes. */
  photoBackground: '#000000',
  /** Behind text that lies on a photo. */
  photoOverlay: '#3F434B',
  onPhoto: '#FFFFFF',
  scrim: '#0F111573',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0F1115',
  surface: '#191C22',
  sheet: '#14171C',
  surfaceMuted: '#252932',
  surfaceRaised: '#3A404C',
  border: '#2B303A',
  controlOutline: '#5A616F',
  textPrimary: '#F1F2F5',
  textSecondary: '#B4B9C4',
  textTertiary: '#959BA8',
  accent: '#9DB4FF',
  accentMuted: '#1D2747',
  onAccent: '#0D1A40',
  danger: '#FF9C93',
  dangerMuted: '#3D1A18',
  onDanger: '#3D1A18',
  warning: '#F2C66D',
  warningMuted: '#352A10',
  info: '#9CC2FF',
  infoMuted: '#16284A',
  success: '#86D9A4',
  successMuted: '#12301F',
  photoBackground: '#000000',
  photoOverlay: '#3F434B',
  onPhoto: '#FFFFFF',
  scrim: '#000000A6',
};

/** A text colour with the fill that it is read on. Red is only for overdue, errors and deletion. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentMuted' },
  accentSolid: { foreground: 'onAccent', background: 'accent' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
  dangerSolid: { foreground: 'onDanger', background: 'danger' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  info: { foreground: 'info', background: 'infoMuted' },
  success: { foreground: 'success', background: 'successMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
