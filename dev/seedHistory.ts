import { drawExamQuestions } from '../domain/drawExamQuestions';
import { scoreExam } from '../domain/exam';
import { MINUTE_MS, STANDARD_EXAM_MINUTES } from '../domain/examTime';
import { DAY_MS } from '../domain/localDay';
import type { QuestionIndex } from '../domain/questionIndex';
import { applyAnswer, type QuestionStat } from '../domain/questionStat';
import { shuffleItems } from '../domain/random';
import { createSession, type Session } from '../domain/session';
import { insertSession } from '../services/database/sessionRepository';
import { upsertQuestionStats } from '../services/database/statRepository';
import { rebuildLearnerState } from '../services/gradingService';
import type { ServiceContext } from '../services/serviceContext';

export interface HistoryProfile {
  dayCount: number;
  examCount: number;
  sessionsPerTopic: number;
  /** The fraction of a topic's questions that each of its sessions answers. */
  studiedFraction: number;
}

export const TWO_WEEKS_OF_STUDY: HistoryProfile = {
  dayCount: 14,
  examCount: 12,
  sessionsPerTopic: 1,
  studiedFraction: 0.3,
};
export const HEAVY_HISTORY: HistoryProfile = {
  dayCount: 730,
  examCount: 500,
  sessionsPerTopic: 1,
  studiedFraction: 1,
};

const SESSION_DURATION_MS = 12.8 * MINUTE_MS;
const WEAK_TOPIC_IDS = ['3', '5', '14', '20'];
const WEAK_TOPIC_ACCURACY = 0.76;
const OTHER_TOPIC_ACCURACY = 0.94;

interface SessionPlan {
  fields: Pick<Session, 'mode' | 'topicId'>;
  questionIds: string[];
}

function planSessions(
  index: QuestionIndex,
  profile: HistoryProfile,
  { random }: ServiceContext,
): SessionPlan[] {
  const studiedTopics = Array.from({ length: profile.sessionsPerTopic }, () => index).flat();
  const topicPlans = studiedTopics.map(({ id, questions }): SessionPlan => {
    const studiedQuestions = shuffleItems(questions, random).slice(
      0,
      Math.ceil(questions.length * profile.studiedFraction),
    );
    return {
      fields: { mode: 'topic', topicId: id },
      questionIds: studiedQuestions.map((question) => question.id),
    };
  });
  const examPlans = Array.from({ length: profile.examCount }, (): SessionPlan => ({
    fields: { mode: 'exam', topicId: null },
    questionIds: drawExamQuestions(index, new Set(), random),
  }));
  return [...topicPlans, ...examPlans];
}

/** Writes finished sessions and their statistics into a database without progress, in one transaction. */
export async function seedHistory(context: ServiceContext, profile: HistoryProfile): Promise<void> {
  const index = await context.getQuestionIndex();
  const questions = index.flatMap((topic) => topic.questions);
  const answersById = new Map(questions.map(({ id, answer }) => [id, answer]));
  const weakTopics = index.filter((topic) => WEAK_TOPIC_IDS.includes(topic.id));
  const weakQuestionIds = new Set(weakTopics.flatMap((topic) => topic.questions.map(({ id }) => id)));

  function simulateAnswer(questionId: string): boolean {
    const isCorrect =
      context.random() < (weakQuestionIds.has(questionId) ? WEAK_TOPIC_ACCURACY : OTHER_TOPIC_ACCURACY);
    return answersById.get(questionId) === isCorrect;
  }

  const plans = planSessions(index, profile, context);
  const intervalMs = Math.floor((profile.dayCount * DAY_MS) / plans.length);
  const statsById = new Map<string, QuestionStat>();

  await context.database.write(async (executor) => {
    for (const [planIndex, { fields, questionIds }] of plans.entries()) {
      const startedAt = context.getCurrentTime() - (plans.length - planIndex) * intervalMs;
      const endedAt = startedAt + SESSION_DURATION_MS;
      const session = createSession(
        { ...fields, id: context.generateId(), state: 'submitted', startedAt, endedAt },
        questionIds,
      );
      const answeredItems = session.items.map((item) => ({
        ...item,
        givenAnswer: simulateAnswer(item.questionId),
        answeredAt: endedAt,
      }));
      const { gradedItems, errorCount, passed } = scoreExam(answeredItems, answersById);
      const examFields =
        fields.mode === 'exam' ? { passed, deadlineAt: startedAt + STANDARD_EXAM_MINUTES * MINUTE_MS } : {};
      await insertSession(
        executor,
        { ...session, ...examFields, errorCount, items: gradedItems },
        context.generateId,
      );

      for (const item of answeredItems) {
        const isCorrect = item.givenAnswer === answersById.get(item.questionId);
        statsById.set(item.questionId, applyAnswer(statsById.get(item.questionId), { ...item, isCorrect }));
      }
    }
    await upsertQuestionStats(executor, [...statsById.values()]);
    await rebuildLearnerState(executor);
  });
}
