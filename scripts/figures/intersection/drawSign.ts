import { getInboundPose, SIDEWALK_WIDTH, type ArmLayout } from './arms';
import type { Layer } from './composeLayers';
import { formatTransform, getCircleBounds, movePose } from './geometry';

const SIGN_SIZE = 100;
const SIGN_MARGIN = 12;
/** Measured from the centre of the sign. */
const POST_LENGTH = 100;

/** Draws the sign of `arm` flat on the ground, upright for the driver who approaches it. */
export function drawSign(arm: ArmLayout, signId: string): Layer {
  const radius = SIGN_SIZE / 2;
  const inset = SIDEWALK_WIDTH + SIGN_MARGIN + radius;
  const center = getInboundPose(arm, arm.rightKerbDistance + inset, arm.width / 2 + inset);
  const post = `<path d="M0 0V${POST_LENGTH}" stroke="var(--dark-grey)" stroke-width="7"/>`;
  const sign = `<use href="#${signId}" x="${-radius}" y="${-radius}" width="${SIGN_SIZE}" height="${SIGN_SIZE}"/>`;
  return {
    markup: `<g ${formatTransform(center)}>${post}${sign}</g>`,
    bounds: [...getCircleBounds(center, radius), movePose(center, -POST_LENGTH)],
  };
}
