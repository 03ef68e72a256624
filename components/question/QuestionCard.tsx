import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '../../constants/theme';
import type { QuestionDetail } from '../../domain/content';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrow, useIsTablet } from '../../hooks/windowSize';
import { Card } from '../Card';
import { FigurePanel } from '../figure/FigurePanel';
import { MarkedText, type TextMark } from '../MarkedText';

interface QuestionCardProps {
  question: QuestionDetail;
  marks?: TextMark[];
  /** Without it, the figure takes the column's free height. */
  figureHeight?: number;
  /** A control beside the statement. */
  accessory?: ReactNode;
  onStatementLayout?: (event: LayoutChangeEvent) => void;
}

/**
 * A figure above a statement, as direct children of a ScrollColumn. The card is two siblings so that the
 * figure's half can take the column's free height: it shrinks before the statement has to scroll.
 */
export function QuestionCard({
  question,
  marks = [],
  figureHeight,
  accessory,
  onStatementLayout,
}: QuestionCardProps): ReactNode {
  const { figure, text } = question;
  const variant = useIsNarrow() ? 'narrowQuestion' : 'question';
  const fixedHeight = figureHeight !== undefined && { minHeight: figureHeight, maxHeight: figureHeight };
  const isTablet = useIsTablet();
  // The screen reader's focus stays on the pinned buttons when the question changes.
  useAnnouncement(figure ? `${figure.description} ${text}` : text);
  return (
    <>
      {figure && (
        <Card style={[styles.upperHalf, isTablet && styles.tabletUpperHalf, fixedHeight]}>
          <FigurePanel figure={figure} />
        </Card>
      )}
      <Card onLayout={onStatementLayout} style={[styles.statementRow, figure && styles.lowerHalf]}>
        <View testID={`statement-${question.id}`} style={styles.statement}>
          <MarkedText text={text} marks={marks} variant={variant} />
        </View>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  upperHalf: {
    flexGrow: 1,
    minHeight: 132,
    maxHeight: 250,
    paddingBottom: 1,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  tabletUpperHalf: { maxHeight: 440 },
  // The margin cancels the column's gap, plus one point so that no seam shows.
  lowerHalf: {
    marginTop: -spacing.md - 1,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  statementRow: { flexDirection: 'row', gap: 0, padding: spacing.lg },
  statement: { flex: 1 },
  accessory: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
