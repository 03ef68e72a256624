import { useWindowDimensions } from 'react-native';

import { maxFontScale, sizes, spacing } from '../constants/theme';
import { useFontScale } from '../context/ThemeContext';
import { clampNumber } from '../domain/math';

/** Whether the window is short for the current text size. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height / useFontScale() < sizes.compactHeight;
}

/** The width of the content column, inside its gutters. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.maxColumnWidth) - 2 * spacing.gutter;
}

/** The narrowest figure tile that holds the longest word of a sign's name, and how many fit in a row. */
export function useFigureTileLayout(): { tileWidth: number; columnCount: number } {
  const tileWidth = sizes.figureTileWidth * clampNumber(useFontScale(), 1, maxFontScale.pinned);
  const columnCount = Math.floor((useColumnWidth() + spacing.md) / (tileWidth + spacing.md));
  return { tileWidth, columnCount: Math.max(columnCount, 1) };
}

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.narrowWidth;
}

/** Whether a long word at the current text size needs the window's whole width. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().width / useFontScale() < sizes.largeTextWidth;
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletWidth;
}
