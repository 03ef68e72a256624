import { selectGlossary, selectImageCredits } from './database/contentRepository';
import { selectFigure, selectFigureSummaries } from './database/figureRepository';
import { selectQuestionDetails } from './database/questionRepository';
import { selectStudyCandidates } from './database/studyCandidateRepository';
import type { ServiceContext } from './serviceContext';
import type { FigureSummary, ImageCredit, QuestionDetail, StoredFigure } from '../domain/content';
import { indexGlossary, type GlossaryIndex } from '../domain/glossary';

export { searchContent, type SearchResults } from './search/searchContent';

/** Returns the questions in the order of `questionIds`, without the withdrawn ones. */
export function loadQuestions(
  { database }: ServiceContext,
  questionIds: string[],
): Promise<QuestionDetail[]> {
  return database.read((executor) => selectQuestionDetails(executor, questionIds));
}

export function loadFigureSummaries({ database }: ServiceContext): Promise<FigureSummary[]> {
  return database.read(selectFigureSummaries);
}

export type FigureDetail = StoredFigure & { questionIds: string[] };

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
