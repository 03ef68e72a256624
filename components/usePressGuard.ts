import { useLayoutEffect, useRef } from 'react';

import type { PressHandlers } from './Touchable';

export const PRESS_GUARD_MS = 300;

/**
 * Keeps a double tap or a held press from acting on content that the learner has not read. A press counts
 * only if it begins at least PRESS_GUARD_MS after `stepKey` last changed, and ends before it changes again.
 */
export function usePressGuard(stepKey?: string | number | boolean): (action: () => void) => PressHandlers {
  /** An object that identifies the current step once it accepts presses; null until then. */
  const openStep = useRef<object | null>(null);
  /** The value of `openStep` at press-in; undefined for a screen reader's activation, which has no press-in. */
  const stepAtPressIn = useRef<object | null>(undefined);

  useLayoutEffect(() => {
    openStep.current = null;
    const timeout = setTimeout(() => (openStep.current = {}), PRESS_GUARD_MS);
    return () => clearTimeout(timeout);
  }, [stepKey]);

  return (action) => ({
    onPressIn() {
      stepAtPressIn.current = openStep.current;
    },
    onPress() {
      const beganInThisStep =
        stepAtPressIn.current === undefined || stepAtPressIn.current === openStep.current;
      stepAtPressIn.current = undefined;
      if (openStep.current && beganInThisStep) action();
    },
  });
}
