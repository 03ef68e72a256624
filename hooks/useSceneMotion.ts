import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

export const STEP_MOTION_MS = 2000;

export interface SceneMotion {
  /** The number of completed steps, with the current one as a fraction. It changes on the UI thread. */
  progress: SharedValue<number>;
  /** Drives the vehicles of a step, counted from 1, from their start. */
  playStep: (stepNumber: number) => void;
  /** Continues a paused step. */
  resumeStep: (stepNumber: number) => void;
  pauseMotion: () => void;
  showStill: (progressValue: number) => void;
}

export function useSceneMotion(): SceneMotion {
  const progress = useSharedValue(0);
  const easing = Easing.inOut(Easing.sin);
  return {
    progress,
    playStep: (stepNumber) =>
      progress.set(
        withSequence(
          withTiming(stepNumber - 1, { duration: 0 }),
          withTiming(stepNumber, { duration: STEP_MOTION_MS, easing }),
        ),
      ),
    resumeStep: (stepNumber) =>
      progress.set(
        withTiming(stepNumber, { duration: (stepNumber - progress.get()) * STEP_MOTION_MS, easing }),
      ),
    pauseMotion: () => cancelAnimation(progress),
    showStill: (progressValue) => progress.set(progressValue),
  };
}
