const DIGITS = '〇一二三四五六七八九';

/** Typists write zero as a circle or a letter. 元月 is January. */
const ALTERNATIVE_FORMS = /[○◯零oO元廿卅]/g;
const STANDARD_FORMS: Record<string, string> = { 元: '一', 廿: '二十', 卅: '三十' };

const DATE_PART = /[〇○◯零oO0一二三四五六七八九十百元廿卅]+(?=[年月日号號])/g;

function convertDigits(numeral: string): string {
  return numeral.replace(/[〇一二三四五六七八九]/g, (digit) => String(DIGITS.indexOf(digit)));
}

/** A year is a sequence of digits (二〇二六). Other numbers name their tens and hundreds (二十五). */
function convertNumeral(numeral: string): string {
  const digits = convertDigits(numeral.replace(ALTERNATIVE_FORMS, (form) => STANDARD_FORMS[form] ?? '〇'));
  if (!/[十百]/.test(digits)) return digits;
  const match = /^(?:(\d)百0?)?(?:(\d?)十)?(\d?)$/.exec(digits);
  if (!match) return numeral;
  const [, hundreds = '', tens = '0', ones] = match;
  return `${hundreds}${tens || '1'}${ones || '0'}`;
}

/** Rewrites the year, month and day in figures: 二〇二六年三月五日 becomes 2026年3月5日. */
export function convertChineseNumerals(text: string): string {
  return text.replace(DATE_PART, convertNumeral);
}
