import { splitIntoChunks } from '../../domain/collections';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { GENERATED_DIRECTORY } from '../../scripts/paths';
import { searchContent } from '../../services/search/searchContent';
import { launchTestApp, type TestApp } from '../services/support/testApp';

const { tables } = readGeneratedContent(GENERATED_DIRECTORY);
const textsById = new Map(tables.questions.map(({ id, text }) => [id, text]));
/** Every 25th statement. */
const sampledQuestions = tables.questions.filter((_, index) => index % 25 === 0);

let app: TestApp;

beforeAll(async () => {
  app = await launchTestApp(tables);
});

function runSearch(query: string) {
  return searchContent(app.context, query);
}

/** Returns the codes of the statements whose own text is not the first result of `createQuery(text)`. */
async function listMisrankedCodes(questions: typeof tables.questions, createQuery = (text: string) => text) {
  const codes: string[] = [];
  for (const { id, text } of questions) {
    const { bestGroup, questionIds } = await runSearch(createQuery(text));
    if (bestGroup !== 'questions' || textsById.get(questionIds[0] ?? '') !== text) codes.push(id);
  }
  return codes;
}

describe('a pasted statement lists its own text first', () => {
  const batches = splitIntoChunks(tables.questions, 2000).map((questions) => ({ questions }));

  test.each(batches)('in batch $# of the whole list', async ({ questions }) => {
    expect(await listMisrankedCodes(questions)).toEqual([]);
  });

  test.each<[string, (text: string) => string]>([
    ['a figure number', (text) => `${text} (505)`],
    ['an extra word at the end', (text) => `${text} falso`],
    ['an extra word inside', (text) => text.replace(' ', ' davvero ')],
    ['a wrong word', (text) => text.replace(/\S+/, 'Qualche')],
  ])('with %s', async (_name, createQuery) => {
    expect(await listMisrankedCodes(sampledQuestions, createQuery)).toEqual([]);
  });
});

test.each([
  ['carregiata', 'carreggiata'],
  ['precendenza', 'precedenza'],
  ['accellerazione', 'accelerazione'],
  ['sotp', 'stop'],
  ['velocta', 'velocità'],
  ['carregi', 'carreggiata'],
  ['pasagio a livelo', 'passaggio a livello'],
])('%j is corrected to %j', async (query, intendedQuery) => {
  expect(await runSearch(query)).toEqual({ ...(await runSearch(intendedQuery)), isCorrected: true });
});

test.each([
  ['rotatorie', 'rotatoria'],
  ['divieti di sosta', 'divieto di sosta'],
  ['pneumatico', 'pneumatici'],
  ['semafori', 'semaforo'],
  ['cantieri', 'cantiere'],
  ['caschi', 'casco'],
  ['50km/h', '50 km/h'],
  ['3.5 t', '3,5 tonnellate'],
  ['125 cc', '125 cm3'],
  ['3500 kg', '3.500 chilogrammi'],
  ['ABS', 'A.B.S.'],
  ['ZTL', 'zona a traffico limitato'],
  ['air-bag', 'airbag'],
  ['rc auto', 'R.C.A.'],
  ['"distanza di sicurezza"', 'distanza di sicurezza'],
  ['passaggio a liv', 'passaggio a livello'],
])('%j finds the same questions as %j', async (query, otherSpelling) => {
  const { questionIds } = await runSearch(otherSpelling);
  expect(questionIds).not.toEqual([]);
  expect(await runSearch(query)).toMatchObject({ questionIds, isCorrected: false });
});

test('"24 anni" finds the statements with that age, and no code that contains 24', async () => {
  const expectedIds = tables.questions.filter(({ text }) => text.includes('24 anni')).map(({ id }) => id);
  expect(new Set((await runSearch('24 anni')).questionIds)).toEqual(new Set(expectedIds));
});

test.each([
  ['revisione 20.000 km', '20000'],
  ['multa 25000 euro', '25000'],
])('%j is no question code', async (query, code) => {
  expect((await runSearch(query)).questionIds).not.toContain(code);
});

test.each(['18315', 'Domanda 18315', 'n.18315'])('%j finds that question', async (query) => {
  expect(await runSearch(query)).toMatchObject({ bestGroup: 'questions', questionIds: ['18315'] });
});

test.each([
  ['stop', 'stop'],
  ['segnale di stop', 'stop'],
  ['rotonda', 'mandatory-roundabout'],
  ['divieto di accesso', 'no-entry'],
  ['divieto d’accesso', 'no-entry'],
  ['limite di velocità', 'speed-limit-80'],
  ['lavori in corso', 'road-works'],
  ['dare la precedenza', 'give-way'],
  ['divieto di sor', 'no-overtaking'],
])('%j shows the sign %j first', async (query, figureId) => {
  const { bestGroup, figures } = await runSearch(query);
  expect([bestGroup, figures[0]?.id]).toEqual(['figures', figureId]);
});

test('every alias shows its sign first', async () => {
  const misrankedAliases: string[] = [];
  for (const { id, aliases } of tables.figures) {
    for (const alias of aliases) {
      const { bestGroup, figures } = await runSearch(alias);
      if (bestGroup !== 'figures' || figures[0]?.id !== id) misrankedAliases.push(alias);
    }
  }
  expect(misrankedAliases).toEqual([]);
});

test.each([
  ['limiti neopatentati', /Neopatentati/],
  ['quanti punti', /patente a punti/],
  ['tasso alcolemico', /Alcol e guida/],
  ['quanto dura la patente', /dura la patente/],
  ['chi ha la precedenza in rotonda', /rotatorie/i],
  ['quando si usano gli abbaglianti', /abbaglianti/i],
  ['a che distanza si mette il triangolo', /triangolo/],
])('%j shows the theory %s first', async (query, titlePattern) => {
  const { bestGroup, theoryEntries } = await runSearch(query);
  expect([bestGroup, theoryEntries[0]?.title]).toEqual(['theory', expect.stringMatching(titlePattern)]);
});
