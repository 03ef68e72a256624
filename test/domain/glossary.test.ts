import * as fc from 'fast-check';

import { getFormKey, indexGlossary, markGlossaryTerms } from '../../domain/glossary';

const glossary = indexGlossary([
  { term: 'corsia', forms: ['corsie'], definition: '' },
  { term: 'corsia di emergenza', forms: ['corsia d’emergenza'], definition: '' },
  { term: 'emergenza', forms: [], definition: '' },
  { term: 'velocità', forms: [], definition: '' },
  { term: 'km/h', forms: [], definition: '' },
]);

function listMarkedTerms(text: string) {
  return markGlossaryTerms(text, glossary).flatMap((segment) =>
    segment.entry ? [[segment.text, segment.entry.term]] : [],
  );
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

describe('for any text', () => {
  const texts = fc.string({
    unit: fc.constantFrom('corsia ', 'Corsie', 'di ', 'd’', 'emergenza', 'VELOCITÀ', 'è', ' ', ', '),
    maxLength: 20,
    size: 'max',
  });

  test('the segments concatenate to the text', () => {
    const property = fc.property(texts, (text) => {
      expect(
        markGlossaryTerms(text, glossary)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    });
    fc.assert(property, { seed: 1 });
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
