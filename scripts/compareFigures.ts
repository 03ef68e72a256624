/** Usage: npm run figures:compare -- [family or figure id]... [--output directory] */
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import sharp from 'sharp';

import { ContentError } from './ContentError';
import { splitIntoChunks } from '../domain/collections';
import { measureDifference, trimPicture } from './figures/comparePictures';
import { createFigureLinker } from './figures/createFigureLinker';
import { rasterizeDrawing } from './figures/rasterizeDrawing';
import { readFigureCatalog } from './figures/readFigureCatalog';
import type { Drawing } from './figures/svg';
import { listFiles } from './listFiles';
import { FIGURES_DIRECTORY, OUTPUT_DIRECTORY } from './paths';
import { loadOfficialList } from './question-list/officialList';
import { runCommand } from './runCommand';

interface Comparison {
  id: string;
  official: Buffer;
  drawn: Buffer;
  difference: number;
  mirroredDifference: number;
}

const CELL_SIZE = 380;
const CAPTION_HEIGHT = 26;
const PAIRS_PER_SHEET = 4;
/** A drawing is flagged when its mirror image is this many points closer to the official picture. */
const MIRROR_TOLERANCE = 1;

async function comparePair(id: string, picture: Uint8Array, drawing: Drawing): Promise<Comparison> {
  const official = await trimPicture(picture);
  const drawn = await trimPicture(await (await rasterizeDrawing(drawing, 2 * CELL_SIZE)).png().toBuffer());
  const difference = await measureDifference(official, drawn);
  const mirroredDifference = await measureDifference(official, await sharp(drawn).flop().toBuffer());
  return { id, official, drawn, difference, mirroredDifference };
}

async function renderCell(picture: Buffer, caption: string): Promise<Buffer> {
  const captionDrawing = {
    width: CELL_SIZE,
    height: 10,
    markup: `<text y="10" font-size="15">${caption}</text>`,
  };
  const captionImage = await (await rasterizeDrawing(captionDrawing, CELL_SIZE)).png().toBuffer();
  return sharp(picture)
    .resize(CELL_SIZE, CELL_SIZE, { fit: 'contain', background: 'white' })
    .extend({ top: CAPTION_HEIGHT, background: 'white' })
    .composite([{ input: captionImage, top: 0, left: 0 }])
    .png()
    .toBuffer();
}

async function writeSheet(comparisons: Comparison[], filePath: string): Promise<void> {
  const cells = await Promise.all(
    comparisons.flatMap(({ id, official, drawn, difference }) => [
      renderCell(official, id),
      renderCell(drawn, `difference ${difference.toFixed(1)}`),
    ]),
  );
  await sharp(cells, { join: { across: 4, shim: 8, background: 'white' } }).toFile(filePath);
}

function formatRanking(comparisons: Comparison[]): string {
  return comparisons
    .toSorted((a, b) => b.difference - a.difference)
    .map(({ id, difference, mirroredDifference }) => {
      const warning = mirroredDifference < difference - MIRROR_TOLERANCE ? '\tpossibly mirrored' : '';
      return `${difference.toFixed(1)}\t${id}${warning}\n`;
    })
    .join('');
}

runCommand(async () => {
  const { values, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string', default: path.join(OUTPUT_DIRECTORY, 'figure-comparison') } },
  });
  const entries = readFigureCatalog(FIGURES_DIRECTORY).filter(
    ({ id, family }) => filters.length === 0 || filters.includes(id) || filters.includes(family),
  );
  const unknownFilter = filters.find(
    (filter) => !entries.some(({ id, family }) => [id, family].includes(filter)),
  );
  if (unknownFilter) throw new ContentError(`No family or figure matches "${unknownFilter}".`);

  const { picturesByHash } = await loadOfficialList();
  const linkFigure = createFigureLinker(FIGURES_DIRECTORY);
  const comparisons: Comparison[] = [];
  for (const entry of entries) {
    // A diagram replaces no picture.
    if (!entry.picture) continue;
    const picture = picturesByHash.get(entry.picture);
    if (!picture)
      throw new ContentError(`Figure "${entry.id}": picture ${entry.picture} is not in the list.`);
    comparisons.push(await comparePair(entry.id, picture, linkFigure(entry.id)));
  }

  await mkdir(values.output, { recursive: true });
  await Promise.all(listFiles(values.output, 'sheet-*.png').map((sheetPath) => rm(sheetPath)));
  const sheets = splitIntoChunks(comparisons, PAIRS_PER_SHEET);
  for (const [index, sheet] of sheets.entries()) {
    await writeSheet(sheet, path.join(values.output, `sheet-${String(index + 1).padStart(3, '0')}.png`));
  }
  await writeFile(path.join(values.output, 'ranking.tsv'), formatRanking(comparisons));
  console.log(
    `Wrote ${sheets.length} sheets and ranking.tsv for ${entries.length} figures to ${values.output}`,
  );
});
