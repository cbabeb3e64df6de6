import { sticks, vectors } from '../../../test/fixtures/rate-vectors.json';
import {
  buildCurvePath,
  calculateRateScale,
  calculateRotationRate,
  RATE_LIMIT,
} from './rateCurve';
import { mapRateColumns } from './rates';
import { RATE_TYPE_DEFINITIONS } from './rateTypes';
import { fromCliInteger } from './rateValues';

const supportedVectors = vectors.filter(
  vector => vector.rateLimit === RATE_LIMIT && !vector.quickRatesRcExpo,
);

test.each(supportedVectors)(
  '$rateType "$name" matches the firmware within 0.01 °/s',
  ({ rateType, cli, expectedDegreesPerSecond }) => {
    const { columns } = RATE_TYPE_DEFINITIONS[rateType];
    const axisRates = mapRateColumns(key =>
      fromCliInteger(cli[key], columns[key]),
    );
    const differences = sticks.map((stick, index) =>
      Math.abs(
        calculateRotationRate(rateType, axisRates, stick) -
          expectedDegreesPerSecond[index],
      ),
    );
    expect(Math.max(...differences)).toBeLessThan(0.01);
  },
);

test('a negative deflection mirrors the rate', () => {
  const { defaults } = RATE_TYPE_DEFINITIONS.Actual;
  expect(calculateRotationRate('Actual', defaults, -1)).toBe(-670);
});

test('Quick rates of zero do not rotate', () => {
  expect(
    calculateRotationRate('Quick', { rcRate: 0, superRate: 0, expo: 0 }, 0.5),
  ).toBe(0);
});

test.each([
  [0, [0, 50]],
  [850, [0, 250, 500, 750, 1000]],
  [1998, [0, 500, 1000, 1500, 2000]],
])('the scale for %i °/s has round ticks', (highestRate, ticks) => {
  expect(calculateRateScale(highestRate).ticks).toEqual(ticks);
});

test('the path runs from the bottom left to the full-stick rate', () => {
  const axisRates = { rcRate: 100, superRate: 500, expo: 0 };
  expect(
    buildCurvePath('Actual', axisRates, {
      width: 200,
      height: 100,
      maxRate: 1000,
    }),
  ).toMatch(/^M0\.0 100\.0L.*L200\.0 50\.0$/);
});
