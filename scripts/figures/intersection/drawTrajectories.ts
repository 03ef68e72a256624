import type { Layer } from './composeLayers';
import { formatCurvePath } from './curve';
import { formatTransform, movePose } from './geometry';
import type { Trajectory } from './layOutVehicles';

const LINE_WIDTH = 8;
const CASING_WIDTH = 4;
const ARROWHEAD_LENGTH = 36;
const ARROWHEAD_WIDTH = 32;
const CASING_STROKE = 'stroke="var(--dark-grey)" stroke-linejoin="round"';

/** The continuous dark casing keeps a dashed line traceable where it crosses another. */
function drawLine({ start, curve, end }: Trajectory): string {
  const shape = `d="${formatCurvePath(curve, start, end)}" fill="none"`;
  return [
    `<path ${shape} ${CASING_STROKE} stroke-width="${LINE_WIDTH + 2 * CASING_WIDTH}"/>`,
    `<path ${shape} stroke="var(--white)" stroke-width="${LINE_WIDTH}" stroke-dasharray="21 10"/>`,
  ].join('');
}

function drawArrowhead({ end }: Trajectory): string {
  const shape = `d="M${-ARROWHEAD_WIDTH / 2} 0h${ARROWHEAD_WIDTH}L0 ${-ARROWHEAD_LENGTH}Z"`;
  const paint = `fill="var(--white)" ${CASING_STROKE} stroke-width="${2 * CASING_WIDTH}"`;
  return `<path ${shape} ${paint} paint-order="stroke" ${formatTransform(end)}/>`;
}

/** Draws dashed arrows, with every arrowhead above every line. */
export function drawTrajectories(trajectories: Trajectory[]): Layer {
  return {
    markup: [...trajectories.map(drawLine), ...trajectories.map(drawArrowhead)].join(''),
    bounds: trajectories.map(({ end }) => movePose(end, ARROWHEAD_LENGTH)),
  };
}
