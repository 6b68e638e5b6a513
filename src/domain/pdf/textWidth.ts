import type { Font } from './fonts';

/** A phone's font may be this much wider than the widths below and still fit. */
const FONT_TOLERANCE = 1.16;

const BOLD_FACTOR = 1.09;

/** In ems, for Helvetica (iOS) and Roboto (Android). The first class that matches applies. */
const CHARACTER_WIDTHS: [characterClass: RegExp, width: number][] = [
  [/[ijl'‘’|]/, 0.25],
  [/[ .,:;!I·]/, 0.28],
  [/[ftr()[\]{}`-]/, 0.34],
  [/["“”*/\\]/, 0.41],
  [/[cksvxyz]/, 0.52],
  [/[mw%MжмфшщыюæœЖМФЫ]/, 0.88],
  [/[W@ШЩЮÆŒ—…№]/, 1.02],
  [/[a-z\d]/, 0.565],
  [/[ABEFJKLPSTVXYZ&]/, 0.68],
  [/[!-~]/, 0.78],
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/(?=\p{Lu})[\u00a0-\u052f\u1e00-\u1eff]/u, 0.82],
  [/[\u00a0-\u05ff\u0e00-\u0e7f\u1e00-\u1eff–]/, 0.66], // Latin, Greek, Cyrillic, Hebrew, Thai
  [/[س-ض]/, 1.25],
  [/[\u0600-\u06ff]/, 0.7], // Arabic
  [/[\u2e80-\ud7ff\uf900-\ufaff\uff00-\uffef]/, 1], // Chinese, Japanese, Korean
];

/** Covers emoji and the scripts that have no class above. */
const DEFAULT_WIDTH = 1.3;

const widthByCharacter = new Map<string, number>();

function classifyCharacter(character: string): number {
  const width = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH;
  widthByCharacter.set(character, width);
  return width;
}

/** An upper estimate: the phone's own fonts draw the text, and they cannot be measured from here. */
export function estimateTextWidth(text: string, font: Font): number {
  let emCount = 0;
  for (const character of text) emCount += widthByCharacter.get(character) ?? classifyCharacter(character);
  return emCount * font.size * FONT_TOLERANCE * (font.isBold ? BOLD_FACTOR : 1);
}
