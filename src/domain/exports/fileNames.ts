/** In code points. At four bytes each, a name with its suffix stays under the 255-byte limit. */
const MAX_STEM_LENGTH = 56;

const FALLBACK_STEM = 'export';

/** Keeps letters and digits of any script and joins them with hyphens, so no path or URI syntax remains. */
export function toFileNameStem(text: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [FALLBACK_STEM];
  return Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('').replace(/-$/, '');
}

function getNameKey(fileName: string): string {
  // iOS may list a name in decomposed form, and the computer that receives the file may ignore case.
  return fileName.normalize('NFC').toLowerCase();
}

export function createUniqueFileName(stem: string, extension: string, existingNames: string[]): string {
  const existingKeys = new Set(existingNames.map(getNameKey));
  let fileName = `${stem}.${extension}`;
  for (let copyNumber = 2; existingKeys.has(getNameKey(fileName)); copyNumber += 1) {
    fileName = `${stem}_${copyNumber}.${extension}`;
  }
  return fileName;
}
