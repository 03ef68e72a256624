import {
  createAnswerRecorder,
  createExamIndex,
  createTopic,
  getGroupId,
  listQuestionIds,
} from './support/studyFixtures';
import { createSeededRandom } from '../../../dev/createSeededRandom';
import type { QuestionIndex } from '../../../domain/questionIndex';
import { selectTargetedQuestions } from '../../../domain/readiness/selectTargetedQuestions';

function selectIds(
  index: QuestionIndex,
  count: number,
  recorder = createAnswerRecorder(index),
  seed = 1,
): string[] {
  const options = { count, now: recorder.getNow(), random: createSeededRandom(seed) };
  return selectTargetedQuestions(index, recorder.getStats(), options);
}

test('selects 20 different rules at the first launch', () => {
  expect(new Set(selectIds(createExamIndex(), 20).map(getGroupId)).size).toBe(20);
});

test('prefers the rule with the larger share of its topic', () => {
  expect(selectIds([createTopic('a', [2, 2, 9, 2])], 1).map(getGroupId)).toEqual(['a.2']);
});

test('prefers the topic with more questions per exam', () => {
  const index = [createTopic('a', [4, 4]), createTopic('b', [4, 4], 2), createTopic('c', [4, 4])];
  expect(selectIds(index, 2).map(getGroupId).sort()).toEqual(['b.0', 'b.1']);
});

test('prefers a rule with an error to unseen rules', () => {
  const index = [createTopic('a', [10, 10, 10, 10, 10, 10])];
  const recorder = createAnswerRecorder(index);
  recorder.recordAnswers(['a.0.0', 'a.0.1', 'a.1.0', 'a.1.1', 'a.2.0', 'a.2.1'], true);
  recorder.recordAnswers(['a.3.0'], false);
  expect(selectIds(index, 1, recorder).map(getGroupId)).toEqual(['a.3']);
});

test('prefers an unseen rule to rules answered correctly', () => {
  const index = [createTopic('a', [10, 10, 10])];
  const recorder = createAnswerRecorder(index);
  recorder.recordAnswers(['a.0.0', 'a.2.0'], true);
  expect(selectIds(index, 1, recorder).map(getGroupId)).toEqual(['a.1']);
});

test('selects the only unseen statement of a rule', () => {
  const index = [createTopic('a', [4])];
  const recorder = createAnswerRecorder(index);
  recorder.recordAnswers(['a.0.0', 'a.0.1', 'a.0.3'], false);
  expect(selectIds(index, 1, recorder)).toEqual(['a.0.2']);
});

test('selects the least recently answered statement of a fully seen rule', () => {
  const index = [createTopic('a', [3])];
  const recorder = createAnswerRecorder(index);
  recorder.recordAnswers(['a.0.0', 'a.0.1', 'a.0.2', 'a.0.0'], true);
  expect(selectIds(index, 1, recorder)).toEqual(['a.0.1']);
});

test('selects true and false statements equally for a learner who always answers true', () => {
  const index = createExamIndex(2, 10);
  const trueIds = new Set(
    index.flatMap(({ questions }) => questions.flatMap(({ id, answer }) => (answer ? id : []))),
  );
  const recorder = createAnswerRecorder(index);
  const selectedIds: string[] = [];
  for (let seed = 1; seed <= 15; seed += 1) {
    for (const id of selectIds(index, 20, recorder, seed)) {
      recorder.recordAnswers([id], trueIds.has(id));
      selectedIds.push(id);
    }
  }
  expect(selectedIds.filter((id) => trueIds.has(id)).length / selectedIds.length).toBeCloseTo(0.5, 1);
});

test('shuffles the selected questions', () => {
  const index = [createTopic('a', [9, 5, 1])];
  const firstIds = Array.from({ length: 30 }, (_, seed) =>
    selectIds(index, 3, undefined, seed).slice(0, 1),
  ).flat();
  expect(new Set(firstIds.map(getGroupId)).size).toBe(3);
});

test('never selects a statement together with its duplicate', () => {
  const topic = createTopic('a', [1]);
  topic.questions.push({ id: 'a.1.0', groupId: 'a.1', answer: true, duplicateOfId: 'a.0.0' });
  expect(selectIds([topic], 2)).toHaveLength(1);
});

test('selects count questions from a fully answered list with one question per rule', () => {
  const index = createExamIndex(2, 1);
  const recorder = createAnswerRecorder(index);
  recorder.recordAnswers(listQuestionIds(index), true);
  expect(new Set(selectIds(index, 20, recorder)).size).toBe(20);
});

test('distributes the questions evenly when there are fewer rules than count', () => {
  expect(
    selectIds([createTopic('a', [9, 3])], 4)
      .map(getGroupId)
      .sort(),
  ).toEqual(['a.0', 'a.0', 'a.1', 'a.1']);
});

test('selects every question when there are fewer questions than count', () => {
  expect(selectIds([createTopic('a', [2, 1])], 20).sort()).toEqual(['a.0.0', 'a.0.1', 'a.1.0']);
});

test('prefers a smaller unseen rule to a rule whose statements were all repeated', () => {
  const index = [createTopic('a', [4, 1])];
  const recorder = createAnswerRecorder(index);
  const questionIds = ['a.0.0', 'a.0.1', 'a.0.2', 'a.0.3'];
  recorder.recordAnswers([...questionIds, ...questionIds, ...questionIds], false);
  expect(selectIds(index, 1, recorder)).toEqual(['a.1.0']);
});
