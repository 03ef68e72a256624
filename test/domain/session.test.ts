import {
  createSession,
  findNextBlankPosition,
  isGradeOutdated,
  isMissed,
  replaceItem,
} from '../../domain/session';

const session = createSession({ id: 'S1', mode: 'topic', startedAt: 1 }, ['Q1', 'Q2']);
const [firstItem, secondItem] = session.items;

test('a new session is active with one blank item per question', () => {
  expect(session).toMatchObject({ state: 'active', size: 2, endedAt: null, errorCount: null, passed: null });
  expect(secondItem).toEqual({ position: 1, questionId: 'Q2', givenAnswer: null, isCorrect: null });
});

test.each([
  ['skips answered items', [null, true, false, null], 1, 3],
  ['wraps around', [true, null, null, true], 3, 1],
  ['is null when all items are answered', [true, false], 0, null],
  ['is null when only the current item is blank', [true, null], 1, null],
])('the next blank position %s', (_name, givenAnswers, currentPosition, expected) => {
  const items = givenAnswers.map((givenAnswer, position) => ({ ...firstItem, position, givenAnswer }));
  expect(findNextBlankPosition(items, currentPosition)).toBe(expected);
});

test.each([
  [true, false],
  [false, true],
  [null, true],
])('isCorrect = %s gives isMissed = %s', (isCorrect, expected) => {
  expect(isMissed({ ...firstItem, isCorrect })).toBe(expected);
});

test('replaceItem replaces one position in a copy of the session', () => {
  const replacement = { ...secondItem, givenAnswer: true };
  expect(replaceItem(session, replacement).items).toEqual([firstItem, replacement]);
  expect(session.items[1].givenAnswer).toBeNull();
});

test.each([
  { isCorrect: true, currentAnswer: true, expected: false },
  { isCorrect: true, currentAnswer: false, expected: true },
  { isCorrect: false, currentAnswer: true, expected: true },
  { isCorrect: false, currentAnswer: false, expected: false },
  { isCorrect: null, currentAnswer: true, expected: false },
])('Vero graded $isCorrect against currentAnswer $currentAnswer is outdated: $expected', (row) => {
  const item = { ...firstItem, givenAnswer: true, isCorrect: row.isCorrect };
  expect(isGradeOutdated(item, row.currentAnswer)).toBe(row.expected);
});
