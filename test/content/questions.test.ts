import { groupBy } from '../../domain/collections';
import { computeSha256 } from '../../scripts/computeSha256';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { readFigureCatalog } from '../../scripts/figures/readFigureCatalog';
import { FIGURES_DIRECTORY, GENERATED_DIRECTORY } from '../../scripts/paths';

/** Computed from an independent extraction of the PDF with poppler. Never copy it from the build's output. */
const EXPECTED_ROWS_SHA256 = '2ff9e060f4cd109c3519ef621130a1258ccd8bac028ea9091a11128c3507a295';

const listRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Topic id, questions, true statements, questions with a figure, group numbers. */
const TOPIC_TOTALS = [
  ['1', 531, 268, 33, listRange(4001, 4050)],
  ['2', 662, 322, 662, listRange(4051, 4104)],
  ['3', 502, 244, 502, [...listRange(4105, 4142), ...listRange(4144, 4149)]],
  ['4', 426, 197, 426, listRange(4150, 4189)],
  ['5', 243, 119, 243, listRange(4190, 4209)],
  ['6', 259, 130, 241, listRange(4210, 4239)],
  ['7', 252, 117, 223, listRange(4240, 4266)],
  ['8', 603, 283, 603, listRange(4267, 4329)],
  ['9', 179, 84, 179, listRange(4330, 4348)],
  ['10', 260, 123, 260, listRange(4349, 4373)],
  ['11', 256, 142, 6, listRange(4374, 4393)],
  ['12', 134, 65, 0, listRange(4394, 4408)],
  ['13', 378, 196, 54, listRange(4409, 4447)],
  ['14', 414, 210, 414, listRange(4448, 4496)],
  ['15', 156, 82, 0, listRange(4497, 4506)],
  ['16', 190, 109, 1, listRange(4507, 4529)],
  ['17', 330, 172, 28, listRange(4530, 4570)],
  ['18', 176, 90, 71, listRange(4571, 4592)],
  ['19', 133, 68, 0, listRange(4593, 4604)],
  ['20', 222, 107, 0, listRange(4605, 4622)],
  ['21', 126, 65, 0, listRange(4623, 4635)],
  ['22', 141, 72, 0, listRange(4636, 4656)],
  ['23', 146, 67, 0, [...listRange(4657, 4670), 4716]],
  ['24', 103, 61, 0, listRange(4671, 4685)],
  ['25', 284, 149, 0, listRange(4686, 4715)],
];

const { meta, tables } = readGeneratedContent(GENERATED_DIRECTORY);
const { questions, questionGroups, topics } = tables;

const getQuestion = (code) => questions.find(({ id }) => id === code);
const listGroupQuestions = (id) => questions.filter(({ groupId }) => groupId === id);
const findLongest = (candidates) => candidates.toSorted((a, b) => b.text.length - a.text.length)[0];

describe('totals', () => {
  test('the list of 23 April 2025 has 7,106 questions in 715 groups and 25 topics', () => {
    expect(meta).toMatchObject({ listVersion: '2025-04-23', questionTotal: 7106 });
    expect([questions.length, questionGroups.length, topics.length]).toEqual([7106, 715, 25]);
  });

  test('3,542 statements are true', () => {
    expect(questions.filter(({ answer }) => answer).length).toBe(3542);
  });

  test('at least nine in ten of the 3,564 false statements have a key phrase', () => {
    expect(questions.filter(({ answer, keyPhrase }) => !answer && keyPhrase).length).toBeGreaterThanOrEqual(
      0.9 * 3564,
    );
  });

  test('within a group, only duplicate statements share an explanation', () => {
    const distinctQuestions = questions.filter(({ duplicateOfId }) => duplicateOfId === null);
    const questionsByExplanation = groupBy(
      distinctQuestions,
      ({ groupId, explanation }) => groupId + explanation,
    );
    expect([...questionsByExplanation.values()].filter((group) => group.length > 1)).toEqual([]);
  });

  test('3,946 questions have a figure', () => {
    expect(questions.filter(({ figureId }) => figureId).length).toBe(3946);
  });

  test.each(TOPIC_TOTALS)(
    'topic %s has %d questions, %d true, %d with a figure',
    (id, questionCount, trueCount, figureCount, groupNumbers) => {
      const topicQuestions = questions.filter(({ topicId }) => topicId === id);
      expect({
        questionCount: topicQuestions.length,
        trueCount: topicQuestions.filter(({ answer }) => answer).length,
        figureCount: topicQuestions.filter(({ figureId }) => figureId).length,
        groupNumbers: [...new Set(topicQuestions.map(({ groupId }) => Number(groupId)))].sort(),
      }).toEqual({ questionCount, trueCount, figureCount, groupNumbers });
    },
  );
});

test('every code, group, topic, statement, answer and picture matches the pinned hash', () => {
  const picturesByFigureId = new Map(
    readFigureCatalog(FIGURES_DIRECTORY).map(({ id, picture }) => [id, picture]),
  );
  const rows = questions.map(({ id, groupId, topicId, text, answer, figureId }) => [
    id,
    groupId,
    topicId,
    text,
    answer,
    picturesByFigureId.get(figureId) ?? null,
  ]);
  expect(computeSha256(JSON.stringify(rows))).toBe(EXPECTED_ROWS_SHA256);
});

describe('edge cases', () => {
  test('a table continues on the next page', () => {
    expect([getQuestion('21816').groupId, getQuestion('21817').groupId]).toEqual(['4328', '4328']);
  });

  test('52 groups mix figures, or rows with and without one', () => {
    const countFigures = (id) => new Set(listGroupQuestions(id).map(({ figureId }) => figureId)).size;
    expect(questionGroups.filter(({ id }) => countFigures(id) > 1).length).toBe(52);
  });

  test('18979 and 18980 share a group and have different figures', () => {
    expect(getQuestion('18979').groupId).toBe(getQuestion('18980').groupId);
    expect(getQuestion('18979').figureId).not.toBe(getQuestion('18980').figureId);
  });

  test('18591 has no figure', () => {
    expect(getQuestion('18591').figureId).toBeNull();
  });

  test('the first row of page 1 has the figure of the second, not the logo', () => {
    expect(getQuestion('21810').figureId).toBe(getQuestion('21811').figureId);
  });

  test('16 statements keep a typographic apostrophe', () => {
    const codes = questions.filter(({ text }) => text.includes('’')).map(({ id }) => id);
    expect(codes).toHaveLength(16);
    expect(codes).toContain('31044');
  });

  test('nine pairs have the same words and figure', () => {
    const pairs = questions.flatMap(({ id, duplicateOfId }) =>
      duplicateOfId ? `${duplicateOfId}/${id}` : [],
    );
    expect(pairs.sort()).toEqual([
      '19911/19933',
      '20555/20571',
      '22950/22957',
      '23675/23695',
      '23776/24089',
      '24040/24136',
      '24143/24163',
      '25178/25199',
      '25179/25200',
    ]);
  });

  test('group 4560 has no true statement', () => {
    expect(new Set(listGroupQuestions('4560').map(({ answer }) => answer))).toEqual(new Set([false]));
  });

  test('the longest statement is 23892, with 300 characters', () => {
    const { id, text } = findLongest(questions);
    expect([id, text.length]).toEqual(['23892', 300]);
  });

  test('the longest statement with a figure is 20985', () => {
    expect(findLongest(questions.filter(({ figureId }) => figureId)).id).toBe('20985');
  });
});
