import { screen, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';

import { getSchemaVersion } from '../../src/database/migrateDatabase';
import { getDatabasePath, getRegisterDirectory } from '../../src/domain/register/registerDirectories';
import { launchApp, renderApp } from '../support/app/renderApp';
import { openTab, pressButton } from '../support/app/userActions';
import { createTestAppServices, createTestServices } from '../support/testServices';

const DATABASE_PATH = getDatabasePath(getRegisterDirectory(1));
const DAMAGED_BYTES = new TextEncoder().encode('Not a database. '.repeat(100));

async function launchWithDamagedDatabase() {
  const services = createTestAppServices();
  await services.files.writeBytes(DATABASE_PATH, DAMAGED_BYTES);
  await launchApp(services);
  await screen.findByText('The register could not be opened');
  return services;
}

async function launchWithNewerDatabase() {
  const services = await createTestServices();
  await sql`pragma user_version = 99`.execute(services.database);
  return renderApp(services);
}

test('leaves a database that it cannot open unchanged', async () => {
  const services = await launchWithDamagedDatabase();

  expect(Array.from(await services.files.readBytes(DATABASE_PATH))).toEqual(Array.from(DAMAGED_BYTES));
});

test('shares the database file from the error screen', async () => {
  const services = await launchWithDamagedDatabase();

  await pressButton('Export database file');

  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  expect(Buffer.from(services.shareSheet.sharedFiles[0].bytes).includes(Buffer.from(DAMAGED_BYTES))).toBe(
    true,
  );
});

test('asks for an update when the database is newer than the app', async () => {
  await launchWithNewerDatabase();

  expect(await screen.findByText(/saved by a newer version of the app/)).toBeOnTheScreen();
});

test('keeps the schema version of a database that is newer than the app', async () => {
  const services = await launchWithNewerDatabase();

  expect(await getSchemaVersion(services.database)).toBe(99);
});

test('opens the register on Retry once the cause is gone', async () => {
  const services = createTestAppServices();
  jest.spyOn(services.sqlite, 'openDialect').mockRejectedValueOnce(new Error('Injected failure'));
  await launchApp(services);

  await pressButton('Retry');

  expect(await screen.findByText('No incoming documents yet')).toBeOnTheScreen();
});

test('returns to the Ledger on Retry after a screen throws while rendering', async () => {
  const services = await createTestServices();
  Object.defineProperty(services.system, 'appVersion', {
    get() {
      throw new Error('Injected failure');
    },
  });
  await renderApp(services);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await openTab('Settings');
  await pressButton('About');
  await screen.findByText('Something went wrong');

  await pressButton('Retry');

  expect(await screen.findByText('No incoming documents yet')).toBeOnTheScreen();
});
