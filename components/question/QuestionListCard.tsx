import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnsweredStatement } from './AnsweredStatement';
import { ExplanationText } from './ExplanationText';
import { getAnswerKey } from './getAnswerKey';
import { QuestionActions } from './QuestionActions';
import { QuestionSummary } from './QuestionSummary';
import { TruthBadge } from './TruthBadge';
import type { QuestionDetail } from '../../domain/content';
import { Card } from '../Card';
import { HighlightedText } from '../search/HighlightedText';

interface QuestionListCardProps {
  question: QuestionDetail;
  highlightedTerms?: string[];
  /** Adds the key phrase and the explanation. */
  isExplained?: boolean;
}

/** A question with its official answer, in search results, review lists and a sign's statements. */
export function QuestionListCard({
  question,
  highlightedTerms,
  isExplained,
}: QuestionListCardProps): ReactNode {
  const { t } = useTranslation();
  const { id, text, answer, explanation } = question;
  return (
    <Card>
      <QuestionSummary question={question} overline={t('question.title', { code: id })}>
        {isExplained ? (
          <AnsweredStatement question={question} />
        ) : (
          <HighlightedText text={text} terms={highlightedTerms} variant="statement" />
        )}
      </QuestionSummary>
      {isExplained && <ExplanationText question={question} color="secondaryText" />}
      <QuestionActions
        question={question}
        spokenText={isExplained ? [text, t(getAnswerKey(answer)), explanation].join('. ') : text}
      >
        <TruthBadge answer={answer} />
      </QuestionActions>
    </Card>
  );
}
