import { useState, type ReactNode } from 'react';

import { Heading } from '../components/Heading';
import { ListColumn } from '../components/layout/Column';
import { QueryFallback } from '../components/QueryFallback';
import { SegmentedControl } from '../components/SegmentedControl';
import { SessionSizePicker } from '../components/SessionSizePicker';
import { LessonBlockView } from '../components/topic/LessonBlockView';
import { TopicMetrics } from '../components/topic/TopicMetrics';
import { useTranslator } from '../context/TranslationContext';
import type { SessionOrder } from '../domain/session';
import { countSessionQuestions, DEFAULT_SESSION_SIZE } from '../domain/studySelection';
import type { TopicProgress } from '../domain/topicProgress';
import { useLesson } from '../hooks/contentQueries';
import { useProgressOverview } from '../hooks/progressQueries';
import type { RootScreenProps } from '../navigation/routes';
import { PendingFrame, StackFrame } from './parts/StackFrame';
import { StudyStartFooter } from './parts/StudyStartFooter';

const SESSION_ORDERS: SessionOrder[] = ['random', 'unseen'];

function TopicStartFooter({ topic }: { topic: TopicProgress }): ReactNode {
  const t = useTranslator();
  const [size, setSize] = useState(DEFAULT_SESSION_SIZE);
  const [order, setOrder] = useState<SessionOrder>('unseen');
  const orderOptions = SESSION_ORDERS.map((value) => ({ value, label: t(`study.orders.${value}`) }));
  return (
    <StudyStartFooter
      request={{ mode: 'topic', filter: { topicId: topic.id }, size, order }}
      questionCount={countSessionQuestions(size, topic.questionCount)}
    >
      <SessionSizePicker
        availableCount={topic.questionCount}
        size={size}
        allLabel={t('study.wholeTopic')}
        onChange={setSize}
      />
      <SegmentedControl label={t('study.order')} options={orderOptions} value={order} onChange={setOrder} />
    </StudyStartFooter>
  );
}

export function TopicDetailScreen({ navigation, route }: RootScreenProps<'TopicDetail'>): ReactNode {
  const t = useTranslator();
  const overviewQuery = useProgressOverview();
  const lessonQuery = useLesson(route.params.topicId);
  const topic = overviewQuery.data?.topics.find(({ id }) => id === route.params.topicId);
  const lesson = lessonQuery.data;
  if (!topic) return <PendingFrame title={t('tabs.Topics')} query={overviewQuery} />;

  return (
    <StackFrame title={t('topics.detailTitle', { number: topic.number })}>
      {lesson ? (
        <ListColumn
          data={lesson.blocks}
          initialNumToRender={5}
          renderItem={({ item }) => (
            <LessonBlockView
              block={item}
              figures={lesson.figures}
              onOpenFigure={(figureId) => navigation.navigate('SignDetail', { figureId })}
            />
          )}
          ListHeaderComponent={
            <>
              <Heading variant="heading">{topic.title}</Heading>
              <TopicMetrics topic={topic} />
            </>
          }
        />
      ) : (
        <QueryFallback query={lessonQuery} />
      )}
      <TopicStartFooter topic={topic} />
    </StackFrame>
  );
}
