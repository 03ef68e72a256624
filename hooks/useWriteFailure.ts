import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { SessionUnavailableError } from '../domain/session';

/** `hasWriteFailed` is true from a failed mutation until it is dismissed or a later mutation succeeds. */
export function useWriteFailure(): { hasWriteFailed: boolean; dismissFailure: () => void } {
  const mutationCache = useQueryClient().getMutationCache();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  useEffect(
    () =>
      mutationCache.subscribe((event) => {
        if (event.type !== 'updated') return;
        if (event.action.type === 'success') setHasWriteFailed(false);
        if (event.action.type === 'error')
          setHasWriteFailed(!(event.action.error instanceof SessionUnavailableError));
      }),
    [mutationCache],
  );
  return { hasWriteFailed, dismissFailure: () => setHasWriteFailed(false) };
}
