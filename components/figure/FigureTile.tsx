import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FigureThumbnail } from './FigureThumbnail';
import { maxFontScale, spacing } from '../../constants/theme';
import type { FigureSummary } from '../../domain/content';
import type { RootRoutes } from '../../navigation/routes';
import { TouchableCard } from '../Card';
import { IconTile } from '../IconTile';
import { HighlightedText } from '../search/HighlightedText';

interface FigureTileProps {
  figure: FigureSummary;
  highlightedTerms?: string[];
  /** Makes the tile of an intersection open its scene in this mode, in place of the figure's page. */
  sceneMode?: RootRoutes['Intersection']['mode'];
  style: StyleProp<ViewStyle>;
}

export function FigureTile({ figure, highlightedTerms, sceneMode, style }: FigureTileProps): ReactNode {
  const navigation = useNavigation();
  const opensScene = figure.hasScene && sceneMode !== undefined;

  function openFigure(): void {
    if (opensScene) navigation.navigate('Intersection', { figureId: figure.id, mode: sceneMode });
    else navigation.navigate('SignDetail', { figureId: figure.id });
  }

  return (
    <TouchableCard label={figure.name} onPress={openFigure} style={[styles.tile, style]}>
      <FigureThumbnail assetName={figure.assetName} size={opensScene ? 132 : 100} style={styles.thumbnail} />
      {opensScene && (
        <View style={styles.playIcon}>
          <IconTile icon="play" tone="filled" size={24} isRound />
        </View>
      )}
      <HighlightedText
        text={figure.name}
        terms={highlightedTerms}
        variant="caption"
        color="secondaryText"
        isCentered={!opensScene}
        maxFontSizeMultiplier={maxFontScale.pinned}
        style={opensScene && styles.sceneName}
      />
    </TouchableCard>
  );
}

interface FigureTileRowProps extends Pick<FigureTileProps, 'sceneMode'> {
  figures: FigureSummary[];
  columnCount: number;
}

/** One row of a grid. A short last row keeps the width of the other rows' tiles. */
export function FigureTileRow({ figures, columnCount, sceneMode }: FigureTileRowProps): ReactNode {
  const cells = Array.from({ length: columnCount }, (_, index) => figures[index]);
  return (
    <View style={styles.row}>
      {cells.map((figure, index) => (
        <View key={index} style={styles.cell}>
          {figure && <FigureTile figure={figure} sceneMode={sceneMode} style={styles.fullHeight} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.sm, paddingBottom: spacing.md, gap: spacing.sm },
  thumbnail: { width: '100%', borderWidth: 0 },
  sceneName: { marginLeft: spacing.xs, marginRight: spacing.xl },
  playIcon: { position: 'absolute', bottom: spacing.sm, right: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  fullHeight: { flexGrow: 1 },
});
