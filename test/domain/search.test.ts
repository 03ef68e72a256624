import * as fc from 'fast-check';

import { foldText, highlightTerms, parseSearchTerms } from '../../domain/search';

const italianTexts = fc.string({ unit: fc.constantFrom(...'aAàÀeèÉl’\' «%_\\."°') });

function formatHighlights(text: string, query: string) {
  return highlightTerms(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test('folding keeps the length of composed Italian text', () => {
  const property = fc.property(italianTexts, (text) => {
    expect(foldText(text)).toHaveLength(text.length);
  });
  fc.assert(property, { seed: 1 });
});

test('search terms are folded, distinct and sorted longest first', () => {
  expect(parseSearchTerms("  la VELOCITÀ\tvelocita' più ")).toEqual(['velocita', 'piu', 'la']);
});

test('search terms keep punctuation inside a word but not after it', () => {
  expect(parseSearchTerms('0,5 grammi, R.C.A.')).toEqual(['grammi', 'r.c.a', '0,5']);
});

test('a query of more than 400 characters is rejected', () => {
  expect(parseSearchTerms('a'.repeat(400))).toHaveLength(1);
  expect(() => parseSearchTerms('a'.repeat(401))).toThrow('query has 401 characters');
});

test.each([
  ['the original spelling', 'È la VELOCITÀ giusta', "velocita'", 'È la [VELOCITÀ] giusta'],
  ['every occurrence', 'dosso e addosso', 'dosso', '[dosso] e ad[dosso]'],
  ['terms in any order', 'luce rossa', 'rossa luce', '[luce] [rossa]'],
  ['overlapping terms as one segment', 'autostrada', 'autos strada', '[autostrada]'],
  ['pattern characters as plain text', 'a.* ab', '.*', 'a[.*] ab'],
  ['nothing without terms', 'luce', '', 'luce'],
  ['an elided article only as a whole word', 'Lascia l’incrocio', "l'incrocio", 'Lascia [l]’[incrocio]'],
])('highlights %s', (_name, text, query, expected) => {
  expect(formatHighlights(text, query)).toBe(expected);
});

test('highlighting never changes the text', () => {
  const property = fc.property(italianTexts, italianTexts, (text, query) => {
    expect(formatHighlights(text, query).replace(/[[\]]/g, '')).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});

test('highlights exactly the match, whatever surrounds it', () => {
  const property = fc.property(italianTexts, italianTexts, (prefix, suffix) => {
    expect(formatHighlights(`${prefix}Più${suffix}`, 'piu')).toBe(`${prefix}[Più]${suffix}`);
  });
  fc.assert(property, { seed: 1 });
});
