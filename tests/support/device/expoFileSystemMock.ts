import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { registerCleanup } from '../testCleanup';
import { createNativeError } from './createNativeError';

// Stands in for expo-file-system and its legacy module, over a real directory. Where the platforms
// differ, it has the less forgiving behaviour of the two.

let containerDirectory = '';

/** Call it before each test. The name has a space, so that a missing URI escape shows. */
export function createAppContainer() {
  containerDirectory = fs.mkdtempSync(join(tmpdir(), 'app container '));
  Paths.availableDiskSpace = 1e9;
  legacyModule.getFreeDiskStorageAsync.mockResolvedValue(1e9);
  registerCleanup(() => fs.rmSync(containerDirectory, { recursive: true }));
}

const CONTENT_URI_PREFIX = 'content://provider/document/';
const PIPE_URI_PREFIX = `${CONTENT_URI_PREFIX}pipe/`;

/** The URI under which an Android document provider serves a file. It does not end in the file's name. */
export function toContentUri(fileUri: string): string {
  return CONTENT_URI_PREFIX + Buffer.from(fileUri).toString('hex');
}

/** The content URI of a provider that streams the file through a pipe, as for a file in a ZIP archive. */
export function toPipeUri(fileUri: string): string {
  return toContentUri(fileUri).replace(CONTENT_URI_PREFIX, PIPE_URI_PREFIX);
}

function toSystemPath(uri: string): string {
  if (uri.startsWith(CONTENT_URI_PREFIX)) return fileURLToPath(Buffer.from(basename(uri), 'hex').toString());
  if (/[ [\]^|]/.test(uri)) throw new Error(`URISyntaxException: Illegal character in ${uri}`);
  return fileURLToPath(uri);
}

/** Creates a directory in the container, and returns its URI with a trailing slash. */
export function createContainerDirectory(relativePath: string): string {
  const systemPath = join(containerDirectory, relativePath);
  fs.mkdirSync(systemPath, { recursive: true });
  return `${pathToFileURL(systemPath).href}/`;
}

/** Writes a file where a native module would, and returns its URI. */
export function writeModuleOutput(name: string, bytes: Uint8Array = Uint8Array.of(1)): string {
  const uri = createContainerDirectory('Caches/NativeModule') + name;
  fs.writeFileSync(toSystemPath(uri), bytes);
  return uri;
}

export const FileMode = { ReadOnly: 'r', Append: 'wa', Truncate: 'wt' };

class Entry {
  constructor(public uri: string) {}

  get name() {
    return basename(decodeURIComponent(this.uri));
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  get exists() {
    return Paths.info(this.uri).isDirectory === true;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('it already exists');
    if (!this.exists) fs.mkdirSync(toSystemPath(this.uri), { recursive: intermediates });
  }

  list() {
    const systemPath = toSystemPath(this.uri);
    const fileUris = fs.readdirSync(systemPath).map((name) => pathToFileURL(join(systemPath, name)).href);
    const uris = this.uri.startsWith(CONTENT_URI_PREFIX) ? fileUris.map(toContentUri) : fileUris;
    return uris.map((uri) => new File(uri));
  }
}

export class File extends Entry {
  get exists() {
    return Paths.info(this.uri).isDirectory === false;
  }

  get extension() {
    return extname(this.name);
  }

  get size() {
    return fs.statSync(toSystemPath(this.uri)).size;
  }

  create() {
    fs.writeFileSync(toSystemPath(this.uri), '', { flag: 'wx' });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(toSystemPath(this.uri)));
  }

  async base64() {
    return fs.readFileSync(toSystemPath(this.uri), 'base64');
  }

  /** As on iOS, a handle cannot create its file. */
  open(mode: string) {
    const descriptor = fs.openSync(toSystemPath(this.uri), mode === FileMode.ReadOnly ? 'r' : 'r+');
    if (mode === FileMode.Truncate) fs.ftruncateSync(descriptor);
    const handle = {
      offset: mode === FileMode.Append ? this.size : 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, handle.offset));
      },
      writeBytes: (bytes: Uint8Array) => void fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset),
      close: () => fs.closeSync(descriptor),
    };
    return handle;
  }

  async copy(destination: File | Directory, { overwrite = false } = {}) {
    const destinationPath = toSystemPath(destination.uri);
    const filePath = destination instanceof Directory ? join(destinationPath, this.name) : destinationPath;
    if (!fs.existsSync(dirname(filePath))) throw new Error('Destination does not exist');
    if (fs.existsSync(filePath) && !overwrite) throw createNativeError('ERR_DESTINATION_ALREADY_EXISTS');
    // Android transfers as many bytes as the descriptor's size, which is 0 for a pipe.
    if (this.uri.startsWith(PIPE_URI_PREFIX)) fs.writeFileSync(filePath, '');
    else fs.copyFileSync(toSystemPath(this.uri), filePath);
  }

  /** As on Android, it also deletes the source of a content URI. */
  async move(destination: File) {
    await this.copy(destination);
    fs.rmSync(toSystemPath(this.uri));
    this.uri = destination.uri;
  }
}

export const Paths = {
  availableDiskSpace: undefined as number | undefined,
  get document() {
    return new Directory(createContainerDirectory('Documents'));
  },
  get cache() {
    return new Directory(createContainerDirectory('Caches'));
  },
  info(uri: string) {
    const stats = fs.statSync(toSystemPath(uri), { throwIfNoEntry: false });
    return { exists: Boolean(stats), isDirectory: stats?.isDirectory() ?? null };
  },
};

function getTotalSize(systemPath: string): number {
  const names = fs.statSync(systemPath).isDirectory()
    ? fs.readdirSync(systemPath, { recursive: true })
    : [''];
  const stats = names.map((name) => fs.statSync(join(systemPath, String(name))));
  return stats.reduce((total, entry) => total + (entry.isFile() ? entry.size : 0), 0);
}

export const legacyModule = {
  /** `modificationTime` is in seconds. */
  async getInfoAsync(uri: string) {
    const info = Paths.info(uri);
    if (!info.exists) return info;
    const systemPath = toSystemPath(uri);
    return {
      ...info,
      size: getTotalSize(systemPath),
      modificationTime: fs.statSync(systemPath).mtimeMs / 1000,
    };
  },
  getFreeDiskStorageAsync: jest.fn<Promise<number>, []>(),
  copyAsync: async ({ from, to }: { from: string; to: string }) =>
    fs.copyFileSync(toSystemPath(from), toSystemPath(to)),
  readDirectoryAsync: async (uri: string) => [...fs.readdirSync(toSystemPath(uri))],
  deleteAsync: async (uri: string, { idempotent = false } = {}) =>
    fs.rmSync(toSystemPath(uri), { recursive: true, force: idempotent }),
  /** As on iOS, it deletes an existing destination. */
  async moveAsync({ from, to }: { from: string; to: string }) {
    fs.rmSync(toSystemPath(to), { recursive: true, force: true });
    fs.renameSync(toSystemPath(from), toSystemPath(to));
  },
};
