import { sql } from 'kysely';

import { pressButton, rejectCall } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';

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
