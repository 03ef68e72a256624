import {
  ARM_LENGTH,
  CURVE_OVERRUN,
  findArm,
  getInboundPose,
  getOutboundPose,
  MEDIAN_WIDTH,
  TRACK_OFFSET,
  type ArmLayout,
} from './arms';
import type { Layer } from './composeLayers';
import { connectPoses, formatCurvePath } from './curve';
import { formatTransform, movePose } from './geometry';
import type { Scene, Route } from './schema';

const RAIL_GAUGE = 38;
const LINE_WIDTH = 6;
const STOP_LINE_WIDTH = 16;
/** Distance from the start of the inbound lane to a transverse line or a median. */
const MARKING_SETBACK = 14;
const TRIANGLE_WIDTH = 20;
const TRIANGLE_HEIGHT = 26;
const MIN_TRIANGLE_PITCH = 26;
const CENTER_MARK_RADIUS = 13;

function drawTrack({ from, to }: Route, arms: ArmLayout[]): string {
  const origin = findArm(arms, from);
  const destination = findArm(arms, to);
  const rails = [TRACK_OFFSET - RAIL_GAUGE / 2, TRACK_OFFSET + RAIL_GAUGE / 2].map((offset) => {
    const entry = getInboundPose(origin, origin.inboundDistance + CURVE_OVERRUN, offset);
    const exit = getOutboundPose(destination, destination.outboundDistance + CURVE_OVERRUN, offset);
    return formatCurvePath(
      connectPoses(entry, exit),
      movePose(entry, -ARM_LENGTH),
      movePose(exit, ARM_LENGTH),
    );
  });
  return `<path d="${rails.join('')}" fill="none" stroke="var(--dark-grey)" stroke-width="3"/>`;
}

function drawEdgeLine({ from, to }: Route, arms: ArmLayout[]): string {
  const origin = findArm(arms, from);
  const destination = findArm(arms, to);
  const curve = connectPoses(
    getInboundPose(origin, origin.rightKerbDistance + CURVE_OVERRUN, origin.width / 2),
    getOutboundPose(destination, destination.leftKerbDistance + CURVE_OVERRUN, destination.width / 2),
  );
  const stroke = 'stroke="var(--white)" stroke-width="5" stroke-dasharray="11 11"';
  return `<path d="${formatCurvePath(curve)}" fill="none" ${stroke}/>`;
}

/** The triangle count is even, so that a trajectory in the middle of the lane passes between two. */
function drawGiveWayLine(laneWidth: number): string {
  const count = 2 * Math.floor(laneWidth / (2 * MIN_TRIANGLE_PITCH));
  const triangles = Array.from({ length: count }, (_, index) => {
    const x = ((index + 0.5) * laneWidth) / count;
    return `M${x - TRIANGLE_WIDTH / 2} 0h${TRIANGLE_WIDTH}L${x} ${TRIANGLE_HEIGHT}Z`;
  });
  return `<path d="${triangles.join('')}"/>`;
}

function drawArmMarkings(arm: ArmLayout): string {
  const elements: string[] = [];
  if (arm.median) {
    const shape = `x="${-MEDIAN_WIDTH / 2}" width="${MEDIAN_WIDTH}" height="${ARM_LENGTH}" rx="${MEDIAN_WIDTH / 2}"`;
    elements.push(`<rect ${shape} fill="var(--grass)" stroke="var(--sidewalk)" stroke-width="4"/>`);
  }
  if (arm.line) elements.push(`<rect x="${-LINE_WIDTH}" width="${LINE_WIDTH}" height="${ARM_LENGTH}"/>`);
  if (arm.line === 'give-way') elements.push(drawGiveWayLine(arm.width / 2));
  if (arm.line === 'stop') {
    elements.push(
      `<rect x="${-LINE_WIDTH}" width="${arm.width / 2 + LINE_WIDTH}" height="${STOP_LINE_WIDTH}"/>`,
    );
  }
  const origin = getInboundPose(arm, arm.inboundDistance + MARKING_SETBACK, 0);
  return `<g ${formatTransform(origin)} fill="var(--white)">${elements.join('')}</g>`;
}

/** Draws everything that lies on the asphalt: rails, medians and painted lines. */
export function drawMarkings({ tracks, edgeLine, centerMark }: Scene, arms: ArmLayout[]): Layer {
  const elements = [...tracks.map((track) => drawTrack(track, arms)), ...arms.map(drawArmMarkings)];
  if (edgeLine) elements.push(drawEdgeLine(edgeLine, arms));
  if (centerMark) elements.push(`<circle r="${CENTER_MARK_RADIUS}" fill="var(--white)"/>`);
  return { markup: elements.join(''), bounds: [] };
}
