import { basename, join } from 'node:path';

import type { Page } from '@playwright/test';

import { DEFAULT_LANGUAGE_TAG } from '../../../dev/standIns/standInDefaults';
import { test as previewTest } from './previewTest';

const VIEWPORT_HEIGHTS: Record<string, number> = { 320: 568, 390: 844, 820: 1180 };

/** Longer than the app's longest transition. */
const SETTLE_DURATION_MS = 400;

const widths = process.env.SCREENSHOT_WIDTHS?.split(',') ?? Object.keys(VIEWPORT_HEIGHTS);
const themes = (process.env.SCREENSHOT_THEMES?.split(',') ?? ['light', 'dark']) as ('light' | 'dark')[];
const textScale = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);

/** Approximates the system's text size. `fontScale` stays 1, and `allowFontScaling` is ignored. */
function scaleText(page: Page) {
  return page.evaluate((scale) => {
    const elements = document.querySelectorAll<HTMLElement>(
      ':is([dir="auto"], input, textarea):not([data-scaled], [role="tablist"] a *)',
    );
    const sizes = Array.from(elements, (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.dataset.scaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, textScale);
}

async function waitUntilSettled(page: Page) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));
}

interface SceneFixtures {
  /** Saves the current state in each theme and width, as `screenshots/TOPIC/NAME-WIDTH-THEME.png`. */
  capture: (name: string) => Promise<void>;
}

export const test = previewTest.extend<SceneFixtures>({
  async capture({ page, locale, viewport }, provide, testInfo) {
    const languageSuffix = locale === DEFAULT_LANGUAGE_TAG ? '' : `-${locale}`;
    const scaleSuffix = textScale === 1 ? '' : `-text${textScale}x`;
    const outputDirectory = join('screenshots', basename(testInfo.file, '.spec.ts'));
    await provide(async (name) => {
      for (const width of widths) {
        await page.setViewportSize({ width: Number(width), height: VIEWPORT_HEIGHTS[width] ?? 844 });
        for (const colorScheme of themes) {
          await page.emulateMedia({ colorScheme });
          await waitUntilSettled(page);
          if (textScale !== 1) await scaleText(page);
          const fileName = `${name}-${width}-${colorScheme}${languageSuffix}${scaleSuffix}.png`;
          await page.screenshot({ path: join(outputDirectory, fileName) });
        }
      }
      if (viewport) await page.setViewportSize(viewport);
    });
  },
});
