/** The type of assets/generated/index.js, so that the type check needs no content build. */
import type { ContentBundle } from '../services/platform/createDeviceDependencies';

export const contentBundle: ContentBundle;
