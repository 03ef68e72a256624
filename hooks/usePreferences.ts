import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { QUERY_SCOPES } from './queryKeys';
import { useDependencies } from '../context/DependencyContext';
import { useLaunchResult } from '../context/LaunchContext';
import type { Preferences } from '../domain/preferences';
import { savePreferences } from '../services/preferenceService';

const QUERY_KEY = [QUERY_SCOPES.preferences];

export function usePreferences(): Preferences {
  const { preferences: preferencesAtLaunch } = useLaunchResult();
  return useQuery<Preferences>({ queryKey: QUERY_KEY, queryFn: skipToken }).data ?? preferencesAtLaunch;
}

export function useSavePreferences(): UseMutationResult<void, Error, Partial<Preferences>> {
  const { preferenceStore } = useDependencies();
  const { preferences: preferencesAtLaunch } = useLaunchResult();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => savePreferences(preferenceStore, changes),
    onSuccess: (_data, changes) => {
      queryClient.setQueryData<Preferences>(QUERY_KEY, (current = preferencesAtLaunch) => ({
        ...current,
        ...changes,
      }));
    },
  });
}
