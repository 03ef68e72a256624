// Lengths are in canvas units. The origin is the top left corner, and a car is 60 wide and 126 long.

/** Distance that a vehicle travels between two consecutive poses. */
export const POSE_SPACING = 16;

/** Stroke of a trajectory's line in the still figure. */
export const TRAJECTORY_STROKE = { width: 5, dashArray: [12, 9] } as const;

export interface Point {
  x: number;
  y: number;
}

/** The centre of an image, and its clockwise rotation around that centre in degrees. */
export interface SpritePose extends Point {
  angle: number;
}

export interface IntersectionImage {
  assetName: string;
  width: number;
  height: number;
}

export interface VehiclePart extends IntersectionImage {
  /** From the start to outside the canvas. `angle` is continuous: it does not wrap at 360. */
  poses: SpritePose[];
}

/** The arrow of the still figure, as SVG path data. It can end before the vehicle's path does. */
export interface Trajectory {
  /** Runs from the arrowhead back to the vehicle, so that the dashes of merging lines coincide. */
  linePath: string;
  arrowheadPath: string;
}

export interface IntersectionVehicle {
  letter: string;
  /** The body, then the trailer if there is one. All parts have the same pose count. */
  parts: VehiclePart[];
  /** Pose index at which an `advance` ends; null if the vehicle has no such step. */
  advancePoseIndex: number | null;
  /** Pose index at which a `clear` ends. */
  lastPoseIndex: number;
  /** The disc with the letter, at pose index 0. */
  badge: Point & { radius: number };
  /** A word or pictogram beside the vehicle at pose index 0. */
  annotation: (IntersectionImage & { pose: SpritePose }) | null;
  trajectory: Trajectory;
}

/** In order of precedence. `oncoming`: the waiting vehicle turns left, and the blocker comes from ahead. */
export const YIELD_REASONS = ['stop-sign', 'give-way-sign', 'tram', 'right-side', 'oncoming'] as const;

export type YieldReason = (typeof YIELD_REASONS)[number];

/** The vehicle that another one must wait for. */
export interface Blocker {
  letter: string;
  reason: YieldReason;
  /** Where the two paths cross or merge. */
  conflictPoint: Point;
}

export interface IntersectionStep {
  /** The vehicles that move together. */
  letters: string[];
  /** `advance` stops at the centre; `clear` leaves the canvas. */
  movement: 'advance' | 'clear';
  caption: string;
  /** Has an entry for every vehicle that is still in the scene and is not in `letters`. */
  blockersByLetter: Record<string, Blocker>;
}

export interface Intersection {
  figureId: string;
  /** The road, markings and signs. Its size is the size of the canvas. */
  background: IntersectionImage;
  /** In alphabetical order. */
  vehicles: IntersectionVehicle[];
  steps: IntersectionStep[];
}

/** State of the exercise in which the learner picks the vehicle that moves next. */
export interface PracticeState {
  completedStepCount: number;
  wrongPickCount: number;
  /** `blocker` is null after a correct pick. */
  lastPick: { letter: string; blocker: Blocker | null } | null;
}

export const INITIAL_PRACTICE_STATE: PracticeState = {
  completedStepCount: 0,
  wrongPickCount: 0,
  lastPick: null,
};

/**
 * Applies the pick of `letter`. Any letter of the next step completes that whole step, because its vehicles
 * move together. Returns `state` itself if the vehicle is not in the scene.
 */
export function pickVehicle(steps: IntersectionStep[], state: PracticeState, letter: string): PracticeState {
  const step = steps[state.completedStepCount];
  if (step?.letters.includes(letter)) {
    return {
      ...state,
      completedStepCount: state.completedStepCount + 1,
      lastPick: { letter, blocker: null },
    };
  }
  const blocker = step?.blockersByLetter[letter];
  if (!blocker) return state;
  return { ...state, wrongPickCount: state.wrongPickCount + 1, lastPick: { letter, blocker } };
}

/** Returns the letters of the vehicles that are still in the scene, in alphabetical order. */
export function listRemainingLetters(steps: IntersectionStep[], completedStepCount: number): string[] {
  return [...new Set(steps.slice(completedStepCount).flatMap(({ letters }) => letters))].sort();
}

/** Returns the pose index of `vehicle` after the first `completedStepCount` steps. */
export function getPoseIndex(
  vehicle: IntersectionVehicle,
  steps: IntersectionStep[],
  completedStepCount: number,
): number {
  const movements = steps
    .slice(0, completedStepCount)
    .filter(({ letters }) => letters.includes(vehicle.letter))
    .map(({ movement }) => movement);
  if (movements.includes('clear')) return vehicle.lastPoseIndex;
  return movements.includes('advance') ? (vehicle.advancePoseIndex ?? 0) : 0;
}

/** Returns the pose at a fractional `poseIndex`, which is clamped to the range of `poses`. */
export function interpolatePose(poses: SpritePose[], poseIndex: number): SpritePose {
  'worklet';
  const index = Math.min(Math.max(poseIndex, 0), poses.length - 1);
  const start = poses[Math.floor(index)];
  const end = poses[Math.ceil(index)];
  if (!start || !end) throw new RangeError(`No pose at poseIndex ${poseIndex} of ${poses.length} poses.`);
  const fraction = index % 1;
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    angle: start.angle + (end.angle - start.angle) * fraction,
  };
}
