import { screen } from '@testing-library/react-native';

import { blockCommit, createDevice, renderApp } from './support/app';
import { SMALL_TOPIC } from './support/createTables';
import {
  advancePastPressGuard,
  getButton,
  getHeading,
  getTab,
  openTab,
  pressButton,
  pressWithoutWaiting,
  selectOption,
} from './support/interactions';
import { answerQuestion, launchIntoExam, launchIntoQuiz, startExam } from './support/sessions';
import { storeTopicSession } from './support/storedProgress';
import type { TestDevice } from '../support/createTestDevice';

const WRITE_ERROR = /^Non è stato possibile salvare/;
const DELETE_SESSIONS = 'delete from session_items; delete from sessions';

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

test.each([
  ['Quiz mirato', 'Continua'],
  ['Continua', 'Quiz mirato'],
])('"%s" and "%s" together open one session, which accepts answers', async (...labels) => {
  await storeTopicSession(device, SMALL_TOPIC, []);
  await renderApp(device);
  labels.map((label) => getButton(new RegExp(`^${label}`))).forEach(pressWithoutWaiting);
  await advancePastPressGuard();
  await answerQuestion(device, 'correct');

  expect(screen.getAllByTestId(/^statement-/, { includeHiddenElements: true })).toHaveLength(1);
  expect(getHeading('Giusto')).toBeOnTheScreen();
});

test('a reset that follows a slow start closes the exam', async () => {
  await renderApp(device);
  const releaseCommit = blockCommit(device);
  await startExam();
  await openTab('Impostazioni');
  await pressButton('Azzera progressi');
  await pressButton('Continua');
  await pressButton('Azzera');
  await releaseCommit();

  expect(screen.queryByRole('timer', { includeHiddenElements: true })).toBeNull();
  expect(getTab('Home')).toBeSelected();
});

test('an answer in an exam that is gone returns Home without a write error', async () => {
  await launchIntoExam(device);
  device.sqlite.run(DELETE_SESSIONS);
  await selectOption('Vero');

  expect(getTab('Home')).toBeSelected();
  expect(screen.queryByText(WRITE_ERROR)).toBeNull();
});

test.each([
  ['is gone', DELETE_SESSIONS],
  ['has ended', "update sessions set state = 'abandoned'"],
])('an answer in a quiz that %s says so, without a write error', async (_state, sql) => {
  await launchIntoQuiz(device);
  device.sqlite.run(sql);
  await selectOption('Vero');

  expect(getHeading('Questo quiz è chiuso')).toBeOnTheScreen();
  expect(screen.queryByText(WRITE_ERROR)).toBeNull();
});
