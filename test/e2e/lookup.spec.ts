import { expect } from '@playwright/test';

import { test } from './fixtures';
import { installSpeechVoice } from '../../dev/browser/installSpeechVoice';
import { formatSpokenText } from '../../i18n/formatSpokenText';

test('a question found by its code is saved, survives a reload and is practised', async ({ app, page }) => {
  await app.completeFirstLaunch();
  await app.pressControl('Cerca');
  await app.enterQuery('20985');
  await app.pressControl('Salva la domanda');
  await expect(app.getControl('Togli dalle domande salvate')).toBeVisible();

  await page.reload();
  await app.pressControl('Ripasso', 'tab');
  await app.pressControl('Salvate (1)', 'radio');
  await app.pressControl('Inizia 1 domanda');

  expect((await app.answerQuestion(true)).id).toBe('20985');
  await expect(app.getText('Giusto')).toBeVisible();
});

test('case, accents and apostrophes do not change the results', async ({ app }) => {
  await app.completeFirstLaunch();
  await app.pressControl('Cerca');
  const headings = new Set();
  for (const query of ['velocita', 'VELOCITÀ', "velocita'", ' velocita\u0300 ']) {
    await app.enterQuery(query);
    headings.add(await app.getText(/^Domande \(\d{3}\)$/).textContent());
    await app.pressControl('Cancella il testo');
    await app.getText('Cosa cerchi?').waitFor();
  }

  expect(headings.size).toBe(1);
});

test('practice from the sign library asks about that sign', async ({ app }) => {
  await app.completeFirstLaunch();
  await app.pressControl('Argomenti', 'tab');
  await app.pressControl('Segnali', 'radio');
  await app.pressControl('Dosso');
  await app.pressControl(/^Inizia \d+ domande/);

  expect((await app.readCurrentQuestion()).figureId).toBe('road-hump');
});

test('a double tap zooms a figure to 2.5×', async ({ app, page }) => {
  await app.completeFirstLaunch();
  await app.pressControl('Argomenti', 'tab');
  await app.pressControl('Segnali', 'radio');
  await app.pressControl('Dosso');
  await app.pressControl('Ingrandisci la figura');
  await page.getByTestId('zoomed-figure').dblclick({ delay: 40 });

  await expect(page.getByTestId('zoomed-figure')).toHaveCSS('transform', /^matrix\(2\.5, /);
});

test('the speaker button sends the statement to the synthesizer in Italian', async ({ app, page }) => {
  await installSpeechVoice(page, 'it-IT');
  await page.addInitScript(
    'speechSynthesis.speak = ({ text, lang }) => (window.lastUtterance = { text, lang });',
  );
  await app.completeFirstLaunch();
  await app.pressControl(/^Quiz mirato/);
  const { text } = await app.readCurrentQuestion();
  await app.pressControl('Leggi ad alta voce');

  await expect
    .poll(() => page.evaluate('window.lastUtterance'))
    .toEqual({ text: formatSpokenText(text), lang: 'it' });
});

test('scrolling loads further search results', async ({ app, page }) => {
  await app.completeFirstLaunch();
  await app.pressControl('Cerca');
  await app.enterQuery('conducente');
  const labels = new Set();

  await expect
    .poll(
      async () => {
        await app.scrollBy(600);
        const rows = page.getByRole('button', { name: /^Domanda \d/ });
        for (const label of await rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel)))
          labels.add(label);
        return labels.size;
      },
      { intervals: [100], timeout: 30_000 },
    )
    .toBeGreaterThan(60);
});
