import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import { AppDriver, PRESS_DELAY_MS } from '../../dev/browser/AppDriver';
import { installSpeechVoice } from '../../dev/browser/installSpeechVoice';
import { createSeededRandom } from '../../dev/createSeededRandom';
import { pickRandomItem } from '../../domain/random';

const ACTION_COUNT = 90;
const MAX_EXIT_COUNT = 40;
const DOUBLE_TAP_PROBABILITY = 0.15;
const ERROR_TEXT = /Qualcosa è andato storto|non riuscita|Non è stato possibile|Impossibile aprire/;
const EXIT_LABEL = /^(Esci|Annulla|Ho capito|Chiudi|Indietro|Esci dall’esame)$/;
/** A reset would delete the answers that the test counts. */
const CONTROL_SELECTOR =
  ':is(button, [role=button], [role=radio], [role=tab], [role=link]):not([aria-disabled=true], [aria-label="Azzera progressi"])';

/** Returns the label and centre of each control that a tap would reach. */
function listTapTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls.flatMap((control) => {
      const { left, top, width, height } = control.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      return control.contains(document.elementFromPoint(x, y))
        ? { x, y, label: control.ariaLabel ?? '' }
        : [];
    }),
  );
}

/** Returns the test id of the statement whose feedback is on screen. */
async function findAnsweredStatement(app: AppDriver) {
  if (!(await app.getText(/^(Giusto|Sbagliato)$/).isVisible())) return undefined;
  const statements = app.page.getByTestId(/^statement-/).filter({ visible: true });
  return (await statements.evaluateAll((elements) => elements.map((element) => element.dataset.testid)))[0];
}

async function returnToTabs(app: AppDriver) {
  for (let exitCount = 0; exitCount < MAX_EXIT_COUNT; exitCount += 1) {
    await app.page.waitForTimeout(2 * PRESS_DELAY_MS);
    const targets = await listTapTargets(app.page);
    if (targets.some(({ label }) => label === 'Statistiche')) return;
    const exit = targets.find(({ label }) => EXIT_LABEL.test(label));
    expect(exit, `a way out among ${targets.map(({ label }) => label).join(', ')}`).toBeDefined();
    await app.page.mouse.click(exit.x, exit.y);
  }
  throw new Error(`The tabs are not reachable with ${MAX_EXIT_COUNT} exits.`);
}

for (const [seed, firstLabel] of [
  [1, /^Quiz mirato/],
  [2, /^Leggi e prova/],
  [3, /^Simulazione esame/],
  [4, /^Incroci/],
]) {
  test(`random taps from ${firstLabel} reach no error or dead end, and lose no answer`, async ({
    app,
    page,
  }) => {
    const random = createSeededRandom(seed);
    const answeredStatements = new Set();
    await installSpeechVoice(page, 'en-US');
    await app.completeFirstLaunch();
    await app.pressControl(firstLabel);

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
      await page.waitForTimeout(PRESS_DELAY_MS);
      await expect(page.getByText(ERROR_TEXT)).toHaveCount(0, { timeout: 1 });
      answeredStatements.add(await findAnsweredStatement(app));
      const target = pickRandomItem(await listTapTargets(page), random);
      if (target)
        await page.mouse.click(target.x, target.y, { clickCount: random() < DOUBLE_TAP_PROBABILITY ? 2 : 1 });
    }
    await returnToTabs(app);

    answeredStatements.delete(undefined);
    await page.reload();
    for (const testId of answeredStatements) {
      const questionId = testId.replace('statement-', '');
      await app.pressControl('Cerca');
      await app.enterQuery(questionId);
      await app.pressControl(new RegExp(`^Domanda ${questionId}`));
      await expect(app.getText('Ultima')).toBeVisible();
      await returnToTabs(app);
    }
  });
}
