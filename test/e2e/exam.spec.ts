import { expect } from '@playwright/test';

import { test } from './fixtures';
import { MINUTE_MS } from '../../domain/examTime';

test('the welcome page states the official list', async ({ app, page }) => {
  await page.goto(app.origin);

  await expect(app.getText('Tutte le 7.106 domande')).toBeVisible();
  await expect(app.getText('Il listato ministeriale del 23 aprile 2025.')).toBeVisible();
});

test('a whole exam, reloaded halfway, passes with three errors', async ({ app, page }) => {
  const wrongNumbers = [2, 14, 22];
  await app.completeFirstLaunch();
  await app.pressControl('Simulazione esame');
  for (let number = 1; number <= 15; number += 1)
    await app.answerExamQuestion(!wrongNumbers.includes(number));

  await page.reload();
  await expect(app.getText('Domanda 16 di 30')).toBeVisible();
  for (let number = 16; number < 30; number += 1)
    await app.answerExamQuestion(!wrongNumbers.includes(number));
  await app.answerQuestion(true);
  await app.submitExam();

  await expect(app.getText('Promosso')).toBeVisible();
  await expect(app.getText('3/3 errori')).toBeVisible();
  await app.pressControl('Home');
  await expect(app.getText('1 simulazione superata su 1')).toBeVisible();
  await expect(app.getText('3 da ripassare')).toBeVisible();
});

test('an exam that expires while the app is closed opens on its result', async ({ app, page }) => {
  await app.completeFirstLaunch();
  await app.pressControl('Simulazione esame');
  await app.answerExamQuestion(true);

  await page.goto('about:blank');
  await page.clock.setSystemTime(Date.now() + 21 * MINUTE_MS);
  await page.goto(app.origin);

  await expect(app.getText('29 errori (massimo 3)')).toBeVisible();
  await expect(app.getText('Tempo scaduto')).toBeVisible();
});

test('a press held across the advance does not answer the next question', async ({ app, page }) => {
  await app.completeFirstLaunch();
  await app.pressControl('Simulazione esame');
  await app.pressControl('Vero', 'radio');
  await page.mouse.down();
  await expect(app.getText('Domanda 2 di 30')).toBeVisible();
  await page.waitForTimeout(500);
  await page.mouse.up();

  await app.pressControl('Consegna');
  await expect(app.getText(/^Ci sono 29 domande senza risposta/)).toBeVisible();
});
