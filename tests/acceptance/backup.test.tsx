import { screen, waitFor } from '@testing-library/react-native';

import { getBackupStatus } from '../../src/domain/backup/backupStatus';
import { renderApp, restartApp } from '../support/app/renderApp';
import { openSettingsScreen } from '../support/app/settingsActions';
import {
  answerDialog,
  findDialog,
  goBackThroughSystem,
  openTab,
  pressButton,
} from '../support/app/userActions';
import { setBackupState } from '../support/register/backupFixtures';
import { createSeededServices } from '../support/register/backupScenarios';
import type { TestServices } from '../support/testServices';

async function startBackup(services: TestServices) {
  await openSettingsScreen('Backup and restore', services);
  await pressButton('Create backup');
}

/** Holds a backup at its first checksum. Returns the function that resumes it. */
function pauseHashing({ cryptography }: TestServices) {
  const { computeSha256 } = cryptography;
  let resumeHashing = () => {};
  const resumption = new Promise<void>((resolve) => (resumeHashing = resolve));
  cryptography.computeSha256 = (bytes) => resumption.then(() => computeSha256(bytes));
  return resumeHashing;
}

async function createOverdueServices() {
  const services = await createSeededServices();
  await setBackupState(services, {
    lastBackupAt: '2026-02-12T09:00:00.000Z',
    firstChangeAt: '2026-02-13T09:00:00.000Z',
    changeCount: 61,
  });
  return services;
}

describe('backup', () => {
  test('warns that the file is not encrypted before it is saved', async () => {
    await startBackup(await createSeededServices());

    expect(await screen.findByText(/The file is not encrypted/)).toBeOnTheScreen();
  });

  test('counts after it is saved to a chosen location', async () => {
    const services = await createSeededServices();
    await startBackup(services);

    await pressButton('Save to a folder');

    expect(await screen.findByText('No changes since 18 Mar 2026')).toBeOnTheScreen();
    expect(services.documentPicker.savedFiles).toHaveLength(1);
  });

  test('counts after the user confirms that the shared file was saved', async () => {
    await startBackup(await createSeededServices());

    await pressButton('Share');
    await answerDialog('Yes, it is saved');

    expect(await screen.findByText('No changes since 18 Mar 2026')).toBeOnTheScreen();
  });

  test('does not count when the user denies that the shared file was saved', async () => {
    const services = await createSeededServices();
    await startBackup(services);

    await pressButton('Share');
    await answerDialog('Not yet');

    await screen.findByRole('button', { name: 'Share', disabled: false });
    expect(await getBackupStatus(services.database)).toMatchObject({ lastBackupAt: null });
  });

  test('can be saved again after a failed save', async () => {
    const services = await createSeededServices();
    jest.spyOn(services.documentPicker, 'saveFile').mockRejectedValueOnce(new Error('Injected failure'));
    await startBackup(services);
    await pressButton('Save to a folder');
    await screen.findByText(/could not be saved there/);

    await pressButton('Save to a folder');

    expect(await screen.findByText('Your backup is saved.')).toBeOnTheScreen();
  });

  test('asks before the user leaves an unsaved backup', async () => {
    await startBackup(await createSeededServices());

    goBackThroughSystem(await screen.findByText('Now save your backup'));

    expect(await findDialog()).toHaveTextContent(/Leave without saving\?/);
  });

  test('says how much space is missing', async () => {
    const services = await createSeededServices();
    services.disk.availableByteCount = 2_000_000;

    await startBackup(services);

    expect(
      await screen.findByText(/needs 10\.\d MB of free space, and this phone has 2 MB/),
    ).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const services = await createSeededServices();
    const resumeBackup = pauseHashing(services);
    await startBackup(services);

    await pressButton('Cancel');
    resumeBackup();

    expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
    expect(screen.queryByText('No backup was made')).toBeNull();
  });

  test('keeps the screen on only while it runs', async () => {
    const services = await createSeededServices();
    const resumeBackup = pauseHashing(services);
    await startBackup(services);
    await screen.findByRole('button', { name: 'Cancel' });
    const runningLockCount = services.system.wakeLockIds.size;

    resumeBackup();
    await screen.findByRole('button', { name: 'Save to a folder' });

    expect([runningLockCount, services.system.wakeLockIds.size]).toEqual([1, 0]);
  });
});

describe('reminder', () => {
  test('Settings shows the age of the last backup and the changes since', async () => {
    await renderApp(await createOverdueServices());

    await openTab('Settings');

    expect(await screen.findByText('34 days and 61 changes ago')).toBeOnTheScreen();
  });

  test('the Ledger reminder opens the backup screen', async () => {
    await renderApp(await createOverdueServices());

    await pressButton(/^Back up your register/);

    expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
  });

  test('a dismissed reminder stays away after a restart', async () => {
    const services = await createOverdueServices();
    await renderApp(services);
    await pressButton('Dismiss the backup reminder');
    await waitFor(() => expect(screen.queryByText('Back up your register')).toBeNull());

    await restartApp(services);

    await openTab('Settings');
    await screen.findByText('Backup due');
    expect(screen.queryByText('Back up your register', { includeHiddenElements: true })).toBeNull();
  });
});
