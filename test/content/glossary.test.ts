import { findStatementTerms, indexGlossary } from '../../domain/glossary';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { GENERATED_DIRECTORY } from '../../scripts/paths';

const { questions, questionGroups, topics, glossary } = readGeneratedContent(GENERATED_DIRECTORY).tables;
const glossaryIndex = indexGlossary(glossary);

function listTerms(code, isAnswered) {
  const question = questions.find(({ id }) => id === code);
  return findStatementTerms(question, glossaryIndex, isAnswered).map(({ entry }) => entry.term);
}

test('testedIn and excludedFrom name only existing questions, groups and topics', () => {
  const knownIds = new Set([...questions, ...questionGroups, ...topics].map(({ id }) => id));
  const listedIds = glossary.flatMap(({ testedIn, excludedFrom }) => [...testedIn, ...excludedFrom]);
  expect(listedIds.filter((id) => !knownIds.has(id))).toEqual([]);
});

test.each(['18637', '18650', '22618'])('%s withholds a definition until it is answered', (code) => {
  expect(listTerms(code, false).length).toBeLessThan(listTerms(code, true).length);
});

test.each([
  ['quadriciclo', '19671'],
  ['distanza di sicurezza', '18830'],
  ['arresto', '24295'],
  ['deviazione', '23975'],
  ['sosta', '18526'],
  ['sagoma', '24446'],
  ['raccordo', '22126'],
  ['ingombro', '22741'],
])('"%s" is not marked in %s, which uses another sense', (term, code) => {
  expect(listTerms(code, true)).not.toContain(term);
});
