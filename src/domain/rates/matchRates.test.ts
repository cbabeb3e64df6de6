import fc from 'fast-check';
import { buildRates, createRatesArbitrary } from '../../../test/rateBuilders';
import { calculateLargestDifference, matchRates } from './matchRates';
import { calculateRotationRate } from './rateCurve';
import { createDefaultRates, listRateValues, ratesSchema } from './rates';
import { RATE_TYPES } from './rateTypes';
import { getFirmwareWarning } from './rateValues';

const FREESTYLE_RATES = buildRates('Actual', 200, 800, 0.55);

test.each(RATE_TYPES)('%s keeps centre and full stick within 2%', rateType => {
  const { roll } = matchRates(FREESTYLE_RATES, rateType);
  const centreRate = calculateRotationRate(rateType, roll, 0.0001) / 0.0001;
  expect(Math.abs(centreRate - 200)).toBeLessThan(4);
  expect(Math.abs(calculateRotationRate(rateType, roll, 1) - 800)).toBeLessThan(
    16,
  );
});

test('the expo step is the one that fits best', () => {
  const source = createDefaultRates('Betaflight');
  const differences = Array.from({ length: 101 }, (_, step) =>
    calculateLargestDifference(
      source,
      buildRates('Actual', 200, 670, step / 100),
    ),
  );
  expect(calculateLargestDifference(source, matchRates(source, 'Actual'))).toBe(
    Math.min(...differences),
  );
});

test('a curve that the target type can draw is matched exactly', () => {
  expect(matchRates(buildRates('Betaflight', 1.2, 0.75, 0), 'KISS')).toEqual(
    buildRates('KISS', 1.2, 0.75, 0),
  );
});

test('each axis is matched on its own', () => {
  const source = {
    ...FREESTYLE_RATES,
    yaw: { rcRate: 100, superRate: 400, expo: 0 },
  };
  expect(matchRates(source, 'Quick')).toMatchObject({
    roll: { rcRate: 1, superRate: 800 },
    yaw: { rcRate: 0.5, superRate: 400 },
  });
});

test('throttle expo is kept', () => {
  expect(
    matchRates({ ...FREESTYLE_RATES, throttleExpo: 0.35 }, 'KISS').throttleExpo,
  ).toBe(0.35);
});

test.each(RATE_TYPES)(
  'any rates give %s values that the firmware and the app hold',
  rateType => {
    const sources = fc.oneof(
      ...RATE_TYPES.map(createRatesArbitrary),
      fc.constantFrom(
        buildRates('Quick', 0, 0, 0),
        buildRates('KISS', 2000, 2000, 1),
      ),
    );
    fc.assert(
      fc.property(sources, source => {
        const rates = ratesSchema.parse(matchRates(source, rateType));
        const warnings = listRateValues(rates).map(({ value, column }) =>
          getFirmwareWarning(value, column),
        );
        expect(warnings.filter(Boolean)).toEqual([]);
      }),
      { numRuns: 40 },
    );
  },
);

describe('the largest difference', () => {
  const fasterYaw = {
    ...FREESTYLE_RATES,
    yaw: { ...FREESTYLE_RATES.yaw, superRate: 900 },
  };

  test('covers all axes', () => {
    expect(calculateLargestDifference(FREESTYLE_RATES, fasterYaw)).toBe(100);
  });

  test('can cover one axis', () => {
    expect(calculateLargestDifference(FREESTYLE_RATES, fasterYaw, 'roll')).toBe(
      0,
    );
  });
});
