import { expect, type Page } from '@playwright/test';

import { createCategory, updateCategory } from '../../src/domain/categories/categories';
import { deleteRecord } from '../../src/domain/records/deleteRecord';
import { voidRecord } from '../../src/domain/records/voidRecord';
import type { RegisterServices } from '../../src/domain/register/registerServices';
import type { MessageKey, Translate } from '../../src/i18n/localization';
import { fillField, getControl, openTab, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';
import { createIncomingRecord } from '../support/recordBuilders';
import { createAdmCategory, renumberRecord } from '../support/register/numberingSetup';
import { interceptSql, rejectCall } from '../support/serviceFaults';

const LONGEST_NAME = 'Intergovernmental procurement 政府采购 والمشتريات الحكومية 2026';

async function openSettingsLink(page: Page, t: Translate, key: MessageKey) {
  await openTab(page, t('common.tabs.settings'));
  await pressButton(page, new RegExp(`^${t(key)}`));
}

async function seedLog(services: RegisterServices) {
  const addRecord = (title: string, manualNumber?: string) =>
    createIncomingRecord(services, { title, manualNumber });
  await createIncomingRecord(services, { documentDate: '2025-12-18' });
  await addRecord('Invitation to the spring forum');
  const duplicate = await addRecord('Invitation to the spring forum');
  await voidRecord(services, { recordId: duplicate.id, reason: 'Entered twice' });
  await deleteRecord(services, (await addRecord('Advertisement')).id);
  await renumberRecord(services, (await addRecord('Lease renewal for the annex building')).id);
  await addRecord('Notice of water main works', 'IN-2026-GEN-0012');
  const lostRecord = await addRecord('Fire safety inspection findings');
  await deleteRecord(services, lostRecord.id);
  await services.database
    .updateTable('numberLog')
    .set({ state: 'lost' })
    .where('recordId', '=', lostRecord.id)
    .execute();
  await addRecord(`${LONGEST_NAME} `.repeat(3).trim(), 'Annex/'.repeat(16));
}

test('numbering format', async ({ page, launchApp, capture, t }) => {
  await launchApp();
  await openSettingsLink(page, t, 'numbering.format.title');
  await capture('format');
  await pressButton(page, /^001\/GEN/);
  await pressButton(page, new RegExp(`^${t('numbering.format.separator')}`));
  await capture('format-separator');
  await getControl(page, 'radio', t('numbering.format.separators.dot')).click();
  await expect(page.getByText('001.GEN.III.2026')).toBeVisible();
  await fillField(page, t('numbering.format.pattern'), '{SERIAL}/{DAY}/{YEAR}');
  await capture('format-unknown-token');
  await fillField(
    page,
    t('numbering.format.pattern'),
    '中华人民共和国国务院办公厅 Quyết định〔{YEAR}〕{MONTH_ROMAN}/{SERIAL}号',
  );
  await capture('format-longest');
  await capture('format-options', getControl(page, 'switch', t('numbering.format.sharedSequence')));
});

test('next numbers', async ({ page, services, launchApp, capture, t }) => {
  await createAdmCategory(services);
  await createCategory(services, { code: 'PROCURE1', name: LONGEST_NAME });
  await seedLog(services);
  await launchApp();
  await openSettingsLink(page, t, 'numbering.nextNumbers.title');
  await capture('next-numbers');
  await pressButton(page, t('numbering.nextNumbers.showEarlierYears'));
  await capture('next-numbers-earlier-years', getControl(page, 'button', /^IN-2025-GEN/));
  await pressButton(page, /^IN-2026-GEN/);
  await capture('next-number-sheet');
  await fillField(page, t('numbering.nextNumbers.serialLabel'), '0');
  await pressButton(page, t('common.save'));
  await capture('next-number-invalid');
  await fillField(page, t('numbering.nextNumbers.serialLabel'), '6');
  await pressButton(page, t('common.save'));
  await capture('next-number-lower');
});

test('number log', async ({ page, services, launchApp, capture, t }) => {
  await seedLog(services);
  await launchApp();
  await openSettingsLink(page, t, 'numbering.log.title');
  await capture('log');
  await pressButton(page, t('numbering.log.yearLabel', { year: 2026 }));
  await capture('log-years');
  await getControl(page, 'radio', '2026').click();
  await pressButton(page, t('numbering.log.sequence'));
  await capture('log-sequences');
  await getControl(page, 'radio', t('numbering.log.unformatted')).click();
  await capture('log-longest');
  await getControl(page, 'radio', t('common.directions.out')).click();
  await capture('log-empty');
});

test('number log error', async ({ page, services, launchApp, capture, t }) => {
  interceptSql(services, /distinct "year"/, rejectCall);
  await launchApp();
  await openSettingsLink(page, t, 'numbering.log.title');
  await expect(getControl(page, 'button', t('common.retry'))).toBeVisible();
  await capture('log-error');
});

test('categories', async ({ page, services, launchApp, capture, t }) => {
  await createAdmCategory(services);
  await createCategory(services, { code: 'PROCURE1', name: LONGEST_NAME });
  const { id: categoryId, name } = await createCategory(services, { code: 'HR', name: 'Personnel' });
  await updateCategory(services, { categoryId, name, isActive: false });
  await launchApp();
  await openSettingsLink(page, t, 'categories.title');
  await capture('categories');
  await pressButton(page, t('categories.add'));
  await capture('category-new');
  await fillField(page, t('categories.code'), 'ADM');
  await fillField(page, t('categories.name'), 'Admissions');
  await pressButton(page, t('common.save'));
  await capture('category-code-taken');
});

test('last active category', async ({ page, launchApp, capture, t }) => {
  await launchApp();
  await openSettingsLink(page, t, 'categories.title');
  await pressButton(page, /^GEN/);
  await capture('category-last-active');
});
