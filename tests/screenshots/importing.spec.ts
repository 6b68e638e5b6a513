import type { Page } from '@playwright/test';

import type { Translate } from '../../src/i18n/localization';
import { answerDialog, getControl, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/sceneTest';
import { holdForever, interceptSql } from '../support/serviceFaults';
import {
  buildLetterFile,
  buildTextFile,
  buildWorkbookFile,
  buildWorksheet,
  readSampleFile,
} from '../support/spreadsheetFiles';

async function chooseFile(page: Page, t: Translate) {
  await pressButton(page, t('importing.title'));
  await pressButton(page, t('importing.start.chooseFile'));
}

async function continueTo(page: Page, t: Translate, heading: string) {
  await pressButton(page, t('common.continue'));
  await getControl(page, 'heading', heading).waitFor();
}

async function openPreview(page: Page, t: Translate, count: number) {
  await continueTo(page, t, t('importing.columns.title'));
  await continueTo(page, t, t('importing.preview.title', { count }));
}

test('start, refusal and reading', async ({ page, services, launchApp, capture, t }) => {
  await launchApp();
  await pressButton(page, t('importing.title'));
  await capture('start');
  services.documentPicker.queuedFiles.push(buildTextFile(['%PDF-1.7']), buildLetterFile(1));
  await pressButton(page, t('importing.start.chooseFile'));
  await page.getByText(t('importing.start.failedTitle')).waitFor();
  await capture('refused');
  services.files.readByteRange = holdForever;
  await pressButton(page, t('importing.start.chooseFile'));
  await capture('reading');
});

test('clean file', async ({ page, services, launchApp, capture, t }) => {
  const file = readSampleFile('incoming-semicolon-windows-1252.csv');
  services.documentPicker.queuedFiles.push(file);
  await launchApp();
  await chooseFile(page, t);
  await getControl(page, 'heading', t('importing.encoding.title')).waitFor();
  await capture('encoding-question');
  await page.getByText(t('spreadsheets.encodings.windows-1252')).click();
  await getControl(page, 'heading', file.name).waitFor();
  await capture('file');
  await pressButton(page, new RegExp(`^${t('importing.sheet.encoding')}`));
  await capture('encodings');
  await page.keyboard.press('Escape');
  await continueTo(page, t, t('importing.columns.title'));
  await capture('columns');
  await pressButton(page, /^THEIR REF/);
  await capture('column-targets');
  await page.keyboard.press('Escape');
  await continueTo(page, t, t('importing.preview.title', { count: 4 }));
  await capture('preview');
  await pressButton(page, t('importing.preview.import', { count: 4 }));
  await getControl(page, 'heading', t('importing.result.title', { count: 4 })).waitFor();
  await capture('result');
  await pressButton(page, t('importing.result.undo'));
  await capture('undo-question');
  await answerDialog(page, t('importing.result.undo'));
  await page.getByText(t('importing.result.undone')).waitFor();
  await capture('undone');
});

test('row problems', async ({ page, services, launchApp, capture, t }) => {
  services.documentPicker.queuedFiles.push(readSampleFile('incoming-row-problems.csv'));
  await launchApp();
  await chooseFile(page, t);
  await openPreview(page, t, 2);
  await capture('preview-problems');
  await pressButton(page, new RegExp(`^${t('importing.reports.rejected')}`));
  await capture('rejected-rows');
  await page.keyboard.press('Escape');
  await pressButton(page, t('importing.reports.saveRejected'));
  await page.getByText(t('importing.reports.saved')).waitFor();
  await capture('rejected-rows-saved');
  services.disk.isFull = true;
  await pressButton(page, t('importing.preview.import', { count: 2 }));
  await page.getByText(t('common.errors.storageFull')).waitFor();
  await capture('import-failed');
});

test('sheets and questions', async ({ page, services, launchApp, capture, t }) => {
  const longHeader = 'Courier and tracking reference, as written on the envelope';
  const worksheet = buildWorksheet([
    ['Date', 'From', 'Subject', 'Status', longHeader],
    ['03/04/2026', 'وزارة المالية', '关于年度预算的通知'.repeat(8), 'On hold', 'DHL 0417'],
    ['05/06/2026', 'City Treasury', 'Levy assessment', 'Waiting for a reply from the legal department'],
  ]);
  const file = buildWorkbookFile({ 'Incoming 2026': worksheet, 'Incoming 2025': worksheet });
  const name = 'Correspondence register, central registry, final version (2).xlsx';
  services.documentPicker.queuedFiles.push({ ...file, name });
  await launchApp();
  await chooseFile(page, t);
  await getControl(page, 'heading', name).waitFor();
  await capture('sheets');
  await continueTo(page, t, t('importing.columns.title'));
  await capture('columns-long');
  await continueTo(page, t, t('importing.questions.title'));
  await capture('questions');
});

test('both directions without dates', async ({ page, services, launchApp, capture, t }) => {
  services.documentPicker.queuedFiles.push(buildTextFile(['Type,Company,Subject', 'In,Water Board,Notice']));
  await launchApp();
  await chooseFile(page, t);
  await getControl(page, 'heading', 'register.csv').waitFor();
  await capture('file-both-directions');
  await continueTo(page, t, t('importing.columns.title'));
  await capture('columns-without-date');
});

test('nothing to add', async ({ page, services, launchApp, capture, t }) => {
  services.documentPicker.queuedFiles.push(buildTextFile(['Date,From,Subject', '2026-02-30,Lab,Results']));
  await launchApp();
  await chooseFile(page, t);
  await continueTo(page, t, t('importing.columns.title'));
  await continueTo(page, t, t('importing.preview.nothingTitle'));
  await capture('nothing-to-add');
});

test('importing', async ({ page, services, launchApp, capture, t }) => {
  let batchCount = 0;
  interceptSql(services, /insert into "records"/, async () => {
    batchCount += 1;
    if (batchCount > 1) await holdForever();
  });
  services.documentPicker.queuedFiles.push(buildLetterFile(2500));
  await launchApp();
  await chooseFile(page, t);
  await openPreview(page, t, 2500);
  await pressButton(page, t('importing.preview.import', { count: 2500 }));
  await page.locator('[role="progressbar"][aria-valuenow="40"]').waitFor();
  await capture('importing');
});
