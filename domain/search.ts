export const MAX_QUERY_LENGTH = 400;
const TRAILING_PUNCTUATION_PATTERN = /[,.;:!?]+(?=\s|$)/g;
/** Beside other terms, a shorter one (the "l" of "l'incrocio") is highlighted only as a whole word. */
const MIN_PARTIAL_HIGHLIGHT_LENGTH = 3;

export interface HighlightSegment {
  text: string;
  isMatch: boolean;
}

/**
 * Removes case and accents, and turns apostrophes into spaces, so that "velocita'" finds "velocità".
 * For composed (NFC) Italian text the result has the same length, so offsets apply to both.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/['‘’ʼ`´]/g, ' ')
    .replace(/[“”«»]/g, '"');
}

/** Returns the distinct folded words of `query`, longest (most selective) first. */
export function parseSearchTerms(query: string): string[] {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new RangeError(`query has ${query.length} characters, expected at most ${MAX_QUERY_LENGTH}.`);
  }
  const words = foldText(query).replace(TRAILING_PUNCTUATION_PATTERN, '').match(/\S+/g);
  return [...new Set(words)].sort((a, b) => b.length - a.length);
}

function isWholeWord(foldedText: string, start: number, end: number): boolean {
  return !/[a-z]/.test(foldedText.charAt(start - 1) + foldedText.charAt(end));
}

export function highlightTerms(text: string, terms: string[]): HighlightSegment[] {
  const foldedText = foldText(text);
  const matchFlags = new Array<boolean>(text.length).fill(false);
  for (const term of terms) {
    for (let start = foldedText.indexOf(term); start !== -1; start = foldedText.indexOf(term, start + 1)) {
      const end = start + term.length;
      if (
        terms.length === 1 ||
        term.length >= MIN_PARTIAL_HIGHLIGHT_LENGTH ||
        isWholeWord(foldedText, start, end)
      )
        matchFlags.fill(true, start, end);
    }
  }

  const segments: HighlightSegment[] = [];
  matchFlags.forEach((isMatch, index) => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text.charAt(index);
    else segments.push({ text: text.charAt(index), isMatch });
  });
  return segments;
}
