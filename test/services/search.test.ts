import { createSyntheticTables, replaceTexts } from './support/syntheticTables';
import { launchTestApp, type TestApp } from './support/testApp';
import { searchContent } from '../../services/contentService';

/** 100 distinct words, 400 characters. */
const LONG_TEXT = `${Array.from({ length: 100 }, (_, index) => 700 + index).join(' ')}.`;

let app: TestApp;

beforeAll(async () => {
  app = await launchTestApp(
    replaceTexts(createSyntheticTables(), {
      A1: 'Con la nebbia riduci la velocità',
      A2: "VELOCITA' bassa vicino all'incrocio",
      A3: 'Guarda bene all’incrocio',
      A4: 'Una salita del 10%',
      A5: 'Il nome_file',
      A6: 'La scritta "ALT"',
      A7: 'La scritta «ALT»',
      A8: 'Destra\\sinistra',
      B1: 'Non stare addosso a chi precede',
      B2: 'Rallenta sul dosso',
      B3: LONG_TEXT,
    }),
  );
});

async function findQuestionIds(query: string) {
  return (await searchContent(app.context, query)).questionIds;
}

test.each([
  'velocita',
  'VELOCITÀ',
  "velocita'",
  'velocita’',
  'velocita\u0300',
  'velocitá',
  '  velocità ',
  'veloc',
])('%j finds every spelling of "velocità"', async (query) => {
  expect(await findQuestionIds(query)).toEqual(['A1', 'A2']);
});

test.each(["all'incrocio", 'all’incrocio', 'all‘incrocio', "all' incrocio"])(
  '%j finds straight and curly apostrophes',
  async (query) => {
    expect(await findQuestionIds(query)).toEqual(['A2', 'A3']);
  },
);

test.each([
  'nebbia velocità',
  'velocità nebbia',
  'nebbia   velocità',
  'nebbia\n\tvelocità',
  'nebbia\u00a0velocità',
])('%j requires both words, in any order and spacing', async (query) => {
  expect(await findQuestionIds(query)).toEqual(['A1']);
});

test.each([
  ['%', ['A4']],
  ['_', ['A5']],
  ['"', ['A6', 'A7']],
  ['“alt”', ['A6', 'A7']],
  ['\\', ['A8']],
  ['\\%', []],
  ['neb%ia', []],
  ['neb_ia', []],
  ['neb*', []],
  ['?', []],
  ["nebbia' or '1'='1", []],
  ['🚗', []],
])('%j is plain text', async (query, expectedIds) => {
  expect(await findQuestionIds(query)).toEqual(expectedIds);
});

test.each(['', '   ', "'", '\u0300', 'inesistente'])('%j has no results', async (query) => {
  expect(await searchContent(app.context, query)).toMatchObject({
    questionIds: [],
    figures: [],
    glossaryEntries: [],
  });
});

test.each(['velocità,', "velocita',", 'velocità. ', 'velocità?'])(
  '%j ignores the punctuation after the word',
  async (query) => {
    expect(await findQuestionIds(query)).toEqual(['A1', 'A2']);
  },
);

test('a pasted statement of 400 characters finds its question', async () => {
  expect(LONG_TEXT).toHaveLength(400);
  expect(await findQuestionIds(LONG_TEXT)).toEqual(['B3']);
});

test('the last word of a long query still filters', async () => {
  expect(await findQuestionIds(LONG_TEXT.replace('799.', 'zz'))).toEqual([]);
});

test('a query of 200 distinct words, the most that 400 characters hold, runs', async () => {
  const query = Array.from({ length: 200 }, (_, index) => `${String.fromCharCode(0x4e00 + index)} `).join('');
  const { terms, questionIds } = await searchContent(app.context, query);
  expect(terms).toHaveLength(200);
  expect(questionIds).toEqual([]);
});

test('a match at the start of a word ranks first', async () => {
  expect(await findQuestionIds('dosso')).toEqual(['B2', 'B1']);
});

test.each(['C43', 'c43'])('%j finds the question with that code', async (query) => {
  expect(await findQuestionIds(query)).toEqual(['C43']);
});

test('finds a figure by name', async () => {
  expect((await searchContent(app.context, "VELOCITA' limite")).figures).toMatchObject([{ id: 'limit' }]);
});

test.each(['corsia', 'CORSIE'])('%j finds the glossary entry', async (query) => {
  expect((await searchContent(app.context, query)).glossaryEntries).toEqual(app.tables.glossary);
});
