import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAnswerKey } from './getAnswerKey';
import { maxFontScale } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { ThemedText } from '../ThemedText';

/** A statement's own truth value. It is neutral: green and red are for the learner's outcome. */
export function TruthBadge({ answer }: { answer: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(getAnswerKey(answer));
  const colorStyle = {
    backgroundColor: answer ? colors.button : colors.surface,
    borderColor: answer ? colors.button : colors.accent,
  };
  return (
    <View accessible role="img" aria-label={label} style={[styles.badge, colorStyle]}>
      <ThemedText
        variant="control"
        color={answer ? 'onFill' : 'accent'}
        maxFontSizeMultiplier={maxFontScale.fixed}
      >
        {label.charAt(0)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 8,
  },
});
