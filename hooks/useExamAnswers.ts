import { useCallback, useEffect, useState } from 'react';

import { useMutationRunner } from './mutationRunners';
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
  const recordAnswer = useMutationRunner({
    mutationFn: (input: AnswerInput) => recordExamAnswer(context, input),
    onSuccess: cache.storeSession,
  });

  const [{ position, shouldAdvance }, setCursor] = useState(() => ({
    position: exam.items.find(isBlank)?.position ?? 0,
    shouldAdvance: false,
  }));
  // Stable, so that the memoised position chips do not all re-render at each answer.
  const showQuestion = useCallback(
    (targetPosition: number) => setCursor({ position: targetPosition, shouldAdvance: false }),
    [],
  );
  const givenAnswer = exam.items[position]?.givenAnswer ?? null;
  const advanceTarget =
    shouldAdvance && givenAnswer !== null ? findNextBlankPosition(exam.items, position) : null;

  useEffect(() => {
    if (advanceTarget === null) return;
    const timeout = setTimeout(() => showQuestion(advanceTarget), MOTION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [advanceTarget, showQuestion]);

  return {
    position,
    givenAnswer,
    showQuestion,
    answerQuestion(answer) {
      if (givenAnswer === null) setCursor({ position, shouldAdvance: true });
      recordAnswer({ sessionId: exam.id, position, givenAnswer: answer });
    },
  };
}
