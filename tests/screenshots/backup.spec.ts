import { expect, type Page } from '@playwright/test';

import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import { getDatabasePath } from '../../src/domain/register/registerDirectories';
import type { MessageKey, Translate } from '../../src/i18n/localization';
import { joinPath } from '../../src/services/files';
import { answerDialog, getControl, goBack, openTab, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';
import { createIncomingRecord } from '../support/recordBuilders';
import { createBackupBytes, seedSmallRegister, setBackupState } from '../support/register/backupFixtures';
import { damageRootPage } from '../support/register/databaseDamage';
import { holdForever, interceptSql, rejectCall } from '../support/serviceFaults';

const LAST_BACKUP_AT = '2026-02-12T09:00:00.000Z';

async function openFromSettings(page: Page, t: Translate, titleKey: MessageKey) {
  await openTab(page, t('common.tabs.settings'));
  await pressButton(page, t(titleKey));
}

function waitForText(page: Page, text: string) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout: 60_000 });
}

test('backup is due, created and saved', async ({ page, services, launchApp, capture, t }) => {
  await seedSampleData(services);
  await setBackupState(services, {
    lastBackupAt: LAST_BACKUP_AT,
    firstChangeAt: LAST_BACKUP_AT,
    changeCount: 61,
  });
  await launchApp();
  await waitForText(page, t('backup.reminder.title'));
  await capture('ledger-reminder');
  await openTab(page, t('common.tabs.settings'));
  await capture('settings-due');
  await pressButton(page, t('backup.status.action'));
  await capture('due');
  await pressButton(page, t('backup.create.action'));
  await waitForText(page, t('backup.save.title'));
  await capture('ready');
  await goBack(page);
  await capture('leave-question');
  await answerDialog(page, t('backup.save.leave.cancel'));
  await pressButton(page, t('common.share'));
  await capture('confirm-shared');
  await answerDialog(page, t('backup.save.confirmShared.confirm'));
  await capture('saved');
});

test('backup fails', async ({ page, services, launchApp, capture, t }) => {
  const { attachments } = await seedSmallRegister(services);
  await services.files.deletePath(joinPath(services.registerDirectory, attachments[0].filePath));
  await launchApp();
  await openFromSettings(page, t, 'backup.title');
  services.disk.availableByteCount = 2_000_000;
  await pressButton(page, t('backup.create.action'));
  await waitForText(page, t('backup.create.failedTitle'));
  await capture('no-space');
  services.disk.availableByteCount = null;
  services.documentPicker.saveFile = rejectCall;
  await pressButton(page, t('backup.create.action'));
  await pressButton(page, t('backup.save.toLocation'));
  await waitForText(page, t('backup.save.failedTitle'));
  await capture('save-failed-missing-photo');
});

test('backup in progress', async ({ page, services, launchApp, capture, t }) => {
  await seedSmallRegister(services);
  await setBackupState(services, { lastBackupAt: LAST_BACKUP_AT, firstChangeAt: '2026-03-17T09:00:00.000Z' });
  await launchApp();
  await openFromSettings(page, t, 'backup.title');
  await capture('recent-changes');
  services.files.readByteRange = holdForever;
  await pressButton(page, t('backup.create.action'));
  await waitForText(page, t('common.percentage', { percentage: 60 }));
  await capture('creating');
});

test('saved copy is being checked', async ({ page, services, launchApp, capture, t }) => {
  await seedSmallRegister(services);
  await launchApp();
  await openFromSettings(page, t, 'backup.title');
  await pressButton(page, t('backup.create.action'));
  await waitForText(page, t('backup.save.title'));
  interceptSql(services, /^select "data" from "sqlar"/, holdForever);
  await pressButton(page, t('backup.save.toLocation'));
  await waitForText(page, t('backup.save.running'));
  await capture('saving');
});

test('chosen backup is being checked', async ({ page, services, launchApp, capture, t }) => {
  await seedSmallRegister(services);
  services.documentPicker.queuedFiles.push({
    name: 'backup.sqlar',
    bytes: await createBackupBytes(services),
  });
  await launchApp();
  await openFromSettings(page, t, 'backup.title');
  await pressButton(page, t('backup.restore.action'));
  services.files.writeBytes = holdForever;
  await pressButton(page, t('backup.restore.chooseFile'));
  await waitForText(page, t('backup.restore.sources.backup.checking'));
  await capture('restore-checking');
});

test('restore and undo', async ({ page, services, launchApp, capture, t }) => {
  await seedSampleData(services);
  const bytes = await createBackupBytes(services);
  await createIncomingRecord(services);
  services.documentPicker.queuedFiles.push(
    { name: 'cut.sqlar', bytes: bytes.slice(0, 5000) },
    { name: 'whole.sqlar', bytes },
  );
  await launchApp();
  await openFromSettings(page, t, 'backup.title');
  await pressButton(page, t('backup.restore.action'));
  await capture('restore');
  await pressButton(page, t('backup.restore.chooseFile'));
  await waitForText(page, t('backup.restore.failedTitle'));
  await capture('restore-refused');
  await pressButton(page, t('backup.restore.chooseAnotherFile'));
  await waitForText(page, t('backup.restore.sources.backup.question'));
  await capture('restore-question');
  await capture('restore-comparison', page.getByText(t('photos.heading'), { exact: true }));
  await pressButton(page, t('backup.restore.confirm'));
  await waitForText(page, t('backup.numbers.title'));
  await capture('next-numbers');
  await pressButton(page, t('backup.numbers.confirm'));
  await openFromSettings(page, t, 'backup.title');
  await capture('replaced-data', getControl(page, 'button', t('backup.replaced.undo')));
  await pressButton(page, t('common.delete'));
  await capture('replaced-data-deletion');
  await answerDialog(page, t('common.cancel'));
  await pressButton(page, t('backup.replaced.undo'));
  await waitForText(page, t('backup.restore.sources.replacedData.question'));
  await capture('undo-question');
  services.files.renameDirectory = holdForever;
  await pressButton(page, t('backup.restore.confirm'));
  await capture('restoring');
});

test('restore over an unreadable register', async ({ page, services, launchApp, capture, t }) => {
  await seedSmallRegister(services);
  services.documentPicker.queuedFiles.push({
    name: 'backup.sqlar',
    bytes: await createBackupBytes(services),
  });
  await services.files.writeBytes(getDatabasePath(services.registerDirectory), new Uint8Array(5000).fill(7));
  await launchApp();
  await pressButton(page, t('backup.restore.action'));
  await pressButton(page, t('backup.restore.chooseFile'));
  await waitForText(page, t('backup.restore.sources.backup.question'));
  await capture('restore-question-unreadable');
  await pressButton(page, t('backup.restore.confirm'));
  await pressButton(page, t('backup.numbers.confirm'));
  await openFromSettings(page, t, 'backup.title');
  await capture('replaced-data-unreadable', getControl(page, 'button', t('common.delete')));
});

test('check data', async ({ page, services, launchApp, capture, t }) => {
  const { attachments } = await seedSmallRegister(services);
  await launchApp();
  await openFromSettings(page, t, 'integrity.title');
  await capture('check');
  await pressButton(page, t('integrity.start'));
  await waitForText(page, t('integrity.results.clean.title'));
  await capture('check-clean');
  await services.files.deletePath(joinPath(services.registerDirectory, attachments[0].filePath));
  await services.files.deletePath(joinPath(services.registerDirectory, attachments[1].thumbnailPath));
  await services.database.updateTable('records').set({ searchText: '' }).execute();
  await pressButton(page, t('integrity.checkAgain'));
  await waitForText(page, t('integrity.results.unresolved.title'));
  await capture('check-problems');
  services.files.listNames = holdForever;
  await pressButton(page, t('integrity.checkAgain'));
  await capture('checking');
});

test('check data repairs everything', async ({ page, services, launchApp, capture, t }) => {
  await seedSmallRegister(services);
  await services.database.updateTable('records').set({ searchText: '' }).execute();
  await launchApp();
  await openFromSettings(page, t, 'integrity.title');
  await pressButton(page, t('integrity.start'));
  await waitForText(page, t('integrity.results.repaired.title'));
  await capture('check-repaired');
});

test('check data finds a damaged database', async ({ page, services, launchApp, capture, t }) => {
  await seedSmallRegister(services);
  damageRootPage(services, getDatabasePath(services.registerDirectory), 'recordHistory');
  await launchApp();
  await openFromSettings(page, t, 'integrity.title');
  await pressButton(page, t('integrity.start'));
  await waitForText(page, t('integrity.results.unresolved.title'));
  await capture('check-damaged');
});
