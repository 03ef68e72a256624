import { useIsFocused } from '@react-navigation/native';
import { Activity, useState, type PropsWithChildren, type ReactNode } from 'react';

/** Until its screen first has focus, renders `children` hidden: at idle priority, without effects or queries. */
export function HiddenUntilFocused({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return <Activity mode={wasFocused ? 'visible' : 'hidden'}>{children}</Activity>;
}
