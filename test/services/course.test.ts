import { selectRows } from './support/databaseState';
import { answerExam, answerQuestions, completeStudySession, listQuestionIds } from './support/learnerActions';
import { createFixtureDevice } from './support/progressFixtures';
import { createSyntheticTables } from './support/syntheticTables';
import { launchTestApp, updateContent, type TestApp } from './support/testApp';
import { DAY_MS, getLocalMidnight } from '../../domain/localDay';
import { loadCourse, loadDailyAnswerCounts, loadFinalReview } from '../../services/courseService';
import { launchApp } from '../../services/launchApp';
import { resetProgress } from '../../services/progressService';
import { startStudySession } from '../../services/studyService';
import { createContentSource } from '../support/createTestDevice';

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
});

function startFirstStep() {
  return startStudySession(app.context, { mode: 'step', sectionId: 'A-1' });
}

async function listCompleteStepIds({ context }: Pick<TestApp, 'context'> = app) {
  return (await loadCourse(context)).steps.filter(({ isComplete }) => isComplete).map(({ id }) => id);
}

describe('a step', () => {
  test('is completed by its quiz, whatever the answers', async () => {
    await completeStudySession(app, await startFirstStep(), false);
    expect(await listCompleteStepIds()).toEqual(['A-1']);
  });

  test('is incomplete while one rule has no answer', async () => {
    await answerQuestions(app, ['A0', 'A2', 'A4'], { isCorrect: true });
    expect(await listCompleteStepIds()).toEqual([]);
  });

  test('is incomplete after a reset', async () => {
    await completeStudySession(app, await startFirstStep(), true);
    await resetProgress(app.context);
    expect(await listCompleteStepIds()).toEqual([]);
  });

  test('asks its unseen statements first', async () => {
    const tables = createSyntheticTables(10);
    const questions = tables.questions.map((question) => ({
      ...question,
      groupId: `group-${question.topicId}0`,
    }));
    await updateContent(app, { ...tables, questions });
    await answerQuestions(app, ['A0', 'A2', 'A4', 'A6', 'A8'], { isCorrect: true });

    expect(listQuestionIds(await startFirstStep()).sort()).toEqual(['A1', 'A3', 'A5', 'A7', 'A9']);
  });

  test('is complete if format 3 stored answers to its rules', async () => {
    const device = await createFixtureDevice('format-3');
    const answeredIds = selectRows(device, 'select question_id from question_stats').flat();
    const answeredQuestions = device.tables.questions.filter(({ id }) => answeredIds.includes(id));
    const [firstStep, secondStep] = device.tables.lessonSections;
    const lessonSections = [
      { ...firstStep, groupIds: answeredQuestions.map(({ groupId }) => groupId) },
      secondStep,
    ];
    device.dependencies.content = createContentSource({ ...device.tables, lessonSections });

    expect(await listCompleteStepIds(await launchApp(device.dependencies))).toEqual([firstStep.id]);
  });
});

describe('the final review', () => {
  test('lists a rule last answered wrongly before one since answered correctly', async () => {
    await answerQuestions(app, ['A0', 'B0'], { isCorrect: false });
    await answerQuestions(app, ['A1', 'C0'], { isCorrect: true });

    expect((await loadFinalReview(app.context)).missedRules).toMatchObject([
      { id: 'group-B0' },
      { id: 'group-A0' },
    ]);
  });

  test('starts with the key points of the weakest topic', async () => {
    await answerQuestions(
      app,
      Array.from({ length: 10 }, (_, index) => `C${index}`),
      { isCorrect: false },
    );
    expect((await loadFinalReview(app.context)).topics[0].keyPoints).toBe('- Point C');
  });
});

describe('the answers per day', () => {
  async function listAnswerCounts() {
    return (await loadDailyAnswerCounts(app.context)).map(({ answerCount }) => answerCount);
  }

  test('are divided at local midnight', async () => {
    app.clock.now = getLocalMidnight(app.clock.now, 1) - 1;
    await answerQuestions(app, ['A0', 'A1'], { isCorrect: true });
    app.clock.now += 1;
    await answerQuestions(app, ['A2'], { isCorrect: false });

    expect((await listAnswerCounts()).slice(-3)).toEqual([0, 2, 1]);
  });

  test('cover 14 days', async () => {
    await answerQuestions(app, ['A0'], { isCorrect: true });
    app.clock.now += 13 * DAY_MS;
    expect(await listAnswerCounts()).toEqual([1, ...Array(13).fill(0)]);
  });

  test('exclude a running exam', async () => {
    await answerExam(app);
    expect(await listAnswerCounts()).toEqual(Array(14).fill(0));
  });
});
