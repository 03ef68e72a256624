import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { QuestionListCard } from './QuestionListCard';
import { StudyStartFooter } from './StudyStartFooter';
import { ListColumn } from '../../components/layout/Column';
import { MessagePanel } from '../../components/MessagePanel';
import { QueryFallback } from '../../components/QueryFallback';
import { SessionSizePicker } from '../../components/SessionSizePicker';
import { useTranslator } from '../../context/TranslationContext';
import { countSessionQuestions, DEFAULT_SESSION_SIZE } from '../../domain/studySelection';
import { useQuestions } from '../../hooks/contentQueries';

export function SavedQuestions({ questionIds }: { questionIds: string[] }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const [size, setSize] = useState(DEFAULT_SESSION_SIZE);
  // A card whose bookmark is removed stays while the list is in view, so that a second tap undoes the first.
  const [listedIds, setListedIds] = useState(questionIds);
  if (!useIsFocused() && listedIds !== questionIds) setListedIds(questionIds);
  const questionsQuery = useQuestions([...questionIds.filter((id) => !listedIds.includes(id)), ...listedIds]);

  if (questionIds.length === 0) {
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
      <StudyStartFooter
        isAboveTabBar
        request={{ mode: 'saved', filter: { isSaved: true }, size }}
        questionCount={countSessionQuestions(size, questionIds.length)}
      >
        <SessionSizePicker availableCount={questionIds.length} size={size} onChange={setSize} />
      </StudyStartFooter>
    </>
  );
}
