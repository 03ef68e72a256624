import { getAccuracyPercent, getTopicLevel, rankTopics, sumProgress } from '../../domain/topicProgress';

function createTopic(number: number, answerCount: number, wrongCount: number) {
  const counts = { questionCount: 10, seenCount: 3, answerCount, wrongCount, reviewCount: 1 };
  return { id: String(number), number, title: '', thumbnailAssetName: '', ...counts };
}

test.each([
  [0, 0, null],
  [5, 5, 0],
  [1000, 101, 89],
  [100, 71, 29],
  [7, 0, 100],
])('%i answers with %i wrong have accuracy %s', (answerCount, wrongCount, expected) => {
  expect(getAccuracyPercent({ answerCount, wrongCount })).toBe(expected);
});

test.each([
  [0, 0, 'unanswered'],
  [9, 9, 'undetermined'],
  [9, 0, 'undetermined'],
  [10, 2, 'weak'],
  [1000, 101, 'weak'],
  [10, 1, 'strong'],
])('%i answers with %i wrong have level %s', (answerCount, wrongCount, expected) => {
  expect(getTopicLevel({ answerCount, wrongCount })).toBe(expected);
});

test.each([
  ['by unrounded accuracy', createTopic(2, 1000, 109), createTopic(1, 2000, 202)],
  ['by descending wrong count at equal accuracy', createTopic(2, 30, 3), createTopic(1, 10, 1)],
  ['by number at equal counts', createTopic(2, 10, 1), createTopic(10, 10, 1)],
  ['an unanswered topic after one without errors', createTopic(2, 5, 0), createTopic(1, 0, 0)],
])('ranks %s', (_name, firstTopic, secondTopic) => {
  expect(rankTopics([secondTopic, firstTopic])).toEqual([firstTopic, secondTopic]);
});

test('sums each count over the topics', () => {
  expect(sumProgress([createTopic(1, 4, 1), createTopic(2, 5, 3)])).toEqual({
    questionCount: 20,
    seenCount: 6,
    answerCount: 9,
    wrongCount: 4,
    reviewCount: 2,
  });
});
