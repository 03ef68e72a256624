import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js/dist/sql-wasm.js';

import { readSampleTables } from './sampleTables';
import { createSeededRandom } from '../../dev/createSeededRandom';
import { createMemoryPreferenceStore } from '../../dev/stand-ins/createMemoryPreferenceStore';
import { createSqlJsConnection } from '../../dev/stand-ins/createSqlJsConnection';
import { interceptStatements, type StatementInterceptor } from '../../dev/stand-ins/interceptStatements';
import type { ContentMeta, ContentTables } from '../../domain/content';
import type { AppDependencies, ContentSource } from '../../services/dependencies';

export const START_TIME = Date.UTC(2027, 0, 8, 9);

export function createContentSource(tables: ContentTables, meta: Partial<ContentMeta> = {}): ContentSource {
  return {
    meta: { listVersion: null, contentVersion: 1, questionTotal: tables.questions.length, ...meta },
    loadTables: async () => tables,
    getFigureUri: (assetName, resolution) => `${resolution}/${assetName}`,
  };
}

/** A phone for one test: real SQLite, preferences and a clock, all of which outlive a restart of the app. */
export async function createTestDevice(options: { tables?: ContentTables; databaseFile?: Uint8Array } = {}) {
  const tables = options.tables ?? readSampleTables();
  const sqlite = new (await initSqlJs()).Database(options.databaseFile);
  const clock = { now: START_TIME };
  let interceptor: StatementInterceptor | undefined;

  const speech = {
    hasItalianVoice: jest.fn(async () => true),
    speak: jest.fn((_text: string) => new Promise<void>(() => {})),
    stop: jest.fn(),
  };
  const dependencies: AppDependencies = {
    openConnection: async () =>
      interceptStatements(createSqlJsConnection(sqlite), (sql) => interceptor?.(sql)),
    preferenceStore: createMemoryPreferenceStore({ onboarded: 'true' }),
    content: createContentSource(tables),
    getCurrentTime: () => clock.now,
    random: createSeededRandom(1),
    generateId: randomUUID,
    speech,
    playAnswerHaptic: jest.fn(),
    logError: jest.fn(),
    appVersion: '1.2.3',
  };

  function setInterceptor(nextInterceptor: StatementInterceptor | undefined) {
    interceptor = nextInterceptor;
  }

  return { dependencies, tables, sqlite, clock, speech, setInterceptor };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
