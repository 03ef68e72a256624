/** Offsets into a text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TextSegment<Range> {
  text: string;
  /** The ranges that cover the segment. */
  ranges: Range[];
}

/** Splits `text` at every boundary of `ranges`, which may overlap. */
export function splitAtRanges<Range extends TextRange>(text: string, ranges: Range[]): TextSegment<Range>[] {
  const offsets = new Set([0, text.length, ...ranges.flatMap(({ start, end }) => [start, end])]);
  const boundaries = [...offsets].sort((a, b) => a - b);
  return boundaries.slice(0, -1).map((offset, index) => ({
    text: text.slice(offset, boundaries[index + 1]),
    ranges: ranges.filter(({ start, end }) => start <= offset && offset < end),
  }));
}

export function rangesOverlap(a: TextRange, b: TextRange): boolean {
  return a.start < b.end && b.start < a.end;
}
