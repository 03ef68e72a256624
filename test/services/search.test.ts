import { createSyntheticTables, replaceTexts } from './support/syntheticTables';
import { launchTestApp, restartApp, type TestApp } from './support/testApp';
import type { Figure } from '../../domain/content';
import { searchContent } from '../../services/contentService';

/** 100 distinct words, 400 characters. */
const LONG_TEXT = `${Array.from({ length: 100 }, (_, index) => 700 + index).join(' ')}.`;

let app: TestApp;

beforeAll(async () => {
  const tables = replaceTexts(createSyntheticTables(), {
    A1: 'Con la nebbia riduci la velocità',
    A2: "VELOCITA' bassa vicino all'incrocio",
    A3: 'Guarda bene all’incrocio',
    A4: 'Una salita del 10%',
    A6: 'La scritta "ALT"',
    A7: 'La scritta «ALT»',
    B1: 'Non stare addosso a chi precede',
    B2: 'Rallenta sul dosso',
    B3: LONG_TEXT,
    B4: 'Al via della grande sfilata i tre carri partono così: R, A, C',
    B5: 'Al via della grande sfilata i tre carri partono così: R, C, A',
    B6: 'Un furgone da 3,5 tonnellate a 50 km/h',
    B7: 'Un furgone da 13,5 tonnellate a 150 km/h',
    B8: 'Il cantiere dopo la rotatoria',
    B9: 'Un cono arancione',
  });
  const figures = tables.figures.flatMap((figure): Figure[] =>
    figure.id === 'hump'
      ? [
          { ...figure, aliases: ['gobba'] },
          { ...figure, id: 'hump-diagram', family: 'diagrams' },
        ]
      : [figure],
  );
  const lessonSections = tables.lessonSections.map((section) =>
    section.id === 'B-2' ? { ...section, title: 'Guidare nella nebbia' } : section,
  );
  const questionGroups = tables.questionGroups.map((group) =>
    group.id === 'group-A0' ? { ...group, explanation: 'Rallenta se c’è **nebbia**.' } : group,
  );
  app = await launchTestApp({ ...tables, figures, lessonSections, questionGroups });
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
    expect((await findQuestionIds(query)).sort()).toEqual(['A2', 'A3']);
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
  ['_', []],
  ['"', []],
  ['“alt”', ['A6', 'A7']],
  ['\\', []],
  ['.*', []],
  ['neb%ia', []],
  ['neb_ia', []],
  ['__proto__ constructor', []],
  ['?', []],
  ["zzz' or ''='", []],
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

test.each([
  ['as it is', 'Al via della grande sfilata i tre carri partono così: R, C, A'],
  ['with a figure number', 'Al via della grande sfilata i tre carri partono così: R, C, A (505)'],
  ['with an extra word', 'Al via della grande sfilata i tre carri partono sempre così: R, C, A'],
  ['with a wrong word', 'Al via della grande sfilata i tre furgoni partono così: R, C, A'],
  ['without a word', 'Al via della grande sfilata i carri partono così: R, C, A'],
])('a statement pasted %s precedes one with the same words', async (_name, query) => {
  expect(await searchContent(app.context, query)).toMatchObject({
    bestGroup: 'questions',
    questionIds: ['B5', 'B4'],
  });
});

test('the start of a statement finds it', async () => {
  expect(await searchContent(app.context, 'Un furgone da 3,5 tonnellate')).toMatchObject({
    bestGroup: 'questions',
    questionIds: ['B6'],
  });
});

test('the theory of a pasted statement is its rule', async () => {
  const { theoryEntries } = await searchContent(app.context, 'Non stare addosso a chi precede');
  expect(theoryEntries).toMatchObject([{ kind: 'rule', id: 'group-B0' }]);
});

test.each([
  ['nebia', 'nebbia', ['A1']],
  ['dosos', 'dosso', ['B2']],
  ['velocta BASSA', 'velocità BASSA', ['A2']],
  ['arranci', 'arancione', ['B9']],
])('%j is corrected to %j', async (typedQuery, query, questionIds) => {
  expect(await searchContent(app.context, typedQuery)).toMatchObject({
    query,
    isCorrected: true,
    questionIds,
  });
});

test.each([
  ['a plural', 'cantieri'],
  ['a synonym', 'rotonde'],
  ['an unfinished word', 'rotat'],
  ['an unfinished word of one letter', 'cantiere r'],
])('%s matches without a correction', async (_name, query) => {
  expect(await searchContent(app.context, query)).toMatchObject({ isCorrected: false, questionIds: ['B8'] });
});

test('the terms to highlight include the other inflections', async () => {
  expect((await searchContent(app.context, 'cantieri')).terms).toEqual(['cantiere']);
});

test.each([
  ['dosso', ['B2']],
  ['coni', ['B9']],
  ['50km/h', ['B6']],
  ['3.5 t', ['B6']],
])('%j matches only whole words and numbers', async (query, expectedIds) => {
  expect(await findQuestionIds(query)).toEqual(expectedIds);
});

test('a match in a title precedes a match in a body', async () => {
  expect(await searchContent(app.context, 'nebbia')).toMatchObject({
    bestGroup: 'theory',
    theoryEntries: [
      { kind: 'section', id: 'B-2', title: 'Guidare nella nebbia', topicId: 'B', topicTitle: 'Topic B' },
      { kind: 'rule', id: 'group-A0' },
    ],
  });
});

test.each(['dosso', 'gobba', 'il segnale di dosso'])('%j finds the sign and no diagram', async (query) => {
  expect(await searchContent(app.context, query)).toMatchObject({
    bestGroup: 'figures',
    figures: [{ id: 'hump' }],
  });
});

test('only the first search after a launch reads the corpus', async () => {
  const restartedApp = await launchTestApp();
  let readCount = 0;
  restartedApp.setInterceptor((sql) => {
    if (sql.includes('search_corpus')) readCount += 1;
  });
  await restartApp(restartedApp);
  expect(readCount).toBe(0);
  await searchContent(restartedApp.context, 'dosso');
  await searchContent(restartedApp.context, 'corsia');
  expect(readCount).toBe(1);
});

test.each(['C43', 'c43', 'Domanda C43'])('%j finds the question with that code', async (query) => {
  expect(await findQuestionIds(query)).toEqual(['C43']);
});

test('finds a figure by name', async () => {
  expect((await searchContent(app.context, "VELOCITA' limite")).figures).toMatchObject([{ id: 'limit' }]);
});

test.each(['corsia', 'CORSIE'])('%j finds the glossary entry', async (query) => {
  expect((await searchContent(app.context, query)).glossaryEntries).toEqual(app.tables.glossary);
});
