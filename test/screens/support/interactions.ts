import { act, fireEvent, isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, FlatList, Platform } from 'react-native';

export type ScreenElement = ReturnType<typeof screen.getByText>;
type Name = string | RegExp;

const TIMER_STEP_MS = 50;
/** Covers a write, the exam's automatic advance and the press guard that follows it. */
const ACTION_DURATION_MS = 700;

/** Advances the fake timers, not the device's clock. React renders after each step, which can start timers. */
export async function advanceTimers(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIMER_STEP_MS, durationMs - elapsedMs)));
  }
}

export function advancePastPressGuard() {
  return advanceTimers(ACTION_DURATION_MS);
}

function createTouchEvent() {
  return { persist: jest.fn(), currentTarget: { measure: jest.fn() }, nativeEvent: { touches: [] } };
}

export function beginPress(element: ScreenElement) {
  fireEvent(element, 'responderGrant', createTouchEvent());
}

export function endPress(element: ScreenElement) {
  fireEvent(element, 'responderRelease', createTouchEvent());
}

/** A press that advances no timer. A disabled control never becomes the responder. */
export function pressWithoutWaiting(element: ScreenElement) {
  if (!element.props.onStartShouldSetResponder()) return;
  beginPress(element);
  endPress(element);
}

export async function pressElement(element: ScreenElement) {
  pressWithoutWaiting(element);
  await advancePastPressGuard();
}

/** Presses `element`, and returns when the second tap of a double tap would follow. */
export async function pressFirstOfDoubleTap(element: ScreenElement) {
  pressWithoutWaiting(element);
  await advanceTimers(200);
}

export function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  return advancePastPressGuard();
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function getOption(name: Name) {
  return screen.getByRole(Platform.OS === 'ios' ? 'button' : 'radio', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export function pressButton(name: Name) {
  return pressElement(getButton(name));
}

export function selectOption(name: Name) {
  return pressElement(getOption(name));
}

/** Queries by label, because a tab's role is "button" on iOS. */
export function getTab(name: string) {
  return within(screen.UNSAFE_getByProps({ role: 'tablist' })).getByLabelText(name);
}

export function openTab(name: string) {
  return pressElement(getTab(name));
}

export function pressDialogButton(dialogTitle: string, name: string) {
  return pressElement(within(screen.getByLabelText(dialogTitle)).getByRole('button', { name }));
}

export function listLabels(elements: ScreenElement[]): string[] {
  return elements.map((element) => element.props.accessibilityLabel ?? element.props['aria-label']);
}

/** Gives each visible virtualised list a viewport that holds all its rows. */
export async function showAllRows() {
  const size = { width: 390, height: 100_000 };
  const lists = screen.UNSAFE_getAllByType(FlatList).map((list) => list.findByType('RCTScrollView' as never));
  for (const list of lists.filter((element) => !isHiddenFromAccessibility(element))) {
    fireEvent(list, 'layout', { nativeEvent: { layout: size } });
    fireEvent(list, 'contentSizeChange', size.width, size.height);
  }
  await advancePastPressGuard();
}
