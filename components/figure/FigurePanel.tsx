import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { FigurePlaceholder } from './FigurePlaceholder';
import { radius, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import type { QuestionFigure } from '../../domain/content';
import { useFigureImage } from '../../hooks/useFigureImage';
import { IconButton } from '../IconButton';
import { TouchArea } from '../Touchable';

/** A figure on white with its magnifier. It fills the height that its parent gives it. */
export function FigurePanel({ figure }: { figure: QuestionFigure }): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const backgroundColor = useColors().figureBackground;
  const imageProps = useFigureImage(figure.assetName, 'full');
  if (!imageProps) return <FigurePlaceholder />;

  const enlargeFigure = (): void => navigation.navigate('FigureViewer', { figureId: figure.id });
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <TouchArea onPress={enlargeFigure} style={styles.imageArea}>
        {/* A new key gives a new native view: a reused one shows its previous image until the next has decoded. */}
        <Image
          key={figure.id}
          {...imageProps}
          accessible
          role="img"
          aria-label={figure.description}
          style={styles.image}
        />
      </TouchArea>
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
