import {
  concatTransformationMatrix,
  drawObject,
  PageSizes,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
  StandardFonts,
} from 'pdf-lib';
import sharp from 'sharp';

// The layout of the official list, in points.
const LEFT_EDGES = { heading: 20, code: 22, statement: 77.5, answer: 355, pictureHeader: 438, picture: 466 };
const FONT_SIZE = 9;
const PICTURE_SIZE = 80;
const BLOCK_HEIGHT = 90;
const FIRST_BASELINE = 760;

export function createJpeg(color) {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

function drawLines(page, lines, x, y) {
  page.drawText(lines.join('\n'), { x, y, size: FONT_SIZE, lineHeight: FONT_SIZE });
}

/** Positions the image with one matrix, as the official list does; `page.drawImage` emits four. */
async function drawJpeg(page, jpeg, x, baseline) {
  const image = await page.doc.embedJpg(new Uint8Array(jpeg));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(PICTURE_SIZE, 0, 0, PICTURE_SIZE, x, baseline + FONT_SIZE - PICTURE_SIZE),
    drawObject(page.node.newXObject('Image', image.ref)),
    popGraphicsState(),
  );
}

async function drawLetterhead(page, { logo }, y) {
  await drawJpeg(page, logo, 275, y + PICTURE_SIZE);
  drawLines(page, ['Elenco di prova'], 217, y);
}

function drawHeading(page, { heading }, y) {
  drawLines(page, heading, LEFT_EDGES.heading, y);
  const headerBaseline = y - BLOCK_HEIGHT / 2;
  drawLines(page, ['Numero', 'domanda'], LEFT_EDGES.code, headerBaseline);
  drawLines(page, ['Testo domanda'], LEFT_EDGES.statement, headerBaseline);
  drawLines(page, ['Risposta Corretta'], LEFT_EDGES.answer, headerBaseline);
  drawLines(page, ['Immagine'], LEFT_EDGES.pictureHeader, headerBaseline);
}

async function drawRow(page, { code, lines, answer, picture }, y) {
  drawLines(page, [code], LEFT_EDGES.code, y);
  drawLines(page, lines, LEFT_EDGES.statement, y);
  drawLines(page, [answer], LEFT_EDGES.answer, y);
  if (picture) await drawJpeg(page, picture, LEFT_EDGES.picture, y);
}

/** Each page is a list of blocks: `{ logo }`, `{ heading }` or `{ code, lines, answer, picture }`. */
export async function createListPdf(...pages) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.TimesRoman);
  for (const blocks of pages) {
    const page = document.addPage(PageSizes.A4);
    page.setFont(font);
    for (const [index, block] of blocks.entries()) {
      const y = FIRST_BASELINE - index * BLOCK_HEIGHT;
      if (block.logo) await drawLetterhead(page, block, y);
      else if (block.heading) drawHeading(page, block, y);
      else await drawRow(page, block, y);
    }
  }
  return document.save({ useObjectStreams: false });
}
