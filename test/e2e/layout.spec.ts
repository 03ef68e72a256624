import { expect } from '@playwright/test';

import { test } from './fixtures';
import { AppDriver } from '../../dev/browser/AppDriver';

/** Opens a quiz whose statements all have a figure and a glossary word. */
async function startSignQuiz(app: AppDriver) {
  await app.completeFirstLaunch();
  await app.pressControl('Cerca');
  await app.enterQuery('preannuncia cunetta');
  await app.pressLocator(await app.scrollToControl(/^Quiz su queste domande/));
  await app.readCurrentQuestion();
}

test('Home shows the next step, the exam and the review count without scrolling', async ({ app }) => {
  await app.completeFirstLaunch();
  for (const text of ['Leggi e prova', 'Simulazione esame', 'Niente da ripassare']) {
    await expect(app.getText(text)).toBeInViewport({ ratio: 1 });
  }
});

test('the figure neither moves nor shrinks when feedback appears', async ({ app }) => {
  await startSignQuiz(app);
  const figure = app.page.getByRole('img').first();
  const initialBox = await figure.boundingBox();
  await app.answerQuestion(false);
  await app.waitUntilPressable(app.getControl('Leggi la regola'));

  expect(await figure.boundingBox()).toEqual(initialBox);
});

test('the contents scroll to a section that has not been rendered', async ({ app, page }) => {
  await app.completeFirstLaunch();
  await app.pressControl('Argomenti', 'tab');
  await app.pressControl(/^2\. /);
  await app.pressControl('Indice della lezione');
  const lastRow = page.getByRole('dialog').getByRole('button').last();
  const title = await lastRow.getAttribute('aria-label');
  await app.pressLocator(lastRow);

  await expect(page.getByRole('heading', { name: title })).toBeInViewport();
});

test.describe('a glossary sheet in a quiz', () => {
  test.beforeEach(async ({ app }) => {
    await startSignQuiz(app);
    await app.pressControl(/./, 'link');
    await app.waitUntilPressable(app.getDialogButton('Chiudi'));
  });

  test('closes when it is dragged down', async ({ app, page }) => {
    const { y } = await app.getDialogButton('Chiudi').boundingBox();
    await page.mouse.move(200, y);
    await page.mouse.down();
    await page.mouse.move(200, 840, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('takes both taps of a double tap on its X', async ({ app, page }) => {
    await app.getDialogButton('Chiudi').dblclick({ delay: 80 });

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await app.waitUntilPressable(app.getControl('Falso', 'radio'));
    await expect(app.getControl('Falso', 'radio')).not.toBeChecked();
  });
});
