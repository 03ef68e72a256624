import type { Executor } from './createDatabase';
import {
  questionStats,
  ruleRecords,
  savedQuestions,
  sessionItems,
  sessions,
  topicEvidence,
} from './progressSchema';

export async function deleteProgress(executor: Executor): Promise<void> {
  for (const table of [sessionItems, sessions, questionStats, savedQuestions, ruleRecords, topicEvidence]) {
    await executor.delete(table);
  }
}
