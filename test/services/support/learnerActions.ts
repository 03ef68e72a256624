import type { TestApp } from './testApp';
import type { SessionWithItems } from '../../../domain/session';
import { startExam, submitExam } from '../../../services/examService';
import { loadSession } from '../../../services/progressService';
import { setQuestionSaved } from '../../../services/savedQuestionService';
import { recordStudyAnswer, startStudySession } from '../../../services/studyService';

export function listQuestionIds(session: SessionWithItems) {
  return session.items.map((item) => item.questionId);
}

export function createAnswer(app: TestApp, session: SessionWithItems, position: number, isCorrect: boolean) {
  const question = app.tables.questions.find(({ id }) => id === session.items[position].questionId)!;
  return { sessionId: session.id, position, givenAnswer: isCorrect ? question.answer : !question.answer };
}

/**
 * Starts an exam and answers it: the first `wrongCount` items wrongly, the last `blankCount` not at all.
 * One statement stores the answers, in place of a transaction for each.
 */
export async function answerExam(app: TestApp, { wrongCount = 0, blankCount = 0 } = {}) {
  const exam = await startExam(app.context, 20);
  const givenAnswers = exam.items.map(
    ({ position }) => createAnswer(app, exam, position, position >= wrongCount).givenAnswer,
  );
  app.sqlite.run(
    'update session_items set given_answer = ? ->> position, answered_at = ? where session_id = ? and position < ?',
    [JSON.stringify(givenAnswers), app.clock.now, exam.id, exam.size - blankCount],
  );
  return loadSession(app.context, exam.id);
}

export async function completeExam(app: TestApp, counts: { wrongCount?: number; blankCount?: number } = {}) {
  return submitExam(app.context, (await answerExam(app, counts)).id);
}

export function startTopicSession(app: TestApp, topicId = 'A') {
  return startStudySession(app.context, { mode: 'topic', filter: { topicId }, size: 10 });
}

export async function completeStudySession(app: TestApp, session: SessionWithItems, isCorrect: boolean) {
  for (const { position } of session.items) {
    await recordStudyAnswer(app.context, createAnswer(app, session, position, isCorrect));
  }
}

/** Answers each of `questionIds` once, in a study session of their own. */
export async function answerQuestions(
  app: TestApp,
  questionIds: string[],
  { isCorrect }: { isCorrect: boolean },
) {
  const session = await startStudySession(app.context, { mode: 'review', filter: { questionIds } });
  await completeStudySession(app, session, isCorrect);
}

/** Writes rows to every progress table, and leaves an exam and a study session active. */
export async function seedProgress(app: TestApp) {
  await completeExam(app, { wrongCount: 2, blankCount: 26 });
  await setQuestionSaved(app.context, 'A0', true);
  const studySession = await startTopicSession(app);
  await recordStudyAnswer(app.context, createAnswer(app, studySession, 0, false));
  return { studySession, exam: await answerExam(app, { wrongCount: 1, blankCount: 27 }) };
}
