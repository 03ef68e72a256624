import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../constants/theme';
import { useSavedQuestionIds, useSetQuestionSaved } from '../../hooks/savedQuestionQueries';
import { IconButton } from '../IconButton';

export function BookmarkButton({ questionId, color }: { questionId: string; color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const isSaved = useSavedQuestionIds().data?.includes(questionId) ?? false;
  const setSaved = useSetQuestionSaved(questionId);
  return (
    <IconButton
      label={t(isSaved ? 'question.unsave' : 'question.save')}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={color}
      onPress={() => setSaved(!isSaved)}
    />
  );
}
