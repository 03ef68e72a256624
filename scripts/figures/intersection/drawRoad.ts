import { ARM_LENGTH, getInboundPose, SIDEWALK_WIDTH, type ArmLayout } from './arms';
import type { Layer } from './composeLayers';
import {
  convertToRadians,
  createPose,
  formatPoint,
  measureDistance,
  movePose,
  normalizeAngle,
  type Point,
} from './geometry';

const CORNER_TANGENT_LENGTH = 40;
const MIN_CORNER_RADIUS = SIDEWALK_WIDTH + 4;
/** Deflection, in degrees, below which a kerb is straight. */
const MIN_DEFLECTION = 1;
/** Distance below which two vertices are the same. */
const VERTEX_TOLERANCE = 1;
const MIN_VISIBLE_KERB_LENGTH = 150;

/** Returns the vertices of the asphalt polygon, clockwise. */
function listOutlineVertices(arms: ArmLayout[]): Point[] {
  const vertices = arms.flatMap((arm) => [
    getInboundPose(arm, arm.rightKerbDistance, arm.width / 2),
    getInboundPose(arm, ARM_LENGTH, arm.width / 2),
    getInboundPose(arm, ARM_LENGTH, -arm.width / 2),
    getInboundPose(arm, arm.leftKerbDistance, -arm.width / 2),
  ]);
  return vertices.filter(
    (vertex, index) => measureDistance(vertex, vertices.at(index - 1) ?? vertex) > VERTEX_TOLERANCE,
  );
}

/** Returns the start point and the arc command that round `vertex`. */
function formatCorner(previous: Point, vertex: Point, next: Point): string {
  const backward = createPose(vertex, previous);
  const forward = createPose(vertex, next);
  const deflection = normalizeAngle(forward.heading - backward.heading) - 180;
  if (Math.abs(deflection) < MIN_DEFLECTION) return formatPoint(vertex);

  const tangentRatio = Math.tan(convertToRadians(Math.abs(deflection) / 2));
  const radius = Math.round(Math.max(MIN_CORNER_RADIUS, CORNER_TANGENT_LENGTH / tangentRatio));
  const start = formatPoint(movePose(backward, radius * tangentRatio));
  const end = formatPoint(movePose(forward, radius * tangentRatio));
  return `${start}A${radius} ${radius} 0 0 ${deflection > 0 ? 1 : 0} ${end}`;
}

/** Draws the asphalt and the sidewalks around it. */
export function drawRoad(arms: ArmLayout[]): Layer {
  const corners = listOutlineVertices(arms).map((vertex, index, vertices) =>
    formatCorner(vertices.at(index - 1) ?? vertex, vertex, vertices[(index + 1) % vertices.length] ?? vertex),
  );
  const paint = `fill="var(--asphalt)" stroke="var(--sidewalk)" stroke-width="${2 * SIDEWALK_WIDTH}"`;
  return {
    markup: `<path d="M${corners.join('L')}Z" ${paint} paint-order="stroke"/>`,
    bounds: arms.flatMap((arm) => [
      getInboundPose(arm, arm.rightKerbDistance + MIN_VISIBLE_KERB_LENGTH, arm.width / 2),
      getInboundPose(arm, arm.leftKerbDistance + MIN_VISIBLE_KERB_LENGTH, -arm.width / 2),
    ]),
  };
}
