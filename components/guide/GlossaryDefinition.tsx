import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GlossaryEntry } from '../../domain/content';
import { capitalizeText } from '../../i18n/format';
import { HighlightedText } from '../search/HighlightedText';
import { ThemedText } from '../ThemedText';

export function GlossaryDefinition({
  entry,
  highlightedTerms,
}: {
  entry: GlossaryEntry;
  highlightedTerms?: string[];
}): ReactNode {
  return (
    <View accessible>
      <HighlightedText variant="label" text={capitalizeText(entry.term)} terms={highlightedTerms} />
      <ThemedText color="secondaryText">{entry.definition}</ThemedText>
    </View>
  );
}
