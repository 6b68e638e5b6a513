const BLANK_VALUE =
  /^([-–—－_/.?\s\p{Cf}]*|#?n[/.] ?a\.?|na|none|nil|null|s\/[nf]|sin (fecha|n[uú]mero)|无|無)$/iu;

/** True for an empty cell and for what people type to say that it is empty. */
export function isBlankValue(text: string): boolean {
  return text === '' || BLANK_VALUE.test(text);
}

const DITTO_SYMBOLS = /^(([〃"＂“”„″]|''|’’) *)+$/;
/** "Do" and "ID" without punctuation are a surname and initials. */
const DITTO_WORD = /^(同[上前]|- ?do ?-|do\.|ditto\.?|(í|i\u0301?)d(em\.?|\.)|(same )?as above)$/i;
const DITTO_LENGTH_LIMIT = 'same as above'.length;

/** True for what people type instead of repeating the cell above. */
export function isDittoMark(text: string): boolean {
  return text.length <= DITTO_LENGTH_LIMIT && (DITTO_SYMBOLS.test(text) || DITTO_WORD.test(text));
}

/** "Total" needs a colon, a figure or a word for what it counts after it: "Total Energies" is a sender. */
const TOTAL_LABEL =
  /^(sub|grand )?total(es|s)?\s*($|[:\d]|(of|de|general|records|letters|documents|requests|entries|items|received|sent)\b)/i;
const SIGN_OFF_LABEL = /^((prepared|checked|approved) by|(elaborado|revisado) por|page \d+)\b/i;
const CHINESE_FOOTER_LABEL = /^([合总小共]\s*计|[制填]表|审核人)/;

/** True for the first cell of a total or of a sign-off line. */
export function isFooterLabel(text: string): boolean {
  return [TOTAL_LABEL, SIGN_OFF_LABEL, CHINESE_FOOTER_LABEL].some((label) => label.test(text));
}
