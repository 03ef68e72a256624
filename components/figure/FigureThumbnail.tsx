import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { useFigureImage } from '../../hooks/useFigureImage';
import { Icon } from '../Icon';

interface FigureThumbnailProps {
  assetName: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A small, decorative figure that decodes the low-resolution asset. */
export function FigureThumbnail({ assetName, size = 50, style }: FigureThumbnailProps): ReactNode {
  const colors = useColors();
  const imageProps = useFigureImage(assetName, 'thumbnail');
  const tileStyle = {
    width: size,
    height: size,
    backgroundColor: colors.figureBackground,
    borderColor: colors.divider,
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle, style]}>
      {imageProps ? (
        <Image {...imageProps} style={styles.image} />
      ) : (
        <Icon name="image-outline" color="controlOutline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control - 2,
  },
  image: { width: '100%', height: '100%' },
});
