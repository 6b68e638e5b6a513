import '../../tests/support/device/mockDeviceStorage';

import { getDocumentAsync } from 'expo-document-picker';

import { createNativeError } from '../../tests/support/device/createNativeError';
import {
  createContainerDirectory,
  Directory,
  File,
  toContentUri,
  toPipeUri,
  writeModuleOutput,
} from '../../tests/support/device/expoFileSystemMock';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileStore } from './deviceFileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FILE = { path: 'cache/outbox/backup.db', mimeType: 'application/octet-stream' } as const;
const BYTES = Uint8Array.of(1, 2, 3);

async function prepareSave() {
  const directory = new Directory(createContainerDirectory('External'));
  Directory.pickDirectoryAsync.mockResolvedValue(directory);
  await deviceFileStore.writeBytes(FILE.path, BYTES);
  return directory;
}

function queuePickedFile(uri: string) {
  const asset = { uri, name: 'Letters.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

test('measures a picked file whose provider reports no size', async () => {
  queuePickedFile(toContentUri(writeModuleOutput('original.csv', BYTES)));

  expect(await deviceDocumentPicker.pickFile()).toEqual({
    path: expect.stringMatching(/^cache\/temporary\//),
    name: 'Letters.csv',
    byteCount: 3,
  });
});

test('copies a picked file that its provider streams through a pipe', async () => {
  queuePickedFile(toPipeUri(writeModuleOutput('original.csv', BYTES)));

  expect(await deviceDocumentPicker.pickFile()).toMatchObject({ byteCount: 3 });
});

test('does not let the picker copy the file on the main thread', async () => {
  queuePickedFile(writeModuleOutput('copy.csv'));

  await deviceDocumentPicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
});

test('keeps the original that an Android provider serves', async () => {
  const originalUri = writeModuleOutput('original.csv');
  queuePickedFile(toContentUri(originalUri));

  await deviceDocumentPicker.pickFile();

  expect(new File(originalUri).exists).toBe(true);
});

test('leaves no second copy of a file that iOS copied', async () => {
  const copyUri = writeModuleOutput('copy.csv');
  queuePickedFile(copyUri);

  await deviceDocumentPicker.pickFile();

  expect(new File(copyUri).exists).toBe(false);
});

test('returns null for a cancelled pick', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickFile()).toBeNull();
});

test('saves a file under its own name', async () => {
  const directory = await prepareSave();

  await deviceDocumentPicker.saveFile(FILE);

  expect(directory.list().map(({ name }) => name)).toEqual(['backup.db']);
});

test('numbers the name when the directory already has it', async () => {
  const directory = await prepareSave();
  await deviceDocumentPicker.saveFile(FILE);

  await deviceDocumentPicker.saveFile(FILE);

  expect(directory.list().map(({ name }) => name)).toEqual(['backup (2).db', 'backup.db']);
});

test('deletes the local copy that a numbered name needs', async () => {
  await prepareSave();
  await deviceDocumentPicker.saveFile(FILE);

  await deviceDocumentPicker.saveFile(FILE);

  expect(await deviceFileStore.listNames('cache/temporary')).toEqual([]);
});

test('numbers the name when the provider lists its files by id', async () => {
  const directory = await prepareSave();
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(toContentUri(directory.uri)));
  await deviceDocumentPicker.saveFile(FILE);

  await deviceDocumentPicker.saveFile(FILE);

  expect(directory.list().map(({ name }) => name)).toEqual(['backup (2).db', 'backup.db']);
});

test('reads back the new file, not an older one of the same name', async () => {
  await prepareSave();
  await deviceDocumentPicker.saveFile(FILE);
  await deviceFileStore.writeBytes(FILE.path, Uint8Array.of(9));
  const savedFile = await deviceDocumentPicker.saveFile(FILE);

  await savedFile?.readBack('cache/check/copy.db');

  expect(await deviceFileStore.readBytes('cache/check/copy.db')).toEqual(Uint8Array.of(9));
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('returns null after %s', async (code) => {
  Directory.pickDirectoryAsync.mockRejectedValue(createNativeError(code));

  expect(await deviceDocumentPicker.saveFile(FILE)).toBeNull();
});

test('does not mistake a picker error for a cancellation', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(createNativeError('ERR_PICKING_IN_PROGRESS'));

  await expect(deviceDocumentPicker.saveFile(FILE)).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
});
