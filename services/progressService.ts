import { deleteProgress } from './database/deleteProgress';
import { selectActiveStudySession, selectExamRecords, selectExamTotals } from './database/historyRepository';
import { selectRuleRecords, selectTopicEvidence } from './database/learnerStateRepository';
import { selectSession } from './database/sessionRepository';
import { selectQuestionStats } from './database/statRepository';
import { selectStudyCandidates } from './database/studyCandidateRepository';
import { selectTopicProgress } from './database/topicProgressRepository';
import type { ServiceContext } from './serviceContext';
import { READINESS_EXAM_COUNT, type ExamRecord, type ExamTotals } from '../domain/exam';
import { mapRuleProgress } from '../domain/learnerState';
import type { QuestionStat } from '../domain/questionStat';
import { estimatePassProbability, type PassEstimate } from '../domain/readiness/estimatePassProbability';
import type { RuleProgressMap } from '../domain/ruleSummary';
import type { SessionWithItems, StudySessionSummary } from '../domain/session';
import type { TopicProgress } from '../domain/topicProgress';

export const EXAM_HISTORY_PAGE_SIZE = 50;

/** The counts that the tabs show, read together so that they agree with each other. */
export interface ProgressOverview {
  topics: TopicProgress[];
  activeStudySession: StudySessionSummary | null;
  /** The verdicts of the last five exams, newest first. */
  recentVerdicts: boolean[];
  examTotals: ExamTotals;
}

export function loadProgressOverview({ database }: ServiceContext): Promise<ProgressOverview> {
  return database.read(async (executor) => {
    const recentExams = await selectExamRecords(executor, READINESS_EXAM_COUNT);
    return {
      topics: await selectTopicProgress(executor),
      activeStudySession: await selectActiveStudySession(executor),
      recentVerdicts: recentExams.map((exam) => exam.passed),
      examTotals: await selectExamTotals(executor),
    };
  });
}

export function loadActiveStudySession({ database }: ServiceContext): Promise<StudySessionSummary | null> {
  return database.read(selectActiveStudySession);
}

/** Returns the ids of the questions in review, of one topic or of all. In code order, a rule's are adjacent. */
export async function loadReviewQuestionIds(
  { database }: ServiceContext,
  topicId?: string,
): Promise<string[]> {
  const candidates = await database.read((executor) =>
    selectStudyCandidates(executor, { isInReview: true, topicId }),
  );
  return candidates.map(({ questionId }) => questionId).sort();
}

/** Returns one page of submitted exams, newest first, that precede `beforeSequence`. */
export function loadExamHistoryPage(
  { database }: ServiceContext,
  beforeSequence?: number,
): Promise<ExamRecord[]> {
  return database.read((executor) => selectExamRecords(executor, EXAM_HISTORY_PAGE_SIZE, beforeSequence));
}

export function loadSession({ database }: ServiceContext, sessionId: string): Promise<SessionWithItems> {
  return database.read((executor) => selectSession(executor, sessionId));
}

export async function loadQuestionStat(
  { database }: ServiceContext,
  questionId: string,
): Promise<QuestionStat | null> {
  const [stat] = await database.read((executor) => selectQuestionStats(executor, [questionId]));
  return stat ?? null;
}

export async function loadPassEstimate(context: ServiceContext): Promise<PassEstimate> {
  const index = await context.getQuestionIndex();
  const state = await context.database.read(async (executor) => ({
    rules: await selectRuleRecords(executor),
    topics: await selectTopicEvidence(executor),
  }));
  return estimatePassProbability(index, state, context.getCurrentTime());
}

/** Returns the progress of every rule, the unseen ones included. It does not depend on the clock. */
export async function loadRuleProgress(context: ServiceContext): Promise<RuleProgressMap> {
  const index = await context.getQuestionIndex();
  return mapRuleProgress(index, await context.database.read(selectRuleRecords));
}

/** Deletes sessions, statistics, rule progress and saved questions. Preferences and content stay. */
export function resetProgress({ database }: ServiceContext): Promise<void> {
  return database.writeWithoutForeignKeys(deleteProgress);
}
