import * as fc from 'fast-check';

import { findStatementTerms, getFormKey, indexGlossary, selectProseTerms } from '../../domain/glossary';

function createEntry(term: string, fields = {}) {
  return {
    term,
    forms: [],
    definition: '',
    testedIn: [],
    excludedFrom: [],
    isStatementOnly: false,
    ...fields,
  };
}

const glossary = indexGlossary([
  createEntry('corsia', { forms: ['corsie'] }),
  createEntry('corsia di emergenza', { forms: ['corsia d’emergenza'] }),
  createEntry('emergenza'),
  createEntry('velocità'),
  createEntry('km/h'),
  createEntry('banchina', { testedIn: ['group'] }),
  createEntry('arresto', { excludedFrom: ['topic'] }),
  createEntry('occorre', { isStatementOnly: true }),
]);

function listMarkedTerms(text: string, isAnswered = false) {
  const statement = { id: 'code', groupId: 'group', topicId: 'topic', text };
  return findStatementTerms(statement, glossary, isAnswered).map(({ start, end, entry }) => [
    text.slice(start, end),
    entry.term,
  ]);
}

function listProseTerms(...paragraphs: string[]) {
  return [...selectProseTerms(paragraphs, glossary, ['topic']).values()].map(({ entry }) => entry.term);
}

test('a form key ignores case, accents, apostrophes and spacing', () => {
  expect(getFormKey(' Velocità  d’Urto ')).toBe('velocita d urto');
});

test.each([
  ['an inflected form', 'Due corsie.', 'corsie', 'corsia'],
  ['upper case and accents', 'La VELOCITÀ cala', 'VELOCITÀ', 'velocità'],
  ['another apostrophe', "In corsia d'emergenza", "corsia d'emergenza", 'corsia di emergenza'],
  ['a term after an elision', 'Dopo l’emergenza', 'emergenza', 'emergenza'],
  ['a term that contains a symbol', 'A 30 km/h', 'km/h', 'km/h'],
  ['only the longest form', 'La corsia di emergenza', 'corsia di emergenza', 'corsia di emergenza'],
  ['only the first occurrence', 'Corsie e corsia', 'Corsie', 'corsia'],
])('marks %s', (_name, text, markedText, term) => {
  expect(listMarkedTerms(text)).toEqual([[markedText, term]]);
});

test('does not mark part of a word', () => {
  expect(listMarkedTerms('Una semicorsia')).toEqual([]);
});

test('does not mark a shorter term inside a repeated longer one', () => {
  expect(listMarkedTerms('corsia di emergenza o corsia di emergenza')).toHaveLength(1);
});

test.each([
  [false, 0],
  [true, 1],
])(
  'a term that the statement tests is marked only after the answer: isAnswered %s',
  (isAnswered, expectedCount) => {
    expect(listMarkedTerms('La banchina', isAnswered)).toHaveLength(expectedCount);
  },
);

test('a term in another sense is not marked, even after the answer', () => {
  expect(listMarkedTerms('Un arresto', true)).toEqual([]);
});

describe('in prose', () => {
  test('a paragraph has one term, and a term is marked once', () => {
    expect(listProseTerms('corsia, velocità', 'corsia, banchina', 'corsie')).toEqual(['corsia', 'banchina']);
  });

  test('a text has at most three terms', () => {
    expect(listProseTerms('corsia', 'velocità', 'banchina', 'emergenza')).toHaveLength(3);
  });

  test('a term is not marked once it has been defined in bold', () => {
    expect(listProseTerms('La **corsia** è questa', 'Cambia corsia')).toEqual([]);
  });

  test('statement-only and excluded terms are not marked', () => {
    expect(listProseTerms('Occorre un arresto')).toEqual([]);
  });
});

describe('for any text', () => {
  const texts = fc.string({
    unit: fc.constantFrom('corsia ', 'Corsie', 'di ', 'd’', 'emergenza', 'VELOCITÀ', 'è', ' ', ', '),
    maxLength: 20,
    size: 'max',
  });

  test('each marked segment is a form of its entry', () => {
    const property = fc.property(texts, (text) => {
      for (const [markedText, term] of listMarkedTerms(text)) {
        expect(glossary.get(getFormKey(markedText))?.term).toBe(term);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
