import { groupBy, sumBy } from '../../domain/collections';
import type { ContentTables } from '../../domain/content';
import { EXAM_QUESTION_COUNT } from '../../domain/exam';
import { getFormKey, MAX_TERM_WORD_COUNT } from '../../domain/glossary';
import { listLessonFigureIds, parseLesson } from '../../domain/lesson';
import { ContentError } from '../ContentError';

function assertContent(condition: boolean, message: string): void {
  if (!condition) throw new ContentError(message);
}

function validateUniqueness(label: string, values: string[]): void {
  for (const [value, occurrences] of groupBy(values, (item) => item)) {
    assertContent(occurrences.length === 1, `${label} "${value}" occurs ${occurrences.length} times.`);
  }
}

function validateQuestions({ questions, questionGroups }: ContentTables, figureIds: Set<string>): void {
  const topicIdsByGroup = new Map(questionGroups.map((group) => [group.id, group.topicId]));
  for (const { id, topicId, groupId, answer, correction, figureId } of questions) {
    assertContent(
      topicIdsByGroup.get(groupId) === topicId,
      `Group ${groupId} has no explanation in topic ${topicId}.`,
    );
    assertContent(answer || correction !== null, `Question ${id} is false and has no correction.`);
    assertContent(!answer || correction === null, `Question ${id} is true and has a correction.`);
    assertContent(
      figureId === null || figureIds.has(figureId),
      `Question ${id} uses unknown figure "${figureId}".`,
    );
  }

  const usedGroupIds = new Set(questions.map((question) => question.groupId));
  for (const { id } of questionGroups) {
    assertContent(usedGroupIds.has(id), `Group ${id} has an explanation and no question.`);
  }
}

function validateTopics({ topics }: ContentTables, figureIds: Set<string>): void {
  for (const { id, explanation, thumbnailFigureId } of topics) {
    assertContent(explanation !== '', `The lesson of topic ${id} is empty.`);
    for (const figureId of [thumbnailFigureId, ...listLessonFigureIds(parseLesson(explanation))]) {
      assertContent(figureIds.has(figureId), `Topic ${id} uses unknown figure "${figureId}".`);
    }
  }
}

function validateBlueprint({ examBlueprint, questionGroups, topics }: ContentTables): void {
  const total = sumBy(examBlueprint, (row) => row.questionsPerExam);
  assertContent(
    total === EXAM_QUESTION_COUNT,
    `The blueprint sums to ${total}, expected ${EXAM_QUESTION_COUNT}.`,
  );
  const blueprintTopicIds = new Set(examBlueprint.map((row) => row.topicId));
  for (const { id } of topics)
    assertContent(blueprintTopicIds.has(id), `Topic ${id} is not in the blueprint.`);
  for (const { topicId, questionsPerExam } of examBlueprint) {
    const groupCount = questionGroups.filter((group) => group.topicId === topicId).length;
    assertContent(
      groupCount >= questionsPerExam,
      `Topic ${topicId} has ${groupCount} groups, the blueprint needs ${questionsPerExam}.`,
    );
  }
}

function validateGlossary({ glossary }: ContentTables): void {
  const formKeys = glossary.flatMap((entry) => [entry.term, ...entry.forms].map(getFormKey));
  validateUniqueness('Glossary form', formKeys);
  for (const key of formKeys) {
    assertContent(
      key.split(' ').length <= MAX_TERM_WORD_COUNT,
      `Glossary form "${key}" exceeds ${MAX_TERM_WORD_COUNT} words.`,
    );
  }
}

function validateCredits({ figures, imageCredits }: ContentTables): void {
  for (const { creditId } of figures) {
    assertContent(
      imageCredits.some(({ id }) => id === creditId),
      `image-credits.yaml has no entry "${creditId}".`,
    );
  }
}

/** Throws a ContentError at the first inconsistency between the tables. */
export function validateContent(tables: ContentTables): void {
  const listIds = (records: { id: string }[]): string[] => records.map(({ id }) => id);
  validateUniqueness('Topic', listIds(tables.topics));
  validateUniqueness('Question code', listIds(tables.questions));
  validateUniqueness('Group', listIds(tables.questionGroups));
  validateUniqueness('Figure id', listIds(tables.figures));
  const resourceNames = tables.figures.map(({ id }) => id.replaceAll('-', ''));
  validateUniqueness('Android resource name', resourceNames);

  const figureIds = new Set(listIds(tables.figures));
  validateQuestions(tables, figureIds);
  validateTopics(tables, figureIds);
  validateBlueprint(tables);
  validateGlossary(tables);
  validateCredits(tables);
}
