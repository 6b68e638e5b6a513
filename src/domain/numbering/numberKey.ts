/** In code points. It exceeds the longest number that a valid format can produce. */
export const REGISTER_NO_LIMIT = 100;

/**
 * Removes differences of case, Unicode form and invisible format characters. Accents still count.
 * Lowercasing first makes `ẞ`, `ß` and `ss` equal.
 */
export function foldNumberText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Cf}/gu, '')
    .toLowerCase()
    .toUpperCase();
}

/** Numbers with equal keys are the same number. The log stores keys, so a change needs a migration. */
export function getNumberKey(registerNo: string): string {
  return foldNumberText(registerNo).trim();
}
