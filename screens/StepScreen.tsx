import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollColumn } from '../components/layout/Column';
import { Footer } from '../components/layout/Footer';
import { PageTitle } from '../components/layout/PageTitle';
import { PendingFrame, StackFrame } from '../components/layout/StackFrame';
import { LessonBlocks } from '../components/lesson/LessonBlocks';
import { SectionSpeakerButton } from '../components/lesson/SectionSpeakerButton';
import { StudyStartControls } from '../components/quiz/StudyStartControls';
import { useLesson } from '../hooks/contentQueries';
import type { RootScreenProps } from '../navigation/routes';

export function StepScreen({ route }: RootScreenProps<'Step'>): ReactNode {
  const { t } = useTranslation();
  const { topicId, sectionId } = route.params;
  const lessonQuery = useLesson(topicId);
  const lesson = lessonQuery.data;
  const section = lesson?.sections.find(({ id }) => id === sectionId);
  if (!lesson || !section) return <PendingFrame title={t('lesson.title')} query={lessonQuery} />;

  return (
    <StackFrame
      title={t('lesson.stepTitle', {
        value: lesson.sections.indexOf(section) + 1,
        total: lesson.sections.length,
      })}
      trailing={<SectionSpeakerButton section={section} color="onFill" />}
    >
      <ScrollColumn>
        <PageTitle overline={lesson.title} title={section.title} />
        <LessonBlocks
          blocks={section.blocks}
          figures={lesson.figures}
          scopeIds={[topicId, ...section.groupIds]}
        />
      </ScrollColumn>
      <Footer>
        <StudyStartControls
          request={{ mode: 'step', sectionId }}
          label={t('lesson.startQuiz', { count: section.quizSize })}
        />
      </Footer>
    </StackFrame>
  );
}
