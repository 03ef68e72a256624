import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { findNextBlankPosition, type SessionWithItems } from '../../domain/session';
import { useSessionQuestion } from '../../hooks/sessionQueries';
import { useFigureImage } from '../../hooks/useFigureImage';

/** `Image.prefetch` handles only remote URLs, so a bundled figure is decoded by rendering it invisibly. */
function InvisibleFigure({ assetName }: { assetName: string }): ReactNode {
  const imageProps = useFigureImage(assetName, 'full');
  return imageProps && <Image {...imageProps} aria-hidden style={styles.invisible} />;
}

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
  return figure && <InvisibleFigure assetName={figure.assetName} />;
}

const styles = StyleSheet.create({
  invisible: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
