import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { advanceClock, createDevice, renderApp, restartApp, SECOND_MS } from './support/app';
import { createTables } from './support/createTables';
import { listCurrentScreenImageUris } from './support/figures';
import {
  advancePastPressGuard,
  listLabels,
  openTab,
  pressButton,
  pressElement,
  selectOption,
  type ScreenElement,
} from './support/interactions';
import {
  answerQuestion,
  getShownQuestion,
  launchIntoExam,
  SESSION_MODES,
  startExam,
  submitExam,
} from './support/sessions';
import { storeExam } from './support/storedProgress';
import { EXAM_HISTORY_PAGE_SIZE } from '../../services/progressService';
import type { TestDevice } from '../support/createTestDevice';

/** Returns the host elements that `action` re-renders: each render gives an element a new props object. */
async function listRerenderedElements(action: () => Promise<unknown>): Promise<ScreenElement[]> {
  const listHostElements = (): ScreenElement[] =>
    screen.UNSAFE_root.findAll((element: ScreenElement) => typeof element.type === 'string');
  const previousProps = new Set(listHostElements().map((element) => element.props));
  await action();
  return listHostElements().filter((element) => !previousProps.has(element.props));
}

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

test('a warm launch does not load the bundled tables', async () => {
  device = await createDevice(createTables());
  const loadTablesSpy = jest.spyOn(device.dependencies.content, 'loadTables');
  await renderApp(device);
  expect(loadTablesSpy).toHaveBeenCalledTimes(1);

  await restartApp(device);
  await startExam();
  expect(loadTablesSpy).toHaveBeenCalledTimes(1);
});

test('a timer tick re-renders only the timer', async () => {
  await launchIntoExam(device);
  const [outermostElement, ...otherElements] = await listRerenderedElements(() =>
    advanceClock(device, SECOND_MS),
  );

  expect(outermostElement).toHaveAccessibleName('Tempo rimasto 19:59');
  for (const element of otherElements) expect(outermostElement).toContainElement(element);
});

test('an exam answer re-renders only the two position chips that change', async () => {
  await launchIntoExam(device);
  const labels = listLabels(await listRerenderedElements(() => selectOption('Vero')));

  expect(labels.filter((label) => /^Domanda \d+,/.test(label))).toEqual([
    'Domanda 1, con risposta',
    'Domanda 2, senza risposta',
  ]);
});

test.each([
  ['an exam', /^Simulazione esame/],
  ['a quiz', /^Quiz mirato/],
])('an answer in %s runs its transaction and no query for a hidden tab', async (_mode, startLabel) => {
  await storeExam(device, ['wrong']);
  await renderApp(device);
  for (const tabName of ['Argomenti', 'Ripasso', 'Statistiche', 'Home']) await openTab(tabName);
  await pressButton(startLabel);
  const statements: string[] = [];
  device.setInterceptor((sql) => void statements.push(sql));

  await answerQuestion(device, 'wrong');

  expect(statements[0]).toMatch(/^begin/);
  expect(statements.slice(statements.indexOf('commit'))).toEqual(['commit']);
});

test('returning to Stats after an exam reads one page of the history, however many were loaded', async () => {
  for (let index = 0; index <= EXAM_HISTORY_PAGE_SIZE; index += 1) await storeExam(device, []);
  await renderApp(device);
  const pageStatements: string[] = [];
  await openTab('Statistiche');
  device.setInterceptor((sql) => void (sql.includes('"sequence" < ?') && pageStatements.push(sql)));
  await selectOption('Storico esami');
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await advancePastPressGuard();
  expect(pageStatements).toHaveLength(2);

  await pressElement(screen.getAllByRole('button', { name: /^Bocciato/ })[0]);
  await pressButton('Nuovo esame');
  await submitExam();
  await pressButton('Home');
  await openTab('Statistiche');

  // Home's overview reads its five verdicts with the same statement.
  expect(pageStatements).toHaveLength(2 + 1 + 1);
});

test.each(SESSION_MODES)(
  'the next figure of $mode is mounted before it is shown',
  async ({ launchIntoSession, answerQuestions }) => {
    await launchIntoSession(device);
    const mountedUris = listCurrentScreenImageUris();
    const [firstQuestion] = await answerQuestions(device, ['correct']);

    expect(mountedUris.filter((uri) => uri.startsWith('full/'))).toEqual([
      `full/${firstQuestion!.id}.webp`,
      `full/${getShownQuestion(device).id}.webp`,
    ]);
  },
);
