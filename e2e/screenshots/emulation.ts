import type { Page } from '@playwright/test';

const DEFAULT_FONT_SIZE = 16;

/** The status bar and home indicator of a phone with a notch. */
export async function emulateSafeArea(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
}

/** Changes the default font size, as the browser's settings do. It scales `rem` and `em` units. */
export async function emulateBrowserFontScale(page: Page, fontScale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const standard = Math.round(DEFAULT_FONT_SIZE * fontScale);
  await session.send('Page.setFontSizes', { fontSizes: { standard } });
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/** Scales the app's text as the phone's text size setting does, within each element's own limit. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript((scale) => {
    localStorage.setItem('fontScale', String(scale));

    function getScaleLimit(element: Element): number {
      const [, fiber] =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (let node: Fiber | null = fiber; node; node = node.return) {
        if (node.memoizedProps?.allowFontScaling === false) return 1;
        if (node.memoizedProps?.maxFontSizeMultiplier)
          return node.memoizedProps.maxFontSizeMultiplier;
      }
      return 1;
    }

    new MutationObserver(() => {
      const selector = ':is([dir="auto"], [dir="auto"] span, input):not([data-scaled])';
      // Nested text first, so that an inherited size is read before it is scaled.
      for (const element of [...document.querySelectorAll<HTMLElement>(selector)].reverse()) {
        const factor = Math.min(scale, getScaleLimit(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.scaled = 'true';
        element.style.fontSize = `calc(${fontSize} * ${factor})`;
        element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
