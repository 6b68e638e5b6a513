import { createIncomingRecord, getDefaultCategoryId } from '../../../tests/support/recordBuilders';
import { saveFormat, setDefaultNextSerial } from '../../../tests/support/register/numberingSetup';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { listNumberingWarnings } from './numberingWarnings';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ now: '2026-03-18T09:41' });
});

async function listWarningTitles(overrides: { documentDate?: string; registerNo?: string }) {
  const categoryId = await getDefaultCategoryId(services);
  const request = { direction: 'in', documentDate: '2026-03-02', categoryId, ...overrides } as const;
  return (await listNumberingWarnings(services, request)).map(({ title }) => title);
}

test('warns of an override that jumps far ahead', async () => {
  await setDefaultNextSerial(services, 412);

  expect(await listWarningTitles({ registerNo: 'IN-2026-GEN-4120' })).toEqual(['Skip 3,708 numbers?']);
});

test.each(['IN-2026-GEN-0415', 'IN-2026-GEN-0007', 'Annex 4120'])(
  'accepts the override %s when 412 is next',
  async (registerNo) => {
    await setDefaultNextSerial(services, 412);

    expect(await listWarningTitles({ registerNo })).toEqual([]);
  },
);

test('warns of an override that differs from a logged number only in its padding', async () => {
  await createIncomingRecord(services);

  expect(await listWarningTitles({ registerNo: 'IN-2026-GEN-001' })).toEqual(['Use serial 1 again?']);
});

test('warns of an override that repeats the serial of another month', async () => {
  await saveFormat(services, { pattern: '{SERIAL}/{MONTH_ROMAN}/{YEAR}', hasDirectionPrefix: false });
  await createIncomingRecord(services, { documentDate: '2026-02-27' });

  expect(await listWarningTitles({ registerNo: '0001/III/2026' })).toEqual(['Use serial 1 again?']);
});

test('accepts an override whose serial only another sequence has', async () => {
  await createIncomingRecord(services, { documentDate: '2025-12-01' });

  expect(await listWarningTitles({ registerNo: 'IN-2026-GEN-0001' })).toEqual([]);
});

test('warns of a date that starts a sequence in another year', async () => {
  expect(await listWarningTitles({ documentDate: '2062-03-02' })).toEqual(['Start numbering for 2062?']);
});

test('warns of an override that starts a sequence in another year', async () => {
  expect(await listWarningTitles({ registerNo: 'IN-2062-GEN-0001' })).toEqual(['Start numbering for 2062?']);
});

test('accepts the first number of the current year', async () => {
  expect(await listWarningTitles({})).toEqual([]);
});

test('accepts a date in an earlier year whose sequence has started', async () => {
  await createIncomingRecord(services, { documentDate: '2025-12-01' });

  expect(await listWarningTitles({ documentDate: '2025-12-30' })).toEqual([]);
});

test('accepts any year when the sequence does not restart', async () => {
  await saveFormat(services, { pattern: '{SERIAL}' });

  expect(await listWarningTitles({ documentDate: '2019-03-02' })).toEqual([]);
});
