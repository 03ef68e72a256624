import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LessonFigures } from './LessonFigures';
import { LessonTable } from './LessonTable';
import { LessonText } from './LessonText';
import { fontFamilies, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import type { StoredFigure } from '../../domain/content';
import { selectProseTerms, type TermMatch } from '../../domain/glossary';
import type { LessonBlock } from '../../domain/lesson';
import { useGlossary } from '../../hooks/contentQueries';
import { Card } from '../Card';
import { Heading } from '../Heading';
import { ThemedText } from '../ThemedText';

const BULLET = '•';

interface BlockViewProps {
  block: LessonBlock;
  figures: StoredFigure[];
  termsByParagraph: Map<string, TermMatch> | undefined;
}

function BlockView({ block, figures, termsByParagraph }: BlockViewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  switch (block.kind) {
    case 'heading':
      return <Heading style={styles.heading}>{block.text}</Heading>;
    case 'paragraph':
      return <LessonText markdown={block.text} term={termsByParagraph?.get(block.text)} />;
    case 'warning':
      return (
        <Card fill="warningContainer" style={[styles.warning, { borderColor: colors.warningOutline }]}>
          <ThemedText variant="overline" color="warning">
            {t('lesson.warning')}
          </ThemedText>
          <LessonText markdown={block.text} variant="body" color="text" />
        </Card>
      );
    case 'list':
      return (
        <View style={styles.list}>
          {block.items.map((item, index) => (
            <View key={index} style={styles.listItem}>
              <ThemedText variant="reading" color="accent" style={styles.marker}>
                {block.isOrdered ? `${index + 1}.` : BULLET}
              </ThemedText>
              <LessonText markdown={item} term={termsByParagraph?.get(item)} style={styles.listText} />
            </View>
          ))}
        </View>
      );
    case 'table':
      return <LessonTable header={block.header} rows={block.rows} />;
    case 'figures':
      return <LessonFigures references={block.figures} figures={figures} />;
  }
}

function listLinkableParagraphs(block: LessonBlock): string[] {
  if (block.kind === 'list') return block.items;
  return block.kind === 'paragraph' ? [block.text] : [];
}

interface LessonBlocksProps {
  blocks: LessonBlock[];
  /** The figures that the blocks reference. */
  figures?: StoredFigure[];
  /** The ids of the text's topic and groups, which select the sense of a glossary term. */
  scopeIds?: string[];
}

/** The one renderer of lessons, steps, guides, rules and key points. */
export function LessonBlocks({ blocks, figures = [], scopeIds = [] }: LessonBlocksProps): ReactNode {
  const glossary = useGlossary().data;
  const termsByParagraph =
    glossary && selectProseTerms(blocks.flatMap(listLinkableParagraphs), glossary, scopeIds);
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} figures={figures} termsByParagraph={termsByParagraph} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  heading: { marginTop: spacing.sm },
  warning: { gap: spacing.xs },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: spacing.lg, fontFamily: fontFamilies.semiBold },
  listText: { flex: 1 },
});
