import { captureContentError } from './support/captureContentError';
import { createJpeg, createListPdf } from './support/createListPdf';
import { parseQuestionList } from '../../scripts/question-list/parseQuestionList';
import { readPdfElements } from '../../scripts/question-list/readPdfElements';

const HEADING = { heading: ['Quesito n° 7 - Cartelli stradali'] };
const ROW = { code: '101', lines: ['La prova è riuscita'], answer: 'VERO' };

async function parsePages(...pages) {
  return parseQuestionList(await createListPdf(...pages));
}

async function parseStatement(...lines) {
  const { rows } = await parsePages([HEADING, { ...ROW, lines }]);
  return rows[0].text;
}

describe('tables', () => {
  test('reads the code, group, topic, statement and answer of each row', async () => {
    const { rows } = await parsePages([
      HEADING,
      ROW,
      { code: '102', lines: ['Il cielo è verde'], answer: 'FALSO' },
    ]);
    const group = { groupId: '7', topicHeading: 'Cartelli stradali', pictureHash: null };
    expect(rows).toEqual([
      { ...group, code: '101', text: 'La prova è riuscita', answer: true },
      { ...group, code: '102', text: 'Il cielo è verde', answer: false },
    ]);
  });

  test('starts a group at each heading', async () => {
    const { rows } = await parsePages([
      HEADING,
      ROW,
      { heading: ['Quesito n° 3 - Regole'] },
      { ...ROW, code: '102' },
    ]);
    expect(rows).toMatchObject([
      { groupId: '7', text: 'La prova è riuscita' },
      { groupId: '3', topicHeading: 'Regole' },
    ]);
  });

  test('joins a wrapped heading', async () => {
    const { rows } = await parsePages([{ heading: ['Quesito n° 7 - Cartelli, strisce', 'e semafori'] }, ROW]);
    expect(rows[0].topicHeading).toBe('Cartelli, strisce e semafori');
  });

  test('continues a table on the next page without its header', async () => {
    const { rows } = await parsePages([HEADING, ROW], [{ ...ROW, code: '102' }]);
    expect(rows).toMatchObject([
      { code: '101', groupId: '7' },
      { code: '102', groupId: '7' },
    ]);
  });
});

describe('statements', () => {
  test('joins wrapped lines with a space', async () => {
    expect(await parseStatement('Questa frase', 'occupa ben', 'tre righe')).toBe(
      'Questa frase occupa ben tre righe',
    );
  });

  test('joins a word wrapped at its hyphen without a space', async () => {
    expect(await parseStatement('Il vento soffia da nord-', 'est')).toBe('Il vento soffia da nord-est');
  });

  test('preserves typographic and straight apostrophes', async () => {
    expect(await parseStatement("L’auto è all'ombra")).toBe("L’auto è all'ombra");
  });

  test('preserves a last word that ends like an answer', async () => {
    expect(await parseStatement('Piove DAVVERO')).toBe('Piove DAVVERO');
  });

  test('separates the answer from a line that fills its cell', async () => {
    const line = 'Questa lunga frase di prova riempie tutta la cella fino al bordo della risposta';
    const pdf = await createListPdf([HEADING, { ...ROW, lines: [line], answer: 'FALSO' }]);
    const mergedElement = expect.objectContaining({ text: expect.stringMatching(/^Questa.*FALSO$/) });
    expect(await readPdfElements(pdf)).toContainEqual(mergedElement);

    expect((await parseQuestionList(pdf)).rows).toMatchObject([{ text: line, answer: false }]);
  });
});

describe('pictures', () => {
  test('assigns each picture to its row, not to its group', async () => {
    const pictures = [await createJpeg('red'), null, await createJpeg('blue')];
    const blocks = pictures.map((picture, index) => ({ ...ROW, code: `10${index}`, picture }));
    const { rows, picturesByHash } = await parsePages([HEADING, ...blocks]);
    expect(
      rows.map(({ pictureHash }) => pictureHash && Buffer.from(picturesByHash.get(pictureHash))),
    ).toEqual(pictures);
  });

  test('gives identical JPEG streams one hash', async () => {
    const picture = await createJpeg('red');
    const { rows, picturesByHash } = await parsePages(
      [HEADING, { ...ROW, picture }],
      [{ ...ROW, code: '102', picture }],
    );
    expect(rows[1].pictureHash).toBe(rows[0].pictureHash);
    expect(picturesByHash.size).toBe(1);
  });

  test('ignores the logo and the title of page 1', async () => {
    const { rows, picturesByHash } = await parsePages([{ logo: await createJpeg('green') }, HEADING, ROW]);
    expect(rows).toMatchObject([{ text: 'La prova è riuscita', pictureHash: null }]);
    expect(picturesByHash.size).toBe(0);
  });
});

describe('input faults', () => {
  test.each([
    ['a row without an answer', [HEADING, { ...ROW, answer: '' }], 'Question 101 has no answer'],
    ['an unknown answer', [HEADING, { ...ROW, answer: 'FORSE' }], 'expected VERO or FALSO, found "FORSE"'],
    ['a row without a statement', [HEADING, { ...ROW, lines: [] }], 'Question 101 has no statement'],
    ['a row before the first heading', [ROW], 'Question 101 has no group heading'],
    ['a PDF without rows', [HEADING], 'no question table'],
  ])('rejects %s', async (_title, blocks, expectedMessage) => {
    expect(await captureContentError(() => parsePages(blocks))).toContain(expectedMessage);
  });

  test('rejects an image outside the picture column of a table', async () => {
    const blocks = [HEADING, ROW, { logo: await createJpeg('green') }];
    expect(await captureContentError(() => parsePages(blocks))).toContain('outside the picture column');
  });

  test.each([0, 25, 50, 75])('rejects a file truncated to %d percent', async (percentage) => {
    const pdf = await createListPdf([HEADING, ROW], [{ ...ROW, code: '102' }]);
    const truncatedPdf = pdf.slice(0, (pdf.length * percentage) / 100);
    expect(await captureContentError(() => parseQuestionList(truncatedPdf))).toContain('not a readable PDF');
  });
});
