import fc from 'fast-check';
import { DRONE_RANGES } from '../drone/drone';
import { formatQuantity } from './numberRange';
import { formatUnambiguously, parseNumberInput } from './parseNumberInput';

const { capacityMah, cells, propSizeIn, weightG } = DRONE_RANGES;

test.each([
  ['', weightG, null],
  ['  ', weightG, null],
  ['0', weightG, 0],
  ['5000', weightG, 5000],
  [' 26,5 ', weightG, 26.5],
  ['26.5g', weightG, 26.5],
  [',5', weightG, 0.5],
  ['26.', weightG, 26],
  ['0.125', weightG, 0.125],
  ['1,300.5', weightG, 1300.5],
  ['1.300,5', weightG, 1300.5],
  ['26,125', weightG, 26.125],
  ['1300 MAH', capacityMah, 1300],
  ['1,300', capacityMah, 1300],
  ['1.300', capacityMah, 1300],
  ['1 300', capacityMah, 1300],
  ['1\u202f300', capacityMah, 1300],
  ['6S', cells, 6],
  ['5.1”', propSizeIn, 5.1],
  ['5 inches', propSizeIn, 5],
])('reads %j', (text, range, value) => {
  expect(parseNumberInput(text, range)).toEqual({ value });
});

test.each([
  ['g', weightG, 'Enter a number'],
  ['12 oz', weightG, 'Enter a number'],
  ['1.2.3', weightG, 'Enter a number'],
  ['1e3', weightG, 'Enter a number'],
  ['0x10', weightG, 'Enter a number'],
  ['4-6', cells, 'Enter a number'],
  ['-1', weightG, 'Enter 0 to 5,000 g'],
  ['5000.01', weightG, 'Enter 0 to 5,000 g'],
  ['13', cells, 'Enter 1 to 12S'],
  ['4,5', cells, 'Enter a whole number'],
  ['1,300', weightG, 'Do you mean 1300 or 1.3?'],
  ['1.125', weightG, 'Do you mean 1125 or 1.1250?'],
])('refuses %j', (text, range, error) => {
  expect(parseNumberInput(text, range)).toEqual({ error });
});

test('reads back every capacity as it is displayed', () => {
  fc.assert(
    fc.property(fc.integer(capacityMah), value => {
      const text = formatQuantity(value, capacityMah);
      expect(parseNumberInput(text, capacityMah)).toEqual({ value });
    }),
  );
});

test('reads back every weight that is formatted unambiguously', () => {
  fc.assert(
    fc.property(fc.nat(6000), milligrams => {
      const value = milligrams / 1000;
      const text = formatUnambiguously(String(value));
      expect(parseNumberInput(text, weightG)).toEqual({ value });
    }),
  );
});

test('accepts only whole numbers inside an integer range, whatever is typed', () => {
  const typedText = fc.string({ unit: fc.constantFrom(...'0159.,- ') });
  fc.assert(
    fc.property(typedText, text => {
      const value = parseNumberInput(text, capacityMah).value ?? 50;
      expect(Number.isInteger(value) && value >= 50 && value <= 30_000).toBe(
        true,
      );
    }),
    { numRuns: 2000 },
  );
});
