import type { FileInfo, FileStore, StoragePath } from '../../services/files';

const BLOCK_SIZE = 512;
const CHUNK_BYTE_COUNT = 4_000_000;

/** Offsets in a ustar header. */
const FIELDS = { name: 0, mode: 100, size: 124, mtime: 136, checksum: 148, type: 156, magic: 257 };

function formatOctal(value: number, digitCount: number) {
  return Math.floor(value).toString(8).padStart(digitCount, '0');
}

function createHeader({ name, byteCount, modifiedAtMs }: FileInfo): Uint8Array {
  const header = new Uint8Array(BLOCK_SIZE);
  const writeField = (offset: number, text: string) => header.set(new TextEncoder().encode(text), offset);
  writeField(FIELDS.name, name);
  writeField(FIELDS.mode, formatOctal(0o644, 7));
  writeField(FIELDS.size, formatOctal(byteCount, 11));
  writeField(FIELDS.mtime, formatOctal(modifiedAtMs / 1000, 11));
  writeField(FIELDS.type, '0');
  writeField(FIELDS.magic, 'ustar\u000000');
  // The checksum is the sum of the header's bytes while its own field holds spaces.
  writeField(FIELDS.checksum, ' '.repeat(8));
  const checksum = header.reduce((sum, byte) => sum + byte, 0);
  writeField(FIELDS.checksum, `${formatOctal(checksum, 6)}\0`);
  return header;
}

/** Copies in chunks. An `sqlar` entry is one blob, and a large database does not fit in a phone's heap. */
export async function writeTarArchive(files: FileStore, archivePath: StoragePath, entries: FileInfo[]) {
  await files.writeBytes(archivePath, new Uint8Array());
  for (const entry of entries) {
    await files.appendBytes(archivePath, createHeader(entry));
    for (let offset = 0; offset < entry.byteCount; offset += CHUNK_BYTE_COUNT) {
      const chunk = await files.readByteRange(entry.path, { offset, byteCount: CHUNK_BYTE_COUNT });
      await files.appendBytes(archivePath, chunk);
    }
    const paddingByteCount = (BLOCK_SIZE - (entry.byteCount % BLOCK_SIZE)) % BLOCK_SIZE;
    await files.appendBytes(archivePath, new Uint8Array(paddingByteCount));
  }
  await files.appendBytes(archivePath, new Uint8Array(2 * BLOCK_SIZE));
}
