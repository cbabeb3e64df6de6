import { buildOutput } from '../../../test/cliTexts';
import {
  assertCliTextSize,
  MAX_CLI_TEXT_BYTES,
  readCliText,
} from './readCliText';

const TEXT = buildOutput('Betaflight 4.5.1');

test('output with a header is read', () => {
  expect(readCliText(TEXT).fcVersion).toBe('4.5.1');
});

test('settings without a header are read', () => {
  expect(readCliText('set bat_capacity = 850\n').capacityMah).toBe(850);
});

test.each(['', 'diff all', 'Buy props\nset x = 1', '{"drones": []}'])(
  '%j is not CLI output',
  text => {
    expect(() => readCliText(text)).toThrow('This is not CLI output');
  },
);

test('text of exactly 1 MB is read', () => {
  expect(readCliText(TEXT.padEnd(MAX_CLI_TEXT_BYTES)).isCliOutput).toBe(true);
});

test('the size of text is counted in bytes', () => {
  const text = TEXT + '€'.repeat(MAX_CLI_TEXT_BYTES / 3);
  expect(() => readCliText(text)).toThrow('This text is over 1 MB');
});

test('a file over 1 MB is refused', () => {
  expect(() => assertCliTextSize(MAX_CLI_TEXT_BYTES + 1)).toThrow('over 1 MB');
});
