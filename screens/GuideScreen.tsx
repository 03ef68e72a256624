import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading } from '../components/Heading';
import { ListColumn } from '../components/layout/Column';
import { Footer } from '../components/layout/Footer';
import { PendingFrame, StackFrame } from '../components/layout/StackFrame';
import { LessonBlocks } from '../components/lesson/LessonBlocks';
import { StudyStartControls } from '../components/quiz/StudyStartControls';
import { countSessionQuestions, DEFAULT_SESSION_SIZE } from '../domain/studySelection';
import { useGuide } from '../hooks/contentQueries';
import type { RootScreenProps } from '../navigation/routes';

export function GuideScreen({ route }: RootScreenProps<'Guide'>): ReactNode {
  const { t } = useTranslation();
  const guideQuery = useGuide(route.params.guideId);
  if (!guideQuery.data) return <PendingFrame title={t('guides.title')} query={guideQuery} />;

  const { id, title, parts, figures, questionIds } = guideQuery.data;
  return (
    <StackFrame title={t('guides.title')}>
      <ListColumn
        focusable
        data={parts}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        renderItem={({ item }) => <LessonBlocks blocks={item} figures={figures} />}
        ListHeaderComponent={<Heading variant="heading">{title}</Heading>}
      />
      <Footer>
        <StudyStartControls
          request={{
            mode: 'guide',
            subjectId: id,
            filter: { questionIds },
            size: DEFAULT_SESSION_SIZE,
            order: 'unseen',
          }}
          label={t('lesson.startQuiz', {
            count: countSessionQuestions(DEFAULT_SESSION_SIZE, questionIds.length),
          })}
        />
      </Footer>
    </StackFrame>
  );
}
