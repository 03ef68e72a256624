import { screen } from '@testing-library/react-native';

import { renderApp, selectValues } from './app';
import { SMALL_TOPIC } from './createTables';
import { getOption, openTab, pressButton, pressDialogButton, pressElement } from './interactions';
import { storeTopicSession, type Outcome } from './storedProgress';
import type { TestDevice } from '../../support/createTestDevice';

export function getAnswerLabel(answer: boolean) {
  return answer ? 'Vero' : 'Falso';
}

export function getShownQuestion(device: TestDevice) {
  const { testID } = screen.getByTestId(/^statement-/).props;
  const question = device.tables.questions.find(({ id }) => testID === `statement-${id}`);
  if (!question) throw new Error(`No question in device.tables matches testID ${testID}.`);
  return question;
}

export function getAnswerButton(device: TestDevice, outcome: Outcome) {
  const { answer } = getShownQuestion(device);
  return getOption(getAnswerLabel(outcome === 'correct' ? answer : !answer));
}

/** Answers the question on the screen and returns it. */
export async function answerQuestion(device: TestDevice, outcome: Outcome) {
  const question = getShownQuestion(device);
  await pressElement(getAnswerButton(device, outcome));
  return question;
}

export function listAnsweredPositions(device: TestDevice) {
  return selectValues(device, 'select position from session_items where given_answer is not null order by 1');
}

export function startExam() {
  return pressButton('Simulazione esame');
}

export async function answerExamQuestions(device: TestDevice, outcomes: Outcome[]) {
  const questions = [];
  for (const outcome of outcomes) questions.push(await answerQuestion(device, outcome));
  return questions;
}

export async function submitExam() {
  await pressButton('Consegna');
  await pressDialogButton('Vuoi consegnare?', 'Consegna');
}

export async function openTopic(topicNumber: number) {
  await openTab('Argomenti');
  await pressButton(new RegExp(`^${topicNumber}\\. Tema`));
}

export async function startTopicQuiz(topicNumber: number) {
  await openTopic(topicNumber);
  await pressButton(/^Inizia/);
}

/** Answers each question and moves past its feedback. */
export async function answerQuizQuestions(device: TestDevice, outcomes: Outcome[]) {
  const questions = [];
  for (const outcome of outcomes) {
    questions.push(await answerQuestion(device, outcome));
    await pressButton(/^(Avanti|Riepilogo)$/);
  }
  return questions;
}

/** Goes back from a topic quiz, through Topic detail, to the tabs. */
export async function leaveTopicQuiz() {
  await pressButton('Indietro');
  await pressButton('Indietro');
}

/** Launches the app and opens an unanswered session of SMALL_TOPIC from Home. */
export async function launchIntoQuiz(device: TestDevice) {
  await storeTopicSession(device, SMALL_TOPIC, []);
  await renderApp(device);
  await pressButton(/^Continua/);
}

export async function launchIntoExam(device: TestDevice) {
  await renderApp(device);
  await startExam();
}

/** The rows of a `describe.each` or `test.each` that applies to both modes. */
export const SESSION_MODES = [
  { mode: 'an exam', launchIntoSession: launchIntoExam, answerQuestions: answerExamQuestions },
  { mode: 'a quiz', launchIntoSession: launchIntoQuiz, answerQuestions: answerQuizQuestions },
];
