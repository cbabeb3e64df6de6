import fc from 'fast-check';
import {
  appendSuffix,
  formatCount,
  formatNumber,
  joinParts,
} from './formatting';

test('whole numbers are grouped as Intl groups them', () => {
  fc.assert(
    fc.property(fc.nat(), value => {
      expect(formatNumber(value)).toBe(value.toLocaleString('en-US'));
    }),
  );
});

test('decimals are not grouped', () => {
  expect(formatNumber(1234.56789)).toBe('1,234.56789');
});

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
  [1000, '1,000 entries'],
])('a count of %d reads %s', (count, text) => {
  expect(formatCount(count, 'entry', 'entries')).toBe(text);
});

test('empty parts leave no separator', () => {
  expect(joinParts(['', 'a', null, false, 'b'])).toBe('a · b');
});

test('text that is shortened for a suffix leaves no double space', () => {
  expect(appendSuffix('Long name', ' #2', 8)).toBe('Long #2');
});
