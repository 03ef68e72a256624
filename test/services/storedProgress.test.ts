/**
 * Every version must open the progress that an earlier one stored: fix the migration, never a fixture.
 * After adding a migration, run `npm run db:fixture`.
 */
import { dumpSchema, selectRows } from './support/databaseState';
import { completeStudySession } from './support/learnerActions';
import { createFixtureDevice, listFixtureNames } from './support/progressFixtures';
import { copyDevice, launchTestApp, type TestApp } from './support/testApp';
import { FORMAT_VERSION } from '../../services/database/openDatabase';
import { submitExam } from '../../services/examService';
import { launchApp } from '../../services/launchApp';
import {
  loadExamHistoryPage,
  loadPassEstimate,
  loadProgressOverview,
  loadRuleProgress,
  loadSession,
} from '../../services/progressService';
import { summarizeProgress, type ProgressSummary } from '../fixtures/summarizeProgress';

test('every format has a fixture', () => {
  const expectedNames = Array.from({ length: FORMAT_VERSION }, (_, index) => `format-${index + 1}`);
  expect(listFixtureNames()).toEqual(expect.arrayContaining(expectedNames));
});

describe.each(listFixtureNames())('%s', (name) => {
  let migratedApp: TestApp & { expectedProgress: ProgressSummary };

  beforeAll(async () => {
    const device = await createFixtureDevice(name);
    migratedApp = { ...device, ...(await launchApp(device.dependencies)) };
  });

  async function launchCopy() {
    const device = await copyDevice(migratedApp);
    device.clock.now = migratedApp.clock.now;
    return { ...device, ...(await launchApp(device.dependencies)) };
  }

  test('opens with all its progress and preferences', async () => {
    expect(await summarizeProgress(migratedApp)).toMatchObject(migratedApp.expectedProgress);
  });

  test('migrates to the schema of a fresh install', async () => {
    expect(dumpSchema(migratedApp)).toEqual(dumpSchema(await launchTestApp()));
  });

  test('opens with a retest for each rule that has a wrong answer', async () => {
    const rules = await loadRuleProgress(migratedApp.context);
    const expectedIds = selectRows(
      migratedApp,
      'select distinct group_id from question_stats join questions on id = question_id where times_wrong > 0',
    ).flat();
    expect(expectedIds).not.toEqual([]);
    expect([...rules].flatMap(([id, { retest }]) => (retest ? id : [])).sort()).toEqual(expectedIds.sort());
  });

  test('its pass estimate expects a finite number of errors', async () => {
    const estimate = await loadPassEstimate(migratedApp.context);
    expect(estimate.status === 'available' && Number.isFinite(estimate.expectedErrorCount)).toBe(true);
  });

  test('its running exam can be submitted', async () => {
    const { context, interruptedExam } = await launchCopy();
    await submitExam(context, interruptedExam!.id);
    expect((await loadExamHistoryPage(context))[0].id).toBe(interruptedExam!.id);
  });

  test('its study session can be completed', async () => {
    const app = await launchCopy();
    const { id } = (await loadProgressOverview(app.context)).activeStudySession!;
    await completeStudySession(app, await loadSession(app.context, id), true);
    expect(await loadSession(app.context, id)).toMatchObject({ state: 'submitted' });
  });
});
