import { fireEvent, screen } from '@testing-library/react-native';

import { blockCommit, createDevice, renderApp, selectValues } from './support/app';
import { SMALL_TOPIC } from './support/createTables';
import {
  advancePastPressGuard,
  advanceTimers,
  beginPress,
  endPress,
  getButton,
  getHeading,
  getOption,
  getTab,
  pressButton,
  pressFirstOfDoubleTap,
  pressWithoutWaiting,
  selectOption,
} from './support/interactions';
import {
  answerQuestion,
  answerQuizQuestions,
  getAnswerButton,
  launchIntoExam,
  launchIntoQuiz,
  listAnsweredPositions,
  startExam,
  startTopicQuiz,
  submitExam,
} from './support/sessions';
import { MOTION_DURATION_MS } from '../../constants/theme';
import { createMemoryPreferenceStore } from '../../dev/stand-ins/createMemoryPreferenceStore';
import type { TestDevice } from '../support/createTestDevice';

const PRESS_GUARD_MS = 300;
/** Long enough for an answer to commit and render. */
const COMMIT_DELAY_MS = 10;

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

/** Returns at the moment when the second question appears. */
async function advanceExam() {
  pressWithoutWaiting(getOption('Vero'));
  await advanceTimers(COMMIT_DELAY_MS);
  await advanceTimers(MOTION_DURATION_MS);
  expect(getHeading('Domanda 2 di 30')).toBeOnTheScreen();
}

/** Returns at the moment when the second question appears. */
async function advanceQuiz() {
  await selectOption('Vero');
  pressWithoutWaiting(getButton('Avanti'));
  expect(screen.getByText('2/3')).toBeOnTheScreen();
}

describe.each([
  ['an exam', launchIntoExam, advanceExam],
  ['a quiz', launchIntoQuiz, advanceQuiz],
])('when the next question of %s appears', (_mode, launchIntoSession, advanceToSecondQuestion) => {
  beforeEach(() => launchIntoSession(device));

  test('a double tap does not answer the next question', async () => {
    await advanceToSecondQuestion();
    await advanceTimers(100);
    await selectOption('Vero');
    expect(listAnsweredPositions(device)).toEqual([0]);
  });

  test('an ignored press does not extend the guard for a fast user', async () => {
    await advanceToSecondQuestion();
    await advanceTimers(PRESS_GUARD_MS - 50);
    pressWithoutWaiting(getOption('Vero'));
    await advanceTimers(50);
    expect(listAnsweredPositions(device)).toEqual([0]);

    await selectOption('Vero');
    expect(listAnsweredPositions(device)).toEqual([0, 1]);
  });
});

describe('in an exam', () => {
  beforeEach(() => launchIntoExam(device));

  test('a press held from the previous question does not answer the next one', async () => {
    pressWithoutWaiting(getOption('Vero'));
    beginPress(getOption('Falso'));
    await advancePastPressGuard();
    expect(getHeading('Domanda 2 di 30')).toBeOnTheScreen();

    endPress(getOption('Falso'));
    await advancePastPressGuard();
    expect(listAnsweredPositions(device)).toEqual([0]);
  });

  test('a screen reader activation, which has no press-in, answers the question', async () => {
    fireEvent.press(getOption('Vero'));
    await advancePastPressGuard();
    expect(listAnsweredPositions(device)).toEqual([0]);
  });
});

describe('in a quiz', () => {
  beforeEach(() => launchIntoQuiz(device));

  test('a double tap does not skip the feedback', async () => {
    pressWithoutWaiting(getAnswerButton(device, 'wrong'));
    await advanceTimers(100);
    expect(getButton('Avanti')).toBeEnabled();

    await pressButton('Avanti');
    expect(getHeading('Sbagliato')).toBeOnTheScreen();
  });

  test('a double tap does not close the summary', async () => {
    await answerQuizQuestions(device, ['correct', 'correct']);
    await answerQuestion(device, 'correct');
    pressWithoutWaiting(getButton('Riepilogo'));
    await advanceTimers(100);

    await pressButton('Fine');
    expect(getHeading('Tutte giuste!')).toBeOnTheScreen();
  });

  test('a double tap on the X of a sheet does not answer the question below it', async () => {
    fireEvent.press(screen.getByRole('link'));
    await advancePastPressGuard();
    await pressFirstOfDoubleTap(getButton('Chiudi'));

    await selectOption('Falso');
    expect(listAnsweredPositions(device)).toEqual([]);
  });

  test('a double tap on the X of the figure viewer does not leave the quiz', async () => {
    await pressButton('Ingrandisci la figura');
    await pressFirstOfDoubleTap(getButton('Chiudi'));

    await pressButton('Indietro');
    expect(getOption('Vero')).toBeOnTheScreen();
  });

  test('a double tap on a glossary word does not close its sheet', async () => {
    fireEvent.press(screen.getByRole('link'));
    await advanceTimers(100);

    fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
    expect(getButton('Chiudi')).toBeOnTheScreen();
  });

  test('two presses during a slow write count as the first answer only', async () => {
    const releaseCommit = blockCommit(device);
    await answerQuestion(device, 'wrong');
    await answerQuestion(device, 'correct');
    await releaseCommit();

    expect(getHeading('Sbagliato')).toBeOnTheScreen();
    expect(selectValues(device, 'select times_answered from question_stats')).toEqual([1]);
    expect(device.dependencies.playAnswerHaptic).toHaveBeenCalledTimes(1);
  });

  test('a press held since the question appeared does not answer it', async () => {
    await advanceQuiz();
    beginPress(getOption('Falso'));
    await advancePastPressGuard();

    endPress(getOption('Falso'));
    await advancePastPressGuard();
    expect(listAnsweredPositions(device)).toEqual([0]);
  });
});

test('a double tap on "Simulazione esame" opens one exam', async () => {
  await renderApp(device);
  pressWithoutWaiting(getButton('Simulazione esame'));
  await startExam();
  expect(screen.getAllByRole('timer', { includeHiddenElements: true })).toHaveLength(1);
});

describe('the control of Home below a double tap does not fire', () => {
  async function openWelcome() {
    device.dependencies.preferenceStore = createMemoryPreferenceStore();
    await renderApp(device);
  }

  async function openResult() {
    await launchIntoExam(device);
    await submitExam();
  }

  async function openAbandonDialog() {
    await launchIntoExam(device);
    await pressButton('Esci dall’esame');
  }

  test.each([
    ['Continua', openWelcome],
    ['Home', openResult],
    ['Esci', openAbandonDialog],
  ])('on "%s"', async (label, openScreen) => {
    await openScreen();
    await pressFirstOfDoubleTap(getButton(label));

    await pressButton(/^Ripasso errori/);
    expect(getTab('Home')).toBeSelected();
  });
});

test('a double tap on "Fine" does not start another quiz', async () => {
  await renderApp(device);
  await startTopicQuiz(SMALL_TOPIC);
  await answerQuizQuestions(device, ['correct', 'correct', 'correct']);
  pressWithoutWaiting(getButton('Fine'));
  await advanceTimers(100);

  await pressButton(/^Inizia/);
  expect(selectValues(device, 'select state from sessions')).toEqual(['submitted']);
});

test('"Home" during the write of "Nuovo esame" keeps the tabs below the exam', async () => {
  await launchIntoExam(device);
  await submitExam();
  const releaseCommit = blockCommit(device);
  await pressButton('Nuovo esame');
  await pressButton('Home');
  await releaseCommit();

  expect(screen.getByText('Trenta', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(getHeading('Domanda 1 di 30')).toBeOnTheScreen();
});
