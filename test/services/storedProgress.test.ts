/**
 * Every version must open the progress that an earlier one stored: fix the migration, never a fixture.
 * After adding a migration, run `npm run db:fixture`.
 */
import { dumpSchema } from './support/databaseState';
import { completeStudySession } from './support/learnerActions';
import { createFixtureDevice, listFixtureNames } from './support/progressFixtures';
import { launchTestApp } from './support/testApp';
import { FORMAT_VERSION } from '../../services/database/openDatabase';
import { submitExam } from '../../services/examService';
import { launchApp } from '../../services/launchApp';
import { loadExamHistoryPage, loadProgressOverview, loadSession } from '../../services/progressService';
import { summarizeProgress } from '../fixtures/summarizeProgress';

test('every format has a fixture', () => {
  const expectedNames = Array.from({ length: FORMAT_VERSION }, (_, index) => `format-${index + 1}`);
  expect(listFixtureNames()).toEqual(expect.arrayContaining(expectedNames));
});

describe.each(listFixtureNames())('%s', (name) => {
  async function launchFixture() {
    const device = await createFixtureDevice(name);
    return { ...device, ...(await launchApp(device.dependencies)) };
  }

  test('opens with all its progress and preferences', async () => {
    const app = await launchFixture();
    expect(await summarizeProgress(app)).toMatchObject(app.expectedProgress);
  });

  test('migrates to the schema of a fresh install', async () => {
    expect(dumpSchema(await launchFixture())).toEqual(dumpSchema(await launchTestApp()));
  });

  test('its running exam can be submitted', async () => {
    const { context, interruptedExam } = await launchFixture();
    await submitExam(context, interruptedExam!.id);
    expect((await loadExamHistoryPage(context))[0].id).toBe(interruptedExam!.id);
  });

  test('its study session can be completed', async () => {
    const app = await launchFixture();
    const { id } = (await loadProgressOverview(app.context)).activeStudySession!;
    await completeStudySession(app, await loadSession(app.context, id), true);
    expect(await loadSession(app.context, id)).toMatchObject({ state: 'submitted' });
  });
});
