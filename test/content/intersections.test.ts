import {
  findAdvancingLetter,
  findEntryRank,
  findExitRank,
  formatSteps,
  parseOrderClaim,
} from './support/parseOrderClaim';
import { groupBy } from '../../domain/collections';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { buildIntersections } from '../../scripts/figures/intersection/buildIntersections';
import { FIGURES_DIRECTORY, GENERATED_DIRECTORY } from '../../scripts/paths';

const INTERSECTION_TOPIC_ID = '14';
const YIELD_PATTERN = /\b([A-Z]) (?:deve|ha l'obbligo di) dare la precedenza \w+ \w+ ([A-Z])\b/;
/** Scenes whose statements allow several sequences; the build's right-of-way check selects among them. */
const UNDERDETERMINED_FIGURE_IDS = ['crossroads-a-d-e-s', 'crossroads-b-d-l-r', 'crossroads-tram-a-m-o-t'];

const questions = readGeneratedContent(GENERATED_DIRECTORY).tables.questions.filter(
  ({ topicId }) => topicId === INTERSECTION_TOPIC_ID,
);
const questionsByFigure = groupBy(questions, ({ figureId }) => figureId);
const { intersections } = buildIntersections(FIGURES_DIRECTORY);

/** Returns every sequence of `clear` steps for `letters`, including those in which vehicles move together. */
function listSequences([letter, ...otherLetters]) {
  if (!letter) return [[]];
  const step = { letters: [letter], movement: 'clear' };
  return listSequences(otherLetters).flatMap((steps) => [
    ...steps.map((_step, index) => steps.toSpliced(index, 0, step)),
    ...steps.map(({ letters }, index) => steps.with(index, { ...step, letters: [letter, ...letters] })),
    [...steps, step],
  ]);
}

/** Returns `steps` with an `advance` of `letter` at each index up to that of its `clear`. */
function insertAdvance(steps, letter) {
  const clearIndex = steps.findIndex(({ letters }) => letters.includes(letter));
  return Array.from({ length: clearIndex + 1 }, (_, index) =>
    steps.toSpliced(index, 0, { letters: [letter], movement: 'advance' }),
  );
}

function listClaims({ figureId, vehicles }) {
  const letters = vehicles.map(({ letter }) => letter);
  return questionsByFigure
    .get(figureId)
    .map((question) => ({ ...question, evaluate: parseOrderClaim(question.text, letters) }))
    .filter(({ evaluate }) => evaluate);
}

/** Returns the pairs of the statements with `expectedAnswer` in which one vehicle gives way to another. */
function listYieldPairs(figureId, expectedAnswer) {
  return questionsByFigure.get(figureId).flatMap(({ text, answer }) => {
    const match = YIELD_PATTERN.exec(text);
    return match && answer === expectedAnswer ? [{ letter: match[1], blockerLetter: match[2] }] : [];
  });
}

/** Returns the sequences that give every claim its official answer. It does not read the authored steps. */
function deriveSequences(intersection) {
  const claims = listClaims(intersection);
  const advancingLetter = claims.map(({ text, answer }) => answer && findAdvancingLetter(text)).find(Boolean);
  const yieldPairs = listYieldPairs(intersection.figureId, true);
  return listSequences(intersection.vehicles.map(({ letter }) => letter))
    .flatMap((steps) => (advancingLetter ? insertAdvance(steps, advancingLetter) : [steps]))
    .filter((steps) => claims.every(({ evaluate, answer }) => evaluate(steps) === answer))
    .filter((steps) =>
      yieldPairs.every(
        ({ letter, blockerLetter }) => findEntryRank(steps, blockerLetter) < findExitRank(steps, letter),
      ),
    )
    .map(formatSteps);
}

test('exactly the figures of the topic have steps', () => {
  expect(intersections.map(({ figureId }) => figureId).sort()).toEqual([...questionsByFigure.keys()].sort());
});

test('333 of the 414 statements give an order', () => {
  expect([intersections.flatMap(listClaims).length, questions.length]).toEqual([333, 414]);
});

test.each(intersections)('the statements give the steps of $figureId', (intersection) => {
  expect(deriveSequences(intersection)).toContain(formatSteps(intersection.steps));
});

test('the statements allow one sequence, except in the listed scenes', () => {
  const underdeterminedScenes = intersections.filter(
    (intersection) => deriveSequences(intersection).length > 1,
  );
  expect(underdeterminedScenes.map(({ figureId }) => figureId).sort()).toEqual(UNDERDETERMINED_FIGURE_IDS);
});

test('no blocker is one that a false statement names', () => {
  const deniedPairs = intersections.flatMap(({ figureId, steps }) =>
    listYieldPairs(figureId, false).map((pair) => ({ ...pair, figureId, steps })),
  );
  const contradictions = deniedPairs.filter(({ letter, blockerLetter, steps }) =>
    steps.some(({ blockersByLetter }) => blockersByLetter[letter]?.letter === blockerLetter),
  );
  expect(deniedPairs.length).toBeGreaterThan(0);
  expect(contradictions.map(({ figureId }) => figureId)).toEqual([]);
});
