import { useRef, useState, type ReactNode } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { BookmarkButton } from './BookmarkButton';
import { StudyQuestionCard } from './StudyQuestionCard';
import { BottomSheet } from '../../components/BottomSheet';
import { FadeIn } from '../../components/FadeIn';
import { ScrollColumn } from '../../components/layout/Column';
import { FeedbackPanel } from '../../components/question/FeedbackPanel';
import { RuleText } from '../../components/question/RuleText';
import { spacing } from '../../constants/theme';
import { useMotionDuration } from '../../context/ThemeContext';
import type { QuestionDetail } from '../../domain/content';
import { usePreferences } from '../../hooks/usePreferences';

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
  const scrollView = useRef<ScrollView>(null);
  const [isRuleOpen, setIsRuleOpen] = useState(false);

  // The scroll view clamps the offset, so short feedback scrolls only as far as its last line.
  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    const y = nativeEvent.layout.y - spacing.lg;
    // Android runs scrollTo before pending mounts, when the content does not yet include the feedback.
    requestAnimationFrame(() => scrollView.current?.scrollTo({ y, animated: isAnimated }));
  }

  return (
    <>
      <ScrollColumn ref={scrollView}>
        <StudyQuestionCard question={question} readsAutomatically={readsAutomatically} />
        {isCorrect !== null && (
          <FadeIn onLayout={scrollToFeedback}>
            <FeedbackPanel
              question={question}
              isCorrect={isCorrect}
              accessory={<BookmarkButton questionId={question.id} />}
              onReadRule={() => setIsRuleOpen(true)}
            />
          </FadeIn>
        )}
      </ScrollColumn>
      {isRuleOpen && (
        <BottomSheet title={question.rule.title} onDismiss={() => setIsRuleOpen(false)}>
          <RuleText rule={question.rule} />
        </BottomSheet>
      )}
    </>
  );
}
