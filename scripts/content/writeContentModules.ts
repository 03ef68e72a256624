import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ContentMeta, ContentTables, Figure } from '../../domain/content';
import { computeSha256 } from '../computeSha256';
import { TABLE_FILE_NAMES } from './generatedContent';

/** Seven hexadecimal digits fit a 32-bit integer. */
const CONTENT_VERSION_DIGITS = 7;

function formatTablesModule(): string {
  const entries = Object.entries(TABLE_FILE_NAMES).map(
    ([name, fileName]) => `  ${name}: require('./${fileName}'),`,
  );
  return ['export const tables = {', ...entries, '};', ''].join('\n');
}

/** The module has the type ContentBundle. It evaluates tables and images only on request. */
function formatIndexModule(figures: Figure[]): string {
  const figureEntries = figures.map(
    ({ assetName }) =>
      `    '${assetName}': () => ({ full: require('./figures/${assetName}'), thumbnail: require('./thumbnails/${assetName}') }),`,
  );
  return [
    'export const contentBundle = {',
    "  meta: require('./meta.json'),",
    "  loadTables: async () => (await import('./tables')).tables,",
    '  figureModules: {',
    ...figureEntries,
    '  },',
    '};',
    '',
  ].join('\n');
}

export async function writeContentModules(
  outputDirectory: string,
  tables: ContentTables,
  listVersion: string | null,
  imagesHash: string,
): Promise<void> {
  const meta: ContentMeta = {
    listVersion,
    contentVersion: parseInt(
      computeSha256(JSON.stringify([listVersion, tables, imagesHash])).slice(0, CONTENT_VERSION_DIGITS),
      16,
    ),
    questionTotal: tables.questions.length,
  };
  for (const [name, fileName] of Object.entries(TABLE_FILE_NAMES)) {
    await writeFile(
      path.join(outputDirectory, fileName),
      JSON.stringify(tables[name as keyof ContentTables]),
    );
  }
  await writeFile(path.join(outputDirectory, 'meta.json'), JSON.stringify(meta));
  await writeFile(path.join(outputDirectory, 'tables.js'), formatTablesModule());
  await writeFile(path.join(outputDirectory, 'index.js'), formatIndexModule(tables.figures));
}
