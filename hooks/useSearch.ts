import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { QUERY_SCOPES } from './queryKeys';
import { useServiceContext } from '../context/LaunchContext';
import { searchContent, type SearchResults } from '../services/contentService';

const DEBOUNCE_DELAY_MS = 150;

/** Searches when typing pauses. The previous results stay available until the new ones load. */
export function useSearch(typedQuery: string): UseQueryResult<SearchResults> {
  const context = useServiceContext();
  const [query] = useDebounce(typedQuery.trim(), DEBOUNCE_DELAY_MS);
  return useQuery({
    queryKey: [QUERY_SCOPES.content, 'search', query],
    queryFn: () => searchContent(context, query),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
