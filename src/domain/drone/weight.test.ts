import fc from 'fast-check';
import { buildDrone } from '../../../test/builders';
import { convertFromGrams, formatListWeight, parseWeightInput } from './weight';

test.each([
  [{ auwG: 1250, dryWeightG: 800 }, 'g', '1,250 g'],
  [{ auwG: 0, dryWeightG: 800 }, 'g', '0 g'],
  [{ dryWeightG: 26.5 }, 'g', '26.5 g dry'],
  [{ auwG: 250 }, 'oz', '8.82 oz'],
  [{}, 'g', null],
])('the list shows %j in %s as %j', (weights, unit, expectedText) => {
  expect(formatListWeight(buildDrone(weights), unit)).toBe(expectedText);
});

test('the largest weight in ounces stays within 5,000 g', () => {
  expect(parseWeightInput('176.36', 'oz').value).toBeLessThanOrEqual(5000);
  expect(parseWeightInput('176.37', 'oz').error).toBe('Enter 0 to 176.36 oz');
});

test('typed ounces are displayed again as they were typed', () => {
  fc.assert(
    fc.property(fc.nat(17_636), hundredths => {
      const ounces = hundredths / 100;
      const grams = parseWeightInput(String(ounces), 'oz').value;
      expect(convertFromGrams(grams, 'oz')).toBe(ounces);
    }),
  );
});
