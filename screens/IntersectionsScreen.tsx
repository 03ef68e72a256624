import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FigureTileRow } from '../components/figure/FigureTile';
import { Heading } from '../components/Heading';
import { ListColumn } from '../components/layout/Column';
import { BottomInset } from '../components/layout/Footer';
import { PendingFrame, StackFrame } from '../components/layout/StackFrame';
import { ThemedText } from '../components/ThemedText';
import { splitIntoChunks } from '../domain/collections';
import { useSceneFigures } from '../hooks/contentQueries';
import { useFigureTileLayout } from '../hooks/windowSize';

export function IntersectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { columnCount } = useFigureTileLayout();
  const figuresQuery = useSceneFigures();
  if (!figuresQuery.data) return <PendingFrame title={t('intersections.listTitle')} query={figuresQuery} />;

  const figures = figuresQuery.data.map((figure, index) => ({
    ...figure,
    name: t('intersections.numberedTitle', { value: index + 1 }),
  }));
  return (
    <StackFrame title={t('intersections.listTitle')}>
      <ListColumn
        data={splitIntoChunks(figures, columnCount)}
        initialNumToRender={5}
        renderItem={({ item }) => (
          <FigureTileRow figures={item} columnCount={columnCount} sceneMode="practice" />
        )}
        ListHeaderComponent={
          <View>
            <Heading>{t('intersections.introTitle')}</Heading>
            <ThemedText color="secondaryText">
              {t('intersections.listIntro', { total: figures.length })}
            </ThemedText>
          </View>
        }
      />
      <BottomInset />
    </StackFrame>
  );
}
