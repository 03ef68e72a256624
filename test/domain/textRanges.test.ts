import * as fc from 'fast-check';

import { splitAtRanges } from '../../domain/textRanges';

test('a segment lists every range that covers it', () => {
  const [first, second] = [
    { start: 0, end: 2 },
    { start: 1, end: 3 },
  ];
  expect(splitAtRanges('abcd', [first, second])).toEqual([
    { text: 'a', ranges: [first] },
    { text: 'b', ranges: [first, second] },
    { text: 'c', ranges: [second] },
    { text: 'd', ranges: [] },
  ]);
});

test('the segments concatenate to the text, whatever the ranges', () => {
  const text = 'abcdefghij';
  const range = fc
    .tuple(fc.nat(text.length), fc.nat(text.length))
    .map((offsets) => ({ start: Math.min(...offsets), end: Math.max(...offsets) }));
  const property = fc.property(fc.array(range), (ranges) => {
    expect(
      splitAtRanges(text, ranges)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});
