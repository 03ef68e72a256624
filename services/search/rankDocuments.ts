import MiniSearch from 'minisearch';

import type { SearchDocument } from './buildSearchCorpus';
import { listKeyTerms, type QueryTerm } from './parseQuery';
import { containsStem, joinStems, splitStems } from './stemWord';

/** Of more matches than this, the shortest are ranked and the others follow by length. */
const MAX_RANKED_COUNT = 200;
const TITLE_BOOST = 2;
const PHRASE_BOOST = 2;
const WHOLE_TITLE_BOOST = 6;

export interface DocumentMatch<Result> {
  document: SearchDocument<Result>;
  missingTermCount: number;
}

/** Returns the documents that lack at most `maxMissingCount` of the key terms. */
export function filterDocuments<Result>(
  documents: SearchDocument<Result>[],
  terms: QueryTerm[],
  maxMissingCount: number,
): DocumentMatch<Result>[] {
  // The rarest terms reject a document soonest.
  const keyTerms = listKeyTerms(terms).sort((a, b) => a.occurrenceCount - b.occurrenceCount);
  const matches: DocumentMatch<Result>[] = [];
  for (const document of documents) {
    let missingTermCount = 0;
    for (const { stems } of keyTerms) {
      if (!stems.some((stem) => containsStem(document.stems, stem))) missingTermCount += 1;
      if (missingTermCount > maxMissingCount) break;
    }
    if (missingTermCount <= maxMissingCount) matches.push({ document, missingTermCount });
  }
  return matches;
}

/** Indexes only the matches of one query: an index of the whole corpus is too slow to build or to load. */
function sortByRelevance<Result>(
  documents: SearchDocument<Result>[],
  terms: QueryTerm[],
): SearchDocument<Result>[] {
  const keyTerms = listKeyTerms(terms);
  const phrase = joinStems(terms.map(({ stem }) => stem));
  const termsByStem = new Map(keyTerms.flatMap((term) => term.stems.map((stem) => [stem, term])));

  function computeBoost(documentIndex: number, matchedStem: string): number {
    const { stems = '', titleStems = '', boost = 1 } = documents[documentIndex] ?? {};
    if (titleStems === phrase) return WHOLE_TITLE_BOOST;
    const isInTitle = termsByStem.get(matchedStem)?.stems.some((stem) => containsStem(titleStems, stem));
    return boost * (isInTitle ? TITLE_BOOST : 1) * (stems.includes(phrase) ? PHRASE_BOOST : 1);
  }

  const miniSearch = new MiniSearch({
    fields: ['stems'],
    tokenize: splitStems,
    processTerm: (stem) => termsByStem.get(stem)?.stem,
  });
  miniSearch.addAll(documents.map(({ stems }, id) => ({ id, stems })));
  return miniSearch
    .search(joinStems(keyTerms.map(({ stem }) => stem)), {
      boostDocument: computeBoost,
      // Among the matches every term is common, so its rarity comes from the corpus.
      boostTerm: (stem) => 1 / Math.log(2 + (termsByStem.get(stem)?.occurrenceCount ?? 0)),
    })
    .flatMap(({ id }) => documents[id as number] ?? []);
}

export interface Ranking<Result> {
  /** Best first. */
  documents: SearchDocument<Result>[];
  /** How many key terms each of `documents` lacks. */
  missingTermCount: number;
}

/** Ranks the documents that lack the fewest key terms, and at most `maxMissingCount`. */
export function rankDocuments<Result>(
  documents: SearchDocument<Result>[],
  terms: QueryTerm[],
  maxMissingCount = 0,
): Ranking<Result> {
  const matches = filterDocuments(documents, terms, maxMissingCount);
  const missingTermCount = matches.reduce(
    (min, match) => Math.min(min, match.missingTermCount),
    maxMissingCount,
  );
  const candidates = matches
    .filter((match) => match.missingTermCount === missingTermCount)
    .map(({ document }) => document)
    .sort((a, b) => a.stems.length - b.stems.length);
  const rankedDocuments = sortByRelevance(candidates.slice(0, MAX_RANKED_COUNT), terms);
  return { documents: [...rankedDocuments, ...candidates.slice(MAX_RANKED_COUNT)], missingTermCount };
}
