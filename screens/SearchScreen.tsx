import { useDeferredValue, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { BottomInset } from '../components/layout/Footer';
import { Sheet } from '../components/layout/Sheet';
import { MessagePanel } from '../components/MessagePanel';
import { QueryFallback } from '../components/QueryFallback';
import { SearchField } from '../components/SearchField';
import { sizes, spacing } from '../constants/theme';
import { useTranslator } from '../context/TranslationContext';
import { useSearch } from '../hooks/useSearch';
import { BackButton } from './parts/BackButton';
import { SearchResultList } from './parts/SearchResultList';

function SearchOutcome({ query, onClear }: { query: string; onClear: () => void }): ReactNode {
  const t = useTranslator();
  const searchQuery = useSearch(query);
  const results = searchQuery.data;
  if (!results) return <QueryFallback query={searchQuery} />;

  if (results.terms.length === 0) {
    return (
      <MessagePanel icon="search-outline" title={t('search.introTitle')} message={t('search.introMessage')} />
    );
  }
  if (results.questionIds.length + results.figures.length + results.glossaryEntries.length === 0) {
    return (
      <MessagePanel
        icon="help-outline"
        tone="neutral"
        title={t('search.noMatchTitle')}
        message={t('search.noMatchMessage')}
        action={{ label: t('search.restart'), onPress: onClear }}
      />
    );
  }
  // The key scrolls new results back to the top.
  return (
    <SearchResultList
      key={results.terms.join(' ')}
      results={results}
      onEndReached={() => void searchQuery.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const header = (
    <View style={styles.header}>
      <BackButton />
      <SearchField value={query} onChange={setQuery} />
    </View>
  );
  return (
    // Android draws edge to edge and no longer resizes the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Sheet header={header}>
        <SearchOutcome query={deferredQuery} onClear={() => setQuery('')} />
        <BottomInset />
      </Sheet>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.gutter,
    paddingBottom: spacing.md,
  },
});
