import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ContentTables } from '../../domain/content';
import { CACHE_DIRECTORY } from '../../scripts/paths';

export const SAMPLE_TABLES_PATH = path.join(CACHE_DIRECTORY, 'sample-tables.json');

/** Returns a new copy of the sample content that writeSampleTables prepared for this run. */
export function readSampleTables(): ContentTables {
  return JSON.parse(readFileSync(SAMPLE_TABLES_PATH, 'utf8'));
}
