import { useWindowDimensions } from 'react-native';

import { sizes } from '../../constants/theme';

/** Whether the window is short for the current text size. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < sizes.compactHeight;
}

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.narrowWidth;
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletWidth;
}
