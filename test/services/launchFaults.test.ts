import {
  countRows,
  dumpAnswers,
  dumpContent,
  dumpProgress,
  dumpSchema,
  selectValue,
} from './support/databaseState';
import { seedProgress } from './support/learnerActions';
import { createFixtureDevice } from './support/progressFixtures';
import { captureStatements } from './support/statementLog';
import { createSyntheticTables, withdrawQuestions } from './support/syntheticTables';
import { bundleContent, captureLaunchFailure, copyDevice, launchTestApp } from './support/testApp';
import { failStatement } from '../../dev/stand-ins/interceptStatements';
import { openDatabase } from '../../services/database/openDatabase';
import { launchApp } from '../../services/launchApp';
import { createTestDevice, type TestDevice } from '../support/createTestDevice';

/** 501 questions, which take two batches. */
const TWO_BATCH_TABLES = createSyntheticTables(167);
const SMALL_TABLES = createSyntheticTables(20);

const launchDevice = (device: TestDevice) => launchApp(device.dependencies);
const migrateDevice = (device: TestDevice) => openDatabase(device.dependencies.openConnection);

/**
 * Runs `runOperation` on copies of `device`: once without a failure, then failing each statement in turn,
 * from the first that matches `firstPattern`.
 */
async function failEachStatement(
  device: TestDevice,
  runOperation: (device: TestDevice) => Promise<unknown>,
  firstPattern = /./,
) {
  const control = await copyDevice(device);
  const statements = await captureStatements(control, () => runOperation(control));
  expect(statements).toEqual(expect.arrayContaining(['begin immediate', 'commit']));

  const reopenedDevices: TestDevice[] = [];
  const firstIndex = statements.findIndex((sql) => firstPattern.test(sql));
  for (let index = firstIndex; index < statements.length; index += 1) {
    const copy = await copyDevice(device);
    copy.setInterceptor(failStatement(/./, index + 1));
    await expect(runOperation(copy)).rejects.toThrow();
    reopenedDevices.push(await copyDevice(copy));
    copy.sqlite.close();
  }
  return { control, reopenedDevices };
}

describe('whichever statement fails', () => {
  test('the migration is applied wholly or not at all', async () => {
    const dumpFormat = (source: TestDevice) => [
      selectValue(source, 'pragma user_version'),
      dumpSchema(source),
    ];
    const device = await createFixtureDevice('format-1');
    const { control, reopenedDevices } = await failEachStatement(device, migrateDevice);

    for (const reopened of reopenedDevices) {
      expect([dumpFormat(device), dumpFormat(control)]).toContainEqual(dumpFormat(reopened));
      await migrateDevice(reopened);
      expect([dumpFormat(reopened), dumpProgress(reopened)]).toEqual([
        dumpFormat(control),
        dumpProgress(control),
      ]);
    }
  });

  test('the first import stores whole batches, and the next launch completes it', async () => {
    const device = await createTestDevice({ tables: TWO_BATCH_TABLES });
    await migrateDevice(device);
    const { control, reopenedDevices } = await failEachStatement(device, launchDevice, /into "questions"/);
    const expectedContent = dumpContent(control);

    for (const reopened of reopenedDevices) {
      const expectedCounts = countRows(reopened, 'content_meta') === 1 ? [501] : [0, 500, 501];
      expect(expectedCounts).toContain(countRows(reopened, 'questions'));
      await launchDevice(reopened);
      expect(dumpContent(reopened)).toEqual(expectedContent);
    }
  });

  test('a content update never marks partial content as loaded, and loses no progress', async () => {
    const app = await launchTestApp(SMALL_TABLES);
    const { studySession } = await seedProgress(app);
    bundleContent(app, withdrawQuestions(app.tables, [studySession.items[5].questionId]));
    const { control, reopenedDevices } = await failEachStatement(app, launchDevice);
    const [contentBefore, contentAfter] = [app, control].map(dumpContent);
    const [answersBefore, answersAfter] = [app, control].map(dumpAnswers);
    const progressAfter = dumpProgress(control);

    for (const reopened of reopenedDevices) {
      if (countRows(reopened, 'content_meta') === 1) {
        expect([contentBefore, contentAfter]).toContainEqual(dumpContent(reopened));
      }
      expect([answersBefore, answersAfter]).toContainEqual(dumpAnswers(reopened));
      await launchDevice(reopened);
      expect([dumpContent(reopened), dumpProgress(reopened)]).toEqual([contentAfter, progressAfter]);
    }
  });

  test('an exam that expired before the launch is submitted once, by the next launch', async () => {
    const app = await launchTestApp(SMALL_TABLES);
    app.clock.now -= 3_600_000;
    await seedProgress(app);
    const { control, reopenedDevices } = await failEachStatement(app, launchDevice);
    expect(dumpProgress(control)).not.toEqual(dumpProgress(app));

    for (const reopened of reopenedDevices) {
      expect(dumpProgress(reopened)).toEqual(dumpProgress(app));
      await launchDevice(reopened);
      expect(dumpProgress(reopened)).toEqual(dumpProgress(control));
    }
  });
});

test.each([
  [/CREATE TABLE/, 'unreadableDatabase'],
  [/into "questions"/, 'import'],
  [/from "sessions"/, 'unreadableDatabase'],
])('a failure of %s is classified as %s and closes the connection', async (pattern, expectedFailure) => {
  const device = await createTestDevice({ tables: createSyntheticTables() });
  const connection = { ...(await device.dependencies.openConnection()), close: jest.fn(async () => {}) };
  device.dependencies.openConnection = async () => connection;
  device.setInterceptor(failStatement(pattern));
  expect(await captureLaunchFailure(device)).toBe(expectedFailure);
  expect(connection.close).toHaveBeenCalledTimes(1);
});
