import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm/sql';

import { aggregateTuples } from './bulkRows';
import { questions } from './contentSchema';
import type { Executor } from './createDatabase';
import { questionStats, savedQuestions } from './progressSchema';
import { getStatementId } from '../../domain/questionIndex';
import type { QuestionFilter } from '../../domain/studyRequest';
import type { StudyCandidate } from '../../domain/studySelection';

function buildCondition(executor: Executor, filter: QuestionFilter): SQL | undefined {
  const savedIds = executor.select({ id: savedQuestions.questionId }).from(savedQuestions);
  return and(
    filter.topicId ? eq(questions.topicId, filter.topicId) : undefined,
    filter.figureId ? eq(questions.figureId, filter.figureId) : undefined,
    filter.questionIds ? inArray(questions.id, filter.questionIds) : undefined,
    filter.isInReview ? eq(questionStats.inReview, true) : undefined,
    filter.isSaved ? inArray(questions.id, savedIds) : undefined,
  );
}

export async function selectStudyCandidates(
  executor: Executor,
  filter: QuestionFilter,
): Promise<StudyCandidate[]> {
  const rows = await executor
    .select({
      tuples: aggregateTuples<[string, string | null, number]>(
        questions.id,
        questions.duplicateOfId,
        isNotNull(questionStats.questionId),
      ),
    })
    .from(questions)
    .leftJoin(questionStats, eq(questionStats.questionId, questions.id))
    .where(buildCondition(executor, filter));
  return rows.flatMap(({ tuples }) =>
    tuples.map(([id, duplicateOfId, isSeen]) => ({
      questionId: id,
      statementId: getStatementId({ id, duplicateOfId }),
      isSeen: isSeen === 1,
    })),
  );
}
