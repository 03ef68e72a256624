import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { FeedbackPanel } from './FeedbackPanel';
import { spacing } from '../../constants/theme';
import { useFontScale, useMotionDuration } from '../../context/ThemeContext';
import type { QuestionDetail } from '../../domain/content';
import { usePreferences } from '../../hooks/usePreferences';
import { useIsNarrow } from '../../hooks/windowSize';
import { ScrollColumn } from '../layout/Column';
import { StudyQuestionCard } from '../question/StudyQuestionCard';
import { SpeakerButton } from '../speech/SpeakerButton';

/** From the top of the feedback to the end of its outcome and correct answer, at a font scale of 1. */
const VERDICT_HEIGHT = 68;

/** The scrolling part of a quiz: the question and, once `isCorrect` is set, its feedback. */
export function QuizQuestion({
  question,
  isCorrect,
}: {
  question: QuestionDetail;
  isCorrect: boolean | null;
}): ReactNode {
  const { readsAutomatically } = usePreferences();
  const isAnimated = useMotionDuration() > 0;
  const fontScale = useFontScale();
  const scrollView = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const statementOffset = useRef(0);
  const isAnswered = isCorrect !== null;
  // On a narrow screen, the longest statement and its verdict fit together only at full width.
  const hasSpeaker = !useIsNarrow() || !isAnswered;

  // The scroll view clamps the offset, so nothing moves when the feedback fits.
  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    const verdictOffset = nativeEvent.layout.y + VERDICT_HEIGHT * fontScale - viewportHeight.current;
    const y = Math.max(statementOffset.current - spacing.md, verdictOffset);
    // Android runs scrollTo before pending mounts, when the content does not yet include the feedback.
    requestAnimationFrame(() => scrollView.current?.scrollTo({ y, animated: isAnimated }));
  }

  return (
    <ScrollColumn
      ref={scrollView}
      onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
    >
      <StudyQuestionCard
        question={question}
        isAnswered={isAnswered}
        accessory={
          hasSpeaker && (
            <SpeakerButton text={question.text} startsAutomatically={readsAutomatically && !isAnswered} />
          )
        }
        onStatementLayout={({ nativeEvent }) => (statementOffset.current = nativeEvent.layout.y)}
      />
      {isAnswered && (
        <View onLayout={scrollToFeedback}>
          <FeedbackPanel question={question} isCorrect={isCorrect} />
        </View>
      )}
    </ScrollColumn>
  );
}
