import { sumBy } from '../collections';
import { getOutcomeProbability, updateUnknownProbability, type LearnerProfile } from './knowledgeTracing';
import type { RuleHistory } from './ruleHistory';

/** The whole range except 0 and 1, which no answer could revise. */
const UNKNOWN_SHARES = [0.02, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 0.98];
/** From one careless error in three exams to about one in each. */
const SLIP_PROBABILITIES = [0.01, 0.025, 0.04];
/** No learning at all, then from learning by statement to learning by rule. */
const LEARNING_STYLES = [
  { learningRate: 0, memorizationRate: 0 },
  { learningRate: 0.05, memorizationRate: 0.7 },
  { learningRate: 0.2, memorizationRate: 0.4 },
  { learningRate: 0.4, memorizationRate: 0.2 },
  { learningRate: 0.6, memorizationRate: 0.2 },
];
/** Most learning of a rule occurs within its first answers; the limit bounds the cost of the fit. */
const FITTED_OBSERVATIONS_PER_RULE = 6;

const CANDIDATE_PROFILES: LearnerProfile[] = UNKNOWN_SHARES.flatMap((unknownShare) =>
  SLIP_PROBABILITIES.flatMap((slipProbability) =>
    LEARNING_STYLES.map((style) => ({ unknownShare, slipProbability, ...style })),
  ),
);

/** A node of a prefix tree: rules whose outcomes begin alike are evaluated once. */
interface OutcomeNode {
  hasError: boolean;
  ruleCount: number;
  children: OutcomeNode[];
}

function buildOutcomeTree(rules: RuleHistory[]): OutcomeNode[] {
  const roots: OutcomeNode[] = [];
  for (const { observations } of rules) {
    let siblings = roots;
    for (const { hasError } of observations.slice(0, FITTED_OBSERVATIONS_PER_RULE)) {
      let node = siblings.find((sibling) => sibling.hasError === hasError);
      if (!node) {
        node = { hasError, ruleCount: 0, children: [] };
        siblings.push(node);
      }
      node.ruleCount += 1;
      siblings = node.children;
    }
  }
  return roots;
}

function computeLogLikelihood(
  nodes: OutcomeNode[],
  unknownProbability: number,
  profile: LearnerProfile,
): number {
  let logLikelihood = 0;
  for (const { hasError, ruleCount, children } of nodes) {
    logLikelihood += ruleCount * Math.log(getOutcomeProbability(unknownProbability, hasError, profile));
    if (children.length === 0) continue;
    const nextProbability = updateUnknownProbability(unknownProbability, hasError, profile);
    logLikelihood += computeLogLikelihood(children, nextProbability, profile);
  }
  return logLikelihood;
}

/** Returns the mean of the candidate profiles, each weighted by the likelihood of the answers under it. */
export function fitLearnerProfile(rules: RuleHistory[]): LearnerProfile {
  const tree = buildOutcomeTree(rules);
  const fits = CANDIDATE_PROFILES.map((profile) => ({
    profile,
    logLikelihood: computeLogLikelihood(tree, profile.unknownShare, profile),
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
    slipProbability: computeMean('slipProbability'),
    learningRate: computeMean('learningRate'),
    memorizationRate: computeMean('memorizationRate'),
  };
}
