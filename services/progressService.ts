import { READINESS_EXAM_COUNT, type ExamRecord, type ExamTotals } from '../domain/exam';
import type { QuestionStat } from '../domain/questionStat';
import { estimatePassProbability, type PassEstimate } from '../domain/readiness/estimatePassProbability';
import type { SessionWithItems, StudySessionSummary } from '../domain/session';
import type { TopicProgress } from '../domain/topicProgress';
import { selectActiveStudySession, selectExamRecords, selectExamTotals } from './database/historyRepository';
import { selectSession } from './database/sessionRepository';
import { deleteProgress, selectQuestionStats, selectTopicProgress } from './database/statRepository';
import type { ServiceContext } from './serviceContext';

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
    const [topics, activeStudySession, recentExams, examTotals] = await Promise.all([
      selectTopicProgress(executor),
      selectActiveStudySession(executor),
      selectExamRecords(executor, READINESS_EXAM_COUNT),
      selectExamTotals(executor),
    ]);
    return { topics, activeStudySession, recentVerdicts: recentExams.map((exam) => exam.passed), examTotals };
  });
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
  return estimatePassProbability(
    index,
    await context.database.read(selectQuestionStats),
    context.getCurrentTime(),
  );
}

/** Deletes sessions, statistics and saved questions. Preferences and content stay. */
export function resetProgress({ database }: ServiceContext): Promise<void> {
  return database.writeWithoutForeignKeys(deleteProgress);
}
