import { buildLetterRows, buildWorkbookFile, buildWorksheet } from '../../../tests/support/spreadsheetFiles';
import { countArchiveRows } from './countWorkbookRows';
import { parseMarkupWorkbook, parseXlsWorkbook, parseZippedWorkbook } from './parseWorkbook';

function parseMarkupBytes(bytes: Uint8Array) {
  return parseMarkupWorkbook(Buffer.from(bytes).toString());
}

function readCell(cell: object) {
  const { bytes } = buildWorkbookFile({ Mail: buildWorksheet([[cell, 'One']]) });
  return parseZippedWorkbook(bytes)[0]?.rows[0]?.cells[0];
}

// Only the count that precedes parsing throws here. The exact check belongs to `readImportSource`.
test.each([
  ['xlsx', parseZippedWorkbook],
  ['ods', parseZippedWorkbook],
  ['xls', parseXlsWorkbook],
  ['xlml', parseMarkupBytes],
  ['html', parseMarkupBytes],
] as const)('refuses %s past the row limit before parsing it', (bookType, parseBytes) => {
  const { bytes } = buildWorkbookFile({ Mail: buildWorksheet(buildLetterRows(20_500)) }, { bookType });

  expect(() => parseBytes(bytes)).toThrow('spreadsheets.errors.tooManyRows.workbook');
});

test('accepts 20,000 rows below a header', () => {
  const { bytes } = buildWorkbookFile({ Mail: buildWorksheet(buildLetterRows(20_000)) });

  expect(parseZippedWorkbook(bytes)[0]?.rows.length).toBe(20_001);
});

test('rows of formulas without a result do not count toward the limit', () => {
  const worksheet = buildWorksheet([
    ['Subject'],
    ['One'],
    [{ t: 'n', f: 'A1+20' }],
    [{ t: 'n', f: 'A2+20' }],
  ]);

  expect([...countArchiveRows(buildWorkbookFile({ Mail: worksheet }).bytes)].at(-1)).toBe(2);
});

test.each([
  ['a formula', { t: 'n', v: 7, f: 'ROW()-1' }, '7'],
  ['a sum with a rounding error', { t: 'n', v: 0.1 + 0.2 }, '0.3'],
  ['a date formula over an empty cell', { t: 'n', v: 0, z: 'm/d/yy', f: 'C1' }, ''],
  ['a lookup without a result', { t: 'e', v: 0x2a }, ''],
  ['a broken reference', { t: 'e', v: 0x17 }, '#REF!'],
])('reads the value of %s', (_, cell, text) => {
  expect(readCell(cell)).toBe(text);
});

test('lists hidden sheets after the visible ones', () => {
  const worksheet = buildWorksheet(buildLetterRows(1));
  const { bytes } = buildWorkbookFile({ Old: worksheet, Mail: worksheet }, { hiddenSheetName: 'Old' });

  expect(parseZippedWorkbook(bytes).map(({ name }) => name)).toEqual(['Mail', 'Old']);
});
