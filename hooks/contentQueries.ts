import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { QUERY_SCOPES, type QueryDefinition } from './queryKeys';
import { useDependencies } from '../context/DependencyContext';
import { useServiceContext } from '../context/LaunchContext';
import type { ContentMeta, FigureSummary, ImageCredit, QuestionDetail } from '../domain/content';
import type { GlossaryIndex } from '../domain/glossary';
import {
  loadFigure,
  loadFigureSummaries,
  loadGlossary,
  loadImageCredits,
  loadLesson,
  loadQuestions,
  type FigureDetail,
  type Lesson,
} from '../services/contentService';
import type { ServiceContext } from '../services/serviceContext';

export function createQuestionsQuery(
  context: ServiceContext,
  questionIds: string[],
): QueryDefinition<QuestionDetail[]> {
  return {
    queryKey: [QUERY_SCOPES.content, 'questions', questionIds],
    queryFn: () => loadQuestions(context, questionIds),
  };
}

export function useContentMeta(): ContentMeta {
  return useDependencies().content.meta;
}

/** When `questionIds` changes, the previous questions stay available until the new ones load. */
export function useQuestions(questionIds: string[]): UseQueryResult<QuestionDetail[]> {
  return useQuery({
    ...createQuestionsQuery(useServiceContext(), questionIds),
    placeholderData: keepPreviousData,
  });
}

export function useLesson(topicId: string): UseQueryResult<Lesson> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [QUERY_SCOPES.content, 'lesson', topicId],
    queryFn: () => loadLesson(context, topicId),
  });
}

export function useFigure(figureId: string): UseQueryResult<FigureDetail> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [QUERY_SCOPES.content, 'figure', figureId],
    queryFn: () => loadFigure(context, figureId),
  });
}

export function useFigureSummaries(): UseQueryResult<FigureSummary[]> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [QUERY_SCOPES.content, 'figures'],
    queryFn: () => loadFigureSummaries(context),
  });
}

export function createGlossaryQuery(context: ServiceContext): QueryDefinition<GlossaryIndex> {
  return {
    queryKey: [QUERY_SCOPES.content, 'glossary'],
    queryFn: () => loadGlossary(context),
    gcTime: Infinity,
  };
}

export function useGlossary(): UseQueryResult<GlossaryIndex> {
  return useQuery(createGlossaryQuery(useServiceContext()));
}

export function useImageCredits(): UseQueryResult<ImageCredit[]> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [QUERY_SCOPES.content, 'imageCredits'],
    queryFn: () => loadImageCredits(context),
  });
}
