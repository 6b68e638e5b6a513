import fc from 'fast-check';
import { sql } from 'kysely';

import { createIncomingRecord, createOutgoingRecord } from '../../../tests/support/recordBuilders';
import { createBackupBytes, restoreBackupBytes } from '../../../tests/support/register/backupFixtures';
import { addTestPhoto, writeTestPhoto } from '../../../tests/support/register/photoFixtures';
import { hashFiles, readAllTables } from '../../../tests/support/register/registerReads';
import {
  createTestServices,
  restartTestServices,
  type TestServices,
} from '../../../tests/support/testServices';
import { addPhotos } from '../attachments/addPhotos';
import { createCategory } from '../categories/categories';
import { saveFeedback } from '../feedback/feedback';
import { deleteRecord } from '../records/deleteRecord';
import { RECORD_STATUSES } from '../records/record';
import { linkRecords } from '../records/recordLinks';
import { updateRecord } from '../records/updateRecord';
import { voidRecord } from '../records/voidRecord';
import { saveTextSetting } from '../settings/settings';

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 8 }).map((text) => `'${text}"`);

const recordArbitrary = fc.record({
  fields: fc.record({
    direction: fc.constantFrom('in' as const, 'out' as const),
    title: textArbitrary,
    organization: textArbitrary,
    notes: textArbitrary,
    status: fc.constantFrom(...RECORD_STATUSES),
    documentDate: fc.constantFrom('2025-12-31', '2026-01-01', '2026-03-02'),
  }),
  photoWidths: fc.array(fc.integer({ min: 1, max: 200 }), { maxLength: 2 }),
  followUp: fc.constantFrom('none', 'renumber', 'void', 'delete'),
});

const ledgerArbitrary = fc.record({
  records: fc.array(recordArbitrary, { maxLength: 8 }),
  categoryCode: fc.stringMatching(/^[A-F0-9]{1,8}$/),
  text: textArbitrary,
  serialPadding: fc.integer({ min: 1, max: 8 }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function seedRecord(services: TestServices, categoryId: string, plan: ValueOf<typeof recordArbitrary>) {
  const { id: recordId } = await createIncomingRecord(services, { ...plan.fields, categoryId });
  const sourcePaths = await Promise.all(plan.photoWidths.map((width) => writeTestPhoto(services, { width })));
  await addPhotos(services, { recordId, sourcePaths });
  if (plan.followUp === 'renumber')
    await updateRecord(services, { recordId, input: {}, numberChange: { kind: 'renumber' } });
  if (plan.followUp === 'void') await voidRecord(services, { recordId, reason: plan.fields.title });
  if (plan.followUp === 'delete') await deleteRecord(services, recordId);
}

async function seedLedger(services: TestServices, ledger: ValueOf<typeof ledgerArbitrary>) {
  const { database } = services;
  const { text, serialPadding } = ledger;
  await database.updateTable('numberFormats').set({ serialPadding }).execute();
  const category = await createCategory(services, { code: ledger.categoryCode, name: text });
  for (const plan of ledger.records) await seedRecord(services, category.id, plan);
  const { id: recordId } = await createIncomingRecord(services);
  await linkRecords(services, { recordId, otherRecordId: (await createOutgoingRecord(services)).id });
  await saveTextSetting(services, { name: 'officeName', value: text });
  await saveFeedback(services, { text, rating: null });
  await database
    .insertInto('draft')
    .values({ id: 1, content: JSON.stringify({ text }) })
    .execute();
  await addTestPhoto(services, null);
  await database.insertInto('pendingPhotoTarget').values({ id: 1, recordId }).execute();
}

/** A restore rewrites `backupState` and empties `exportFiles`. Every other table is compared. */
async function readRestorableTables(services: TestServices) {
  const tables = Object.entries(await readAllTables(services));
  return tables.filter(([name]) => name !== 'backupState' && name !== 'exportFiles');
}

async function restoreOnNewInstall(source: TestServices) {
  const target = await createTestServices();
  await restoreBackupBytes(target, await createBackupBytes(source));
  return restartTestServices(target);
}

test('every table and photo of a random ledger is identical on a new install', async () => {
  const property = fc.asyncProperty(ledgerArbitrary, async (ledger) => {
    const source = await createTestServices();
    await seedLedger(source, ledger);
    const expectedTables = await readRestorableTables(source);
    // An empty table would compare equal even if backups skipped it. Fill a new table in seedLedger.
    expect(expectedTables.filter(([, rows]) => rows.length === 0)).toEqual([]);

    const restored = await restoreOnNewInstall(source);

    expect(await readRestorableTables(restored)).toEqual(expectedTables);
    expect(await hashFiles(restored, 'photos')).toEqual(await hashFiles(source, 'photos'));
  });
  await fc.assert(property, { seed: 4, numRuns: 12 });
});

test.each([999, 1000, 1001, 2500])('a table of %i rows keeps every row and their order', async (rowCount) => {
  const source = await createTestServices();
  await sql`with recursive series(n) as (select 1 union all select n + 1 from series where n < ${rowCount})
    insert into feedback select hex(randomblob(8)), 'Row ' || n, null, '2026-03-18' from series`.execute(
    source.database,
  );

  const restored = await restoreOnNewInstall(source);

  expect((await readAllTables(restored)).feedback).toEqual((await readAllTables(source)).feedback);
});
