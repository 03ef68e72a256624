import { launchTestApp, restartApp } from './support/testApp';
import { createMemoryPreferenceStore } from '../../dev/stand-ins/createMemoryPreferenceStore';
import { loadPreferences, savePreferences } from '../../services/preferenceService';

const DEFAULTS = { onboarded: false, studyCategory: 'B', hasExtraTime: false, readsAutomatically: false };

const rejectAccess = () => Promise.reject(new Error('Injected storage failure.'));

test('an empty store yields the defaults', async () => {
  expect(await loadPreferences(createMemoryPreferenceStore(), jest.fn())).toEqual(DEFAULTS);
});

test.each([
  { onboarded: true },
  { hasExtraTime: true },
  { readsAutomatically: true },
  ...(['A1', 'A2', 'A', 'B1', 'B96', 'BE'] as const).map((studyCategory) => ({ studyCategory })),
])('saving %j changes that preference only', async (changes) => {
  const store = createMemoryPreferenceStore();
  await savePreferences(store, changes);
  expect(await loadPreferences(store, jest.fn())).toEqual({ ...DEFAULTS, ...changes });
});

test('a preference can be switched off', async () => {
  const store = createMemoryPreferenceStore({ hasExtraTime: 'true' });
  await savePreferences(store, { hasExtraTime: false });
  expect(await loadPreferences(store, jest.fn())).toEqual(DEFAULTS);
});

test('two concurrent saves keep both changes', async () => {
  const store = createMemoryPreferenceStore();
  await Promise.all([
    savePreferences(store, { onboarded: true }),
    savePreferences(store, { studyCategory: 'A' }),
  ]);
  expect(await loadPreferences(store, jest.fn())).toMatchObject({ onboarded: true, studyCategory: 'A' });
});

test('invalid values yield the defaults and stay stored', async () => {
  const store = createMemoryPreferenceStore({ onboarded: '{', studyCategory: 'C1', hasExtraTime: '1' });
  expect(await loadPreferences(store, jest.fn())).toEqual(DEFAULTS);
  expect(await store.getItem('studyCategory')).toBe('C1');
});

test('one unreadable key does not affect the others', async () => {
  const store = createMemoryPreferenceStore({ onboarded: 'true', studyCategory: 'A' });
  const getItem = (key: string) => (key === 'studyCategory' ? rejectAccess() : store.getItem(key));
  expect(await loadPreferences({ ...store, getItem }, jest.fn())).toEqual({ ...DEFAULTS, onboarded: true });
});

test('a launch with an unreadable store uses the defaults and writes nothing', async () => {
  const app = await launchTestApp();
  const setItem = jest.fn();
  app.dependencies.preferenceStore = { getItem: rejectAccess, setItem };
  await restartApp(app);
  expect(app.preferences).toEqual(DEFAULTS);
  expect(setItem).not.toHaveBeenCalled();
});

test('a save to an unreadable store keeps the other stored values', async () => {
  const store = createMemoryPreferenceStore({ studyCategory: 'A' });
  await savePreferences({ ...store, getItem: rejectAccess }, { onboarded: true });
  expect(await loadPreferences(store, jest.fn())).toMatchObject({ onboarded: true, studyCategory: 'A' });
});

test('a failed save is reported', async () => {
  const store = { ...createMemoryPreferenceStore(), setItem: rejectAccess };
  await expect(savePreferences(store, { onboarded: true })).rejects.toThrow('Injected storage failure.');
});
