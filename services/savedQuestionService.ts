import {
  deleteSavedQuestion,
  insertSavedQuestion,
  selectSavedQuestionIds,
} from './database/savedQuestionRepository';
import type { ServiceContext } from './serviceContext';

export function loadSavedQuestionIds({ database }: ServiceContext): Promise<string[]> {
  return database.read(selectSavedQuestionIds);
}

export function setQuestionSaved(
  { database }: ServiceContext,
  questionId: string,
  isSaved: boolean,
): Promise<void> {
  return database.write((executor) =>
    isSaved ? insertSavedQuestion(executor, questionId) : deleteSavedQuestion(executor, questionId),
  );
}
