import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useFigureImage } from './useFigureImage';

/** Decodes a figure into the image cache by rendering it invisibly. `Image.prefetch` handles only remote URLs. */
export function FigurePreloader({ assetName }: { assetName: string }): ReactNode {
  const imageProps = useFigureImage(assetName, 'full');
  return imageProps && <Image {...imageProps} aria-hidden style={styles.invisible} />;
}

const styles = StyleSheet.create({
  invisible: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
