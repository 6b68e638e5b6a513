import { sql } from 'kysely';

import { getSchemaVersion, LATEST_SCHEMA_VERSION } from '../../database/migrateDatabase';
import { runWithDatabase } from '../../database/runWithDatabase';
import type { StoragePath } from '../../services/files';
import { DomainError } from '../errors/domainError';
import { isDamagedDatabaseError } from '../integrity/databaseDamage';
import type { JobControl } from '../jobs/jobControl';
import { limitProgress } from '../jobs/limitProgress';
import { processFiles } from '../jobs/processFiles';
import type { AppServices } from '../register/registerServices';
import { BACKUP_FORMAT_VERSION, BACKUP_TABLE_NAMES, type BackupDatabase } from './backupFormat';
import { verifyBackupHeader } from './backupHeader';
import { computeContentChecksum } from './contentChecksum';
import { requireSafePhotoPaths } from './photoPaths';
import { listTables } from './tableBatches';

/** Far above any stored photo. A larger entry is refused before it is read into memory. */
const MAX_ENTRY_BYTE_COUNT = 50_000_000;

export interface VerifiedBackup {
  createdAt: string;
  schemaVersion: number;
  contentChecksum: string;
}

interface VerifyBackupInput {
  path: StoragePath;
  /** Receives each photo after it passed. A later photo can still fail. */
  onPhoto?: (name: string, bytes: Uint8Array) => Promise<void>;
}

function requireUnaltered(condition: unknown): asserts condition {
  if (!condition) throw new DomainError('backup.errors.altered');
}

/** The versions come first, because a newer format may differ in everything else. */
async function readManifest(backup: BackupDatabase): Promise<VerifiedBackup> {
  const tableNames = (await listTables(backup)).map(({ name }) => name);
  requireUnaltered(tableNames.includes('backupManifest'));
  const manifest = await backup.selectFrom('backupManifest').selectAll().limit(1).executeTakeFirst();
  requireUnaltered(manifest);
  const schemaVersion = await getSchemaVersion(backup);
  if (manifest.formatVersion > BACKUP_FORMAT_VERSION || schemaVersion > LATEST_SCHEMA_VERSION) {
    throw new DomainError('backup.errors.newer');
  }
  requireUnaltered(BACKUP_TABLE_NAMES.every((name) => tableNames.includes(name)));
  requireUnaltered(schemaVersion > 0 && !Number.isNaN(Date.parse(manifest.createdAt)));
  const checksum = await backup.selectFrom('backupChecksum').selectAll().limit(1).executeTakeFirst();
  requireUnaltered(checksum);
  return { createdAt: manifest.createdAt, schemaVersion, contentChecksum: checksum.sha256 };
}

async function listPhotoEntries(backup: BackupDatabase) {
  const entries = await backup
    .selectFrom('sqlar')
    .leftJoin('photoChecksums', 'photoChecksums.name', 'sqlar.name')
    .select(['sqlar.name', 'sha256', 'sz'])
    .select(sql<number | null>`iif(typeof(data) = 'blob', length(data), null)`.as('byteCount'))
    .execute();
  requireSafePhotoPaths(entries.map(({ name }) => name));
  requireUnaltered(entries.every(({ sz, byteCount }) => sz === byteCount && sz <= MAX_ENTRY_BYTE_COUNT));
  const checksums = await backup.selectFrom('photoChecksums').select('name').execute();
  requireUnaltered(checksums.length === entries.length);
  return entries;
}

async function verifyContent(
  { cryptography }: AppServices,
  { backup, onPhoto }: Pick<VerifyBackupInput, 'onPhoto'> & { backup: BackupDatabase },
  control: JobControl,
) {
  await sql`pragma trusted_schema = off`.execute(backup);
  const manifest = await readManifest(backup);
  const entries = await listPhotoEntries(backup);
  const checksumControl = limitProgress(control, { from: 0, to: 30 });
  const contentChecksum = await computeContentChecksum(cryptography, backup, checksumControl);
  requireUnaltered(contentChecksum === manifest.contentChecksum);

  async function verifyPhoto({ name, sha256 }: (typeof entries)[number]) {
    const entry = await backup.selectFrom('sqlar').select('data').where('name', '=', name).executeTakeFirst();
    requireUnaltered(entry?.data && (await cryptography.computeSha256(entry.data)) === sha256);
    await onPhoto?.(name, entry.data);
  }
  await processFiles(entries, verifyPhoto, limitProgress(control, { from: 30, to: 100 }));
  return manifest;
}

/** Reads every row and photo of an untrusted file. Throws a DomainError that names what is wrong with it. */
export async function verifyBackup(
  services: AppServices,
  { path, onPhoto }: VerifyBackupInput,
  control: JobControl,
): Promise<VerifiedBackup> {
  await verifyBackupHeader(services.files, path);
  try {
    return await runWithDatabase(services.sqlite, path, (backup: BackupDatabase) =>
      verifyContent(services, { backup, onPhoto }, control),
    );
  } catch (error) {
    if (isDamagedDatabaseError(error)) throw new DomainError('backup.errors.altered', {}, { cause: error });
    throw error;
  }
}

/** Whether the file at `path` is intact and has the content that the app wrote. */
export async function matchesChecksum(
  services: AppServices,
  { path, contentChecksum }: { path: StoragePath; contentChecksum: string },
  control: JobControl,
): Promise<boolean> {
  try {
    return (await verifyBackup(services, { path }, control)).contentChecksum === contentChecksum;
  } catch (error) {
    if (error instanceof DomainError) return false;
    throw error;
  }
}
