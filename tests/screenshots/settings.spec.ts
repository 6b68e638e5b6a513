import { saveFeedback } from '../../src/domain/feedback/feedback';
import { updateSettings } from '../../src/domain/settings/settings';
import { fillField, getControl, openTab, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';

test('settings', async ({ page, services, launchApp, capture, t }) => {
  await updateSettings(services.database, {
    defaultHandler: 'J. Rivera',
    officeName: 'Riverside District Council, Central Registry and Archives',
  });
  await launchApp();
  await openTab(page, t('common.tabs.settings'));
  await capture('settings');
  await capture('settings-end', getControl(page, 'button', t('settings.about.title')));
  await pressButton(page, t('settings.about.title'));
  await capture('about');
  await capture('about-storage', page.getByText(t('settings.about.storage.total'), { exact: true }));
});

test('default handler', async ({ page, launchApp, capture, t }) => {
  await launchApp();
  await openTab(page, t('common.tabs.settings'));
  await pressButton(page, t('settings.defaultHandler.title'));
  await capture('default-handler');
  await fillField(page, t('settings.defaultHandler.label'), 'Alexandra Montgomery '.repeat(5));
  await pressButton(page, t('common.save'));
  await capture('default-handler-too-long');
});

test('feedback', async ({ page, services, launchApp, capture, t }) => {
  await saveFeedback(services, { text: 'Logging the morning post takes half the time it did.', rating: 4 });
  await launchApp();
  await openTab(page, t('common.tabs.settings'));
  await pressButton(page, t('settings.feedback.title'));
  await capture('feedback');
  await pressButton(page, t('settings.feedback.send'));
  await capture('feedback-without-text');
  services.disk.isFull = true;
  await fillField(page, t('settings.feedback.textLabel'), 'Please add a column for the courier.');
  await pressButton(page, t('settings.feedback.send'));
  await capture('feedback-save-failed');
});
