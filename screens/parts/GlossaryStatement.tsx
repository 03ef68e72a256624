import { useState, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { StatementText } from '../../components/question/StatementText';
import { ThemedText } from '../../components/ThemedText';
import { useColors } from '../../context/ThemeContext';
import type { GlossaryEntry } from '../../domain/content';
import { markGlossaryTerms } from '../../domain/glossary';
import { useGlossary } from '../../hooks/contentQueries';
import { capitalizeText } from '../../i18n/format';

/** A statement whose glossary words are underlined and open their meaning. */
export function GlossaryStatement({ text }: { text: string }): ReactNode {
  const textDecorationColor = useColors().accent;
  const glossary = useGlossary().data;
  const [openEntry, setOpenEntry] = useState<GlossaryEntry | null>(null);
  const segments = glossary ? markGlossaryTerms(text, glossary) : [{ text, entry: null }];

  return (
    <>
      <StatementText>
        {segments.map((segment, index) =>
          segment.entry ? (
            <Text
              key={index}
              role="link"
              onPress={() => setOpenEntry(segment.entry)}
              style={[styles.term, { textDecorationColor }]}
            >
              {segment.text}
            </Text>
          ) : (
            segment.text
          ),
        )}
      </StatementText>
      {openEntry && (
        <BottomSheet title={capitalizeText(openEntry.term)} onDismiss={() => setOpenEntry(null)}>
          <ThemedText variant="reading" color="secondaryText">
            {openEntry.definition}
          </ThemedText>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  term: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
