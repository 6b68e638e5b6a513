import { expect, type Page } from '@playwright/test';

import { fillField, getControl, pickDate, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/previewTest';

// Chromium accepts one override at a time, and this test sets its own.
test.use({ timezoneId: '' });

async function saveWithTitle(page: Page, title: string) {
  await fillField(page, 'Title', title);
  await pressButton(page, 'Save');
  await getControl(page, 'heading', title).waitFor();
}

test('a date saved three times at UTC+7 keeps its day and number at UTC-8', async ({ page, launchApp }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Bangkok' });
  await launchApp();
  await pressButton(page, 'New incoming record');
  await fillField(page, 'Sender', 'Water Board');
  await pickDate(page, 'Received', '2026-01-01');
  await saveWithTitle(page, 'First version');
  for (const title of ['Second version', 'Third version']) {
    await pressButton(page, 'Edit');
    await saveWithTitle(page, title);
  }

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await launchApp();
  await pressButton(page, /IN-2026-GEN-0001/);
  await pressButton(page, 'Edit');

  expect(await page.evaluate(() => new Date('2026-01-01').getTimezoneOffset())).toBe(8 * 60);
  await expect(getControl(page, 'button', 'Received, 1 Jan 2026')).toBeVisible();
});
