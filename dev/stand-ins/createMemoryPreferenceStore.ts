import type { PreferenceStore } from '../../services/dependencies';

export function createMemoryPreferenceStore(initialValues: Record<string, string> = {}): PreferenceStore {
  const values = new Map(Object.entries(initialValues));
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem(key, value) {
      values.set(key, value);
      return Promise.resolve();
    },
  };
}
