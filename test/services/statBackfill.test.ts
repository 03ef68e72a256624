import { answerExam, answerQuestions } from './support/learnerActions';
import { launchTestApp } from './support/testApp';
import { MIN_RETEST_INTERVAL_MS } from '../../domain/questionStat';
import migrations from '../../services/database/migrations/statements.json';
import { selectQuestionStats } from '../../services/database/statRepository';
import { submitExam } from '../../services/examService';

const BACKFILL_STATEMENTS = migrations[2].filter((statement) => !statement.startsWith('ALTER TABLE'));

let app: Awaited<ReturnType<typeof launchTestApp>>;

beforeEach(async () => {
  app = await launchTestApp();
});

function readStats() {
  return app.context.database.read(selectQuestionStats);
}

/** Clears the columns that format 3 added, and returns the statistics after its backfill. */
function backfillStats() {
  app.sqlite.run(
    'update question_stats set first_answer = null, first_answered_at = null, last_retest_answer = null, last_retested_at = null',
  );
  for (const statement of BACKFILL_STATEMENTS) app.sqlite.run(statement);
  return readStats();
}

test.each([
  { grades: [true, true, false, true, true], intervalMs: MIN_RETEST_INTERVAL_MS },
  { grades: [false, true, true, true], intervalMs: MIN_RETEST_INTERVAL_MS },
  { grades: [true, false], intervalMs: MIN_RETEST_INTERVAL_MS },
  { grades: [true, false], intervalMs: MIN_RETEST_INTERVAL_MS - 1 },
])('restores the statistics of the grades $grades, $intervalMs ms apart', async ({ grades, intervalMs }) => {
  for (const isCorrect of grades) {
    await answerQuestions(app, ['A1'], { isCorrect });
    app.clock.now += intervalMs;
  }
  const expectedStats = await readStats();
  expect(await backfillStats()).toEqual(expectedStats);
});

test('dates exam answers at the submission', async () => {
  const exam = await answerExam(app, { wrongCount: 2 });
  app.clock.now += 1000;
  await submitExam(app.context, exam.id);
  const expectedStats = await readStats();
  expect(await backfillStats()).toEqual(expectedStats);
});

test('ignores the answers of a running exam', async () => {
  await submitExam(app.context, (await answerExam(app, { wrongCount: 0 })).id);
  await submitExam(app.context, (await answerExam(app, { wrongCount: 0 })).id);
  app.clock.now += MIN_RETEST_INTERVAL_MS;
  await answerExam(app, { wrongCount: 2 });
  const expectedStats = await readStats();
  expect(await backfillStats()).toEqual(expectedStats);
});
