import type { ReactNode } from 'react';

import { BackButton } from './BackButton';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { QueryFallback, type QueryStatus } from '../QueryFallback';

/** The frame of a stacked screen, with a back button. */
export function StackFrame(frameProps: ScreenFrameProps): ReactNode {
  return <ScreenFrame leading={<BackButton />} {...frameProps} />;
}

/** A stacked screen whose data has not loaded. */
export function PendingFrame({ title, query }: { title: string; query: QueryStatus }): ReactNode {
  return (
    <StackFrame title={title}>
      <QueryFallback query={query} />
    </StackFrame>
  );
}
