import { CANONICAL_SPELLINGS, UNIT_SYMBOLS } from './searchLexicon';
import { foldText } from './text';
import { splitAtRanges, type TextRange } from './textRanges';

export const MAX_QUERY_LENGTH = 400;

const SEPARATOR_PATTERN = /[\s/-]+/g;
const COMPOUND_PATTERNS = [...CANONICAL_SPELLINGS.keys()]
  .filter((variant) => variant.includes(' '))
  .map((variant) => variant.replace(/ /g, SEPARATOR_PATTERN.source));
/** A compound ("km/h"), a dotted abbreviation, a number, a word (which may end in digits: "a1") or "%". */
const TOKEN_PATTERN = new RegExp(
  `(?:${COMPOUND_PATTERNS.join('|')}|[a-z](?:\\.[a-z])+)\\b|\\d+(?:[.,]\\d+)?|[a-z]+[\\d³]*|%`,
  'g',
);
/** Driving schools print the number of the figure after a statement: "(505)" or "(fig. 505)". */
const FIGURE_NUMBER_PATTERN = /\(\s*(?:fig[a-z.]*\s*)?\d{1,4}\s*\)\W*$/i;

/** A folded word in its canonical spelling, and the range of the text that it stands for. */
export interface Token extends TextRange {
  word: string;
}

export interface HighlightSegment {
  text: string;
  isMatch: boolean;
}

function isNumber(word: string): boolean {
  const firstCharacter = word.charAt(0);
  return firstCharacter >= '0' && firstCharacter <= '9';
}

/** "3.500" is 3500, while "3.5", "3,5" and "3,50" are all 3.5. */
function normalizeNumber(spelling: string): string {
  return String(Number(spelling.replace(/\.(?=\d{3}$)/, '').replace(',', '.')));
}

function normalizeSpelling(spelling: string, previousWord = ''): string {
  if (isNumber(spelling)) return normalizeNumber(spelling);
  const variant = /\W/.test(spelling)
    ? spelling.replace(/\./g, '').replace(SEPARATOR_PATTERN, ' ')
    : spelling;
  const unit = isNumber(previousWord) ? UNIT_SYMBOLS.get(variant) : undefined;
  return unit ?? CANONICAL_SPELLINGS.get(variant) ?? variant;
}

/** The words of an expanded abbreviation ("ZTL") share its range. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of foldText(text).matchAll(TOKEN_PATTERN)) {
    const start = match.index;
    const end = start + match[0].length;
    const spelling = normalizeSpelling(match[0], tokens.at(-1)?.word);
    if (spelling.includes(' ')) tokens.push(...spelling.split(' ').map((word) => ({ word, start, end })));
    else tokens.push({ word: spelling, start, end });
  }
  return tokens;
}

/** Returns the words of `tokenizeText`, without the cost of their ranges. */
export function listWords(text: string): string[] {
  const spellings: string[] = foldText(text).match(TOKEN_PATTERN) ?? [];
  const words = spellings.map((spelling, index) =>
    normalizeSpelling(spelling, index > 0 ? spellings[index - 1] : ''),
  );
  return words.some((word) => word.includes(' ')) ? words.join(' ').split(' ') : words;
}

/** Returns `query` composed (NFC) and without a trailing figure number. */
export function normalizeQuery(query: string): string {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new RangeError(`query has ${query.length} characters, expected at most ${MAX_QUERY_LENGTH}.`);
  }
  return query.normalize('NFC').replace(FIGURE_NUMBER_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Marks the tokens of `text` whose canonical spelling is one of `terms`. */
export function highlightTerms(text: string, terms: string[]): HighlightSegment[] {
  const ranges = tokenizeText(text).filter(({ word }) => terms.includes(word));
  return splitAtRanges(text, ranges).map((segment) => ({
    text: segment.text,
    isMatch: segment.ranges.length > 0,
  }));
}
