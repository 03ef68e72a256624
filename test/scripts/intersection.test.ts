import { layOutArms } from '../../scripts/figures/intersection/arms';
import { measureCanvas } from '../../scripts/figures/intersection/composeLayers';
import { drawIntersection } from '../../scripts/figures/intersection/drawIntersection';
import { drawSign } from '../../scripts/figures/intersection/drawSign';
import { createTrajectory, layOutArrow } from '../../scripts/figures/intersection/drawTrajectory';
import { drawVehicle } from '../../scripts/figures/intersection/drawVehicle';
import { drawVehicleParts } from '../../scripts/figures/intersection/drawVehicleParts';
import { createPose, measureDistanceToLine, movePose } from '../../scripts/figures/intersection/geometry';
import { layOutVehicles } from '../../scripts/figures/intersection/layOutVehicles';
import { sceneSchema } from '../../scripts/figures/intersection/schema';

// The origin is the centre; x grows eastward and y southward. Every kerb is 100 from its axis.
const ARMS = {
  north: { angle: 0, width: 200 },
  east: { angle: 90, width: 200 },
  south: { angle: 180, width: 200 },
  west: { angle: 270, width: 200 },
};
const CAR = { letter: 'A', color: 'red', from: 'south', to: 'north' };

const resolveDrawing = () => ({ width: 60, height: 120, markup: '' });
const matchPoint = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

function parseIntersection(overrides) {
  return sceneSchema.parse({ arms: ARMS, vehicles: [CAR], ...overrides });
}

function layOutCars(...overrides) {
  const intersection = parseIntersection({ vehicles: overrides.map((fields) => ({ ...CAR, ...fields })) });
  return layOutVehicles(intersection, layOutArms(intersection.arms), resolveDrawing);
}

describe('poses', () => {
  test.each([
    [0, 3, -10],
    [90, 10, 3],
    [180, -3, 10],
    [270, -10, -3],
  ])('moves forward and to the right at heading %d', (heading, x, y) => {
    expect(movePose({ x: 0, y: 0, heading }, 10, 3)).toMatchObject(matchPoint(x, y));
  });

  test('measures the distance to an oblique line', () => {
    expect(measureDistanceToLine({ x: 0, y: 0, heading: 0 }, { x: -10, y: -5, heading: 45 })).toBeCloseTo(15);
  });

  test('measures no distance to a parallel line', () => {
    expect(measureDistanceToLine({ x: 0, y: 0, heading: 0 }, { x: 5, y: 0, heading: 180 })).toBeUndefined();
  });
});

describe('arms', () => {
  const layOutRoads = (arms) => layOutArms(parseIntersection({ arms }).arms);

  test('sorts the arms clockwise', () => {
    const arms = layOutRoads({ west: ARMS.west, north: ARMS.north, south: ARMS.south });
    expect(arms.map(({ name }) => name)).toEqual(['north', 'south', 'west']);
  });

  test('starts each kerb at the corner with the adjacent arm', () => {
    const [north] = layOutRoads({ ...ARMS, west: { angle: 270, width: 300 } });
    expect(north.rightKerbDistance).toBeCloseTo(150);
    expect(north.leftKerbDistance).toBeCloseTo(100);
  });

  test('cuts a chamfer from both arms of a corner', () => {
    const [north, east] = layOutRoads({ ...ARMS, north: { ...ARMS.north, chamfer: [10, 30] } });
    expect(north.leftKerbDistance).toBeCloseTo(110);
    expect(east.rightKerbDistance).toBeCloseTo(130);
  });

  test('draws a sign beyond the right kerb, upright for the approaching driver', () => {
    const [, east] = layOutRoads(ARMS);
    expect(drawSign(east, 'stop').markup).toContain('translate(182 -182) rotate(270)');
  });
});

describe('vehicles', () => {
  test.each([
    ['south', 'north', 50, 122, 0],
    ['west', 'east', -122, 50, 90],
    ['north', 'south', -50, -122, 180],
    ['east', 'west', 122, -50, 270],
  ])('approaches from the %s in the right lane', (from, to, x, y, heading) => {
    const [{ front }] = layOutCars({ from, to });
    expect(front).toEqual({ ...matchPoint(x, y), heading });
  });

  test('orders the lanes from the right kerb to the left half', () => {
    const offsets = ['outer', 'middle', 'inner', 'left'].map((lane) => layOutCars({ lane })[0].front.x);
    expect(offsets.map(Math.round)).toEqual([56, 50, 37, -50]);
  });

  test('keeps a tram on its track regardless of lane', () => {
    const [{ front, path }] = layOutCars({ kind: 'tram', lane: 'left' });
    expect([front.x, path.exit.x].map(Math.round)).toEqual([36, 36]);
  });

  test('starts a truck at the entry and its trailer directly behind it', () => {
    const parts = drawVehicleParts(layOutCars({ kind: 'truck-with-trailer' })[0]);
    expect(parts.map(({ getPose }) => getPose(0))).toMatchObject([matchPoint(50, 182), matchPoint(50, 302)]);
  });

  test('positions a completed vehicle beyond its arrowhead', () => {
    const [vehicle] = layOutCars({ to: 'east', stage: 'completed' });
    expect(vehicle.front.x - vehicle.length).toBeGreaterThan(layOutArrow(vehicle).end.x);
  });

  test('draws only a short straight arrow ahead of a departing vehicle', () => {
    const [vehicle] = layOutCars({ to: 'east', stage: 'departing' });
    const { front } = vehicle;
    expect(layOutArrow(vehicle)).toMatchObject({ start: front, end: matchPoint(front.x + 40, 50) });
  });

  test.each([
    ['right', '125 202'],
    ['left', '-25 202'],
    ['rear', '50 287'],
  ])('draws an upright letter on the %s side', (letterSide, expectedCenter) => {
    const [, letterLayer] = drawVehicle(layOutCars({ letterSide })[0]);
    expect(letterLayer.markup).toContain(`transform="translate(${expectedCenter})"`);
  });
});

describe('trajectories', () => {
  test.each([
    ['north', 50, -122, 0],
    ['east', 122, 50, 90],
    ['west', -122, -50, 270],
  ])('ends in the outbound lane of the %s arm', (to, x, y, heading) => {
    const [{ path }] = layOutCars({ to });
    expect(path.exit).toEqual({ ...matchPoint(x, y), heading });
  });

  test('is tangent to both lanes of a turn', () => {
    const [start, startHandle, endHandle, end] = layOutCars({ to: 'west' })[0].path.curve;
    expect(createPose(start, startHandle).heading).toBeCloseTo(0);
    expect(createPose(endHandle, end).heading).toBeCloseTo(-90);
  });

  test.each([
    [0.5, 0],
    [1.25, -183],
  ])('ends an arrow with arrowLength %d at y = %d', (arrowLength, y) => {
    expect(layOutArrow(layOutCars({ arrowLength })[0]).end).toMatchObject(matchPoint(50, y));
  });

  test('formats the line from the arrowhead to the vehicle, in canvas coordinates', () => {
    expect(createTrajectory(layOutCars({})[0], { x: 300, y: 200 })).toEqual({
      linePath: expect.stringMatching(/^M350 78L.*L350 322$/),
      arrowheadPath: 'M339 78L350 54L361 78Z',
    });
  });
});

describe('drawing', () => {
  test('centres the bounds of all layers on a padded square canvas', () => {
    const canvas = measureCanvas([
      { markup: '', bounds: [{ x: -100, y: 0 }] },
      { markup: '', bounds: [{ x: 300, y: 100 }] },
    ]);
    expect(canvas).toEqual({ size: 432, origin: { x: 116, y: 166 } });
  });

  test.each([
    ['figure', ['stop', 'vehicles/bus', 'letters/r']],
    ['background', ['stop']],
  ])('the %s references %j', (drawingName, expectedIds) => {
    const intersection = parseIntersection({
      arms: { ...ARMS, south: { ...ARMS.south, sign: 'stop' } },
      vehicles: [{ ...CAR, kind: 'bus', letter: 'R' }],
    });
    const { markup } = drawIntersection(intersection, resolveDrawing)[drawingName];
    expect(markup.match(/(?<=href="#)[^"]+/g)).toEqual(expectedIds);
  });

  test('only the figure has trajectories', () => {
    const { figure, background } = drawIntersection(parseIntersection(), resolveDrawing);
    expect(figure.markup).toContain('stroke-dasharray');
    expect(background.markup).not.toContain('stroke-dasharray');
  });

  test.each([
    ['two arms', { arms: { north: ARMS.north, south: ARMS.south } }, 'at least 3 arms'],
    ['a route to an unknown arm', { vehicles: [{ ...CAR, to: 'northeast' }] }, 'Expected an arm'],
    ['a duplicate letter', { vehicles: [CAR, CAR] }, 'Expected unique'],
  ])('rejects %s', (_title, overrides, expectedMessage) => {
    expect(() => parseIntersection(overrides)).toThrow(expectedMessage);
  });
});
