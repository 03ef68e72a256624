import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureTileRow } from './FigureTile';
import { splitIntoChunks } from '../../domain/collections';
import { FIGURE_FAMILIES, type FigureFamily } from '../../domain/content';
import { useFigureSummaries } from '../../hooks/contentQueries';
import { useFigureTileLayout } from '../../hooks/windowSize';
import { ChipSelector } from '../ChipSelector';
import { ListColumn } from '../layout/Column';
import { QueryFallback } from '../QueryFallback';

export function SignLibrary(): ReactNode {
  const { t } = useTranslation();
  const { columnCount } = useFigureTileLayout();
  const [family, setFamily] = useState<FigureFamily>('danger');
  const figuresQuery = useFigureSummaries();
  if (!figuresQuery.data) return <QueryFallback query={figuresQuery} />;

  const familyFigures = figuresQuery.data.filter((figure) => figure.family === family);
  const familyOptions = FIGURE_FAMILIES.map((value) => ({ value, label: t(`signs.families.${value}`) }));
  return (
    <ListColumn
      data={splitIntoChunks(familyFigures, columnCount)}
      initialNumToRender={4}
      keyExtractor={(_row, index) => `${family}-${index}`}
      renderItem={({ item }) => <FigureTileRow figures={item} columnCount={columnCount} />}
      ListHeaderComponent={
        <ChipSelector label={t('signs.family')} options={familyOptions} value={family} onChange={setFamily} />
      }
    />
  );
}
