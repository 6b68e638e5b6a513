import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { insertLetters, insertPhotoRows } from '../../../tests/support/register/bulkInserts';
import { listAllPages, listTitles } from '../../../tests/support/register/registerReads';
import { createTestServices } from '../../../tests/support/testServices';
import { listRecordPage, listRecordsOldestFirst } from './recordPages';

test('lists the newest date first, even when it was registered earlier', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { title: 'Newer', documentDate: '2026-03-10' });
  await createIncomingRecord(services, { title: 'Backdated', documentDate: '2026-02-01' });

  expect(await listTitles(services, {})).toEqual(['Newer', 'Backdated']);
});

test('field case, order: serials 9, 10 and 11 of one date are listed 11, 10, 9', async () => {
  const services = await createTestServices();
  await services.database.updateTable('numberFormats').set({ serialPadding: 1 }).execute();
  await insertLetters(services, 11);

  const { records } = await listRecordPage(services.database, { filter: { direction: 'in' }, pageSize: 3 });

  expect(records.map((record) => record.registerNo)).toEqual([
    'IN-2026-GEN-11',
    'IN-2026-GEN-10',
    'IN-2026-GEN-9',
  ]);
});

test('a record added between two pages repeats no row', async () => {
  const services = await createTestServices();
  await insertLetters(services, 4);
  const firstPage = await listRecordPage(services.database, { filter: {}, pageSize: 2 });
  await createIncomingRecord(services);

  const { records } = await listRecordPage(services.database, {
    filter: {},
    pageSize: 2,
    after: firstPage.nextCursor,
  });

  expect(records.map((record) => record.title)).toEqual(['Letter 2', 'Letter 1']);
});

test('counts the photos of each record', async () => {
  const services = await createTestServices();
  const { id } = await createIncomingRecord(services);
  await createIncomingRecord(services);
  await insertPhotoRows(services, [id, id]);

  expect((await listAllPages(services, {})).map((record) => record.photoCount)).toEqual([0, 2]);
});

test('the oldest-first read continues after the given record', async () => {
  const services = await createTestServices();
  await insertLetters(services, 5);
  const firstPage = await listRecordsOldestFirst(services.database, { filter: {}, pageSize: 2 });

  const records = await listRecordsOldestFirst(services.database, {
    filter: {},
    pageSize: 2,
    after: firstPage.at(-1),
  });

  expect(records.map((record) => record.title)).toEqual(['Letter 3', 'Letter 4']);
});
