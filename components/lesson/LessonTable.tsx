import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonText } from './LessonText';
import { maxFontScale, spacing } from '../../constants/theme';
import { useColors, useFontScale } from '../../context/ThemeContext';
import { sumBy } from '../../domain/collections';
import { formatTableRow, parseBoldRanges } from '../../domain/lesson';
import { useColumnWidth } from '../../hooks/windowSize';
import { Card } from '../Card';
import { MaxFontScaleContext } from '../ThemedText';

/** The mean width of a semibold character of the body text, at a font scale of 1. */
const CHARACTER_WIDTH = 8.6;

function getMaxLength(texts: string[]): number {
  return Math.max(...texts.map((text) => text.length));
}

/** Each column is at least as wide as its longest word, and shares the rest by the length of its cells. */
function measureColumns(rows: string[][], fontScale: number): { flexBasis: number; flexGrow: number }[] {
  return (rows[0] ?? []).map((_title, index) => {
    const cells = rows.map((row) => parseBoldRanges(row[index] ?? '').text);
    const words = cells.flatMap((cell) => cell.split(' '));
    return { flexBasis: getMaxLength(words) * CHARACTER_WIDTH * fontScale, flexGrow: getMaxLength(cells) };
  });
}

/** When the columns do not fit side by side, each row lists its cells below one another. */
export function LessonTable({ header, rows }: { header: string[]; rows: string[][] }): ReactNode {
  const colors = useColors();
  const columns = measureColumns([header, ...rows], Math.min(useFontScale(), maxFontScale.heading));
  const isStacked = sumBy(columns, (column) => column.flexBasis + spacing.md) + spacing.md > useColumnWidth();

  return (
    <Card style={styles.table}>
      <MaxFontScaleContext value={maxFontScale.heading}>
        {!isStacked && (
          <View aria-hidden style={[styles.row, { backgroundColor: colors.surfaceVariant }]}>
            {header.map((title, index) => (
              <LessonText key={index} markdown={title} variant="caption" style={columns[index]} />
            ))}
          </View>
        )}
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            accessible
            role="group"
            aria-label={formatTableRow(header, row)}
            style={[
              styles.row,
              isStacked && styles.stackedRow,
              rowIndex > 0 && styles.divided,
              { borderColor: colors.divider },
            ]}
          >
            {row.map((cell, index) => (
              <View key={index} style={!isStacked && columns[index]}>
                {isStacked && (
                  <LessonText markdown={header[index] ?? ''} variant="caption" color="tertiaryText" />
                )}
                <LessonText markdown={cell} variant="body" color="text" />
              </View>
            ))}
          </View>
        ))}
      </MaxFontScaleContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { padding: 0, gap: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  divided: { borderTopWidth: 1 },
});
