import { createSeededRandom } from './createSeededRandom';
import { contentBundle } from './generated';
import { HEAVY_HISTORY, seedHistory, TWO_WEEKS_OF_STUDY, type HistoryProfile } from './seedHistory';
import type { AppDependencies } from '../services/dependencies';
import { launchApp } from '../services/launchApp';
import { createMemoryPreferenceStore } from './stand-ins/createMemoryPreferenceStore';
import {
  failStatement,
  interceptStatements,
  type StatementInterceptor,
} from './stand-ins/interceptStatements';
import { createDeviceDependencies } from '../services/platform/createDeviceDependencies';
import { openExpoConnection } from '../services/platform/openExpoConnection';

const RANDOM_SEED = 30;
const SLOW_STATEMENT_MS = 10_000;

const deviceDependencies = createDeviceDependencies(contentBundle, 'trenta-sample.db');

/** Keeps progress between runs, apart from that of the production entry point. */
function createPersistentDependencies(): Promise<AppDependencies> {
  const store = deviceDependencies.preferenceStore;
  return Promise.resolve({
    ...deviceDependencies,
    preferenceStore: {
      getItem: (key) => store.getItem(`sample.${key}`),
      setItem: (key, value) => store.setItem(`sample.${key}`, value),
    },
  });
}

/** Keeps everything in memory, so that a scenario always starts in the same state. */
async function createMemoryDependencies(
  intercept: StatementInterceptor = () => {},
): Promise<AppDependencies> {
  const connection = interceptStatements(await openExpoConnection(':memory:'), intercept);
  return {
    ...deviceDependencies,
    // Closing an in-memory database would discard it.
    openConnection: () => Promise.resolve({ ...connection, close: () => Promise.resolve() }),
    preferenceStore: createMemoryPreferenceStore({ onboarded: 'true' }),
    random: createSeededRandom(RANDOM_SEED),
  };
}

async function createDependenciesWithHistory(profile: HistoryProfile): Promise<AppDependencies> {
  const dependencies = await createMemoryDependencies();
  await seedHistory((await launchApp(dependencies)).context, profile);
  return dependencies;
}

/** Every question answered correctly, and no exam yet. */
async function createDependenciesWithCompleteCourse(): Promise<AppDependencies> {
  const dependencies = await createMemoryDependencies();
  const { context } = await launchApp(dependencies);
  await seedHistory(
    { ...context, random: () => 0 },
    { ...TWO_WEEKS_OF_STUDY, examCount: 0, studiedFraction: 1 },
  );
  return dependencies;
}

async function createDependenciesWithFigures(
  getFigureUri: AppDependencies['content']['getFigureUri'],
): Promise<AppDependencies> {
  return { ...(await createMemoryDependencies()), content: { ...deviceDependencies.content, getFigureUri } };
}

function delayStatements(pattern: RegExp, skippedCount = 0): StatementInterceptor {
  let matchCount = 0;
  return async (sql) => {
    if (!pattern.test(sql)) return;
    matchCount += 1;
    if (matchCount > skippedCount) await new Promise((resolve) => setTimeout(resolve, SLOW_STATEMENT_MS));
  };
}

async function createDependenciesWithNewerDatabase(): Promise<AppDependencies> {
  const dependencies = await createMemoryDependencies();
  await (await dependencies.openConnection()).runScript('pragma user_version = 1000');
  return dependencies;
}

export const SCENARIOS: Record<string, () => Promise<AppDependencies>> = {
  sample: createPersistentDependencies,
  fresh: async () => ({
    ...(await createMemoryDependencies()),
    preferenceStore: createMemoryPreferenceStore(),
  }),
  'two-weeks': () => createDependenciesWithHistory(TWO_WEEKS_OF_STUDY),
  'course-complete': createDependenciesWithCompleteCourse,
  'heavy-history': () => createDependenciesWithHistory(HEAVY_HISTORY),
  'slow-import': () => createMemoryDependencies(delayStatements(/into "questions"/, 1)),
  'slow-read': () => createMemoryDependencies(delayStatements(/^select .* from "topics"/)),
  'failing-import': () => createMemoryDependencies(failStatement(/into "questions"/, 2)),
  'failing-read': () => createMemoryDependencies(failStatement(/^select "title", "key_points"/)),
  'failing-write': () => createMemoryDependencies(failStatement(/^update "session_items"/)),
  'unreadable-database': () => createMemoryDependencies(failStatement(/^pragma user_version/)),
  'newer-database': createDependenciesWithNewerDatabase,
  'missing-figure': () => createDependenciesWithFigures(() => null),
  'render-error': () =>
    createDependenciesWithFigures((_assetName, resolution) => {
      if (resolution !== 'full') return null;
      throw new Error('Injected failure while rendering a figure.');
    }),
};
