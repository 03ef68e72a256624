import { dumpProgress } from './support/databaseState';
import { createAnswer, seedProgress, startTopicSession } from './support/learnerActions';
import { captureStatements } from './support/statementLog';
import { copyDevice, launchTestApp, type TestApp } from './support/testApp';
import { createSeededRandom } from '../../dev/createSeededRandom';
import { failStatement } from '../../dev/stand-ins/interceptStatements';
import { abandonExam, recordExamAnswer, startExam, submitExam } from '../../services/examService';
import { launchApp } from '../../services/launchApp';
import { resetProgress } from '../../services/progressService';
import { loadSavedQuestionIds, setQuestionSaved } from '../../services/savedQuestionService';
import { recordStudyAnswer, startStudySession } from '../../services/studyService';
import type { TestDevice } from '../support/createTestDevice';

let app: TestApp;
let sessions: Awaited<ReturnType<typeof seedProgress>>;

beforeEach(async () => {
  app = await launchTestApp();
  sessions = await seedProgress(app);
});

/** Restarts the random sequence and the ids too, so that each run of an operation writes the same rows. */
function launchDeterministicApp({ dependencies }: TestDevice) {
  let idCount = 0;
  const generateId = () => `id-${(idCount += 1)}`;
  return launchApp({ ...dependencies, random: createSeededRandom(1), generateId });
}

async function launchCopy(source: TestApp): Promise<TestApp> {
  const device = await copyDevice(source);
  return { ...device, ...(await launchDeterministicApp(device)) };
}

/** Fails each statement of `runOperation` up to its commit, each on its own copy of the database. */
async function expectAtomicity(runOperation: (copy: TestApp) => Promise<unknown>) {
  const control = await launchCopy(app);
  const progressBefore = dumpProgress(control);
  const statements = await captureStatements(control, () => runOperation(control));
  const progressAfter = dumpProgress(control);
  expect(progressAfter).not.toEqual(progressBefore);
  expect(statements).toEqual(expect.arrayContaining(['begin immediate', 'commit']));

  for (const [index, failedSql] of statements.slice(0, statements.lastIndexOf('commit') + 1).entries()) {
    const expectProgress = (device: TestDevice, expected: object) =>
      expect({ failedSql, ...dumpProgress(device) }).toEqual({ failedSql, ...expected });

    const copy = await launchCopy(app);
    copy.setInterceptor(failStatement(/./, index + 1));
    await expect(runOperation(copy)).rejects.toThrow();
    expectProgress(copy, progressBefore);

    const reopened = await launchCopy(copy);
    expectProgress(reopened, progressBefore);
    await runOperation(reopened);
    expectProgress(await copyDevice(reopened), progressAfter);
  }
}

describe('whichever statement fails, nothing changes and a retry succeeds', () => {
  test('starting an exam', async () => {
    await submitExam(app.context, sessions.exam.id);
    await expectAtomicity(({ context }) => startExam(context, 20));
  });

  test('answering in an exam', async () => {
    const answer = createAnswer(app, sessions.exam, 10, true);
    await expectAtomicity(({ context }) => recordExamAnswer(context, answer));
  });

  test('submitting an exam', () => expectAtomicity(({ context }) => submitExam(context, sessions.exam.id)));

  test('abandoning an exam', () => expectAtomicity(({ context }) => abandonExam(context, sessions.exam.id)));

  test('replacing the study session', () => expectAtomicity((copy) => startTopicSession(copy, 'B')));

  test('answering in a study session', async () => {
    const answer = createAnswer(app, sessions.studySession, 1, false);
    await expectAtomicity(({ context }) => recordStudyAnswer(context, answer));
  });

  test('giving the last answer of a study session', async () => {
    const session = await startStudySession(app.context, { mode: 'review', filter: { questionIds: ['A1'] } });
    await expectAtomicity(({ context }) => recordStudyAnswer(context, createAnswer(app, session, 0, false)));
  });

  test('saving a question', () => expectAtomicity(({ context }) => setQuestionSaved(context, 'B1', true)));

  test('resetting the progress', () => expectAtomicity(({ context }) => resetProgress(context)));
});

test('a reset succeeds when restoring foreign keys fails after its commit', async () => {
  app.setInterceptor(failStatement(/foreign_keys = on/));
  await resetProgress(app.context);
  expect(await loadSavedQuestionIds(app.context)).toEqual([]);
});

describe('concurrently with a transaction whose commit fails', () => {
  test('another write is kept', async () => {
    app.setInterceptor(failStatement(/^commit/));
    await Promise.allSettled([resetProgress(app.context), setQuestionSaved(app.context, 'B1', true)]);
    const reopened = await launchCopy(app);
    expect(await loadSavedQuestionIds(reopened.context)).toEqual(['B1', 'A0']);
  });

  test('a read sees no uncommitted change', async () => {
    let pendingRead: Promise<string[]> | undefined;
    app.setInterceptor(async (sql) => {
      if (sql !== 'commit') return;
      pendingRead = loadSavedQuestionIds(app.context);
      await new Promise(setImmediate);
      throw new Error('Injected commit failure.');
    });
    await expect(resetProgress(app.context)).rejects.toThrow('Injected commit failure.');
    expect(await pendingRead).toEqual(['A0']);
  });
});

test('no later write commits a transaction whose commit and rollback both failed', async () => {
  app.setInterceptor((sql) => {
    if (sql === 'commit' || sql === 'rollback') throw new Error(`Injected ${sql} failure.`);
  });
  await expect(resetProgress(app.context)).rejects.toThrow('Injected commit failure.');
  app.setInterceptor(undefined);

  const saveQuestion = () => setQuestionSaved(app.context, 'B1', true);
  await saveQuestion().catch(saveQuestion);
  const reopened = await launchCopy(app);
  expect(await loadSavedQuestionIds(reopened.context)).toEqual(['B1', 'A0']);
});
