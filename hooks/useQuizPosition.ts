import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isBlank, type SessionWithItems } from '../domain/session';

/** The position on screen, where `session.size` stands for the summary. After the last answer, back opens the summary. */
export function useQuizPosition(session: SessionWithItems): [number, (position: number) => void] {
  const navigation = useNavigation();
  const firstBlankPosition = session.items.find(isBlank)?.position;
  const [position, setPosition] = useState(firstBlankPosition ?? session.size);
  const isSummaryPending = firstBlankPosition === undefined && position < session.size;

  // Without focus, the removal comes from a screen above, which is opening another session.
  usePreventRemove(useIsFocused() && isSummaryPending, () => setPosition(session.size));
  // Combined with usePreventRemove, the iOS swipe-back gesture can freeze touches.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !isSummaryPending }),
    [navigation, isSummaryPending],
  );

  return [position, setPosition];
}
