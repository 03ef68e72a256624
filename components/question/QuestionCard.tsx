import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { QuestionDetail } from '../../domain/content';
import { Card } from '../Card';
import { FadeIn } from '../FadeIn';
import { FigurePanel } from '../figure/FigurePanel';
import { useIsTablet } from '../layout/windowSize';
import { useAnnouncement } from '../useAnnouncement';

interface QuestionCardProps extends PropsWithChildren {
  question: QuestionDetail;
  onEnlargeFigure: (figureId: string) => void;
  /** A control beside the statement. */
  accessory?: ReactNode;
}

/**
 * A figure above a statement (`children`), as direct children of a ScrollColumn. The card is two siblings so
 * that the figure's half can take the column's free height: it shrinks before the statement has to scroll.
 */
export function QuestionCard({
  question,
  onEnlargeFigure,
  accessory,
  children,
}: QuestionCardProps): ReactNode {
  const { figure, text } = question;
  const isTablet = useIsTablet();
  // The screen reader's focus stays on the pinned buttons when the question changes.
  useAnnouncement(figure ? `${figure.description} ${text}` : text);
  return (
    <>
      {figure && (
        <Card style={[styles.upperHalf, isTablet && styles.tabletUpperHalf]}>
          <FigurePanel figure={figure} onEnlarge={onEnlargeFigure} />
        </Card>
      )}
      <Card style={[styles.statementRow, figure && styles.lowerHalf]}>
        <FadeIn testID={`statement-${question.id}`} style={styles.statement}>
          {children}
        </FadeIn>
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
