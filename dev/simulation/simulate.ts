import { parseArgs } from 'node:util';

import { LEARNER_MODELS, RULE_MODEL, type LearnerModel } from './learnerModels';
import { loadOfficialCourse } from './loadOfficialCourse';
import { canReachTarget, MAX_ANSWER_COUNT, simulateStudy, type StudyResult } from './simulateStudy';
import { addPeriodicExams, createNextStepStrategy, STUDY_STRATEGIES } from './studyStrategies';
import {
  meetsCalibrationTargets,
  summarizeCalibration,
  type CalibrationSummary,
} from './summarizeCalibration';
import { sumBy } from '../../domain/collections';
import { runCommand } from '../../scripts/runCommand';

type TableRow = Record<string, string | number | boolean>;
type StrategyResults = Map<string, StudyResult[]>;

/** Seeds from 13001 are reserved for reporting: tune on those below 2001. */
const OPTIONS = {
  'first-seed': { type: 'string', default: '13001' },
  'learner-count': { type: 'string', default: '40' },
  model: { type: 'string' },
} as const;
const RULE_MODEL_MIN_RANDOM_RATIO = 2;
const RULE_MODEL_MAX_NEXT_STEP_RATIO = 1.1;

function parsePositiveInteger(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new RangeError(`--${name} is "${text}", expected a positive integer.`);
  return Number(text);
}

function parseOptions(): { seeds: number[]; models: LearnerModel[] } {
  const { values } = parseArgs({ options: OPTIONS });
  const firstSeed = parsePositiveInteger('first-seed', values['first-seed']);
  const learnerCount = parsePositiveInteger('learner-count', values['learner-count']);
  const models = LEARNER_MODELS.filter(({ name }) => values.model === undefined || name === values.model);
  if (models.length === 0) {
    const names = LEARNER_MODELS.map(({ name }) => name).join(', ');
    throw new RangeError(`--model is "${values.model}", expected one of ${names}.`);
  }
  return { seeds: Array.from({ length: learnerCount }, (_, offset) => firstSeed + offset), models };
}

/** A run that did not reach the target counts as MAX_ANSWER_COUNT. */
function computeMeanAnswerCount(results: StudyResult[]): number {
  return Math.round(
    sumBy(results, (result) => result.answerCountToTarget ?? MAX_ANSWER_COUNT) / results.length,
  );
}

function createEfficiencyRow(model: LearnerModel, results: StrategyResults): TableRow {
  const getAnswerCount = (strategy: string): number => computeMeanAnswerCount(results.get(strategy) ?? []);
  const randomRatio = getAnswerCount('random') / getAnswerCount('targeted');
  const nextStepRatio = getAnswerCount('nextStep') / getAnswerCount('targeted');
  return {
    model: model.name,
    ...Object.fromEntries([...results.keys()].map((strategy) => [strategy, getAnswerCount(strategy)])),
    'unfinished runs': [...results.values()].flat().filter((run) => run.answerCountToTarget === null).length,
    'random / targeted': Number(randomRatio.toFixed(2)),
    'minimum met': randomRatio >= (model === RULE_MODEL ? RULE_MODEL_MIN_RANDOM_RATIO : 1),
    'nextStep / targeted': Number(nextStepRatio.toFixed(2)),
    ...(model === RULE_MODEL && { 'maximum met': nextStepRatio <= RULE_MODEL_MAX_NEXT_STEP_RATIO }),
  };
}

function formatCalibration(summary: CalibrationSummary): TableRow {
  const convertToPoints = (probability: number): number => Number((100 * probability).toFixed(1));
  return {
    'absolute error': convertToPoints(summary.meanAbsoluteError),
    'signed error': convertToPoints(summary.meanSignedError),
    'estimate >= 90%': summary.readyCount,
    'of which true < 75%': summary.falseReadyCount,
  };
}

async function runSimulation(): Promise<void> {
  const { seeds, models } = parseOptions();
  const { index, outlines } = await loadOfficialCourse();
  const strategies = { nextStep: createNextStepStrategy(outlines), ...STUDY_STRATEGIES };
  const efficiencyRows: TableRow[] = [];
  const calibrationRows: TableRow[] = [];

  for (const model of models) {
    console.log(`Simulating the ${model.name} model, seeds ${seeds[0]} to ${seeds.at(-1)}`);
    const results: StrategyResults = new Map();
    for (const [strategy, createSelector] of Object.entries(strategies)) {
      // Only an exam can have blanks, so without one no estimate could observe them.
      const modelStrategy = model.leavesBlanks ? addPeriodicExams(createSelector) : createSelector;
      const runs = seeds.map((seed) => simulateStudy(index, model, modelStrategy, seed));
      const summary = summarizeCalibration(runs);
      const isCalibrated = meetsCalibrationTargets(summary);
      results.set(strategy, runs);
      calibrationRows.push({
        model: model.name,
        strategy,
        ...formatCalibration(summary),
        'targets met': isCalibrated,
      });
      if (!isCalibrated) process.exitCode = 1;
    }
    if (canReachTarget(model)) efficiencyRows.push(createEfficiencyRow(model, results));
  }

  console.log('\nMean answers to a true pass probability of 90%');
  console.table(efficiencyRows);
  console.log('\nCalibration by model and strategy, in percentage points (a missed target sets exit code 1)');
  console.table(calibrationRows);
}

runCommand(runSimulation);
