import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import type { Figure } from '../../domain/content';
import { useFigureImage } from '../../hooks/useFigureImage';
import { TouchableCard } from '../Card';
import { FigurePlaceholder } from '../figure/FigurePlaceholder';
import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';

const MAX_DIAGRAM_WIDTH = 480;

/** A diagram across the column, which opens the figure viewer. */
export function LessonDiagram({ figure, caption }: { figure: Figure; caption: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = useColors().figureBackground;
  const imageProps = useFigureImage(figure.assetName, 'full');
  if (!imageProps) return <FigurePlaceholder />;

  return (
    <TouchableCard
      label={`${caption}. ${figure.description}`}
      accessibilityHint={t('figure.enlarge')}
      onPress={() => navigation.navigate('FigureViewer', { figureId: figure.id })}
      style={styles.card}
    >
      <View style={[styles.canvas, { backgroundColor }]}>
        <Image {...imageProps} style={[styles.image, { aspectRatio: figure.width / figure.height }]} />
      </View>
      <View style={styles.captionRow}>
        <ThemedText variant="caption" color="secondaryText" style={styles.caption}>
          {caption}
        </ThemedText>
        <Icon name="search" color="accent" size={18} />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  canvas: { alignItems: 'center', padding: spacing.sm },
  image: { width: '100%', maxWidth: MAX_DIAGRAM_WIDTH },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  caption: { flex: 1 },
});
