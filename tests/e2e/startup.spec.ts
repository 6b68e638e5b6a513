import { expect, type Page } from '@playwright/test';

import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import { getControl, openTab, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/previewTest';

interface MetroRequire {
  getModules(): Map<number, { isInitialized: boolean; verboseName: string }>;
}

/** The code that reads or writes a spreadsheet, a PDF or a backup file, by kind. */
const DEFERRED_MODULES = {
  spreadsheet: /^src\/domain\/(importing|spreadsheets)\/|\/(@e965\/xlsx|papaparse|@exodus\/bytes)\//,
  pdf: /^src\/domain\/pdf\//,
  // The Ledger reads the backup status, and whether a restore awaits confirmation.
  backup: /^src\/domain\/(backup|restore)\/(?!backupStatus|numberConfirmation)/,
};

function listModules(page: Page) {
  return page.evaluate(() => {
    const modules = (Reflect.get(globalThis, '__r') as MetroRequire).getModules().values();
    return Array.from(modules, ({ verboseName, isInitialized }) => ({
      path: verboseName,
      isEvaluated: isInitialized,
    }));
  });
}

test('no spreadsheet, PDF or backup-file module is evaluated when the Ledger shows', async ({
  page,
  services,
  launchApp,
}) => {
  await seedSampleData(services);
  await launchApp();
  await expect(getControl(page, 'button', /Notice of water main works/)).toBeVisible();

  const modules = await listModules(page);

  for (const [kind, pattern] of Object.entries(DEFERRED_MODULES)) {
    const deferredModules = modules.filter(({ path }) => pattern.test(path));
    expect(deferredModules, `bundled ${kind} modules`).not.toEqual([]);
    expect
      .soft(
        deferredModules.filter(({ isEvaluated }) => isEvaluated),
        `evaluated ${kind} modules`,
      )
      .toEqual([]);
  }
});

test('a deferred module is evaluated on its first use', async ({ page, services, launchApp }) => {
  await seedSampleData(services);
  await launchApp();

  await openTab(page, 'Export');
  await pressButton(page, 'Create PDF');

  await expect
    .poll(() => listModules(page))
    .toContainEqual({ path: 'src/domain/pdf/exportLedgerPdf.ts', isEvaluated: true });
});
