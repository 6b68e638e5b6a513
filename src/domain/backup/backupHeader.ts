import type { FileStore, StoragePath } from '../../services/files';
import { DomainError } from '../errors/domainError';
import { BACKUP_APPLICATION_ID } from './backupFormat';

// The layout of an SQLite file's first 100 bytes: https://www.sqlite.org/fileformat.html
const HEADER_BYTE_COUNT = 100;
const SIGNATURE = 'SQLite format 3\0';
const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;
const APPLICATION_ID_OFFSET = 68;

function getDeclaredByteCount(header: DataView): number {
  const storedPageSize = header.getUint16(PAGE_SIZE_OFFSET);
  const pageSize = storedPageSize === 1 ? 65_536 : storedPageSize;
  return pageSize * header.getUint32(PAGE_COUNT_OFFSET);
}

/** Tells a foreign file from a truncated one, which SQLite's own errors do not. */
export async function verifyBackupHeader(files: FileStore, path: StoragePath) {
  const bytes = await files.readByteRange(path, { offset: 0, byteCount: HEADER_BYTE_COUNT });
  const leadingText = String.fromCharCode(...bytes.subarray(0, SIGNATURE.length));
  if (!SIGNATURE.startsWith(leadingText)) throw new DomainError('backup.errors.foreign');
  if (bytes.length < HEADER_BYTE_COUNT) throw new DomainError('backup.errors.truncated');

  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (header.getUint32(APPLICATION_ID_OFFSET) !== BACKUP_APPLICATION_ID) {
    throw new DomainError('backup.errors.foreign');
  }
  const byteCount = (await files.getInfo(path))?.byteCount ?? 0;
  if (byteCount < getDeclaredByteCount(header)) throw new DomainError('backup.errors.truncated');
  if (byteCount > getDeclaredByteCount(header)) throw new DomainError('backup.errors.altered');
}
