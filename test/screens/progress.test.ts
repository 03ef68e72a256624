import { screen } from '@testing-library/react-native';

import { blockCommit, createDevice, renderApp, restartApp, selectValues, suspendApp } from './support/app';
import { SMALL_TOPIC } from './support/createTables';
import {
  advanceTimers,
  getButton,
  getHeading,
  getOption,
  listLabels,
  openTab,
  pressButton,
  pressDialogButton,
  pressWithoutWaiting,
  selectOption,
} from './support/interactions';
import {
  answerQuestion,
  launchIntoQuiz,
  leaveTopicQuiz,
  startExam,
  startTopicQuiz,
  submitExam,
} from './support/sessions';
import { createOutcomes, storeExam, storeTopicSession } from './support/storedProgress';
import { failStatement } from '../../dev/stand-ins/interceptStatements';
import { DAY_MS } from '../../domain/localDay';
import { createContentSource, type TestDevice } from '../support/createTestDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

describe('counts are not stale', () => {
  async function missOneExamQuestion() {
    await startExam();
    await answerQuestion(device, 'wrong');
    await submitExam();
  }

  async function missOneQuizQuestion() {
    await pressButton(/^Quiz mirato/);
    await answerQuestion(device, 'wrong');
  }

  test.each([
    ['an exam', missOneExamQuestion],
    ['a quiz', missOneQuizQuestion],
  ])('on tabs that were opened before %s', async (_mode, missOneQuestion) => {
    await renderApp(device);
    for (const tabName of ['Ripasso', 'Statistiche', 'Home']) await openTab(tabName);
    await missOneQuestion();
    await pressButton('Indietro');

    expect(screen.getByText('1 da ripassare')).toBeOnTheScreen();
    await openTab('Ripasso');
    expect(getHeading('1 domanda da ripassare')).toBeOnTheScreen();
    await openTab('Statistiche');
    expect(getButton(/viste · 1 errore su 1 risposta, 0%$/)).toBeOnTheScreen();
  });

  test('on the topics list after a topic quiz', async () => {
    await renderApp(device);
    await startTopicQuiz(SMALL_TOPIC);
    await answerQuestion(device, 'correct');
    await leaveTopicQuiz();
    expect(getButton('3. Tema 3, 3 domande · 0/1 passi, 100% su 1 risposta')).toBeOnTheScreen();
  });

  test('when an answer commits after the quiz has closed', async () => {
    await launchIntoQuiz(device);
    const releaseCommit = blockCommit(device);
    await answerQuestion(device, 'wrong');
    await pressButton('Indietro');
    await releaseCommit();
    expect(screen.getByText('1 da ripassare')).toBeOnTheScreen();
  });
});

describe('exam history', () => {
  let passedExamQuestionIds: string[];

  beforeEach(async () => {
    passedExamQuestionIds = await storeExam(device, createOutcomes({ correctCount: 28, wrongCount: 2 }));
    await storeExam(device, createOutcomes({ correctCount: 25 }));
  });

  async function openHistory() {
    await renderApp(device);
    await openTab('Statistiche');
    await selectOption('Storico esami');
  }

  test('Home shows it as five dots, oldest first', async () => {
    await renderApp(device);
    expect(listLabels(screen.getAllByLabelText(/^Simulazione (superata|non superata|da fare)$/))).toEqual([
      'Simulazione superata',
      'Simulazione non superata',
      ...Array(3).fill('Simulazione da fare'),
    ]);
  });

  test('Stats lists it newest first', async () => {
    await openHistory();
    expect(listLabels(screen.getAllByRole('button', { name: /^(Promosso|Bocciato)/ }))).toEqual([
      expect.stringMatching(/^Bocciato · 5 errori, \d gen 2027/),
      expect.stringMatching(/^Promosso · 2 errori, \d gen 2027/),
    ]);
  });

  test('a row reopens its result, and back returns to the history', async () => {
    await openHistory();
    await pressButton(/^Promosso/);
    expect(screen.getByText('2/3 errori')).toBeOnTheScreen();

    await pressButton('Indietro');
    expect(getOption('Storico esami')).toBeChecked();
  });

  test('a result with a withdrawn question opens and keeps its score', async () => {
    const questions = device.tables.questions.filter(({ id }) => id !== passedExamQuestionIds[0]);
    device.dependencies.content = createContentSource({ ...device.tables, questions }, { contentVersion: 2 });
    await openHistory();
    await pressButton(/^Promosso/);

    expect(screen.getByText('2/3 errori')).toBeOnTheScreen();
    expect(screen.getByText('Questa domanda non fa più parte del listato.')).toBeOnTheScreen();
  });
});

describe('the pass estimate', () => {
  async function storeAnswersInEveryTopic(weakTopicNumbers: number[]) {
    for (const { number, questionCount } of device.tables.topics) {
      const outcome = weakTopicNumbers.includes(number) ? 'wrong' : 'correct';
      await storeTopicSession(device, number, Array(questionCount).fill(outcome));
    }
  }

  test('says what is still needed, not a percentage, after one answer', async () => {
    await storeTopicSession(device, SMALL_TOPIC, ['wrong']);
    await renderApp(device);
    await pressButton(/Per la stima/);

    expect(screen.getByText(/^Per la stima rispondi ancora a \d+ domande/)).toBeOnTheScreen();
    expect(screen.queryByText(/^\d+%$/)).toBeNull();
  });

  test('stays below 100% when every answer is correct', async () => {
    await storeAnswersInEveryTopic([]);
    await renderApp(device);
    expect(getButton(/Probabilità stimata di superare l’esame: [1-9]\d%/)).toBeOnTheScreen();
  });

  test('comes with the expected errors per exam', async () => {
    await storeAnswersInEveryTopic([4, 5, 6]);
    await renderApp(device);
    expect(screen.getByText(/^Circa \d errori a esame/)).toBeOnTheScreen();
  });

  test('is the same after 180 days in the background as after a restart', async () => {
    await storeAnswersInEveryTopic([]);
    await renderApp(device);
    const readEstimate = () => listLabels([getButton(/Probabilità stimata/)]);
    const initialEstimate = readEstimate();
    await suspendApp(device, 180 * DAY_MS);
    const resumedEstimate = readEstimate();
    await restartApp(device);

    expect(resumedEstimate).not.toEqual(initialEstimate);
    expect(resumedEstimate).toEqual(readEstimate());
  });

  test('gives the reason for each topic at risk', async () => {
    await storeAnswersInEveryTopic([2, 5]);
    await renderApp(device);
    await pressButton(/Probabilità stimata/);

    expect(listLabels(screen.getAllByRole('button', { name: /^Tema/ }))).toEqual([
      'Tema 2, Da rinforzare: 0% corrette',
      'Tema 5, 3 regole da ricontrollare',
      'Tema 3, Solo 3 risposte finora',
    ]);
  });

  test('a topic at risk opens its lesson', async () => {
    await storeAnswersInEveryTopic([5]);
    await renderApp(device);
    await pressButton(/Probabilità stimata/);
    await pressButton(/^Tema 5/);
    expect(screen.getByText('Lezione 5')).toBeOnTheScreen();
  });
});

test('"Quiz mirato" starts a study session of 20 questions with one tap at the first launch', async () => {
  await renderApp(device);
  await pressButton(/^Quiz mirato/);
  await answerQuestion(device, 'correct');

  expect(screen.getByText('1/20')).toBeOnTheScreen();
  expect(getHeading('Giusto')).toBeOnTheScreen();
});

describe('reset keeps the progress', () => {
  beforeEach(async () => {
    await storeTopicSession(device, SMALL_TOPIC, ['wrong']);
    await renderApp(device);
    await openTab('Impostazioni');
    await pressButton('Azzera progressi');
  });

  test('when the second confirmation is cancelled', async () => {
    await pressButton('Continua');
    await pressDialogButton('Confermi davvero?', 'Annulla');
    expect(selectValues(device, 'select count(*) from question_stats')).toEqual([1]);
  });

  test('when a double tap reaches both confirmations', async () => {
    pressWithoutWaiting(getButton('Continua'));
    await advanceTimers(100);
    await pressButton('Azzera');
    expect(selectValues(device, 'select count(*) from question_stats')).toEqual([1]);
  });

  test('when its write fails, and reports the failure', async () => {
    device.setInterceptor(failStatement(/^commit/));
    await pressButton('Continua');
    await pressButton('Azzera');

    expect(screen.getByText(/^Non è stato possibile salvare/)).toBeOnTheScreen();
    expect(screen.queryByText('Progressi azzerati')).toBeNull();
    expect(selectValues(device, 'select count(*) from question_stats')).toEqual([1]);
  });
});
