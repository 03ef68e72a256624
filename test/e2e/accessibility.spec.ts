import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures';
import { emulateFontScale } from '../../dev/screenshots/emulateFontScale';
import { SAMPLE_TOURS, SETTLE_TIME_MS } from '../../dev/screenshots/sampleTours';

for (const [tourName, tour] of Object.entries(SAMPLE_TOURS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`the ${tourName} screens have no serious violation in ${colorScheme} mode`, async ({
      sampleApp,
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      const findings: string[] = [];

      await tour(sampleApp, async (stateName) => {
        await page.waitForTimeout(SETTLE_TIME_MS);
        const { violations } = await new AxeBuilder({ page }).analyze();
        for (const { id, impact, nodes } of violations) {
          if (impact === 'serious' || impact === 'critical')
            findings.push(`${stateName}: ${id}: ${nodes[0]?.html}`);
        }
      });

      expect(findings).toEqual([]);
    });
  }
}

test('the timer and both answers stay on screen at 320×568 with 200% text', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await emulateFontScale(page, 2);
  await app.completeFirstLaunch();
  await app.press('Simulazione esame');

  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Vero', 'radio')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Falso', 'radio')).toBeInViewport({ ratio: 1 });
});

test('the answer buttons do not move when feedback appears', async ({ app }) => {
  await app.completeFirstLaunch();
  await app.press(/^Quiz mirato/);
  const initialBox = await app.getControl('Vero', 'radio').boundingBox();
  await app.answerQuestion(false);
  await app.getText('Sbagliato').waitFor();

  expect(await app.getControl('Vero', 'radio').boundingBox()).toEqual(initialBox);
});
