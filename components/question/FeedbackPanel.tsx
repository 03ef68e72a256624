import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import { getAnswerReason, type QuestionDetail } from '../../domain/content';
import { Card } from '../Card';
import { Heading } from '../Heading';
import { Icon } from '../Icon';
import { LinkButton } from '../LinkButton';
import { ThemedText } from '../ThemedText';
import { useAnnouncement } from '../useAnnouncement';
import { getAnswerKey } from './getAnswerKey';

interface FeedbackPanelProps {
  question: QuestionDetail;
  isCorrect: boolean;
  /** A control beside the link to the rule. */
  accessory: ReactNode;
  onReadRule: () => void;
}

export function FeedbackPanel({ question, isCorrect, accessory, onReadRule }: FeedbackPanelProps): ReactNode {
  const t = useTranslator();
  const { foreground, background } = tones[isCorrect ? 'success' : 'error'];
  const outcome = t(isCorrect ? 'quiz.correct' : 'quiz.wrong');
  const correctAnswer = t('quiz.correctAnswer', { answer: t(getAnswerKey(question.answer)) });
  const reason = getAnswerReason(question);
  useAnnouncement([outcome, correctAnswer, reason].join('. '));

  return (
    <Card fill={background} style={styles.panel}>
      <View style={styles.row}>
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={foreground} size={26} />
        <Heading color={foreground}>{outcome}</Heading>
      </View>
      <ThemedText variant="label">{correctAnswer}</ThemedText>
      <ThemedText>{reason}</ThemedText>
      <View style={styles.row}>
        <LinkButton label={t('quiz.readRule')} color="text" onPress={onReadRule} />
        {accessory}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: -spacing.sm },
});
