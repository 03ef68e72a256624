import { countAnswersByInterval } from './database/activityRepository';
import { selectActiveStudySession, selectLastExamEndTime } from './database/historyRepository';
import { selectRuleRecords } from './database/learnerStateRepository';
import { selectKeyPoints, selectStepOutlines } from './database/lessonRepository';
import { selectRuleSummaries } from './database/ruleRepository';
import { selectTopicProgress } from './database/topicProgressRepository';
import { loadRuleProgress } from './progressService';
import type { ServiceContext } from './serviceContext';
import type { RuleSummary, Topic } from '../domain/content';
import { computeStepProgress, selectNextStep, type NextStep, type StepProgress } from '../domain/course';
import { getRuleRecord } from '../domain/learnerState';
import { getLocalMidnight } from '../domain/localDay';
import { getDaysUntilRetest, type RuleProgress, type RuleState } from '../domain/ruleProgress';
import { computeLearnedGain, countRulesByState, listDueGroupIds } from '../domain/ruleSummary';
import { rankTopics, type TopicProgress } from '../domain/topicProgress';

const ACTIVITY_DAY_COUNT = 14;

export interface Course {
  steps: StepProgress[];
  nextStep: NextStep;
  dueRetestCount: number;
  ruleCounts: Record<RuleState, number>;
  /** The net change in learned rules over the last seven days. */
  learnedGain: number;
}

export interface RuleStatus {
  state: RuleState;
  /** 0 when a retest is due, and when none is pending. */
  daysUntilRetest: number;
}

export type MissedRule = RuleSummary & { status: RuleStatus };

export interface FinalReview {
  /** The rules that await a retest: first those whose last answer was wrong, then by their errors. */
  missedRules: MissedRule[];
  /** Weakest first. */
  topics: (TopicProgress & Pick<Topic, 'keyPoints'>)[];
}

export interface DailyAnswerCount {
  dayOfMonth: number;
  answerCount: number;
}

function getRuleStatus({ state, retest }: RuleProgress, now: number): RuleStatus {
  return { state, daysUntilRetest: retest ? Math.max(getDaysUntilRetest(retest, now), 0) : 0 };
}

export async function loadCourse(context: ServiceContext): Promise<Course> {
  const index = await context.getQuestionIndex();
  const rules = await loadRuleProgress(context);
  return context.database.read(async (executor) => {
    const now = context.getCurrentTime();
    const state = {
      steps: computeStepProgress(await selectStepOutlines(executor), index, rules),
      activeSession: await selectActiveStudySession(executor),
      dueRetestCount: listDueGroupIds(rules, now).length,
      lastExamEndedAt: await selectLastExamEndTime(executor),
    };
    return {
      steps: state.steps,
      nextStep: selectNextStep(state, now),
      dueRetestCount: state.dueRetestCount,
      ruleCounts: countRulesByState(rules),
      learnedGain: computeLearnedGain(rules, now),
    };
  });
}

export async function loadRuleStatus(context: ServiceContext, groupId: string): Promise<RuleStatus> {
  const records = await context.database.read((executor) => selectRuleRecords(executor, [groupId]));
  return getRuleStatus(getRuleRecord(records, groupId).progress, context.getCurrentTime());
}

export function loadFinalReview(context: ServiceContext): Promise<FinalReview> {
  return context.database.read(async (executor) => {
    const pendingRules = [...(await selectRuleRecords(executor))]
      .map(([groupId, { progress }]) => ({ groupId, ...progress }))
      .filter(({ state }) => state === 'retestPending')
      .sort(
        (a, b) => Number(b.isLastAnswerWrong) - Number(a.isLastAnswerWrong) || b.wrongCount - a.wrongCount,
      );
    const summaries = await selectRuleSummaries(
      executor,
      pendingRules.map(({ groupId }) => groupId),
    );
    const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
    const keyPointsByTopic = await selectKeyPoints(executor);

    return {
      missedRules: pendingRules.flatMap((rule) => {
        const summary = summariesById.get(rule.groupId);
        return summary ? { ...summary, status: getRuleStatus(rule, context.getCurrentTime()) } : [];
      }),
      topics: rankTopics(await selectTopicProgress(executor)).map((topic) => ({
        ...topic,
        keyPoints: keyPointsByTopic.get(topic.id) ?? '',
      })),
    };
  });
}

/** Returns the last two weeks by local day, ending today. */
export async function loadDailyAnswerCounts(context: ServiceContext): Promise<DailyAnswerCount[]> {
  const now = context.getCurrentTime();
  const intervals = Array.from({ length: ACTIVITY_DAY_COUNT }, (_, index): [number, number] => {
    const dayOffset = index + 1 - ACTIVITY_DAY_COUNT;
    return [getLocalMidnight(now, dayOffset), getLocalMidnight(now, dayOffset + 1)];
  });
  const counts = await context.database.read((executor) => countAnswersByInterval(executor, intervals));
  return intervals.map(([start], index) => ({
    dayOfMonth: new Date(start).getDate(),
    answerCount: counts[index] ?? 0,
  }));
}
