import { groupBy, sumBy } from '../../domain/collections';
import type { ContentTables, Question } from '../../domain/content';
import { EXAM_QUESTION_COUNT } from '../../domain/exam';
import { getFormKey, MAX_TERM_WORD_COUNT } from '../../domain/glossary';
import { listLessonFigureIds, parseLesson } from '../../domain/lesson';
import { countWords } from '../../domain/text';
import { ContentError } from '../ContentError';

const MAX_EXPLANATION_WORD_COUNT = 30;
const MAX_KEY_PHRASE_WORD_COUNT = 5;
const MAX_SECTION_RULE_COUNT = 12;
const MAX_SECTION_WORD_COUNT = 260;

function assertContent(condition: boolean, message: string): void {
  if (!condition) throw new ContentError(message);
}

function validateUniqueness(label: string, values: string[]): void {
  for (const [value, occurrences] of groupBy(values, (item) => item)) {
    assertContent(occurrences.length === 1, `${label} "${value}" occurs ${occurrences.length} times.`);
  }
}

function validateWordCount(label: string, text: string, maxCount: number): void {
  const wordCount = countWords(text);
  assertContent(wordCount <= maxCount, `${label} has ${wordCount} words, expected at most ${maxCount}.`);
}

function validateExplanation({ id, text, explanation, keyPhrase }: Question): void {
  validateWordCount(`The explanation of question ${id}`, explanation, MAX_EXPLANATION_WORD_COUNT);
  if (keyPhrase === null) return;
  validateWordCount(`The key phrase of question ${id}`, keyPhrase, MAX_KEY_PHRASE_WORD_COUNT);
  const occurrenceCount = text.split(keyPhrase).length - 1;
  assertContent(
    occurrenceCount === 1,
    `Key phrase "${keyPhrase}" occurs ${occurrenceCount} times in question ${id}, expected once.`,
  );
}

function validateQuestions({ questions, questionGroups }: ContentTables, figureIds: Set<string>): void {
  const topicIdsByGroup = new Map(questionGroups.map((group) => [group.id, group.topicId]));
  for (const { id, topicId, groupId, figureId } of questions) {
    assertContent(
      topicIdsByGroup.get(groupId) === topicId,
      `Group ${groupId} has no explanation in topic ${topicId}.`,
    );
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

function validateFigureReferences({ topics, guides }: ContentTables, figureIds: Set<string>): void {
  function validateReferences(label: string, markdown: string, otherIds: string[] = []): void {
    for (const figureId of [...otherIds, ...listLessonFigureIds(parseLesson(markdown))]) {
      assertContent(figureIds.has(figureId), `${label} uses unknown figure "${figureId}".`);
    }
  }
  for (const topic of topics)
    validateReferences(`Topic ${topic.id}`, topic.explanation, [topic.thumbnailFigureId]);
  for (const guide of guides) validateReferences(`Guide ${guide.id}`, guide.body);
}

function validateSections({ lessonSections, questionGroups }: ContentTables): void {
  const topicIdsByGroup = new Map(questionGroups.map((group) => [group.id, group.topicId]));
  for (const { topicId, title, body, groupIds } of lessonSections) {
    const label = `Section "${title}" of topic ${topicId}`;
    validateWordCount(label, body, MAX_SECTION_WORD_COUNT);
    assertContent(
      groupIds.length >= 1 && groupIds.length <= MAX_SECTION_RULE_COUNT,
      `${label} has ${groupIds.length} groups, expected 1 to ${MAX_SECTION_RULE_COUNT}.`,
    );
    for (const groupId of groupIds) {
      assertContent(
        topicIdsByGroup.get(groupId) === topicId,
        `${label} names group ${groupId}, which the topic does not contain.`,
      );
    }
  }
  const assignedIds = groupBy(
    lessonSections.flatMap(({ groupIds }) => groupIds),
    (id) => id,
  );
  for (const { id } of questionGroups) {
    const sectionCount = assignedIds.get(id)?.length ?? 0;
    assertContent(sectionCount === 1, `Group ${id} is in ${sectionCount} sections, expected 1.`);
  }
}

function validateGuides({ guides }: ContentTables): void {
  for (const { id, questionIds } of guides) {
    assertContent(
      questionIds.length > 0,
      `The statementPattern of guide ${id} matches no true or no false statement.`,
    );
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
  tables.questions.forEach(validateExplanation);
  validateFigureReferences(tables, figureIds);
  validateSections(tables);
  validateGuides(tables);
  validateBlueprint(tables);
  validateGlossary(tables);
  validateCredits(tables);
}
