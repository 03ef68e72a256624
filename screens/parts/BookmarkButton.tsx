import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import type { ColorName } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import { useSavedQuestionIds, useSetQuestionSaved } from '../../hooks/savedQuestionQueries';

export function BookmarkButton({ questionId, color }: { questionId: string; color?: ColorName }): ReactNode {
  const t = useTranslator();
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
