import type { QuestionIndex } from '../../domain/questionIndex';
import { applyAnswer } from '../../domain/questionStat';
import { DAY_MS } from '../../domain/readiness/assessRules';
import { estimatePassProbability } from '../../domain/readiness/estimatePassProbability';
import { selectTargetedQuestions } from '../../domain/readiness/selectTargetedQuestions';
import { TARGETED_SESSION_SIZE } from '../../domain/studySelection';
import { createSeededRandom } from '../createSeededRandom';

const CALL_COUNT = 51;
const STUDY_DURATION_MS = 100 * DAY_MS;

function measureMedianMs(action: () => unknown): number {
  const durations = Array.from({ length: CALL_COUNT }, () => {
    const startedAt = performance.now();
    action();
    return performance.now() - startedAt;
  });
  return durations.sort((a, b) => a - b)[Math.floor(CALL_COUNT / 2)] ?? NaN;
}

/** Measures with every question answered once, at random times and with random outcomes. */
export function measureDurations(index: QuestionIndex): { estimateMs: number; selectionMs: number } {
  const random = createSeededRandom(0);
  const now = STUDY_DURATION_MS;
  const stats = index
    .flatMap(({ questions }) => questions)
    .map(({ id, answer }) => {
      const givenAnswer = random() < 0.5;
      const isCorrect = givenAnswer === answer;
      return applyAnswer(null, { questionId: id, givenAnswer, isCorrect, answeredAt: random() * now });
    });
  const options = { count: TARGETED_SESSION_SIZE, now, random };
  return {
    estimateMs: measureMedianMs(() => estimatePassProbability(index, stats, now)),
    selectionMs: measureMedianMs(() => selectTargetedQuestions(index, stats, options)),
  };
}
