import '../../tests/support/device/mockDeviceStorage';

import { legacyModule, Paths } from '../../tests/support/device/expoFileSystemMock';
import { createTestAppServices } from '../../tests/support/testServices';
import type { FileStore } from '../services/files';
import { deviceFileStore } from './deviceFileStore';

const BYTES = Uint8Array.of(1, 2, 3, 4);

// Every other test relies on the Node stand-in, so it is held to the same rules.
describe.each([
  ['the device adapter', () => deviceFileStore],
  ['the Node stand-in', () => createTestAppServices().files],
])('%s', (_name, createFileStore) => {
  let files: FileStore;

  beforeEach(async () => {
    files = createFileStore();
    await files.writeBytes('documents/a/file.bin', BYTES);
  });

  test('reads what it wrote into a new directory', async () => {
    expect(await files.readBytes('documents/a/file.bin')).toEqual(BYTES);
  });

  test('keeps documents and cache apart', async () => {
    expect(await files.getInfo('cache/a/file.bin')).toBeNull();
  });

  test('replaces a longer file completely', async () => {
    await files.writeBytes('documents/a/file.bin', Uint8Array.of(9));

    expect(await files.readBytes('documents/a/file.bin')).toEqual(Uint8Array.of(9));
  });

  test('appends to a file', async () => {
    await files.appendBytes('documents/a/file.bin', Uint8Array.of(5));

    expect(await files.readBytes('documents/a/file.bin')).toEqual(Uint8Array.of(1, 2, 3, 4, 5));
  });

  test('creates a missing file when appending', async () => {
    await files.appendBytes('cache/new/file.bin', BYTES);

    expect(await files.readBytes('cache/new/file.bin')).toEqual(BYTES);
  });

  test('ends a byte range at the end of the file', async () => {
    const bytes = await files.readByteRange('documents/a/file.bin', { offset: 2, byteCount: 10 });

    expect(bytes).toEqual(Uint8Array.of(3, 4));
  });

  test('reads Base64', async () => {
    expect(await files.readBase64('documents/a/file.bin')).toBe('AQIDBA==');
  });

  test('keeps a name with URI metacharacters', async () => {
    const name = '50% [draft] #1 año 通知?.pdf';

    await files.writeBytes(`documents/b/${name}`, BYTES);

    expect(await files.listNames('documents/b')).toEqual([name]);
  });

  test('lists nothing in a missing directory', async () => {
    expect(await files.listNames('documents/missing')).toEqual([]);
  });

  test('totals the files below a directory', async () => {
    await files.writeBytes('documents/a/nested/file.bin', BYTES);

    expect(await files.getInfo('documents/a')).toMatchObject({ name: 'a', isDirectory: true, byteCount: 8 });
  });

  test('reports the modification time in milliseconds', async () => {
    const info = await files.getInfo('documents/a/file.bin');

    expect(new Date(info?.modifiedAtMs ?? 0).getFullYear()).toBeGreaterThan(2020);
  });

  test('accepts creating a directory that exists', async () => {
    await files.createDirectory('documents/a');

    expect(await files.listNames('documents/a')).toEqual(['file.bin']);
  });

  test.each(['copyFile', 'moveFile'] as const)('%s creates the destination directory', async (method) => {
    await files[method]('documents/a/file.bin', 'cache/b/copy.bin');

    expect(await files.readBytes('cache/b/copy.bin')).toEqual(BYTES);
  });

  test.each(['copyFile', 'moveFile'] as const)('%s refuses an existing destination', async (method) => {
    await files.writeBytes('cache/taken.bin', BYTES);

    await expect(files[method]('documents/a/file.bin', 'cache/taken.bin')).rejects.toThrow(/exist/i);
  });

  test('removes the source of a move', async () => {
    await files.moveFile('documents/a/file.bin', 'cache/moved.bin');

    expect(await files.getInfo('documents/a/file.bin')).toBeNull();
  });

  test('renames a directory with its contents', async () => {
    await files.renameDirectory('documents/a', 'b');

    expect(await files.listNames('documents/b')).toEqual(['file.bin']);
  });

  test('refuses to rename a directory over another', async () => {
    await files.writeBytes('documents/b/kept.bin', BYTES);

    await expect(files.renameDirectory('documents/a', 'b')).rejects.toThrow('already exists');
  });

  test('deletes a directory with its contents', async () => {
    await files.deletePath('documents/a');

    expect(await files.getInfo('documents/a')).toBeNull();
  });

  test('accepts deleting a missing path', async () => {
    await expect(files.deletePath('documents/missing')).resolves.toBeUndefined();
  });

  test('refuses a path outside the storage root', async () => {
    await expect(files.deletePath('documents/../../other')).rejects.toThrow('outside the storage root');
  });
});

test('counts the space that iOS purges on demand as free', async () => {
  Paths.availableDiskSpace = 2e9;
  legacyModule.getFreeDiskStorageAsync.mockResolvedValue(30e9);

  expect(await deviceFileStore.getAvailableByteCount()).toBe(30e9);
});

test('reports unknown free space as null', async () => {
  legacyModule.getFreeDiskStorageAsync.mockRejectedValue(new Error('Unable to determine free disk capacity'));

  expect(await deviceFileStore.getAvailableByteCount()).toBeNull();
});
