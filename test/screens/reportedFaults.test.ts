import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceClock,
  blockCommit,
  createDevice,
  MINUTE_MS,
  renderApp,
  rotateDevice,
  selectValues,
  suspendApp,
} from './support/app';
import { SMALL_TOPIC } from './support/createTables';
import {
  advanceTimers,
  beginPress,
  endPress,
  getButton,
  getHeading,
  getOption,
  pressButton,
  pressDialogButton,
  pressWithoutWaiting,
  selectOption,
  waitUntilIdle,
  type ScreenElement,
} from './support/interactions';
import {
  answerExamQuestions,
  answerQuestion,
  answerQuizQuestions,
  getAnswerButton,
  getShownQuestion,
  launchIntoExam,
  launchIntoQuiz,
  listAnsweredPositions,
  SESSION_MODES,
  startExam,
  startTopicQuiz,
  submitExam,
} from './support/sessions';
import { Icon } from '../../components/Icon';
import { MOTION_DURATION_MS } from '../../constants/theme';
import { type TestDevice } from '../support/createTestDevice';

const PRESS_GUARD_MS = 300;
/** Long enough for an answer to commit and render. */
const COMMIT_DELAY_MS = 10;

function listIconNames(element: ScreenElement): string[] {
  return element.findAllByType(Icon).map((icon: ScreenElement) => icon.props.name);
}

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

describe('in an exam', () => {
  beforeEach(() => launchIntoExam(device));

  /** Returns at the moment when the second question appears. */
  async function advanceToSecondQuestion() {
    pressWithoutWaiting(getOption('Vero'));
    await advanceTimers(COMMIT_DELAY_MS);
    await advanceTimers(MOTION_DURATION_MS);
    expect(getHeading('Domanda 2 di 30')).toBeOnTheScreen();
  }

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

  test('a press held from the previous question does not answer the next one', async () => {
    pressWithoutWaiting(getOption('Vero'));
    beginPress(getOption('Falso'));
    await waitUntilIdle();
    expect(getHeading('Domanda 2 di 30')).toBeOnTheScreen();

    endPress(getOption('Falso'));
    await waitUntilIdle();
    expect(listAnsweredPositions(device)).toEqual([0]);
  });

  test('a screen reader activation, which has no press-in, answers the question', async () => {
    fireEvent.press(getOption('Vero'));
    await waitUntilIdle();
    expect(listAnsweredPositions(device)).toEqual([0]);
  });

  test('confirming the submission at the deadline shows the result', async () => {
    await pressButton('Consegna');
    jest.clearAllTimers();
    device.clock.now += 20 * MINUTE_MS;

    await pressDialogButton('Vuoi consegnare?', 'Consegna');
    expect(getHeading('Bocciato')).toBeOnTheScreen();
  });

  test('expiry during the submission counts each answer once', async () => {
    await answerQuestion(device, 'wrong');
    const releaseCommit = blockCommit(device);
    await submitExam();
    await advanceClock(device, 20 * MINUTE_MS);
    await releaseCommit();

    expect(getHeading('Bocciato')).toBeOnTheScreen();
    expect(selectValues(device, 'select times_answered from question_stats')).toEqual([1]);
  });

  test('the result marks correct and wrong answers with different icons', async () => {
    await answerExamQuestions(device, ['correct', 'wrong']);
    await submitExam();

    const [correctIcons, wrongIcons] = screen.getAllByTestId(/^correction-/).map(listIconNames);
    expect(correctIcons).toContain('checkmark');
    expect(wrongIcons).toContain('close');
    expect(wrongIcons).not.toContain('checkmark');
  });
});

describe('in a quiz', () => {
  beforeEach(() => launchIntoQuiz(device));

  /** Returns at the moment when the second question appears. */
  async function advanceToSecondQuestion() {
    await selectOption('Vero');
    pressWithoutWaiting(getButton('Avanti'));
    expect(screen.getByText('2/3')).toBeOnTheScreen();
  }

  test('a double tap does not answer the next question', async () => {
    await advanceToSecondQuestion();
    await advanceTimers(100);
    await selectOption('Vero');
    expect(listAnsweredPositions(device)).toEqual([0]);
  });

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

  test('the second tap of a double tap does not close the rule', async () => {
    await answerQuestion(device, 'correct');
    pressWithoutWaiting(getButton('Leggi la regola'));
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

  test('an ignored press does not extend the guard for a fast user', async () => {
    await advanceToSecondQuestion();
    await advanceTimers(PRESS_GUARD_MS - 50);
    pressWithoutWaiting(getOption('Vero'));
    await advanceTimers(50);
    expect(listAnsweredPositions(device)).toEqual([0]);

    await selectOption('Vero');
    expect(listAnsweredPositions(device)).toEqual([0, 1]);
  });

  test('a press held since the question appeared does not answer it', async () => {
    await advanceToSecondQuestion();
    beginPress(getOption('Falso'));
    await waitUntilIdle();

    endPress(getOption('Falso'));
    await waitUntilIdle();
    expect(listAnsweredPositions(device)).toEqual([0]);
  });

  test('feedback marks the correct and the wrong answer with different icons', async () => {
    await answerQuestion(device, 'wrong');
    expect(listIconNames(getAnswerButton(device, 'correct'))).toEqual(['checkmark']);
    expect(listIconNames(getAnswerButton(device, 'wrong'))).toEqual(['close']);
  });

  test.each([
    ['correct', 'Giusto'],
    ['wrong', 'Sbagliato'],
  ] as const)('feedback on a %s answer shows and announces "%s"', async (outcome, expectedWord) => {
    await answerQuestion(device, outcome);
    expect(getHeading(expectedWord)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(expectedWord),
    );
  });
});

describe.each(SESSION_MODES)('on the second question of $mode', ({ launchIntoSession, answerQuestions }) => {
  beforeEach(async () => {
    await launchIntoSession(device);
    await answerQuestions(device, ['correct']);
  });

  test.each([
    ['backgrounding', () => suspendApp(device, MINUTE_MS)],
    ['rotation', rotateDevice],
  ])('%s does not restart the session', async (_name, interruptSession) => {
    const statement = screen.getByText(getShownQuestion(device).text);
    await interruptSession();

    expect(statement).toBeOnTheScreen();
    await selectOption('Vero');
    expect(listAnsweredPositions(device)).toEqual([0, 1]);
  });
});

test('a double tap on "Simulazione esame" opens one exam', async () => {
  await renderApp(device);
  pressWithoutWaiting(getButton('Simulazione esame'));
  await startExam();
  expect(screen.getAllByRole('timer', { includeHiddenElements: true })).toHaveLength(1);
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
