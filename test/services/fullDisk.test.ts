import { countRows, dumpProgress, selectValue } from './support/databaseState';
import { answerExam, createAnswer, seedProgress } from './support/learnerActions';
import { createSyntheticTables } from './support/syntheticTables';
import {
  bundleContent,
  captureLaunchFailure,
  launchTestApp,
  restartApp,
  type TestApp,
} from './support/testApp';
import { searchContent } from '../../services/contentService';
import { openDatabase } from '../../services/database/openDatabase';
import { submitExam } from '../../services/examService';
import { launchApp } from '../../services/launchApp';
import { loadProgressOverview, resetProgress } from '../../services/progressService';
import { recordStudyAnswer, startStudySession } from '../../services/studyService';
import { createTestDevice, type TestDevice } from '../support/createTestDevice';

const DISK_FULL_ERROR = { cause: { message: 'database or disk is full' } };

/** SQLite then refuses to allocate a page, until the file is reopened or `freeDisk` is called. */
function fillDisk(device: TestDevice) {
  device.sqlite.run(`pragma max_page_count = ${selectValue(device, 'pragma page_count') || 1}`);
}

function freeDisk(device: TestDevice) {
  device.sqlite.run('pragma max_page_count = 1000000');
}

function startWholeTopicSession(app: TestApp) {
  return startStudySession(app.context, { mode: 'topic', filter: { topicId: 'A' } });
}

describe('on a first launch', () => {
  test('a failed migration succeeds once there is space', async () => {
    const device = await createTestDevice({ tables: createSyntheticTables() });
    fillDisk(device);
    expect(await captureLaunchFailure(device)).toBe('unreadableDatabase');
    freeDisk(device);
    expect(await captureLaunchFailure(device)).toBeNull();
  });

  test('a failed import succeeds once there is space', async () => {
    const device = await createTestDevice({ tables: createSyntheticTables() });
    await openDatabase(device.dependencies.openConnection);
    fillDisk(device);
    expect(await captureLaunchFailure(device)).toBe('import');
    freeDisk(device);
    await launchApp(device.dependencies);
    expect(countRows(device, 'questions')).toBe(device.tables.questions.length);
  });
});

describe('with stored progress', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchTestApp(createSyntheticTables(100));
    await seedProgress(app);
    fillDisk(app);
  });

  test('the app launches and resumes the exam', async () => {
    expect((await launchApp(app.dependencies)).interruptedExam).toMatchObject({ state: 'active' });
  });

  test('a session that exceeds the free space is reported and changes nothing', async () => {
    const progressBefore = dumpProgress(app);
    await expect(startWholeTopicSession(app)).rejects.toMatchObject(DISK_FULL_ERROR);
    expect(dumpProgress(app)).toEqual(progressBefore);
  });

  test('progress and content stay readable after a failed write', async () => {
    const overviewBefore = await loadProgressOverview(app.context);
    await expect(startWholeTopicSession(app)).rejects.toMatchObject(DISK_FULL_ERROR);
    expect(await loadProgressOverview(app.context)).toEqual(overviewBefore);
    expect((await searchContent(app.context, 'B99')).questionIds).toEqual(['B99']);
  });

  test('a content update that exceeds the free space keeps the progress', async () => {
    const progressBefore = dumpProgress(app);
    bundleContent(app, createSyntheticTables(200));
    expect(await captureLaunchFailure(app)).toBe('import');
    freeDisk(app);
    await restartApp(app);
    expect(dumpProgress(app)).toEqual(progressBefore);
  });

  test('a reset needs no additional page', async () => {
    await resetProgress(app.context);
    expect(countRows(app, 'sessions')).toBe(0);
  });
});

describe('when the statistics table has no free space', () => {
  async function launchWithFullStatistics() {
    const app = await launchTestApp(createSyntheticTables(250));
    const exam = await answerExam(app, { wrongCount: 2 });
    const session = await startWholeTopicSession(app);
    // Rows of withdrawn questions use up the pages that question_stats already has.
    fillDisk(app);
    expect(() => {
      for (let index = 0; index < 10_000; index += 1) {
        app.sqlite.run('insert into question_stats values (?, 1, 0, 1, 0, 0, 0)', [`withdrawn-${index}`]);
      }
    }).toThrow('database or disk is full');
    return { app, exam, session };
  }

  test('a failed study answer leaves the question answerable', async () => {
    const { app, session } = await launchWithFullStatistics();
    const answers = session.items
      .slice(0, 5)
      .map(({ position }) => createAnswer(app, session, position, true));
    const recordAnswers = () => answers.map((answer) => recordStudyAnswer(app.context, answer));
    const results = await Promise.allSettled(recordAnswers());
    expect(results.at(-1)).toMatchObject({ reason: DISK_FULL_ERROR });
    const committedCount = results.filter(({ status }) => status === 'fulfilled').length;
    expect(selectValue(app, 'select count(is_correct) from session_items')).toBe(committedCount);

    freeDisk(app);
    await Promise.all(recordAnswers());
    expect((await loadProgressOverview(app.context)).topics[0].answerCount).toBe(5);
  });

  test('a failed submission keeps every answer', async () => {
    const { app, exam } = await launchWithFullStatistics();
    await expect(submitExam(app.context, exam.id)).rejects.toMatchObject(DISK_FULL_ERROR);
    await restartApp(app);
    expect(app.interruptedExam).toEqual(exam);
  });

  test('a launch that cannot submit the expired exam fails, and a retry with space submits it', async () => {
    const { app } = await launchWithFullStatistics();
    app.clock.now += 3_600_000;
    expect(await captureLaunchFailure(app)).toBe('unreadableDatabase');
    freeDisk(app);
    await restartApp(app);
    expect(app.interruptedExam).toMatchObject({ state: 'submitted', errorCount: 2 });
  });
});
