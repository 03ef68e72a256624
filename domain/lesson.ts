export interface LessonFigure {
  figureId: string;
  caption: string;
}

export type LessonBlock =
  | { kind: 'heading' | 'paragraph' | 'trap'; text: string }
  | { kind: 'list'; isOrdered: boolean; items: string[] }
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

function parseBlock(source: string): LessonBlock {
  if (source.startsWith('## ')) return { kind: 'heading', text: unwrapLines(source.slice(3)) };
  if (source.startsWith('> ')) return { kind: 'trap', text: unwrapLines(source.replace(/^> /gm, '')) };
  if (source.startsWith('![')) return { kind: 'figures', figures: source.split('\n').map(parseFigure) };
  if (source.search(LIST_MARKER_PATTERN) === 0) {
    const items = source.split(LIST_MARKER_PATTERN).slice(1).map(unwrapLines);
    return { kind: 'list', isOrdered: !source.startsWith('-'), items };
  }
  return { kind: 'paragraph', text: unwrapLines(source) };
}

/** Parses the Markdown subset of content/lessons/, whose blocks are separated by blank lines. */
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

/** Splits a text at its `**bold**` markers. */
export function parseBoldSpans(text: string): { text: string; isBold: boolean }[] {
  return text.split('**').map((span, index) => ({ text: span, isBold: index % 2 === 1 }));
}
