import type { Figure, FigureSummary, GlossaryEntry, ImageCredit, QuestionDetail } from '../domain/content';
import { indexGlossary, type GlossaryIndex } from '../domain/glossary';
import { listLessonFigureIds, parseLesson, type LessonBlock } from '../domain/lesson';
import { parseSearchTerms } from '../domain/search';
import { selectGlossary, selectImageCredits, selectTopicExplanation } from './database/contentRepository';
import { selectFigure, selectFigureSummaries } from './database/figureRepository';
import { selectQuestionDetails } from './database/questionRepository';
import { searchFigures, searchGlossary, searchQuestionIds } from './database/searchRepository';
import { selectStudyCandidates } from './database/studyCandidateRepository';
import type { ServiceContext } from './serviceContext';

export interface Lesson {
  blocks: LessonBlock[];
  figures: FigureSummary[];
}

export interface SearchResults {
  terms: string[];
  questionIds: string[];
  figures: FigureSummary[];
  glossaryEntries: GlossaryEntry[];
}

/** Returns the questions in the order of `questionIds`, without the withdrawn ones. */
export function loadQuestions(
  { database }: ServiceContext,
  questionIds: string[],
): Promise<QuestionDetail[]> {
  return database.read((executor) => selectQuestionDetails(executor, questionIds));
}

export function loadLesson({ database }: ServiceContext, topicId: string): Promise<Lesson> {
  return database.read(async (executor) => {
    const blocks = parseLesson(await selectTopicExplanation(executor, topicId));
    return { blocks, figures: await selectFigureSummaries(executor, listLessonFigureIds(blocks)) };
  });
}

export function loadFigureSummaries({ database }: ServiceContext): Promise<FigureSummary[]> {
  return database.read(selectFigureSummaries);
}

export type FigureDetail = Figure & { questionIds: string[] };

export function loadFigure({ database }: ServiceContext, figureId: string): Promise<FigureDetail> {
  return database.read(async (executor) => {
    const candidates = await selectStudyCandidates(executor, { figureId });
    return {
      ...(await selectFigure(executor, figureId)),
      questionIds: candidates.map(({ questionId }) => questionId),
    };
  });
}

export async function loadGlossary({ database }: ServiceContext): Promise<GlossaryIndex> {
  return indexGlossary(await database.read(selectGlossary));
}

export function loadImageCredits({ database }: ServiceContext): Promise<ImageCredit[]> {
  return database.read(selectImageCredits);
}

/** Finds the statements, question codes, figure names and glossary terms that contain every word of `query`. */
export async function searchContent({ database }: ServiceContext, query: string): Promise<SearchResults> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return { terms, questionIds: [], figures: [], glossaryEntries: [] };
  return database.read(async (executor) => ({
    terms,
    questionIds: await searchQuestionIds(executor, terms),
    figures: await searchFigures(executor, terms),
    glossaryEntries: await searchGlossary(executor, terms),
  }));
}
