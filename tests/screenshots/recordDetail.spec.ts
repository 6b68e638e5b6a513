import { expect } from '@playwright/test';

import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import { buildAppLink } from '../../src/domain/links/appLinks';
import { deleteRecord } from '../../src/domain/records/deleteRecord';
import { RECORD_LIMITS } from '../../src/domain/records/record';
import { updateRecord } from '../../src/domain/records/updateRecord';
import { voidRecord } from '../../src/domain/records/voidRecord';
import { seedLetterPhoto, seedOpenedRecord } from '../support/browser/detailScenes';
import { answerDialog, fillField, getControl, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';
import { createOutgoingRecord, repeatToLength } from '../support/recordBuilders';
import { interceptSql, rejectCall } from '../support/serviceFaults';

test('incoming record', async ({ page, services, t, launchApp, capture }) => {
  const record = await seedOpenedRecord(services);
  await seedLetterPhoto(services, record, { kind: 'cover' });
  await seedLetterPhoto(services, record, { kind: 'receipt' });
  await createOutgoingRecord(services, { title: 'Remedial works schedule', replyToRecordId: record.id });
  services.clock.setNow('2026-03-18T14:05:00');
  await updateRecord(services, { recordId: record.id, input: { handler: 'A. Chen' } });
  await launchApp();
  await expect(getControl(page, 'button', t('detail.reply'))).toBeVisible();
  await capture('incoming');
  await getControl(page, 'radio', t('common.statuses.pending')).click();
  await capture('move-back-question');
  await answerDialog(page, t('common.cancel'));
  await capture('fields', page.getByText('CFS/26/0318'));
  await capture('links-and-history', getControl(page, 'button', t('detail.links.add.in')));
  await pressButton(page, new RegExp(t('history.showAll')));
  await capture('history');
});

test('menu, deletion and voiding', async ({ page, services, t, launchApp, capture }) => {
  await seedOpenedRecord(services);
  await launchApp();
  await pressButton(page, t('detail.moreActions'));
  await capture('menu');
  await pressButton(page, t('common.delete'));
  await capture('delete-confirmation');
  await answerDialog(page, t('detail.delete.voidInstead'));
  await pressButton(page, t('detail.void.confirm'));
  await capture('void-without-reason');
});

test('voided record', async ({ page, services, t, launchApp, capture }) => {
  const record = await seedOpenedRecord(services);
  await seedLetterPhoto(services, record, { kind: 'archive_proof' });
  await voidRecord(services, { recordId: record.id, reason: 'Entered twice. See IN-2026-GEN-0002.' });
  await launchApp();
  await expect(getControl(page, 'button', t('detail.reinstate.action'))).toBeVisible();
  await capture('voided');
  await pressButton(page, t('detail.reinstate.action'));
  await capture('reinstate-question');
});

test('outgoing record and archive prompt', async ({ page, services, t, launchApp, capture }) => {
  await seedSampleData(services);
  await seedOpenedRecord(services, { direction: 'out', status: 'completed', signer: 'L. Moreau' });
  await launchApp();
  await expect(getControl(page, 'button', t('common.edit'))).toBeVisible();
  await capture('outgoing');
  await pressButton(page, t('detail.status.next.archived'));
  await fillField(page, t('common.fields.archiveLocation'), 'Cab');
  await capture('archive-prompt');
});

test('linking', async ({ page, services, t, launchApp, capture }) => {
  await seedSampleData(services);
  await seedOpenedRecord(services);
  await launchApp();
  await pressButton(page, t('detail.links.add.in'));
  await capture('link');
  await fillField(page, t('search.fieldLabel'), 'zzz');
  await capture('link-no-matches');
});

test('nothing to link', async ({ page, services, t, launchApp, capture }) => {
  await seedOpenedRecord(services, { status: 'pending', deadline: '2026-03-25' });
  await launchApp();
  await expect(getControl(page, 'button', t('common.edit'))).toBeVisible();
  await capture('pending');
  await pressButton(page, t('detail.links.add.in'));
  await capture('link-empty');
});

test('longest values', async ({ page, services, t, launchApp, capture }) => {
  const record = await seedOpenedRecord(services, {
    manualNumber: repeatToLength('2026/QĐ-UBND/', 100),
    title: repeatToLength('Notice concerning the annual budget ', RECORD_LIMITS.title),
    organization: repeatToLength('وزارة المالية والتخطيط ', RECORD_LIMITS.organization),
    externalDocNo: repeatToLength('W', RECORD_LIMITS.externalDocNo),
    handler: repeatToLength('Rivera-', RECORD_LIMITS.handler),
    archiveLocation: repeatToLength('档案室第二排', RECORD_LIMITS.archiveLocation),
  });
  const notes = repeatToLength('关于年度预算的通知。', RECORD_LIMITS.notes);
  await updateRecord(services, { recordId: record.id, input: { notes } });
  await launchApp();
  await expect(getControl(page, 'button', t('common.edit'))).toBeVisible();
  await capture('longest');
  await capture('longest-fields', page.getByText(record.handler));
  await pressButton(page, new RegExp(t('history.showAll')));
  await capture('longest-history');
});

test('unknown and deleted records', async ({ page, services, t, launchApp, capture }) => {
  const record = await seedOpenedRecord(services);
  await deleteRecord(services, record.id);
  await launchApp();
  await expect(page.getByText(t('detail.unknown.deleted.title'))).toBeVisible();
  await capture('deleted');
  services.links.initialUrl = buildAppLink({ screen: 'record', recordId: services.cryptography.createId() });
  await launchApp();
  await expect(page.getByText(t('detail.unknown.absent.title'))).toBeVisible();
  await capture('unknown');
});

test('a section that cannot be read', async ({ page, services, t, launchApp, capture }) => {
  await seedOpenedRecord(services);
  interceptSql(services, /^select \* from "attachments"/, rejectCall);
  await launchApp();
  await expect(getControl(page, 'button', t('common.retry'))).toBeVisible();
  await capture('section-error');
});
