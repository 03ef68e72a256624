import type { SearchCorpus, TheoryEntry } from './buildSearchCorpus';
import { listKeyTerms, omitWords, type QueryTerm } from './parseQuery';
import { rankDocuments, type Ranking } from './rankDocuments';
import { joinStems, splitStems } from './stemWord';
import type { FigureSummary, GlossaryEntry } from '../../domain/content';
import { INTERROGATIVES, SIGN_WORDS, STOP_WORDS } from '../../domain/searchLexicon';

/** The share of the key terms that may be missing when no document has them all. */
const MISSING_TERM_SHARES = { questions: 1 / 3, theory: 1 / 2 };
const MAX_MISSING_TERM_COUNT = 4;
const MAX_THEORY_ENTRY_COUNT = 10;
/** A phrase of this many words that a statement contains is taken as a quotation from it. */
const MIN_QUOTATION_WORD_COUNT = 5;

export type SearchGroup = 'figures' | 'theory' | 'glossary' | 'questions';

/** Every list is ordered best first. */
export interface SearchMatches {
  /** The group that answers the query best; null when all are empty. */
  bestGroup: SearchGroup | null;
  questionIds: string[];
  figures: FigureSummary[];
  theoryEntries: TheoryEntry[];
  glossaryEntries: GlossaryEntry[];
}

function listResults<Result>({ documents }: Ranking<Result>): Result[] {
  return documents.map(({ result }) => result);
}

/** Reduces "il segnale di stop" to "stop". */
function extractName(terms: QueryTerm[]): QueryTerm[] {
  const nameTerms = omitWords(terms, SIGN_WORDS);
  const startIndex = nameTerms.findIndex(({ word }) => !STOP_WORDS.has(word));
  return startIndex === -1 ? terms : nameTerms.slice(startIndex);
}

function chooseBestGroup(
  rankings: Record<SearchGroup, Ranking<unknown>>,
  terms: QueryTerm[],
): SearchGroup | null {
  const phrase = joinStems(terms.map(({ stem }) => stem));
  const isQueryStem = (stem: string): boolean => terms.some(({ stems }) => stems.includes(stem));
  const listTitleStems = (group: SearchGroup): string[] =>
    splitStems(rankings[group].documents[0]?.titleStems ?? '');
  const hasWordOf = (words: Set<string>): boolean => terms.some(({ word }) => words.has(word));
  const isQuotation =
    terms.length >= MIN_QUOTATION_WORD_COUNT &&
    rankings.questions.documents.some(({ stems }) => stems.includes(phrase));
  const isGlossaryTerm = listKeyTerms(terms).length === 1 && listTitleStems('glossary').length === 1;

  const preferences: [SearchGroup, boolean][] = [
    ['figures', hasWordOf(SIGN_WORDS) || listTitleStems('figures').every(isQueryStem)],
    ['glossary', isGlossaryTerm && !hasWordOf(INTERROGATIVES)],
    ['figures', !hasWordOf(INTERROGATIVES) && listTitleStems('figures').slice(0, 1).every(isQueryStem)],
    ['theory', hasWordOf(INTERROGATIVES) && !isQuotation],
    ['questions', isQuotation || rankings.questions.missingTermCount < rankings.theory.missingTermCount],
    ['theory', rankings.theory.missingTermCount === 0],
    ['figures', true],
    ['glossary', true],
    ['theory', true],
    ['questions', true],
  ];
  return preferences.find(([group, applies]) => applies && rankings[group].documents.length > 0)?.[0] ?? null;
}

export function findMatches(corpus: SearchCorpus, terms: QueryTerm[]): SearchMatches {
  const getMaxMissingCount = (share: number): number =>
    Math.min(MAX_MISSING_TERM_COUNT, Math.floor(listKeyTerms(terms).length * share));
  const rankings = {
    questions: rankDocuments(corpus.questions, terms, getMaxMissingCount(MISSING_TERM_SHARES.questions)),
    theory: rankDocuments(corpus.theory, terms, getMaxMissingCount(MISSING_TERM_SHARES.theory)),
    figures: rankDocuments(corpus.figures, extractName(terms)),
    glossary: rankDocuments(corpus.glossary, terms),
  };
  return {
    bestGroup: chooseBestGroup(rankings, terms),
    questionIds: listResults(rankings.questions),
    figures: [...new Map(listResults(rankings.figures).map((figure) => [figure.id, figure])).values()],
    theoryEntries: listResults(rankings.theory).slice(0, MAX_THEORY_ENTRY_COUNT),
    glossaryEntries: listResults(rankings.glossary),
  };
}
