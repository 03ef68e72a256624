import type { ReactNode } from 'react';

import { LessonDiagram } from './LessonDiagram';
import { splitIntoChunks } from '../../domain/collections';
import type { StoredFigure } from '../../domain/content';
import type { LessonFigure } from '../../domain/lesson';
import { useFigureTileLayout } from '../../hooks/windowSize';
import { FigureTileRow } from '../figure/FigureTile';

interface LessonFiguresProps {
  references: LessonFigure[];
  figures: StoredFigure[];
}

/** Diagrams take the whole column, and signs share rows. */
export function LessonFigures({ references, figures }: LessonFiguresProps): ReactNode {
  const { columnCount } = useFigureTileLayout();
  const captionedFigures = references.flatMap(({ figureId, caption }) =>
    figures.filter(({ id }) => id === figureId).map((figure) => ({ ...figure, name: caption })),
  );
  const diagrams = captionedFigures.filter(({ family }) => family === 'diagrams');
  const signs = captionedFigures.filter(({ family }) => family !== 'diagrams');
  return (
    <>
      {diagrams.map((diagram) => (
        <LessonDiagram key={diagram.id} figure={diagram} caption={diagram.name} />
      ))}
      {splitIntoChunks(signs, columnCount).map((row, index) => (
        <FigureTileRow key={index} figures={row} columnCount={row.length} sceneMode="watch" />
      ))}
    </>
  );
}
