import { sql } from 'kysely';

import { openTab, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';
import { INJECTED_FAILURE, rejectCall } from '../support/serviceFaults';

test('register cannot be opened', async ({ page, services, launchApp, capture, t }) => {
  services.sqlite.openDialect = rejectCall;
  await launchApp();
  await capture('open-failed');
  await pressButton(page, t('backup.restore.action'));
  await capture('open-failed-restore');
});

test('register is newer than the app', async ({ services, launchApp, capture }) => {
  await sql`pragma user_version = 99`.execute(services.database);
  await launchApp();
  await capture('newer-database');
});

test('a screen throws while rendering', async ({ page, launchApp, capture, t }) => {
  await launchApp();
  // Settings formats the category count.
  await page.evaluate((message) => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error(message);
      },
    });
  }, INJECTED_FAILURE);
  await openTab(page, t('common.tabs.settings'));
  await page.getByText(t('startup.crash.title')).waitFor();
  await capture('crash');
});
