import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { createTestAppServices } from '../../../tests/support/testServices';
import { getDatabasePath, getRegisterDirectory } from '../register/registerDirectories';
import { shareDatabaseFile } from './shareDatabaseFile';

const DATABASE_PATH = getDatabasePath(getRegisterDirectory(1));

function extractTarEntry(archive: Uint8Array, name: string) {
  return execFileSync('tar', ['-xOf', '-', name], { input: archive, maxBuffer: Infinity });
}

test('shares an exact copy of a database that cannot be opened', async () => {
  const services = createTestAppServices();
  const bytes = randomBytes(1000);
  await services.files.writeBytes(DATABASE_PATH, bytes);

  await shareDatabaseFile(services);

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { name: 'register.db', bytes: new Uint8Array(bytes) },
  ]);
});

test('shares the database and its journal in one tar archive', async () => {
  const services = createTestAppServices();
  const databaseBytes = randomBytes(4_096_000);
  const journalBytes = randomBytes(4616);
  await services.files.writeBytes(DATABASE_PATH, databaseBytes);
  await services.files.writeBytes(`${DATABASE_PATH}-journal`, journalBytes);

  await shareDatabaseFile(services);

  const archive = services.shareSheet.sharedFiles[0].bytes;
  expect(extractTarEntry(archive, 'register.db').equals(databaseBytes)).toBe(true);
  expect(extractTarEntry(archive, 'register.db-journal').equals(journalBytes)).toBe(true);
});

test('says so when there is no database file', async () => {
  await expect(shareDatabaseFile(createTestAppServices())).rejects.toMatchObject({
    code: 'backup.errors.noDatabaseFile',
  });
});
