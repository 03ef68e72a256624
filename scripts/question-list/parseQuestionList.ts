import { computeSha256 } from '../computeSha256';
import { ContentError } from '../ContentError';
import { readPdfElements, type ImageElement, type PdfElement } from './readPdfElements';

export interface ListRow {
  code: string;
  groupId: string;
  /** The topic title as printed in the heading of the group. */
  topicHeading: string;
  text: string;
  answer: boolean;
  /** The first 12 hexadecimal digits of the SHA-256 of the row's JPEG stream. */
  pictureHash: string | null;
}

export interface QuestionList {
  rows: ListRow[];
  picturesByHash: Map<string, Uint8Array>;
}

interface RawRow {
  code: string;
  heading: string;
  lines: string[];
  answerLabel: string;
  picture: Uint8Array | null;
}

/** Left edge of each table column, in points. Headings start left of the code column. */
const COLUMN_LEFT = { code: 21, statement: 75, answer: 353, picture: 436 };
const TABLE_HEADER_CELLS = new Set(['Numero', 'Testo domanda', 'Risposta Corretta', 'Immagine']);
const HEADING_PREFIX = 'Quesito n';
const HEADING_PATTERN = /^Quesito n° (\d+) - (.+)$/;
const PICTURE_HASH_LENGTH = 12;

/** Joins wrapped lines. A line that ends inside a hyphenated word continues without a space. */
function joinLines(lines: string[]): string {
  return lines
    .join('\n')
    .replace(/(\S-)\n/g, '$1')
    .replace(/\s+/g, ' ');
}

/** pdfjs merges a first line that fills the statement cell with the answer beside it. */
function separateMergedAnswer(row: RawRow): RawRow {
  const [firstLine = '', ...otherLines] = row.lines;
  const [, line, answerLabel] = /^(.+?)\s*(VERO|FALSO)$/.exec(firstLine) ?? [];
  if (row.answerLabel !== '' || !line || !answerLabel) return row;
  return { ...row, lines: [line, ...otherLines], answerLabel };
}

function assignPicture(row: RawRow, { x, bytes }: ImageElement): void {
  if (x < COLUMN_LEFT.picture) {
    throw new ContentError(`Question ${row.code} is followed by an image outside the picture column.`);
  }
  row.picture = bytes;
}

function collectRawRows(elements: PdfElement[]): RawRow[] {
  const rows: RawRow[] = [];
  let headingLines: string[] = [];
  let currentRow: RawRow | null = null;

  for (const element of elements) {
    if (element.kind === 'image') {
      if (currentRow) assignPicture(currentRow, element);
    } else if (element.x < COLUMN_LEFT.code) {
      headingLines = element.text.startsWith(HEADING_PREFIX)
        ? [element.text]
        : [...headingLines, element.text];
      currentRow = null;
    } else if (element.x < COLUMN_LEFT.statement) {
      if (!/^\d+$/.test(element.text)) continue;
      const heading = joinLines(headingLines);
      currentRow = { code: element.text, heading, lines: [], answerLabel: '', picture: null };
      rows.push(currentRow);
    } else if (currentRow && !TABLE_HEADER_CELLS.has(element.text)) {
      if (element.x >= COLUMN_LEFT.answer) currentRow.answerLabel += element.text;
      else currentRow.lines.push(element.text);
    }
  }
  return rows.map(separateMergedAnswer);
}

function parseRow({ code, heading, lines, answerLabel, picture }: RawRow): ListRow {
  const [, groupId, topicHeading] = HEADING_PATTERN.exec(heading) ?? [];
  if (!groupId || !topicHeading) throw new ContentError(`Question ${code} has no group heading.`);
  if (lines.length === 0) throw new ContentError(`Question ${code} has no statement.`);
  if (answerLabel !== 'VERO' && answerLabel !== 'FALSO') {
    throw new ContentError(`Question ${code} has no answer: expected VERO or FALSO, found "${answerLabel}".`);
  }
  return {
    code,
    groupId,
    topicHeading,
    text: joinLines(lines),
    answer: answerLabel === 'VERO',
    pictureHash: picture && computeSha256(picture).slice(0, PICTURE_HASH_LENGTH),
  };
}

export async function parseQuestionList(pdfBytes: Uint8Array): Promise<QuestionList> {
  const rawRows = collectRawRows(await readPdfElements(pdfBytes));
  if (rawRows.length === 0) throw new ContentError('The PDF contains no question table.');

  const picturesByHash = new Map<string, Uint8Array>();
  const rows = rawRows.map((rawRow) => {
    const row = parseRow(rawRow);
    if (row.pictureHash && rawRow.picture) picturesByHash.set(row.pictureHash, rawRow.picture);
    return row;
  });
  return { rows, picturesByHash };
}
