import { addTestExport } from '../../../tests/support/exports/exportFixtures';
import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { ANY_AGE, seedSmallRegister } from '../../../tests/support/register/backupFixtures';
import { damageRootPage, emptyRootPage, executeScript } from '../../../tests/support/register/databaseDamage';
import { createTestServices, restartTestServices } from '../../../tests/support/testServices';
import { joinPath } from '../../services/files';
import { listArchiveLocationPage } from '../archive/archiveLocations';
import { JobCancelledError } from '../jobs/jobControl';
import { updateRecord } from '../records/updateRecord';
import { getDatabasePath } from '../register/registerDirectories';
import { checkData } from './checkData';

async function createRegister() {
  const services = await createTestServices();
  const { record, attachments } = await seedSmallRegister(services);
  const exportFile = await addTestExport(services);
  const getPath = (relativePath: string) => joinPath(services.registerDirectory, relativePath);
  const databasePath = getDatabasePath(services.registerDirectory);
  return {
    services,
    record,
    databasePath,
    photoPath: getPath(attachments[0].filePath),
    thumbnailPath: getPath(attachments[0].thumbnailPath),
    exportPath: getPath(exportFile.filePath),
    unreferencedPath: getPath('photos/unreferenced.jpg'),
    runScript: (script: string) => executeScript(services, databasePath, script),
  };
}

type Register = Awaited<ReturnType<typeof createRegister>>;

/** Points an index at another column, so that its entries no longer match the table. */
const MISMATCH_INDEX = `pragma writable_schema = on;
  update sqlite_schema set sql = 'create index historyByRecord on recordHistory (kind)' where name = 'historyByRecord'`;

const FIRST_SUGGESTION = 'rowid = (select min(rowid) from suggestions)';

test('finds nothing in an intact register', async () => {
  const { services, record } = await createRegister();
  await updateRecord(services, { recordId: record.id, input: {}, numberChange: { kind: 'renumber' } });

  expect(await checkData(services, ANY_AGE)).toEqual([]);
});

test.each<[string, (register: Register) => unknown]>([
  ['damagedIndex', ({ runScript }) => runScript(MISMATCH_INDEX)],
  ['unloggedNumber', ({ runScript }) => runScript('delete from numberLog where serial = 2')],
  [
    'staleSearchText',
    ({ runScript }) => runScript("update records set searchText = '' where registrationOrder = 2"),
  ],
  ['staleSuggestion', ({ runScript }) => runScript(`delete from suggestions where ${FIRST_SUGGESTION}`)],
  [
    'staleSuggestion',
    ({ runScript }) => runScript(`update suggestions set recordCount = 99 where ${FIRST_SUGGESTION}`),
  ],
  [
    'staleSuggestion',
    ({ runScript }) => runScript(`update suggestions set searchKey = '' where ${FIRST_SUGGESTION}`),
  ],
  [
    'staleSuggestion',
    ({ runScript }) => runScript("insert into suggestions values ('handler', 'Nobody', 'nobody', 1, '')"),
  ],
  ['missingThumbnail', ({ services, thumbnailPath }) => services.files.deletePath(thumbnailPath)],
  [
    'missingThumbnail',
    ({ services, thumbnailPath }) => services.files.writeBytes(thumbnailPath, new Uint8Array()),
  ],
  ['missingExport', ({ services, exportPath }) => services.files.deletePath(exportPath)],
  [
    'unreferencedFile',
    ({ services, unreferencedPath }) => services.files.writeBytes(unreferencedPath, new Uint8Array(1)),
  ],
])('repairs %s, so that a second check is clean', async (kind, introduceProblem) => {
  const register = await createRegister();
  await introduceProblem(register);
  const services = await restartTestServices(register.services);

  expect(await checkData(services, ANY_AGE)).toMatchObject([{ kind, count: 1, isRepaired: true }]);
  expect(await checkData(services, ANY_AGE)).toEqual([]);
});

test('a repaired number log continues after the repaired number', async () => {
  const { services, runScript } = await createRegister();
  runScript('delete from numberLog; delete from serialCounters');

  await checkData(services, ANY_AGE);

  expect((await createIncomingRecord(services)).registerNo).toBe('IN-2026-GEN-0004');
});

test('repaired suggestions give the count of each archive location', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { archiveLocation: 'Box 1' });
  await createIncomingRecord(services, { archiveLocation: 'Box 1' });
  await services.database.deleteFrom('suggestions').execute();

  await checkData(services, ANY_AGE);

  const { locations } = await listArchiveLocationPage(services.database, 0);
  expect(locations).toEqual([{ name: 'Box 1', recordCount: 2 }]);
});

test('names the record of a missing photo', async () => {
  const { services, record, photoPath } = await createRegister();
  await services.files.deletePath(photoPath);

  expect(await checkData(services, ANY_AGE)).toMatchObject([
    { kind: 'missingPhoto', isRepaired: false, records: [{ id: record.id }] },
  ]);
});

test('reports a photo that is shorter than it was stored', async () => {
  const { services, photoPath } = await createRegister();
  await services.files.writeBytes(photoPath, (await services.files.readBytes(photoPath)).slice(0, -1));

  expect(await checkData(services, ANY_AGE)).toMatchObject([{ kind: 'unreadablePhoto', isRepaired: false }]);
});

test('reports a photo from which no thumbnail can be made', async () => {
  const { services, photoPath, thumbnailPath } = await createRegister();
  await services.files.deletePath(thumbnailPath);
  await services.files.writeBytes(photoPath, (await services.files.readBytes(photoPath)).fill(0));

  expect(await checkData(services, ANY_AGE)).toMatchObject([{ kind: 'unreadablePhoto', isRepaired: false }]);
});

test('reports a number that the log gives to another record', async () => {
  const { services, record, runScript } = await createRegister();
  runScript("update numberLog set recordId = 'other' where serial = 1");

  expect(await checkData(services, ANY_AGE)).toMatchObject([
    { kind: 'conflictingNumber', isRepaired: false, records: [{ id: record.id }] },
  ]);
});

test('reports a row whose record is gone', async () => {
  const { services, runScript } = await createRegister();
  runScript('delete from records where registrationOrder = 2');

  expect(await checkData(services, ANY_AGE)).toMatchObject([
    { kind: 'brokenReference', isRepaired: false },
    { kind: 'staleSuggestion', isRepaired: true },
  ]);
});

test('keeps an unreferenced file that is newer than the age limit', async () => {
  const { services, unreferencedPath } = await createRegister();
  await services.files.writeBytes(unreferencedPath, new Uint8Array(1));

  await checkData(services, { modifiedBeforeMs: 0 });

  expect(await services.files.getInfo(unreferencedPath)).not.toBeNull();
});

test.each([
  ['cannot be read', damageRootPage],
  ['reads as empty', emptyRootPage],
])('deletes no file when a damaged table %s', async (_, damageTable) => {
  const { services, databasePath, unreferencedPath } = await createRegister();
  await services.files.writeBytes(unreferencedPath, new Uint8Array(1));
  damageTable(services, databasePath, 'attachments');

  const findings = await checkData(await restartTestServices(services), ANY_AGE);

  expect(findings).toMatchObject([{ kind: 'damagedDatabase', isRepaired: false }]);
  expect(await services.files.getInfo(unreferencedPath)).not.toBeNull();
});

test('stops when cancelled', async () => {
  const { services } = await createRegister();

  await expect(checkData(services, ANY_AGE, { signal: AbortSignal.abort() })).rejects.toThrow(
    JobCancelledError,
  );
});
