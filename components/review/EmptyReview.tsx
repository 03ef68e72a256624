import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_RETEST_SESSION_SIZE } from '../../domain/studySelection';
import { useCourse } from '../../hooks/progressQueries';
import { useStartStudySession } from '../../hooks/useStartSession';
import type { TabScreenProps } from '../../navigation/routes';
import { MessagePanel } from '../MessagePanel';

/** No question is in review. Retests can still be due, and are offered unless they would replace a session. */
export function EmptyReview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Review'>['navigation']>();
  const startSession = useStartStudySession();
  const course = useCourse().data;
  const retestCount =
    course && course.nextStep.kind !== 'resume'
      ? Math.min(course.dueRetestCount, MAX_RETEST_SESSION_SIZE)
      : 0;
  const retestAction = {
    label: t('nextStep.retestTitle', { count: retestCount }),
    onPress: () => startSession({ mode: 'retest' }),
  };
  const studyAction = {
    label: t('review.emptyAction'),
    onPress: () => navigation.navigate('Topics', { section: 'topics' }),
  };
  return (
    <MessagePanel
      icon="checkmark-done"
      tone="success"
      title={t('review.emptyTitle')}
      message={t(retestCount > 0 ? 'review.retestMessage' : 'review.emptyMessage')}
      action={retestCount > 0 ? retestAction : studyAction}
    />
  );
}
