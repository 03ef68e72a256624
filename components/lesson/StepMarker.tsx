import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, radius } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';

/** A step's number, or a tick once it is complete. */
export function StepMarker({
  stepNumber,
  isComplete,
}: {
  stepNumber: number;
  isComplete: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useColors()[isComplete ? 'successContainer' : 'button'];
  return (
    <View
      accessible
      role="img"
      aria-label={t(isComplete ? 'lesson.stepComplete' : 'lesson.stepIncomplete', { value: stepNumber })}
      style={[styles.marker, { backgroundColor }]}
    >
      {isComplete ? (
        <Icon name="checkmark" color="success" size={18} />
      ) : (
        <ThemedText variant="control" color="onFill" maxFontSizeMultiplier={maxFontScale.fixed}>
          {stepNumber}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
