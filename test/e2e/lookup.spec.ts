import { expect } from '@playwright/test';

import { test } from './fixtures';
import { installSpeechVoice } from '../../dev/browser/installSpeechVoice';

test('a question found by its code is saved, survives a reload and is practised', async ({ app, page }) => {
  await app.completeFirstLaunch();
  await app.press('Cerca');
  await app.enterQuery('20985');
  await app.press('Salva la domanda');
  await expect(app.getControl('Togli dalle domande salvate')).toBeVisible();

  await page.reload();
  await app.press('Ripasso', 'tab');
  await app.press('Salvate (1)', 'radio');
  await app.pressAfterReading('Inizia 1 domanda');

  expect((await app.answerQuestion(true)).id).toBe('20985');
  await expect(app.getText('Giusto')).toBeVisible();
});

test('case, accents and apostrophes do not change the results', async ({ app }) => {
  await app.completeFirstLaunch();
  await app.press('Cerca');
  const headings = new Set();
  for (const query of ['velocita', 'VELOCITÀ', "velocita'", ' velocita\u0300 ']) {
    await app.enterQuery(query);
    headings.add(await app.getText(/^Domande \(\d{3}\)$/).textContent());
    await app.press('Cancella il testo');
    await app.getText('Cosa cerchi?').waitFor();
  }

  expect(headings.size).toBe(1);
});

test('practice from the sign library asks about that sign', async ({ app }) => {
  await app.completeFirstLaunch();
  await app.press(/^Segnali, /);
  await app.press('Dosso');
  await app.pressAfterReading(/^Inizia \d+ domande/);

  expect((await app.readCurrentQuestion()).figureId).toBe('road-hump');
});

test('a double tap zooms a figure to 2.5×', async ({ app, page }) => {
  await app.completeFirstLaunch();
  await app.press(/^Segnali, /);
  await app.press('Dosso');
  await app.press('Ingrandisci la figura');
  await page.getByTestId('zoomed-figure').dblclick({ delay: 40 });

  await expect(page.getByTestId('zoomed-figure')).toHaveCSS('transform', /^matrix\(2\.5, /);
});

test('the speaker button sends the statement to the synthesizer in Italian', async ({ app, page }) => {
  await installSpeechVoice(page, 'it-IT');
  await page.addInitScript(
    'speechSynthesis.speak = ({ text, lang }) => (window.lastUtterance = { text, lang });',
  );
  await app.completeFirstLaunch();
  await app.press(/^Quiz mirato/);
  const { text } = await app.readCurrentQuestion();
  await app.press('Leggi ad alta voce');

  await expect.poll(() => page.evaluate('window.lastUtterance')).toEqual({ text, lang: 'it' });
});

test('scrolling loads further search results', async ({ app }) => {
  await app.completeFirstLaunch();
  await app.press('Cerca');
  await app.enterQuery('209');
  await app.getControl(/^Domanda 20900/).waitFor();

  await expect(await app.scrollToControl(/^Domanda 20945/)).toBeVisible();
});
