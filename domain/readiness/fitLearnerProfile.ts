import { sumBy } from '../collections';
import {
  applyLearning,
  getOutcomeProbability,
  inferUnknownProbability,
  type LearnerProfile,
} from './knowledgeTracing';
import type { RuleHistory } from './ruleHistory';

/** The whole range except 0 and 1, which no answer could revise. */
const UNKNOWN_SHARES = [0.02, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 0.98];
/** No learning at all, then from learning by statement to learning by rule. */
const LEARNING_STYLES = [
  { learningRate: 0, memorizationRate: 0 },
  { learningRate: 0.05, memorizationRate: 0.8 },
  { learningRate: 0.15, memorizationRate: 0.25 },
  { learningRate: 0.3, memorizationRate: 0.25 },
  { learningRate: 0.5, memorizationRate: 0.25 },
  { learningRate: 0.7, memorizationRate: 0.25 },
];
/** Most learning of a rule occurs within its first answers; the limit bounds the cost of the fit. */
const FITTED_OBSERVATIONS_PER_RULE = 6;

const CANDIDATE_PROFILES: LearnerProfile[] = UNKNOWN_SHARES.flatMap((unknownShare) =>
  LEARNING_STYLES.map((style) => ({ unknownShare, ...style })),
);

/** A node of a prefix tree: rules whose outcomes begin alike are evaluated once. */
interface OutcomeNode {
  ruleCount: number;
  afterError?: OutcomeNode;
  afterCorrect?: OutcomeNode;
}

function buildOutcomeTree(rules: RuleHistory[]): OutcomeNode {
  const root: OutcomeNode = { ruleCount: rules.length };
  for (const { observations } of rules) {
    let node = root;
    for (const { hasError } of observations.slice(0, FITTED_OBSERVATIONS_PER_RULE)) {
      node = hasError ? (node.afterError ??= { ruleCount: 0 }) : (node.afterCorrect ??= { ruleCount: 0 });
      node.ruleCount += 1;
    }
  }
  return root;
}

function computeLogLikelihood(root: OutcomeNode, profile: LearnerProfile): number {
  function sumBranch(node: OutcomeNode | undefined, hasError: boolean, prior: number): number {
    if (!node) return 0;
    const nextPrior = applyLearning(inferUnknownProbability(prior, hasError), hasError, profile);
    return node.ruleCount * Math.log(getOutcomeProbability(prior, hasError)) + sumChildren(node, nextPrior);
  }
  function sumChildren({ afterError, afterCorrect }: OutcomeNode, prior: number): number {
    return sumBranch(afterError, true, prior) + sumBranch(afterCorrect, false, prior);
  }
  return sumChildren(root, profile.unknownShare);
}

/** Returns the mean of the candidate profiles, each weighted by the likelihood of the answers under it. */
export function fitLearnerProfile(rules: RuleHistory[]): LearnerProfile {
  const tree = buildOutcomeTree(rules);
  const fits = CANDIDATE_PROFILES.map((profile) => ({
    profile,
    logLikelihood: computeLogLikelihood(tree, profile),
  }));
  // Subtracting the maximum prevents underflow.
  const maxLogLikelihood = Math.max(...fits.map(({ logLikelihood }) => logLikelihood));
  const candidates = fits.map(({ profile, logLikelihood }) => ({
    profile,
    weight: Math.exp(logLikelihood - maxLogLikelihood),
  }));
  const totalWeight = sumBy(candidates, ({ weight }) => weight);
  const computeMean = (key: keyof LearnerProfile): number =>
    sumBy(candidates, ({ profile, weight }) => weight * profile[key]) / totalWeight;

  return {
    unknownShare: computeMean('unknownShare'),
    learningRate: computeMean('learningRate'),
    memorizationRate: computeMean('memorizationRate'),
  };
}
