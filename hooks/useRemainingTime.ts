import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '../context/DependencyContext';
import { getRemainingMs } from '../domain/examTime';
import type { Session } from '../domain/session';

const SECOND_MS = 1000;

/**
 * Returns the remaining milliseconds, read from the clock each second and when the app returns to the
 * foreground. Calls `onExpire` at the deadline.
 */
export function useRemainingTime({ startedAt, deadlineAt }: Session, onExpire: () => void): number {
  const { getCurrentTime } = useDependencies();
  const [remainingMs, setRemainingMs] = useState(() =>
    getRemainingMs({ startedAt, deadlineAt }, getCurrentTime()),
  );
  const notifyExpiry = useEffectEvent(onExpire);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function updateRemainingTime(): void {
      clearTimeout(timeout);
      const currentRemainingMs = getRemainingMs({ startedAt, deadlineAt }, getCurrentTime());
      setRemainingMs(currentRemainingMs);
      if (currentRemainingMs === 0) notifyExpiry();
      else timeout = setTimeout(updateRemainingTime, currentRemainingMs % SECOND_MS || SECOND_MS);
    }

    updateRemainingTime();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updateRemainingTime();
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [startedAt, deadlineAt, getCurrentTime]);

  return remainingMs;
}
