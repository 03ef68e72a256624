import { useQueryClient } from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';

import { createGlossaryQuery } from './contentQueries';
import { createSavedQuestionsQuery } from './savedQuestionQueries';
import { useServiceContext } from '../context/LaunchContext';

/** Leaves Home and the exam draft time to load first. */
const PREFETCH_DELAY_MS = 1000;

/** Loads what the other tabs and a first quiz need, after PREFETCH_DELAY_MS. Returns whether that has ended. */
export function useDelayedPrefetch(): boolean {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const [isPrefetched, setIsPrefetched] = useState(false);

  useEffect(() => {
    async function prefetchQueries(): Promise<void> {
      await queryClient.prefetchQuery(createSavedQuestionsQuery(context));
      await queryClient.prefetchQuery(createGlossaryQuery(context));
      startTransition(() => setIsPrefetched(true));
    }
    const timeout = setTimeout(() => void prefetchQueries(), PREFETCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [context, queryClient]);

  return isPrefetched;
}
