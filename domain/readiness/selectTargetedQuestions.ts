import { computeTopicCounts, getRuleRecord, type RuleRecords } from '../learnerState';
import type { QuestionIndex } from '../questionIndex';
import { shuffleItems } from '../random';
import { isRetestDue } from '../ruleProgress';
import { selectRuleQuestions, type SelectionOptions } from '../ruleSelection';
import { getTopicLevel, rankTopics } from '../topicProgress';

const MISSED_RULE_QUOTA = 7;
const WEAKEST_TOPIC_QUOTA = 4;
/** Each correct answer multiplies a rule's priority by this: those in a row, or those net of errors. */
const PRIORITY_FACTOR = 0.65;

/** Returns the shuffled ids of up to `count` distinct statements, each of a different rule if there are enough. */
export function selectTargetedQuestions(
  index: QuestionIndex,
  records: RuleRecords,
  { count, now, random }: SelectionOptions,
): string[] {
  const candidates = index
    .flatMap(({ id: topicId, questionsPerExam, questions, rules }) =>
      rules.map((rule) => {
        const { progress } = getRuleRecord(records, rule.groupId);
        const examFrequency = (questionsPerExam * rule.questions.length) / questions.length;
        const netCorrectCount = progress.answerCount - 2 * progress.wrongCount;
        const priority = examFrequency * PRIORITY_FACTOR ** Math.max(netCorrectCount, progress.correctStreak);
        return { rule, topicId, progress, priority, tieBreaker: random() };
      }),
    )
    .sort((a, b) => b.priority - a.priority || a.tieBreaker - b.tieBreaker);
  const topics = index.map((topic) => computeTopicCounts(topic, records));

  const missed = candidates.filter(({ progress }) => progress.state === 'retestPending');
  const urgent = missed.filter(({ progress }) => progress.isLastAnswerWrong || isRetestDue(progress, now));
  const weakestTopic = rankTopics(topics).find((topic) => getTopicLevel(topic) === 'weak');
  const unratedTopics = shuffleItems(topics, random)
    .filter((topic) => ['unanswered', 'undetermined'].includes(getTopicLevel(topic)))
    .sort((a, b) => a.answerCount - b.answerCount);

  const ordered = [
    ...[...new Set([...urgent, ...missed])].slice(0, MISSED_RULE_QUOTA),
    ...candidates
      .filter(({ topicId, progress }) => topicId === weakestTopic?.id && progress.state !== 'learned')
      .slice(0, WEAKEST_TOPIC_QUOTA),
    ...unratedTopics.flatMap(({ id }) => candidates.find(({ topicId }) => topicId === id) ?? []),
    ...candidates,
  ];
  return selectRuleQuestions([...new Set(ordered.map(({ rule }) => rule))], records, { count, random });
}
