import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';
import { sql, type Updateable } from 'kysely';

import { createTemporaryPath } from '../../dev/standIns/disk';
import type { NodeServices } from '../../dev/standIns/nodeServices';
import { runWithDatabase } from '../../src/database/runWithDatabase';
import type { BackupStateTable } from '../../src/database/schema/backup';
import type { BackupDatabase } from '../../src/domain/backup/backupFormat';
import { computeContentChecksum } from '../../src/domain/backup/contentChecksum';
import { createBackup } from '../../src/domain/backup/createBackup';
import type { AppServices, RegisterServices } from '../../src/domain/register/registerServices';
import { commitRestore } from '../../src/domain/restore/commitRestore';
import type { RestoreServices } from '../../src/domain/restore/readRegister';
import { stageBackup } from '../../src/domain/restore/stageBackup';
import { joinPath, type StoragePath } from '../../src/services/files';
import { addTestPhotos } from './photoFixtures';
import { createIncomingRecord } from './recordBuilders';

/** Three incoming records, the first with two photos. */
export async function seedSmallRegister(services: RegisterServices) {
  const record = await createIncomingRecord(services, { title: 'Fire safety inspection' });
  await createIncomingRecord(services, { title: 'Water main works' });
  await createIncomingRecord(services, { title: 'Lease renewal' });
  return { record, attachments: await addTestPhotos(services, record.id, 2) };
}

export async function createBackupBytes(services: RegisterServices): Promise<Uint8Array> {
  return services.files.readBytes((await createBackup(services)).path);
}

export async function stageBackupBytes(services: AppServices, bytes: Uint8Array) {
  const path = createTemporaryPath('picked');
  await services.files.writeBytes(path, bytes);
  return stageBackup(services, { path, byteCount: bytes.length });
}

/** The caller reopens the register afterwards. */
export async function restoreBackupBytes(services: RestoreServices, bytes: Uint8Array) {
  await stageBackupBytes(services, bytes);
  await commitRestore(services);
}

/** Runs `script` as an outside tool would: without foreign keys or SQLite's defensive mode. */
export function executeScript({ disk }: Pick<NodeServices, 'disk'>, path: StoragePath, script: string) {
  const connection = new BetterSqlite(disk.getSystemPath(path)).unsafeMode();
  connection.exec(`pragma foreign_keys = off; ${script}`).close();
}

/** A backup edited by `script`. With `updatesChecksum`, the edit passes the content checksum. */
export async function createEditedBackup(
  services: RegisterServices & Pick<NodeServices, 'disk'>,
  script: string,
  { updatesChecksum = false } = {},
): Promise<Uint8Array> {
  const { path } = await createBackup(services);
  executeScript(services, path, script);
  if (updatesChecksum) {
    await runWithDatabase(services.sqlite, path, async (backup: BackupDatabase) => {
      const sha256 = await computeContentChecksum(services.cryptography, backup, {});
      await backup.updateTable('backupChecksum').set({ sha256 }).execute();
    });
  }
  return services.files.readBytes(path);
}

/** The offset of the two-byte cell count in a b-tree page. */
const CELL_COUNT_OFFSET = 3;

/** Edits the root page of a table or index in place. Connections opened earlier may still have it cached. */
function editRootPage(systemPath: string, objectName: string, editPage: (page: Buffer) => void) {
  const connection = new BetterSqlite(systemPath);
  const pageSize = connection.pragma('page_size', { simple: true }) as number;
  const rootPage = connection
    .prepare('select rootpage from sqlite_schema where name = ?')
    .pluck()
    .get(objectName) as number;
  connection.close();
  const fileBytes = readFileSync(systemPath);
  editPage(fileBytes.subarray((rootPage - 1) * pageSize, rootPage * pageSize));
  writeFileSync(systemPath, fileBytes);
}

/** Damage that makes every read of the table or index fail. */
export function damageRootPage({ disk }: Pick<NodeServices, 'disk'>, path: StoragePath, objectName: string) {
  editRootPage(disk.getSystemPath(path), objectName, (page) => page.fill(0xff));
}

/** Damage that makes a one-page table or index read as empty, without an error. */
export function emptyRootPage({ disk }: Pick<NodeServices, 'disk'>, path: StoragePath, objectName: string) {
  editRootPage(disk.getSystemPath(path), objectName, (page) => page.writeUInt16BE(0, CELL_COUNT_OFFSET));
}

/** The rows of every table that the database has, in storage order, by table name. */
export async function readAllTables({ database }: RegisterServices): Promise<Record<string, unknown[]>> {
  const tables = await sql<{ name: string }>`select name from sqlite_schema where type = 'table'`.execute(
    database,
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables.rows) {
    rowsByTable[name] = (await sql`select * from ${sql.table(name)} not indexed`.execute(database)).rows;
  }
  return rowsByTable;
}

/** The SHA-256 of each file in a directory of the register, by name. */
export async function hashFiles(
  { files, registerDirectory }: RegisterServices,
  directoryName: 'photos' | 'exports',
) {
  const directory = joinPath(registerDirectory, directoryName);
  const hashByName: Record<string, string> = {};
  for (const name of await files.listNames(directory)) {
    const bytes = await files.readBytes(joinPath(directory, name));
    hashByName[name] = createHash('sha256').update(bytes).digest('hex');
  }
  return hashByName;
}

export async function listRecordTitles({ database }: RegisterServices): Promise<string[]> {
  const records = await database.selectFrom('records').select('title').orderBy('registrationOrder').execute();
  return records.map(({ title }) => title);
}

export const SMALL_REGISTER_TITLES = ['Fire safety inspection', 'Water main works', 'Lease renewal'];

/** Counts every file as older than the launch. */
export const ANY_AGE = { modifiedBeforeMs: Infinity };

/** The triggers take `firstChangeAt` from the system clock, so a test of elapsed days sets it here. */
export async function setBackupState({ database }: RegisterServices, state: Updateable<BackupStateTable>) {
  await database
    .updateTable('backupState')
    .set({ counterChangeCount: 0, ...state })
    .execute();
}
