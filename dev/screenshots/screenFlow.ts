import { AppDriver } from '../browser/AppDriver';

/** Visits screens and states, and calls `captureState` on each. Screenshots and the accessibility scan share flows. */
export type ScreenFlow = (
  app: AppDriver,
  captureState: (stateName: string) => Promise<void>,
) => Promise<void>;

/** The wait before a capture. It covers a database read, image decoding and the animations. */
export const CAPTURE_DELAY_MS = 800;
