import type { DrawnIntersection } from './drawIntersection';
import { normalizeAngle } from './geometry';
import type { VehicleLayout } from './layOutVehicles';
import type { IntersectionStep } from '../../../domain/intersection';

/** Change of heading, in degrees, from which a vehicle turns. */
const MIN_TURN_ANGLE = 30;
const WEIGHTS = { vehicle: 4, turn: 1, obliqueArm: 1, reason: 3, advance: 12 };

function isTurning({ path }: VehicleLayout): boolean {
  const angle = normalizeAngle(path.exit.heading - path.entry.heading);
  return Math.min(angle, 360 - angle) >= MIN_TURN_ANGLE;
}

/** Returns a heuristic score that grows with the number of things that a learner must consider. */
export function rateDifficulty({ arms, vehicles }: DrawnIntersection, steps: IntersectionStep[]): number {
  const blockers = steps.flatMap(({ blockersByLetter }) => Object.values(blockersByLetter));
  return (
    WEIGHTS.vehicle * vehicles.filter(({ stage }) => stage === 'approaching').length +
    WEIGHTS.turn * vehicles.filter(isTurning).length +
    WEIGHTS.obliqueArm * arms.filter(({ angle }) => angle % 90 !== 0).length +
    WEIGHTS.reason * new Set(blockers.map(({ reason }) => reason)).size +
    WEIGHTS.advance * steps.filter(({ movement }) => movement === 'advance').length
  );
}
