import { expect, type Page } from '@playwright/test';

import { drawLetter } from '../../dev/sampleData/drawLetter';
import { CAPTION_LIMIT, MAX_PHOTO_COUNT } from '../../src/domain/attachments/attachment';
import { deletePhotoFiles } from '../../src/domain/attachments/photoFiles';
import { voidRecord } from '../../src/domain/records/voidRecord';
import type { Translate } from '../../src/i18n/localization';
import { seedLetterPhoto, seedOpenedRecord } from '../support/browser/detailScenes';
import { answerDialog, getControl, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';
import { holdForever } from '../support/serviceFaults';

/** Opens the photo whose kind is Cover. */
function openCoverPhoto(page: Page, t: Translate) {
  return pressButton(page, new RegExp(t('photos.kinds.cover')));
}

test('adding photos', async ({ page, services, t, launchApp, capture }) => {
  const record = await seedOpenedRecord(services);
  await seedLetterPhoto(services, record, { kind: 'cover' });
  await launchApp();
  await pressButton(page, t('photos.add'));
  await capture('sources');

  services.photoPicker.isPermissionDenied = true;
  await pressButton(page, t('photos.sources.camera'));
  await expect(getControl(page, 'button', t('common.openSettings'))).toBeVisible();
  await capture('camera-denied');
  await pressButton(page, t('photos.denied.camera.alternative'));
  await expect(page.getByText(t('photos.denied.library.title'))).toBeVisible();
  await capture('library-denied');

  services.photoPicker.isPermissionDenied = false;
  services.photoPicker.queuedPhotos.push(drawLetter(record));
  services.disk.availableByteCount = 0;
  await pressButton(page, t('photos.denied.library.alternative'));
  await expect(page.getByTestId('dialog')).toBeVisible();
  await capture('low-storage');
  await answerDialog(page, t('common.close'));

  services.disk.availableByteCount = null;
  services.photoPicker.queuedPhotos.push(drawLetter(record), drawLetter(record));
  services.imageConverter.convertToJpeg = holdForever;
  await pressButton(page, t('photos.add'));
  await pressButton(page, t('photos.sources.library'));
  await expect(page.getByText(t('photos.saving', { position: 1, total: 2 }))).toBeVisible();
  await capture('saving');
});

test('viewer', async ({ page, services, t, launchApp, capture }) => {
  const record = await seedOpenedRecord(services);
  await seedLetterPhoto(services, record, { kind: 'cover' });
  const caption = 'Signed by the inspector on site. '.repeat(4).slice(0, CAPTION_LIMIT);
  await seedLetterPhoto(services, record, { kind: 'receipt', caption });
  await deletePhotoFiles(services, [await seedLetterPhoto(services, record, { kind: 'archive_proof' })]);
  await seedLetterPhoto(services, record, { kind: 'other' });
  await launchApp();
  await expect(page.getByText(t('photos.missing.short'))).toBeVisible();
  await capture('strip-with-missing-file');
  await openCoverPhoto(page, t);
  await capture('viewer');
  await pressButton(page, t('photos.viewer.delete'));
  await capture('delete-question');
  await answerDialog(page, t('common.cancel'));
  await pressButton(page, t('photos.viewer.next'));
  await capture('viewer-longest-caption');
  await pressButton(page, t('photos.viewer.next'));
  await capture('viewer-missing-file');
  await pressButton(page, t('photos.viewer.addCaption'));
  await capture('caption');
});

test('viewer of a voided record', async ({ page, services, t, launchApp, capture }) => {
  const record = await seedOpenedRecord(services);
  await seedLetterPhoto(services, record, { kind: 'cover', caption: 'First page' });
  await voidRecord(services, { recordId: record.id, reason: 'Entered twice' });
  await launchApp();
  await openCoverPhoto(page, t);
  await capture('viewer-read-only');
});

test('full record', async ({ page, services, t, launchApp, capture }) => {
  const record = await seedOpenedRecord(services);
  for (let index = 0; index < MAX_PHOTO_COUNT; index += 1) {
    await seedLetterPhoto(services, record, { kind: 'other' });
  }
  await launchApp();
  await expect(page.getByText(t('photos.errors.limitReached', { limit: MAX_PHOTO_COUNT }))).toBeVisible();
  await capture('limit-reached');
});
