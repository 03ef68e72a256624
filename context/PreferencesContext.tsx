import {
  createContext,
  use,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { useLaunchResult } from './LaunchContext';
import type { Preferences } from '../domain/preferences';

type PreferencesState = [Preferences, Dispatch<SetStateAction<Preferences>>];

const PreferencesContext = createContext<PreferencesState | null>(null);

export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const [preferences, setPreferences] = useState(useLaunchResult().preferences);
  return <PreferencesContext value={[preferences, setPreferences]}>{children}</PreferencesContext>;
}

export function usePreferencesState(): PreferencesState {
  const state = use(PreferencesContext);
  if (!state) throw new Error('usePreferencesState requires a PreferencesProvider.');
  return state;
}
