import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ChipSelector } from '../../components/ChipSelector';
import { FigureTileRow } from '../../components/figure/FigureTile';
import { ListColumn } from '../../components/layout/Column';
import { useIsTablet } from '../../components/layout/windowSize';
import { QueryFallback } from '../../components/QueryFallback';
import { useTranslator } from '../../context/TranslationContext';
import { splitIntoChunks } from '../../domain/collections';
import { FIGURE_FAMILIES, type FigureFamily } from '../../domain/content';
import { useFigureSummaries } from '../../hooks/contentQueries';

export function SignLibrary(): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const columnCount = useIsTablet() ? 4 : 2;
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
      renderItem={({ item }) => (
        <FigureTileRow
          figures={item}
          columnCount={columnCount}
          onOpen={(figureId) => navigation.navigate('SignDetail', { figureId })}
        />
      )}
      ListHeaderComponent={
        <ChipSelector label={t('signs.family')} options={familyOptions} value={family} onChange={setFamily} />
      }
    />
  );
}
