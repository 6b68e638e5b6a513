import { expect, type Page } from '@playwright/test';

import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import type { Translate } from '../../src/i18n/localization';
import { getControl, openTab, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';
import { rejectCall } from '../support/serviceFaults';

async function openReminders(page: Page, t: Translate) {
  await openTab(page, t('common.tabs.settings'));
  await pressButton(page, new RegExp(`^${t('reminders.title')}`));
}

function turnRemindersOn(page: Page, t: Translate) {
  return getControl(page, 'switch', t('reminders.title')).click();
}

test('reminders off and on', async ({ page, services, t, launchApp, capture }) => {
  await seedSampleData(services);
  await launchApp();
  await openReminders(page, t);
  await capture('off');
  await turnRemindersOn(page, t);
  await expect.poll(() => services.notifications.scheduled).not.toEqual([]);
  await capture('on');
});

test('reminders with nothing due', async ({ page, t, launchApp, capture }) => {
  await launchApp();
  await openReminders(page, t);
  await turnRemindersOn(page, t);
  await page.getByText(t('reminders.nothingDue', { count: 30 })).waitFor();
  await capture('nothing-due');
});

test('reminders denied', async ({ page, services, t, launchApp, capture }) => {
  services.notifications.isPromptAccepted = false;
  await launchApp();
  await openReminders(page, t);
  await turnRemindersOn(page, t);
  await capture('denied', getControl(page, 'button', t('common.openSettings')));
});

test('reminders failed', async ({ page, services, t, launchApp, capture }) => {
  services.notifications.replaceSchedule = rejectCall;
  await launchApp();
  await openReminders(page, t);
  await turnRemindersOn(page, t);
  await capture('failed', getControl(page, 'button', t('common.retry')));
});
