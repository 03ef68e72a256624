import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScale, spacing } from '../../constants/theme';
import type { FigureSummary } from '../../domain/content';
import { TouchableCard } from '../Card';
import { HighlightedText } from '../HighlightedText';
import { FigureThumbnail } from './FigureThumbnail';

interface FigureTileProps {
  figure: FigureSummary;
  highlightedTerms?: string[];
  onOpen: (figureId: string) => void;
  style: StyleProp<ViewStyle>;
}

export function FigureTile({ figure, highlightedTerms, onOpen, style }: FigureTileProps): ReactNode {
  return (
    <TouchableCard label={figure.name} onPress={() => onOpen(figure.id)} style={[styles.tile, style]}>
      <FigureThumbnail assetName={figure.assetName} size={100} style={styles.thumbnail} />
      <HighlightedText
        text={figure.name}
        terms={highlightedTerms}
        variant="caption"
        color="secondaryText"
        isCentered
        maxFontSizeMultiplier={maxFontScale.pinned}
      />
    </TouchableCard>
  );
}

interface FigureTileRowProps extends Pick<FigureTileProps, 'onOpen'> {
  figures: FigureSummary[];
  columnCount: number;
}

/** One row of a grid. A short last row keeps the width of the other rows' tiles. */
export function FigureTileRow({ figures, columnCount, onOpen }: FigureTileRowProps): ReactNode {
  const cells = Array.from({ length: columnCount }, (_, index) => figures[index]);
  return (
    <View style={styles.row}>
      {cells.map((figure, index) => (
        <View key={index} style={styles.cell}>
          {figure && <FigureTile figure={figure} onOpen={onOpen} style={styles.fullHeight} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.sm, paddingBottom: spacing.md, gap: spacing.sm },
  thumbnail: { width: '100%', borderWidth: 0 },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  fullHeight: { flexGrow: 1 },
});
