import type { Page } from '@playwright/test';

import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import { buildAppLink } from '../../src/domain/links/appLinks';
import { updateRecord } from '../../src/domain/records/updateRecord';
import { voidRecord } from '../../src/domain/records/voidRecord';
import type { RegisterServices } from '../../src/domain/register/registerServices';
import type { Translate } from '../../src/i18n/localization';
import { fillField, getControl, openTab, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';
import { createIncomingRecord } from '../support/recordBuilders';
import { insertLetters } from '../support/register/bulkInserts';
import { holdForever, interceptSql, rejectCall } from '../support/serviceFaults';

const LIST_PAGE_SQL = /"photoCount"/;

function longPressRow(page: Page, name: RegExp) {
  return getControl(page, 'button', name).click({ delay: 800 });
}

async function openOverview(page: Page, t: Translate) {
  await pressButton(page, t('overview.title'));
  await page.getByText(t('overview.perMonth')).waitFor();
}

async function createLongestRecords(services: RegisterServices) {
  const overdue = { deadline: '2026-03-10', status: 'in_progress' } as const;
  const voidedRecord = await createIncomingRecord(services, {
    title: 'Entered twice by mistake',
    ...overdue,
  });
  await voidRecord(services, { recordId: voidedRecord.id, reason: 'Duplicate' });
  await createIncomingRecord(services, {
    title: 'طلب الموافقة على الميزانية السنوية لمشروع توسعة شبكة المياه '.repeat(3),
    organization: 'وزارة المالية والاقتصاد الوطني '.repeat(3),
  });
  await createIncomingRecord(services, {
    title: '关于年度预算的通知'.repeat(22),
    organization: '国务院办公厅'.repeat(20),
    handler: '欧阳'.repeat(40),
    archiveLocation: '档案室'.repeat(40),
    ...overdue,
  });
  const record = await createIncomingRecord(services, {
    title: 'Consultation on the proposed realignment of the harbour road '.repeat(3),
    organization: 'Intermunicipal Water and Drainage Board '.repeat(3),
    handler: 'Alexandra Montgomery '.repeat(3),
    archiveLocation: 'Basement archive, rolling stack 14, shelf B '.repeat(2),
    notes: `${'The committee noted the objections. '.repeat(20)}Budget approved. ${'Minutes follow. '.repeat(30)}`,
    ...overdue,
  });
  const registerNo = 'CENTRAL-REGISTRY/2026/PLANNING-AND-WORKS/00000412';
  await updateRecord(services, {
    recordId: record.id,
    input: {},
    numberChange: { kind: 'manual', registerNo },
  });
}

test('first launch', async ({ page, launchApp, capture, t }) => {
  await launchApp();
  await capture('ledger-empty');
  await openTab(page, t('common.tabs.search'));
  await capture('search-no-records');
  await openTab(page, t('common.tabs.ledger'));
  await openOverview(page, t);
  await capture('overview-empty');
  await pressButton(page, t('overview.figure', { name: t('common.overdueRecords'), count: 0 }));
  await capture('record-list-empty');
});

test('ledger and filters', async ({ page, services, launchApp, capture, t }) => {
  await seedSampleData(services);
  await launchApp();
  await capture('ledger');
  await getControl(page, 'radio', t('common.directions.out')).click();
  await capture('ledger-outgoing');
  await getControl(page, 'radio', t('common.directions.in')).click();
  await pressButton(page, t('common.fields.category'));
  await capture('filter-category');
  await getControl(page, 'radio', 'ADM · Administration').click();
  await pressButton(page, t('common.fields.handler'));
  await capture('filter-handler');
  await getControl(page, 'radio', t('ledger.filters.allHandlers')).click();
  await pressButton(page, t('ledger.filters.overdueCount', { count: 2 }));
  await capture('ledger-filtered');
  await pressButton(page, t('common.fields.status'));
  await getControl(page, 'checkbox', t('common.statuses.completed')).click();
  await capture('filter-status');
  await pressButton(page, t('common.done'));
  await capture('ledger-filtered-empty');
});

test('ledger loading', async ({ services, launchApp, capture }) => {
  interceptSql(services, LIST_PAGE_SQL, holdForever);
  await launchApp();
  await capture('ledger-loading');
});

test('list errors', async ({ page, services, launchApp, capture, t }) => {
  interceptSql(services, LIST_PAGE_SQL, rejectCall);
  await launchApp();
  await capture('ledger-error');
  await openTab(page, t('common.tabs.search'));
  await capture('search-error');
});

test('selection', async ({ page, services, launchApp, capture, t }) => {
  await seedSampleData(services);
  await launchApp();
  await longPressRow(page, /^Notice of water main works/);
  await getControl(page, 'checkbox', /^Fire safety/).click();
  await capture('selection');
  await pressButton(page, t('ledger.selection.setLocation'));
  await capture('selection-location');
  await page.keyboard.press('Escape');
  await getControl(page, 'checkbox', /^Lease renewal/).click();
  await pressButton(page, t('ledger.selection.setStatus'));
  await capture('selection-status');
  await getControl(page, 'radio', t('common.statuses.in_progress')).click();
  await page.getByText(t('ledger.selection.skippedTitle', { count: 1 })).waitFor();
  await capture('selection-skipped');
});

test('search', async ({ page, services, launchApp, capture, t }) => {
  await seedSampleData(services);
  await launchApp();
  await openTab(page, t('common.tabs.search'));
  await capture('search-recent');
  const queriesByScene = {
    'search-matches': 'water',
    'search-handler': 'rivera fire',
    'search-unknown-label': buildAppLink({ screen: 'record', recordId: services.cryptography.createId() }),
    'search-no-matches': 'contractor',
  };
  for (const [sceneName, query] of Object.entries(queriesByScene)) {
    await fillField(page, t('search.fieldLabel'), query);
    await capture(sceneName);
  }
  await pressButton(page, t('search.noMatches.searchExtended'));
  await capture('search-notes');
});

test('overview and archive', async ({ page, services, launchApp, capture, t }) => {
  await seedSampleData(services);
  await launchApp();
  await openOverview(page, t);
  await capture('overview');
  await pressButton(page, t('archive.browse'));
  await capture('archive-locations');
  await pressButton(page, /^Cabinet B/);
  await capture('archive-box');
});

test('large overview', async ({ page, services, launchApp, capture, t }) => {
  await insertLetters(services, 12_000, (index) => ({
    handler: `Handler ${index % 9}`,
    documentDate: `2026-0${(index % 3) + 1}-05`,
    deadline: index % 4 === 0 ? '2026-03-10' : null,
  }));
  await launchApp();
  await openOverview(page, t);
  await capture('overview-large');
  await pressButton(page, t('archive.browse'));
  await capture('archive-locations-empty');
});

test('due records', async ({ services, launchApp, capture }) => {
  services.links.initialUrl = buildAppLink({ screen: 'due' });
  await launchApp();
  await capture('due-empty');
  await seedSampleData(services);
  await launchApp();
  await capture('due');
});

test('longest text', async ({ page, services, launchApp, capture, t }) => {
  await createLongestRecords(services);
  await launchApp();
  await capture('ledger-longest');
  await openTab(page, t('common.tabs.search'));
  await pressButton(page, t('search.includeExtended'));
  await fillField(page, t('search.fieldLabel'), 'budget gen-0004 stack');
  await capture('search-longest');
  await openTab(page, t('common.tabs.ledger'));
  await openOverview(page, t);
  await capture('overview-longest');
  await pressButton(page, t('archive.browse'));
  await capture('archive-locations-longest');
});
