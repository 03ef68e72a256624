import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures';
import { emulateFontScale } from '../../dev/screenshots/emulateFontScale';
import { SAMPLE_FLOWS } from '../../dev/screenshots/sampleFlows';
import { CAPTURE_DELAY_MS } from '../../dev/screenshots/screenFlow';

for (const [flowName, runFlow] of Object.entries(SAMPLE_FLOWS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`the ${flowName} screens have no serious violation in ${colorScheme} mode`, async ({
      sampleApp,
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      const findings: string[] = [];

      await runFlow(sampleApp, async (stateName) => {
        await page.waitForTimeout(CAPTURE_DELAY_MS);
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
  await app.pressControl('Simulazione esame');

  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Vero', 'radio')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Falso', 'radio')).toBeInViewport({ ratio: 1 });
});

test('the answer buttons do not move when feedback appears', async ({ app }) => {
  await app.completeFirstLaunch();
  await app.pressControl(/^Quiz mirato/);
  const initialBox = await app.getControl('Vero', 'radio').boundingBox();
  await app.answerQuestion(false);
  await app.getText('Sbagliato').waitFor();

  expect(await app.getControl('Vero', 'radio').boundingBox()).toEqual(initialBox);
});
