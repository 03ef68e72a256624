import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useFigureTileLayout } from '../../hooks/windowSize';
import type { SearchResults } from '../../services/contentService';
import { Button } from '../Button';
import { Card } from '../Card';
import { FigureTile } from '../figure/FigureTile';
import { GlossaryDefinition } from '../guide/GlossaryDefinition';
import { Heading } from '../Heading';
import { IconTile } from '../IconTile';
import { getRowPlacement, ListRow } from '../ListRow';

const COLLAPSED_GLOSSARY_ENTRY_COUNT = 2;
const COLLAPSED_THEORY_ENTRY_COUNT = 3;

interface GroupProps {
  results: SearchResults;
}

function ExpandButton({ total, onPress }: { total: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.showAll', { total })}
      variant="text"
      onPress={onPress}
      style={styles.expandButton}
    />
  );
}

export function GlossaryGroup({ results: { glossaryEntries, terms } }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_GLOSSARY_ENTRY_COUNT);
  const total = glossaryEntries.length;
  if (total === 0) return null;
  return (
    <>
      <Heading>{t('search.glossary')}</Heading>
      <Card>
        {glossaryEntries.slice(0, visibleCount).map((entry) => (
          <GlossaryDefinition key={entry.term} entry={entry} highlightedTerms={terms} />
        ))}
        {visibleCount < total && <ExpandButton total={total} onPress={() => setVisibleCount(total)} />}
      </Card>
    </>
  );
}

export function TheoryGroup({ results: { theoryEntries } }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_THEORY_ENTRY_COUNT);
  const total = theoryEntries.length;
  if (total === 0) return null;
  return (
    <>
      <Heading>{t('search.theory')}</Heading>
      <View>
        {theoryEntries.slice(0, visibleCount).map(({ kind, id, title, topicId, topicTitle }, index, rows) => (
          <ListRow
            key={`${kind} ${id}`}
            {...getRowPlacement(index, rows.length)}
            title={title}
            subtitle={t(`search.${kind}`, { topic: topicTitle })}
            leading={<IconTile icon={kind === 'section' ? 'book-outline' : 'bulb-outline'} />}
            onPress={() =>
              kind === 'section'
                ? navigation.navigate('Step', { topicId, sectionId: id })
                : navigation.navigate('Rule', { groupId: id })
            }
          />
        ))}
      </View>
      {visibleCount < total && <ExpandButton total={total} onPress={() => setVisibleCount(total)} />}
    </>
  );
}

export function FigureGroup({ results: { figures, terms } }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const { tileWidth } = useFigureTileLayout();
  if (figures.length === 0) return null;
  return (
    <>
      <Heading>{t('search.signs', { total: figures.length })}</Heading>
      <FlatList
        horizontal
        data={figures}
        initialNumToRender={3}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        renderItem={({ item }) => (
          <FigureTile figure={item} highlightedTerms={terms} style={{ width: tileWidth }} />
        )}
        style={styles.figureList}
        contentContainerStyle={styles.figureRow}
      />
    </>
  );
}

const styles = StyleSheet.create({
  expandButton: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
  figureList: { marginHorizontal: -spacing.gutter },
  figureRow: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
