import type { Drawing, DrawingResolver } from '../svg';
import { layOutArms } from './arms';
import { composeLayers } from './composeLayers';
import { drawMarkings } from './drawMarkings';
import { drawRoad } from './drawRoad';
import { drawSign } from './drawSign';
import { drawTrajectories } from './drawTrajectories';
import { drawVehicle } from './drawVehicle';
import { layOutVehicles } from './layOutVehicles';
import type { Intersection } from './schema';

/** Draws an intersection from above, on a square canvas. */
export function drawIntersection(intersection: Intersection, resolveDrawing: DrawingResolver): Drawing {
  const arms = layOutArms(intersection.arms);
  const vehicles = layOutVehicles(intersection, arms, resolveDrawing);
  return composeLayers([
    drawRoad(arms),
    drawMarkings(intersection, arms),
    ...arms.flatMap((arm) => (arm.sign ? [drawSign(arm, arm.sign)] : [])),
    drawTrajectories(vehicles.map(({ trajectory }) => trajectory)),
    ...vehicles.flatMap(drawVehicle),
  ]);
}
