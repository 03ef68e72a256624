import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamilies, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { useTranslator } from '../../context/TranslationContext';
import { splitIntoChunks } from '../../domain/collections';
import type { FigureSummary } from '../../domain/content';
import { parseBoldSpans, type LessonBlock } from '../../domain/lesson';
import { Card } from '../Card';
import { FigureTileRow } from '../figure/FigureTile';
import { Heading } from '../Heading';
import { ThemedText, type ThemedTextProps } from '../ThemedText';

const FIGURE_COLUMN_COUNT = 2;
const BULLET = '•';

function RichText({ text, ...textProps }: ThemedTextProps & { text: string }): ReactNode {
  const color = useColors().text;
  return (
    <ThemedText variant="reading" color="secondaryText" {...textProps}>
      {parseBoldSpans(text).map((span, index) =>
        span.isBold ? (
          <Text key={index} style={[styles.bold, { color }]}>
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </ThemedText>
  );
}

interface LessonBlockViewProps {
  block: LessonBlock;
  /** The figures that the lesson references. */
  figures: FigureSummary[];
  onOpenFigure: (figureId: string) => void;
}

export function LessonBlockView({ block, figures, onOpenFigure }: LessonBlockViewProps): ReactNode {
  const t = useTranslator();
  const colors = useColors();

  switch (block.kind) {
    case 'heading':
      return <Heading style={styles.heading}>{block.text}</Heading>;
    case 'paragraph':
      return <RichText text={block.text} />;
    case 'trap':
      return (
        <Card fill="warningContainer" style={[styles.trap, { borderColor: colors.warningOutline }]}>
          <ThemedText variant="overline" color="warning">
            {t('topics.trap')}
          </ThemedText>
          <RichText text={block.text} variant="body" color="text" />
        </Card>
      );
    case 'list':
      return (
        <View style={styles.list}>
          {block.items.map((item, index) => (
            <View key={index} style={styles.listItem}>
              <ThemedText variant="reading" color="accent" style={[styles.bold, styles.marker]}>
                {block.isOrdered ? `${index + 1}.` : BULLET}
              </ThemedText>
              <RichText text={item} style={styles.listText} />
            </View>
          ))}
        </View>
      );
    case 'figures': {
      const captionedFigures = block.figures.flatMap(({ figureId, caption }) => {
        const figure = figures.find(({ id }) => id === figureId);
        return figure ? { ...figure, name: caption } : [];
      });
      return (
        <View style={styles.figures}>
          {splitIntoChunks(captionedFigures, FIGURE_COLUMN_COUNT).map((row, index) => (
            <FigureTileRow key={index} figures={row} columnCount={row.length} onOpen={onOpenFigure} />
          ))}
        </View>
      );
    }
  }
}

const styles = StyleSheet.create({
  bold: { fontFamily: fontFamilies.semiBold },
  heading: { marginTop: spacing.sm },
  trap: { gap: spacing.xs },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: spacing.lg },
  listText: { flex: 1 },
  figures: { gap: spacing.md },
});
