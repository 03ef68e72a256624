import {
  answerExam,
  answerQuestions,
  completeStudySession,
  listQuestionIds,
  startTopicSession,
} from './support/learnerActions';
import { launchTestApp, type TestApp } from './support/testApp';
import { submitExam } from '../../services/examService';
import { loadProgressOverview } from '../../services/progressService';
import { startStudySession } from '../../services/studyService';

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
});

async function loadReviewCounts() {
  return (await loadProgressOverview(app.context)).topics.map((topic) => topic.reviewCount);
}

function startReview(topicId?: string) {
  return startStudySession(app.context, { mode: 'review', filter: { isInReview: true, topicId }, size: 10 });
}

test('each wrongly answered question counts once in its topic', async () => {
  await answerQuestions(app, ['A1', 'A2', 'C1'], { isCorrect: false });
  await answerQuestions(app, ['A1'], { isCorrect: false });
  expect(await loadReviewCounts()).toEqual([2, 0, 1]);
});

test('a question leaves review at its second correct answer', async () => {
  await answerQuestions(app, ['A1'], { isCorrect: false });
  await completeStudySession(app, await startReview(), true);
  expect(await loadReviewCounts()).toEqual([1, 0, 0]);
  await completeStudySession(app, await startReview(), true);
  expect(await loadReviewCounts()).toEqual([0, 0, 0]);
});

test('a wrong answer between two correct ones keeps the question in review', async () => {
  for (const isCorrect of [false, true, false, true]) await answerQuestions(app, ['A1'], { isCorrect });
  expect(await loadReviewCounts()).toEqual([1, 0, 0]);
});

test('a correct exam answer advances the review streak', async () => {
  const exam = await answerExam(app, { blankCount: 29 });
  await answerQuestions(app, [exam.items[0].questionId], { isCorrect: false });
  await completeStudySession(app, await startReview(), true);
  await submitExam(app.context, exam.id);
  expect(await loadReviewCounts()).toEqual([0, 0, 0]);
});

test('a review session takes all the questions in review when they are fewer than its size', async () => {
  await answerQuestions(app, ['A1', 'B1'], { isCorrect: false });
  await answerQuestions(app, ['A2'], { isCorrect: true });
  expect(listQuestionIds(await startReview()).sort()).toEqual(['A1', 'B1']);
});

test('a review session is limited to its size', async () => {
  await completeStudySession(app, await startTopicSession(app), false);
  await answerQuestions(app, ['B1'], { isCorrect: false });
  expect((await startReview()).items).toHaveLength(10);
});

test('a review session can be limited to one topic', async () => {
  await answerQuestions(app, ['A1', 'B1'], { isCorrect: false });
  expect(listQuestionIds(await startReview('B'))).toEqual(['B1']);
});

test('retrying missed questions excludes the other questions in review', async () => {
  await answerQuestions(app, ['A1', 'A2', 'B1'], { isCorrect: false });
  const session = await startStudySession(app.context, {
    mode: 'review',
    filter: { questionIds: ['A2', 'B1'] },
  });
  expect(listQuestionIds(session).sort()).toEqual(['A2', 'B1']);
});
