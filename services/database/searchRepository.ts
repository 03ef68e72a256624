import { and, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm/sql';

import { aggregateTuples } from './bulkRows';
import { glossaryColumns } from './contentRepository';
import { figures, glossary, questions } from './contentSchema';
import type { Executor } from './createDatabase';
import { figureSummaryColumns } from './figureRepository';
import type { FigureSummary, GlossaryEntry } from '../../domain/content';

/** `instr` has no wildcards, so every character of a term is plain text. */
function buildTermCondition(searchText: SQLWrapper, terms: string[]): SQL | undefined {
  return and(...terms.map((term) => sql`instr(${searchText}, ${term}) > 0`));
}

/** True when each term starts a word: "dosso" then ranks "dosso" above "addosso". */
function buildWordStartCondition(searchText: SQLWrapper, terms: string[]): SQL {
  const wordStarts = terms.map((term) => ` ${term}`);
  return sql`${buildTermCondition(sql`' ' || ${searchText}`, wordStarts)}`;
}

export async function searchQuestionIds(executor: Executor, terms: string[]): Promise<string[]> {
  const rows = await executor
    .select({
      tuples: aggregateTuples<[string, number]>(
        questions.id,
        buildWordStartCondition(questions.searchText, terms),
      ),
    })
    .from(questions)
    .where(buildTermCondition(questions.searchText, terms));
  const matches = rows.flatMap((row) => row.tuples);
  const wordStartMatches = matches.filter(([, isWordStart]) => isWordStart);
  const otherMatches = matches.filter(([, isWordStart]) => !isWordStart);
  return [...wordStartMatches, ...otherMatches].map(([questionId]) => questionId);
}

export function searchFigures(executor: Executor, terms: string[]): Promise<FigureSummary[]> {
  return executor
    .select(figureSummaryColumns)
    .from(figures)
    .where(buildTermCondition(figures.searchText, terms))
    .orderBy(desc(buildWordStartCondition(figures.searchText, terms)), sql`length(${figures.name})`);
}

export function searchGlossary(executor: Executor, terms: string[]): Promise<GlossaryEntry[]> {
  return executor
    .select(glossaryColumns)
    .from(glossary)
    .where(buildTermCondition(glossary.searchText, terms))
    .orderBy(desc(buildWordStartCondition(glossary.searchText, terms)), sql`length(${glossary.term})`);
}
