import type { DrawnIntersection } from './drawIntersection';
import { findYieldReason } from './findYieldReason';
import { measureDistance, roundPoint, translatePoint } from './geometry';
import type { VehicleLayout } from './layOutVehicles';
import type { Step } from './schema';
import { findConflictPoint } from './vehiclePath';
import { YIELD_REASONS, type Blocker, type IntersectionStep } from '../../../domain/intersection';
import { ContentError } from '../../ContentError';

/** Of the `others` that `vehicle` must wait for, returns that with the strongest reason, then the nearest. */
function findBlocker(
  vehicle: VehicleLayout,
  others: VehicleLayout[],
  { arms, canvas }: DrawnIntersection,
): Blocker | undefined {
  const nearestFirst = others.toSorted(
    (a, b) => measureDistance(vehicle.front, a.front) - measureDistance(vehicle.front, b.front),
  );
  for (const reason of YIELD_REASONS) {
    const blocker = nearestFirst.find((other) => findYieldReason(vehicle, other, arms) === reason);
    if (!blocker) continue;
    const point = translatePoint(findConflictPoint(vehicle.path, blocker.path), canvas.origin);
    return { letter: blocker.letter, reason, conflictPoint: roundPoint(point) };
  }
  return undefined;
}

/** Returns the rule that `step` breaks by moving or holding `vehicle`, if any. */
function findViolation(step: Step, vehicle: VehicleLayout, blocker: Blocker | undefined): string | undefined {
  if (!step.letters.includes(vehicle.letter)) return blocker ? undefined : 'waits although it has no blocker';
  if (step.movement === 'clear') return blocker && `must wait for ${blocker.letter} (${blocker.reason})`;
  if (blocker?.reason !== 'oncoming') return 'may advance only if all its blockers are oncoming';
  return vehicle.advanceDistance ? undefined : 'advances without "advanceDistance"';
}

/**
 * Adds the blockers to `steps`.
 * Throws a ContentError unless the steps clear every vehicle in the order that the right of way gives.
 */
export function resolveSteps(steps: Step[], drawn: DrawnIntersection): IntersectionStep[] {
  let remainingVehicles = drawn.vehicles;
  // A vehicle at the centre has passed the paths of those that waited for it, so it blocks none.
  let unmovedVehicles = drawn.vehicles;

  const resolvedSteps = steps.map((step, index) => {
    const absentLetter = step.letters.find(
      (letter) => !remainingVehicles.some((vehicle) => vehicle.letter === letter),
    );
    if (absentLetter) throw new ContentError(`steps.${index}: vehicle ${absentLetter} is not in the scene.`);

    const blockersByLetter: Record<string, Blocker> = {};
    for (const vehicle of remainingVehicles) {
      const blocker = findBlocker(vehicle, unmovedVehicles, drawn);
      const violation = findViolation(step, vehicle, blocker);
      if (violation) throw new ContentError(`steps.${index}: vehicle ${vehicle.letter} ${violation}.`);
      if (blocker && !step.letters.includes(vehicle.letter)) blockersByLetter[vehicle.letter] = blocker;
    }

    const isWaiting = ({ letter }: VehicleLayout): boolean => !step.letters.includes(letter);
    unmovedVehicles = unmovedVehicles.filter(isWaiting);
    if (step.movement === 'clear') remainingVehicles = remainingVehicles.filter(isWaiting);
    return { ...step, blockersByLetter };
  });

  const [unclearedVehicle] = remainingVehicles;
  if (unclearedVehicle)
    throw new ContentError(`steps: vehicle ${unclearedVehicle.letter} has no "clear" step.`);
  return resolvedSteps;
}
