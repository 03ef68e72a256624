import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  blockCommit,
  createDevice,
  MINUTE_MS,
  rotateDevice,
  selectValues,
  suspendApp,
} from './support/app';
import { getHeading, pressButton, pressDialogButton, selectOption } from './support/interactions';
import {
  answerQuestion,
  getShownQuestion,
  launchIntoExam,
  listAnsweredPositions,
  SESSION_MODES,
  submitExam,
} from './support/sessions';
import type { TestDevice } from '../support/createTestDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

describe('at the deadline of an exam', () => {
  beforeEach(() => launchIntoExam(device));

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
