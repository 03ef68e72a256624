import { screen, within } from '@testing-library/react-native';

import { createDevice, launchOnNewDevice, renderApp, rotateDevice } from './support/app';
import { LARGE_TOPIC, MEDIUM_TOPIC, SMALL_TOPIC } from './support/createTables';
import {
  getButton,
  getHeading,
  getOption,
  listLabels,
  openTab,
  pressButton,
  selectOption,
} from './support/interactions';
import {
  answerQuestion,
  answerQuizQuestions,
  getShownQuestion,
  leaveTopicQuiz,
  openTopic,
  startExam,
  startTopicQuiz,
  submitExam,
} from './support/sessions';
import { createOutcomes, storeTopicSession } from './support/storedProgress';
import type { TestDevice } from '../support/createTestDevice';

const REPLACEMENT_NOTICE = 'Il nuovo quiz sostituisce quello in corso.';

function listSizeOptions() {
  return listLabels(within(screen.getByLabelText('Numero di domande')).getAllByRole('radio'));
}

describe('Topic detail', () => {
  test('shows the lesson', async () => {
    await launchOnNewDevice();
    await openTopic(SMALL_TOPIC);
    expect(getHeading('Capitolo 3.1')).toBeOnTheScreen();
    expect(screen.getByText('Lezione 3')).toBeOnTheScreen();
  });

  test.each([
    [45, LARGE_TOPIC, ['10', '20', '30', '40']],
    [20, MEDIUM_TOPIC, ['10']],
    [3, SMALL_TOPIC, []],
  ])('merges the sizes of %i or more into "Tutto"', async (_count, topicNumber, expectedSizes) => {
    await launchOnNewDevice();
    await openTopic(topicNumber);
    expect(listSizeOptions()).toEqual([...expectedSizes, 'Tutto l’argomento']);
  });

  test('"Prima le non viste" starts with the unseen question', async () => {
    const device = await createDevice();
    const questionIds = await storeTopicSession(device, MEDIUM_TOPIC, createOutcomes({ correctCount: 19 }));
    await renderApp(device);
    await openTopic(MEDIUM_TOPIC);
    await selectOption('Prima le non viste');
    await pressButton(/^Inizia/);
    expect(getShownQuestion(device).id).toBe(questionIds[19]);
  });
});

describe('an unfinished session', () => {
  test('"Continua" resumes at the first unanswered question after going back', async () => {
    const device = await launchOnNewDevice();
    await startTopicQuiz(SMALL_TOPIC);
    await answerQuestion(device, 'correct');
    await leaveTopicQuiz();
    await openTab('Home');

    await pressButton('Continua');
    expect(screen.getByText('2/3')).toBeOnTheScreen();
  });

  test('the screen that started it offers to continue it', async () => {
    const device = await launchOnNewDevice();
    await startTopicQuiz(SMALL_TOPIC);
    await answerQuestion(device, 'correct');
    await pressButton('Indietro');

    await pressButton('Continua · 1 di 3');
    expect(screen.getByText('2/3')).toBeOnTheScreen();
  });

  test('"Continua" disappears when the session ends', async () => {
    const device = await createDevice();
    await storeTopicSession(device, SMALL_TOPIC, ['correct', 'correct']);
    await renderApp(device);
    await pressButton(/^Continua/);
    await answerQuizQuestions(device, ['correct']);
    await pressButton('Fine');

    expect(getButton('Leggi e prova')).toBeOnTheScreen();
    expect(screen.queryByText(/^Continua/)).toBeNull();
  });

  test('each start control warns of the replacement only while a session is unfinished', async () => {
    await launchOnNewDevice();
    await openTopic(SMALL_TOPIC);
    expect(screen.queryByText(REPLACEMENT_NOTICE)).toBeNull();

    await pressButton(/^Inizia/);
    await pressButton('Indietro');
    expect(screen.getAllByText(REPLACEMENT_NOTICE)).toHaveLength(2);
  });

  test('a new study session replaces it', async () => {
    const device = await createDevice();
    await storeTopicSession(device, SMALL_TOPIC, ['correct']);
    await renderApp(device);

    await pressButton('Quiz mirato, Sostituisce il quiz in corso');
    await pressButton('Indietro');
    expect(screen.getByText('In corso · 0 di 20')).toBeOnTheScreen();
  });

  test('an exam leaves it in place', async () => {
    const device = await createDevice();
    await storeTopicSession(device, SMALL_TOPIC, ['correct']);
    await renderApp(device);
    await startExam();
    await submitExam();
    await pressButton('Home');
    expect(screen.getByText('In corso · 1 di 3')).toBeOnTheScreen();
  });
});

describe('Review', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createDevice();
    await storeTopicSession(device, LARGE_TOPIC, createOutcomes({ wrongCount: 10 }));
    await storeTopicSession(device, SMALL_TOPIC, ['wrong', 'correct']);
    await renderApp(device);
    await pressButton('Ripasso errori, 11 da ripassare');
  });

  test('offers only "Tutto" for a topic with ten errors', async () => {
    expect(listSizeOptions()).toEqual(['10', 'Tutto']);
    await selectOption('Tema 1, 10 domande');
    expect(listSizeOptions()).toEqual(['Tutto']);
  });

  test('starts a session with the errors of the selected topic', async () => {
    await selectOption('Tema 3, 1 domanda');
    await pressButton('Inizia 1 domanda');
    expect(screen.getByText('1/1')).toBeOnTheScreen();
    expect(getShownQuestion(device).topicId).toBe('3');
  });

  test('a review of one topic is titled as a review', async () => {
    await selectOption('Tema 3, 1 domanda');
    await pressButton('Inizia 1 domanda');
    expect(getHeading('Ripasso errori')).toBeOnTheScreen();
  });

  test('a selected topic that leaves review is not selected when it returns', async () => {
    await selectOption('Tema 3, 1 domanda');
    for (let roundIndex = 0; roundIndex < 2; roundIndex += 1) {
      await pressButton('Inizia 1 domanda');
      await answerQuizQuestions(device, ['correct']);
      await pressButton('Fine');
    }
    await startTopicQuiz(SMALL_TOPIC);
    await answerQuestion(device, 'wrong');
    await leaveTopicQuiz();
    await openTab('Ripasso');

    expect(getOption(/^Tutti gli argomenti/)).toBeChecked();
  });

  test('offers the size in a sheet on a short window', async () => {
    await rotateDevice();
    await pressButton('Opzioni del quiz');
    await selectOption('10');
    expect(getButton('Inizia 10 domande')).toBeOnTheScreen();
  });

  test('the errors of the selected topic can be read with their explanations', async () => {
    await selectOption('Tema 3, 1 domanda');
    await pressButton('Leggi i tuoi errori');
    expect(screen.getByText(/^Motivo/)).toHaveTextContent(/^Motivo 103/);
  });
});
