import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  type: unknown;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/** Emulates a phone's text size setting, which a browser lacks: the window's `fontScale`, and the scaling of text. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route('**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
  // react-native-web drops `allowFontScaling`, so it is read from the React fibers above the element.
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
        if (!fiber?.memoizedProps?.allowFontScaling) continue;
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
