/** Each action applies one event to both the reference model and the app. */
import { listQuestionIds } from './learnerActions';
import type { ModelSession, ReferenceModel } from './ReferenceModel';
import { createSyntheticTables, invertAnswers, withdrawQuestions } from './syntheticTables';
import { bundleContent, restartApp, type TestApp } from './testApp';
import { abandonExam, recordExamAnswer, startExam, submitExam } from '../../../services/examService';
import { resetProgress } from '../../../services/progressService';
import { recordStudyAnswer, startStudySession } from '../../../services/studyService';

/** Few enough questions that sessions overlap. */
export const MODEL_TABLES = createSyntheticTables(24);

interface AnswerChoice {
  index: number;
  isCorrect: boolean;
}

export function indexCorrectAnswers({ tables }: TestApp) {
  return new Map(tables.questions.map(({ id, answer }) => [id, answer]));
}

function createChoices(session: ModelSession, wrongCount: number): AnswerChoice[] {
  return session.items.map((_, index) => ({ index, isCorrect: index >= wrongCount }));
}

function resolveChoices(model: ReferenceModel, session: ModelSession, choices: AnswerChoice[]) {
  return choices.map(({ index, isCorrect }) => {
    const position = index % session.items.length;
    const correctAnswer = model.correctAnswers.get(session.items[position].questionId);
    return { sessionId: session.id, position, givenAnswer: correctAnswer === isCorrect };
  });
}

export async function applyExamStart(model: ReferenceModel, app: TestApp, durationMinutes: number) {
  const exam = await startExam(app.context, durationMinutes);
  model.startExam(exam.id, listQuestionIds(exam), durationMinutes);
  expect(exam.id).toBe(model.getLastExam()!.id);

  const lastSubmittedExam = model.sessions.findLast((session) => session.passed !== null);
  const avoidedIds = lastSubmittedExam?.items.map((item) => item.questionId) ?? [];
  const allowedIds = listQuestionIds(exam).filter(
    (id) => model.correctAnswers.has(id) && !avoidedIds.includes(id),
  );
  expect(new Set(allowedIds).size).toBe(30);
}

/** The answers are concurrent, and may follow the end of the exam. */
export async function applyExamAnswers(model: ReferenceModel, app: TestApp, choices: AnswerChoice[]) {
  const answers = resolveChoices(model, model.getLastExam()!, choices);
  await Promise.all(answers.map((answer) => recordExamAnswer(app.context, answer)));
  for (const { position, givenAnswer } of answers) model.answerExam(position, givenAnswer);
}

export async function applySubmission(model: ReferenceModel, app: TestApp) {
  await submitExam(app.context, model.getLastExam()!.id);
  model.submitExam();
}

/** Reaches the scores around the pass mark, which single answers would almost never do. */
export async function applyWholeExam(model: ReferenceModel, app: TestApp, wrongCount: number) {
  await applyExamStart(model, app, 20);
  await applyExamAnswers(model, app, createChoices(model.getLastExam()!, wrongCount));
}

export async function applyAbandonment(model: ReferenceModel, app: TestApp) {
  await abandonExam(app.context, model.getLastExam()!.id);
  model.abandonExam();
}

export async function applyTopicStart(model: ReferenceModel, app: TestApp, topicId: string) {
  const session = await startStudySession(app.context, { mode: 'topic', filter: { topicId }, size: 10 });
  model.startStudySession(session.id, listQuestionIds(session));
}

export async function applyReviewStart(model: ReferenceModel, app: TestApp) {
  const session = await startStudySession(app.context, { mode: 'review', filter: { isInReview: true } });
  const reviewStats = model.listCurrentStats().filter((stat) => stat.inReview);
  expect(listQuestionIds(session).sort()).toEqual(reviewStats.map((stat) => stat.questionId).sort());
  model.startStudySession(session.id, listQuestionIds(session));
}

export async function applyStudyAnswers(model: ReferenceModel, app: TestApp, choices: AnswerChoice[]) {
  const session = model.getLastStudySession()!;
  const answers = resolveChoices(model, session, choices);
  await Promise.all(answers.map((answer) => recordStudyAnswer(app.context, answer)));
  for (const { position, givenAnswer } of answers) model.answerStudySession(session, position, givenAnswer);
}

/** Takes questions out of review, which single answers would almost never do. */
export async function applyWholeReview(model: ReferenceModel, app: TestApp, wrongCount: number) {
  await applyReviewStart(model, app);
  await applyStudyAnswers(model, app, createChoices(model.getLastStudySession()!, wrongCount));
}

export async function applyRestart(model: ReferenceModel, app: TestApp) {
  await restartApp(app);
  model.restartApp();
}

export async function applyClockJump(model: ReferenceModel, app: TestApp, minutes: number) {
  app.clock.now += minutes * 60_000;
  model.now += minutes * 60_000;
}

/** Each version derives from MODEL_TABLES, so it also reverts the changes of the version before it. */
export async function applyContentUpdate(
  model: ReferenceModel,
  app: TestApp,
  { withdrawnIds, changedIds }: { withdrawnIds: string[]; changedIds: string[] },
) {
  bundleContent(app, invertAnswers(withdrawQuestions(MODEL_TABLES, withdrawnIds), changedIds));
  model.correctAnswers = indexCorrectAnswers(app);
  await applyRestart(model, app);
}

export async function applyReset(model: ReferenceModel, app: TestApp) {
  await resetProgress(app.context);
  model.resetProgress();
}
