import { createContext, use, useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

const PRESS_GUARD_MS = 300;

interface PressGuardControl {
  /** Returns a function that tells, when the press ends, whether it counts. */
  beginPress: () => () => boolean;
  startInterval: () => void;
  enclosingGuard?: PressGuardControl;
}

function createPressGuard(enclosingGuard?: PressGuardControl): PressGuardControl {
  /** Null during an interval, and a new object after each one. */
  let acceptanceToken: object | null = {};
  let intervalTimeout: ReturnType<typeof setTimeout> | undefined;
  return {
    enclosingGuard,
    startInterval() {
      acceptanceToken = null;
      clearTimeout(intervalTimeout);
      intervalTimeout = setTimeout(() => (acceptanceToken = {}), PRESS_GUARD_MS);
    },
    beginPress() {
      const token = acceptanceToken;
      const isAcceptedOutside = enclosingGuard?.beginPress() ?? (() => true);
      return () => token !== null && token === acceptanceToken && isAcceptedOutside();
    },
  };
}

export const PressGuardContext = createContext<PressGuardControl | undefined>(undefined);

/**
 * Keeps a double tap or a held press from acting on content that has just appeared. Every `Touchable` below
 * ignores a press that begins before PRESS_GUARD_MS have passed since the mount or the last change of `resetKey`.
 */
export function PressGuard({
  resetKey,
  children,
}: PropsWithChildren<{ resetKey?: string | number }>): ReactNode {
  const enclosingGuard = use(PressGuardContext);
  const [guard] = useState(() => createPressGuard(enclosingGuard));
  useLayoutEffect(() => guard.startInterval(), [guard, resetKey]);
  return <PressGuardContext value={guard}>{children}</PressGuardContext>;
}

/** Wraps a screen, sheet or dialog. When it unmounts, the controls that it covered ignore a second tap. */
export function GuardedLayer({ children }: PropsWithChildren): ReactNode {
  const nearestGuard = use(PressGuardContext);
  useLayoutEffect(
    () => () => {
      for (let guard = nearestGuard; guard; guard = guard.enclosingGuard) guard.startInterval();
    },
    [nearestGuard],
  );
  return children;
}
