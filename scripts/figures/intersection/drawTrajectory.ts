import { ARM_LENGTH } from './arms';
import type { Layer } from './composeLayers';
import { connectPoses, formatCurvePath, truncateCurve, type Curve } from './curve';
import { createPose, formatPoint, movePose, reversePose, translatePoint, type Pose } from './geometry';
import type { VehicleLayout } from './layOutVehicles';
import { TRAJECTORY_STROKE, type Point, type Trajectory } from '../../../domain/intersection';

/** A curve, extended by straight segments from `start` and to `end`. */
interface Arrow {
  start: Point;
  curve: Curve;
  /** Base of the arrowhead. */
  end: Pose;
}

const ARROWHEAD_LENGTH = 24;
const ARROWHEAD_WIDTH = 22;
const DEPARTURE_ARROW_LENGTH = 40;

export function layOutArrow({ stage, front, path, arrowLength }: VehicleLayout): Arrow {
  if (stage === 'departing') {
    const end = movePose(front, DEPARTURE_ARROW_LENGTH);
    return { start: front, curve: connectPoses(front, end), end };
  }
  const curve = truncateCurve(path.curve, Math.min(arrowLength, 1));
  const curveEnd = reversePose(createPose(curve[3], curve[2]));
  return {
    start: stage === 'completed' ? movePose(path.entry, -ARM_LENGTH) : path.entry,
    curve,
    end: movePose(curveEnd, Math.max(arrowLength - 1, 0) * path.curveLength),
  };
}

/** Returns the path data of the arrow of `vehicle`, with the centre of the intersection at `origin`. */
export function createTrajectory(vehicle: VehicleLayout, origin: Point): Trajectory {
  const { start, curve, end } = layOutArrow(vehicle);
  const applyOrigin = (point: Point): Point => translatePoint(point, origin);
  const reversedCurve: Curve = [
    applyOrigin(curve[3]),
    applyOrigin(curve[2]),
    applyOrigin(curve[1]),
    applyOrigin(curve[0]),
  ];
  const arrowhead = [
    movePose(end, 0, -ARROWHEAD_WIDTH / 2),
    movePose(end, ARROWHEAD_LENGTH),
    movePose(end, 0, ARROWHEAD_WIDTH / 2),
  ];
  return {
    linePath: formatCurvePath(reversedCurve, applyOrigin(end), applyOrigin(start)),
    arrowheadPath: `M${arrowhead.map(applyOrigin).map(formatPoint).join('L')}Z`,
  };
}

/** Draws a thin black arrow; white on the asphalt is reserved for road paint. */
export function drawTrajectory(vehicle: VehicleLayout): Layer {
  const { linePath, arrowheadPath } = createTrajectory(vehicle, { x: 0, y: 0 });
  const stroke = `stroke-width="${TRAJECTORY_STROKE.width}" stroke-dasharray="${TRAJECTORY_STROKE.dashArray.join(' ')}"`;
  const elements = [
    `<path d="${linePath}" fill="none" stroke="var(--black)" ${stroke}/>`,
    `<path d="${arrowheadPath}" fill="var(--black)"/>`,
  ];
  return { markup: elements.join(''), bounds: [movePose(layOutArrow(vehicle).end, ARROWHEAD_LENGTH)] };
}
