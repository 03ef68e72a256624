import {
  getPoseIndex,
  INITIAL_PRACTICE_STATE,
  interpolatePose,
  listRemainingLetters,
  pickVehicle,
} from '../../domain/intersection';

const createBlocker = (letter, reason = 'right-side') => ({ letter, reason, conflictPoint: { x: 0, y: 0 } });

const STEPS = [
  {
    letters: ['B'],
    movement: 'advance',
    blockersByLetter: { R: createBlocker('B'), D: createBlocker('R'), N: createBlocker('R') },
  },
  {
    letters: ['R'],
    movement: 'clear',
    blockersByLetter: { B: createBlocker('N', 'oncoming'), D: createBlocker('R'), N: createBlocker('R') },
  },
  { letters: ['D', 'N'], movement: 'clear', blockersByLetter: { B: createBlocker('N', 'oncoming') } },
  { letters: ['B'], movement: 'clear', blockersByLetter: {} },
];

function pickVehicles(letters) {
  return [...letters].reduce((state, letter) => pickVehicle(STEPS, state, letter), INITIAL_PRACTICE_STATE);
}

describe('pickVehicle', () => {
  test('a correct pick completes the step', () => {
    expect(pickVehicles('B')).toEqual({
      completedStepCount: 1,
      wrongPickCount: 0,
      lastPick: { letter: 'B', blocker: null },
    });
  });

  test('a wrong pick keeps the step and reports the blocker', () => {
    expect(pickVehicles('D')).toEqual({
      completedStepCount: 0,
      wrongPickCount: 1,
      lastPick: { letter: 'D', blocker: createBlocker('R') },
    });
  });

  test('a correct pick preserves wrongPickCount', () => {
    expect(pickVehicles('DNB')).toMatchObject({ completedStepCount: 1, wrongPickCount: 2 });
  });

  test('a vehicle at the centre cannot leave before its blocker', () => {
    expect(pickVehicles('BB').lastPick.blocker).toEqual(createBlocker('N', 'oncoming'));
  });

  test.each(['D', 'N'])('%s completes the step of two vehicles that move together', (letter) => {
    expect(pickVehicles(`BR${letter}`)).toMatchObject({ completedStepCount: 3, wrongPickCount: 0 });
  });

  test.each([
    ['a vehicle that has left', 'BR', 'R'],
    ['the second of two vehicles that moved together', 'BRD', 'N'],
    ['a pick after the last step', 'BRDB', 'B'],
  ])('ignores %s', (_title, previousLetters, letter) => {
    const state = pickVehicles(previousLetters);
    expect(pickVehicle(STEPS, state, letter)).toBe(state);
  });
});

test.each([
  [1, ['B', 'D', 'N', 'R']],
  [3, ['B']],
  [4, []],
])('the letters that remain after %d steps are %j', (completedStepCount, expectedLetters) => {
  expect(listRemainingLetters(STEPS, completedStepCount)).toEqual(expectedLetters);
});

test.each([
  ['B', [0, 16, 16, 16, 40]],
  ['R', [0, 0, 40, 40, 40]],
])('the pose index of %s by completed step count is %j', (letter, expectedIndexes) => {
  const vehicle = { letter, advancePoseIndex: 16, lastPoseIndex: 40 };
  expect([0, 1, 2, 3, 4].map((count) => getPoseIndex(vehicle, STEPS, count))).toEqual(expectedIndexes);
});

describe('interpolatePose', () => {
  const poses = [
    { x: 0, y: 8, angle: 350 },
    { x: 16, y: 0, angle: 370 },
  ];

  test('interpolates position and angle linearly', () => {
    expect(interpolatePose(poses, 0.25)).toEqual({ x: 4, y: 6, angle: 355 });
  });

  test('clamps poseIndex', () => {
    expect([interpolatePose(poses, -1), interpolatePose(poses, 1.5)]).toEqual(poses);
  });

  test('rejects an empty list', () => {
    expect(() => interpolatePose([], 0)).toThrow(RangeError);
  });
});
