import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { QUERY_SCOPES } from './queryKeys';
import { useDependencies } from '../context/DependencyContext';
import { useServiceContext } from '../context/LaunchContext';
import type {
  ContentMeta,
  FigureSummary,
  Guide,
  ImageCredit,
  QuestionDetail,
  TopicSummary,
} from '../domain/content';
import type { GlossaryIndex } from '../domain/glossary';
import {
  loadFigure,
  loadFigureSummaries,
  loadGlossary,
  loadImageCredits,
  loadQuestions,
  type FigureDetail,
} from '../services/contentService';
import { loadScene, loadSceneFigures, type SceneDetail } from '../services/intersectionService';
import {
  loadGuide,
  loadGuides,
  loadLesson,
  loadRule,
  loadTopics,
  type Lesson,
  type ParsedGuide,
  type RuleDetail,
} from '../services/lessonService';
import type { ServiceContext } from '../services/serviceContext';

const LIST_PAGE_SIZE = 20;

export function createQuestionsQuery(
  context: ServiceContext,
  questionIds: string[],
): { queryKey: QueryKey; queryFn: () => Promise<QuestionDetail[]> } {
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

/** Loads the questions of a long list as it scrolls. */
export function useQuestionPages(questionIds: string[]): UseInfiniteQueryResult<QuestionDetail[]> {
  const context = useServiceContext();
  return useInfiniteQuery({
    queryKey: [QUERY_SCOPES.content, 'questionPages', questionIds],
    queryFn: ({ pageParam: offset }) =>
      loadQuestions(context, questionIds.slice(offset, offset + LIST_PAGE_SIZE)),
    initialPageParam: 0,
    getNextPageParam: (_page, _pages, offset) =>
      offset + LIST_PAGE_SIZE < questionIds.length ? offset + LIST_PAGE_SIZE : undefined,
    select: ({ pages }) => pages.flat(),
    gcTime: 0,
  });
}

function useContentQuery<Data>(
  key: QueryKey,
  loadData: (context: ServiceContext) => Promise<Data>,
): UseQueryResult<Data> {
  const context = useServiceContext();
  return useQuery({ queryKey: [QUERY_SCOPES.content, ...key], queryFn: () => loadData(context) });
}

export function useTopics(): UseQueryResult<TopicSummary[]> {
  return useContentQuery(['topics'], loadTopics);
}

export function useGuides(): UseQueryResult<Guide[]> {
  return useContentQuery(['guides'], loadGuides);
}

export function useGuide(guideId: string): UseQueryResult<ParsedGuide> {
  return useContentQuery(['guide', guideId], (context) => loadGuide(context, guideId));
}

export function useRule(groupId: string): UseQueryResult<RuleDetail> {
  return useContentQuery(['rule', groupId], (context) => loadRule(context, groupId));
}

export function useSceneFigures(): UseQueryResult<FigureSummary[]> {
  return useContentQuery(['scenes'], loadSceneFigures);
}

export function useScene(figureId: string): UseQueryResult<SceneDetail> {
  return useContentQuery(['scene', figureId], (context) => loadScene(context, figureId));
}

export function useLesson(topicId: string): UseQueryResult<Lesson> {
  return useContentQuery(['lesson', topicId], (context) => loadLesson(context, topicId));
}

export function useFigure(figureId: string): UseQueryResult<FigureDetail> {
  return useContentQuery(['figure', figureId], (context) => loadFigure(context, figureId));
}

export function useFigureSummaries(): UseQueryResult<FigureSummary[]> {
  return useContentQuery(['figures'], loadFigureSummaries);
}

export function useGlossary(): UseQueryResult<GlossaryIndex> {
  return useContentQuery(['glossary'], loadGlossary);
}

export function useImageCredits(): UseQueryResult<ImageCredit[]> {
  return useContentQuery(['imageCredits'], loadImageCredits);
}
