import type { IndexedQuestion, IndexedTopic, QuestionIndex } from '../questionIndex';
import type { QuestionStat } from '../questionStat';

/** One answered statement. It is a single observation however often it was repeated. */
export interface Observation {
  question: IndexedQuestion;
  lastAnsweredAt: number;
  /** Whether any answer was wrong. */
  hasError: boolean;
  isLastAnswerCorrect: boolean;
  timesAnswered: number;
}

export interface RuleHistory {
  /** From oldest to newest. */
  observations: Observation[];
  unseenQuestions: IndexedQuestion[];
}

export interface TopicHistory {
  topic: IndexedTopic;
  rules: RuleHistory[];
}

/** Groups `stats` by topic and rule. Those of questions that are not in `index` are ignored. */
export function collectHistories(index: QuestionIndex, stats: QuestionStat[]): TopicHistory[] {
  const statsByQuestionId = new Map<string, QuestionStat>();
  for (const stat of stats) statsByQuestionId.set(stat.questionId, stat);

  return index.map((topic) => {
    const rulesByGroupId = new Map<string, RuleHistory>();
    for (const question of topic.questions) {
      let rule = rulesByGroupId.get(question.groupId);
      if (!rule) {
        rule = { observations: [], unseenQuestions: [] };
        rulesByGroupId.set(question.groupId, rule);
      }
      const stat = statsByQuestionId.get(question.id);
      if (!stat || stat.lastAnsweredAt === null) {
        rule.unseenQuestions.push(question);
        continue;
      }
      rule.observations.push({
        question,
        lastAnsweredAt: stat.lastAnsweredAt,
        hasError: stat.timesWrong > 0,
        isLastAnswerCorrect: stat.lastAnswer === question.answer,
        timesAnswered: stat.timesAnswered,
      });
    }
    const rules = [...rulesByGroupId.values()];
    for (const rule of rules) rule.observations.sort((a, b) => a.lastAnsweredAt - b.lastAnsweredAt);
    return { topic, rules };
  });
}
