import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuestionActions } from './QuestionActions';
import { OutcomeBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { getAnswerKey } from '../../components/question/getAnswerKey';
import { QuestionSummary } from '../../components/question/QuestionSummary';
import { useTranslator } from '../../context/TranslationContext';
import type { QuestionDetail } from '../../domain/content';

interface QuestionListCardProps {
  question: QuestionDetail;
  highlightedTerms?: string[];
}

/** A question with its official answer, in search results, saved questions and a sign's statements. */
export const QuestionListCard = memo(function QuestionListCard({
  question,
  highlightedTerms,
}: QuestionListCardProps): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <Card>
      <QuestionSummary
        overline={t('question.title', { code: question.id })}
        text={question.text}
        figure={question.figure}
        highlightedTerms={highlightedTerms}
        onPress={() => navigation.navigate('Question', { questionId: question.id })}
      />
      <QuestionActions question={question}>
        <View style={styles.answer}>
          <OutcomeBadge label={t(getAnswerKey(question.answer))} isPositive={question.answer} />
        </View>
      </QuestionActions>
    </Card>
  );
});

const styles = StyleSheet.create({
  answer: { flex: 1, alignItems: 'flex-start' },
});
