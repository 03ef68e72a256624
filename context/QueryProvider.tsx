import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useDependencies } from './DependencyContext';
import type { AppDependencies } from '../services/dependencies';

function createQueryClient(logError: AppDependencies['logError']): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    mutationCache: new MutationCache({ onError: (error) => logError(error) }),
    // Data is local: it changes only through a mutation, and connectivity is irrelevant.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { logError } = useDependencies();
  const [queryClient] = useState(() => createQueryClient(logError));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
