import { formatPlainText, listLessonFigureIds, parseBoldRanges, parseLesson } from '../../domain/lesson';

test.each([
  ['a heading', '## Title', { kind: 'heading', text: 'Title' }],
  ['a wrapped paragraph', 'One\ntwo', { kind: 'paragraph', text: 'One two' }],
  ['a paragraph that starts with a number', '3.500 kg', { kind: 'paragraph', text: '3.500 kg' }],
  ['a wrapped block quote', '> One\n> two', { kind: 'warning', text: 'One two' }],
  ['an unordered list', '- a - b\n  c\n- d', { kind: 'list', isOrdered: false, items: ['a - b c', 'd'] }],
  ['an ordered list', '9. a\n10. b', { kind: 'list', isOrdered: true, items: ['a', 'b'] }],
  [
    'a table',
    '| a | b |\n| --- | --: |\n| 1 | 2 |',
    { kind: 'table', header: ['a', 'b'], rows: [['1', '2']] },
  ],
  ['a figure', '![A (b)](stop)', { kind: 'figures', figures: [{ figureId: 'stop', caption: 'A (b)' }] }],
])('parses %s', (_name, markdown, expected) => {
  expect(parseLesson(markdown)).toEqual([expected]);
});

test('any number of blank lines separates two blocks', () => {
  expect(parseLesson('\n## a\n \n\nb\n').map((block) => block.kind)).toEqual(['heading', 'paragraph']);
});

test('a malformed figure line is quoted in the error', () => {
  expect(() => parseLesson('![Caption]()')).toThrow('found "![Caption]()"');
});

test('lists the figure ids of every block in order', () => {
  expect(listLessonFigureIds(parseLesson('![A](a)\n![B](b)\n\nText\n\n![C](c)'))).toEqual(['a', 'b', 'c']);
});

test.each([
  ['no separator line', '| a |\n| 1 |\n| 2 |', 'Expected a header'],
  ['an uneven row', '| a | b |\n| - | - |\n| 1 |', 'Expected 2 cells in a table row, found 1.'],
])('a table with %s is rejected', (_name, markdown, expectedMessage) => {
  expect(() => parseLesson(markdown)).toThrow(expectedMessage);
});

test('bold ranges are offsets into the text without markers', () => {
  expect(parseBoldRanges('a **b** c')).toEqual({ text: 'a b c', boldRanges: [{ start: 2, end: 3 }] });
});

test('plain text has no markup, and names the column of each table cell', () => {
  const blocks = parseLesson('## Limiti\n\n| Strada | Limite |\n| - | - |\n| Urbana | **50** |');
  expect(formatPlainText(blocks)).toBe('Limiti.\nStrada: Urbana, Limite: 50.');
});
