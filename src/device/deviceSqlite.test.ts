import '../../tests/support/device/mockDeviceStorage';

import { fileURLToPath } from 'node:url';

import { openDatabase } from '../database/openDatabase';
import { deviceSqlite } from './deviceSqlite';
import { getStorageUri } from './storageUris';

const PATH = 'documents/registers/1/register.db';

const execSync = jest.fn();
const execAsync = jest.fn();
const openDatabaseAsync = jest.fn(async () => ({ execSync, execAsync }));

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(jest.requireMock('expo-sqlite'), { openDatabaseAsync });
});

test('opens a connection of its own, by name and directory URI', async () => {
  await deviceSqlite.openDialect(PATH);

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'register.db',
    { useNewConnection: true },
    getStorageUri('documents/registers/1'),
  );
});

test('turns foreign keys on', async () => {
  await openDatabase(deviceSqlite, PATH);

  expect(execSync).toHaveBeenCalledWith('PRAGMA foreign_keys = ON;');
});

test('waits for a lock that another connection holds', async () => {
  await deviceSqlite.openDialect(PATH);

  expect(execAsync).toHaveBeenCalledWith('pragma busy_timeout = 5000');
});

test('gives SQL an unescaped path, not a URI', () => {
  expect(deviceSqlite.getSystemPath(PATH)).toBe(fileURLToPath(getStorageUri(PATH)));
});
