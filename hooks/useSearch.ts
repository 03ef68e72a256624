import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { QUERY_SCOPES } from './queryKeys';
import { useServiceContext } from '../context/LaunchContext';
import type { QuestionDetail } from '../domain/content';
import { loadQuestions, searchContent, type SearchResults } from '../services/contentService';

const PAGE_SIZE = 20;

/** `questions` holds the details of the first `questionIds`, as far as they are loaded. */
export type LoadedSearchResults = SearchResults & { questions: QuestionDetail[] };

export function useSearch(query: string): UseInfiniteQueryResult<LoadedSearchResults | undefined> {
  const context = useServiceContext();
  return useInfiniteQuery({
    queryKey: [QUERY_SCOPES.content, 'search', query],
    queryFn: async ({ pageParam: offset }): Promise<LoadedSearchResults> => {
      const results = await searchContent(context, query);
      const questions = await loadQuestions(context, results.questionIds.slice(offset, offset + PAGE_SIZE));
      return { ...results, questions };
    },
    initialPageParam: 0,
    getNextPageParam: ({ questionIds }, _pages, offset) =>
      offset + PAGE_SIZE < questionIds.length ? offset + PAGE_SIZE : undefined,
    select: ({ pages }) => pages[0] && { ...pages[0], questions: pages.flatMap((page) => page.questions) },
    placeholderData: keepPreviousData,
    // Each keystroke is a new query.
    gcTime: 0,
  });
}
