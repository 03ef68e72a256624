import { use, useRef } from 'react';

import { PressGuardContext } from '../context/PressGuardContext';

/** Returns the handlers of a Pressable that runs `action` unless a `PressGuard` rejects the press. */
export function useGuardedPress(action: () => void): { onPressIn: () => void; onPress: () => void } {
  const guard = use(PressGuardContext);
  const pendingPress = useRef<() => boolean>(undefined);
  return {
    onPressIn: () => {
      pendingPress.current = guard?.beginPress();
    },
    onPress: () => {
      // A screen reader's activation has no press-in.
      const isAccepted = pendingPress.current ?? guard?.beginPress();
      pendingPress.current = undefined;
      if (!isAccepted || isAccepted()) action();
    },
  };
}
