import { listRiskTopics } from '../../domain/riskTopics';

function createTopic(number: number, answerCount: number, wrongCount = 0, missedRuleCount = 0) {
  return { id: String(number), number, answerCount, wrongCount, missedRuleCount };
}

test.each([
  ['80% of 10 answers', 'weakAccuracy', createTopic(1, 10, 2, 2)],
  ['95% with a missed rule', 'missedRules', createTopic(1, 20, 1, 1)],
  ['100% of 9 answers', 'fewAnswers', createTopic(1, 9)],
  ['95% with every error retested', undefined, createTopic(1, 20, 1)],
  ['100% of 10 answers', undefined, createTopic(1, 10)],
])('a topic at %s has reason %s', (_name, expectedReason, topic) => {
  expect(listRiskTopics([topic])[0]?.reason).toBe(expectedReason);
});

test('lists three topics: the weak ones from the weakest, then those with missed rules', () => {
  const topics = [createTopic(1, 0), createTopic(2, 2, 2, 2), createTopic(3, 10, 2), createTopic(4, 10, 5)];
  expect(listRiskTopics(topics).map(({ id }) => id)).toEqual(['4', '3', '2']);
});

test('lists topics with few answers from the fewest', () => {
  const topics = [createTopic(1, 5), createTopic(2, 0), createTopic(3, 1)];
  expect(listRiskTopics(topics).map(({ id }) => id)).toEqual(['2', '3', '1']);
});
