import { parseArgs } from 'node:util';

import { LEARNER_MODELS, RULE_MODEL, type LearnerModel } from './learnerModels';
import { loadOfficialIndex } from './loadOfficialIndex';
import { MAX_ANSWER_COUNT, simulateStudy, type StudyResult } from './simulateStudy';
import {
  createExamReviewSelector,
  createRandomSelector,
  createTargetedSelector,
  type StudyStrategy,
} from './studyStrategies';
import {
  meetsCalibrationTargets,
  summarizeCalibration,
  type CalibrationSummary,
} from './summarizeCalibration';
import { sumBy } from '../../domain/collections';
import { runCommand } from '../../scripts/runCommand';

type TableRow = Record<string, string | number | boolean>;
type StrategyResults = Record<'targeted' | 'random' | 'examReview', StudyResult[]>;

/** Seeds from 3001 are reserved for reporting: tune on those below 2001. */
const OPTIONS = {
  'first-seed': { type: 'string', default: '3001' },
  'learner-count': { type: 'string', default: '12' },
  model: { type: 'string' },
} as const;
const RULE_MODEL_TARGET_RATIO = 2;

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
  const targetedCount = computeMeanAnswerCount(results.targeted);
  const randomCount = computeMeanAnswerCount(results.random);
  const examReviewCount = computeMeanAnswerCount(results.examReview);
  return {
    model: model.name,
    targeted: targetedCount,
    random: randomCount,
    examReview: examReviewCount,
    'random ratio': Number((randomCount / targetedCount).toFixed(2)),
    'examReview ratio': Number((examReviewCount / targetedCount).toFixed(2)),
    'unfinished runs': Object.values(results)
      .flat()
      .filter((result) => result.answerCountToTarget === null).length,
    'target met': randomCount / targetedCount >= (model === RULE_MODEL ? RULE_MODEL_TARGET_RATIO : 1),
  };
}

function formatCalibration(summary: CalibrationSummary): TableRow {
  const convertToPoints = (probability: number): number => Number((100 * probability).toFixed(1));
  return {
    'absolute error': convertToPoints(summary.meanAbsoluteError),
    'signed error': convertToPoints(summary.meanSignedError),
    'last five exams': convertToPoints(summary.baselineMeanAbsoluteError),
    'estimate >= 90%': summary.readyCount,
    'of which true < 75%': summary.falseReadyCount,
  };
}

async function runSimulation(): Promise<void> {
  const { seeds, models } = parseOptions();
  const index = await loadOfficialIndex();
  const efficiencyRows: TableRow[] = [];
  const modelRows: TableRow[] = [];
  const strategyRows: TableRow[] = [];

  for (const model of models) {
    console.log(`Simulating the ${model.name} model, seeds ${seeds[0]} to ${seeds.at(-1)}`);
    const simulateLearners = (strategy: StudyStrategy): StudyResult[] =>
      seeds.map((seed) => simulateStudy(index, model, strategy, seed));
    const results: StrategyResults = {
      targeted: simulateLearners(createTargetedSelector),
      random: simulateLearners(createRandomSelector),
      examReview: simulateLearners(createExamReviewSelector),
    };
    efficiencyRows.push(createEfficiencyRow(model, results));
    for (const [strategy, strategyResults] of Object.entries(results)) {
      strategyRows.push({
        model: model.name,
        strategy,
        ...formatCalibration(summarizeCalibration(strategyResults)),
      });
    }
    const summary = summarizeCalibration(Object.values(results).flat());
    const isCalibrated = meetsCalibrationTargets(summary);
    modelRows.push({ model: model.name, ...formatCalibration(summary), 'targets met': isCalibrated });
    if (!isCalibrated) process.exitCode = 1;
  }

  console.log('\nMean answers to a true pass probability of 90%');
  console.table(efficiencyRows);
  console.log('\nCalibration by model, in percentage points (a missed target sets exit code 1)');
  console.table(modelRows);
  console.log('\nCalibration by model and strategy');
  console.table(strategyRows);
}

runCommand(runSimulation);
