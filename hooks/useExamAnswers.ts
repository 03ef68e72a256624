import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSessionCache } from './sessionQueries';
import { MOTION_DURATION_MS } from '../constants/theme';
import { useServiceContext } from '../context/LaunchContext';
import { findNextBlankPosition, isBlank, type AnswerInput, type SessionWithItems } from '../domain/session';
import { recordExamAnswer } from '../services/examService';

export interface ExamAnswers {
  position: number;
  givenAnswer: boolean | null;
  showQuestion: (position: number) => void;
  answerQuestion: (answer: boolean) => void;
}

/** A first answer shows as selected and then advances to the next blank question. A changed answer stays. */
export function useExamAnswers(exam: SessionWithItems): ExamAnswers {
  const context = useServiceContext();
  const cache = useSessionCache();
  const { mutate: recordAnswer } = useMutation({
    mutationFn: (input: AnswerInput) => recordExamAnswer(context, input),
    onSuccess: cache.storeSession,
    onError: cache.handleMutationError,
  });

  const [{ position, shouldAdvance }, setCursor] = useState(() => ({
    position: exam.items.find(isBlank)?.position ?? 0,
    shouldAdvance: false,
  }));
  const givenAnswer = exam.items[position]?.givenAnswer ?? null;
  const advanceTarget =
    shouldAdvance && givenAnswer !== null ? findNextBlankPosition(exam.items, position) : null;

  useEffect(() => {
    if (advanceTarget === null) return;
    const timeout = setTimeout(
      () => setCursor({ position: advanceTarget, shouldAdvance: false }),
      MOTION_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [advanceTarget]);

  return {
    position,
    givenAnswer,
    showQuestion: (targetPosition) => setCursor({ position: targetPosition, shouldAdvance: false }),
    answerQuestion(answer) {
      if (givenAnswer === null) setCursor({ position, shouldAdvance: true });
      recordAnswer({ sessionId: exam.id, position, givenAnswer: answer });
    },
  };
}
