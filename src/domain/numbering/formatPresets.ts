import type { NumberFormat } from './numberFormats';

type FormatPreset = Omit<NumberFormat, 'direction' | 'sharesSequence'>;

/** The default, then the forms that registries in Italy, Vietnam, Indonesia and China use. */
export const FORMAT_PRESETS: readonly FormatPreset[] = [
  { pattern: '{YEAR}-{CAT}-{SERIAL}', separator: '-', serialPadding: 4, hasDirectionPrefix: true },
  { pattern: '{SERIAL}/{YEAR}', separator: '/', serialPadding: 7, hasDirectionPrefix: false },
  { pattern: '{SERIAL}/{YEAR}/{CAT}', separator: '/', serialPadding: 1, hasDirectionPrefix: false },
  {
    pattern: '{SERIAL}/{CAT}/{MONTH_ROMAN}/{YEAR}',
    separator: '/',
    serialPadding: 3,
    hasDirectionPrefix: false,
  },
  { pattern: '{CAT}〔{YEAR}〕{SERIAL}号', separator: '', serialPadding: 1, hasDirectionPrefix: false },
];

export function matchesPreset(format: NumberFormat, preset: FormatPreset): boolean {
  return (
    format.pattern === preset.pattern &&
    format.serialPadding === preset.serialPadding &&
    format.hasDirectionPrefix === preset.hasDirectionPrefix
  );
}
