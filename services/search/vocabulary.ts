import { distance } from 'fastest-levenshtein';

import type { SearchCorpus, VocabularyEntry } from './buildSearchCorpus';

const MAX_EDIT_COUNT = 2;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
/** Swapped letters and a wrong double consonant are likelier than any other single edit. */
const LIKELY_TYPO_COST = 0.5;

function compareByFrequency(a: VocabularyEntry, b: VocabularyEntry): number {
  return b.occurrenceCount - a.occurrenceCount;
}

export function listCompletions(corpus: SearchCorpus, prefix: string): VocabularyEntry[] {
  return corpus.vocabulary.filter(({ word }) => word.startsWith(prefix)).sort(compareByFrequency);
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function removeDoubleLetters(word: string): string {
  return word.replace(/(.)\1/g, '$1');
}

function computeTypoCost(typedWord: string, word: string): number {
  const editCount = distance(typedWord, word);
  if (editCount > MAX_EDIT_COUNT) return editCount;
  const isLikelyTypo =
    sortLetters(word) === sortLetters(typedWord) ||
    removeDoubleLetters(word) === removeDoubleLetters(typedWord);
  return isLikelyTypo ? LIKELY_TYPO_COST : editCount;
}

/** Returns the closest word of the corpus or one that starts almost like `typedWord`, which may be unfinished. */
export function correctWord(corpus: SearchCorpus, typedWord: string): VocabularyEntry | undefined {
  if (typedWord.length < MIN_LENGTH_FOR_ONE_EDIT) return undefined;
  const maxCost = typedWord.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : MAX_EDIT_COUNT;
  const [closest] = corpus.vocabulary
    .filter(({ word }) => Math.abs(word.length - typedWord.length) <= MAX_EDIT_COUNT)
    .map((entry) => ({ entry, cost: computeTypoCost(typedWord, entry.word) }))
    .filter(({ cost }) => cost <= maxCost)
    .sort((a, b) => a.cost - b.cost || compareByFrequency(a.entry, b.entry));
  if (maxCost === 1 || (closest && closest.cost <= 1)) return closest?.entry;
  const completion = listCompletions(corpus, typedWord.slice(0, 2)).find(({ word }) =>
    [-1, 0, 1].some((offset) => distance(typedWord, word.slice(0, typedWord.length + offset)) === 1),
  );
  return completion ?? closest?.entry;
}
