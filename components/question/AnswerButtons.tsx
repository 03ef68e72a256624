import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAnswerKey } from './getAnswerKey';
import { radius, sizes, spacing, tones, type ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { Icon, type IconName } from '../Icon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

interface AnswerButtonsProps {
  givenAnswer: boolean | null;
  isLocked: boolean;
  /** Reveals the outcome. An exam never sets it. */
  correctAnswer?: boolean;
  onAnswer: (answer: boolean) => void;
}

interface Appearance {
  foreground: ColorName;
  background: ColorName;
  border: ColorName;
  icon?: IconName;
}

function getAppearance(answer: boolean, { givenAnswer, correctAnswer }: AnswerButtonsProps): Appearance {
  if (correctAnswer === undefined) {
    return answer === givenAnswer
      ? { foreground: 'onFill', background: 'button', border: 'button' }
      : { foreground: 'text', background: 'surface', border: 'controlOutline' };
  }
  if (answer === correctAnswer) return { ...tones.success, border: 'success', icon: 'checkmark' };
  if (answer === givenAnswer) return { ...tones.error, border: 'error', icon: 'close' };
  return { foreground: 'tertiaryText', background: 'surface', border: 'divider' };
}

export function AnswerButtons(props: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t('common.answer')} style={styles.row}>
      {[true, false].map((answer) => {
        const { foreground, background, border, icon } = getAppearance(answer, props);
        const label = t(getAnswerKey(answer));
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={answer === props.givenAnswer}
            disabled={props.isLocked}
            onPress={() => props.onAnswer(answer)}
            style={[styles.button, { backgroundColor: colors[background], borderColor: colors[border] }]}
          >
            {icon && <Icon name={icon} color={foreground} />}
            <ThemedText variant="title" color={foreground}>
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: {
    flex: 1,
    height: sizes.answerButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
});
