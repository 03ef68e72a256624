import { distance } from 'fastest-levenshtein';

import type { SearchCorpus } from './buildSearchCorpus';
import type { QueryTerm } from './parseQuery';
import { filterDocuments } from './rankDocuments';
import { joinStems, splitStems } from './stemWord';
import type { Database } from '../database/createDatabase';
import { selectStatements, type Statement } from '../database/searchRepository';

const MIN_WORD_COUNT = 3;
const WORDS_PER_EDIT = 4;
const MAX_EDIT_COUNT = 3;
/** A statement that contains the whole query ranks between those that differ by one word and by two. */
const QUOTATION_EDIT_COUNT = 1.5;
const MAX_STATEMENT_COUNT = 40;

/** Counts added, missing or replaced words, each encoded as one character. Infinity stands for too many. */
function countWordEdits(queryStems: string[], statementStems: string[]): number {
  if (Math.abs(queryStems.length - statementStems.length) > MAX_EDIT_COUNT) return Infinity;
  const encodeStems = (stems: string[]): string =>
    String.fromCharCode(...stems.map((stem) => queryStems.indexOf(stem) + 1));
  return distance(encodeStems(queryStems), encodeStems(statementStems));
}

/**
 * Returns the statements that are `query` but for a few words, closest first. Relevance cannot order these:
 * statements with opposite answers often have the same words in another order.
 */
export async function findPastedStatements(
  database: Database,
  corpus: SearchCorpus,
  query: string,
  terms: QueryTerm[],
): Promise<Statement[]> {
  if (terms.length < MIN_WORD_COUNT) return [];
  const queryStems = terms.map(({ stem }) => stem);
  const phrase = joinStems(queryStems);
  const maxEditCount = Math.min(MAX_EDIT_COUNT, Math.floor(terms.length / WORDS_PER_EDIT));
  const minLength = phrase.length - maxEditCount * Math.max(...queryStems.map((stem) => stem.length + 1));
  const candidates = corpus.questions.filter(({ stems }) => stems.length >= minLength);
  const editCounts = new Map(
    filterDocuments(candidates, terms, maxEditCount)
      .map(({ document: { result, stems } }) => {
        const editCount = countWordEdits(queryStems, splitStems(stems));
        return [
          result,
          stems.includes(phrase) ? Math.min(editCount, QUOTATION_EDIT_COUNT) : editCount,
        ] as const;
      })
      .filter(([, editCount]) => editCount <= maxEditCount)
      .sort(([, a], [, b]) => a - b)
      .slice(0, MAX_STATEMENT_COUNT),
  );
  if (editCounts.size === 0) return [];

  // Statements with the same stems still differ in endings, accents or punctuation.
  const statements = await database.read((executor) => selectStatements(executor, [...editCounts.keys()]));
  return statements
    .map((statement) => ({
      statement,
      wordEditCount: editCounts.get(statement.id) ?? maxEditCount,
      letterEditCount: distance(query.toLowerCase(), statement.text.toLowerCase()),
      caseEditCount: distance(query, statement.text),
    }))
    .sort(
      (a, b) =>
        a.wordEditCount - b.wordEditCount ||
        a.letterEditCount - b.letterEditCount ||
        a.caseEditCount - b.caseEditCount,
    )
    .map(({ statement }) => statement);
}
