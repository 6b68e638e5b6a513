import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import { addDays } from '../../src/domain/dates/calendarDates';
import { saveExportFile } from '../../src/domain/exports/saveExportFile';
import type { RegisterServices } from '../../src/domain/register/registerServices';
import { getControl, openTab, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';
import { writeTemporaryFile } from '../support/exports/exportFixtures';
import { insertPhotoRows, insertTestRecords } from '../support/register/bulkInserts';
import { holdForever, interceptSql, rejectCall } from '../support/serviceFaults';

const HISTORY = [
  {
    title: `Box list, ${'地下室档案柜 Basement cabinet '.repeat(4)}`,
    format: 'pdf',
    recordCount: 12,
    byteCount: 48_000,
  },
  { title: 'Outgoing, 2025', format: 'xlsx', recordCount: 386, byteCount: 240_000 },
  { title: 'Incoming, February 2026', format: 'pdf', recordCount: 41, byteCount: 1_200_000 },
] as const;

async function seedHistory(services: RegisterServices) {
  for (const { byteCount, ...description } of HISTORY) {
    const temporaryPath = await writeTemporaryFile(services, 'x'.repeat(byteCount));
    await saveExportFile(services, { ...description, temporaryPath });
  }
}

test('empty register', async ({ page, launchApp, capture, t }) => {
  await launchApp();
  await openTab(page, t('common.tabs.export'));
  await capture('empty', page.getByText(t('exporting.errors.noRecords')));
});

test('form and history', async ({ page, services, launchApp, capture, t }) => {
  await seedSampleData(services);
  await seedHistory(services);
  await launchApp();
  await openTab(page, t('common.tabs.export'));
  await page.getByRole('switch').click();
  await capture('filled');
  await capture('history', getControl(page, 'button', /^Box list/));
  await pressButton(page, /^Outgoing, 2025/);
  await capture('file-actions');
  await pressButton(page, t('common.delete'));
  await capture('delete-confirmation');
});

test('format', async ({ page, services, launchApp, capture, t }) => {
  await seedSampleData(services);
  await launchApp();
  await openTab(page, t('common.tabs.export'));
  await pressButton(page, new RegExp(`^${t('exporting.format')},`));
  await capture('format-sheet');
  await getControl(page, 'radio', t('exporting.formats.xlsx')).click();
  await capture('spreadsheet');
});

test('limits', async ({ page, services, launchApp, capture, t }) => {
  const records = await insertTestRecords(services, 2400, (index) => ({
    documentDate: addDays('2026-03-01', Math.floor(index / 150)),
  }));
  await insertPhotoRows(
    services,
    records.slice(0, 340).map((record) => record.id),
  );
  await launchApp();
  await openTab(page, t('common.tabs.export'));
  await page.getByRole('switch').click();
  const useRangeButton = getControl(
    page,
    'button',
    new RegExp(t('exporting.summary.useRange', { range: '.*' })),
  );
  await capture('too-many-records', useRangeButton);
  await useRangeButton.click();
  await capture('too-many-photos', page.getByText(/340/));
});

test('job', async ({ page, services, launchApp, capture, t }) => {
  await seedSampleData(services);
  await launchApp();
  await openTab(page, t('common.tabs.export'));
  const createLabel = t('exporting.create', { format: t('exporting.formats.pdf') });
  services.printer.printToFile = rejectCall;
  await pressButton(page, createLabel);
  await getControl(page, 'button', t('common.retry')).waitFor();
  await capture('job-failed');
  services.printer.printToFile = () => writeTemporaryFile(services, 'x'.repeat(84_000));
  await pressButton(page, t('common.retry'));
  await getControl(page, 'button', t('exporting.open')).waitFor();
  await capture('job-finished');
  await pressButton(page, t('common.done'));
  services.printer.printToFile = holdForever;
  await pressButton(page, createLabel);
  await capture('job-running');
});

test('failed read', async ({ page, services, launchApp, capture, t }) => {
  interceptSql(services, /from "exportFiles" order/, rejectCall);
  await launchApp();
  await openTab(page, t('common.tabs.export'));
  await capture('history-error', getControl(page, 'button', t('common.retry')));
});
