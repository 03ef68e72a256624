import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SpeakerButton } from './SpeakerButton';
import { QuestionCard } from '../../components/question/QuestionCard';
import { StatementText } from '../../components/question/StatementText';
import type { QuestionDetail } from '../../domain/content';
import { usePreferences } from '../../hooks/usePreferences';

/** A question without aids. As in the real exam, audio comes with extra time; it also follows automatic reading. */
export function ExamQuestionCard({
  question,
  isExtended,
}: {
  question: QuestionDetail;
  isExtended: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { readsAutomatically } = usePreferences();
  const hasAudio = isExtended || readsAutomatically;
  // The button reads `startsAutomatically` on mount, and the setting can change while an exam draft is mounted.
  const speakerButton = (
    <SpeakerButton
      key={String(readsAutomatically)}
      text={question.text}
      startsAutomatically={readsAutomatically}
    />
  );
  return (
    <QuestionCard
      question={question}
      onEnlargeFigure={(figureId) => navigation.navigate('FigureViewer', { figureId })}
      accessory={hasAudio && speakerButton}
    >
      <StatementText>{question.text}</StatementText>
    </QuestionCard>
  );
}
