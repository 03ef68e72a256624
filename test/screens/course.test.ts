import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevice, MINUTE_MS, renderApp, selectValues, suspendApp } from './support/app';
import { createTables, LARGE_TOPIC, MEDIUM_TOPIC, SMALL_TOPIC } from './support/createTables';
import { getHeading, getTab, openTab, pressButton } from './support/interactions';
import {
  answerQuestion,
  answerQuizQuestions,
  getAnswerLabel,
  launchIntoQuiz,
  openTopic,
} from './support/sessions';
import { createOutcomes, storeExam, storeTopicSession } from './support/storedProgress';
import { DAY_MS, getLocalMidnight } from '../../domain/localDay';
import type { TestDevice } from '../support/createTestDevice';

const FIVE_CORRECT = createOutcomes({ correctCount: 5 });

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

async function launchIntoFirstStep() {
  await renderApp(device);
  await pressButton('Leggi e prova');
}

async function storeCompleteCourse() {
  for (const { number, questionCount } of device.tables.topics)
    await storeTopicSession(device, number, createOutcomes({ correctCount: questionCount }));
}

describe('a step', () => {
  test('opens from Home on the first day', async () => {
    await launchIntoFirstStep();
    expect(getHeading('Passo 1 di 9')).toBeOnTheScreen();
    expect(screen.getByText('Lezione 1')).toBeOnTheScreen();
  });

  test('can be read aloud', async () => {
    await launchIntoFirstStep();
    await pressButton('Leggi ad alta voce');
    expect(device.speech.speak).toHaveBeenCalledWith('Capitolo 1.1.\nLezione 1.');
  });

  test('has tappable glossary words', async () => {
    device = await createDevice(createTables());
    device.tables.lessonSections[0].body = 'Resta sulla carreggiata.';
    await launchIntoFirstStep();
    fireEvent.press(screen.getByRole('link', { name: 'carreggiata' }));
    expect(screen.getByText('Definizione di prova')).toBeOnTheScreen();
  });

  test('has diagrams that are described and open the viewer', async () => {
    device = await createDevice(createTables());
    device.tables.figures.push({
      ...device.tables.figures[0],
      id: 'diagram',
      family: 'diagrams',
      description: 'Schema',
    });
    device.tables.lessonSections[0].body = '![Didascalia](diagram)';
    await launchIntoFirstStep();
    await pressButton('Didascalia. Schema');
    expect(screen.getByTestId('figure-viewport')).toBeOnTheScreen();
  });
});

describe('after the quiz of a step', () => {
  beforeEach(async () => {
    await launchIntoFirstStep();
    await pressButton('Mettiti alla prova · 5 domande');
    await answerQuizQuestions(device, FIVE_CORRECT);
  });

  test('the summary leads to the next step, from which back goes Home', async () => {
    await pressButton('Leggi e prova');
    expect(getHeading('Passo 2 di 9')).toBeOnTheScreen();
    await pressButton('Indietro');
    expect(getTab('Home')).toBeSelected();
  });

  test('Home counts the learned rules and their recent gain', async () => {
    await pressButton('Fine');
    expect(screen.getByText('5 di 134 regole imparate')).toBeOnTheScreen();
    expect(screen.getByText('+5 in 7 giorni')).toBeOnTheScreen();
  });
});

test('an empty Review offers the retests that are due', async () => {
  for (const outcome of ['wrong', 'correct', 'correct'])
    await storeTopicSession(device, SMALL_TOPIC, Array(3).fill(outcome));
  device.clock.now += DAY_MS;
  await renderApp(device);
  await openTab('Ripasso');
  await pressButton('Ricontrolla 3 regole');

  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

describe('the next step on Home', () => {
  test('becomes the retests at midnight, while the app is open', async () => {
    await storeTopicSession(device, MEDIUM_TOPIC, createOutcomes({ correctCount: 14, wrongCount: 6 }));
    await renderApp(device);
    device.clock.now = getLocalMidnight(device.clock.now, 1);
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(getHeading('Ricontrolla 6 regole')).toBeOnTheScreen();
  });

  test('has 20 retests at most after a month away', async () => {
    await storeTopicSession(device, LARGE_TOPIC, createOutcomes({ wrongCount: 45 }));
    await renderApp(device);
    await suspendApp(device, 30 * DAY_MS);
    await pressButton('Inizia');

    expect(getHeading('Ricontrolla')).toBeOnTheScreen();
    expect(screen.getByText('1/20')).toBeOnTheScreen();
  });

  test('says how many retests are due beyond those 20', async () => {
    await storeTopicSession(device, LARGE_TOPIC, createOutcomes({ wrongCount: 45 }));
    device.clock.now += DAY_MS;
    await renderApp(device);
    expect(screen.getByText('Per oggi ne restano 45 in tutto')).toBeOnTheScreen();
  });

  test('is a mock exam once every step is complete', async () => {
    await storeCompleteCourse();
    await renderApp(device);
    await pressButton('Inizia');
    expect(getHeading('Domanda 1 di 30')).toBeOnTheScreen();
  });

  test('is the targeted quiz after the exam of the day', async () => {
    await storeCompleteCourse();
    await storeExam(device, []);
    await renderApp(device);
    await pressButton('Inizia');
    expect(screen.getByText('1/20')).toBeOnTheScreen();
  });
});

describe('Topic detail', () => {
  test('ticks a step whose rules were answered in another mode', async () => {
    await storeTopicSession(device, SMALL_TOPIC, ['correct', 'wrong', 'correct']);
    await renderApp(device);
    await openTopic(SMALL_TOPIC);
    expect(screen.getByRole('img', { name: 'Passo 1, fatto' })).toBeOnTheScreen();
  });

  test('starts the quiz of a section', async () => {
    await renderApp(device);
    await openTopic(SMALL_TOPIC);
    await pressButton('Mettiti alla prova · 3 domande');
    expect(selectValues(device, 'select subject_id from sessions')).toEqual(['3-1']);
  });
});

describe('the rule page', () => {
  let question;

  beforeEach(async () => {
    await launchIntoQuiz(device);
    question = await answerQuestion(device, 'wrong');
    await pressButton('Leggi la regola');
  });

  test('shows the rule, its law and the state of the learner', () => {
    expect(screen.getByText(`Spiegazione ${question.id}`)).toBeOnTheScreen();
    expect(screen.getByText(`Articolo ${question.id}`)).toBeOnTheScreen();
    expect(screen.getByText('Da ricontrollare domani')).toBeOnTheScreen();
  });

  test('a statement opens its explanation', async () => {
    await pressButton(`${getAnswerLabel(question.answer)}: ${question.text}`);
    expect(screen.getByText(`Motivo ${question.id}`)).toBeOnTheScreen();
  });

  test('links to the section that teaches it', async () => {
    await pressButton('Nella lezione: Capitolo 3.1');
    expect(screen.getByText('Lezione 3')).toBeOnTheScreen();
  });

  test('back returns to the feedback', async () => {
    await pressButton('Indietro');
    expect(getHeading('Sbagliato')).toBeOnTheScreen();
  });

  test('is closed by the next step', async () => {
    await pressButton('Allenati su questa regola');
    await answerQuizQuestions(device, ['correct']);
    await pressButton('Leggi e prova');
    await pressButton('Indietro');
    expect(getTab('Home')).toBeSelected();
  });

  test('practice replaces the quiz, so back never reaches the abandoned one', async () => {
    await pressButton('Allenati su questa regola');
    expect(getHeading('Quiz sulla regola')).toBeOnTheScreen();
    await pressButton('Indietro');
    await pressButton('Indietro');
    expect(getTab('Home')).toBeSelected();
  });
});
