import { answerExam, createAnswer } from './support/learnerActions';
import { launchTestApp, restartApp, type TestApp } from './support/testApp';
import { isExtendedExam } from '../../domain/examTime';
import { abandonExam, recordExamAnswer, startExam, submitExam } from '../../services/examService';
import { loadExamHistoryPage } from '../../services/progressService';
import { START_TIME } from '../support/createTestDevice';

const MINUTE_MS = 60_000;
const DEADLINE = START_TIME + 20 * MINUTE_MS;

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
});

test.each([20, 40])('the deadline is %i minutes after the start', async (durationMinutes) => {
  expect(await startExam(app.context, durationMinutes)).toMatchObject({
    startedAt: START_TIME,
    deadlineAt: START_TIME + durationMinutes * MINUTE_MS,
  });
});

test('an answer 1 ms before the deadline is stored', async () => {
  const { id: sessionId } = await startExam(app.context, 20);
  app.clock.now = DEADLINE - 1;
  const exam = await recordExamAnswer(app.context, { sessionId, position: 0, givenAnswer: true });
  expect([exam.state, exam.items[0].givenAnswer]).toEqual(['active', true]);
});

test('an answer at the deadline submits the exam without that answer', async () => {
  const exam = await answerExam(app, { blankCount: 4 });
  app.clock.now = DEADLINE;
  const result = await recordExamAnswer(app.context, createAnswer(app, exam, 29, true));
  expect(result).toMatchObject({ state: 'submitted', errorCount: 4 });
});

test.each([
  ['the current time during the exam', START_TIME + 5000, START_TIME + 5000],
  ['the deadline after a clock jump forward', DEADLINE + 5000, DEADLINE],
  ['the start after a clock jump backward', START_TIME - 5000, START_TIME],
])('endedAt is %s', async (_name, now, endedAt) => {
  const exam = await startExam(app.context, 20);
  app.clock.now = now;
  expect(await submitExam(app.context, exam.id)).toMatchObject({ endedAt });
});

test('abandoning an expired exam submits it', async () => {
  const exam = await startExam(app.context, 20);
  app.clock.now = DEADLINE;
  expect(await abandonExam(app.context, exam.id)).toMatchObject({ state: 'submitted' });
});

test('starting an exam submits the expired one first', async () => {
  const expiredExam = await startExam(app.context, 20);
  app.clock.now = DEADLINE;
  expect(await startExam(app.context, 20)).toMatchObject({ state: 'active', startedAt: DEADLINE });
  expect(await loadExamHistoryPage(app.context)).toMatchObject([{ id: expiredExam.id }]);
});

describe('after a restart', () => {
  test('an exam before its deadline resumes with its answers', async () => {
    const exam = await answerExam(app, { wrongCount: 2, blankCount: 15 });
    app.clock.now = DEADLINE - 1;
    await restartApp(app);
    expect(app.interruptedExam).toEqual(exam);
  });

  test('an expired exam is submitted with endedAt at its deadline', async () => {
    await answerExam(app, { wrongCount: 1, blankCount: 1 });
    app.clock.now = DEADLINE + MINUTE_MS;
    await restartApp(app);
    expect(app.interruptedExam).toMatchObject({ state: 'submitted', endedAt: DEADLINE, errorCount: 2 });
  });

  test('an expired exam is reported by the first launch only', async () => {
    await startExam(app.context, 20);
    app.clock.now = DEADLINE;
    await restartApp(app);
    await restartApp(app);
    expect(app.interruptedExam).toBeNull();
  });
});

describe('extra time', () => {
  test('an extended exam resumes after 39 minutes', async () => {
    const exam = await startExam(app.context, 40);
    app.clock.now += 39 * MINUTE_MS;
    await restartApp(app);
    expect(app.interruptedExam).toEqual(exam);
  });

  test('a running exam keeps its deadline when the duration changes', async () => {
    await startExam(app.context, 20);
    expect(await startExam(app.context, 40)).toMatchObject({ deadlineAt: DEADLINE });
  });

  test('history identifies the extended exams', async () => {
    await submitExam(app.context, (await startExam(app.context, 20)).id);
    await submitExam(app.context, (await startExam(app.context, 40)).id);
    expect((await loadExamHistoryPage(app.context)).map(isExtendedExam)).toEqual([true, false]);
  });
});
