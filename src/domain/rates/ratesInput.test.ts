import fc from 'fast-check';
import { buildRates, createRatesArbitrary } from '../../../test/rateBuilders';
import { createDefaultRates } from './rates';
import { parseRatesInput, ratesInputSchema, toRatesInput } from './ratesInput';
import { RATE_TYPES } from './rateTypes';

test.each(RATE_TYPES)('any %s rates survive the form', rateType => {
  fc.assert(
    fc.property(createRatesArbitrary(rateType), rates => {
      expect(parseRatesInput(toRatesInput(rates))).toEqual(rates);
    }),
  );
});

test('a value with three decimals is not read as a thousands group', () => {
  const rates = buildRates('Quick', 1.125, 670, 0.125);

  expect(parseRatesInput(toRatesInput(rates))).toEqual(rates);
});

test('each invalid value is reported at its own path', () => {
  const input = toRatesInput(createDefaultRates('Betaflight'));
  input.pitch.rcRate = '2.56';
  input.throttleExpo = '';

  const { issues } = ratesInputSchema.safeParse(input).error;

  expect(issues.map(issue => issue.path)).toEqual([
    ['pitch', 'rcRate'],
    ['throttleExpo'],
  ]);
  expect(parseRatesInput(input)).toBeNull();
});
