import {
  createContentFixture,
  createRow,
  EXTRA_ROW_FILES,
  PICTURE_HASH,
  ROWS,
} from './support/contentFixture';
import { formatLawReference } from '../../scripts/content/lawReference';

async function buildTables() {
  return (await createContentFixture().runBuild()).tables;
}

async function buildQuestion(overrides) {
  const rows = [createRow({ code: '103', ...overrides }), ...ROWS];
  const { tables } = await createContentFixture(EXTRA_ROW_FILES).runBuild({ rows });
  return tables.questions.find(({ id }) => id === '103');
}

test('resolves the topic, figure and explanation of each row', async () => {
  const { questions } = await buildTables();
  expect(questions.slice(0, 3)).toMatchObject([
    {
      id: '101',
      topicId: '1',
      groupId: '1',
      answer: true,
      figureId: 'red-bar',
      explanation: 'Motivo.',
      keyPhrase: null,
    },
    { id: '102', topicId: '1', groupId: '1', answer: false, figureId: null, keyPhrase: 'prova 102' },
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

test('splits a lesson into sections with their groups', async () => {
  const { lessonSections } = await buildTables();
  expect(lessonSections.at(-1)).toEqual({
    id: '2-3',
    topicId: '2',
    title: 'Titolo',
    body: 'Testo.',
    groupIds: ['225', '226', '227', '228', '229'],
  });
});

test('takes the key points from the end of a lesson', async () => {
  expect((await buildTables()).topics[0].keyPoints).toBe('- Punto.');
});

test('gives a guide as many true statements as false ones', async () => {
  expect((await buildTables()).guides[0].questionIds).toEqual(['101', '102']);
});

test('normalizes a statement to NFC', async () => {
  expect((await buildQuestion({ text: 'Citta\u0300' })).text).toBe('Citt\u00e0');
});

test('links a question to the lowest code with the same words and figure', async () => {
  const question = await buildQuestion({ text: 'FRASE, di prova 101', pictureHash: PICTURE_HASH });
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
