import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { BackButton } from '../components/layout/BackButton';
import { BottomInset } from '../components/layout/Footer';
import { Sheet } from '../components/layout/Sheet';
import { MessagePanel } from '../components/MessagePanel';
import { QueryFallback } from '../components/QueryFallback';
import { SearchField } from '../components/search/SearchField';
import { SearchResultList } from '../components/search/SearchResultList';
import { sizes, spacing } from '../constants/theme';
import { useSearch } from '../hooks/useSearch';

function SearchOutcome({ query, onClear }: { query: string; onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  const searchQuery = useSearch(query);
  // A keystroke interrupts the rendering of new results.
  const results = useDeferredValue(searchQuery.data);
  const isFirstSearchPending = searchQuery.isPlaceholderData && results?.query === '';
  if (!results || isFirstSearchPending) return <QueryFallback query={searchQuery} />;

  if (results.query === '') {
    return (
      <MessagePanel icon="search-outline" title={t('search.introTitle')} message={t('search.introMessage')} />
    );
  }
  if (results.bestGroup === null) {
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
  return <SearchResultList key={results.query} results={results} />;
}

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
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
        <SearchOutcome query={query} onClear={() => setQuery('')} />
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
