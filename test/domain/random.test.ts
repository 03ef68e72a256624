import { createSeededRandom } from '../../dev/createSeededRandom';
import { pickRandomItem, shuffleItems } from '../../domain/random';

test.each([
  [0, 'a'],
  [0.5, 'b'],
  [0.999, 'c'],
])('pickRandomItem maps the random value %d to item %s', (value, expected) => {
  expect(pickRandomItem(['a', 'b', 'c'], () => value)).toBe(expected);
});

test('pickRandomItem returns undefined for an empty array', () => {
  expect(pickRandomItem([], () => 0)).toBeUndefined();
});

test('shuffleItems does not modify its input', () => {
  const items = [1, 2, 3, 4];
  shuffleItems(items, () => 0);
  expect(items).toEqual([1, 2, 3, 4]);
});

test('shuffleItems returns each permutation equally often', () => {
  const random = createSeededRandom(1);
  const results = Array.from({ length: 18_000 }, () => shuffleItems(['a', 'b', 'c'], random).join(''));
  for (const permutation of ['abc', 'acb', 'bac', 'bca', 'cab', 'cba']) {
    const resultCount = results.filter((result) => result === permutation).length;
    expect(Math.abs(resultCount - 3000)).toBeLessThan(200);
  }
});
