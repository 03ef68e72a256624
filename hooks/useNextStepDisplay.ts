import { useTranslation } from 'react-i18next';

import { useTopics } from './contentQueries';
import { usePreferences } from './usePreferences';
import { useStackReset } from './useStackReset';
import { useResumeStudySession, useStartExam, useStartStudySession } from './useStartSession';
import type { IconName } from '../components/Icon';
import { estimateMinutes, type NextStep } from '../domain/course';
import { getExamMinutes } from '../domain/examTime';
import { TARGETED_SESSION_SIZE } from '../domain/studySelection';

export interface NextStepDisplay {
  overline: string;
  title: string;
  subtitle: string | undefined;
  /** Without it, the card shows `icon`. */
  thumbnailAssetName?: string | null;
  icon: IconName;
  actionLabel: string;
  runAction: () => void;
}

/** Returns the texts and the action of `nextStep`. */
export function useNextStepDisplay(nextStep: NextStep): NextStepDisplay {
  const { t } = useTranslation();
  const topics = useTopics().data;
  const { hasExtraTime } = usePreferences();
  const resetStack = useStackReset();
  const startExam = useStartExam();
  const startSession = useStartStudySession();
  const resumeSession = useResumeStudySession();

  switch (nextStep.kind) {
    case 'resume': {
      const { id, mode, subject, answeredCount, size, thumbnailAssetName } = nextStep.session;
      const modeName = t(`study.modes.${mode}`);
      return {
        overline: t('nextStep.inProgress', { value: answeredCount, total: size }),
        title: subject ?? modeName,
        subtitle: subject ? modeName : undefined,
        thumbnailAssetName,
        icon: 'play',
        actionLabel: t('common.continue'),
        runAction: () => resumeSession(id),
      };
    }
    case 'retest':
      return {
        overline: t('nextStep.overline', { count: estimateMinutes(nextStep.ruleCount) }),
        title: t('nextStep.retestTitle', { count: nextStep.ruleCount }),
        subtitle:
          nextStep.dueRetestCount > nextStep.ruleCount
            ? t('nextStep.retestTotal', { total: nextStep.dueRetestCount })
            : t('nextStep.retestHint'),
        icon: 'refresh-outline',
        actionLabel: t('nextStep.start'),
        runAction: () => startSession({ mode: 'retest' }),
      };
    case 'step': {
      const { id, topicId, title, quizSize, wordCount } = nextStep.step;
      const topic = topics?.find((candidate) => candidate.id === topicId);
      return {
        overline: t(nextStep.isFirst ? 'nextStep.firstOverline' : 'nextStep.overline', {
          count: estimateMinutes(quizSize, wordCount),
        }),
        title,
        subtitle: topic && t('topics.numberedTitle', { number: topic.number, title: topic.title }),
        thumbnailAssetName: topic?.thumbnailAssetName,
        icon: 'book-outline',
        actionLabel: t('nextStep.read'),
        runAction: () =>
          resetStack(['Quiz', 'Rule', 'Step'], { name: 'Step', params: { topicId, sectionId: id } }),
      };
    }
    case 'exam':
      return {
        overline: t('nextStep.overline', { count: getExamMinutes(hasExtraTime) }),
        title: t('nextStep.examTitle'),
        subtitle: t('nextStep.examHint'),
        icon: 'timer-outline',
        actionLabel: t('nextStep.start'),
        runAction: startExam,
      };
    case 'targeted':
      return {
        overline: t('nextStep.overline', { count: estimateMinutes(TARGETED_SESSION_SIZE) }),
        title: t('study.modes.targeted'),
        subtitle: t('nextStep.targetedHint', { count: TARGETED_SESSION_SIZE }),
        icon: 'locate-outline',
        actionLabel: t('nextStep.start'),
        runAction: () => startSession({ mode: 'targeted' }),
      };
  }
}
