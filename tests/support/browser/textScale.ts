import type { Page } from '@playwright/test';

export const TEXT_SCALE = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Enlarges the page's text by `TEXT_SCALE`, as a phone does. react-native-web scales no text. */
export function scaleText(page: Page) {
  return page.evaluate((textScale) => {
    // The limits never reach the DOM, so they are read from the props of the element's React ancestors.
    function getMaxScale(element: HTMLElement): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      for (let fiber = fiberEntry?.[1] as ReactFiber | null; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    // React Navigation's header titles have aria-level 1. A native header does not follow the text size.
    const elements = document.querySelectorAll<HTMLElement>(
      ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-scaled], [aria-level="1"])',
    );
    const sizes = Array.from(elements, (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: Math.min(textScale, getMaxScale(element)) };
    });
    for (const { element, fontSize, lineHeight, scale } of sizes) {
      element.dataset.scaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, TEXT_SCALE);
}
