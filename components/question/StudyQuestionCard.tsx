import type { ReactNode } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { QuestionCard } from './QuestionCard';
import type { QuestionDetail } from '../../domain/content';
import { findStatementTerms } from '../../domain/glossary';
import { useGlossary } from '../../hooks/contentQueries';
import { useKeyPhraseMarks } from '../../hooks/useKeyPhraseMarks';
import { useIsTablet } from '../../hooks/windowSize';

const MIN_FIGURE_HEIGHT = 124;
/** Of the window's height. The rest holds an ordinary statement and its feedback. */
const FIGURE_HEIGHT_RATIOS = { phone: 0.22, tablet: 0.34 };

interface StudyQuestionCardProps {
  question: QuestionDetail;
  isAnswered: boolean;
  /** A control beside the statement. */
  accessory: ReactNode;
  onStatementLayout?: (event: LayoutChangeEvent) => void;
}

/** A question with the study aids: the glossary and, once answered, the key phrase. */
export function StudyQuestionCard({
  question,
  isAnswered,
  accessory,
  onStatementLayout,
}: StudyQuestionCardProps): ReactNode {
  const glossary = useGlossary().data;
  const keyPhraseMarks = useKeyPhraseMarks(question);
  const termMarks = glossary ? findStatementTerms(question, glossary, isAnswered) : [];
  const heightRatio = FIGURE_HEIGHT_RATIOS[useIsTablet() ? 'tablet' : 'phone'];
  const figureHeight = Math.max(Math.round(useWindowDimensions().height * heightRatio), MIN_FIGURE_HEIGHT);
  return (
    <QuestionCard
      question={question}
      marks={isAnswered ? [...keyPhraseMarks, ...termMarks] : termMarks}
      figureHeight={figureHeight}
      accessory={accessory}
      onStatementLayout={onStatementLayout}
    />
  );
}
