import type { GlossaryEntry, Question } from './content';
import { parseBoldRanges } from './lesson';
import { foldText } from './text';
import { rangesOverlap, type TextRange } from './textRanges';

/** Glossary entries by the key of each of their forms. */
export type GlossaryIndex = Map<string, GlossaryEntry>;

export interface TermMatch extends TextRange {
  entry: GlossaryEntry;
}

type ScopedStatement = Pick<Question, 'id' | 'groupId' | 'topicId' | 'text'>;

export const MAX_TERM_WORD_COUNT = 5;
const MAX_PROSE_TERM_COUNT = 3;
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

function isListed(listedIds: string[], scopeIds: string[]): boolean {
  return scopeIds.some((id) => listedIds.includes(id));
}

/** Returns the first occurrence of each entry that no id of `scopeIds` excludes. */
function findTerms(text: string, glossary: GlossaryIndex, scopeIds: string[]): TermMatch[] {
  const words = [...foldText(text).matchAll(WORD_PATTERN)];
  const matches: TermMatch[] = [];
  for (const [wordIndex, word] of words.entries()) {
    if (word.index < (matches.at(-1)?.end ?? 0)) continue;
    const match = matchLongestForm(words.slice(wordIndex), glossary);
    if (match) matches.push({ ...match, start: word.index });
  }
  return matches.filter(
    (match) =>
      match === matches.find(({ entry }) => entry === match.entry) &&
      !isListed(match.entry.excludedFrom, scopeIds),
  );
}

export function listScopeIds({ id, groupId, topicId }: ScopedStatement): string[] {
  return [id, groupId, topicId];
}

/** Until the statement is answered, omits the terms that it tests. */
export function findStatementTerms(
  statement: ScopedStatement,
  glossary: GlossaryIndex,
  isAnswered: boolean,
): TermMatch[] {
  const scopeIds = listScopeIds(statement);
  return findTerms(statement.text, glossary, scopeIds).filter(
    ({ entry }) => isAnswered || !isListed(entry.testedIn, scopeIds),
  );
}

/**
 * Selects a few distinct terms in `paragraphs` (Markdown), at most one in each. A term in bold is being
 * defined there, so it is not selected from then on.
 */
export function selectProseTerms(
  paragraphs: string[],
  glossary: GlossaryIndex,
  scopeIds: string[],
): Map<string, TermMatch> {
  const usedEntries = new Set<GlossaryEntry>();
  const matchesByParagraph = new Map<string, TermMatch>();
  for (const paragraph of paragraphs) {
    if (matchesByParagraph.size === MAX_PROSE_TERM_COUNT) break;
    const { text, boldRanges } = parseBoldRanges(paragraph);
    for (const match of findTerms(text, glossary, scopeIds)) {
      if (boldRanges.some((range) => rangesOverlap(range, match))) usedEntries.add(match.entry);
      if (match.entry.isStatementOnly || usedEntries.has(match.entry) || matchesByParagraph.has(paragraph))
        continue;
      usedEntries.add(match.entry);
      matchesByParagraph.set(paragraph, match);
    }
  }
  return matchesByParagraph;
}

/** Returns each entry once, from A to Z. */
export function listGlossaryEntries(glossary: GlossaryIndex): GlossaryEntry[] {
  const keyedEntries = [...new Set(glossary.values())].map((entry) => ({
    entry,
    key: getFormKey(entry.term),
  }));
  return keyedEntries.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ entry }) => entry);
}
