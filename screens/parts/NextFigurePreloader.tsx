import type { ReactNode } from 'react';

import { FigurePreloader } from '../../components/figure/FigurePreloader';
import { findNextBlankPosition, type SessionWithItems } from '../../domain/session';
import { useSessionQuestion } from '../../hooks/sessionQueries';

/** Loads the question that follows `position`, and decodes its figure, before it is shown. */
export function NextFigurePreloader({
  session,
  position,
}: {
  session: SessionWithItems;
  position: number;
}): ReactNode {
  const nextPosition =
    findNextBlankPosition(session.items, position) ?? Math.min(position + 1, session.size - 1);
  const figure = useSessionQuestion(session, nextPosition).data?.figure;
  return figure && <FigurePreloader assetName={figure.assetName} />;
}
