import * as fc from 'fast-check';

import { highlightTerms, listWords, normalizeQuery, tokenizeText } from '../../domain/search';
import { foldText } from '../../domain/text';

const italianTexts = fc.string({ unit: fc.constantFrom(...'aAàÀeèÉl’\' «%_\\."°') });

function formatHighlights(text: string, query: string) {
  return highlightTerms(text, listWords(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test('folding keeps the length of composed Italian text', () => {
  const property = fc.property(italianTexts, (text) => {
    expect(foldText(text)).toHaveLength(text.length);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ["  la VELOCITÀ\tvelocita' ", 'la velocita velocita'],
  ['«l’incrocio», "ALT"?', 'l incrocio alt'],
  ['50km/h, 50 kmh, 50 chilometri all’ora', '50 kmh 50 kmh 50 kmh'],
  ['3.5 t, 3,5t, 3,50 tonnellate', '3.5 tonnellate 3.5 tonnellate 3.5 tonnellate'],
  ['3.500 kg', '3500 chilogrammi'],
  ['125cc 125 cm³ 125 cm3', '125 cm3 125 cm3 125 cm3'],
  ['incrocio a T', 'incrocio a t'],
  ['patente A1', 'patente a1'],
  ['A.B.S. e R.C.A', 'abs e rca'],
  ['air-bag, air bag', 'airbag airbag'],
  ['ZTL', 'zona a traffico limitato'],
  ['constructor', 'constructor'],
])('%j has the words %j', (text, expected) => {
  expect(listWords(text)).toEqual(expected.split(' '));
  expect(tokenizeText(text).map(({ word }) => word)).toEqual(expected.split(' '));
});

test.each(['Luce rossa (505)', 'Luce rossa (fig. 505).', ' Luce\n rossa (Figura 12) '])(
  '%j loses its figure number',
  (query) => {
    expect(normalizeQuery(query)).toBe('Luce rossa');
  },
);

test('a query of more than 400 characters is rejected', () => {
  expect(normalizeQuery('a'.repeat(400))).toHaveLength(400);
  expect(() => normalizeQuery('a'.repeat(401))).toThrow('query has 401 characters');
});

test.each([
  ['the original spelling', 'È la VELOCITÀ giusta', "velocita'", 'È la [VELOCITÀ] giusta'],
  ['whole words only', 'dosso e addosso', 'dosso', '[dosso] e addosso'],
  ['terms in any order', 'luce rossa', 'rossa luce', '[luce] [rossa]'],
  ['whole numbers only', '150 o 50 km/h', '50kmh', '150 o [50] [km/h]'],
  ['another spelling', 'L’A.B.S. e l’air-bag', 'abs airbag', 'L’[A.B.S]. e l’[air-bag]'],
  ['an abbreviation once', 'La ZTL', 'traffico limitato', 'La [ZTL]'],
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
    expect(formatHighlights(`${prefix} Più ${suffix}`, 'piu')).toBe(`${prefix} [Più] ${suffix}`);
  });
  fc.assert(property, { seed: 1 });
});
