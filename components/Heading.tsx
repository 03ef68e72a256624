import type { ReactNode } from 'react';

import { ThemedText, type ThemedTextProps } from './ThemedText';
import { maxFontScale } from '../constants/theme';

export function Heading(props: ThemedTextProps): ReactNode {
  return (
    <ThemedText role="heading" variant="title" maxFontSizeMultiplier={maxFontScale.heading} {...props} />
  );
}
