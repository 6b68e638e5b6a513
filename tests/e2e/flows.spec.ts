import { expect } from '@playwright/test';

import { drawLetter } from '../../dev/sampleData/drawLetter';
import { buildAppLink } from '../../src/domain/links/appLinks';
import { fillField, getControl, openTab, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/previewTest';
import { readPdfText } from '../support/exports/pdfInspection';
import { createIncomingRecord } from '../support/recordBuilders';
import { holdForever, interceptSql } from '../support/serviceFaults';

test('a photo from the camera is shown on its record', async ({ page, services, launchApp }) => {
  const record = await createIncomingRecord(services);
  services.links.initialUrl = buildAppLink({ screen: 'record', recordId: record.id });
  services.photoPicker.queuedPhotos.push(drawLetter(record));
  await launchApp();

  await pressButton(page, 'Add photo');
  await pressButton(page, 'Camera');

  await expect(getControl(page, 'button', /^Photo 1 of 1/).locator('img')).toHaveJSProperty(
    'naturalHeight',
    360,
  );
});

test('an exported PDF lists the record and reaches the share sheet', async ({
  page,
  services,
  launchApp,
}) => {
  await createIncomingRecord(services);
  await launchApp();

  await openTab(page, 'Export');
  await pressButton(page, 'Create PDF');
  await pressButton(page, 'Share');

  await expect.poll(() => services.shareSheet.sharedFiles).toHaveLength(1);
  expect(readPdfText(services.shareSheet.sharedFiles[0].bytes)).toContain('IN-2026-GEN-0001');
});

test('a saved backup restores the register on an erased phone', async ({ page, services, launchApp }) => {
  await createIncomingRecord(services, { title: 'Lease renewal' });
  await launchApp();
  await openTab(page, 'Settings');
  await pressButton(page, 'Back up');
  await pressButton(page, 'Create backup');
  await pressButton(page, 'Save to a folder');
  await expect(page.getByText('Your backup is saved.')).toBeVisible();
  await page.goto('about:blank');
  await services.files.deletePath('documents/registers');
  services.documentPicker.queuedFiles = [...services.documentPicker.savedFiles];
  await launchApp();

  await pressButton(page, 'Restore a backup');
  await pressButton(page, 'Choose backup file');
  await pressButton(page, services.localization.t('backup.restore.confirm'));
  await pressButton(page, services.localization.t('backup.numbers.confirm'));

  await expect(getControl(page, 'button', /Lease renewal/)).toBeVisible();
});

test('a reload in the middle of a save rolls it back and keeps the form', async ({
  page,
  services,
  launchApp,
}) => {
  let insertCount = 0;
  interceptSql(services, /^insert into "records"/, async () => {
    insertCount += 1;
    if (insertCount === 1) await holdForever();
  });
  await launchApp();
  await pressButton(page, 'New incoming record');
  await fillField(page, 'Title', 'Lease renewal');
  await fillField(page, 'Sender', 'Harbour Estates');
  await expect
    .poll(async () => JSON.stringify(await services.database.selectFrom('draft').selectAll().execute()))
    .toContain('Harbour Estates');
  await pressButton(page, 'Save');
  await expect.poll(() => insertCount).toBe(1);

  await launchApp();
  await pressButton(page, 'Save');

  await expect(getControl(page, 'button', 'Edit')).toBeVisible();
  const storedRecords = await services.database.selectFrom('records').select('registerNo').execute();
  expect(storedRecords).toEqual([{ registerNo: 'IN-2026-GEN-0001' }]);
});
