import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

interface LetterButtonsProps {
  letters: string[];
  remainingLetters: string[];
  wrongLetter: string | undefined;
  onPick: (letter: string) => void;
}

export function LetterButtons({
  letters,
  remainingLetters,
  wrongLetter,
  onPick,
}: LetterButtonsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.row}>
      {letters.map((letter) => {
        const isWrong = letter === wrongLetter;
        const hasLeft = !remainingLetters.includes(letter);
        const colorStyle = {
          backgroundColor: isWrong ? colors.errorContainer : colors.surface,
          borderColor: isWrong ? colors.error : colors.controlOutline,
        };
        return (
          <Touchable
            key={letter}
            label={t('intersections.vehicle', { letter })}
            disabled={hasLeft}
            onPress={() => onPick(letter)}
            style={[styles.button, colorStyle, hasLeft && styles.disabled]}
          >
            {isWrong && <Icon name="close" color="error" size={16} />}
            <ThemedText variant="title" color={isWrong ? 'error' : 'text'}>
              {letter}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    height: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.3 },
});
