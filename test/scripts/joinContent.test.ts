import { createContentFixture, createRow, PICTURE_HASH, ROWS } from './support/contentFixture';
import { formatLawReference } from '../../scripts/content/lawReference';

async function buildTables(...extraRows) {
  return (await createContentFixture().runBuild({ rows: [...extraRows, ...ROWS] })).tables;
}

async function buildQuestion(overrides) {
  const { questions } = await buildTables(createRow({ code: '103', ...overrides }));
  return questions.find(({ id }) => id === '103');
}

test('resolves the topic, figure and correction of each row', async () => {
  const { questions } = await buildTables();
  expect(questions.slice(0, 3)).toMatchObject([
    { id: '101', topicId: '1', groupId: '1', answer: true, figureId: 'red-bar', correction: null },
    { id: '102', topicId: '1', groupId: '1', answer: false, figureId: null, correction: 'Correzione.' },
    { id: '201', topicId: '2', groupId: '201', text: 'Frase di prova 201' },
  ]);
});

test('counts the questions of each topic', async () => {
  const { topics } = await buildTables();
  expect(topics.map(({ questionCount }) => questionCount)).toEqual([2, 29]);
});

test('joins a group with its topic and law reference', async () => {
  const { questionGroups } = await buildTables();
  expect(questionGroups[0]).toEqual({
    id: '1',
    topicId: '1',
    title: 'Titolo',
    explanation: 'Spiegazione.',
    lawReference: 'Codice della strada, art. 141',
  });
});

test('normalizes a statement to NFC', async () => {
  expect((await buildQuestion({ text: 'Citta\u0300' })).text).toBe('Citt\u00e0');
});

test('links a question to the lowest code with the same text and figure', async () => {
  const question = await buildQuestion({ text: 'FRASE di prova 101', pictureHash: PICTURE_HASH });
  expect(question.duplicateOfId).toBe('101');
});

test('does not link questions that share only their text', async () => {
  expect((await buildQuestion({ text: 'Frase di prova 101' })).duplicateOfId).toBeNull();
});

test.each([
  [[], null],
  [['Reg 85'], 'Regolamento, art. 85'],
  [['Reg 85', 'CdS 141', 'CdS 126-bis'], 'Codice della strada, artt. 141, 126-bis · Regolamento, art. 85'],
])('formats the citations %j', (citations, expectedReference) => {
  expect(formatLawReference(citations)).toBe(expectedReference);
});
