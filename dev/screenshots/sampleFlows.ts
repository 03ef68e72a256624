import { visitFirstStep, visitGuides, visitIntersections } from './courseFlows';
import type { ScreenFlow } from './screenFlow';
import { MINUTE_MS } from '../../domain/examTime';
import type { AppDriver } from '../browser/AppDriver';
import { installSpeechVoice } from '../browser/installSpeechVoice';

const visitFirstLaunch: ScreenFlow = async (app, captureState) => {
  await app.openScenario('fresh');
  await app.getControl('Continua').waitFor();
  await captureState('welcome');
  await app.pressControl('Continua');
  await captureState('home-empty');
  await app.pressControl(/^Si comincia/);
  await captureState('estimate-insufficient');
  await app.pressDialogButton('Chiudi');
  await app.pressControl('Ripasso', 'tab');
  await captureState('review-empty');
  await app.pressControl(/^Salvate/, 'radio');
  await captureState('saved-empty');
  await app.pressControl('Statistiche', 'tab');
  await captureState('stats-empty');
  await app.pressControl('Home', 'tab');
  await app.pressControl(/^Quiz mirato/);
  await app.answerQuizQuestion(true);
  await app.pressControl('Indietro');
  await app.pressControl('Statistiche', 'tab');
  await app.pressControl('Storico esami', 'radio');
  await app.scrollBy(400);
  await captureState('stats-history-empty');
};

const visitTabs: ScreenFlow = async (app, captureState) => {
  await app.openScenario('two-weeks');
  await app.pressControl(/Probabilità stimata/);
  await captureState('estimate');
  await app.pressDialogButton('Chiudi');
  await captureState('home-retests');
  await app.pressControl(/^Ripasso finale/);
  await captureState('final-review');
  await app.pressControl('Indietro');
  await app.pressControl('Ripasso', 'tab');
  await captureState('review');
  if (await app.getControl('Opzioni del quiz').isVisible()) {
    await app.pressControl('Opzioni del quiz');
    await captureState('review-options');
    await app.pressDialogButton('Chiudi');
  }
  await app.pressControl('Leggi i tuoi errori');
  await captureState('error-list');
  await app.pressControl('Indietro');
  await app.pressControl('Statistiche', 'tab');
  await captureState('stats');
  await app.pressControl('Storico esami', 'radio');
  await captureState('stats-activity');
  await app.scrollBy(400);
  await captureState('stats-history');
  await app.pressLocator(await app.scrollToControl(/^Promosso · [123] /));
  await captureState('result-passed');
  await app.pressControl(/^Solo errori/, 'radio');
  await app.scrollBy(260);
  await captureState('result-errors');
};

const visitSettings: ScreenFlow = async (app, captureState) => {
  await installSpeechVoice(app.page, 'en-US');
  await app.openScenario('two-weeks');
  await app.pressControl('Impostazioni', 'tab');
  await captureState('settings');
  await app.pressControl(/^Durata/);
  await captureState('settings-duration');
  await app.pressDialogButton('Chiudi');
  await app.pressControl('Lettura automatica', 'switch');
  await app.getText('Manca la voce italiana').waitFor();
  await captureState('missing-voice');
  await app.pressDialogButton('Ho capito');
  await app.pressControl(/^Fonte dei contenuti/);
  await captureState('content-source');
  await app.pressControl('Indietro');
  await app.pressControl(/^Crediti immagini/);
  await captureState('image-credits');
  await app.pressControl('Indietro');
  await app.pressControl('Azzera progressi');
  await captureState('reset-first');
  await app.pressControl('Continua');
  await captureState('reset-second');
  await app.pressControl('Azzera');
  await captureState('reset-done');
};

const visitExam: ScreenFlow = async (app, captureState) => {
  await app.openScenario('two-weeks');
  await app.pressControl('Simulazione esame');
  do await app.answerExamQuestion(true);
  while (!(await app.readCurrentQuestion()).figureId);
  await captureState('exam');
  await app.pressControl('Ingrandisci la figura');
  await captureState('figure-viewer');
  await app.pressControl('Chiudi');
  await app.pressControl('Domanda precedente');
  await app.page.clock.setSystemTime(Date.now() + 18 * MINUTE_MS);
  await app.getText(/^0[01]:\d\d$/).waitFor();
  await captureState('exam-last-minutes');
  await app.pressControl('Esci dall’esame');
  await captureState('exam-abandon');
  await app.pressDialogButton('Resta');
  await app.pressControl('Consegna');
  await captureState('exam-submit');
  await app.pressDialogButton('Consegna');
  await captureState('result-failed');
  await app.pressControl('Nuovo esame');
  await app.readCurrentQuestion();
  await app.page.clock.setSystemTime(Date.now() + 60 * MINUTE_MS);
  await app.getText('Tempo scaduto').waitFor();
  await captureState('result-expired');
};

const visitStudy: ScreenFlow = async (app, captureState) => {
  await app.openScenario('two-weeks');
  await app.pressControl('Argomenti', 'tab');
  await captureState('topics');
  await app.pressControl(/^2\. Segnali di pericolo/);
  await captureState('topic-detail');
  await app.pressControl('Indice della lezione');
  await captureState('topic-contents');
  await app.pressLocator(app.page.getByRole('dialog').getByRole('button').nth(7));
  await captureState('topic-lesson');
  await app.pressControl('Inizia 20 domande');
  await captureState('quiz');
  await app.answerQuestion(true);
  await captureState('quiz-correct');
  await app.advanceQuiz();
  while ((await app.readCurrentQuestion()).answer) await app.answerQuizQuestion(true);
  await app.answerQuestion(false);
  await captureState('quiz-wrong');
  await app.pressControl('Leggi la regola');
  await captureState('rule');
  await app.pressControl(/^Falso: /);
  await captureState('rule-statements');
  await app.pressControl('Indietro');
  await app.pressControl('Indietro');
  await captureState('topic-detail-active-session');
  await app.pressControl('Indietro');
  await app.pressControl('Home', 'tab');
  await captureState('home');
};

const visitLookup: ScreenFlow = async (app, captureState) => {
  await app.openScenario('two-weeks');
  await app.pressControl('Argomenti', 'tab');
  await app.pressControl('Segnali', 'radio');
  await captureState('signs');
  await app.pressControl('Strada deformata');
  await captureState('sign-detail');
  await app.pressControl(/^Inizia /);
  await app.answerQuestion(false);
  await app.finishQuiz();
  await captureState('quiz-summary');
  await app.pressControl('Ripeti gli errori');
  await app.answerQuizQuestion(true);
  await captureState('quiz-summary-perfect');
  await app.pressControl('Fine');
  await app.pressControl('Indietro');
  await app.pressControl('Cerca');
  await captureState('search-empty');
  await app.enterQuery('xyz');
  await captureState('search-no-match');
  await app.enterQuery('banchina');
  await captureState('search');
  await app.pressControl('Salva la domanda');
  await app.pressControl(/^Domanda E/);
  await captureState('question');
  await app.pressControl(/banchina/i, 'link');
  await captureState('glossary');
  await app.pressDialogButton('Chiudi');
  await app.pressControl('Indietro');
  await app.pressControl('Indietro');
  await app.pressControl('Ripasso', 'tab');
  await app.pressControl(/^Salvate/, 'radio');
  await captureState('saved');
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
  await app.pressControl('Argomenti', 'tab');
  await app.pressControl(/^2\. Segnali di pericolo/);
}

const visitFailures: ScreenFlow = async (app, captureState) => {
  for (const [scenarioName, expectedText] of Object.entries(TEXTS_BY_LAUNCH_SCENARIO)) {
    await app.openScenario(scenarioName);
    await app.getText(expectedText).waitFor();
    await captureState(scenarioName);
  }
  await app.openScenario('render-error');
  await app.pressControl('Argomenti', 'tab');
  await app.pressControl('Segnali', 'radio');
  await app.pressControl('Dosso');
  await app.getText('Qualcosa è andato storto').waitFor();
  await captureState('render-error');
  await openTopicInScenario(app, 'failing-read');
  await app.getText('Lettura non riuscita').waitFor();
  await captureState('failing-read');
  for (const scenarioName of ['failing-write', 'missing-figure']) {
    await openTopicInScenario(app, scenarioName);
    await app.pressControl('Inizia 20 domande');
    await app.answerQuestion(true);
    await captureState(scenarioName);
  }
};

export const SAMPLE_FLOWS: Record<string, ScreenFlow> = {
  'first-launch': visitFirstLaunch,
  'first-step': visitFirstStep,
  guides: visitGuides,
  intersections: visitIntersections,
  tabs: visitTabs,
  settings: visitSettings,
  exam: visitExam,
  study: visitStudy,
  lookup: visitLookup,
  failures: visitFailures,
};
