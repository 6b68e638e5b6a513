import { expect, type Page } from '@playwright/test';

import { seedLetterPhoto, seedOpenedRecord } from '../support/browser/detailScenes';
import { pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/previewTest';

async function getPhotoWidth(page: Page) {
  const photo = page.getByRole('img', { name: /^Photo 1 of 2/ }).first();
  return (await photo.boundingBox())?.width ?? 0;
}

test.beforeEach(async ({ page, services, launchApp }) => {
  const record = await seedOpenedRecord(services);
  await seedLetterPhoto(services, record, { kind: 'cover' });
  await seedLetterPhoto(services, record, { kind: 'receipt' });
  await launchApp();
  await pressButton(page, 'Photo 1 of 2, Cover');
  await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();
});

test('a swipe shows the next photo', async ({ page }) => {
  await page.mouse.move(360, 350);
  await page.mouse.down();
  await page.mouse.move(20, 350, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});

test('a double tap zooms in', async ({ page }) => {
  const fittedWidth = await getPhotoWidth(page);

  await page.mouse.dblclick(195, 350);

  await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(2 * fittedWidth);
});
