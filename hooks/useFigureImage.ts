import { useState } from 'react';
import type { ImageProps } from 'react-native';

import { useDependencies } from '../context/DependencyContext';
import type { FigureResolution } from '../services/dependencies';

/** Returns the props of an Image that shows the asset, or null if it is missing or fails to decode. */
export function useFigureImage(assetName: string, resolution: FigureResolution): ImageProps | null {
  const uri = useDependencies().content.getFigureUri(assetName, resolution);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === null || uri === failedUri) return null;
  return { source: { uri }, resizeMode: 'contain', fadeDuration: 0, onError: () => setFailedUri(uri) };
}
