import { listLessonFigureIds, parseBoldSpans, parseLesson } from '../../domain/lesson';

test.each([
  ['a heading', '## Title', { kind: 'heading', text: 'Title' }],
  ['a wrapped paragraph', 'One\ntwo', { kind: 'paragraph', text: 'One two' }],
  ['a paragraph that starts with a number', '3.500 kg', { kind: 'paragraph', text: '3.500 kg' }],
  ['a wrapped block quote', '> One\n> two', { kind: 'trap', text: 'One two' }],
  ['an unordered list', '- a - b\n  c\n- d', { kind: 'list', isOrdered: false, items: ['a - b c', 'd'] }],
  ['an ordered list', '9. a\n10. b', { kind: 'list', isOrdered: true, items: ['a', 'b'] }],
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

test('splits a text at its bold markers', () => {
  expect(parseBoldSpans('a **b** c')).toEqual([
    { text: 'a ', isBold: false },
    { text: 'b', isBold: true },
    { text: ' c', isBold: false },
  ]);
});
