import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { QuestionDetail } from '../../domain/content';
import { useHasLargeText } from '../../hooks/windowSize';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

interface QuestionSummaryProps extends PropsWithChildren {
  question: QuestionDetail;
  overline: string;
}

/** A thumbnail beside a statement (`children`). It opens the question's page. */
export function QuestionSummary({
  question: { id, text, figure },
  overline,
  children,
}: QuestionSummaryProps): ReactNode {
  const navigation = useNavigation();
  const label = [overline, text, figure?.description].filter(Boolean).join('. ');
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Question', { questionId: id })}
      style={[styles.row, useHasLargeText() && styles.stacked]}
    >
      {figure && <FigureThumbnail assetName={figure.assetName} size={68} />}
      <View style={styles.texts}>
        <ThemedText variant="overline" color="tertiaryText">
          {overline}
        </ThemedText>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.md },
  stacked: { flexDirection: 'column' },
  texts: { flexShrink: 1 },
});
