import { sql } from 'kysely';

import {
  createBackupBytes,
  createEditedBackup,
  restoreBackupBytes,
  stageBackupBytes,
} from '../../../tests/support/register/backupFixtures';
import { createSeededServices } from '../../../tests/support/register/backupScenarios';
import { damageRootPage } from '../../../tests/support/register/databaseDamage';
import { listTemporaryFileNames } from '../../../tests/support/register/photoFixtures';
import { createTestServices, restartTestServices } from '../../../tests/support/testServices';
import { createBackup } from '../backup/createBackup';
import { getDatabasePath, REGISTERS_DIRECTORY } from '../register/registerDirectories';

/** Also asserts that the refusal leaves nothing behind. */
async function expectRefusal(bytes: Uint8Array, cause: string) {
  const services = await createTestServices();
  await expect(stageBackupBytes(services, bytes)).rejects.toMatchObject({ code: `backup.errors.${cause}` });
  expect(await services.files.listNames(REGISTERS_DIRECTORY)).toEqual(['1']);
  expect(await listTemporaryFileNames(services)).toEqual([]);
}

test('reports the date and counts of the backup', async () => {
  const bytes = await createBackupBytes(await createSeededServices());

  expect(await stageBackupBytes(await createTestServices({ now: '2026-05-01T10:00' }), bytes)).toEqual({
    savedAt: '2026-03-18T09:41:00.000Z',
    summary: { incomingCount: 3, outgoingCount: 0, photoCount: 2 },
  });
});

test('refuses to unpack without enough free space', async () => {
  const services = await createSeededServices();
  const bytes = await createBackupBytes(services);
  services.disk.availableByteCount = 1000;

  await expect(stageBackupBytes(services, bytes)).rejects.toMatchObject({
    code: 'backup.errors.noSpaceForRestore',
  });
});

test.each([0, 10, 99, 4096, -4096, -1])('refuses a backup cut at byte %i as truncated', async (endIndex) => {
  const bytes = await createBackupBytes(await createSeededServices());

  await expectRefusal(bytes.slice(0, endIndex), 'truncated');
});

test('refuses a file that is not a database as foreign', async () => {
  await expectRefusal(new TextEncoder().encode('%PDF-1.4'), 'foreign');
});

test('refuses a database that is not a backup as foreign', async () => {
  const services = await createTestServices();

  await expectRefusal(await services.files.readBytes(getDatabasePath(services.registerDirectory)), 'foreign');
});

test.each(['update backupManifest set formatVersion = 2', 'pragma user_version = 99'])(
  'refuses a backup as newer after "%s"',
  async (script) => {
    await expectRefusal(await createEditedBackup(await createSeededServices(), script), 'newer');
  },
);

test.each([
  ['an edited row', "update records set title = 'Other' where registrationOrder = 2"],
  ['a deleted row', 'delete from numberLog where serial = 3'],
  ['an added row', "insert into feedback values ('id', 'Text', null, '2026-01-01')"],
  ['an edited date', "update backupManifest set createdAt = '2020-01-01T00:00:00.000Z'"],
  ['an edited photo', 'update sqlar set data = zeroblob(sz) where rowid = 1'],
  ['a removed photo', 'delete from sqlar where rowid = 1'],
  [
    'a photo removed with its checksum',
    'delete from sqlar where rowid = 1; delete from photoChecksums where rowid = 1',
  ],
  ['an added photo', "insert into sqlar values ('photos/added.jpg', 0, 0, 1, x'00')"],
  ['a dropped table', 'drop table feedback'],
  ['a dropped manifest', 'drop table backupManifest'],
  ['an added trigger', 'create trigger added after insert on records begin delete from numberLog; end'],
])('refuses a backup with %s as altered', async (_, script) => {
  await expectRefusal(await createEditedBackup(await createSeededServices(), script), 'altered');
});

test('refuses a backup with a damaged page as altered', async () => {
  const services = await createSeededServices();
  const { path } = await createBackup(services);
  damageRootPage(services, path, 'records');

  await expectRefusal(await services.files.readBytes(path), 'altered');
});

test.each(['photos/../register.db', '../1/register.db', '/photos/a.jpg', 'photos/..', 'photos\\..\\a.jpg'])(
  'refuses the entry name %s',
  async (name) => {
    const script = `update sqlar set name = '${name}' where rowid = 1`;

    await expectRefusal(await createEditedBackup(await createSeededServices(), script), 'unsafeEntry');
  },
);

describe('with a recomputed checksum', () => {
  async function createRewrittenBackup(script: string) {
    return createEditedBackup(await createSeededServices(), script, { updatesChecksum: true });
  }

  test('refuses an attachment whose path leaves the photo directory', async () => {
    await expectRefusal(
      await createRewrittenBackup("update attachments set filePath = 'register.db'"),
      'unsafeEntry',
    );
  });

  test.each([
    ['a view in place of a table', 'drop table feedback; create view feedback as select 1 as id'],
    ['a missing column', 'alter table feedback drop column createdAt'],
    [
      'a row that breaks a constraint',
      "pragma ignore_check_constraints = on; update records set status = 'x'",
    ],
  ])('refuses %s', async (_, script) => {
    await expectRefusal(await createRewrittenBackup(script), 'altered');
  });

  test('restores the schema of the app, not that of the file', async () => {
    const bytes = await createRewrittenBackup(`drop trigger refuseHistoryUpdate;
      create trigger added after insert on records begin delete from numberLog; end`);
    const services = await createTestServices();
    const schemaQuery = sql`select name, sql from sqlite_schema order by name`;
    const expectedSchema = (await schemaQuery.execute(services.database)).rows;

    await restoreBackupBytes(services, bytes);

    expect((await schemaQuery.execute((await restartTestServices(services)).database)).rows).toEqual(
      expectedSchema,
    );
  });
});
