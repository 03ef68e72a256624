import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { STEP_MOTION_MS, useSceneMotion, type SceneMotion } from './useSceneMotion';
import { useMotionDuration } from '../context/ThemeContext';
import type { IntersectionStep } from '../domain/intersection';
import { countWords } from '../domain/text';

/** The time to read one word of a caption, on top of the motion. */
const CAPTION_MS_PER_WORD = 140;
/** With reduced motion, a step is one still at this fraction of its movement. */
const STILL_FRACTION = 0.35;

type PlaybackState = 'stopped' | 'playing' | 'paused';

export interface ScenePlayback {
  motion: SceneMotion;
  /** The step on screen, counted from 1; 0 before the first. */
  stepNumber: number;
  state: PlaybackState;
  togglePlayback: () => void;
  selectStep: (stepNumber: number) => void;
}

export function useScenePlayback(steps: IntersectionStep[]): ScenePlayback {
  const motion = useSceneMotion();
  const navigation = useNavigation();
  const isAnimated = useMotionDuration() > 0;
  const [stepNumber, setStepNumber] = useState(0);
  const [state, setState] = useState<PlaybackState>('stopped');
  const isPlaying = state === 'playing';

  function showStep(targetNumber: number): void {
    setStepNumber(targetNumber);
    if (isAnimated && targetNumber > 0) motion.playStep(targetNumber);
    else motion.showStill(Math.max(targetNumber - 1 + STILL_FRACTION, 0));
  }

  function togglePlayback(): void {
    setState(isPlaying ? 'paused' : 'playing');
    if (isPlaying) motion.pauseMotion();
    else if (state === 'stopped') showStep((stepNumber % steps.length) + 1);
    else if (isAnimated) motion.resumeStep(stepNumber);
  }

  function selectStep(targetNumber: number): void {
    setState('stopped');
    showStep(targetNumber);
  }

  const advanceStep = useEffectEvent(() =>
    stepNumber < steps.length ? showStep(stepNumber + 1) : setState('stopped'),
  );
  useEffect(() => {
    if (!isPlaying) return;
    const wordCount = countWords(steps[stepNumber - 1]?.caption ?? '');
    const timeout = setTimeout(() => advanceStep(), STEP_MOTION_MS + wordCount * CAPTION_MS_PER_WORD);
    return () => clearTimeout(timeout);
  }, [isPlaying, stepNumber, steps]);
  useEffect(() => navigation.addListener('blur', () => setState('stopped')), [navigation]);

  return { motion, stepNumber, state, togglePlayback, selectStep };
}
