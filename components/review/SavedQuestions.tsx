import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewFooter } from './ReviewFooter';
import { useQuestions } from '../../hooks/contentQueries';
import { ListColumn } from '../layout/Column';
import { MessagePanel } from '../MessagePanel';
import { QueryFallback } from '../QueryFallback';
import { QuestionListCard } from '../question/QuestionListCard';

export function SavedQuestions({ questionIds }: { questionIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A card whose bookmark is removed stays while the list is in view, so that a second tap undoes the first.
  const [listedIds, setListedIds] = useState(questionIds);
  useEffect(
    () => navigation.addListener('focus', () => setListedIds(questionIds)),
    [navigation, questionIds],
  );
  const questionsQuery = useQuestions([...questionIds.filter((id) => !listedIds.includes(id)), ...listedIds]);

  if (questionIds.length === 0 && listedIds.length === 0) {
    return (
      <MessagePanel
        icon="bookmark-outline"
        title={t('review.savedEmptyTitle')}
        message={t('review.savedEmptyMessage')}
        action={{ label: t('review.savedEmptyAction'), onPress: () => navigation.navigate('Search') }}
      />
    );
  }
  if (!questionsQuery.data) return <QueryFallback query={questionsQuery} />;

  return (
    <>
      <ListColumn
        data={questionsQuery.data}
        initialNumToRender={4}
        renderItem={({ item }) => <QuestionListCard question={item} />}
      />
      {questionIds.length > 0 && (
        <ReviewFooter
          request={{ mode: 'saved', filter: { isSaved: true } }}
          availableCount={questionIds.length}
        />
      )}
    </>
  );
}
