import type { GlossaryEntry } from './content';
import { foldText } from './search';

/** Glossary entries by the key of each of their forms. */
export type GlossaryIndex = Map<string, GlossaryEntry>;

export interface GlossarySegment {
  text: string;
  entry: GlossaryEntry | null;
}

export const MAX_TERM_WORD_COUNT = 5;
const WORD_PATTERN = /[a-z0-9]+/g;

/** Returns the folded words of `form`, separated by single spaces. */
export function getFormKey(form: string): string {
  return (foldText(form).match(WORD_PATTERN) ?? []).join(' ');
}

export function indexGlossary(entries: GlossaryEntry[]): GlossaryIndex {
  return new Map(
    entries.flatMap((entry) => [entry.term, ...entry.forms].map((form) => [getFormKey(form), entry])),
  );
}

/** Returns the longest form that begins with the first of `words`, and the text offset where it ends. */
function matchLongestForm(
  words: RegExpExecArray[],
  glossary: GlossaryIndex,
): { entry: GlossaryEntry; end: number } | null {
  let match = null;
  const keyWords: string[] = [];
  for (const word of words.slice(0, MAX_TERM_WORD_COUNT)) {
    keyWords.push(word[0]);
    const entry = glossary.get(keyWords.join(' '));
    if (entry) match = { entry, end: word.index + word[0].length };
  }
  return match;
}

/** Splits `text` so that the first occurrence of each glossary entry is a segment of its own. */
export function markGlossaryTerms(text: string, glossary: GlossaryIndex): GlossarySegment[] {
  const words = [...foldText(text).matchAll(WORD_PATTERN)];
  const segments: GlossarySegment[] = [];
  let segmentStart = 0;
  let lastMatchEnd = 0;

  for (const [wordIndex, word] of words.entries()) {
    const match = word.index >= lastMatchEnd ? matchLongestForm(words.slice(wordIndex), glossary) : null;
    if (!match) continue;
    lastMatchEnd = match.end;
    if (segments.some(({ entry }) => entry === match.entry)) continue;
    segments.push(
      { text: text.slice(segmentStart, word.index), entry: null },
      { text: text.slice(word.index, match.end), entry: match.entry },
    );
    segmentStart = match.end;
  }
  segments.push({ text: text.slice(segmentStart), entry: null });
  return segments.filter((segment) => segment.text !== '');
}
