import { MutationCache, notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useTranslator } from './TranslationContext';
import { ErrorToast } from '../components/ErrorToast';

// The default is setTimeout, which delays each update by up to a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

function createQueryClient(onWriteSettled: (hasFailed: boolean) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({ onSettled: (_data, error) => onWriteSettled(error !== null) }),
    // Data is local: it changes only through a mutation, and connectivity is irrelevant.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Provides the query cache, and reports every failed mutation until it is dismissed or a later one succeeds. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const t = useTranslator();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [queryClient] = useState(() => createQueryClient(setHasWriteFailed));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      {children}
      {hasWriteFailed && (
        <ErrorToast message={t('errors.write')} onDismiss={() => setHasWriteFailed(false)} />
      )}
    </QueryClientProvider>
  );
}
