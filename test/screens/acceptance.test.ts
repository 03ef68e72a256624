import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  advanceClock,
  createDevice,
  launchOnNewDevice,
  MINUTE_MS,
  renderApp,
  resetProgress,
  restartApp,
  selectValues,
  suspendApp,
} from './support/app';
import { createTables, LARGE_TOPIC, MEDIUM_TOPIC, SMALL_TOPIC } from './support/createTables';
import { getFigureTransform, listImageUris, openFigureViewer, pinchFigure } from './support/figures';
import {
  getButton,
  getHeading,
  getOption,
  listLabels,
  openTab,
  pressButton,
  selectOption,
  showAllRows,
} from './support/interactions';
import {
  answerExamQuestions,
  answerQuestion,
  answerQuizQuestions,
  getAnswerLabel,
  leaveTopicQuiz,
  openTopic,
  startExam,
  startTopicQuiz,
  submitExam,
} from './support/sessions';
import { createOutcomes, storeExam, storeTopicSession } from './support/storedProgress';
import { lightColors } from '../../constants/theme';
import { createMemoryPreferenceStore } from '../../dev/stand-ins/createMemoryPreferenceStore';
import { createContentSource, type TestDevice } from '../support/createTestDevice';

test('acceptance check 1: empty stats', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('The device is offline.'));
  const device = await createDevice(createTables());
  device.dependencies.preferenceStore = createMemoryPreferenceStore();
  await renderApp(device);

  await pressButton('Continua');
  expect(getButton('Simulazione esame')).toBeEnabled();
  await openTab('Statistiche');

  expect(getHeading('Nessun dato: inizia un quiz')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

describe('acceptance check 2: exam format', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await launchOnNewDevice();
    await startExam();
  });

  test('has 30 distinct questions', () => {
    expect(getHeading('Domanda 1 di 30')).toBeOnTheScreen();
    expect(selectValues(device, 'select count(distinct question_id) from session_items')).toEqual([30]);
  });

  test('the timer starts at 20:00', () => {
    expect(screen.getByRole('timer', { name: 'Tempo rimasto 20:00' })).toBeOnTheScreen();
  });

  test('an answer gets no feedback', async () => {
    await answerQuestion(device, 'wrong');
    await pressButton('Domanda precedente');
    expect(screen.queryByText(/Giusto|Sbagliato|corretta/i)).toBeNull();
    expect(device.dependencies.playAnswerHaptic).not.toHaveBeenCalled();
  });
});

test('acceptance check 3: pass at 3 errors', async () => {
  const device = await launchOnNewDevice();
  await startExam();
  const questions = await answerExamQuestions(device, createOutcomes({ correctCount: 27, wrongCount: 3 }));
  await submitExam();
  await showAllRows();

  expect(getHeading('Promosso')).toBeOnTheScreen();
  expect(screen.getByText('3/3 errori')).toBeOnTheScreen();
  const cards = screen.getAllByTestId(/^correction-/);
  expect(cards).toHaveLength(30);
  questions.forEach(({ id, text, answer }, position) => {
    const card = within(cards[position]!);
    expect(card.getByText(text)).toBeOnTheScreen();
    expect(card.getByText(`La tua: ${getAnswerLabel(position < 27 ? answer : !answer)}`)).toBeOnTheScreen();
    expect(card.queryAllByText(`Corretta: ${getAnswerLabel(answer)}`)).toHaveLength(position < 27 ? 0 : 1);
    expect(listImageUris(cards[position])).toEqual([`thumbnail/${id}.webp`]);
  });
});

test('acceptance check 4: unanswered counts wrong', async () => {
  const device = await launchOnNewDevice();
  await startExam();
  await answerExamQuestions(device, createOutcomes({ correctCount: 26 }));
  await submitExam();

  expect(getHeading('Bocciato')).toBeOnTheScreen();
  expect(screen.getByText('4 errori (massimo 3)')).toBeOnTheScreen();
});

test('acceptance check 5: background expiry', async () => {
  const device = await launchOnNewDevice();
  await startExam();
  await advanceClock(device, 19 * MINUTE_MS);
  expect(screen.getByRole('timer', { name: 'Tempo rimasto 01:00' })).toBeOnTheScreen();

  await suspendApp(device, 2 * MINUTE_MS);

  expect(getHeading('Bocciato')).toBeOnTheScreen();
  expect(selectValues(device, 'select state from sessions')).toEqual(['submitted']);
});

test('acceptance check 6: immediate feedback', async () => {
  const device = await launchOnNewDevice();
  await openTopic(LARGE_TOPIC);
  await selectOption('10');
  await pressButton('Inizia 10 domande');

  const { answer } = await answerQuestion(device, 'wrong');

  expect(getHeading('Sbagliato')).toHaveStyle({ color: lightColors.error });
  expect(screen.getByText(`Risposta corretta: ${getAnswerLabel(answer)}`)).toBeOnTheScreen();
  await leaveTopicQuiz();
  await openTab('Ripasso');
  expect(getHeading('1 domanda da ripassare')).toBeOnTheScreen();
});

test('acceptance check 7: leaving review', async () => {
  const device = await createDevice();
  await storeTopicSession(device, SMALL_TOPIC, ['wrong']);
  await renderApp(device);
  await openTab('Ripasso');

  await pressButton('Inizia 1 domanda');
  await answerQuizQuestions(device, ['correct']);
  await pressButton('Fine');
  expect(getHeading('1 domanda da ripassare')).toBeOnTheScreen();

  await pressButton('Inizia 1 domanda');
  await answerQuizQuestions(device, ['correct']);
  await pressButton('Fine');
  expect(getHeading('Nessun errore da ripassare')).toBeOnTheScreen();
});

test('acceptance check 8: whole-topic size', async () => {
  const device = await launchOnNewDevice();
  await openTopic(LARGE_TOPIC);

  await selectOption(/^Tutto/);
  await pressButton('Inizia 45 domande');

  expect(screen.getByText('1/45')).toBeOnTheScreen();
  expect(selectValues(device, 'select count(distinct question_id) from session_items')).toEqual([45]);
});

test('acceptance check 9: per-topic stats', async () => {
  const device = await launchOnNewDevice();
  await startTopicQuiz(LARGE_TOPIC);
  await answerQuizQuestions(device, ['correct', 'correct', 'wrong']);
  await leaveTopicQuiz();
  await startTopicQuiz(MEDIUM_TOPIC);
  await answerQuizQuestions(device, ['correct', 'wrong']);
  await leaveTopicQuiz();

  await openTab('Statistiche');

  expect(listLabels(screen.getAllByRole('button', { name: /^Tema/ })).slice(0, 3)).toEqual([
    'Tema 2, 2 di 20 viste · 1 errore su 2 risposte, 50%',
    'Tema 1, 3 di 45 viste · 1 errore su 3 risposte, 66%',
    'Tema 3, 0 di 3 viste · 0 errori, —',
  ]);
});

test('acceptance check 10: figure zoom', async () => {
  await launchOnNewDevice();
  await startExam();
  await openFigureViewer();
  expect(getHeading('Figura')).toBeOnTheScreen();

  await pinchFigure(3);
  expect(getFigureTransform().scale).toBe(3);
  await pinchFigure(3);
  expect(getFigureTransform().scale).toBe(4);
});

describe('acceptance check 11: reset', () => {
  test.each([
    ['Statistiche', 'Nessun dato: inizia un quiz'],
    ['Ripasso', 'Nessun errore da ripassare'],
    ['Home', 'Ancora nessuna simulazione'],
  ])('empties the tab "%s"', async (tabName, emptyText) => {
    const device = await createDevice();
    await storeExam(device, ['wrong']);
    await renderApp(device);
    await openTab(tabName);
    expect(screen.queryByText(emptyText)).toBeNull();

    await resetProgress();
    await openTab(tabName);
    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  });

  test('keeps the study category', async () => {
    const device = await launchOnNewDevice();
    await openTab('Impostazioni');
    await selectOption('A2');
    await resetProgress();
    await restartApp(device);
    await openTab('Impostazioni');
    expect(getOption('A2')).toHaveProp(
      'accessibilityState',
      expect.objectContaining(Platform.OS === 'ios' ? { selected: true } : { checked: true }),
    );
  });
});

test('acceptance check 12: settings content', async () => {
  const device = await createDevice();
  device.dependencies.content = createContentSource(device.tables, { listVersion: '2025-04-23' });
  await renderApp(device);

  await openTab('Impostazioni');

  expect(getButton(/^Fonte dei contenuti.*23 aprile 2025.*2025-04-23/)).toBeOnTheScreen();
  expect(screen.getByText(/non è un’app ufficiale/)).toBeOnTheScreen();
  await pressButton(/^Crediti immagini/);
  expect(screen.getByText('Credito di prova')).toBeOnTheScreen();
});
