import type { IndexedCorpus } from './buildSearchCorpus';
import { stemWord } from './stemWord';
import { correctWord, listCompletions } from './vocabulary';
import { sumBy } from '../../domain/collections';
import { tokenizeText, type Token } from '../../domain/search';
import { STOP_WORDS, SYNONYM_ROWS } from '../../domain/searchLexicon';
import { foldText } from '../../domain/text';

const MAX_COMPLETION_COUNT = 8;
/** Bounds the time that a query of random letters takes. */
const MAX_UNKNOWN_WORD_COUNT = 5;
const SYNONYM_STEM_ROWS = SYNONYM_ROWS.map((row) => row.map(stemWord));

/** One word of a query. */
export interface QueryTerm extends Token {
  /** The word to display in place of a typo. */
  correction?: string;
  /** The likeliest of `stems`. */
  stem: string;
  /** A document matches the term if it has any of these: completions and synonyms. */
  stems: string[];
  /** The words of the corpus that have one of `stems`. */
  spellings: string[];
  occurrenceCount: number;
}

function isKnownWord(corpus: IndexedCorpus, word: string, stem: string): boolean {
  const entries = corpus.entriesByStem.get(stem) ?? [];
  return STOP_WORDS.has(word) || entries.some((entry) => entry.word === word);
}

/** Returns the stems of the words that start with `word`, and `stem` if the corpus has it. */
function completeStems(corpus: IndexedCorpus, word: string, stem: string): string[] {
  const completions = new Set(listCompletions(corpus, word).map((entry) => entry.stem));
  const stems = [...completions].slice(0, MAX_COMPLETION_COUNT);
  return corpus.entriesByStem.has(stem) ? [...stems, stem] : stems;
}

function createTerm(corpus: IndexedCorpus, token: Token, ownStems: string[]): QueryTerm {
  const stems = [
    ...new Set(ownStems.flatMap((stem) => SYNONYM_STEM_ROWS.find((row) => row.includes(stem)) ?? stem)),
  ];
  const entries = stems.flatMap((stem) => corpus.entriesByStem.get(stem) ?? []);
  return {
    ...token,
    stem: ownStems[0] ?? token.word,
    stems,
    spellings: entries.map(({ word }) => word),
    occurrenceCount: sumBy(entries, (entry) => entry.occurrenceCount),
  };
}

/** An unknown word is always completed; `isLastWordPrefix` completes the last word even if it is known. */
export function parseQuery(
  corpus: IndexedCorpus,
  query: string,
  { isLastWordPrefix = false } = {},
): QueryTerm[] {
  let unknownWordCount = 0;
  return tokenizeText(query).map((token, tokenIndex, tokens) => {
    const typedStem = stemWord(token.word);
    const isPrefix = isLastWordPrefix && tokenIndex === tokens.length - 1;
    const isExact = /\d/.test(token.word) || (!isPrefix && isKnownWord(corpus, token.word, typedStem));
    if (isExact || unknownWordCount === MAX_UNKNOWN_WORD_COUNT) return createTerm(corpus, token, [typedStem]);

    unknownWordCount += 1;
    const stems = completeStems(corpus, token.word, typedStem);
    const correction = stems.length === 0 && correctWord(corpus, token.word);
    if (!correction) return createTerm(corpus, token, stems);
    const { word, stem } = correction;
    const accentedWord = corpus.accentedWords.find((candidate) => foldText(candidate) === word);
    return { ...createTerm(corpus, { ...token, word }, [stem]), correction: accentedWord ?? word };
  });
}

/** Removes the terms that are in `words`, unless no other term would remain. */
export function omitWords(terms: QueryTerm[], words: Set<string>): QueryTerm[] {
  const remainingTerms = terms.filter(({ word }) => !words.has(word));
  return remainingTerms.length > 0 ? remainingTerms : terms;
}

/** Returns the distinct terms that a result should contain. */
export function listKeyTerms(terms: QueryTerm[]): QueryTerm[] {
  return [...new Map(omitWords(terms, STOP_WORDS).map((term) => [term.stem, term])).values()];
}

/** Returns `query` as typed, except for the corrected words. */
export function applyCorrections(query: string, terms: QueryTerm[]): string {
  return terms.reduceRight(
    (text, { correction, start, end }) =>
      correction ? text.slice(0, start) + correction + text.slice(end) : text,
    query,
  );
}
