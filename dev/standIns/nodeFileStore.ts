import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from '../../src/services/files';
import type { Disk } from './disk';

function getByteCount(systemPath: string): number {
  const stats = fs.statSync(systemPath);
  if (!stats.isDirectory()) return stats.size;
  return fs.readdirSync(systemPath).reduce((total, name) => total + getByteCount(join(systemPath, name)), 0);
}

function renameWithoutOverwrite(source: string, destination: string) {
  if (fs.existsSync(destination)) throw new Error(`Destination "${destination}" already exists`);
  fs.renameSync(source, destination);
}

function readByteRange(systemPath: string, range: { offset: number; byteCount: number }) {
  const descriptor = fs.openSync(systemPath, 'r');
  try {
    const bytes = new Uint8Array(range.byteCount);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, range.byteCount, range.offset));
  } finally {
    fs.closeSync(descriptor);
  }
}

export function createNodeFileStore(disk: Disk): FileStore {
  const { getSystemPath, prepareWrite } = disk;
  return {
    getUri: (path) => pathToFileURL(getSystemPath(path)).href,
    async getInfo(path) {
      const stats = fs.statSync(getSystemPath(path), { throwIfNoEntry: false });
      if (!stats) return null;
      return {
        path,
        name: basename(path),
        isDirectory: stats.isDirectory(),
        byteCount: getByteCount(getSystemPath(path)),
        modifiedAtMs: stats.mtimeMs,
      };
    },
    async listNames(directory) {
      const systemPath = getSystemPath(directory);
      return fs.existsSync(systemPath) ? [...fs.readdirSync(systemPath)] : [];
    },
    readBytes: async (path) => new Uint8Array(fs.readFileSync(getSystemPath(path))),
    readByteRange: async (path, range) => readByteRange(getSystemPath(path), range),
    readBase64: async (path) => fs.readFileSync(getSystemPath(path), 'base64'),
    writeBytes: async (path, bytes) => fs.writeFileSync(prepareWrite(path), bytes),
    appendBytes: async (path, bytes) => fs.appendFileSync(prepareWrite(path), bytes),
    async createDirectory(path) {
      fs.mkdirSync(prepareWrite(path), { recursive: true });
    },
    async copyFile(source, destination) {
      fs.copyFileSync(getSystemPath(source), prepareWrite(destination), fs.constants.COPYFILE_EXCL);
    },
    async moveFile(source, destination) {
      renameWithoutOverwrite(getSystemPath(source), prepareWrite(destination));
    },
    async renameDirectory(path, newName) {
      renameWithoutOverwrite(getSystemPath(path), join(dirname(getSystemPath(path)), newName));
    },
    deletePath: async (path) => fs.rmSync(getSystemPath(path), { recursive: true, force: true }),
    getAvailableByteCount: async () => (disk.isFull ? 0 : disk.availableByteCount),
  };
}
