import { act, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

import { createTables } from './createTables';
import {
  advanceTimers,
  openTab,
  pressButton,
  pressDialogButton,
  advancePastPressGuard,
} from './interactions';
import { App } from '../../../App';
import type { ContentTables } from '../../../domain/content';
import { createImportedDevice } from '../../support/createImportedDevice';
import { createTestDevice, type TestDevice } from '../../support/createTestDevice';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

const DEFAULT_TABLES = createTables();

/** The first launch imports `tables`. Without them, the device has already imported DEFAULT_TABLES. */
export function createDevice(tables?: ContentTables) {
  return tables ? createTestDevice({ tables }) : createImportedDevice(DEFAULT_TABLES);
}

export async function renderApp(device: TestDevice) {
  render(<App dependencies={device.dependencies} />);
  await advancePastPressGuard();
}

export async function launchOnNewDevice() {
  const device = await createDevice();
  await renderApp(device);
  return device;
}

/** Ends the process, and launches the app again after `downtimeMs`. */
export async function restartApp(device: TestDevice, downtimeMs = 0) {
  screen.unmount();
  device.clock.now += downtimeMs;
  await renderApp(device);
}

/** Moves the device's clock forward and runs the countdown's next tick. */
export async function advanceClock(device: TestDevice, durationMs: number) {
  device.clock.now += durationMs;
  await advanceTimers(SECOND_MS);
  await advancePastPressGuard();
}

/** The preset's AppState is a mock that emits nothing, so this calls the listeners that are still subscribed. */
export function emitAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([eventType, listener], index) => {
    const isSubscribed = results[index]?.value.remove.mock.calls.length === 0;
    if (eventType === 'change' && isSubscribed) act(() => listener(state));
  });
}

/** Discards the pending timers, so that only the AppState event can update the screen afterwards. */
export async function suspendApp(device: TestDevice, durationMs: number) {
  emitAppState('background');
  jest.clearAllTimers();
  device.clock.now += durationMs;
  emitAppState('active');
  await advancePastPressGuard();
}

export async function rotateDevice() {
  const { width, height, ...scales } = Dimensions.get('window');
  const window = { ...scales, width: height, height: width };
  act(() => Dimensions.set({ window, screen: window }));
  await advancePastPressGuard();
}

export function setFontScale(fontScale: number) {
  const window = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window, screen: window });
}

/** Blocks the next commit until the returned function is called. */
export function blockCommit(device: TestDevice) {
  return blockStatements(device, (sql) => sql === 'commit');
}

export function blockStatements(device: TestDevice, isBlocked: (sql: string) => boolean) {
  let releaseStatements: () => void;
  const release = new Promise<void>((resolve) => (releaseStatements = resolve));
  device.setInterceptor((sql) => (isBlocked(sql) ? release : undefined));
  return () => {
    releaseStatements();
    return advancePastPressGuard();
  };
}

/** Returns the first column of the rows that `sql` selects. */
export function selectValues(device: TestDevice, sql: string) {
  return device.sqlite.exec(sql)[0]?.values.map(([value]) => value) ?? [];
}

export async function resetProgress() {
  await openTab('Impostazioni');
  await pressButton('Azzera progressi');
  await pressDialogButton('Vuoi azzerare i progressi?', 'Continua');
  await pressDialogButton('Confermi davvero?', 'Azzera');
  await pressDialogButton('Progressi azzerati', 'Chiudi');
}
