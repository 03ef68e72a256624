import { countRows, dumpProgress } from './support/databaseState';
import {
  answerExam,
  completeExam,
  createAnswer,
  listQuestionIds,
  startTopicSession,
} from './support/learnerActions';
import { createSyntheticTables } from './support/syntheticTables';
import { launchTestApp, type TestApp } from './support/testApp';
import { abandonExam, recordExamAnswer, startExam, submitExam } from '../../services/examService';
import { loadExamHistoryPage, loadQuestionStat, loadSession } from '../../services/progressService';
import { readSampleTables } from '../support/sampleTables';

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
});

async function drawQuestions() {
  const exam = await startExam(app.context, 20);
  await abandonExam(app.context, exam.id);
  return listQuestionIds(exam).map((questionId) => app.tables.questions.find(({ id }) => id === questionId)!);
}

describe('starting', () => {
  test('draws one question per topic and a second from topics 5, 12, 13, 17 and 22', async () => {
    app = await launchTestApp(readSampleTables());
    const everyTopicId = Array.from({ length: 25 }, (_, index) => String(index + 1));
    const topicIds = (await drawQuestions()).map((question) => question.topicId);
    expect(topicIds.sort()).toEqual([...everyTopicId, '5', '12', '13', '17', '22'].sort());
  });

  test('draws from 30 distinct groups', async () => {
    expect(new Set((await drawQuestions()).map((question) => question.groupId)).size).toBe(30);
  });

  test('draws a duplicated statement at most once', async () => {
    const tables = createSyntheticTables();
    for (const question of tables.questions.slice(1)) question.duplicateOfId = question.answer ? 'A0' : null;
    app = await launchTestApp(tables);
    expect((await drawQuestions()).filter((question) => question.answer).length).toBeLessThanOrEqual(1);
  });

  test('avoids the last submitted exam, even after abandoned exams and a clock set back', async () => {
    await completeExam(app, { blankCount: 30 });
    app.clock.now -= 86_400_000;
    const lastExamIds = listQuestionIds(await completeExam(app, { blankCount: 30 }));
    const questions = [...(await drawQuestions()), ...(await drawQuestions())];
    expect(questions.filter(({ id }) => lastExamIds.includes(id))).toEqual([]);
  });

  test('two concurrent calls start one exam', async () => {
    const [firstExam, secondExam] = await Promise.all([
      startExam(app.context, 20),
      startExam(app.context, 20),
    ]);
    expect(secondExam).toEqual(firstExam);
    expect(countRows(app, 'sessions')).toBe(1);
  });

  test('an exam leaves the active study session unchanged', async () => {
    const studySession = await startTopicSession(app);
    await completeExam(app);
    expect(await loadSession(app.context, studySession.id)).toEqual(studySession);
  });
});

describe('answering', () => {
  test('stores the answer without a grade', async () => {
    const { id } = await startExam(app.context, 20);
    const exam = await recordExamAnswer(app.context, { sessionId: id, position: 7, givenAnswer: false });
    expect(exam.items[7]).toMatchObject({ givenAnswer: false, isCorrect: null });
    expect(await loadSession(app.context, id)).toEqual(exam);
  });

  test('changes no statistics before submission', async () => {
    await answerExam(app, { wrongCount: 5 });
    expect(countRows(app, 'question_stats')).toBe(0);
  });

  test('only the last answer to a question counts', async () => {
    const exam = await answerExam(app, { wrongCount: 1 });
    await recordExamAnswer(app.context, createAnswer(app, exam, 0, true));
    expect(await submitExam(app.context, exam.id)).toMatchObject({ errorCount: 0 });
    const stat = await loadQuestionStat(app.context, exam.items[0].questionId);
    expect(stat).toMatchObject({ timesAnswered: 1, timesWrong: 0 });
  });

  test('concurrent answers that precede a submission all count', async () => {
    const exam = await startExam(app.context, 20);
    const answers = exam.items.map(({ position }) => createAnswer(app, exam, position, true));
    await Promise.all([
      ...answers.map((answer) => recordExamAnswer(app.context, answer)),
      submitExam(app.context, exam.id),
    ]);
    expect(await loadSession(app.context, exam.id)).toMatchObject({ errorCount: 0 });
  });

  test.each([-1, 30, 0.5])('rejects position %d', async (position) => {
    const { id: sessionId } = await startExam(app.context, 20);
    const result = recordExamAnswer(app.context, { sessionId, position, givenAnswer: true });
    await expect(result).rejects.toThrow(`position is ${position}, expected 0 to 29.`);
  });

  test('rejects a study session', async () => {
    const answer = createAnswer(app, await startTopicSession(app), 0, true);
    await expect(recordExamAnswer(app.context, answer)).rejects.toThrow('Expected an exam');
  });

  test.each([
    ['submitted', submitExam],
    ['abandoned', abandonExam],
  ])('an answer changes nothing once the exam is %s', async (_state, endExam) => {
    const exam = await endExam(app.context, (await startExam(app.context, 20)).id);
    const progressBefore = dumpProgress(app);
    await recordExamAnswer(app.context, createAnswer(app, exam, 0, true));
    expect(dumpProgress(app)).toEqual(progressBefore);
  });
});

describe('submitting', () => {
  test.each([
    { wrongCount: 3, blankCount: 0, errorCount: 3, passed: true },
    { wrongCount: 4, blankCount: 0, errorCount: 4, passed: false },
    { wrongCount: 0, blankCount: 4, errorCount: 4, passed: false },
    { wrongCount: 30, blankCount: 0, errorCount: 30, passed: false },
    { wrongCount: 0, blankCount: 30, errorCount: 30, passed: false },
  ])('stores the score of $wrongCount wrong and $blankCount blank answers', async (row) => {
    const exam = await completeExam(app, row);
    expect(exam).toMatchObject({ state: 'submitted', errorCount: row.errorCount, passed: row.passed });
    expect(await loadSession(app.context, exam.id)).toEqual(exam);
  });

  test('updates the statistics of the answered questions', async () => {
    const [wrongId, correctId] = listQuestionIds(await completeExam(app, { wrongCount: 1 }));
    expect(await loadQuestionStat(app.context, wrongId)).toMatchObject({ timesWrong: 1, inReview: true });
    expect(await loadQuestionStat(app.context, correctId)).toMatchObject({ timesWrong: 0, inReview: false });
  });

  test('a blank answer changes no statistics', async () => {
    const exam = await completeExam(app, { blankCount: 1 });
    expect(await loadQuestionStat(app.context, exam.items[29].questionId)).toBeNull();
  });

  test('two concurrent calls count the answers once', async () => {
    const { id, items } = await answerExam(app);
    const results = await Promise.all([submitExam(app.context, id), submitExam(app.context, id)]);
    expect(results[1]).toEqual(results[0]);
    expect(await loadQuestionStat(app.context, items[0].questionId)).toMatchObject({ timesAnswered: 1 });
  });
});

describe('abandoning', () => {
  test('the exam enters neither history nor statistics', async () => {
    await abandonExam(app.context, (await answerExam(app, { wrongCount: 2 })).id);
    expect(await loadExamHistoryPage(app.context)).toEqual([]);
    expect(countRows(app, 'question_stats')).toBe(0);
  });

  test.each([
    ['abandoned', abandonExam, submitExam],
    ['submitted', submitExam, abandonExam],
  ])('an exam that is %s first keeps that state', async (state, endFirst, endSecond) => {
    const { id } = await startExam(app.context, 20);
    await Promise.all([endFirst(app.context, id), endSecond(app.context, id)]);
    expect(await loadSession(app.context, id)).toMatchObject({ state });
  });
});
