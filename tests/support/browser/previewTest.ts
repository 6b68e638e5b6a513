import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { PREVIEW_ORIGIN } from '../../../dev/preview/ports';
import { startStandInServer } from '../../../dev/preview/server/standInServer';
import { createNodeServices, type NodeServices } from '../../../dev/standIns/nodeServices';
import { closeDatabase } from '../../../src/database/openDatabase';
import { openRegister } from '../../../src/domain/register/openRegister';
import type { RegisterServices } from '../../../src/domain/register/registerServices';
import type { Translate } from '../../../src/i18n/localization';
import { INJECTED_FAILURE } from '../serviceFaults';
import { TEXT_SCALE } from './textScale';

const FIRST_LOAD_TIMEOUT_MS = 240_000;

/** React logs an error that a boundary catches, and the browser logs the request for a missing photo. */
const EXPECTED_ERROR = new RegExp(`${INJECTED_FAILURE}|status of 404`);

interface PreviewFixtures {
  /** The very stand-ins that the page calls: seed through them, set their controls or replace a method. */
  services: NodeServices & RegisterServices;
  t: Translate;
  /** The port of this test's own stand-in server. */
  standInPort: number;
  /** Loads the app, or loads it again, and waits until its splash screen is hidden. */
  launchApp: () => Promise<void>;
}

/** Waits for the app in a page that is loading. Fails at once, with Metro's message, if it does not build. */
export async function waitForBundle(page: Page) {
  const response = await page.waitForResponse(/index\.bundle/, { timeout: FIRST_LOAD_TIMEOUT_MS });
  if (response.ok()) return;
  // The browser discards the body of a script that failed.
  const { message } = (await (await page.request.get(response.url())).json()) as { message: string };
  throw new Error(`Metro could not build the preview: ${message}`);
}

export const test = baseTest.extend<PreviewFixtures>({
  async page({ page }, provide) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !EXPECTED_ERROR.test(message.text())) pageErrors.push(message.text());
    });
    // Metro's hot reload sockets stay unconnected, so a saved file cannot change the page under a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await provide(page);
    expect(pageErrors, 'uncaught errors and console errors in the page').toEqual([]);
  },

  async services({ locale }, provide) {
    const rootDirectory = mkdtempSync(join(tmpdir(), 'register-preview-'));
    const nodeServices = createNodeServices({ rootDirectory, languageTag: locale });
    const { database, registerDirectory } = (await openRegister(nodeServices)).services;
    await provide({ ...nodeServices, database, registerDirectory });
    await closeDatabase(database);
    rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 5 });
  },

  t: ({ services }, provide) => provide(services.localization.t),

  async standInPort({ services }, provide) {
    const server = await startStandInServer({
      port: 0,
      allowedOrigin: PREVIEW_ORIGIN,
      createDevice: () => ({ services, isClockFixed: true }),
    });
    await provide(server.port);
    server.close();
  },

  async launchApp({ page, services, standInPort }, provide) {
    await provide(async () => {
      services.system.isSplashScreenVisible = true;
      const appUrl = `/app.html?standInPort=${standInPort}&fontScale=${TEXT_SCALE}`;
      await Promise.all([waitForBundle(page), page.goto(appUrl)]);
      await expect.poll(() => services.system.isSplashScreenVisible, { timeout: 60_000 }).toBe(false);
    });
  },
});
