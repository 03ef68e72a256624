import * as fc from 'fast-check';

import { createSeededRandom } from '../../dev/createSeededRandom';
import { drawExamQuestions } from '../../domain/drawExamQuestions';
import { createIndexedTopic, type IndexedTopic } from '../../domain/questionIndex';

/** The id "a1x" is question x of group a1 in topic a. `originalIds` maps a duplicate to its original. */
function createTopic(
  questionsPerExam: number,
  ids: string[],
  originalIds: Record<string, string> = {},
): IndexedTopic {
  const questions = ids.map((id) => ({
    id,
    groupId: id.slice(0, 2),
    answer: true,
    duplicateOfId: originalIds[id] ?? null,
  }));
  return createIndexedTopic({ id: ids[0][0], number: 1, questionsPerExam, questions });
}

function checkDraws(index: IndexedTopic[], lastExamIds: string[], checkDraw: (ids: string[]) => void) {
  const property = fc.property(fc.integer(), (seed) => {
    checkDraw(drawExamQuestions(index, new Set(lastExamIds), createSeededRandom(seed)));
  });
  fc.assert(property, { seed: 1 });
}

test('draws questionsPerExam questions from each topic', () => {
  const index = [createTopic(2, ['a1', 'a2', 'a3']), createTopic(1, ['b1', 'b2'])];
  checkDraws(index, [], (ids) => expect(ids.map((id) => id[0]).sort()).toEqual(['a', 'a', 'b']));
});

test('never draws two questions of one group', () => {
  const index = [createTopic(2, ['a1x', 'a1y', 'a1z', 'a2x'])];
  checkDraws(index, [], (ids) => expect(ids.map((id) => id.slice(0, 2)).sort()).toEqual(['a1', 'a2']));
});

test.each([
  ['its duplicate', { b1: 'a1' }],
  ['its original', { a1: 'b1' }],
  ['another duplicate of its original', { a1: 'c1', b1: 'c1' }],
])('never draws a question together with %s', (_name, originalIds) => {
  const index = [createTopic(1, ['a1'], originalIds), createTopic(1, ['b1', 'b2'], originalIds)];
  checkDraws(index, [], (ids) => expect(ids.sort()).toEqual(['a1', 'b2']));
});

test('avoids the questions of the last exam', () => {
  const index = [createTopic(2, ['a1', 'a2', 'a3', 'a4'])];
  checkDraws(index, ['a1', 'a3'], (ids) => expect(ids.sort()).toEqual(['a2', 'a4']));
});

test('repeats only as many questions of the last exam as a small topic requires', () => {
  const index = [createTopic(2, ['a1', 'a2', 'a3'])];
  checkDraws(index, ['a1', 'a2'], (ids) =>
    expect(ids.sort()).toEqual([expect.stringMatching(/a[12]/), 'a3']),
  );
});

test('repeats a question of the last exam rather than a group', () => {
  checkDraws([createTopic(2, ['a1x', 'a1y', 'a2x'])], ['a2x'], (ids) => expect(ids).toContain('a2x'));
});

test('every question is equally likely to come first, whatever its topic', () => {
  const index = [createTopic(1, ['a1', 'a2']), createTopic(1, ['b1', 'b2'])];
  const random = createSeededRandom(1);
  const firstIds = Array.from({ length: 4000 }, () => drawExamQuestions(index, new Set(), random)[0]);
  for (const id of ['a1', 'a2', 'b1', 'b2']) {
    expect(Math.abs(firstIds.filter((firstId) => firstId === id).length - 1000)).toBeLessThan(110);
  }
});

test('names the topic that has too few groups', () => {
  expect(() => drawExamQuestions([createTopic(2, ['a1x', 'a1y'])], new Set(), () => 0)).toThrow(
    'Topic a has 1 usable groups, expected 2.',
  );
});
