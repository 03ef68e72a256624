import type { IndexedQuestion, IndexedTopic, QuestionIndex } from '../questionIndex';
import type { QuestionStat } from '../questionStat';

/** An answer that is evidence about its rule: the first answer to a statement, or its last retest. */
export interface Observation {
  answeredAt: number;
  hasError: boolean;
  /** The first answer to the same statement if this is a retest, otherwise null. */
  retestOf: Observation | null;
}

export interface RuleHistory {
  questions: IndexedQuestion[];
  /** The statistics of the answered `questions`. */
  stats: QuestionStat[];
  /** In ascending order of `answeredAt`. */
  observations: Observation[];
  /** The answers after the first, summed over `questions`. */
  repetitionCount: number;
}

export interface TopicHistory {
  topic: IndexedTopic;
  rules: RuleHistory[];
}

/** Keeps `observations` sorted. On Hermes this is faster than Array.prototype.sort for a rule's few elements. */
function insertObservation(observations: Observation[], observation: Observation): void {
  let index = observations.length;
  for (; index > 0; index -= 1) {
    const previous = observations[index - 1];
    if (!previous || previous.answeredAt <= observation.answeredAt) break;
    observations[index] = previous;
  }
  observations[index] = observation;
}

function addStat(rule: RuleHistory, stat: QuestionStat, correctAnswer: boolean): void {
  if (stat.firstAnsweredAt === null) return;
  rule.stats.push(stat);
  rule.repetitionCount += stat.timesAnswered - 1;
  const firstObservation = {
    answeredAt: stat.firstAnsweredAt,
    hasError: stat.firstAnswer !== correctAnswer,
    retestOf: null,
  };
  insertObservation(rule.observations, firstObservation);
  if (stat.lastRetestedAt === null) return;
  insertObservation(rule.observations, {
    answeredAt: stat.lastRetestedAt,
    hasError: stat.lastRetestAnswer !== correctAnswer,
    retestOf: firstObservation,
  });
}

/** Groups `stats` by topic and rule. Those of questions that are not in `index` are ignored. */
export function collectHistories(index: QuestionIndex, stats: QuestionStat[]): TopicHistory[] {
  const statsByQuestionId = new Map<string, QuestionStat>();
  for (const stat of stats) statsByQuestionId.set(stat.questionId, stat);

  return index.map((topic) => {
    const rulesByGroupId = new Map<string, RuleHistory>();
    let rule: RuleHistory | undefined;
    for (const question of topic.questions) {
      // A rule's questions are usually adjacent, which saves most lookups.
      if (rule?.questions[0]?.groupId !== question.groupId) rule = rulesByGroupId.get(question.groupId);
      if (!rule) {
        rule = { questions: [], stats: [], observations: [], repetitionCount: 0 };
        rulesByGroupId.set(question.groupId, rule);
      }
      rule.questions.push(question);
      const stat = statsByQuestionId.get(question.id);
      if (stat) addStat(rule, stat, question.answer);
    }
    return { topic, rules: [...rulesByGroupId.values()] };
  });
}
