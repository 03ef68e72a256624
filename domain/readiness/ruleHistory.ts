import type { IndexedQuestion, IndexedTopic, QuestionIndex } from '../questionIndex';
import type { QuestionStat } from '../questionStat';

/** One answered statement. It is a single observation however often it was repeated. */
export interface Observation {
  question: IndexedQuestion;
  timesAnswered: number;
  lastAnsweredAt: number;
  isLastAnswerCorrect: boolean;
  /** Whether any answer was wrong: a correct repetition does not cancel an error. */
  hasError: boolean;
  /** The estimated time of the answer that determined `hasError`. */
  observedAt: number;
}

export interface RuleHistory {
  /** In ascending order of `observedAt`. */
  observations: Observation[];
  unseenQuestions: IndexedQuestion[];
  lastAnsweredAt: number | null;
}

export interface TopicHistory {
  topic: IndexedTopic;
  rules: RuleHistory[];
}

function addQuestion(
  rule: RuleHistory,
  question: IndexedQuestion,
  stat: QuestionStat | undefined,
  studyStartedAt: number,
): void {
  if (!stat || stat.lastAnsweredAt === null) {
    rule.unseenQuestions.push(question);
    return;
  }
  const { timesAnswered, lastAnsweredAt } = stat;
  const isLastAnswerCorrect = stat.lastAnswer === question.answer;
  // Only the last time is stored, so repetitions are assumed to be evenly spaced since `studyStartedAt`.
  const firstAnsweredAt = studyStartedAt + (lastAnsweredAt - studyStartedAt) / timesAnswered;
  rule.observations.push({
    question,
    timesAnswered,
    lastAnsweredAt,
    isLastAnswerCorrect,
    hasError: stat.timesWrong > 0,
    observedAt: isLastAnswerCorrect ? firstAnsweredAt : lastAnsweredAt,
  });
  if (rule.lastAnsweredAt === null || lastAnsweredAt > rule.lastAnsweredAt)
    rule.lastAnsweredAt = lastAnsweredAt;
}

/** Groups `stats` by topic and rule. Those of questions that are not in `index` produce no observation. */
export function collectHistories(index: QuestionIndex, stats: QuestionStat[]): TopicHistory[] {
  const statsByQuestionId = new Map<string, QuestionStat>();
  let studyStartedAt = Infinity;
  for (const stat of stats) {
    statsByQuestionId.set(stat.questionId, stat);
    if (stat.lastAnsweredAt !== null && stat.lastAnsweredAt < studyStartedAt)
      studyStartedAt = stat.lastAnsweredAt;
  }

  return index.map((topic) => {
    const rulesByGroupId = new Map<string, RuleHistory>();
    for (const question of topic.questions) {
      let rule = rulesByGroupId.get(question.groupId);
      if (!rule) {
        rule = { observations: [], unseenQuestions: [], lastAnsweredAt: null };
        rulesByGroupId.set(question.groupId, rule);
      }
      addQuestion(rule, question, statsByQuestionId.get(question.id), studyStartedAt);
    }
    const rules = [...rulesByGroupId.values()];
    for (const rule of rules) rule.observations.sort((a, b) => a.observedAt - b.observedAt);
    return { topic, rules };
  });
}
