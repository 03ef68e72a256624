import type { SearchCorpus } from './buildSearchCorpus';
import { findMatches, type SearchMatches } from './findMatches';
import { findPastedStatements } from './findPastedStatements';
import { applyCorrections, listKeyTerms, parseQuery, type QueryTerm } from './parseQuery';
import { listWords, normalizeQuery } from '../../domain/search';
import { QUANTITY_UNITS } from '../../domain/searchLexicon';
import type { Statement } from '../database/searchRepository';
import type { ServiceContext } from '../serviceContext';

export interface SearchResults extends SearchMatches {
  /** What was searched: the typed text, with its typos corrected. */
  query: string;
  isCorrected: boolean;
  /** The words to highlight, as `tokenizeText` spells them. */
  terms: string[];
}

/** A query of this many words was probably pasted, not typed. */
const MIN_LONG_QUERY_WORD_COUNT = 8;

const NO_MATCHES: SearchMatches = {
  bestGroup: null,
  questionIds: [],
  figures: [],
  theoryEntries: [],
  glossaryEntries: [],
};

function createResults(query: string, terms: QueryTerm[], matches: SearchMatches): SearchResults {
  return {
    ...matches,
    query: applyCorrections(query, terms),
    isCorrected: terms.some(({ correction }) => correction !== undefined),
    terms: listKeyTerms(terms).flatMap(({ spellings }) => spellings),
  };
}

/** A number that a unit follows is a quantity, not a code. */
function findQuestionsByCode(corpus: SearchCorpus, words: string[]): string[] {
  const codes = words
    .filter((word, index) => /\d/.test(word) && !QUANTITY_UNITS.includes(words[index + 1] ?? ''))
    .map((word) => word.toUpperCase());
  if (codes.length === 0) return [];
  return corpus.questions.filter(({ result }) => codes.includes(result)).map(({ result }) => result);
}

/** Moves `statements` to the top. The theory of a pasted statement is its own rule. */
function promoteStatements(
  corpus: SearchCorpus,
  matches: SearchMatches,
  statements: Statement[],
): SearchMatches {
  const [closestStatement] = statements;
  if (!closestStatement) return matches;
  return {
    ...matches,
    bestGroup: 'questions',
    questionIds: [...new Set([...statements.map(({ id }) => id), ...matches.questionIds])],
    theoryEntries: corpus.theory
      .map(({ result }) => result)
      .filter(({ kind, id }) => kind === 'rule' && id === closestStatement.groupId),
  };
}

/** Finds statements, signs, theory and glossary entries. See docs/search.md. */
export async function searchContent(
  { database, getSearchCorpus }: ServiceContext,
  typedQuery: string,
): Promise<SearchResults> {
  const query = normalizeQuery(typedQuery);
  const words = listWords(query);
  if (words.length === 0) return createResults(query, [], NO_MATCHES);

  const corpus = await getSearchCorpus();
  const questionIds = findQuestionsByCode(corpus, words);
  if (questionIds.length > 0)
    return createResults(query, [], { ...NO_MATCHES, bestGroup: 'questions', questionIds });

  const terms = parseQuery(corpus, query);
  const statements = await findPastedStatements(database, corpus, query, terms);
  const isLongQuery = terms.length >= MIN_LONG_QUERY_WORD_COUNT;
  const isCertainPaste = isLongQuery && statements.length > 0;
  const matches = promoteStatements(
    corpus,
    isCertainPaste ? NO_MATCHES : findMatches(corpus, terms),
    statements,
  );
  if (matches.bestGroup || isLongQuery) return createResults(query, terms, matches);

  // The last word may be unfinished although it is a word, like the letter in "divieto di s".
  const completedTerms = parseQuery(corpus, query, { isLastWordPrefix: true });
  return createResults(query, completedTerms, findMatches(corpus, completedTerms));
}
