import { drawIntersection } from '../../scripts/figures/intersection/drawIntersection';
import { findYieldReason } from '../../scripts/figures/intersection/findYieldReason';
import { resolveSteps } from '../../scripts/figures/intersection/resolveSteps';
import { sceneSchema } from '../../scripts/figures/intersection/schema';

const ARM_NAMES = ['north', 'east', 'south', 'west'];

const resolveDrawing = () => ({ width: 60, height: 120, markup: '' });
const createVehicle = (letter, from, to, overrides) => ({ letter, from, to, color: 'red', ...overrides });
const createStep = (letters, movement = 'clear') => ({ letters: [...letters], movement, caption: 'Passa.' });

const NORTHBOUND = createVehicle('B', 'south', 'north');
const WESTBOUND = createVehicle('C', 'east', 'west');
const LEFT_TURNING = createVehicle('D', 'north', 'east', { advanceDistance: 240 });

function parseScene(vehicles, steps, signsByArm = {}) {
  const arms = ARM_NAMES.map((name, index) => [name, { angle: 90 * index, sign: signsByArm[name] }]);
  return sceneSchema.parse({ arms: Object.fromEntries(arms), vehicles, steps });
}

function resolveScene(vehicles, steps) {
  const scene = parseScene(vehicles, steps);
  const drawn = drawIntersection(scene, resolveDrawing);
  return { steps: resolveSteps(scene.steps, drawn), origin: drawn.canvas.origin };
}

describe('right of way', () => {
  /** Returns why the first vehicle gives way to the second, and why the second gives way to the first. */
  function findReasons(vehicles, signsByArm) {
    const drawn = drawIntersection(parseScene(vehicles, [], signsByArm), resolveDrawing);
    const [first, second] = drawn.vehicles;
    return [findYieldReason(first, second, drawn.arms), findYieldReason(second, first, drawn.arms)];
  }

  test.each([
    ['a vehicle from the right', [NORTHBOUND, WESTBOUND], {}, 'right-side'],
    ['a vehicle from the right that merges', [NORTHBOUND, { ...WESTBOUND, to: 'north' }], {}, 'right-side'],
    ['an oncoming vehicle in a left turn', [LEFT_TURNING, NORTHBOUND], {}, 'oncoming'],
    ['a tram from the left', [WESTBOUND, { ...NORTHBOUND, kind: 'tram' }], {}, 'tram'],
    ['a vehicle from the left at a stop sign', [WESTBOUND, NORTHBOUND], { east: 'stop' }, 'stop-sign'],
    [
      'a car as a tram at a sign',
      [{ ...WESTBOUND, kind: 'tram' }, NORTHBOUND],
      { east: 'give-way' },
      'give-way-sign',
    ],
    [
      'the right if both have a sign',
      [NORTHBOUND, WESTBOUND],
      { south: 'give-way', east: 'give-way' },
      'right-side',
    ],
  ])('gives way to %s', (_title, vehicles, signsByArm, expectedReason) => {
    expect(findReasons(vehicles, signsByArm)).toEqual([expectedReason, undefined]);
  });

  test.each([
    ['opposite directions', [NORTHBOUND, createVehicle('F', 'north', 'south')]],
    ['opposite left turns', [LEFT_TURNING, createVehicle('F', 'south', 'west')]],
    ['a right turn into the arm of the other vehicle', [WESTBOUND, createVehicle('F', 'south', 'east')]],
    ['the same origin', [NORTHBOUND, createVehicle('F', 'south', 'west')]],
    ['a departing vehicle', [NORTHBOUND, { ...WESTBOUND, stage: 'departing' }]],
  ])('finds no conflict for %s', (_title, vehicles) => {
    expect(findReasons(vehicles)).toEqual([undefined, undefined]);
  });
});

describe('blockers', () => {
  test('names the blocker, the reason and the point at which the paths cross', () => {
    const { steps, origin } = resolveScene([NORTHBOUND, WESTBOUND], [createStep('C'), createStep('B')]);
    const conflictPoint = { x: expect.closeTo(origin.x + 57.5, 0), y: expect.closeTo(origin.y - 57.5, -1) };
    expect(steps[0].blockersByLetter).toEqual({ B: { letter: 'C', reason: 'right-side', conflictPoint } });
  });

  test('a vehicle at the centre waits for the oncoming one and blocks none', () => {
    const { steps } = resolveScene(
      [NORTHBOUND, WESTBOUND, LEFT_TURNING],
      [createStep('D', 'advance'), createStep('C'), createStep('B'), createStep('D')],
    );
    const pairs = steps.map(({ blockersByLetter }) =>
      Object.entries(blockersByLetter).map(([letter, blocker]) => `${letter} after ${blocker.letter}`),
    );
    expect(pairs).toEqual([['B after C', 'C after D'], ['B after C', 'D after B'], ['D after B'], []]);
  });
});

describe('invalid steps', () => {
  test.each([
    ['an unknown letter', [createStep('Z')], 'steps.0: vehicle Z is not in the scene'],
    ['a vehicle that has left', [createStep('C'), createStep('C')], 'steps.1: vehicle C is not in the scene'],
    ['a vehicle that never leaves', [createStep('C')], 'vehicle B has no "clear" step'],
    ['a reversed order', [createStep('B'), createStep('C')], 'vehicle B must wait for C (right-side)'],
    ['conflicting vehicles in one step', [createStep('BC')], 'vehicle B must wait for C'],
    ['an advance with a vehicle on the right', [createStep('B', 'advance')], 'vehicle B may advance only if'],
    ['an advance without a blocker', [createStep('C', 'advance')], 'vehicle C may advance only if'],
  ])('rejects %s', (_title, steps, expectedMessage) => {
    expect(() => resolveScene([NORTHBOUND, WESTBOUND], steps)).toThrow(expectedMessage);
  });

  test('rejects a step that holds a vehicle without a blocker', () => {
    const vehicles = [NORTHBOUND, createVehicle('F', 'north', 'south')];
    expect(() => resolveScene(vehicles, [createStep('B'), createStep('F')])).toThrow(
      'vehicle F waits although',
    );
  });

  test('rejects an advance without advanceDistance', () => {
    const vehicles = [NORTHBOUND, WESTBOUND, { ...LEFT_TURNING, advanceDistance: undefined }];
    expect(() => resolveScene(vehicles, [createStep('D', 'advance')])).toThrow('without "advanceDistance"');
  });

  test('rejects a caption with a letter that reads as a word', () => {
    const step = { ...createStep('B'), caption: 'Il veicolo B passa prima di A.' };
    expect(() => parseScene([NORTHBOUND], [step])).toThrow('before A, E and O');
  });
});
