import { fireEvent, screen } from '@testing-library/react-native';

import { createDevice, renderApp } from './support/app';
import { createTables, LARGE_TOPIC } from './support/createTables';
import { getButton, getHeading, getOption, pressButton, pressWithoutWaiting } from './support/interactions';
import { answerQuestion, answerQuizQuestions, getShownQuestion, launchIntoQuiz } from './support/sessions';
import { createOutcomes, storeTopicSession } from './support/storedProgress';
import { lightColors } from '../../constants/theme';
import type { TestDevice } from '../support/createTestDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

describe('a quiz', () => {
  beforeEach(() => launchIntoQuiz(device));

  test('requires an answer before "Avanti"', () => {
    expect(getButton('Avanti')).toBeDisabled();
  });

  test('locks the answer', async () => {
    await answerQuestion(device, 'wrong');
    expect(getOption('Vero')).toBeDisabled();
    expect(getOption('Falso')).toBeDisabled();
  });

  test('explains each statement, true or false, with its own reason', async () => {
    for (let position = 0; position < 3; position += 1) {
      const { id } = await answerQuestion(device, 'correct');
      expect(screen.getByText(`Motivo ${id}`)).toBeOnTheScreen();
      await pressButton(/^(Avanti|Riepilogo)$/);
    }
  });

  test('highlights the key phrase only after the answer', async () => {
    expect(screen.queryByText('La')).toBeNull();
    await answerQuestion(device, 'wrong');
    expect(screen.getByText('La')).toHaveStyle({ backgroundColor: lightColors.highlight });
  });

  test('shows the previous question again, locked and explained', async () => {
    const [{ id }] = await answerQuizQuestions(device, ['wrong']);
    await pressButton('Domanda precedente');
    expect(screen.getByText(`Motivo ${id}`)).toBeOnTheScreen();
    expect(getOption('Vero')).toBeDisabled();
  });

  test('back on the last feedback opens the summary', async () => {
    await answerQuizQuestions(device, ['correct', 'correct']);
    await answerQuestion(device, 'wrong');
    await pressButton('Indietro');
    expect(getButton('Ripeti gli errori')).toBeOnTheScreen();
  });

  test('a glossary word opens its meaning', () => {
    fireEvent.press(screen.getByRole('link', { name: 'carreggiata' }));
    expect(screen.getByText('Definizione di prova')).toBeOnTheScreen();
  });

  test('the summary gives the score and lists only the missed questions', async () => {
    const [, missedQuestion] = await answerQuizQuestions(device, ['correct', 'wrong', 'correct']);
    expect(screen.getByText('2 risposte giuste su 3')).toBeOnTheScreen();
    expect(screen.getByText(/^La frase/)).toHaveTextContent(missedQuestion.text);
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

test('a glossary word that the statement tests is offered only after the answer', async () => {
  device = await createDevice(createTables());
  device.tables.glossary[0].testedIn = ['10300', '10301', '10302'];
  await launchIntoQuiz(device);
  expect(screen.queryByRole('link')).toBeNull();

  await answerQuestion(device, 'wrong');
  expect(screen.getByRole('link', { name: 'carreggiata' })).toBeOnTheScreen();
});

test('a quiz shows question 31, the first of the second page, without a loading state', async () => {
  const questionIds = await storeTopicSession(device, LARGE_TOPIC, createOutcomes({ correctCount: 29 }));
  await renderApp(device);
  await pressButton('Continua');
  await answerQuestion(device, 'correct');

  pressWithoutWaiting(getButton('Avanti'));
  expect(getShownQuestion(device).id).toBe(questionIds[30]);
});
