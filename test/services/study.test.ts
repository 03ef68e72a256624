import { selectRows } from './support/databaseState';
import {
  answerQuestions,
  completeStudySession,
  createAnswer,
  listQuestionIds,
  startTopicSession,
} from './support/learnerActions';
import { createSyntheticTables } from './support/syntheticTables';
import { launchTestApp, restartApp, type TestApp } from './support/testApp';
import { startExam } from '../../services/examService';
import { loadProgressOverview, loadQuestionStat, loadSession } from '../../services/progressService';
import { recordStudyAnswer, startStudySession } from '../../services/studyService';

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
});

async function loadActiveSession() {
  return (await loadProgressOverview(app.context)).activeStudySession;
}

describe('starting', () => {
  test.each([
    [10, 10],
    [40, 40],
    ['all', 44],
  ] as const)('size %s selects %i distinct questions of the topic', async (size, expectedCount) => {
    const session = await startStudySession(app.context, { mode: 'topic', filter: { topicId: 'B' }, size });
    expect(session).toMatchObject({ topicId: 'B', size: expectedCount, deadlineAt: null });
    expect(new Set(listQuestionIds(session).filter((id) => id.startsWith('B'))).size).toBe(expectedCount);
  });

  test.each([
    [30, 22],
    ['all', 44],
  ] as const)(
    'size %s selects %i of 22 statements that have two copies each',
    async (size, expectedCount) => {
      const tables = createSyntheticTables();
      for (let index = 0; index < 22; index += 1) tables.questions[22 + index].duplicateOfId = `A${index}`;
      app = await launchTestApp(tables);
      const session = await startStudySession(app.context, { mode: 'topic', filter: { topicId: 'A' }, size });
      expect(session.size).toBe(expectedCount);
      expect(new Set(listQuestionIds(session).map((id) => Number(id.slice(1)) % 22)).size).toBe(22);
    },
  );

  test('order unseen puts the answered questions last', async () => {
    await answerQuestions(app, ['A1', 'A2'], { isCorrect: true });
    await answerQuestions(app, ['A3'], { isCorrect: false });
    const session = await startStudySession(app.context, {
      mode: 'topic',
      filter: { topicId: 'A' },
      order: 'unseen',
    });
    expect(listQuestionIds(session).slice(-3).sort()).toEqual(['A1', 'A2', 'A3']);
  });

  test('a figure session holds exactly the questions of the figure', async () => {
    const session = await startStudySession(app.context, { mode: 'figure', filter: { figureId: 'hump' } });
    expect(listQuestionIds(session).sort()).toEqual(['A0', 'B0', 'C0']);
  });

  test('a targeted session holds 20 distinct questions', async () => {
    const session = await startStudySession(app.context, { mode: 'targeted' });
    expect(new Set(listQuestionIds(session)).size).toBe(20);
  });

  test('a new session abandons the active one and keeps its answers', async () => {
    const session = await startTopicSession(app);
    const item = await recordStudyAnswer(app.context, createAnswer(app, session, 0, false));
    await startTopicSession(app, 'B');
    expect(await loadSession(app.context, session.id)).toMatchObject({ state: 'abandoned' });
    expect(await loadQuestionStat(app.context, item.questionId)).toMatchObject({ timesWrong: 1 });
  });

  test('two concurrent calls leave one active session', async () => {
    const sessions = await Promise.all([startTopicSession(app), startTopicSession(app)]);
    expect(selectRows(app, "select id from sessions where state = 'active'")).toEqual([[sessions[1].id]]);
  });

  test('a study session leaves the running exam unchanged', async () => {
    const exam = await startExam(app.context, 20);
    await startTopicSession(app);
    expect(await loadSession(app.context, exam.id)).toEqual(exam);
  });

  test.each([{ isInReview: true }, { isSaved: true }, { questionIds: [] }, { topicId: 'unknown' }])(
    'the empty selection %j is rejected and keeps the active session',
    async (filter) => {
      const { id } = await startTopicSession(app);
      await expect(startStudySession(app.context, { mode: 'review', filter })).rejects.toThrow('No question');
      expect(await loadActiveSession()).toMatchObject({ id });
    },
  );
});

describe('answering', () => {
  test.each([
    { questionId: 'A0', givenAnswer: true, isCorrect: true },
    { questionId: 'A0', givenAnswer: false, isCorrect: false },
    { questionId: 'A1', givenAnswer: true, isCorrect: false },
    { questionId: 'A1', givenAnswer: false, isCorrect: true },
  ])('grades $givenAnswer to $questionId as $isCorrect', async ({ questionId, givenAnswer, isCorrect }) => {
    const { id } = await startStudySession(app.context, {
      mode: 'review',
      filter: { questionIds: [questionId] },
    });
    const item = await recordStudyAnswer(app.context, { sessionId: id, position: 0, givenAnswer });
    expect(item).toEqual({ position: 0, questionId, givenAnswer, isCorrect });
    expect((await loadSession(app.context, id)).items).toEqual([item]);
  });

  test('accumulates the statistics of the question', async () => {
    await answerQuestions(app, ['A1'], { isCorrect: false });
    app.clock.now += 1234;
    await answerQuestions(app, ['A1'], { isCorrect: true });
    expect(await loadQuestionStat(app.context, 'A1')).toEqual({
      questionId: 'A1',
      timesAnswered: 2,
      timesWrong: 1,
      lastAnswer: false,
      lastAnsweredAt: app.clock.now,
      inReview: true,
      reviewStreak: 1,
    });
  });

  test('of two concurrent answers to one question, only the first counts', async () => {
    const session = await startTopicSession(app);
    const [firstItem, secondItem] = await Promise.all([
      recordStudyAnswer(app.context, createAnswer(app, session, 0, false)),
      recordStudyAnswer(app.context, createAnswer(app, session, 0, true)),
    ]);
    expect([firstItem.isCorrect, secondItem.isCorrect]).toEqual([false, false]);
    expect(await loadQuestionStat(app.context, firstItem.questionId)).toMatchObject({ timesAnswered: 1 });
  });

  test('the last answer ends the session with its error count', async () => {
    const session = await startTopicSession(app);
    await recordStudyAnswer(app.context, createAnswer(app, session, 0, false));
    app.clock.now += 1234;
    await completeStudySession(app, session, true);
    expect(await loadSession(app.context, session.id)).toMatchObject({
      state: 'submitted',
      errorCount: 1,
      passed: null,
      endedAt: app.clock.now,
    });
  });

  test('repeating the last answer returns the stored item', async () => {
    const session = await startTopicSession(app);
    await completeStudySession(app, session, true);
    const item = await recordStudyAnswer(app.context, createAnswer(app, session, 9, false));
    expect(item.isCorrect).toBe(true);
  });

  test('rejects an exam', async () => {
    const answer = createAnswer(app, await startExam(app.context, 20), 0, true);
    await expect(recordStudyAnswer(app.context, answer)).rejects.toThrow('is an exam');
  });

  test('rejects a position outside the session', async () => {
    const answer = { sessionId: (await startTopicSession(app)).id, position: 10, givenAnswer: true };
    await expect(recordStudyAnswer(app.context, answer)).rejects.toThrow('no question at position 10');
  });
});

describe('the active session summary', () => {
  test('counts only its own answers, after a restart', async () => {
    await answerQuestions(app, ['B1', 'B2'], { isCorrect: true });
    const { id } = await startTopicSession(app);
    await recordStudyAnswer(app.context, { sessionId: id, position: 0, givenAnswer: false });
    await restartApp(app);
    expect(await loadActiveSession()).toMatchObject({ id, size: 10, answeredCount: 1 });
  });

  test.each([
    [{ mode: 'topic', filter: { topicId: 'B' } }, 'Topic B', 'limit.png'],
    [{ mode: 'figure', filter: { figureId: 'hump' } }, 'Dosso', 'hump.png'],
    [{ mode: 'targeted' }, null, null],
  ] as const)('of %j has subject %s', async (request, subject, thumbnailAssetName) => {
    await startStudySession(app.context, request);
    expect(await loadActiveSession()).toMatchObject({ mode: request.mode, subject, thumbnailAssetName });
  });

  test('is null when the session is complete', async () => {
    await completeStudySession(app, await startTopicSession(app), true);
    expect(await loadActiveSession()).toBeNull();
  });

  test('is null when only an exam is running', async () => {
    await startExam(app.context, 20);
    expect(await loadActiveSession()).toBeNull();
  });
});
