import { getReadinessDots, scoreExam } from '../../domain/exam';

function scoreAnswers(givenAnswers: (boolean | null)[], correctAnswer: boolean) {
  const items = givenAnswers.map((givenAnswer, position) => ({
    position,
    questionId: `Q${position}`,
    givenAnswer,
    isCorrect: null,
  }));
  return scoreExam(items, new Map(items.map(({ questionId }) => [questionId, correctAnswer])));
}

test.each([
  { wrongCount: 0, blankCount: 0, errorCount: 0, passed: true },
  { wrongCount: 3, blankCount: 0, errorCount: 3, passed: true },
  { wrongCount: 0, blankCount: 3, errorCount: 3, passed: true },
  { wrongCount: 4, blankCount: 0, errorCount: 4, passed: false },
  { wrongCount: 2, blankCount: 2, errorCount: 4, passed: false },
  { wrongCount: 0, blankCount: 30, errorCount: 30, passed: false },
])(
  '$wrongCount wrong and $blankCount blank answers give passed = $passed',
  ({ wrongCount, blankCount, ...score }) => {
    const givenAnswers = Array(30)
      .fill(true)
      .fill(false, 0, wrongCount)
      .fill(null, 30 - blankCount);
    expect(scoreAnswers(givenAnswers, true)).toMatchObject(score);
  },
);

test('a blank answer to a false statement stays ungraded', () => {
  const { gradedItems } = scoreAnswers([false, true, null], false);
  expect(gradedItems.map((item) => item.isCorrect)).toEqual([true, false, null]);
});

test('readiness dots run from oldest to newest, padded to five', () => {
  expect(getReadinessDots([true, false])).toEqual(['failed', 'passed', 'empty', 'empty', 'empty']);
});

test('readiness dots omit verdicts older than the last five', () => {
  expect(getReadinessDots([true, true, true, true, true, false])).toEqual(Array(5).fill('passed'));
});
