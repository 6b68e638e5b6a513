import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import {
  createAdmCategory,
  saveFormat,
  setDefaultNextSerial,
} from '../../../tests/support/register/numberingSetup';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { updateCategory } from '../categories/categories';
import { listNextNumbers } from './nextNumbers';

async function listIncomingNextNumbers({ database }: TestServices) {
  const nextNumbers = await listNextNumbers(database, '2026-03-18');
  return nextNumbers
    .filter(({ sequence }) => sequence.direction === 'in')
    .map(({ registerNo }) => registerNo);
}

test('lists the sequences in use and those of this year that have not started', async () => {
  const services = await createTestServices();
  await createAdmCategory(services);
  await createIncomingRecord(services, { documentDate: '2025-11-30' });

  expect(await listIncomingNextNumbers(services)).toEqual([
    'IN-2026-ADM-0001',
    'IN-2026-GEN-0001',
    'IN-2025-GEN-0002',
  ]);
});

test('omits a deactivated category that has no numbers', async () => {
  const services = await createTestServices();
  const categoryId = await createAdmCategory(services);
  await updateCategory(services, { categoryId, name: 'Administration', isActive: false });

  expect(await listIncomingNextNumbers(services)).toEqual(['IN-2026-GEN-0001']);
});

test('omits the sequences of an earlier format', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services);
  await saveFormat(services, { pattern: '{SERIAL}' });

  expect(await listIncomingNextNumbers(services)).toEqual(['IN-0002']);
});

test('a lowered sequence skips the numbers in the log', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { manualNumber: 'IN-2026-GEN-0003' });
  await setDefaultNextSerial(services, 2);

  const records = [await createIncomingRecord(services), await createIncomingRecord(services)];

  expect(records.map(({ registerNo }) => registerNo)).toEqual(['IN-2026-GEN-0002', 'IN-2026-GEN-0004']);
});

test('a lowered sequence skips a logged serial whose text differs', async () => {
  const services = await createTestServices();
  await saveFormat(services, { pattern: '{SERIAL}-{CAT}-{MONTH}-{YEAR}' });
  await createIncomingRecord(services, { documentDate: '2026-01-05' });

  await setDefaultNextSerial(services, 1);

  expect(await listIncomingNextNumbers(services)).toEqual(['IN-0002-GEN-03-2026']);
});

test.each([0, -1, 1.5, 1_000_000_000])('refuses %d as the next serial', async (nextSerial) => {
  const services = await createTestServices();

  await expect(setDefaultNextSerial(services, nextSerial)).rejects.toThrow('Enter a whole number from 1');
});
