import { importFile, listRecordFields, planFile } from '../../../tests/support/importRuns';
import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { setDefaultNextSerial } from '../../../tests/support/register/numberingSetup';
import { buildLetterFile, readSampleFile } from '../../../tests/support/spreadsheetFiles';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { JobCancelledError, type JobProgress } from '../jobs/jobControl';
import { changeRecordStatus } from '../records/changeRecordStatus';
import { listRecordHistory } from '../records/recordHistory';
import { importRecords } from './importRecords';
import { undoImport } from './undoImport';

const CLEAN_FILE = readSampleFile('incoming-clean.csv');

function readTables({ database }: TestServices) {
  const tableNames = [
    'records',
    'recordHistory',
    'numberLog',
    'serialCounters',
    'categories',
    'suggestions',
  ] as const;
  return Promise.all(tableNames.map((tableName) => database.selectFrom(tableName).selectAll().execute()));
}

test('an imported record’s history says that it was imported', async () => {
  const services = await createTestServices();

  const { result } = await importFile(services, CLEAN_FILE);

  expect(await listRecordHistory(services.database, result.recordIds[0]!)).toMatchObject([
    { kind: 'imported' },
  ]);
});

test('reports progress after each batch', async () => {
  const services = await createTestServices();
  const completedCounts: number[] = [];
  const onProgress = ({ completedCount }: JobProgress) => completedCounts.push(completedCount);

  await importRecords(services, await planFile(services, buildLetterFile(1500)), { onProgress });

  expect(completedCounts).toEqual([1000, 1500]);
});

test('a cancelled import changes nothing', async () => {
  const services = await createTestServices();
  const plan = await planFile(services, buildLetterFile(1500));
  const tablesBefore = await readTables(services);
  const abortController = new AbortController();

  const importing = importRecords(services, plan, {
    signal: abortController.signal,
    onProgress: () => abortController.abort(),
  });

  await expect(importing).rejects.toThrow(JobCancelledError);
  expect(await readTables(services)).toEqual(tablesBefore);
});

test('a disk that fills after the first batch changes nothing', async () => {
  const services = await createTestServices();
  const plan = await planFile(services, buildLetterFile(1500));
  const tablesBefore = await readTables(services);

  const importing = importRecords(services, plan, { onProgress: () => (services.disk.isFull = true) });

  await expect(importing).rejects.toThrow(/full/);
  expect(await readTables(services)).toEqual(tablesBefore);
});

test('a plan runs only once', async () => {
  const services = await createTestServices();
  const { plan } = await importFile(services, buildLetterFile(2));

  await expect(importRecords(services, plan)).rejects.toThrow('importing.errors.registerChanged');
});

describe('undo', () => {
  test('restores the register as it was, with a next number that the user had set', async () => {
    const services = await createTestServices();
    await createIncomingRecord(services);
    await setDefaultNextSerial(services, 50);
    const tablesBefore = await readTables(services);
    const { result } = await importFile(services, CLEAN_FILE);

    await undoImport(services, result);

    expect(await readTables(services)).toEqual(tablesBefore);
  });

  test('frees the numbers for another import', async () => {
    const services = await createTestServices();
    await undoImport(services, (await importFile(services, CLEAN_FILE)).result);

    await importFile(services, CLEAN_FILE);

    expect(await listRecordFields(services)).toHaveLength(4);
  });

  test('is refused once an imported record has changed', async () => {
    const services = await createTestServices();
    const { result } = await importFile(services, CLEAN_FILE);
    await changeRecordStatus(services, { recordId: result.recordIds[0]!, status: 'completed' });

    await expect(undoImport(services, result)).rejects.toThrow('importing.errors.changedSinceImport');
  });
});
