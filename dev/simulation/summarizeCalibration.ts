import type { CalibrationSample, StudyResult } from './simulateStudy';
import { sumBy } from '../../domain/collections';

export interface CalibrationSummary {
  meanAbsoluteError: number;
  /** Positive where the estimate is optimistic. */
  meanSignedError: number;
  readyCount: number;
  /** Samples estimated as ready whose true probability is below UNPREPARED_PROBABILITY. */
  falseReadyCount: number;
}

const READY_PROBABILITY = 0.9;
const UNPREPARED_PROBABILITY = 0.75;
const MAX_MEAN_ABSOLUTE_ERROR = 0.08;
const MAX_FALSE_READY_SHARE = 0.02;

export function summarizeCalibration(results: StudyResult[]): CalibrationSummary {
  const samples = results.flatMap((result) => result.samples);
  const computeMean = (getValue: (sample: CalibrationSample) => number): number =>
    sumBy(samples, getValue) / samples.length;
  const readySamples = samples.filter((sample) => sample.estimatedProbability >= READY_PROBABILITY);
  return {
    meanAbsoluteError: computeMean((sample) =>
      Math.abs(sample.estimatedProbability - sample.trueProbability),
    ),
    meanSignedError: computeMean((sample) => sample.estimatedProbability - sample.trueProbability),
    readyCount: readySamples.length,
    falseReadyCount: readySamples.filter((sample) => sample.trueProbability < UNPREPARED_PROBABILITY).length,
  };
}

export function meetsCalibrationTargets(summary: CalibrationSummary): boolean {
  return (
    summary.meanAbsoluteError <= MAX_MEAN_ABSOLUTE_ERROR &&
    summary.falseReadyCount <= MAX_FALSE_READY_SHARE * summary.readyCount
  );
}
