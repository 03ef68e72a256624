import { createSeededRandom } from '../../dev/createSeededRandom';
import type { SessionOrder } from '../../domain/session';
import {
  countSessionQuestions,
  getSessionSizeOptions,
  selectStudyQuestions,
} from '../../domain/studySelection';

const candidates = Array.from({ length: 30 }, (_, index) => ({
  questionId: `Q${index}`,
  statementId: `Q${index}`,
  isSeen: index < 26,
}));
const UNSEEN_IDS = ['Q26', 'Q27', 'Q28', 'Q29'];

function selectTenQuestions(order: SessionOrder, seed = 1) {
  return selectStudyQuestions(candidates, { size: 10, order }, createSeededRandom(seed));
}

test.each([
  [1, ['all']],
  [10, ['all']],
  [11, [10, 'all']],
  [40, [10, 20, 30, 'all']],
  [41, [10, 20, 30, 40, 'all']],
])('%i available questions offer the sizes %j', (availableCount, expected) => {
  expect(getSessionSizeOptions(availableCount)).toEqual(expected);
});

test.each([
  [10, 25, 10],
  [40, 25, 25],
  ['all', 662, 662],
] as const)('size %s of %i available questions is %i', (size, availableCount, expected) => {
  expect(countSessionQuestions(size, availableCount)).toBe(expected);
});

test.each(['random', 'unseen'] as const)('order %s fills the size with distinct questions', (order) => {
  expect(new Set(selectTenQuestions(order)).size).toBe(10);
});

test.each(['random', 'unseen'] as const)('order %s depends on the random source', (order) => {
  expect(selectTenQuestions(order, 1).sort()).not.toEqual(selectTenQuestions(order, 2).sort());
});

test('only order unseen puts the unseen questions first', () => {
  expect(selectTenQuestions('unseen').slice(0, 4).sort()).toEqual(UNSEEN_IDS);
  expect(selectTenQuestions('random').slice(0, 4).sort()).not.toEqual(UNSEEN_IDS);
});
