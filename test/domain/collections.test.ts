import { groupBy, splitIntoChunks, sumBy } from '../../domain/collections';

test.each([
  { items: [], expected: [] },
  { items: [1, 2], expected: [[1, 2]] },
  { items: [1, 2, 3], expected: [[1, 2], [3]] },
])('splitIntoChunks splits $items into chunks of at most 2', ({ items, expected }) => {
  expect(splitIntoChunks(items, 2)).toEqual(expected);
});

test('groupBy keeps keys and items in order of first appearance', () => {
  expect([...groupBy(['b2', 'a1', 'b1'], (item) => item[0])]).toEqual([
    ['b', ['b2', 'b1']],
    ['a', ['a1']],
  ]);
});

test.each([
  { items: [], expected: 0 },
  { items: ['a', 'bcd'], expected: 4 },
])('sumBy adds the lengths of $items', ({ items, expected }) => {
  expect(sumBy(items, (item) => item.length)).toBe(expected);
});
