import { RATE_TYPE_DEFINITIONS } from './rateTypes';
import {
  formatRateValue,
  fromCliInteger,
  getFirmwareWarning,
  parseRateInput,
  toCliInteger,
} from './rateValues';

function getColumn(rateType: string, key: string) {
  return RATE_TYPE_DEFINITIONS[rateType].columns[key];
}

test.each([
  ['Betaflight', 'rcRate', 1, '1.0'],
  ['Betaflight', 'rcRate', 1.25, '1.25'],
  ['Betaflight', 'expo', 0, '0'],
  ['Raceflight', 'expo', 0.29, '29'],
  ['Actual', 'superRate', 1200, '1200'],
])('%s %s %d is displayed as %s', (rateType, key, value, text) => {
  expect(formatRateValue(value, getColumn(rateType, key))).toBe(text);
});

test.each([
  ['Betaflight', 'rcRate', '2,55', { value: 2.55 }],
  ['Betaflight', 'rcRate', '0', { error: 'Enter 0.01 to 2.55' }],
  ['Betaflight', 'superRate', '70', { error: 'Enter 0 to 1' }],
  ['Actual', 'superRate', '850 deg/s', { value: 850 }],
  ['Actual', 'expo', '', { error: 'Enter a number' }],
  ['KISS', 'superRate', '2000', { value: 2000 }],
  ['Raceflight', 'expo', '101', { error: 'Enter 0 to 100' }],
])('%s %s %j parses to %j', (rateType, key, text, result) => {
  expect(parseRateInput(text, getColumn(rateType, key))).toEqual(result);
});

test.each([
  ['Actual', 'superRate', 675, 'Firmware rounds this to 680'],
  ['Actual', 'rcRate', 0, 'Firmware holds 10 to 2,000'],
  ['KISS', 'superRate', 70, 'Firmware holds 0 to 0.99'],
  ['Raceflight', 'expo', 0.504, 'Firmware rounds this to 50'],
])('%s %s %d warns: %s', (rateType, key, value, warning) => {
  expect(getFirmwareWarning(value, getColumn(rateType, key))).toBe(warning);
});

test('every value that the firmware holds survives display and typing, without a warning', () => {
  const columns = Object.values(RATE_TYPE_DEFINITIONS).flatMap(definition =>
    Object.values(definition.columns),
  );
  for (const column of columns) {
    const { min, max } = column.cliRange;
    for (let cliInteger = min; cliInteger <= max; cliInteger += 1) {
      const text = formatRateValue(fromCliInteger(cliInteger, column), column);
      const { value } = parseRateInput(text, column);
      expect(toCliInteger(value, column)).toBe(cliInteger);
      expect(getFirmwareWarning(value, column)).toBeNull();
    }
  }
});
