import { mkdirSync, renameSync, writeFileSync } from 'node:fs';

import { SAMPLE_TABLES_PATH } from './sampleTables';
import { readSampleQuestions } from '../../dev/scripts/sampleContent';
import { joinContent } from '../../scripts/content/joinContent';
import { readAuthoredContent } from '../../scripts/content/readAuthoredContent';
import { buildIntersections } from '../../scripts/figures/intersection/buildIntersections';
import { CACHE_DIRECTORY, CONTENT_DIRECTORY, FIGURES_DIRECTORY } from '../../scripts/paths';

/** Jest's global setup: joins the sample content once for all test files, without rendering its figures. */
export default function writeSampleTables() {
  const authored = readAuthoredContent(CONTENT_DIRECTORY);
  const tables = joinContent(
    authored,
    readSampleQuestions(),
    () => ({ width: 1400, height: 1400 }),
    buildIntersections(FIGURES_DIRECTORY).intersections,
  );
  const temporaryPath = `${SAMPLE_TABLES_PATH}.${process.pid}`;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(tables));
  renameSync(temporaryPath, SAMPLE_TABLES_PATH);
}
