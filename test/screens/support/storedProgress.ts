/** Writes progress through the services, for tests that begin after it. Call these before `renderApp`. */
import type { SessionWithItems } from '../../../domain/session';
import { recordExamAnswer, startExam, submitExam } from '../../../services/examService';
import { launchApp } from '../../../services/launchApp';
import { recordStudyAnswer, startStudySession } from '../../../services/studyService';
import type { TestDevice } from '../../support/createTestDevice';

export type Outcome = 'correct' | 'wrong';

export function createOutcomes({ correctCount = 0, wrongCount = 0 }): Outcome[] {
  return [...Array(correctCount).fill('correct'), ...Array(wrongCount).fill('wrong')];
}

function createAnswerInputs(device: TestDevice, session: SessionWithItems, outcomes: Outcome[]) {
  return session.items.slice(0, outcomes.length).map(({ position, questionId }) => {
    const { answer } = device.tables.questions.find(({ id }) => id === questionId)!;
    const givenAnswer = outcomes[position] === 'correct' ? answer : !answer;
    return { sessionId: session.id, position, givenAnswer };
  });
}

/** Stores a session of the whole topic. It stays active if `outcomes` is shorter than the topic. */
export async function storeTopicSession(device: TestDevice, topicNumber: number, outcomes: Outcome[]) {
  const { context } = await launchApp(device.dependencies);
  const filter = { topicId: String(topicNumber) };
  const session = await startStudySession(context, { mode: 'topic', filter });
  for (const input of createAnswerInputs(device, session, outcomes)) await recordStudyAnswer(context, input);
  return session.items.map((item) => item.questionId);
}

/** Stores a submitted exam. The questions after `outcomes` stay blank. */
export async function storeExam(device: TestDevice, outcomes: Outcome[]) {
  const { context } = await launchApp(device.dependencies);
  const exam = await startExam(context, 20);
  for (const input of createAnswerInputs(device, exam, outcomes)) await recordExamAnswer(context, input);
  await submitExam(context, exam.id);
  return exam.items.map((item) => item.questionId);
}
