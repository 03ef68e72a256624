import { getStepQuizSize, selectFollowingStep, selectNextStep } from '../../domain/course';
import { getLocalMidnight } from '../../domain/localDay';

const NOW = new Date(2027, 0, 8, 9).getTime();
const [COMPLETE_STEP, INCOMPLETE_STEP] = [
  { id: '1-1', isComplete: true },
  { id: '1-2', isComplete: false },
];
const FINISHED_COURSE = {
  activeSession: null,
  dueRetestCount: 0,
  steps: [COMPLETE_STEP],
  lastExamEndedAt: null,
};
const UNFINISHED_STEPS = [COMPLETE_STEP, INCOMPLETE_STEP, { id: '1-3', isComplete: false }];

test.each([
  [
    'an unfinished session precedes retests',
    { activeSession: { id: 's' }, dueRetestCount: 9 },
    { kind: 'resume', session: { id: 's' } },
  ],
  [
    'five due retests precede a step',
    { dueRetestCount: 5, steps: UNFINISHED_STEPS },
    { kind: 'retest', ruleCount: 5, dueRetestCount: 5 },
  ],
  [
    'four due retests do not',
    { dueRetestCount: 4, steps: UNFINISHED_STEPS },
    { kind: 'step', step: INCOMPLETE_STEP, isFirst: false },
  ],
  [
    'retests come 20 at a time',
    { dueRetestCount: 300 },
    { kind: 'retest', ruleCount: 20, dueRetestCount: 300 },
  ],
  ['a finished course leads to an exam', {}, { kind: 'exam' }],
  [
    'an exam of today leads to the targeted quiz',
    { lastExamEndedAt: getLocalMidnight(NOW, 0) },
    { kind: 'targeted' },
  ],
  [
    'an exam before midnight is not of today',
    { lastExamEndedAt: getLocalMidnight(NOW, 0) - 1 },
    { kind: 'exam' },
  ],
  [
    'an exam dated in the future is not of today',
    { lastExamEndedAt: getLocalMidnight(NOW, 365) },
    { kind: 'exam' },
  ],
])('%s', (_title, changes, expectedStep) => {
  expect(selectNextStep({ ...FINISHED_COURSE, ...changes }, NOW)).toEqual(expectedStep);
});

test('a step taken out of order leads to the incomplete one after it', () => {
  const steps = [{ id: '1-0', isComplete: false }, ...UNFINISHED_STEPS];
  const nextStep = selectNextStep({ ...FINISHED_COURSE, steps }, NOW);
  expect(selectFollowingStep(nextStep, steps, '1-1').step).toBe(INCOMPLETE_STEP);
});

test.each([
  [1, 10, 5],
  [4, 10, 8],
  [9, 10, 12],
  [2, 2, 4],
])('%d rules of %d statements give a quiz of %d', (ruleCount, statementCount, expectedSize) => {
  expect(getStepQuizSize(Array(ruleCount).fill({ questions: Array(statementCount) }))).toBe(expectedSize);
});
