import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceClock, createDevice, MINUTE_MS, renderApp, selectValues } from './support/app';
import {
  advanceTimers,
  getButton,
  getHeading,
  getOption,
  openTab,
  pressButton,
  pressDialogButton,
  pressWithoutWaiting,
  waitUntilIdle,
} from './support/interactions';
import { getShownQuestion, listAnsweredPositions, startExam, submitExam } from './support/sessions';
import { failStatement } from '../../dev/stand-ins/interceptStatements';
import { type TestDevice } from '../support/createTestDevice';

const DRAW_STATEMENT = /^select "question_id" from "session_items"/;

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

function queryDraftStatement() {
  return screen.queryByTestId(/^statement-/, { includeHiddenElements: true });
}

function listStoredQuestionIds(sequence: number) {
  return selectValues(
    device,
    `select question_id from session_items
     where session_id = (select id from sessions where sequence = ${sequence}) order by position`,
  );
}

describe('before the exam starts, the draft', () => {
  beforeEach(async () => {
    await device.dependencies.preferenceStore.setItem('readsAutomatically', 'true');
    await renderApp(device);
  });

  test('is mounted and hidden', () => {
    expect(queryDraftStatement()).not.toBeNull();
    expect(screen.queryByTestId(/^statement-/)).toBeNull();
  });

  test('stores no session', () => {
    expect(selectValues(device, 'select id from sessions')).toEqual([]);
  });

  test('is neither spoken nor announced', () => {
    expect(device.speech.speak).not.toHaveBeenCalled();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

describe('an exam that starts from a draft', () => {
  beforeEach(() => renderApp(device));

  test('shows the statement that was already mounted', async () => {
    const draftStatement = queryDraftStatement();
    await startExam();
    expect(screen.getByTestId(/^statement-/) === draftStatement).toBe(true);
  });

  test('neither draws nor loads questions, also after unused queries have expired', async () => {
    await waitUntilIdle();
    await act(() => jest.advanceTimersByTimeAsync(10 * MINUTE_MS));
    const statements: string[] = [];
    device.setInterceptor((sql) => void statements.push(sql));
    await startExam();
    expect(statements).toContain('commit');
    expect(statements.filter((sql) => /from "(session_items|questions)"/.test(sql))).toEqual([]);
  });

  test('has its whole duration, however old the draft is', async () => {
    await advanceClock(device, 60 * MINUTE_MS);
    await startExam();
    expect(screen.getByRole('timer', { name: 'Tempo rimasto 20:00' })).toBeOnTheScreen();
  });

  test('ignores the second tap of a double tap', async () => {
    pressWithoutWaiting(getButton('Simulazione esame'));
    await advanceTimers(100);
    pressWithoutWaiting(getOption('Vero'));
    await waitUntilIdle();
    expect(listAnsweredPositions(device)).toEqual([]);
  });

  test('stays hidden if its write fails, and opens at the next attempt', async () => {
    device.setInterceptor(failStatement(/^commit/));
    await startExam();
    expect(screen.queryByRole('timer')).toBeNull();

    await startExam();
    expect(getShownQuestion(device).id).toBe(listStoredQuestionIds(1)[0]);
  });

  test('is followed, once submitted, by an exam that avoids its questions', async () => {
    await startExam();
    await submitExam();
    await pressButton('Nuovo esame');

    const previousIds = listStoredQuestionIds(1);
    // Five topics give two of their three questions to each exam, so they repeat one each.
    expect(listStoredQuestionIds(2).filter((id) => previousIds.includes(id))).toHaveLength(5);
  });

  test('is followed, once abandoned, by a different exam', async () => {
    await startExam();
    await pressButton('Esci dall’esame');
    await pressDialogButton('Vuoi uscire dall’esame?', 'Esci');
    await startExam();

    expect(listStoredQuestionIds(2)).toHaveLength(30);
    expect(listStoredQuestionIds(2)).not.toEqual(listStoredQuestionIds(1));
  });
});

test('an exam starts when the draft could not be drawn', async () => {
  device.setInterceptor(failStatement(DRAW_STATEMENT));
  await renderApp(device);
  expect(queryDraftStatement()).toBeNull();

  await startExam();
  expect(getHeading('Domanda 1 di 30')).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('a draft with audio follows automatic reading changed to %s', async (isEnabled, expectedCallCount) => {
  await device.dependencies.preferenceStore.setItem('hasExtraTime', 'true');
  await device.dependencies.preferenceStore.setItem('readsAutomatically', String(!isEnabled));
  await renderApp(device);
  await openTab('Impostazioni');
  fireEvent(screen.getByLabelText('Lettura automatica'), 'valueChange', isEnabled);
  await openTab('Home');
  await startExam();
  expect(device.speech.speak).toHaveBeenCalledTimes(expectedCallCount);
});
