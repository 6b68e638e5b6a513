import { screen, waitFor } from '@testing-library/react-native';

import {
  getDatabasePath,
  getRegisterDirectory,
  REGISTERS_DIRECTORY,
} from '../../src/domain/register/registerDirectories';
import { launchApp, renderApp, restartApp } from '../support/app/renderApp';
import { answerDialog, fillField, openTab, pressButton } from '../support/app/userActions';
import { createOutdatedBackup } from '../support/register/backupScenarios';
import { createTestAppServices, type TestAppServices } from '../support/testServices';

async function chooseBackup(services: TestAppServices, bytes: Uint8Array) {
  services.documentPicker.queuedFiles.push({ name: 'backup.sqlar', bytes });
  await pressButton('Restore a backup');
  await pressButton('Choose backup file');
}

async function openBackupScreen() {
  await openTab('Settings');
  await pressButton('Backup and restore');
}

async function chooseOutdatedBackup() {
  const { services, bytes } = await createOutdatedBackup();
  await renderApp(services);
  await openBackupScreen();
  await chooseBackup(services, bytes);
  return services;
}

async function chooseBackupOverUnreadableRegister() {
  const { bytes } = await createOutdatedBackup();
  const services = createTestAppServices();
  await services.files.writeBytes(getDatabasePath(getRegisterDirectory(1)), new Uint8Array(5000).fill(7));
  await launchApp(services);
  await chooseBackup(services, bytes);
}

async function confirmRestore() {
  await pressButton('Replace and restore');
  await pressButton('Confirm next numbers');
}

test('restores from the empty first-launch Ledger', async () => {
  const { bytes } = await createOutdatedBackup();

  await chooseBackup(await renderApp(), bytes);
  await confirmRestore();

  expect(await screen.findByText('Lease renewal')).toBeOnTheScreen();
});

test('restores from the start-up error screen', async () => {
  await chooseBackupOverUnreadableRegister();

  await confirmRestore();

  expect(await screen.findByText('Lease renewal')).toBeOnTheScreen();
});

test('promises that no number is reused when the register is readable', async () => {
  await chooseOutdatedBackup();

  await screen.findByText('Restore this backup?');

  expect(screen.getByText('No number is reused')).toBeOnTheScreen();
});

test('makes no promise about the numbers of an unreadable register', async () => {
  await chooseBackupOverUnreadableRegister();

  await screen.findByText('Restore this backup?');

  expect(screen.queryByText('No number is reused')).toBeNull();
});

test('shows the counts of the backup beside the current ones', async () => {
  await chooseOutdatedBackup();

  expect(await screen.findByLabelText('Incoming. Backup: 3. This phone: 4.')).toBeOnTheScreen();
});

test('declining leaves only the current register', async () => {
  const services = await chooseOutdatedBackup();
  await screen.findByText('Restore this backup?');

  await pressButton('Cancel');

  await waitFor(async () => expect(await services.files.listNames(REGISTERS_DIRECTORY)).toEqual(['1']));
});

test('names the cause when the file is incomplete', async () => {
  const { bytes } = await createOutdatedBackup();

  await chooseBackup(await renderApp(), bytes.slice(0, 5000));

  expect(await screen.findByText(/This backup is incomplete/)).toBeOnTheScreen();
});

test('a failed restore can be confirmed again', async () => {
  const services = await chooseOutdatedBackup();
  jest.spyOn(services.files, 'renameDirectory').mockRejectedValueOnce(new Error('Injected failure'));
  await pressButton('Replace and restore');
  await screen.findByText('Nothing was restored');

  await pressButton('Replace and restore');

  expect(await screen.findByText('Register restored')).toBeOnTheScreen();
});

test('offers the number after those that this phone issued', async () => {
  await chooseOutdatedBackup();

  await pressButton('Replace and restore');

  expect(await screen.findByText('IN-2026-GEN-0005')).toBeOnTheScreen();
});

test('a next number can be raised before it is confirmed', async () => {
  await chooseOutdatedBackup();
  await pressButton('Replace and restore');

  await pressButton(/IN-2026-GEN-0005/);
  await fillField('Next serial', '12');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /IN-2026-GEN-0012/ })).toBeOnTheScreen();
});

test('asks for the next numbers again after the app is killed', async () => {
  const services = await chooseOutdatedBackup();
  await pressButton('Replace and restore');
  await screen.findByText('Register restored');

  await restartApp(services);

  expect(await screen.findByRole('button', { name: 'Confirm next numbers' })).toBeOnTheScreen();
});

test('undo brings back the replaced records', async () => {
  await chooseOutdatedBackup();
  await confirmRestore();
  await openBackupScreen();

  await pressButton('Undo restore');
  await confirmRestore();

  expect(await screen.findByText('After the backup')).toBeOnTheScreen();
});

test('discarding deletes the replaced data', async () => {
  const services = await chooseOutdatedBackup();
  await confirmRestore();
  await openBackupScreen();

  await pressButton('Delete');
  await answerDialog('Delete');

  await waitFor(() => expect(screen.queryByText('Replaced by a restore')).toBeNull());
  expect(await services.files.listNames(REGISTERS_DIRECTORY)).toEqual(['2']);
});
