import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm/sql';

import { questions } from './contentSchema';
import type { Executor } from './createDatabase';
import { sessionItems, sessions } from './progressSchema';
import type { QuestionGrouping } from '../../domain/learnerState';
import type { Observation } from '../../domain/readiness/ruleEvidence';

/** A study answer or an item of a submitted exam. */
export type StoredGrade = Omit<Observation, 'statementId'> & { questionId: string };

/** Returns the grouping of `questionIds`, or of every question, by question id. */
export async function selectQuestionGroupings(
  executor: Executor,
  questionIds?: string[],
): Promise<Map<string, QuestionGrouping>> {
  const rows = await executor
    .select({
      id: questions.id,
      topicId: questions.topicId,
      groupId: questions.groupId,
      statementId: sql<string>`coalesce(${questions.duplicateOfId}, ${questions.id})`,
      ruleStatementCount: sql<number>`(
        select count(distinct coalesce(sibling.duplicate_of_id, sibling.id))
        from questions as sibling where sibling.group_id = questions.group_id
      )`,
    })
    .from(questions)
    .where(questionIds && inArray(questions.id, questionIds));
  return new Map(rows.map(({ id, ...grouping }) => [id, grouping]));
}

/**
 * Returns the whole history in the order in which it was graded. An exam's items are dated at its submission.
 * Items from before format 4 have no `gradeSequence`: they come first, in the order of their sessions.
 */
export function selectStoredGrades(executor: Executor): Promise<StoredGrade[]> {
  const isExam = eq(sessions.mode, 'exam');
  return executor
    .select({
      questionId: sessionItems.questionId,
      mode: sessions.mode,
      isCorrect: sessionItems.isCorrect,
      answeredAt: sql<number>`iif(${isExam}, ${sessions.endedAt}, ${sessionItems.answeredAt})`,
      blankCount: sql<number>`sum(${sessionItems.isCorrect} is null) over (partition by ${sessionItems.sessionId})`,
    })
    .from(sessionItems)
    .innerJoin(sessions, eq(sessions.id, sessionItems.sessionId))
    .where(or(isNotNull(sessionItems.isCorrect), and(isExam, eq(sessions.state, 'submitted'))))
    .orderBy(sessionItems.gradeSequence, sessions.sequence, sessionItems.position);
}
