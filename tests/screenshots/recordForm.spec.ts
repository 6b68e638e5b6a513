import type { Page } from '@playwright/test';

import { drawLetter } from '../../dev/sampleData/drawLetter';
import { MAX_PHOTO_COUNT } from '../../src/domain/attachments/attachment';
import { createCategory } from '../../src/domain/categories/categories';
import { deleteRecord } from '../../src/domain/records/deleteRecord';
import { RECORD_LIMITS } from '../../src/domain/records/record';
import type { RegisterServices } from '../../src/domain/register/registerServices';
import type { Translate } from '../../src/i18n/localization';
import { seedOpenedRecord } from '../support/browser/detailScenes';
import { answerDialog, fillField, getControl, pickDate, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';
import { createIncomingRecord, createOutgoingRecord, repeatToLength } from '../support/recordBuilders';
import { interceptSql, rejectCall } from '../support/serviceFaults';

async function seedLetters(services: RegisterServices) {
  await createCategory(services, { code: 'ADM', name: 'Administration' });
  await createOutgoingRecord(services, { title: 'Budget request for 2026', signer: 'M. Okafor' });
  await createIncomingRecord(services, { organization: 'Watson & Partners', handler: 'A. Chen' });
  return createIncomingRecord(services, {
    title: 'Notice of water main works',
    organization: 'Water Board',
    externalDocNo: 'WB/26/114',
    handler: 'J. Rivera',
  });
}

async function fillRequiredFields(page: Page, t: Translate, direction: 'in' | 'out') {
  await fillField(page, t('common.fields.title'), 'Meter replacement schedule');
  await fillField(page, t(`common.fields.organization.${direction}`), 'Water Board');
}

function getSavedBanner(page: Page, t: Translate) {
  return page.getByText(t('form.saved.heading', { title: '' }));
}

test('new incoming record', async ({ page, services, launchApp, capture, t }) => {
  await seedLetters(services);
  await launchApp();
  await pressButton(page, t('ledger.addRecord.in'));
  await page.getByText('IN-2026-GEN-0003').waitFor();
  await capture('empty');
  await pressButton(page, t('common.save'));
  await capture('required-errors');
  await fillField(page, t('common.fields.title'), 'Meter replacement schedule');
  await pickDate(page, t('common.fields.deadline'), '2026-03-11');
  await fillField(page, t('common.fields.organization.in'), 'Wat');
  await capture('suggestions');
  await capture('deadline-error', page.getByText(t('records.errors.deadlineBeforeReceived')));
  await pressButton(page, t('records.useSuggestion', { value: 'Water Board' }));
  await pickDate(page, t('common.fields.deadline'), '2026-03-25');
  await pickDate(page, t('common.fields.letterDate'), '2026-03-16');
  await fillField(page, t('common.fields.externalDocNo'), 'WB/26/114');
  await capture('duplicate-warning', page.getByText(t('form.duplicate.title')));
  await pressButton(page, t('form.saveAndAddAnother'));
  await getSavedBanner(page, t).waitFor();
  await page.getByText('IN-2026-GEN-0004').waitFor();
  await capture('saved-and-adding-another');
});

test('handling and photos', async ({ page, services, launchApp, capture, t }) => {
  await seedLetters(services);
  services.photoPicker.queuedPhotos.push(
    drawLetter({ organization: 'Water Board', title: 'Meter replacement schedule' }),
  );
  await launchApp();
  await pressButton(page, t('ledger.addRecord.in'));
  await fillRequiredFields(page, t, 'in');
  await fillField(page, t('common.fields.handler'), '');
  await pressButton(page, t('photos.add'));
  await pressButton(page, t('photos.sources.camera'));
  await page.getByText(t('photos.headingWithCount', { photoCount: 1, limit: MAX_PHOTO_COUNT })).waitFor();
  await capture('handling-and-photos', getControl(page, 'button', t('photos.add')));
  await pressButton(page, new RegExp(`^${t('common.fields.category')},`));
  await capture('category-sheet');
  await getControl(page, 'radio', /ADM/).click();
  await pressButton(page, new RegExp(`^${t('common.fields.status')},`));
  await capture('status-sheet');
  await getControl(page, 'radio', t('common.statuses.in_progress')).click();
  await pressButton(page, t('common.cancel'));
  await capture('discard-question');
  await launchApp();
  await page.getByText(t('form.draftRestored')).waitFor();
  await capture('restored-draft');
});

test('outgoing number', async ({ page, services, launchApp, capture, t }) => {
  await seedLetters(services);
  await launchApp();
  await getControl(page, 'radio', t('common.directions.out')).click();
  await pressButton(page, t('ledger.addRecord.out'));
  await fillRequiredFields(page, t, 'out');
  await capture('outgoing');
  await pressButton(page, t('form.number.override'));
  await capture('override-warning');
  await answerDialog(page, t('form.number.override'));
  await fillField(page, t('common.fields.registerNo.out'), 'OUT-2026-GEN-0001');
  await pressButton(page, t('common.save'));
  await page.getByRole('alert').waitFor();
  await capture('override-taken');
  await fillField(page, t('common.fields.registerNo.out'), 'OUT-2026-GEN-4120');
  await pressButton(page, t('common.save'));
  await page.getByTestId('dialog').waitFor();
  await capture('override-far-ahead');
});

test('edit and reply', async ({ page, services, launchApp, capture, t }) => {
  const record = await seedLetters(services);
  await launchApp();
  await pressButton(page, new RegExp(record.registerNo));
  await pressButton(page, t('common.edit'));
  await pickDate(page, t('common.fields.documentDate.in'), '2025-12-30');
  await capture('edit');
  await pressButton(page, t('form.number.renumber'));
  await capture('edit-renumber');
  await pressButton(page, t('common.cancel'));
  await answerDialog(page, t('common.unsavedChanges.discard'));
  await pressButton(page, t('detail.reply'));
  await capture('reply');
  await pressButton(page, t('common.save'));
  await page.getByTestId('dialog').waitFor();
  await capture('reply-completion-offer');
});

test('second form', async ({ page, services, launchApp, capture, t }) => {
  const { registerNo, externalDocNo } = await seedLetters(services);
  await launchApp();
  await pressButton(page, t('ledger.addRecord.in'));
  await fillRequiredFields(page, t, 'in');
  await fillField(page, t('common.fields.externalDocNo'), externalDocNo);
  await getControl(page, 'link', t('form.duplicate.open', { registerNo })).click();
  await pressButton(page, t('common.edit'));
  await capture('other-form-open');
});

test('record is gone', async ({ page, services, launchApp, capture, t }) => {
  const record = await seedOpenedRecord(services);
  await launchApp();
  await getControl(page, 'button', t('common.edit')).waitFor();
  await deleteRecord(services, record.id);
  await pressButton(page, t('common.edit'));
  await page.getByText(t('records.errors.notFound')).waitFor();
  await capture('record-not-found');
});

test('longest text', async ({ page, services, launchApp, capture, t }) => {
  const { id } = await createCategory(services, {
    code: 'PROCURE8',
    name: repeatToLength('Procurement ', 59),
  });
  await createIncomingRecord(services, {
    categoryId: id,
    organization: repeatToLength('وزارة المالية ', 120),
  });
  await launchApp();
  await pressButton(page, t('ledger.addRecord.in'));
  await fillField(
    page,
    t('common.fields.title'),
    repeatToLength('关于年度预算的通知', RECORD_LIMITS.title + 1),
  );
  await pressButton(page, t('common.save'));
  await fillField(page, t('common.fields.organization.in'), 'وزارة');
  await capture('longest-text');
  await fillField(
    page,
    t('common.fields.title'),
    repeatToLength('Framework agreement ', RECORD_LIMITS.title),
  );
  await pressButton(page, t('form.saveAndAddAnother'));
  await getSavedBanner(page, t).waitFor();
  await capture('longest-text-saved');
});

test('failed save', async ({ page, services, launchApp, capture, t }) => {
  await launchApp();
  await pressButton(page, t('ledger.addRecord.in'));
  await fillRequiredFields(page, t, 'in');
  services.disk.isFull = true;
  await pressButton(page, t('common.save'));
  await page.getByRole('alert').waitFor();
  await capture('save-failed');
});

test('failed load', async ({ page, services, launchApp, capture, t }) => {
  interceptSql(services, /from "categories" where "isActive"/, rejectCall);
  await launchApp();
  await pressButton(page, t('ledger.addRecord.in'));
  await capture('load-failed');
});
