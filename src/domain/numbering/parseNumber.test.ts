import { buildFormat } from '../../../tests/support/register/numberingSetup';
import { createNumberParser } from './parseNumber';

function createParser(pattern: string) {
  return createNumberParser(buildFormat({ pattern, hasDirectionPrefix: false }));
}

test.each([
  ['{SERIAL}/{YEAR}/QĐ-UBND', '15/2025/qđ-ubnd', { serial: 15, year: 2025, categoryCode: null }],
  [
    '{SERIAL}/{CAT}/{MONTH_ROMAN}/{YEAR}',
    '001/ADM/VIII/2026',
    { serial: 1, year: 2026, categoryCode: 'ADM' },
  ],
  ['国办发〔{YEAR}〕{SERIAL}号', '国办发〔２０２６〕７号', { serial: 7, year: 2026, categoryCode: null }],
  ['{YY}{MONTH}{SERIAL}', '26030412', { serial: 412, year: 2026, categoryCode: null }],
  ['({SERIAL}).{CAT}', '(10000).FIN', { serial: 10000, year: null, categoryCode: 'FIN' }],
])('reads the parts of a number that fits %s', (pattern, registerNo, expected) => {
  expect(createParser(pattern)(registerNo, { year: 2026 })).toEqual(expected);
});

test.each(['OUT-2026-GEN-0001', 'IN-2026-GEN-0001-A', 'IN-2026-GEN-0000', 'IN-2026-GEN-12345678901'])(
  'finds that %s does not fit the default incoming format',
  (registerNo) => {
    expect(createNumberParser(buildFormat())(registerNo, { year: 2026 })).toBeNull();
  },
);

test('gives a short year the century nearest to the record’s year', () => {
  expect(createParser('{SERIAL}/{YY}')('7/99', { year: 2001 })?.year).toBe(1999);
});

test('splits an ambiguous number at the end of the record’s category code', () => {
  const parsed = createParser('{CAT}{SERIAL}')('A10007', { year: 2026, categoryCode: 'A1' });

  expect(parsed).toMatchObject({ categoryCode: 'A1', serial: 7 });
});
