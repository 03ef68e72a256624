import { fireEvent, screen, within } from '@testing-library/react-native';

import { createDevice, launchOnNewDevice, renderApp, rotateDevice } from './support/app';
import { LARGE_TOPIC, MEDIUM_TOPIC, SMALL_TOPIC } from './support/createTables';
import {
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
  answerQuizQuestions,
  getShownQuestion,
  launchIntoQuiz,
  leaveTopicQuiz,
  openTopic,
  startExam,
  startTopicQuiz,
  submitExam,
} from './support/sessions';
import { createOutcomes, storeTopicSession } from './support/storedProgress';
import { type TestDevice } from '../support/createTestDevice';

const REPLACEMENT_NOTICE = 'Il nuovo quiz sostituisce quello in corso.';

function listSizeOptions() {
  return listLabels(within(screen.getByLabelText('Numero di domande')).getAllByRole('radio'));
}

describe('Topic detail', () => {
  test('shows the lesson', async () => {
    await launchOnNewDevice();
    await openTopic(SMALL_TOPIC);
    expect(getHeading('Capitolo 3')).toBeOnTheScreen();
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

  test('offers the size in a sheet on a short window', async () => {
    await launchOnNewDevice();
    await rotateDevice();
    await openTopic(LARGE_TOPIC);
    await pressButton('Opzioni del quiz');
    await selectOption('40');
    expect(getButton('Inizia 40 domande')).toBeOnTheScreen();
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

    await pressButton('Continua · 1 di 3, Tema 3');
    expect(screen.getByText('2/3')).toBeOnTheScreen();
  });

  test('"Continua" disappears when the session ends', async () => {
    const device = await createDevice();
    await storeTopicSession(device, SMALL_TOPIC, ['correct', 'correct']);
    await renderApp(device);
    await pressButton(/^Continua/);
    await answerQuizQuestions(device, ['correct']);
    await pressButton('Fine');

    expect(screen.getByText('3 domande viste')).toBeOnTheScreen();
    expect(screen.queryByText(/^Continua/)).toBeNull();
  });

  test('the start control warns of the replacement only while a session is unfinished', async () => {
    await launchOnNewDevice();
    await openTopic(SMALL_TOPIC);
    expect(screen.queryByText(REPLACEMENT_NOTICE)).toBeNull();

    await pressButton(/^Inizia/);
    await pressButton('Indietro');
    expect(screen.getByText(REPLACEMENT_NOTICE)).toBeOnTheScreen();
  });

  test('a new study session replaces it', async () => {
    const device = await createDevice();
    await storeTopicSession(device, SMALL_TOPIC, ['correct']);
    await renderApp(device);

    await pressButton('Quiz mirato, Sostituisce il quiz in corso');
    await pressButton('Indietro');
    expect(getButton(/^Continua/)).toHaveAccessibleName('Continua · 0 di 20, Quiz mirato');
  });

  test('an exam leaves it in place', async () => {
    const device = await createDevice();
    await storeTopicSession(device, SMALL_TOPIC, ['correct']);
    await renderApp(device);
    await startExam();
    await submitExam();
    await pressButton('Home');
    expect(getButton('Continua · 1 di 3, Tema 3')).toBeOnTheScreen();
  });
});

describe('a quiz', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createDevice();
    await launchIntoQuiz(device);
  });

  test('requires an answer before "Avanti"', () => {
    expect(getButton('Avanti')).toBeDisabled();
  });

  test('locks the answer', async () => {
    await answerQuestion(device, 'wrong');
    expect(getOption('Vero')).toBeDisabled();
    expect(getOption('Falso')).toBeDisabled();
  });

  test('explains a false statement with its correction and a true one with its rule', async () => {
    const reasons = [];
    for (let position = 0; position < 3; position += 1) {
      await answerQuestion(device, 'correct');
      reasons.push(screen.getByText(/^(Correzione|Spiegazione)/).props.children);
      await pressButton(/^(Avanti|Riepilogo)$/);
    }
    expect(reasons.sort()).toEqual(['Correzione 10301', 'Spiegazione 10300', 'Spiegazione 10302']);
  });

  test('"Leggi la regola" opens the rule without leaving the session', async () => {
    const { id } = await answerQuestion(device, 'wrong');
    await pressButton('Leggi la regola');

    const sheet = within(screen.getByLabelText(`Regola ${id}`));
    expect(sheet.getByText(`Spiegazione ${id}`)).toBeOnTheScreen();
    expect(sheet.getByText(`Articolo ${id}`)).toBeOnTheScreen();
    await pressDialogButton(`Regola ${id}`, 'Chiudi');
    expect(getHeading('Sbagliato')).toBeOnTheScreen();
  });

  test('a glossary word opens its meaning', () => {
    fireEvent.press(screen.getByRole('link', { name: 'carreggiata' }));
    expect(screen.getByText('Definizione di prova')).toBeOnTheScreen();
  });

  test('the summary gives the score and lists only the missed questions', async () => {
    const [, missedQuestion] = await answerQuizQuestions(device, ['correct', 'wrong', 'correct']);
    expect(screen.getByText('2 risposte giuste su 3')).toBeOnTheScreen();
    expect(screen.getByText(/^La frase/)).toHaveTextContent(missedQuestion!.text);
  });

  test('"Ripeti gli errori" asks exactly the missed questions', async () => {
    const [first, , third] = await answerQuizQuestions(device, ['wrong', 'correct', 'wrong']);
    await pressButton('Ripeti gli errori');

    const retriedQuestions = await answerQuizQuestions(device, ['correct', 'correct']);
    expect(new Set(retriedQuestions)).toEqual(new Set([first, third]));
    expect(getHeading('Tutte giuste!')).toBeOnTheScreen();
    expect(screen.queryByText('Ripeti gli errori')).toBeNull();
  });
});

test('a quiz shows question 31, the first of the second page, without a loading state', async () => {
  const device = await createDevice();
  const questionIds = await storeTopicSession(device, LARGE_TOPIC, createOutcomes({ correctCount: 29 }));
  await renderApp(device);
  await pressButton(/^Continua/);
  await answerQuestion(device, 'correct');

  pressWithoutWaiting(getButton('Avanti'));
  expect(getShownQuestion(device).id).toBe(questionIds[30]);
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
});
