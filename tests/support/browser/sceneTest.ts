import { basename, join } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { DEFAULT_LANGUAGE_TAG } from '../../../dev/standIns/standInDefaults';
import { test as previewTest } from './previewTest';
import { scaleText, TEXT_SCALE } from './textScale';

const VIEWPORT_HEIGHTS: Record<string, number> = { 320: 568, 390: 844, 820: 1180 };

/** A page that has not changed for this long has finished its reads and transitions. */
const QUIET_DURATION_MS = 400;

const widths = process.env.SCREENSHOT_WIDTHS?.split(',') ?? Object.keys(VIEWPORT_HEIGHTS);
const themes = (process.env.SCREENSHOT_THEMES?.split(',') ?? ['light', 'dark']) as ('light' | 'dark')[];

function waitUntilUnchanged(page: Page) {
  return page.evaluate(
    (durationMs) =>
      new Promise<void>((resolve) => {
        let timer = setTimeout(resolve, durationMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, durationMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
      }),
    QUIET_DURATION_MS,
  );
}

async function waitUntilSettled(page: Page) {
  await waitUntilUnchanged(page);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));
}

interface SceneFixtures {
  /**
   * Saves the current state in each theme and width, as `screenshots/TOPIC/NAME-WIDTH-THEME.png`.
   * `subject` is scrolled into view at each width.
   */
  capture: (name: string, subject?: Locator) => Promise<void>;
}

export const test = previewTest.extend<SceneFixtures>({
  async capture({ page, locale, viewport }, provide, testInfo) {
    const languageSuffix = locale === DEFAULT_LANGUAGE_TAG ? '' : `-${locale}`;
    const scaleSuffix = TEXT_SCALE === 1 ? '' : `-text${TEXT_SCALE}x`;
    const outputDirectory = join('screenshots', basename(testInfo.file, '.spec.ts'));
    await provide(async (name, subject) => {
      for (const width of widths) {
        await page.setViewportSize({ width: Number(width), height: VIEWPORT_HEIGHTS[width] ?? 844 });
        for (const colorScheme of themes) {
          await page.emulateMedia({ colorScheme });
          await waitUntilSettled(page);
          if (TEXT_SCALE !== 1) await scaleText(page);
          await subject?.scrollIntoViewIfNeeded();
          const fileName = `${name}-${width}-${colorScheme}${languageSuffix}${scaleSuffix}.png`;
          await page.screenshot({ path: join(outputDirectory, fileName) });
        }
      }
      if (viewport) await page.setViewportSize(viewport);
    });
  },
});
