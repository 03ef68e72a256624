import type { Drawing, DrawingResolver } from '../svg';
import { layOutArms, type ArmLayout } from './arms';
import { composeLayers, measureCanvas, type Canvas } from './composeLayers';
import { drawMarkings } from './drawMarkings';
import { drawRoad } from './drawRoad';
import { drawSign } from './drawSign';
import { drawTrajectory } from './drawTrajectory';
import { drawVehicle } from './drawVehicle';
import { layOutVehicles, type VehicleLayout } from './layOutVehicles';
import type { Scene } from './schema';

export interface DrawnIntersection {
  /** The still figure. */
  figure: Drawing;
  /** The still figure without vehicles, letters, annotations and trajectories. */
  background: Drawing;
  canvas: Canvas;
  arms: ArmLayout[];
  vehicles: VehicleLayout[];
}

/** Draws an intersection from above, on a square canvas. */
export function drawIntersection(scene: Scene, resolveDrawing: DrawingResolver): DrawnIntersection {
  const arms = layOutArms(scene.arms);
  const vehicles = layOutVehicles(scene, arms, resolveDrawing);
  const backgroundLayers = [
    drawRoad(arms),
    drawMarkings(scene, arms),
    ...arms.flatMap((arm) => (arm.sign ? [drawSign(arm, arm.sign)] : [])),
  ];
  const layers = [...backgroundLayers, ...vehicles.map(drawTrajectory), ...vehicles.flatMap(drawVehicle)];
  const canvas = measureCanvas(layers);
  return {
    figure: composeLayers(layers, canvas),
    background: composeLayers(backgroundLayers, canvas),
    canvas,
    arms,
    vehicles,
  };
}
