import { dumpContent, dumpProgress, selectRows } from './support/databaseState';
import { answerQuestions, completeExam, listQuestionIds, seedProgress } from './support/learnerActions';
import { launchTestApp, restartApp, type TestApp } from './support/testApp';
import { seedHistory, TWO_WEEKS_OF_STUDY } from '../../dev/seedHistory';
import { abandonExam, startExam } from '../../services/examService';
import {
  EXAM_HISTORY_PAGE_SIZE,
  loadExamHistoryPage,
  loadProgressOverview,
  loadRuleProgress,
  resetProgress,
} from '../../services/progressService';
import { loadSavedQuestionIds, setQuestionSaved } from '../../services/savedQuestionService';
import { startStudySession } from '../../services/studyService';
import { readSampleTables } from '../support/sampleTables';

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
});

describe('statistics', () => {
  test('a fresh install has zero counts', async () => {
    const emptyTopic = { questionCount: 44, seenCount: 0, answerCount: 0, wrongCount: 0, reviewCount: 0 };
    expect(await loadProgressOverview(app.context)).toMatchObject({
      topics: [emptyTopic, emptyTopic, emptyTopic],
      recentVerdicts: [],
      examTotals: { examCount: 0, passedCount: 0 },
    });
  });

  test('each topic counts distinct questions, answers and wrong answers', async () => {
    await answerQuestions(app, ['A1', 'A2', 'A3', 'B1'], { isCorrect: true });
    await answerQuestions(app, ['A1'], { isCorrect: false });
    await answerQuestions(app, ['A1'], { isCorrect: false });
    expect((await loadProgressOverview(app.context)).topics).toMatchObject([
      { id: 'A', seenCount: 3, answerCount: 5, wrongCount: 2 },
      { id: 'B', seenCount: 1, answerCount: 1, wrongCount: 0 },
      { id: 'C', seenCount: 0, answerCount: 0, wrongCount: 0 },
    ]);
  });

  test('topics are in numeric order', async () => {
    app = await launchTestApp(readSampleTables());
    const { topics } = await loadProgressOverview(app.context);
    expect(topics.map((topic) => topic.number)).toEqual(Array.from({ length: 25 }, (_, index) => index + 1));
  });
});

describe('exam history', () => {
  test('the overview has the last five verdicts and the totals of all exams', async () => {
    for (const blankCount of [0, 30, 30, 0, 30, 0]) await completeExam(app, { blankCount });
    expect(await loadProgressOverview(app.context)).toMatchObject({
      recentVerdicts: [true, false, true, false, false],
      examTotals: { examCount: 6, passedCount: 3 },
    });
  });

  test('study sessions, abandoned exams and running exams are excluded', async () => {
    await answerQuestions(app, ['A1'], { isCorrect: true });
    await abandonExam(app.context, (await startExam(app.context, 20)).id);
    await startExam(app.context, 20);
    expect(await loadExamHistoryPage(app.context)).toEqual([]);
    expect((await loadProgressOverview(app.context)).examTotals.examCount).toBe(0);
  });

  test('the order is insertion order when the clock is set back', async () => {
    const firstExam = await completeExam(app, { wrongCount: 4 });
    app.clock.now -= 86_400_000;
    const secondExam = await completeExam(app, { wrongCount: 1 });
    expect(await loadExamHistoryPage(app.context)).toMatchObject([
      { id: secondExam.id, startedAt: secondExam.startedAt, errorCount: 1, passed: true },
      { id: firstExam.id, startedAt: firstExam.startedAt, errorCount: 4, passed: false },
    ]);
  });

  test('consecutive pages hold every exam exactly once', async () => {
    const examCount = EXAM_HISTORY_PAGE_SIZE + 15;
    await seedHistory(app.context, { ...TWO_WEEKS_OF_STUDY, examCount, sessionsPerTopic: 0 });
    const examIds = selectRows(app, 'select id from sessions order by sequence desc').flat();
    const firstPage = await loadExamHistoryPage(app.context);
    const secondPage = await loadExamHistoryPage(app.context, firstPage.at(-1)!.sequence);
    expect(secondPage).toHaveLength(15);
    expect([...firstPage, ...secondPage].map((exam) => exam.id)).toEqual(examIds);
  });
});

describe('saved questions', () => {
  function saveQuestions(questionIds: string[]) {
    return Promise.all(questionIds.map((questionId) => setQuestionSaved(app.context, questionId, true)));
  }

  test('are listed most recent first, after a restart', async () => {
    await saveQuestions(['B1', 'C1', 'A1']);
    await restartApp(app);
    expect(await loadSavedQuestionIds(app.context)).toEqual(['A1', 'C1', 'B1']);
  });

  test('two concurrent saves store one entry', async () => {
    await saveQuestions(['A1', 'A1']);
    expect(await loadSavedQuestionIds(app.context)).toEqual(['A1']);
  });

  test('removing one keeps the others', async () => {
    await saveQuestions(['A1', 'A2']);
    await setQuestionSaved(app.context, 'A1', false);
    expect(await loadSavedQuestionIds(app.context)).toEqual(['A2']);
  });

  test('saving changes no count in the overview', async () => {
    const overviewBefore = await loadProgressOverview(app.context);
    await saveQuestions(['A1']);
    expect(await loadProgressOverview(app.context)).toEqual(overviewBefore);
  });

  test('a session holds exactly the saved questions, whatever their statistics', async () => {
    await saveQuestions(['A1', 'B1']);
    await answerQuestions(app, ['A1'], { isCorrect: true });
    await answerQuestions(app, ['C1'], { isCorrect: false });
    const session = await startStudySession(app.context, { mode: 'saved', filter: { isSaved: true } });
    expect(listQuestionIds(session).sort()).toEqual(['A1', 'B1']);
  });
});

describe('reset', () => {
  test('empties every progress table', async () => {
    await seedProgress(app);
    await resetProgress(app.context);
    expect(Object.values(dumpProgress(app)).join('')).toBe('');
  });

  test('restores the overview of a fresh install', async () => {
    const freshOverview = await loadProgressOverview(app.context);
    await seedProgress(app);
    await resetProgress(app.context);
    expect(await loadProgressOverview(app.context)).toEqual(freshOverview);
  });

  test('keeps the content', async () => {
    const contentBefore = dumpContent(app);
    await resetProgress(app.context);
    expect(dumpContent(app)).toEqual(contentBefore);
  });

  test('makes every rule unseen', async () => {
    const freshRules = await loadRuleProgress(app.context);
    await seedProgress(app);
    await resetProgress(app.context);
    expect(await loadRuleProgress(app.context)).toEqual(freshRules);
  });
});
