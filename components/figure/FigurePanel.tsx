import type { ReactNode } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import { FigurePlaceholder } from './FigurePlaceholder';
import { useFigureImage } from './useFigureImage';
import { radius, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { useTranslator } from '../../context/TranslationContext';
import type { QuestionFigure } from '../../domain/content';
import { IconButton } from '../IconButton';

interface FigurePanelProps {
  figure: QuestionFigure;
  onEnlarge: (figureId: string) => void;
}

/** A figure on white with its magnifier. It fills the height that its parent gives it. */
export function FigurePanel({ figure, onEnlarge }: FigurePanelProps): ReactNode {
  const t = useTranslator();
  const backgroundColor = useColors().figureBackground;
  const imageProps = useFigureImage(figure.assetName, 'full');
  if (!imageProps) return <FigurePlaceholder />;

  const enlargeFigure = (): void => onEnlarge(figure.id);
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={enlargeFigure} style={styles.imageArea}>
        {/* A new key gives a new native view: a reused one shows its previous image until the next has decoded. */}
        <Image
          key={figure.id}
          {...imageProps}
          accessible
          role="img"
          aria-label={figure.description}
          style={styles.image}
        />
      </Pressable>
      <IconButton
        label={t('figure.enlarge')}
        icon="search"
        color="button"
        background="figureControl"
        onPress={enlargeFigure}
        style={styles.magnifier}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, borderRadius: radius.chip },
  // The side margins keep the magnifier off the figure, whose corner can decide the answer.
  imageArea: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: sizes.touchTarget,
    right: sizes.touchTarget,
  },
  image: { width: '100%', height: '100%' },
  magnifier: { position: 'absolute', right: 0, bottom: 0, borderRadius: radius.round },
});
