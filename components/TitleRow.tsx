import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from './Heading';
import { ThemedText } from './ThemedText';
import { maxFontScale, spacing, type TextVariant } from '../constants/theme';

/** A heading with a detail at the end of its line, or below it when both do not fit. */
export function TitleRow({
  title,
  detail,
  variant = 'title',
}: {
  title: string;
  detail: string;
  variant?: TextVariant;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Heading variant={variant} maxFontSizeMultiplier={maxFontScale.pinned}>
        {title}
      </Heading>
      <ThemedText variant="caption" color="tertiaryText" maxFontSizeMultiplier={maxFontScale.pinned}>
        {detail}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
