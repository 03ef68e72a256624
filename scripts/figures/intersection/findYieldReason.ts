import { findArm, type ArmLayout } from './arms';
import { normalizeAngle } from './geometry';
import type { Vehicle } from './schema';
import type { YieldReason } from '../../../domain/intersection';

const REASONS_BY_SIGN = new Map<string | undefined, YieldReason>([
  ['stop', 'stop-sign'],
  ['give-way', 'give-way-sign'],
]);
/** Counterclockwise angle from which an arm is ahead of a driver instead of on the right. */
const MIN_ONCOMING_ANGLE = 160;

/** Returns the counterclockwise angle from the origin arm of `vehicle` to the arm `armName`. */
function measureAngle(vehicle: Vehicle, armName: string, arms: ArmLayout[]): number {
  return normalizeAngle(findArm(arms, vehicle.from).angle - findArm(arms, armName).angle);
}

/** Returns whether `other` starts on the right side of the whole route of `vehicle`. */
function startsOnRight(vehicle: Vehicle, other: Vehicle, arms: ArmLayout[]): boolean {
  return measureAngle(vehicle, other.from, arms) < measureAngle(vehicle, vehicle.to, arms);
}

/** Two routes conflict if they enter the same arm, or if one starts and ends on opposite sides of the other. */
function haveConflict(vehicle: Vehicle, other: Vehicle, arms: ArmLayout[]): boolean {
  if (vehicle.stage !== 'approaching' || other.stage !== 'approaching') return false;
  if (vehicle.from === other.from) return false;
  if (vehicle.to === other.to) return true;
  // The outbound lane of a driver's own arm is on the left.
  const endsOnRight =
    other.to !== vehicle.from &&
    measureAngle(vehicle, other.to, arms) < measureAngle(vehicle, vehicle.to, arms);
  return startsOnRight(vehicle, other, arms) !== endsOnRight;
}

/**
 * Returns why `vehicle` must give way to `other`, or undefined if it need not.
 * Signs take precedence over trams, and trams over the right-hand rule (Codice della strada, art. 145).
 */
export function findYieldReason(
  vehicle: Vehicle,
  other: Vehicle,
  arms: ArmLayout[],
): YieldReason | undefined {
  if (!haveConflict(vehicle, other, arms)) return undefined;

  const signReason = REASONS_BY_SIGN.get(findArm(arms, vehicle.from).sign);
  const otherHasSign = REASONS_BY_SIGN.has(findArm(arms, other.from).sign);
  if (signReason && !otherHasSign) return signReason;
  if (!signReason && otherHasSign) return undefined;

  if (other.kind === 'tram' && vehicle.kind !== 'tram') return 'tram';
  if (vehicle.kind === 'tram' && other.kind !== 'tram') return undefined;

  if (!startsOnRight(vehicle, other, arms)) return undefined;
  return measureAngle(vehicle, other.from, arms) < MIN_ONCOMING_ANGLE ? 'right-side' : 'oncoming';
}
