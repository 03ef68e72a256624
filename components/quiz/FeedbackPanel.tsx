import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import type { QuestionDetail } from '../../domain/content';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Card } from '../Card';
import { Heading } from '../Heading';
import { Icon } from '../Icon';
import { ExplanationText } from '../question/ExplanationText';
import { getAnswerKey } from '../question/getAnswerKey';
import { QuestionActions } from '../question/QuestionActions';
import { QuestionLinks } from '../question/QuestionLinks';
import { ThemedText } from '../ThemedText';

export function FeedbackPanel({
  question,
  isCorrect,
}: {
  question: QuestionDetail;
  isCorrect: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { foreground, background } = tones[isCorrect ? 'success' : 'error'];
  const outcome = t(isCorrect ? 'quiz.correct' : 'quiz.wrong');
  const correctAnswer = t('quiz.correctAnswer', { answer: t(getAnswerKey(question.answer)) });
  useAnnouncement([outcome, correctAnswer, question.explanation].join('. '));

  return (
    <Card fill={background} style={styles.panel}>
      <View style={styles.row}>
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={foreground} size={26} />
        <Heading color={foreground}>{outcome}</Heading>
      </View>
      <ThemedText variant="label">{correctAnswer}</ThemedText>
      <ExplanationText question={question} color="text" />
      <QuestionActions
        question={question}
        spokenText={question.explanation}
        speakerLabel={t('speech.readExplanation')}
      >
        <QuestionLinks question={question} color="text" />
      </QuestionActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
