import { createSeededRandom } from '../../../dev/createSeededRandom';
import { computeDotProduct } from '../../../domain/math';
import { addDeviations, EMPTY_REGRESSION, fitSlopes } from '../../../domain/readiness/regression';

/** Returns the regressions of 25 topics, in which the error is exactly linear in the risk factors. */
function createRegressions(slopes: number[]) {
  const random = createSeededRandom(1);
  return Array.from({ length: 25 }, () => {
    let regression = EMPTY_REGRESSION;
    for (let count = 0; count < 200; count += 1) {
      const risks = slopes.map(() => random() - 0.5);
      regression = addDeviations(regression, [...risks, computeDotProduct(slopes, risks)], true);
    }
    return regression;
  });
}

test('only age has a slope without observations', () => {
  expect(fitSlopes([EMPTY_REGRESSION]).map(Math.sign)).toEqual([1, 0, 0, 0, 0]);
});

test('recovers the slopes of a linear relation', () => {
  const slopes = [0.3, 0, 0.5, 0.2, 0.4];
  expect(fitSlopes(createRegressions(slopes))).toEqual(slopes.map((slope) => expect.closeTo(slope, 1)));
});

test('a negative slope becomes 0', () => {
  expect(fitSlopes(createRegressions([0.2, -0.3, 0, 0, 0]))[1]).toBe(0);
});

test('a small effect of practice is not credited', () => {
  expect(fitSlopes(createRegressions([0, 0.015, 0, 0, 0]))[1]).toBe(0);
});

test('an error changes no slope', () => {
  const [regression] = createRegressions([0.3, 0, 0.5, 0.2, 0.4]);
  expect(fitSlopes([addDeviations(regression, [1, 1, 1, 1, 1, 1], false)])).toEqual(fitSlopes([regression]));
});
