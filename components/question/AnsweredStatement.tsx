import type { ReactNode } from 'react';

import type { QuestionDetail } from '../../domain/content';
import { useKeyPhraseMarks } from '../../hooks/useKeyPhraseMarks';
import { MarkedText } from '../MarkedText';

/** A statement in a list, with its key phrase highlighted. */
export function AnsweredStatement({ question }: { question: QuestionDetail }): ReactNode {
  return <MarkedText text={question.text} marks={useKeyPhraseMarks(question)} variant="statement" />;
}
