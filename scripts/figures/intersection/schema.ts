import { z } from 'zod';

// Lengths are in drawing units: a car is 60 wide and 126 long.
// Right and left are those of a driver who approaches the intersection.

const armSchema = z.strictObject({
  /** Direction in which the arm leaves the centre, in degrees clockwise from the top. */
  angle: z.number().min(0).lt(360),
  /** Distance between the kerbs. */
  width: z.number().positive().default(230),
  /** Distance of the arm's axis to the right of the centre. */
  offset: z.number().default(0),
  /** Cuts the corner with the next arm clockwise: lengths along this arm and along that one. */
  chamfer: z.tuple([z.number().positive(), z.number().positive()]).optional(),
  /** Whether a planted strip separates the two directions. */
  median: z.boolean().default(false),
  /** Line across the inbound lane, drawn together with a solid centre line. */
  line: z.enum(['give-way', 'stop']).optional(),
  /** Figure id of the sign on the right side. */
  sign: z.string().optional(),
});

/** Names of the origin arm and the destination arm. */
const routeSchema = z.strictObject({ from: z.string(), to: z.string() });

const vehicleSchema = routeSchema.extend({
  letter: z.string().regex(/^[A-Z]$/),
  /** Side of the vehicle on which the letter is drawn. */
  letterSide: z.enum(['right', 'left', 'rear']).default('right'),
  /** Selects the drawings in parts/vehicles. A tram ignores `lane` and follows the track of its route. */
  kind: z.enum(['car', 'bicycle', 'bus', 'trolleybus', 'tram', 'truck', 'truck-with-trailer']).default('car'),
  /** Palette name of the body colour. */
  color: z.string(),
  /** Palette name of a truck's cab colour, if it differs from `color`. */
  cabColor: z.string().optional(),
  /** Text on the roof of a bus or tram, or to the left of any other kind. */
  caption: z.string().optional(),
  /** Part id of a pictogram that identifies the vehicle, drawn in a box to its right. */
  callout: z.string().optional(),
  /** Position in the right half, from kerb to axis; `left` is the middle of the left half. */
  lane: z.enum(['outer', 'middle', 'inner', 'left']).default('middle'),
  /**
   * `approaching`: at the start of its trajectory. `completed`: at the end of it.
   * `departing`: on the destination arm, with only a short arrow ahead.
   */
  stage: z.enum(['approaching', 'completed', 'departing']).default('approaching'),
  /** Shape of a turn: a low value cuts the corner, a high value runs deep into the intersection. */
  turnDepth: z.number().positive().max(1.5).optional(),
  /** Fraction of the curve across the intersection that the arrow covers; above 1 it continues straight. */
  arrowLength: z.number().positive().max(1.5).default(1),
  /** Distance that the vehicle travels in its `advance` step. */
  advanceDistance: z.number().positive().optional(),
});

/** In Italian, the letters A, E and O are also words. */
const AMBIGUOUS_LETTER_PATTERN = /(?<!veicolo )\b[AEO]\b/;

const stepSchema = z.strictObject({
  /** The vehicles that move together. */
  letters: z.array(z.string()).min(1),
  /** `advance` stops at the centre; `clear` leaves the scene. */
  movement: z.enum(['advance', 'clear']),
  /** One sentence that gives the reason. */
  caption: z
    .string()
    .min(1)
    .refine((caption) => !AMBIGUOUS_LETTER_PATTERN.test(caption), 'Expected "veicolo" before A, E and O'),
});

export const sceneSchema = z
  .strictObject({
    /** Roads that meet, by name. */
    arms: z.record(z.string(), armSchema),
    /** Tram tracks, each just to the right of the axis of its route. */
    tracks: z.array(routeSchema).default([]),
    /** Route of a priority road that bends; a thin dashed line marks its right edge. */
    edgeLine: routeSchema.optional(),
    /** Whether a white dot marks the centre. */
    centerMark: z.boolean().default(false),
    vehicles: z.array(vehicleSchema).min(1),
    /** The order of passage. A scene without steps is only a still figure. */
    steps: z.array(stepSchema).default([]),
  })
  .refine(({ arms }) => Object.keys(arms).length >= 3, {
    path: ['arms'],
    error: 'Expected at least 3 arms',
  })
  .refine(
    ({ arms, tracks, edgeLine, vehicles }) =>
      [...tracks, ...vehicles, edgeLine].every((route) => !route || (route.from in arms && route.to in arms)),
    { path: ['arms'], error: 'Expected an arm for every "from" and "to" value' },
  )
  .refine(({ vehicles }) => new Set(vehicles.map(({ letter }) => letter)).size === vehicles.length, {
    path: ['vehicles'],
    error: 'Expected unique "letter" values',
  });

export type Arm = z.infer<typeof armSchema>;
export type Route = z.infer<typeof routeSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;
export type Scene = z.infer<typeof sceneSchema>;
