import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { TABLE_FILE_NAMES } from './generatedContent';
import type { ImageAsset } from './writeFigureImages';
import type { ContentMeta, ContentTables } from '../../domain/content';
import { buildSearchCorpus } from '../../services/search/buildSearchCorpus';
import { computeSha256 } from '../computeSha256';

/** Seven hexadecimal digits fit a 32-bit integer. */
const CONTENT_VERSION_DIGITS = 7;

function formatTablesModule(): string {
  const entries = Object.entries(TABLE_FILE_NAMES).map(
    ([name, fileName]) => `  ${name}: require('./${fileName}'),`,
  );
  return ['export const tables = {', ...entries, '};', ''].join('\n');
}

/** The module has the type ContentBundle. It evaluates tables and images only on request. */
function formatIndexModule(assets: ImageAsset[]): string {
  const figureEntries = assets.map(({ assetName, hasThumbnail }) => {
    const thumbnailDirectory = hasThumbnail ? 'thumbnails' : 'figures';
    return `    '${assetName}': () => ({ full: require('./figures/${assetName}'), thumbnail: require('./${thumbnailDirectory}/${assetName}') }),`;
  });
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
  images: { assets: ImageAsset[]; hash: string },
): Promise<void> {
  // The import stores the search corpus, so a change to the stemming or the lexicon needs a new import too.
  const versionedData = [listVersion, tables, images.hash, buildSearchCorpus(tables)];
  const meta: ContentMeta = {
    listVersion,
    contentVersion: parseInt(
      computeSha256(JSON.stringify(versionedData)).slice(0, CONTENT_VERSION_DIGITS),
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
  await writeFile(path.join(outputDirectory, 'index.js'), formatIndexModule(images.assets));
}
