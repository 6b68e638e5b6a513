/** True for an empty cell and for what people type to say that it is empty. */
export function isBlankValue(text: string): boolean {
  return /^([-–—－_/.?\s\p{Cf}]*|#?n[/.] ?a\.?|na|none|nil|null|s\/[nf]|sin (fecha|n[uú]mero)|无|無)$/iu.test(
    text,
  );
}

/** True for what people type instead of repeating the cell above. */
export function isDittoMark(text: string): boolean {
  return /^(〃|同上|-do-|ditto|[ií]dem)$/i.test(text);
}

/** "Total" needs a colon, a figure or a word for what it counts after it: "Total Energies" is a sender. */
const TOTAL_LABEL =
  /^(sub|grand )?total(es|s)?\s*($|[:\d]|(of|de|general|records|letters|documents|requests|entries|items|received|sent)\b)/i;
const SIGN_OFF_LABEL = /^((prepared|checked|approved) by|(elaborado|revisado) por|page \d+)\b/i;
const CHINESE_FOOTER_LABEL = /^([合总小共]\s*计|制表|审核人)/;

/** True for the first cell of a total or of a sign-off line. */
export function isFooterLabel(text: string): boolean {
  return [TOTAL_LABEL, SIGN_OFF_LABEL, CHINESE_FOOTER_LABEL].some((label) => label.test(text));
}
