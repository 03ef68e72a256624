import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { GlossaryStatement } from './GlossaryStatement';
import { SpeakerButton } from './SpeakerButton';
import { QuestionCard } from '../../components/question/QuestionCard';
import type { QuestionDetail } from '../../domain/content';

interface StudyQuestionCardProps {
  question: QuestionDetail;
  readsAutomatically?: boolean;
}

/** A question with the study aids: glossary and read-aloud. */
export function StudyQuestionCard({ question, readsAutomatically }: StudyQuestionCardProps): ReactNode {
  const navigation = useNavigation();
  return (
    <QuestionCard
      question={question}
      onEnlargeFigure={(figureId) => navigation.navigate('FigureViewer', { figureId })}
      accessory={<SpeakerButton text={question.text} startsAutomatically={readsAutomatically} />}
    >
      <GlossaryStatement text={question.text} />
    </QuestionCard>
  );
}
