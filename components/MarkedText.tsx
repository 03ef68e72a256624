import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { ThemedText, type ThemedTextProps } from './ThemedText';
import { useColors } from '../context/ThemeContext';
import type { GlossaryEntry } from '../domain/content';
import { splitAtRanges, type TextRange } from '../domain/textRanges';
import { useGuardedPress } from '../hooks/useGuardedPress';
import { capitalizeText } from '../i18n/format';

/** A styled or tappable range of a text. */
export interface TextMark extends TextRange {
  style?: TextStyle;
  /** Makes the range a link to this definition. */
  entry?: GlossaryEntry;
}

function TermLink({ onPress, children }: PropsWithChildren<{ onPress: () => void }>): ReactNode {
  const pressHandlers = useGuardedPress(onPress);
  // Android draws every underline solid, so the colour is what tells a link from emphasis.
  const color = useColors().link;
  return (
    <Text role="link" {...pressHandlers} style={[styles.link, { color }]}>
      {children}
    </Text>
  );
}

export function MarkedText({
  text,
  marks,
  ...textProps
}: ThemedTextProps & { text: string; marks: TextMark[] }): ReactNode {
  const [openEntry, setOpenEntry] = useState<GlossaryEntry | null>(null);
  return (
    <>
      <ThemedText {...textProps}>
        {splitAtRanges(text, marks).map((segment, index) => {
          if (segment.ranges.length === 0) return segment.text;
          const entry = segment.ranges.find((mark) => mark.entry)?.entry;
          return (
            <Text key={index} style={segment.ranges.map((mark) => mark.style)}>
              {entry ? <TermLink onPress={() => setOpenEntry(entry)}>{segment.text}</TermLink> : segment.text}
            </Text>
          );
        })}
      </ThemedText>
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
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
