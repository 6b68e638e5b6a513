import fc from 'fast-check';

import { FONTS } from './fonts';
import { estimateTextWidth } from './textWidth';
import { wrapText } from './wrapText';

const font = FONTS.body;

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'aWi  -/\n\t.预算，《》ضЖ', 'e\u0301', '🎉', '🇻🇳', '\u00a0', '\u3000'),
  maxLength: 200,
  size: 'max',
});
const widthArbitrary = fc.integer({ min: 30, max: 300 });

function wrapToWidthOf(text: string, lineSample: string) {
  return wrapText(text, { font, width: estimateTextWidth(lineSample, font) + 0.01 });
}

test('changes nothing but white space in text without lowercase words', () => {
  const uppercaseArbitrary = textArbitrary.map((text) => text.toUpperCase());
  const property = fc.property(uppercaseArbitrary, widthArbitrary, (text, width) => {
    expect(wrapText(text, { font, width }).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  });
  fc.assert(property, { seed: 1 });
});

test('changes nothing but white space and hyphens', () => {
  const removeSeparators = (text: string) => text.replace(/[\s-]/g, '');
  const property = fc.property(textArbitrary, widthArbitrary, (text, width) => {
    expect(removeSeparators(wrapText(text, { font, width }).join(''))).toBe(removeSeparators(text));
  });
  fc.assert(property, { seed: 1 });
});

test('keeps every line within the width', () => {
  const property = fc.property(textArbitrary, widthArbitrary, (text, width) =>
    wrapText(text, { font, width }).every((line) => estimateTextWidth(line, font) <= width + 0.001),
  );
  fc.assert(property, { seed: 1 });
});

test('breaks between words', () => {
  expect(wrapToWidthOf('Notice of road works', 'Notice of ro')).toEqual(['Notice of', 'road works']);
});

test('starts a word that is wider than the box on a new line', () => {
  expect(wrapToWidthOf('a 0123456789', '012345')).toEqual(['a', '012345', '6789']);
});

test('breaks a number after a hyphen', () => {
  expect(wrapToWidthOf('IN-2026-GEN-0001', 'IN-2026-GE')).toEqual(['IN-2026-', 'GEN-0001']);
});

test('starts no line with Chinese punctuation', () => {
  expect(wrapToWidthOf('年度预算，通知', '年度预算')).toEqual(['年度预', '算，通知']);
});

test.each(['》', '〕', '”'])('starts no line with the closing mark %s', (mark) => {
  expect(wrapToWidthOf(`年度预算${mark}通知`, '年度预算')).toEqual(['年度预', `算${mark}通知`]);
});

test.each(['《', '（', '〔', '“'])('ends no line with the opening mark %s', (mark) => {
  expect(wrapToWidthOf(`关于转${mark}预算`, `关于转${mark}`)).toEqual(['关于转', `${mark}预算`]);
});

test('hyphenates a word that is wider than the box', () => {
  expect(wrapToWidthOf('Northumberland', 'Northumber-')).toEqual(['Northumber-', 'land']);
});

test('adds no hyphen to an identifier', () => {
  expect(wrapToWidthOf('registro@madrid.es', 'registro@mad')).toEqual(['registro@mad', 'rid.es']);
});

test('keeps the line breaks of the text', () => {
  expect(wrapText('One\r\n\nTwo', { font, width: 300 })).toEqual(['One', '', 'Two']);
});

test.each(['👩‍👩‍👧', '🇻🇳', '👍🏽', 'e\u0301'])('never splits %s', (grapheme) => {
  expect(wrapText(grapheme.repeat(2), { font, width: 1 })).toEqual([grapheme, grapheme]);
});

test('keeps a Chinese date on one line', () => {
  expect(wrapToWidthOf('2025年10月3日至2025年10月19日', '2025年10月3日至2025年')).toEqual([
    '2025年10月3日至',
    '2025年10月19日',
  ]);
});
