import { useTranslation } from 'react-i18next';

import { useTopics } from './contentQueries';
import type { Session } from '../domain/session';

/** A topic quiz is named after its topic, and every other session after its mode. */
export function useSessionTitle({ mode, topicId }: Pick<Session, 'mode' | 'topicId'>): string {
  const { t } = useTranslation();
  const topic = useTopics().data?.find(({ id }) => id === topicId);
  return mode === 'topic' && topic ? topic.title : t(`study.modes.${mode}`);
}
