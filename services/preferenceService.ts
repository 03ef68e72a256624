import type { AppDependencies, PreferenceStore } from './dependencies';
import { STUDY_CATEGORIES, type Preferences } from '../domain/preferences';

/** A value that is missing, invalid or unreadable yields its default. Nothing is written. */
export async function loadPreferences(
  store: PreferenceStore,
  logError: AppDependencies['logError'],
): Promise<Preferences> {
  const readValue = (key: keyof Preferences): Promise<unknown> => store.getItem(key).catch(logError);
  const [onboarded, studyCategory, hasExtraTime, readsAutomatically] = await Promise.all([
    readValue('onboarded'),
    readValue('studyCategory'),
    readValue('hasExtraTime'),
    readValue('readsAutomatically'),
  ]);
  return {
    onboarded: onboarded === 'true',
    studyCategory: STUDY_CATEGORIES.find((category) => category === studyCategory) ?? 'B',
    hasExtraTime: hasExtraTime === 'true',
    readsAutomatically: readsAutomatically === 'true',
  };
}

/** Each preference has its own key, so a change never overwrites another value. */
export async function savePreferences(store: PreferenceStore, changes: Partial<Preferences>): Promise<void> {
  await Promise.all(Object.entries(changes).map(([key, value]) => store.setItem(key, String(value))));
}
