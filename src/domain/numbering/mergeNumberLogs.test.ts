import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import {
  createAdmCategory,
  saveFormat,
  setDefaultNextSerial,
  summarizeLog,
} from '../../../tests/support/register/numberingSetup';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { mergeNumberLogs } from './mergeNumberLogs';

let replaced: TestServices;
let restored: TestServices;

beforeEach(async () => {
  replaced = await createTestServices();
  restored = await createTestServices();
});

function mergeIntoRestored() {
  return restored.database
    .transaction()
    .execute((target) => mergeNumberLogs({ source: replaced.database, target }));
}

test('marks as lost only the numbers that the restored register lacks', async () => {
  await createIncomingRecord(restored);
  await createIncomingRecord(replaced);
  await createIncomingRecord(replaced);

  expect(await mergeIntoRestored()).toEqual({ lostCount: 1 });
  expect(await summarizeLog(restored)).toEqual(['IN-2026-GEN-0001 inUse', 'IN-2026-GEN-0002 lost']);
});

test('refuses a lost number as an override', async () => {
  await createIncomingRecord(replaced, { manualNumber: 'Annex 7' });
  await mergeIntoRestored();

  await expect(createIncomingRecord(restored, { manualNumber: 'Annex 7' })).rejects.toMatchObject({
    code: 'numbering.errors.taken.lost',
  });
});

test('continues the sequence of a category that is created again with the same code', async () => {
  await createIncomingRecord(replaced, { categoryId: await createAdmCategory(replaced) });
  await mergeIntoRestored();

  const record = await createIncomingRecord(restored, { categoryId: await createAdmCategory(restored) });

  expect(record.registerNo).toBe('IN-2026-ADM-0002');
});

test.each([
  { replacedSerial: 412, restoredSerial: 7 },
  { replacedSerial: 7, restoredSerial: 412 },
])(
  'keeps the higher counter of $replacedSerial and $restoredSerial',
  async ({ replacedSerial, restoredSerial }) => {
    await setDefaultNextSerial(replaced, replacedSerial);
    await setDefaultNextSerial(restored, restoredSerial);

    await mergeIntoRestored();

    expect((await createIncomingRecord(restored)).registerNo).toBe('IN-2026-GEN-0412');
  },
);

test('continues after numbers of a format that the restored register does not have', async () => {
  await createIncomingRecord(restored);
  await saveFormat(replaced, { pattern: '{SERIAL}/{YEAR}' });
  await createIncomingRecord(replaced, { manualNumber: 'IN-0009/2026' });

  await mergeIntoRestored();

  expect((await createIncomingRecord(restored)).registerNo).toBe('IN-2026-GEN-0010');
});

test('keeps a next number that was lowered below the sequence of an earlier format', async () => {
  await saveFormat(replaced, { sharesSequence: true });
  await createIncomingRecord(replaced, { manualNumber: 'IN-2026-GEN-4120' });
  await saveFormat(replaced);
  await setDefaultNextSerial(replaced, 412);

  await mergeIntoRestored();

  expect((await createIncomingRecord(restored)).registerNo).toBe('IN-2026-GEN-0412');
});
