import {
  createExamIndex,
  createTopic,
  getGroupId,
  listQuestionIds,
  StudyHistory,
} from './support/studyFixtures';
import { DAY_MS } from '../../../domain/localDay';
import type { QuestionIndex } from '../../../domain/questionIndex';
import { selectTargetedQuestions } from '../../../domain/readiness/selectTargetedQuestions';

function selectIds({ index, state, now, random }: StudyHistory, count: number): string[] {
  return selectTargetedQuestions(index, state.rules, { count, now, random });
}

function selectFirstGroupIds(index: QuestionIndex, count: number): string[] {
  return selectIds(new StudyHistory(index), count).map(getGroupId).sort();
}

test('selects 20 different rules at the first launch', () => {
  expect(new Set(selectFirstGroupIds(createExamIndex(4, 2), 20)).size).toBe(20);
});

test('prefers the rule with the larger share of its topic', () => {
  expect(selectFirstGroupIds([createTopic('a', [2, 2, 9, 2])], 1)).toEqual(['a.2']);
});

test('prefers the topic with more questions per exam', () => {
  const history = new StudyHistory([createTopic('a', [10, 4, 4]), createTopic('b', [10, 4, 4], 2)]);
  history.recordAnswers(
    listQuestionIds(history.index).filter((id) => id.includes('.0.')),
    true,
  );
  expect(selectIds(history, 2).map(getGroupId).sort()).toEqual(['b.1', 'b.2']);
});

test('prefers a missed rule to a larger unseen rule', () => {
  const history = new StudyHistory([createTopic('a', [10, 2])]);
  history.recordAnswers(['a.1.0'], false);
  expect(selectIds(history, 1)).toEqual(['a.1.1']);
});

test('prefers a due retest to that of a larger rule which is not yet due', () => {
  const history = new StudyHistory([createTopic('a', [10, 2])]);
  history.recordAnswers(['a.0.0', 'a.1.0'], false);
  history.recordAnswers(['a.1.1'], true);
  history.now += DAY_MS;
  history.recordAnswers(['a.0.1'], true);
  expect(selectIds(history, 1).map(getGroupId)).toEqual(['a.1']);
});

test('prefers an unseen rule to rules answered correctly', () => {
  const history = new StudyHistory([createTopic('a', [10, 10, 10])]);
  history.recordAnswers(['a.0.0', 'a.2.0'], true);
  expect(selectIds(history, 1).map(getGroupId)).toEqual(['a.1']);
});

test('selects neither the missed nor the last answered statement of a rule', () => {
  const history = new StudyHistory([createTopic('a', [3])]);
  history.recordAnswers(['a.0.0'], false);
  history.recordAnswers(['a.0.2'], true);
  expect(new Set(Array.from({ length: 10 }, () => selectIds(history, 1)[0]))).toEqual(new Set(['a.0.1']));
});

test('selects true and false statements equally for a learner who always answers true', () => {
  const history = new StudyHistory(createExamIndex(2, 10));
  let trueCount = 0;
  for (let quizIndex = 0; quizIndex < 25; quizIndex += 1) {
    for (const id of selectIds(history, 20)) {
      const isTrue = /[02468]$/.test(id);
      history.recordAnswers([id], isTrue);
      trueCount += Number(isTrue);
    }
  }
  // Three standard errors.
  expect(Math.abs(trueCount - 250)).toBeLessThan(34);
});

test('shuffles the selected questions', () => {
  const history = new StudyHistory([createTopic('a', [9, 5, 1])]);
  const firstIds = Array.from({ length: 30 }, () => selectIds(history, 3)[0]);
  expect(new Set(firstIds.map(getGroupId)).size).toBe(3);
});

test('never selects a statement together with its duplicate', () => {
  const topic = createTopic('a', [1, 1]);
  topic.questions[1].duplicateOfId = 'a.0.0';
  expect(selectFirstGroupIds([topic], 2)).toHaveLength(1);
});

test('selects count questions from a fully answered list with one question per rule', () => {
  const history = new StudyHistory(createExamIndex(2, 1));
  history.recordAnswers(listQuestionIds(history.index), true);
  expect(new Set(selectIds(history, 20)).size).toBe(20);
});

test('distributes the questions evenly when there are fewer rules than count', () => {
  expect(selectFirstGroupIds([createTopic('a', [9, 3])], 4)).toEqual(['a.0', 'a.0', 'a.1', 'a.1']);
});

test('selects every question when there are fewer questions than count', () => {
  expect(selectFirstGroupIds([createTopic('a', [2, 1])], 20)).toEqual(['a.0', 'a.0', 'a.1']);
});
