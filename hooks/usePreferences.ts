import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../context/DependencyContext';
import { usePreferencesState } from '../context/PreferencesContext';
import type { Preferences } from '../domain/preferences';
import { savePreferences } from '../services/preferenceService';

export function usePreferences(): Preferences {
  const [preferences] = usePreferencesState();
  return preferences;
}

export function useSavePreferences(): UseMutationResult<void, Error, Partial<Preferences>> {
  const { preferenceStore } = useDependencies();
  const [, setPreferences] = usePreferencesState();
  return useMutation({
    mutationFn: (changes) => savePreferences(preferenceStore, changes),
    onSuccess: (_data, changes) => setPreferences((current) => ({ ...current, ...changes })),
  });
}
