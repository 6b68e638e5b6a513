import { createIncomingRecord } from '../../../../tests/support/recordBuilders';
import {
  createAdmCategory,
  readLogGroups,
  renumberRecord,
  saveFormat,
  setDefaultNextSerial,
  summarizeLog,
} from '../../../../tests/support/register/numberingSetup';
import { createTestServices, type TestServices } from '../../../../tests/support/testServices';
import { deleteRecord } from '../../records/deleteRecord';
import { voidRecord } from '../../records/voidRecord';
import { ALL_CATEGORIES } from '../sequences';
import { isGapLine } from './logLines';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

/** The gaps in the sequence of one category code, such as "2-5 skipped". */
async function listGaps(sequenceCategoryCode: string) {
  return (await readLogGroups(services))
    .filter(({ section }) => section.sequence?.sequenceCategoryCode === sequenceCategoryCode)
    .flatMap(({ lines }) => lines.filter(isGapLine))
    .map(({ firstSerial, lastSerial, kind }) => `${firstSerial}-${lastSerial} ${kind}`);
}

test('says what became of each number', async () => {
  await voidRecord(services, {
    recordId: (await createIncomingRecord(services)).id,
    reason: 'Entered twice',
  });
  await deleteRecord(services, (await createIncomingRecord(services)).id);
  await renumberRecord(services, (await createIncomingRecord(services)).id);

  expect(await summarizeLog(services)).toEqual([
    'IN-2026-GEN-0001 voided',
    'IN-2026-GEN-0002 deleted',
    'IN-2026-GEN-0003 renumbered IN-2026-GEN-0004',
    'IN-2026-GEN-0004 inUse',
  ]);
});

test('shows each run of skipped serials as one line', async () => {
  await setDefaultNextSerial(services, 412);
  await createIncomingRecord(services);
  await createIncomingRecord(services, { manualNumber: 'IN-2026-GEN-0420' });

  expect(await summarizeLog(services)).toEqual([
    '1-411 skipped',
    'IN-2026-GEN-0412 inUse',
    '413-419 skipped',
    'IN-2026-GEN-0420 inUse',
  ]);
});

test('lists numbers outside the format after the sequences', async () => {
  await createIncomingRecord(services, { manualNumber: 'Annex 7' });
  await createIncomingRecord(services);

  expect(await summarizeLog(services)).toEqual(['IN-2026-GEN-0001 inUse', 'Annex 7 inUse']);
});

test('does not call serials skipped that an earlier format assigned', async () => {
  await createIncomingRecord(services);
  await createIncomingRecord(services);
  await saveFormat(services, { pattern: '{SERIAL}/{YEAR}' });
  await createIncomingRecord(services, { manualNumber: 'IN-0005/2026' });

  expect((await summarizeLog(services)).slice(0, 3)).toEqual([
    '1-2 otherSequence',
    '3-4 skipped',
    'IN-0005/2026 inUse',
  ]);
});

test('does not call serials skipped that the format before the previous one assigned', async () => {
  const categoryId = await createAdmCategory(services);
  await createIncomingRecord(services);
  await saveFormat(services, { sharesSequence: true });
  await createIncomingRecord(services);
  await saveFormat(services);
  await createIncomingRecord(services, { categoryId });

  expect(await listGaps('ADM')).toEqual(['1-2 otherSequence']);
});

test('calls serials skipped that a shared sequence assigned before the category existed', async () => {
  await saveFormat(services, { sharesSequence: true });
  await createIncomingRecord(services);
  await saveFormat(services);
  const categoryId = await createAdmCategory(services);
  await createIncomingRecord(services, { categoryId, manualNumber: 'IN-2026-ADM-0002' });

  expect(await listGaps('ADM')).toEqual(['1-1 skipped']);
});

test('still calls serials skipped after a later sequence assigns them', async () => {
  await saveFormat(services, { sharesSequence: true });
  await createIncomingRecord(services, { manualNumber: 'IN-2026-GEN-0002' });
  await saveFormat(services);
  const categoryId = await createAdmCategory(services);
  await createIncomingRecord(services, { categoryId, manualNumber: 'IN-2026-ADM-0001' });

  expect(await listGaps(ALL_CATEGORIES)).toEqual(['1-1 skipped']);
});

test('starts a sequence that spans years where the previous year ended', async () => {
  await saveFormat(services, { pattern: '{SERIAL}' });
  await createIncomingRecord(services, { documentDate: '2025-12-30' });
  await createIncomingRecord(services, { manualNumber: 'IN-0003' });

  expect(await summarizeLog(services)).toEqual(['2-2 skipped', 'IN-0003 inUse']);
});

test.each([1, 2, 3])('gives the same lines in pages of %d', async (pageSize) => {
  await createIncomingRecord(services, { categoryId: await createAdmCategory(services) });
  for (const manualNumber of [
    'IN-2026-GEN-0002',
    'IN-2026-GEN-2',
    'IN-2026-GEN-0009',
    'Annex 1',
    'Annex 2',
  ]) {
    await createIncomingRecord(services, { manualNumber });
  }

  expect(await summarizeLog(services, { pageSize })).toEqual(await summarizeLog(services, { pageSize: 100 }));
});
