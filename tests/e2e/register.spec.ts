import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { getWorkspaceDirectory } from '../../dev/preview/server/workspaceDevice';
import { DEFAULT_NOW } from '../../dev/standIns/standInDefaults';
import { fillField, getControl, openTab, pressButton } from '../support/browser/pageActions';
import { test, waitForBundle } from '../support/browser/previewTest';

// These tests use the stand-in server of `npm run dev`, as a newcomer does.

let workspace: string;

test.beforeEach(() => {
  workspace = `e2e-${randomUUID()}`;
});

test.afterEach(() =>
  rmSync(getWorkspaceDirectory(workspace), { recursive: true, force: true, maxRetries: 5 }),
);

async function loadPage(page: Page, fileName: 'app.html' | 'preview.html') {
  await Promise.all([
    waitForBundle(page),
    page.goto(`/${fileName}?workspace=${workspace}&now=${DEFAULT_NOW}`),
  ]);
}

async function saveRecord(page: Page, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);
  await pressButton(page, 'Save');
  await expect(getControl(page, 'button', 'Edit')).toBeVisible();
}

test('an incoming and an outgoing document survive a reload and are found by search', async ({ page }) => {
  await loadPage(page, 'app.html');
  await pressButton(page, 'New incoming record');
  await saveRecord(page, { Title: 'Notice of main works', Sender: 'Water Board' });
  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  await getControl(page, 'radio', 'Outgoing').click();
  await pressButton(page, 'New outgoing record');
  await saveRecord(page, { Title: 'Reply on water meters', Recipient: 'City Council' });

  await loadPage(page, 'app.html');
  await openTab(page, 'Search');
  await fillField(page, 'Search records', 'water');

  await expect(page.getByText('2 matches')).toBeVisible();
  await expect(getControl(page, 'button', /IN-2026-GEN-0001/)).toContainText('Notice of main works');
  await expect(getControl(page, 'button', /OUT-2026-GEN-0001/)).toContainText('Reply on water meters');
});

test('the preview panel loads sample data', async ({ page }) => {
  const app = page.frameLocator('iframe');
  page.on('dialog', (dialog) => void dialog.accept());
  await loadPage(page, 'preview.html');
  await expect(app.getByText('No incoming documents yet')).toBeVisible();

  await pressButton(page, 'Replace with sample data');

  await expect(app.getByText('Notice of water main works')).toBeVisible({ timeout: 60_000 });
});

test('the preview panel forces a full disk', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await loadPage(page, 'preview.html');
  await app.getByRole('button', { name: 'New incoming record' }).click();
  await app.getByLabel('Title', { exact: true }).fill('Notice of main works');
  await app.getByLabel('Sender', { exact: true }).fill('Water Board');

  await page.getByLabel('Disk full').check();
  await app.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(app.getByText(/out of storage/)).toBeVisible();
});
