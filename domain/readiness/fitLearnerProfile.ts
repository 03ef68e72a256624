import { sumBy } from '../collections';
import {
  getErrorProbability,
  getUnlearnedProbability,
  inferUnknownProbability,
  type LearnerProfile,
} from './knowledgeTracing';
import type { RuleHistory } from './ruleHistory';

/** The start of the search. With few answers the result stays near it. */
const INITIAL_PROFILE: LearnerProfile = { unknownShare: 0.4, learningRate: 0.3, slipProbability: 0.025 };
const PROFILE_KEYS = ['slipProbability', 'learningRate', 'unknownShare'] as const;
/** The step of each search round, from coarse to fine, as a factor of a parameter's odds. */
const SEARCH_ODDS_FACTORS = [3, 3, 2, 2, 1.5, 1.3, 1.2, 1.1];
/** Most learning of a rule occurs within its first answers; the limit bounds the cost of the fit. */
const FITTED_OBSERVATIONS_PER_RULE = 6;

/** A node of a prefix tree: rules whose outcomes begin alike are evaluated once. */
interface OutcomeNode {
  hasError: boolean;
  ruleCount: number;
  children: OutcomeNode[];
}

/** Returns the root nodes of the first answers' outcomes. */
function buildOutcomeTree(rules: RuleHistory[]): OutcomeNode[] {
  const roots: OutcomeNode[] = [];
  for (const { observations } of rules) {
    let nodes = roots;
    let depth = 0;
    for (const { hasError, retestOf } of observations) {
      if (retestOf) continue;
      let node = nodes[0]?.hasError === hasError ? nodes[0] : nodes[1];
      if (!node) {
        node = { hasError, ruleCount: 0, children: [] };
        nodes.push(node);
      }
      node.ruleCount += 1;
      nodes = node.children;
      depth += 1;
      if (depth === FITTED_OBSERVATIONS_PER_RULE) break;
    }
  }
  return roots;
}

function computeLogLikelihood(nodes: OutcomeNode[], prior: number, profile: LearnerProfile): number {
  const errorProbability = getErrorProbability(prior, profile);
  let logLikelihood = 0;
  for (const { hasError, ruleCount, children } of nodes) {
    logLikelihood += ruleCount * Math.log(hasError ? errorProbability : 1 - errorProbability);
    if (children.length === 0) continue;
    const nextPrior =
      inferUnknownProbability(prior, hasError, 1, profile) *
      getUnlearnedProbability(profile.learningRate, hasError);
    logLikelihood += computeLogLikelihood(children, nextPrior, profile);
  }
  return logLikelihood;
}

function multiplyOdds(probability: number, factor: number): number {
  return (probability * factor) / (probability * factor + 1 - probability);
}

function computeWeightedMean(candidates: { value: number; logLikelihood: number }[]): number {
  // Subtracting the maximum prevents underflow.
  const maxLogLikelihood = Math.max(...candidates.map(({ logLikelihood }) => logLikelihood));
  return (
    sumBy(candidates, ({ value, logLikelihood }) => value * Math.exp(logLikelihood - maxLogLikelihood)) /
    sumBy(candidates, ({ logLikelihood }) => Math.exp(logLikelihood - maxLogLikelihood))
  );
}

/** Coordinate search: each parameter in turn becomes the likelihood-weighted mean of itself and two neighbours. */
export function fitLearnerProfile(rules: RuleHistory[]): LearnerProfile {
  const tree = buildOutcomeTree(rules);
  const profile = { ...INITIAL_PROFILE };
  for (const oddsFactor of SEARCH_ODDS_FACTORS) {
    for (const key of PROFILE_KEYS) {
      const candidates = [1 / oddsFactor, 1, oddsFactor].map((factor) => {
        const value = multiplyOdds(profile[key], factor);
        const candidate = { ...profile, [key]: value };
        return { value, logLikelihood: computeLogLikelihood(tree, candidate.unknownShare, candidate) };
      });
      profile[key] = computeWeightedMean(candidates);
    }
  }
  return profile;
}
