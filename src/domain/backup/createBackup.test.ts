import { execFileSync } from 'node:child_process';

import { addTestExport } from '../../../tests/support/exports/exportFixtures';
import { seedSmallRegister } from '../../../tests/support/register/backupFixtures';
import { damageRootPage } from '../../../tests/support/register/databaseDamage';
import { hashFiles } from '../../../tests/support/register/registerReads';
import {
  createTestServices,
  restartTestServices,
  type TestServices,
} from '../../../tests/support/testServices';
import { joinPath, type StoragePath } from '../../services/files';
import { JobCancelledError, type JobProgress } from '../jobs/jobControl';
import { getDatabasePath } from '../register/registerDirectories';
import { BACKUP_DIRECTORY, createBackup } from './createBackup';

async function createSeededServices() {
  const services = await createTestServices();
  return { services, ...(await seedSmallRegister(services)) };
}

function runSqliteShell({ disk }: TestServices, path: StoragePath, argument: string) {
  const cwd = disk.getSystemPath(BACKUP_DIRECTORY);
  return execFileSync('sqlite3', [disk.getSystemPath(path), argument], { cwd, encoding: 'utf8' }).trim();
}

test('the sqlite3 shell extracts the photos with -Ax', async () => {
  const { services } = await createSeededServices();
  const { path } = await createBackup(services);

  runSqliteShell(services, path, '-Ax');

  const extractedHashes = await hashFiles({ ...services, registerDirectory: BACKUP_DIRECTORY }, 'photos');
  expect(Object.keys(extractedHashes)).toHaveLength(4);
  expect(extractedHashes).toEqual(await hashFiles(services, 'photos'));
});

test('leaves out exported files and their history', async () => {
  const { services } = await createSeededServices();
  await addTestExport(services);

  const { path } = await createBackup(services);

  const query = "select title from exportFiles union select name from sqlar where name not like 'photos/%'";
  expect(runSqliteShell(services, path, query)).toBe('');
});

test('names the file after the local date', async () => {
  const services = await createTestServices({ now: '2026-03-18T09:41' });

  expect((await createBackup(services)).name).toBe('register-backup-2026-03-18.sqlar');
});

test('backs up a register with a missing photo and counts the photo', async () => {
  const { services, attachments } = await createSeededServices();
  await services.files.deletePath(joinPath(services.registerDirectory, attachments[0].filePath));

  expect(await createBackup(services)).toMatchObject({ missingPhotoCount: 1 });
});

test('refuses to start without enough free space', async () => {
  const { services } = await createSeededServices();
  services.disk.availableByteCount = 2_000_000;

  await expect(createBackup(services)).rejects.toMatchObject({
    code: 'backup.errors.noSpaceForBackup',
    values: { available: '2\u00a0MB' },
  });
});

test('proceeds when the system does not report free space', async () => {
  const { services } = await createSeededServices();
  services.disk.availableByteCount = null;

  expect(await createBackup(services)).toMatchObject({ summary: { incomingCount: 3, photoCount: 2 } });
});

test('reports progress that never moves back', async () => {
  const { services } = await createSeededServices();
  const percentages: number[] = [];

  await createBackup(services, {
    onProgress: ({ completedCount }: JobProgress) => percentages.push(completedCount),
  });

  expect(percentages.length).toBeGreaterThan(2);
  expect(percentages).toEqual([...percentages].sort((left, right) => left - right));
});

test('leaves no file when cancelled', async () => {
  const { services } = await createSeededServices();
  const controller = new AbortController();

  const backup = createBackup(services, { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(backup).rejects.toThrow(JobCancelledError);
  expect(await services.files.getInfo(BACKUP_DIRECTORY)).toBeNull();
});

test('does not offer a file whose photo reads back differently', async () => {
  const { services } = await createSeededServices();
  jest.spyOn(services.cryptography, 'computeSha256').mockResolvedValueOnce('0'.repeat(64));

  await expect(createBackup(services)).rejects.toMatchObject({ code: 'backup.errors.notVerified' });
});

test('names a damaged database as the cause', async () => {
  const { services } = await createSeededServices();
  damageRootPage(services, getDatabasePath(services.registerDirectory), 'recordHistory');

  await expect(createBackup(await restartTestServices(services))).rejects.toMatchObject({
    code: 'backup.errors.registerDamaged',
  });
});
