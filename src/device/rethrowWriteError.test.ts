import '../../tests/support/device/mockDeviceStorage';

import { printToFileAsync } from 'expo-print';

import { File, Paths } from '../../tests/support/device/expoFileSystemMock';
import { isStorageFullError } from '../domain/errors/domainError';
import { deviceFileStore } from './deviceFileStore';
import { devicePrinter } from './devicePrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const LOCALIZED_ERROR = new Error('No se ha podido guardar el archivo');
const SOURCE_PATH = 'documents/source.bin';

const WRITES = {
  write: () => deviceFileStore.writeBytes('documents/new.bin', Uint8Array.of(1)),
  copy: () => deviceFileStore.copyFile(SOURCE_PATH, 'documents/copy.bin'),
  print: () => devicePrinter.printToFile({ html: '', pageWidth: 842, pageHeight: 595 }),
};

beforeEach(async () => {
  await deviceFileStore.writeBytes(SOURCE_PATH, Uint8Array.of(1));
  jest.mocked(printToFileAsync).mockRejectedValue(LOCALIZED_ERROR);
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(LOCALIZED_ERROR);
  jest.spyOn(File.prototype, 'open').mockImplementation(() => {
    throw LOCALIZED_ERROR;
  });
});

afterEach(() => jest.restoreAllMocks());

describe.each(Object.entries(WRITES))('a failed %s', (_name, runWrite) => {
  test('is a storage-full error when the disk is full', async () => {
    Paths.availableDiskSpace = 4096;

    expect(await runWrite().catch(isStorageFullError)).toBe(true);
  });

  test('keeps its own error when the disk has room', async () => {
    await expect(runWrite()).rejects.toBe(LOCALIZED_ERROR);
  });
});

test('a failed copy is a storage-full error when the file exceeds the free space', async () => {
  Paths.availableDiskSpace = 500e6;
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(600e6);

  expect(await WRITES.copy().catch(isStorageFullError)).toBe(true);
});
