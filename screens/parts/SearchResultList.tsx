import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { QuestionListCard } from './QuestionListCard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureTile } from '../../components/figure/FigureTile';
import { Heading } from '../../components/Heading';
import { HighlightedText } from '../../components/HighlightedText';
import { ListColumn } from '../../components/layout/Column';
import { ThemedText } from '../../components/ThemedText';
import { sizes, spacing } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import type { LoadedSearchResults } from '../../hooks/useSearch';
import { capitalizeText } from '../../i18n/format';

const COLLAPSED_GLOSSARY_ENTRY_COUNT = 2;

function GlossaryMatches({
  results: { glossaryEntries, terms },
}: {
  results: LoadedSearchResults;
}): ReactNode {
  const t = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded
    ? glossaryEntries
    : glossaryEntries.slice(0, COLLAPSED_GLOSSARY_ENTRY_COUNT);
  return (
    <>
      <Heading>{t('search.glossary')}</Heading>
      <Card>
        {visibleEntries.map(({ term, definition }) => (
          <View key={term} accessible>
            <HighlightedText variant="label" text={capitalizeText(term)} terms={terms} />
            <ThemedText color="secondaryText">{definition}</ThemedText>
          </View>
        ))}
        {visibleEntries.length < glossaryEntries.length && (
          <Button
            label={t('search.showAll', { total: glossaryEntries.length })}
            variant="text"
            onPress={() => setIsExpanded(true)}
            style={styles.expandButton}
          />
        )}
      </Card>
    </>
  );
}

function FigureMatches({ results: { figures, terms } }: { results: LoadedSearchResults }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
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
          <FigureTile
            figure={item}
            highlightedTerms={terms}
            onOpen={(figureId) => navigation.navigate('SignDetail', { figureId })}
            style={styles.figureTile}
          />
        )}
        style={styles.figureList}
        contentContainerStyle={styles.figureRow}
      />
    </>
  );
}

export function SearchResultList({
  results,
  onEndReached,
}: {
  results: LoadedSearchResults;
  onEndReached: () => void;
}): ReactNode {
  const t = useTranslator();
  const questionCount = results.questionIds.length;
  return (
    <ListColumn
      data={results.questions}
      initialNumToRender={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      renderItem={({ item }) => <QuestionListCard question={item} highlightedTerms={results.terms} />}
      ListHeaderComponent={
        <>
          {results.glossaryEntries.length > 0 && <GlossaryMatches results={results} />}
          {results.figures.length > 0 && <FigureMatches results={results} />}
          {questionCount > 0 && <Heading>{t('search.questions', { total: questionCount })}</Heading>}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  expandButton: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
  figureList: { marginHorizontal: -spacing.gutter },
  figureRow: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  figureTile: { width: 136 },
});
