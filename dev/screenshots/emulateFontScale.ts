import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  type: unknown;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/**
 * Scales text as a phone's accessibility setting does, up to each text's `maxFontSizeMultiplier`.
 * react-native-web drops that prop, so it is read from the React fibers above the element.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript((scale) => {
    const visitedElements = new WeakSet<Element>();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
        if (visitedElements.has(element)) continue;
        visitedElements.add(element);

        const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
        let fiber = (fiberEntry?.[1] as ReactFiber | undefined)?.return;
        while (fiber && typeof fiber.type !== 'string' && !fiber.memoizedProps?.maxFontSizeMultiplier) {
          fiber = fiber.return;
        }
        const multiplier = Math.min(scale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
