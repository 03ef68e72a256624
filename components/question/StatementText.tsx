import type { PropsWithChildren, ReactNode } from 'react';

import { useIsNarrow } from '../layout/windowSize';
import { ThemedText } from '../ThemedText';

export function StatementText({ children }: PropsWithChildren): ReactNode {
  return <ThemedText variant={useIsNarrow() ? 'narrowQuestion' : 'question'}>{children}</ThemedText>;
}
