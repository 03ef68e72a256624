import { randomUUID } from 'node:crypto';

import type { Database } from 'sql.js';

import type { GeneratedContent } from '../../scripts/content/generatedContent';
import type { AppDependencies } from '../../services/dependencies';
import { createSeededRandom } from '../createSeededRandom';
import { createMemoryPreferenceStore } from './createMemoryPreferenceStore';
import { createSqlJsConnection } from './createSqlJsConnection';

/** Dependencies for calling the services from Node, where there is no screen, voice or vibration. */
export function createNodeDependencies(
  sqlite: Database,
  { meta, tables }: GeneratedContent,
): AppDependencies {
  return {
    openConnection: () => Promise.resolve(createSqlJsConnection(sqlite)),
    preferenceStore: createMemoryPreferenceStore(),
    content: { meta, loadTables: () => Promise.resolve(tables), getFigureUri: () => null },
    getCurrentTime: () => Date.now(),
    random: createSeededRandom(1),
    generateId: randomUUID,
    speech: { hasItalianVoice: () => Promise.resolve(false), speak: () => Promise.resolve(), stop: () => {} },
    playAnswerHaptic: () => {},
    logError: console.error,
    appVersion: '',
  };
}
