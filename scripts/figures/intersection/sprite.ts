import type { Drawing } from '../svg';
import { formatTransform, movePose, type Point, type Pose } from './geometry';

/** A drawing whose centre is at `pose` and whose top points along the heading. */
export interface Sprite {
  drawing: Drawing;
  pose: Pose;
}

export function listCorners({ drawing: { width, height }, pose }: Sprite): Point[] {
  return [height / 2, -height / 2].flatMap((forward) => [
    movePose(pose, forward, -width / 2),
    movePose(pose, forward, width / 2),
  ]);
}

export function formatSprite({ drawing, pose }: Sprite): string {
  const topLeft = movePose(pose, drawing.height / 2, -drawing.width / 2);
  return `<g ${formatTransform(topLeft)}>${drawing.markup}</g>`;
}
