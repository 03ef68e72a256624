import type { TextRange } from './textRanges';

export interface LessonFigure {
  figureId: string;
  caption: string;
}

export type LessonBlock =
  | { kind: 'heading' | 'paragraph' | 'warning'; text: string }
  | { kind: 'list'; isOrdered: boolean; items: string[] }
  | { kind: 'table'; header: string[]; rows: string[][] }
  | { kind: 'figures'; figures: LessonFigure[] };

const FIGURE_PATTERN = /^!\[(.+)\]\((.+)\)$/;
const LIST_MARKER_PATTERN = /^(?:-|\d+\.) /m;

function parseFigure(line: string): LessonFigure {
  const [, caption, figureId] = FIGURE_PATTERN.exec(line.trim()) ?? [];
  if (!caption || !figureId) throw new SyntaxError(`Expected ![caption](figure-id), found "${line}".`);
  return { figureId, caption };
}

function unwrapLines(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function parseTable(source: string): LessonBlock {
  const [header = [], separator = [], ...rows] = source
    .split('\n')
    .map((line) => line.trim().split('|').slice(1, -1).map(unwrapLines));
  if (rows.length === 0 || !separator.every((cell) => /^:?-+:?$/.test(cell))) {
    throw new SyntaxError('Expected a header, a "| --- |" line and at least one row in a table.');
  }
  const unevenRow = rows.find((row) => row.length !== header.length);
  if (unevenRow)
    throw new SyntaxError(`Expected ${header.length} cells in a table row, found ${unevenRow.length}.`);
  return { kind: 'table', header, rows };
}

function parseBlock(source: string): LessonBlock {
  if (source.startsWith('## ')) return { kind: 'heading', text: unwrapLines(source.slice(3)) };
  if (source.startsWith('> ')) return { kind: 'warning', text: unwrapLines(source.replace(/^> /gm, '')) };
  if (source.startsWith('![')) return { kind: 'figures', figures: source.split('\n').map(parseFigure) };
  if (source.startsWith('|')) return parseTable(source);
  if (source.search(LIST_MARKER_PATTERN) === 0) {
    const items = source.split(LIST_MARKER_PATTERN).slice(1).map(unwrapLines);
    return { kind: 'list', isOrdered: !source.startsWith('-'), items };
  }
  return { kind: 'paragraph', text: unwrapLines(source) };
}

/** Parses the Markdown subset of lessons, guides and rules, whose blocks are separated by blank lines. */
export function parseLesson(markdown: string): LessonBlock[] {
  return markdown
    .trim()
    .split(/\n\s*\n/)
    .map(parseBlock);
}

export function listLessonFigureIds(blocks: LessonBlock[]): string[] {
  return blocks.flatMap((block) =>
    block.kind === 'figures' ? block.figures.map(({ figureId }) => figureId) : [],
  );
}

/** Removes the `**bold**` markers of `markdown`, and returns the ranges that they enclosed. */
export function parseBoldRanges(markdown: string): { text: string; boldRanges: TextRange[] } {
  const boldRanges: TextRange[] = [];
  let text = '';
  markdown.split('**').forEach((span, index) => {
    if (index % 2 === 1) boldRanges.push({ start: text.length, end: text.length + span.length });
    text += span;
  });
  return { text, boldRanges };
}

/** Returns a table row as one line, with each cell after its column's header. */
export function formatTableRow(header: string[], row: string[]): string {
  return parseBoldRanges(
    row.map((cell, index) => (header[index] ? `${header[index]}: ${cell}` : cell)).join(', '),
  ).text;
}

function listBlockLines(block: LessonBlock): string[] {
  if (block.kind === 'figures') return block.figures.map(({ caption }) => caption);
  if (block.kind === 'table') return block.rows.map((row) => formatTableRow(block.header, row));
  return block.kind === 'list' ? block.items : [block.text];
}

/** Returns the words of `blocks` as punctuated lines without markup. */
export function formatPlainText(blocks: LessonBlock[]): string {
  return blocks
    .flatMap(listBlockLines)
    .map((line) => parseBoldRanges(line).text.replace(/[^.:;?!]$/, '$&.'))
    .join('\n');
}
