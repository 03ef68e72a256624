import { dumpContent, dumpProgress } from './support/databaseState';
import {
  answerExam,
  answerQuestions,
  completeExam,
  createAnswer,
  listQuestionIds,
  seedProgress,
  startTopicSession,
} from './support/learnerActions';
import {
  createSyntheticTables,
  invertAnswers,
  replaceTexts,
  withdrawQuestions,
} from './support/syntheticTables';
import { launchTestApp, restartApp, updateContent, type TestApp } from './support/testApp';
import { loadQuestions, searchContent } from '../../services/contentService';
import { startExam, submitExam } from '../../services/examService';
import { loadProgressOverview, loadSession } from '../../services/progressService';
import { loadSavedQuestionIds, setQuestionSaved } from '../../services/savedQuestionService';
import { recordStudyAnswer, startStudySession } from '../../services/studyService';
import { readSampleTables } from '../support/sampleTables';

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
});

test('an update changes no progress row', async () => {
  await seedProgress(app);
  const progressBefore = dumpProgress(app);
  await updateContent(app, createSyntheticTables(50));
  expect(dumpProgress(app)).toEqual(progressBefore);
});

test('a lower contentVersion replaces every content table', async () => {
  const firstContentSource = app.dependencies.content;
  const firstContent = dumpContent(app);
  await updateContent(app, readSampleTables());
  app.dependencies.content = firstContentSource;
  await restartApp(app);
  expect(dumpContent(app)).toEqual(firstContent);
});

describe('a withdrawn question', () => {
  beforeEach(async () => {
    await answerQuestions(app, ['A40', 'A41'], { isCorrect: false });
    await setQuestionSaved(app.context, 'A40', true);
    await updateContent(app, withdrawQuestions(app.tables, ['A40']));
  });

  test('is excluded from the counts', async () => {
    const { topics } = await loadProgressOverview(app.context);
    expect(topics[0]).toMatchObject({
      questionCount: 43,
      seenCount: 1,
      answerCount: 1,
      wrongCount: 1,
      reviewCount: 1,
    });
  });

  test('is excluded from review sessions', async () => {
    const session = await startStudySession(app.context, { mode: 'review', filter: { isInReview: true } });
    expect(listQuestionIds(session)).toEqual(['A41']);
  });

  test('is excluded from the saved questions', async () => {
    expect(await loadSavedQuestionIds(app.context)).toEqual([]);
  });

  test('is excluded from search results', async () => {
    expect((await searchContent(app.context, 'A40')).questionIds).toEqual([]);
  });

  test('has its progress again when a later version restores it', async () => {
    await updateContent(app, createSyntheticTables());
    expect((await loadProgressOverview(app.context)).topics[0].reviewCount).toBe(2);
    expect(await loadSavedQuestionIds(app.context)).toEqual(['A40']);
  });
});

describe('a session that holds a withdrawn question', () => {
  test('a submitted exam keeps its score and still opens', async () => {
    const exam = await completeExam(app, { wrongCount: 4 });
    await updateContent(app, withdrawQuestions(app.tables, [exam.items[0].questionId]));
    expect(await loadSession(app.context, exam.id)).toEqual(exam);
    expect(await loadQuestions(app.context, listQuestionIds(exam))).toHaveLength(29);
  });

  test.each([5, 25])('an active exam is abandoned %i minutes after its start', async (elapsedMinutes) => {
    const exam = await startExam(app.context, 20);
    app.clock.now += elapsedMinutes * 60_000;
    await updateContent(app, withdrawQuestions(app.tables, [exam.items[29].questionId]));
    expect(app.interruptedExam).toBeNull();
    expect(await loadSession(app.context, exam.id)).toMatchObject({ state: 'abandoned' });
  });

  test('an active study session is abandoned', async () => {
    const session = await startTopicSession(app);
    await updateContent(app, withdrawQuestions(app.tables, [session.items[9].questionId]));
    expect(await loadSession(app.context, session.id)).toMatchObject({ state: 'abandoned' });
  });
});

test('a session without withdrawn questions stays active', async () => {
  const session = await startTopicSession(app, 'A');
  await updateContent(app, withdrawQuestions(app.tables, ['B1']));
  expect(await loadSession(app.context, session.id)).toEqual(session);
});

test('a new exam draws no withdrawn question', async () => {
  await completeExam(app, { blankCount: 30 });
  const withdrawnIds = app.tables.questions.filter(({ answer }) => answer).map(({ id }) => id);
  await updateContent(app, withdrawQuestions(app.tables, withdrawnIds));
  const questionIds = listQuestionIds(await startExam(app.context, 20));
  expect(questionIds.filter((id) => withdrawnIds.includes(id))).toEqual([]);
});

describe('a changed question', () => {
  test('is found by its new text', async () => {
    await updateContent(app, replaceTexts(app.tables, { A1: 'Reworded' }));
    expect((await searchContent(app.context, 'reworded')).questionIds).toEqual(['A1']);
  });

  test('does not change the grades of a submitted exam', async () => {
    const exam = await completeExam(app);
    await updateContent(app, invertAnswers(app.tables, listQuestionIds(exam)));
    expect(await loadSession(app.context, exam.id)).toEqual(exam);
  });

  test('is graded by its new answer in a running exam', async () => {
    const exam = await answerExam(app);
    await updateContent(app, invertAnswers(app.tables, [exam.items[0].questionId]));
    expect(await submitExam(app.context, exam.id)).toMatchObject({ errorCount: 1 });
  });

  test('is graded by its new answer in an active study session', async () => {
    const session = await startTopicSession(app);
    const previouslyCorrectAnswer = createAnswer(app, session, 0, true);
    await updateContent(app, invertAnswers(app.tables, [session.items[0].questionId]));
    expect(await recordStudyAnswer(app.context, previouslyCorrectAnswer)).toMatchObject({ isCorrect: false });
  });
});
