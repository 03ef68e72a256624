import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Card } from '../components/Card';
import { Heading } from '../components/Heading';
import { ListColumn } from '../components/layout/Column';
import { Footer } from '../components/layout/Footer';
import { PendingFrame, StackFrame } from '../components/layout/StackFrame';
import { ContentsButton } from '../components/lesson/ContentsButton';
import { LessonBlocks } from '../components/lesson/LessonBlocks';
import { LessonSectionView } from '../components/lesson/LessonSectionView';
import { StudyStartControls } from '../components/quiz/StudyStartControls';
import { TitleRow } from '../components/TitleRow';
import { TopicQuizCard, type QuizOptions } from '../components/topic/TopicQuizCard';
import { spacing } from '../constants/theme';
import { countSessionQuestions, DEFAULT_SESSION_SIZE } from '../domain/studySelection';
import type { TopicProgress } from '../domain/topicProgress';
import { useLesson } from '../hooks/contentQueries';
import { useCourse, useProgressOverview } from '../hooks/progressQueries';
import type { RootScreenProps } from '../navigation/routes';
import type { Lesson, ParsedSection } from '../services/lessonService';

const SCROLL_RETRY_DELAY_MS = 50;

interface TopicDetailProps {
  topic: TopicProgress;
  lesson: Lesson;
  completeStepIds: string[];
}

function TopicDetail({
  topic,
  lesson: { sections, keyPoints, figures },
  completeStepIds,
}: TopicDetailProps): ReactNode {
  const { t } = useTranslation();
  const [options, setOptions] = useState<QuizOptions>({ size: DEFAULT_SESSION_SIZE, order: 'unseen' });
  const list = useRef<FlatList<ParsedSection>>(null);
  const completeCount = sections.filter(({ id }) => completeStepIds.includes(id)).length;

  function scrollToSection(index: number): void {
    list.current?.scrollToIndex({ index, viewOffset: spacing.md, animated: false });
  }

  /** The list knows the offset of a section only after rendering it, so it first scrolls to an estimate. */
  function retryScroll({ index, averageItemLength }: { index: number; averageItemLength: number }): void {
    list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => scrollToSection(index), SCROLL_RETRY_DELAY_MS);
  }

  return (
    <StackFrame
      title={t('topics.detailTitle', { number: topic.number })}
      trailing={
        <ContentsButton sections={sections} completeStepIds={completeStepIds} onSelect={scrollToSection} />
      }
    >
      <ListColumn
        ref={list}
        data={sections}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        onScrollToIndexFailed={retryScroll}
        renderItem={({ item, index }) => (
          <LessonSectionView
            section={item}
            figures={figures}
            stepNumber={index + 1}
            isComplete={completeStepIds.includes(item.id)}
          />
        )}
        ListHeaderComponent={
          <>
            <Heading variant="heading">{topic.title}</Heading>
            <TopicQuizCard topic={topic} options={options} onChange={setOptions} />
            <TitleRow
              title={t('lesson.title')}
              detail={t('lesson.completeCount', { count: completeCount, total: sections.length })}
            />
          </>
        }
        ListFooterComponent={
          <Card>
            <Heading>{t('lesson.keyPoints')}</Heading>
            <LessonBlocks blocks={keyPoints} scopeIds={[topic.id]} />
          </Card>
        }
      />
      <Footer>
        <StudyStartControls
          request={{ mode: 'topic', filter: { topicId: topic.id }, ...options }}
          label={t('study.start', { count: countSessionQuestions(options.size, topic.questionCount) })}
        />
      </Footer>
    </StackFrame>
  );
}

export function TopicDetailScreen({ route }: RootScreenProps<'TopicDetail'>): ReactNode {
  const { t } = useTranslation();
  const overviewQuery = useProgressOverview();
  const courseQuery = useCourse();
  const lessonQuery = useLesson(route.params.topicId);
  const topic = overviewQuery.data?.topics.find(({ id }) => id === route.params.topicId);
  if (!topic) return <PendingFrame title={t('tabs.Topics')} query={overviewQuery} />;

  const title = t('topics.detailTitle', { number: topic.number });
  if (!lessonQuery.data) return <PendingFrame title={title} query={lessonQuery} />;
  if (!courseQuery.data) return <PendingFrame title={title} query={courseQuery} />;
  return (
    <TopicDetail
      topic={topic}
      lesson={lessonQuery.data}
      completeStepIds={courseQuery.data.steps.filter((step) => step.isComplete).map((step) => step.id)}
    />
  );
}
