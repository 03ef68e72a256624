/** Keeps the statistics and the learner state in step with the graded items, inside the caller's transaction. */
import { applyGradedItem, createLearnerState } from '../domain/learnerState';
import { applyAnswer } from '../domain/questionStat';
import type { SessionItem, SessionMode } from '../domain/session';
import type { Executor } from './database/createDatabase';
import { selectQuestionGroupings, selectStoredGrades } from './database/gradedItemRepository';
import {
  replaceLearnerState,
  selectRuleRecords,
  selectTopicEvidence,
  upsertLearnerState,
} from './database/learnerStateRepository';
import { selectQuestionStats, upsertQuestionStats } from './database/statRepository';

interface Grading {
  items: SessionItem[];
  mode: SessionMode;
  answeredAt: number;
}

async function updateQuestionStats(executor: Executor, { items, answeredAt }: Grading): Promise<void> {
  const questionIds = items.map((item) => item.questionId);
  const storedStats = await selectQuestionStats(executor, questionIds);
  const statsById = new Map(storedStats.map((stat) => [stat.questionId, stat]));
  const updatedStats = items.flatMap(({ questionId, givenAnswer, isCorrect }) =>
    givenAnswer === null || isCorrect === null
      ? []
      : applyAnswer(statsById.get(questionId), { questionId, givenAnswer, isCorrect, answeredAt }),
  );
  await upsertQuestionStats(executor, updatedStats);
}

async function updateLearnerState(executor: Executor, { items, mode, answeredAt }: Grading): Promise<void> {
  const questionIds = items.map((item) => item.questionId);
  const groupings = await selectQuestionGroupings(executor, questionIds);
  const groupIds = Array.from(groupings.values(), ({ groupId }) => groupId);
  const topicIds = Array.from(groupings.values(), ({ topicId }) => topicId);
  const state = {
    rules: await selectRuleRecords(executor, groupIds),
    topics: await selectTopicEvidence(executor, topicIds),
  };
  const blankCount = items.filter(({ isCorrect }) => isCorrect === null).length;
  for (const { questionId, isCorrect } of items) {
    const grouping = groupings.get(questionId);
    if (grouping) applyGradedItem(state, { ...grouping, mode, isCorrect, answeredAt, blankCount });
  }
  await upsertLearnerState(executor, state);
}

/** Counts one study answer, or all the items of an exam at its submission. */
export async function recordGrading(executor: Executor, grading: Grading): Promise<void> {
  await updateQuestionStats(executor, grading);
  await updateLearnerState(executor, grading);
}

/** Derives the learner state from the whole history. Answers to withdrawn questions are skipped. */
export async function rebuildLearnerState(executor: Executor): Promise<void> {
  const state = createLearnerState();
  const grades = await selectStoredGrades(executor);
  if (grades.length > 0) {
    const groupings = await selectQuestionGroupings(executor);
    for (const grade of grades) {
      const grouping = groupings.get(grade.questionId);
      if (grouping) applyGradedItem(state, { ...grouping, ...grade });
    }
  }
  await replaceLearnerState(executor, state);
}
