import { captureContentError } from './support/captureContentError';
import { readSampleQuestions } from '../../dev/scripts/sampleContent';
import { joinContent } from '../../scripts/content/joinContent';
import { readAuthoredContent } from '../../scripts/content/readAuthoredContent';
import { validateContent } from '../../scripts/content/validateContent';
import { createFigureLinker } from '../../scripts/figures/createFigureLinker';
import { CONTENT_DIRECTORY, FIGURES_DIRECTORY } from '../../scripts/paths';

const tables = joinContent(
  readAuthoredContent(CONTENT_DIRECTORY),
  readSampleQuestions(),
  createFigureLinker(FIGURES_DIRECTORY),
  [],
);
const { questions, questionGroups, topics } = tables;
const questionCounts = topics.map(({ questionCount }) => questionCount);

test('the sample passes the validation of the content build', () => {
  expect(() => validateContent(tables)).not.toThrow();
});

test('a sample question with an unknown figure fails the validation', async () => {
  const invalidTables = { ...tables, questions: questions.with(0, { ...questions[0], figureId: 'missing' }) };
  const message = await captureContentError(() => validateContent(invalidTables));
  expect(message).toBe(`Question ${questions[0].id} uses unknown figure "missing".`);
});

test.each([true, false])('each group has one statement whose answer is %s', (answer) => {
  const groupIds = questions.filter((question) => question.answer === answer).map(({ groupId }) => groupId);
  expect(groupIds.sort()).toEqual(questionGroups.map(({ id }) => id).sort());
});

test('each of the 25 topics has at least 10 questions', () => {
  expect(questionCounts).toHaveLength(25);
  expect(Math.min(...questionCounts)).toBeGreaterThanOrEqual(10);
});

test('one topic has more than 40 questions', () => {
  expect(Math.max(...questionCounts)).toBeGreaterThan(40);
});

test('the sample uses at least 20 figures', () => {
  expect(new Set(questions.flatMap(({ figureId }) => figureId ?? [])).size).toBeGreaterThanOrEqual(20);
});

test('no two questions have the same text and figure', () => {
  expect(questions.filter(({ duplicateOfId }) => duplicateOfId !== null)).toEqual([]);
});
