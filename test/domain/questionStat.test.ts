import { applyAnswer, type QuestionStat } from '../../domain/questionStat';

/** Applies one answer to a false statement for each element of `grades`. */
function applyGrades(grades: boolean[]) {
  let stat: QuestionStat | null = null;
  for (const [index, isCorrect] of grades.entries()) {
    stat = applyAnswer(stat, {
      questionId: 'Q1',
      givenAnswer: !isCorrect,
      isCorrect,
      answeredAt: index,
    });
  }
  return stat;
}

test('counts all answers and wrong answers', () => {
  expect(applyGrades([false, true, false])).toMatchObject({ timesAnswered: 3, timesWrong: 2 });
});

test('keeps the last given answer and its time', () => {
  expect(applyGrades([false, true])).toMatchObject({ lastAnswer: false, lastAnsweredAt: 1 });
});

test.each([
  ['correct answers outside review start no streak', [true, true], false, 0],
  ['a wrong answer enters review', [false], true, 0],
  ['one correct answer stays in review', [false, true], true, 1],
  ['two consecutive correct answers leave review', [false, true, true], false, 2],
  ['a wrong answer resets the streak', [false, true, false], true, 0],
  ['two separate correct answers stay in review', [false, true, false, true], true, 1],
  ['a wrong answer after leaving enters review again', [false, true, true, false], true, 0],
])('%s', (_name, grades, inReview, reviewStreak) => {
  expect(applyGrades(grades)).toMatchObject({ inReview, reviewStreak });
});
