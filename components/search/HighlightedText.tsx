import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fontFamilies } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { highlightTerms } from '../../domain/search';
import { ThemedText, type ThemedTextProps } from '../ThemedText';

interface HighlightedTextProps extends ThemedTextProps {
  text: string;
  /** The `terms` of the search results. */
  terms?: string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactNode {
  const colors = useColors();
  const segments = terms ? highlightTerms(text, terms) : [{ text, isMatch: false }];
  return (
    <ThemedText {...textProps}>
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            style={[styles.match, { color: colors.accent, backgroundColor: colors.accentContainer }]}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: fontFamilies.bold },
});
