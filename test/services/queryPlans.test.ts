import { selectRows } from './support/databaseState';
import {
  completeStudySession,
  createAnswer,
  seedProgress,
  startTopicSession,
} from './support/learnerActions';
import { captureStatements } from './support/statementLog';
import { launchTestApp, restartApp, type TestApp } from './support/testApp';
import { loadCourse, loadDailyAnswerCounts } from '../../services/courseService';
import { recordExamAnswer, startExam, submitExam } from '../../services/examService';
import { loadExamHistoryPage, loadPassEstimate, loadProgressOverview } from '../../services/progressService';
import { startStudySession } from '../../services/studyService';

/** A table scan, an index scan, or a temporary index that SQLite builds by scanning. */
const SCAN_PATTERN = /\b(SCAN|AUTOMATIC|BLOOM|ANY)\b/;

let app: TestApp;
let sessions: Awaited<ReturnType<typeof seedProgress>>;

beforeEach(async () => {
  app = await launchTestApp();
  sessions = await seedProgress(app);
});

function explainStatement(sql: string) {
  return selectRows(app, `explain query plan ${sql}`).map((row) => String(row[3]));
}

async function explainOperation(runOperation: () => Promise<unknown>) {
  const statements = await captureStatements(app, runOperation);
  return statements.filter((sql) => !/^(begin|commit|pragma)/.test(sql)).flatMap(explainStatement);
}

async function startNextExam() {
  app.clock.now += 3_600_000;
  await startExam(app.context, 20);
}

test.each([
  ['a launch', () => restartApp(app)],
  ['the overview', () => loadProgressOverview(app.context)],
  ['a history page', () => loadExamHistoryPage(app.context, 100)],
  ['the course', () => loadCourse(app.context)],
  ['the answers per day', () => loadDailyAnswerCounts(app.context)],
  ['starting an exam', startNextExam],
  ['an exam answer', () => recordExamAnswer(app.context, createAnswer(app, sessions.exam, 5, true))],
  ['a submission', () => submitExam(app.context, sessions.exam.id)],
  ['starting a study session', () => startTopicSession(app)],
  ['starting a targeted quiz', () => startStudySession(app.context, { mode: 'targeted' })],
  ['answering a study session', () => completeStudySession(app, sessions.studySession, true)],
])('%s scans neither sessions nor session_items', async (_name, runOperation) => {
  const steps = (await explainOperation(runOperation)).filter((step) =>
    /\b(sessions|session_items)\b/.test(step),
  );
  expect(steps).not.toEqual([]);
  expect(steps.filter((step) => SCAN_PATTERN.test(step))).toEqual([]);
});

test.each([
  ['a history page', () => loadExamHistoryPage(app.context)],
  ['starting an exam', startNextExam],
])('%s reads exams in index order, without sorting', async (_name, runOperation) => {
  expect(await explainOperation(runOperation)).not.toContainEqual(expect.stringContaining('ORDER BY'));
});

test('the estimate reads neither sessions nor session_items', async () => {
  const steps = await explainOperation(() => loadPassEstimate(app.context));
  expect(steps).toEqual(['SCAN rule_records', 'SCAN topic_evidence']);
});

test('SCAN_PATTERN matches the plan of an unindexed query', () => {
  expect(explainStatement('select * from session_items where question_id = ?')[0]).toMatch(SCAN_PATTERN);
});
