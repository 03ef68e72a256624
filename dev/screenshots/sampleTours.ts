import { MINUTE_MS } from '../../domain/examTime';
import type { AppDriver } from '../browser/AppDriver';
import { installSpeechVoice } from '../browser/installSpeechVoice';

/** Visits screens and states, and calls `capture` on each. Screenshots and the accessibility scan share tours. */
export type Tour = (app: AppDriver, capture: (stateName: string) => Promise<void>) => Promise<void>;

/** The wait before a capture. It covers a database read, image decoding and the animations. */
export const SETTLE_TIME_MS = 800;

const tourFirstLaunch: Tour = async (app, capture) => {
  await app.openScenario('fresh');
  await app.getControl('Continua').waitFor();
  await capture('welcome');
  await app.press('Continua');
  await capture('home-empty');
  await app.press(/^Stima tra/);
  await capture('estimate-insufficient');
  await app.pressInDialog('Chiudi');
  await app.press('Ripasso', 'tab');
  await capture('review-empty');
  await app.press(/^Salvate/, 'radio');
  await capture('saved-empty');
  await app.press('Statistiche', 'tab');
  await capture('stats-empty');
  await app.press('Home', 'tab');
  await app.press(/^Quiz mirato/);
  await app.answerQuizQuestion(true);
  await app.press('Indietro');
  await app.press('Statistiche', 'tab');
  await app.press('Storico esami', 'radio');
  await app.scrollBy(400);
  await capture('stats-history-empty');
};

const tourTabs: Tour = async (app, capture) => {
  await app.openScenario('two-weeks');
  await app.press(/Probabilità stimata/);
  await capture('estimate');
  await app.pressInDialog('Chiudi');
  await app.press('Ripasso', 'tab');
  await capture('review');
  await app.press('Statistiche', 'tab');
  await capture('stats');
  await app.press('Storico esami', 'radio');
  await capture('stats-history');
  await app.press(/^Promosso · [123] /);
  await capture('result-passed');
  await app.press(/^Solo errori/, 'radio');
  await app.scrollBy(260);
  await capture('result-errors');
};

const tourSettings: Tour = async (app, capture) => {
  await installSpeechVoice(app.page, 'en-US');
  await app.openScenario('two-weeks');
  await app.press('Impostazioni', 'tab');
  await capture('settings');
  await app.press(/^Durata/);
  await capture('settings-duration');
  await app.pressInDialog('Chiudi');
  await app.press('Lettura automatica', 'switch');
  await app.getText('Manca la voce italiana').waitFor();
  await capture('missing-voice');
  await app.pressInDialog('Ho capito');
  await app.press(/^Fonte dei contenuti/);
  await capture('content-source');
  await app.press('Indietro');
  await app.press(/^Crediti immagini/);
  await capture('image-credits');
  await app.press('Indietro');
  await app.press('Azzera progressi');
  await capture('reset-first');
  await app.pressAfterReading('Continua');
  await capture('reset-second');
  await app.pressAfterReading('Azzera');
  await capture('reset-done');
};

const tourExam: Tour = async (app, capture) => {
  await app.openScenario('two-weeks');
  await app.press('Simulazione esame');
  do await app.answerExamQuestion(true);
  while (!(await app.readCurrentQuestion()).figureId);
  await capture('exam');
  await app.press('Ingrandisci la figura');
  await capture('figure-viewer');
  await app.press('Chiudi');
  await app.press('Domanda precedente');
  await app.page.clock.setSystemTime(Date.now() + 18 * MINUTE_MS);
  await app.getText(/^0[01]:\d\d$/).waitFor();
  await capture('exam-last-minutes');
  await app.press('Esci dall’esame');
  await capture('exam-abandon');
  await app.pressInDialog('Resta');
  await app.press('Consegna');
  await capture('exam-submit');
  await app.pressInDialog('Consegna');
  await capture('result-failed');
};

const tourStudy: Tour = async (app, capture) => {
  await app.openScenario('two-weeks');
  await app.press('Argomenti', 'tab');
  await capture('topics');
  await app.press(/^2\. Segnali di pericolo/);
  await capture('topic-detail');
  await app.scrollBy(700);
  await capture('topic-lesson');
  await app.pressAfterReading('Inizia 20 domande');
  await capture('quiz');
  await app.answerQuestion(true);
  await capture('quiz-correct');
  await app.advanceQuiz();
  while ((await app.readCurrentQuestion()).answer) await app.answerQuizQuestion(true);
  await app.answerQuestion(false);
  await capture('quiz-wrong');
  await app.press('Leggi la regola');
  await capture('quiz-rule');
  await app.pressInDialog('Chiudi');
  await app.press('Indietro');
  await capture('topic-detail-active-session');
  if (await app.getControl('Opzioni del quiz').isVisible()) {
    await app.press('Opzioni del quiz');
    await capture('topic-options');
    await app.pressInDialog('Chiudi');
  }
  await app.press('Indietro');
  await app.press('Home', 'tab');
  await capture('home');
};

const tourLookup: Tour = async (app, capture) => {
  await app.openScenario('two-weeks');
  await app.press(/^Segnali, /);
  await capture('signs');
  await app.press('Strada deformata');
  await capture('sign-detail');
  await app.pressAfterReading(/^Inizia 1 /);
  await app.answerQuizQuestion(false);
  await capture('quiz-summary');
  await app.pressAfterReading('Ripeti gli errori');
  await app.answerQuizQuestion(true);
  await capture('quiz-summary-perfect');
  await app.pressAfterReading('Fine');
  await app.press('Indietro');
  await app.press('Cerca');
  await capture('search-empty');
  await app.enterQuery('xyz');
  await capture('search-no-match');
  await app.enterQuery('banchina');
  await capture('search');
  await app.press('Salva la domanda');
  await app.press(/^Domanda E/);
  await capture('question');
  await app.press(/banchina/i, 'link');
  await capture('glossary');
  await app.pressInDialog('Chiudi');
  await app.press('Indietro');
  await app.press('Indietro');
  await app.press('Ripasso', 'tab');
  await app.press(/^Salvate/, 'radio');
  await capture('saved');
};

const TEXTS_BY_LAUNCH_SCENARIO = {
  'slow-import': /^500 di/,
  'failing-import': 'Preparazione non riuscita',
  'unreadable-database': 'Impossibile aprire i tuoi dati',
  'newer-database': 'Aggiorna Trenta',
  'slow-read': 'Home',
};

async function openTopicInScenario(app: AppDriver, scenarioName: string): Promise<void> {
  await app.openScenario(scenarioName);
  await app.press('Argomenti', 'tab');
  await app.press(/^2\. Segnali di pericolo/);
}

const tourFailures: Tour = async (app, capture) => {
  for (const [scenarioName, expectedText] of Object.entries(TEXTS_BY_LAUNCH_SCENARIO)) {
    await app.openScenario(scenarioName);
    await app.getText(expectedText).waitFor();
    await capture(scenarioName);
  }
  await app.openScenario('render-error');
  await app.press('Argomenti', 'tab');
  await capture('render-error');
  await openTopicInScenario(app, 'failing-read');
  await app.getText('Lettura non riuscita').waitFor();
  await capture('failing-read');
  for (const scenarioName of ['failing-write', 'missing-figure']) {
    await openTopicInScenario(app, scenarioName);
    await app.pressAfterReading('Inizia 20 domande');
    await app.answerQuestion(true);
    await capture(scenarioName);
  }
};

export const SAMPLE_TOURS: Record<string, Tour> = {
  'first-launch': tourFirstLaunch,
  tabs: tourTabs,
  settings: tourSettings,
  exam: tourExam,
  study: tourStudy,
  lookup: tourLookup,
  failures: tourFailures,
};
