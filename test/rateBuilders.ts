import fc from 'fast-check';
import { mapAxes, mapRateColumns, type Rates } from '../src/domain/rates/rates';
import {
  RATE_TYPE_DEFINITIONS,
  THROTTLE_EXPO_COLUMN,
  type RateColumn,
  type RateType,
} from '../src/domain/rates/rateTypes';
import { fromCliInteger } from '../src/domain/rates/rateValues';

function createValueArbitrary(column: RateColumn): fc.Arbitrary<number> {
  return fc
    .integer(column.cliRange)
    .map(value => fromCliInteger(value, column));
}

/** Any rates of rateType that the firmware can hold. */
export function createRatesArbitrary(rateType: RateType): fc.Arbitrary<Rates> {
  const { columns } = RATE_TYPE_DEFINITIONS[rateType];
  return fc.record({
    rateType: fc.constant(rateType),
    ...mapAxes(() =>
      fc.record(mapRateColumns(key => createValueArbitrary(columns[key]))),
    ),
    throttleExpo: createValueArbitrary(THROTTLE_EXPO_COLUMN),
  });
}

/** Rates with the same values on every axis. */
export function buildRates(
  rateType: RateType,
  rcRate: number,
  superRate: number,
  expo: number,
): Rates {
  return {
    rateType,
    ...mapAxes(() => ({ rcRate, superRate, expo })),
    throttleExpo: 0,
  };
}
