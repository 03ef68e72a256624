import { expect } from '@playwright/test';

import { test } from './fixtures';

test('an error in a topic quiz enters review and leaves it after two correct answers', async ({ app }) => {
  await app.completeFirstLaunch();
  await app.pressControl('Argomenti', 'tab');
  await app.pressControl(/^2\. Segnali di pericolo, 662 domande/);
  await app.pressControl('10', 'radio');
  await app.pressControl('Inizia 10 domande');
  for (let index = 0; index < 10; index += 1) await app.answerQuizQuestion(index !== 0);
  await expect(app.getText('9 risposte giuste su 10')).toBeVisible();

  await app.pressControl('Ripeti gli errori');
  await app.answerQuizQuestion(true);
  await app.pressControl('Fine');
  await app.pressControl('Indietro');
  await app.pressControl('Ripasso', 'tab');
  await app.pressControl('Inizia 1 domanda');
  await app.answerQuizQuestion(true);
  await app.pressControl('Fine');

  await expect(app.getText('Nessun errore da ripassare')).toBeVisible();
  await app.pressControl('Statistiche', 'tab');
  await expect(
    app.getControl('Segnali di pericolo, 10 di 662 viste · 1 errore su 12 risposte, 91%'),
  ).toBeVisible();
});

test('a session of 662 questions resumes after a reload', async ({ app, page }) => {
  await app.completeFirstLaunch();
  await app.pressControl('Argomenti', 'tab');
  await app.pressControl(/^2\. /);
  await app.pressControl('Tutto l’argomento', 'radio');
  await app.pressControl('Inizia 662 domande');
  await app.answerQuizQuestion(true);

  await page.reload();
  await app.pressControl('Continua');

  await expect(app.getText('2/662')).toBeVisible();
});

test('a targeted quiz starts with one tap at the first launch', async ({ app }) => {
  await app.completeFirstLaunch();
  await app.pressControl(/^Quiz mirato/);

  await expect(app.getText('1/20')).toBeVisible();
});

test('scrolling loads older exams', async ({ sampleApp: app, page }) => {
  await page.clock.setSystemTime('2027-01-08');
  await app.openScenario('heavy-history');
  await app.pressControl('Statistiche', 'tab');
  await app.pressControl('Storico esami', 'radio');

  // The first page of 50 exams ends in late October.
  await expect(await app.scrollToControl(/set 2026/)).toBeVisible();
});
