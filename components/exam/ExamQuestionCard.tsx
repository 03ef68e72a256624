import type { ReactNode } from 'react';

import type { QuestionDetail } from '../../domain/content';
import { usePreferences } from '../../hooks/usePreferences';
import { QuestionCard } from '../question/QuestionCard';
import { SpeakerButton } from '../speech/SpeakerButton';

/** A question without aids. As in the real exam, audio comes with extra time; it also follows automatic reading. */
export function ExamQuestionCard({
  question,
  isExtended,
}: {
  question: QuestionDetail;
  isExtended: boolean;
}): ReactNode {
  const { readsAutomatically } = usePreferences();
  const hasAudio = isExtended || readsAutomatically;
  return (
    <QuestionCard
      question={question}
      accessory={hasAudio && <SpeakerButton text={question.text} startsAutomatically={readsAutomatically} />}
    />
  );
}
