import { createExamSizedTables, getGroupId, getTopicNumber } from './support/examSizedTables';
import { completeExam, completeStudySession, listQuestionIds } from './support/learnerActions';
import { launchTestApp, type TestApp } from './support/testApp';
import { createSeededRandom } from '../../dev/createSeededRandom';
import { DAY_MS } from '../../domain/localDay';
import { shuffleItems } from '../../domain/random';
import type { StudyMode } from '../../domain/session';
import { rankTopics } from '../../domain/topicProgress';
import { recordGrading } from '../../services/gradingService';
import { loadPassEstimate, loadProgressOverview, resetProgress } from '../../services/progressService';
import { startStudySession } from '../../services/studyService';

type Grader = (questionId: string, position: number) => boolean;

let app: TestApp;

beforeAll(async () => {
  app = await launchTestApp(createExamSizedTables());
});

beforeEach(async () => {
  app.context.random = createSeededRandom(1);
  await resetProgress(app.context);
});

/** Counts the answers in one transaction, in place of one for each. */
function recordAnswers(mode: StudyMode, questionIds: string[], gradeAnswer: Grader) {
  const items = questionIds.map((questionId, position) => {
    const isCorrect = gradeAnswer(questionId, position);
    return { questionId, position, isCorrect, givenAnswer: isCorrect };
  });
  return app.context.database.write((executor) =>
    recordGrading(executor, { items, mode, answeredAt: app.clock.now }),
  );
}

async function studyTopic(topicNumber: number, { correctCount = 0, wrongCount = 0 }) {
  const questions = app.tables.questions.filter(({ topicId }) => topicId === String(topicNumber));
  const questionIds = shuffleItems(questions, app.context.random)
    .slice(0, correctCount + wrongCount)
    .map(({ id }) => id);
  const wrongIds = shuffleItems(questionIds, app.context.random).slice(0, wrongCount);
  await recordAnswers('topic', questionIds, (questionId) => !wrongIds.includes(questionId));
  return questionIds;
}

async function startTargetedQuiz() {
  return listQuestionIds(await startStudySession(app.context, { mode: 'targeted' }));
}

async function completeTargetedQuizzes(quizCount: number, gradeAnswer: Grader) {
  for (let index = 0; index < quizCount; index += 1)
    await recordAnswers('targeted', await startTargetedQuiz(), gradeAnswer);
}

async function completeExams(examCount: number, counts: Parameters<typeof completeExam>[1]) {
  for (let index = 0; index < examCount; index += 1) await completeExam(app, counts);
}

async function loadProbability() {
  const estimate = await loadPassEstimate(app.context);
  if (estimate.status !== 'available') throw new Error(`status is ${estimate.status}, expected available.`);
  return estimate.probability;
}

async function computeMedianProbability(learnerCount: number, recordHistory: () => Promise<void>) {
  const probabilities: number[] = [];
  while (probabilities.length < learnerCount) {
    await resetProgress(app.context);
    await recordHistory();
    probabilities.push(await loadProbability());
  }
  return probabilities.sort((a, b) => a - b)[Math.floor(learnerCount / 2)];
}

describe('the pass estimate', () => {
  test('is at most 10% after 2 exams with 8 errors and 120 correct answers in one topic', async () => {
    await completeExams(2, { wrongCount: 8 });
    await studyTopic(2, { correctCount: 120 });
    expect(await loadProbability()).toBeLessThanOrEqual(0.1);
  });

  test('is at most 30% after 5 exams with 6 blanks', async () => {
    await completeExams(5, { blankCount: 6 });
    expect(await loadProbability()).toBeLessThanOrEqual(0.3);
  });

  test('has no figure after 50 correct answers in eight topics', async () => {
    for (const [index, correctCount] of [7, 7, 6, 6, 6, 6, 6, 6].entries())
      await studyTopic(index + 1, { correctCount });
    expect(await loadPassEstimate(app.context)).toMatchObject({ status: 'insufficient' });
  });

  test('is at least 85% after 20 exams with 1 error and 52 of 80 in one topic', async () => {
    await completeExams(20, { wrongCount: 1 });
    await studyTopic(14, { correctCount: 52, wrongCount: 28 });
    expect(await loadProbability()).toBeGreaterThanOrEqual(0.85);
  });

  test('is at least 90% when 30 perfect exams follow failed ones that are dated a year ahead', async () => {
    await completeExams(5, { wrongCount: 7 });
    app.clock.now += 365 * DAY_MS;
    await completeExams(3, { wrongCount: 7 });
    app.clock.now -= 365 * DAY_MS;
    await completeExams(30, {});
    expect(await loadProbability()).toBeGreaterThanOrEqual(0.9);
  });

  test('has a median of at most 80% after 200 targeted answers that guess five topics', async () => {
    const gradeAnswer: Grader = (questionId) =>
      app.context.random() < ([1, 2, 3, 8, 14].includes(getTopicNumber(questionId)) ? 0.5 : 0.97);
    const median = await computeMedianProbability(3, () => completeTargetedQuizzes(10, gradeAnswer));
    expect(median).toBeLessThanOrEqual(0.8);
  });

  test('has a median within 10 points of 65% after 1,000 targeted answers at 90%', async () => {
    const gradeAnswer = () => app.context.random() < 0.9;
    const median = await computeMedianProbability(3, () => completeTargetedQuizzes(50, gradeAnswer));
    expect(Math.abs(median - 0.65)).toBeLessThanOrEqual(0.1);
  });

  test('names the weak topics of the statistics, with the same counts and order', async () => {
    await studyTopic(3, { correctCount: 16, wrongCount: 4 });
    await studyTopic(9, { correctCount: 5, wrongCount: 5 });
    const weakTopics = rankTopics((await loadProgressOverview(app.context)).topics).slice(0, 2);
    expect((await loadPassEstimate(app.context)).riskTopics).toMatchObject([
      ...weakTopics.map(({ id, answerCount, wrongCount }) => ({
        id,
        answerCount,
        wrongCount,
        reason: 'weakAccuracy',
      })),
      { id: '1', reason: 'fewAnswers' },
    ]);
  });
});

describe('the targeted quiz', () => {
  function listRetestedIds(questionIds: string[], missedIds: string[]) {
    const missedGroupIds = missedIds.map(getGroupId);
    return questionIds.filter((id) => missedGroupIds.includes(getGroupId(id)) && !missedIds.includes(id));
  }

  test('has other statements of at least 7 missed rules after 20 errors in the largest topic', async () => {
    const session = await startStudySession(app.context, {
      mode: 'topic',
      filter: { topicId: '2' },
      size: 20,
    });
    await completeStudySession(app, session, false);
    expect(
      listRetestedIds(await startTargetedQuiz(), listQuestionIds(session)).length,
    ).toBeGreaterThanOrEqual(7);
  });

  test('has another statement of each missed rule, even after its review is cleared', async () => {
    const missedIds = [
      ...(await studyTopic(1, { wrongCount: 1 })),
      ...(await studyTopic(8, { wrongCount: 1 })),
    ];
    await recordAnswers('review', missedIds, () => true);
    await recordAnswers('review', missedIds, () => true);
    expect(listRetestedIds(await startTargetedQuiz(), missedIds)).toHaveLength(2);
  });

  test('has at least 4 questions of the weakest topic when more frequent rules are missed elsewhere', async () => {
    await studyTopic(8, { correctCount: 2, wrongCount: 8 });
    for (const topicNumber of [5, 12, 22])
      await studyTopic(topicNumber, { correctCount: 10, wrongCount: 10 });
    const questionIds = await startTargetedQuiz();
    expect(questionIds.filter((id) => getTopicNumber(id) === 8).length).toBeGreaterThanOrEqual(4);
  });

  test.each([true, false])(
    'covers all 25 topics in five quizzes when isCorrect is always %s',
    async (isCorrect) => {
      await completeTargetedQuizzes(5, () => isCorrect);
      const { topics } = await loadProgressOverview(app.context);
      expect(topics.filter(({ answerCount }) => answerCount > 0)).toHaveLength(25);
    },
  );
});
