import { captureContentError } from './support/captureContentError';
import {
  CONTENT_FILES,
  createContentFixture,
  createRow,
  EXTRA_ROW_FILES,
  formatCatalog,
  formatExplanations,
  formatGroups,
  formatLesson,
  formatSvg,
  PICTURE_HASH,
  ROWS,
} from './support/contentFixture';

function captureFileError(relativePath, contents) {
  return captureContentError(createContentFixture({ [relativePath]: contents }).runBuild);
}

describe('question list', () => {
  test.each([
    [
      'an unknown topic title',
      [{ code: '103', topicHeading: 'Nautica' }],
      'Group 1 has an unknown topic title: "Nautica".',
    ],
    [
      'a group without an explanation',
      [{ code: '103', groupId: '9' }],
      'Group 9 has no explanation in topic 1.',
    ],
    [
      'a group explained in another topic',
      [{ code: '103', groupId: '201' }],
      'Group 201 has no explanation in topic 1.',
    ],
    [
      'a statement without an explanation',
      [{ code: '103' }, { code: '104' }],
      'Question 104 has no explanation.',
    ],
    ['a duplicate code', [{ code: '101' }, { code: '103' }], 'Question code "101" occurs 2 times.'],
    [
      'a picture without a drawing, naming its questions',
      [
        { code: '103', pictureHash: 'bbbbbbbbbbbb' },
        { code: '104', pictureHash: 'bbbbbbbbbbbb' },
      ],
      'Picture bbbbbbbbbbbb has no drawing. Questions that use it: 103, 104.',
    ],
  ])('rejects %s', async (_title, extraRows, expectedMessage) => {
    const rows = [...ROWS, ...extraRows.map(createRow)];
    expect(await captureContentError(() => createContentFixture(EXTRA_ROW_FILES).runBuild({ rows }))).toBe(
      expectedMessage,
    );
  });
});

describe('groups', () => {
  test.each([
    ['an orphaned explanation', { 1: {}, 9: {} }, 'Group 9 has an explanation and no question.'],
    ['a blank explanation', { 1: { explanation: ' ' } }, '01.yaml: 1.explanation: '],
    ['a group in two files', { 1: {}, 201: {} }, 'Group "201" occurs 2 times.'],
    ['a malformed citation', { 1: { law: ['art. 141'] } }, '01.yaml: 1.law.0: '],
    ['an unknown field', { 1: { note: 'Nota' } }, 'Unrecognized key: "note"'],
  ])('rejects %s', async (_title, groups, expectedMessage) => {
    expect(await captureFileError('groups/01.yaml', formatGroups(groups))).toContain(expectedMessage);
  });

  test.each([
    ['a YAML syntax error', '1:\n  title: Uno: due\n'],
    ['a duplicate YAML key', '1: {}\n1: {}\n'],
  ])('names the file and line of %s', async (_title, contents) => {
    expect(await captureFileError('groups/01.yaml', contents)).toMatch(/01\.yaml: .* at line 2/);
  });
});

describe('explanations', () => {
  test.each([
    ['an unknown code', { 999: {} }, 'Topic 1 explains question 999'],
    ['a code of another topic', { 201: {} }, 'Topic 1 explains question 201'],
    ['31 words', { 101: { explanation: 'parola '.repeat(31) } }, 'has 31 words, expected at most 30.'],
    [
      'a key phrase that is not in the statement',
      { 101: { keyPhrase: 'sempre' } },
      '"sempre" occurs 0 times in question 101',
    ],
    ['an ambiguous key phrase', { 101: { keyPhrase: '1' } }, '"1" occurs 2 times in question 101'],
    ['a key phrase of six words', { 101: { keyPhrase: 'a b c d e f' } }, 'has 6 words, expected at most 5.'],
  ])('rejects %s', async (_title, entries, expectedMessage) => {
    const contents = formatExplanations({ 101: {}, 102: {}, ...entries });
    expect(await captureFileError('explanations/01.yaml', contents)).toContain(expectedMessage);
  });
});

test('rejects a guide whose quiz would be empty', async () => {
  const contents = CONTENT_FILES['guides.yaml'].replace('PROVA', 'prova 101');
  expect(await captureFileError('guides.yaml', contents)).toContain('matches no true or no false statement');
});

describe('lessons', () => {
  test.each([
    ['a missing lesson', null, '01.md is missing.'],
    ['an empty lesson', '\n', 'The lesson of topic 1 does not start with a heading.'],
    ['a rule in no section', formatLesson([]), 'Group 1 is in 0 sections, expected 1.'],
    ['a rule in two sections', formatLesson([[1], [1]]), 'Group 1 is in 2 sections, expected 1.'],
    [
      'a rule of another topic',
      formatLesson([[1, 201]]),
      'names group 201, which the topic does not contain.',
    ],
    [
      'a section without rules',
      `## Altro\n\nTesto.\n\n${formatLesson([[1]])}`,
      'has 0 groups, expected 1 to 12.',
    ],
    ['a section of 13 rules', formatLesson([Array(13).fill(1)]), 'has 13 groups, expected 1 to 12.'],
    ['a section of 261 words', formatLesson([[1]], 'parola '.repeat(261)), 'has 261 words'],
    ['a lesson without key points', '## Titolo\n\n<!-- groups: 1 -->\n\nTesto.', 'expected the key points.'],
    ['a table directly after text', 'Testo.\n| a |', '01.md:1: Expected a blank line before a table.'],
    [
      'an unknown figure',
      formatLesson([[1]], '![Barra](blue-bar)'),
      'Topic 1 uses unknown figure "blue-bar".',
    ],
    ['a figure without a caption', 'Testo.\n\n![](red-bar)', '01.md:3: Expected ![caption](figure-id)'],
    ['text directly after a figure', '![Barra](red-bar)\nTesto.', 'found "Testo."'],
    ['a figure directly after text', 'Testo.\n![Barra](red-bar)', '01.md:1: Expected a blank line'],
    ['text directly after a heading', '## Titolo\nTesto.', '01.md:1: Expected blank lines'],
    ['an unsupported heading level', '### Titolo', '01.md:1: Expected "## "'],
    ['an unclosed bold span', 'Una **regola.', '01.md:1: Expected a closing "**".'],
  ])('rejects %s', async (_title, contents, expectedMessage) => {
    expect(await captureFileError('lessons/01.md', contents)).toContain(expectedMessage);
  });

  test('rejects an orphaned lesson', async () => {
    expect(await captureFileError('lessons/03.md', 'Testo.')).toContain('03.md belongs to no topic');
  });
});

describe('topics', () => {
  test('rejects an unknown thumbnail', async () => {
    const contents = CONTENT_FILES['topics.yaml'].replace('red-bar', 'blue-bar');
    expect(await captureFileError('topics.yaml', contents)).toBe('Topic 1 uses unknown figure "blue-bar".');
  });

  test('rejects a duplicate number', async () => {
    const contents = CONTENT_FILES['topics.yaml'].repeat(2);
    expect(await captureFileError('topics.yaml', contents)).toBe('Topic "1" occurs 2 times.');
  });
});

describe('figures', () => {
  test.each([
    ['an entry without a drawing', 'blue-bar', 'bbbbbbbbbbbb', 'No drawing has the id "blue-bar".'],
    ['a duplicate id', 'red-bar', 'bbbbbbbbbbbb', 'Figure id "red-bar" occurs 2 times.'],
    ['two drawings of one picture', 'blue-bar', PICTURE_HASH, 'has 2 drawings: red-bar, blue-bar.'],
  ])('rejects %s', async (_title, figureId, picture, expectedMessage) => {
    const contents = formatCatalog(figureId, picture);
    expect(await captureFileError('figures/catalog/panels.yaml', contents)).toContain(expectedMessage);
  });

  test('rejects malformed SVG', async () => {
    const message = await captureFileError('figures/drawings/danger/red-bar.svg', formatSvg('<g>'));
    expect(message).toContain('Figure "red-bar" cannot be rendered');
  });

  test('rejects drawings without a credit', async () => {
    expect(await captureFileError('image-credits.yaml', 'icons: Icone.')).toContain('no entry "drawings"');
  });
});

describe('blueprint', () => {
  test.each([
    ['a wrong total', '1: 1\n2: 28', 'The blueprint sums to 29, expected 30.'],
    ['an omitted topic', '2: 30', 'Topic 1 is not in the blueprint.'],
    ['more questions than groups', '1: 2\n2: 28', 'Topic 1 has 1 groups, the blueprint needs 2.'],
  ])('rejects %s', async (_title, contents, expectedMessage) => {
    expect(await captureFileError('exam-blueprint.yaml', contents)).toBe(expectedMessage);
  });
});

describe('glossary', () => {
  test.each([
    ['a duplicate form', 'Corsia', 'Glossary form "corsia" occurs 2 times.'],
    ['a form of six words', 'a b c d e f', 'Glossary form "a b c d e f" exceeds 5 words.'],
  ])('rejects %s', async (_title, form, expectedMessage) => {
    const contents = `corsia: { forms: [${form}], definition: Definizione. }`;
    expect(await captureFileError('glossary.yaml', contents)).toBe(expectedMessage);
  });
});
