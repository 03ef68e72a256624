import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { PressGuard } from '../../context/PressGuardContext';
import { isBlank, type SessionItem } from '../../domain/session';
import { Button } from '../Button';
import { FooterIconButton } from '../IconButton';
import { Footer } from '../layout/Footer';
import { AnswerButtons } from '../question/AnswerButtons';

interface QuizControlsProps {
  item: SessionItem;
  /** Undefined while the question loads. */
  correctAnswer: boolean | undefined;
  isLast: boolean;
  onAnswer: (answer: boolean) => void;
  onSelect: (position: number) => void;
}

export function QuizControls({
  item,
  correctAnswer,
  isLast,
  onAnswer,
  onSelect,
}: QuizControlsProps): ReactNode {
  const { t } = useTranslation();
  const isAnswered = !isBlank(item);
  return (
    <Footer>
      <PressGuard resetKey={`${item.position} ${isAnswered}`}>
        <AnswerButtons
          givenAnswer={item.givenAnswer}
          isLocked={isAnswered || correctAnswer === undefined}
          correctAnswer={isAnswered ? correctAnswer : undefined}
          onAnswer={onAnswer}
        />
        <View style={styles.row}>
          <FooterIconButton
            label={t('exam.previous')}
            icon="chevron-back"
            disabled={item.position === 0}
            onPress={() => onSelect(item.position - 1)}
          />
          <Button
            label={t(isLast ? 'quiz.summary' : 'quiz.next')}
            trailingIcon="arrow-forward"
            disabled={!isAnswered}
            onPress={() => onSelect(item.position + 1)}
            style={styles.nextButton}
          />
        </View>
      </PressGuard>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  nextButton: { flex: 1 },
});
