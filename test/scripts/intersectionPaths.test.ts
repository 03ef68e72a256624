import { haveOverlap, listEdges, listFootprints, sweepFootprints } from './support/vehicleFootprints';
import { getPoseIndex, listRemainingLetters, POSE_SPACING } from '../../domain/intersection';
import { readPalette } from '../../scripts/figures/createFigureLinker';
import { buildIntersections } from '../../scripts/figures/intersection/buildIntersections';
import { interpolatePoint, measureDistance } from '../../scripts/figures/intersection/geometry';
import { rasterizeDrawing } from '../../scripts/figures/rasterizeDrawing';
import { FIGURES_DIRECTORY } from '../../scripts/paths';

/** Keeps the samples on the longest vehicle closer together than the width of a sidewalk. */
const SAMPLES_PER_EDGE = 20;
const MAX_DEGREES_PER_POSE = 20;

const { intersections, images } = buildIntersections(FIGURES_DIRECTORY);
const palette = readPalette(FIGURES_DIRECTORY);

const listConsecutivePairs = (items) => items.slice(1).map((item, index) => [items[index], item]);
const isOnCanvas = ({ x, y }, { width, height }) => x >= 0 && x < width && y >= 0 && y < height;

function sampleOutline(footprint) {
  return listEdges(footprint).flatMap(([start, end]) =>
    Array.from({ length: SAMPLES_PER_EDGE }, (_, index) =>
      interpolatePoint(start, end, index / SAMPLES_PER_EDGE),
    ),
  );
}

/** Returns a predicate for the points at which `background` shows a sidewalk or a median. */
async function createKerbDetector(background) {
  const { drawing } = images.find(({ assetName }) => assetName === background.assetName);
  // Antialiased road paint can have the colour of a sidewalk, so the mask has only two colours.
  const markup = drawing.markup.replace(/#[0-9A-F]{6}\b/g, (color) =>
    [palette.sidewalk, palette.grass].includes(color) ? 'white' : 'black',
  );
  const image = await rasterizeDrawing({ ...drawing, markup }, background.width);
  const mask = await image.extractChannel('red').raw().toBuffer();
  return (point) =>
    isOnCanvas(point, background) && mask[Math.floor(point.y) * background.width + Math.floor(point.x)] > 127;
}

test('43 scenes have steps', () => {
  expect(intersections).toHaveLength(43);
});

describe.each(intersections)('$figureId', ({ background, vehicles, steps }) => {
  const posePairs = vehicles
    .flatMap(({ parts }) => parts)
    .flatMap(({ poses }) => listConsecutivePairs(poses));

  // Disjoint swept areas cover every timing: simultaneous, or one after the other in either order.
  test('the areas that the vehicles occupy during a step are disjoint', () => {
    const overlaps = steps.flatMap((_step, stepIndex) => {
      const areas = vehicles
        .filter(({ letter }) => listRemainingLetters(steps, stepIndex).includes(letter))
        .map((vehicle) => ({
          letter: vehicle.letter,
          footprints: sweepFootprints(
            vehicle,
            getPoseIndex(vehicle, steps, stepIndex),
            getPoseIndex(vehicle, steps, stepIndex + 1),
          ),
        }));
      return areas.flatMap((area, index) =>
        areas
          .slice(index + 1)
          .filter((other) => haveOverlap(area.footprints, other.footprints))
          .map((other) => `step ${stepIndex}: ${area.letter} and ${other.letter}`),
      );
    });
    expect(overlaps).toEqual([]);
  });

  test('no vehicle touches a sidewalk or a median', async () => {
    const isOnKerb = await createKerbDetector(background);
    const offRoadVehicles = vehicles.filter((vehicle) =>
      sweepFootprints(vehicle, 0, vehicle.lastPoseIndex).some((footprint) =>
        sampleOutline(footprint).some(isOnKerb),
      ),
    );
    expect(offRoadVehicles.map(({ letter }) => letter)).toEqual([]);
  });

  test('every vehicle ends outside the canvas', () => {
    const points = vehicles
      .flatMap((vehicle) => listFootprints(vehicle, vehicle.lastPoseIndex))
      .flatMap(sampleOutline);
    expect(points.filter((point) => isOnCanvas(point, background))).toEqual([]);
  });

  // The axles travel POSE_SPACING; in a tight turn the centre follows a shorter arc.
  test('the poses are equally spaced, within 25%', () => {
    const ratios = posePairs.map(([start, end]) => measureDistance(start, end) / POSE_SPACING);
    expect(ratios.filter((ratio) => Math.abs(ratio - 1) > 0.25)).toEqual([]);
  });

  test('the angle is continuous', () => {
    const rotations = posePairs.map(([start, end]) => Math.abs(end.angle - start.angle));
    expect(Math.max(...rotations)).toBeLessThan(MAX_DEGREES_PER_POSE);
  });
});

test('every trailer stays on its hitch', () => {
  const gaps = intersections
    .flatMap(({ vehicles }) => vehicles.filter(({ parts }) => parts.length === 2))
    .flatMap((vehicle) => vehicle.parts[0].poses.map((_pose, index) => listFootprints(vehicle, index)))
    .map(([body, trailer]) =>
      measureDistance(interpolatePoint(body[2], body[3], 0.5), interpolatePoint(trailer[0], trailer[1], 0.5)),
    );
  expect(gaps.length).toBeGreaterThan(0);
  expect(Math.max(...gaps)).toBeLessThan(1);
});
