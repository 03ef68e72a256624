import type { ReactNode } from 'react';
import { View } from 'react-native';

import { maxFontScale, type TextVariant } from '../../constants/theme';
import { Heading } from '../Heading';
import { ThemedText } from '../ThemedText';

/** The title of a reading page, below the name of what it belongs to. */
export function PageTitle({
  overline,
  title,
  variant = 'heading',
}: {
  overline: string;
  title: string;
  variant?: TextVariant;
}): ReactNode {
  return (
    <View>
      <ThemedText variant="overline" color="accent" maxFontSizeMultiplier={maxFontScale.pinned}>
        {overline}
      </ThemedText>
      <Heading variant={variant} maxFontSizeMultiplier={maxFontScale.pinned}>
        {title}
      </Heading>
    </View>
  );
}
