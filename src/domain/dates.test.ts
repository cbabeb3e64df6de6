import {
  countDaysBetween,
  formatRelativeDate,
  formatTimestamp,
  timestampSchema,
  toCalendarDate,
} from './dates';

test('the first and the last minute of a local day have the same date', () => {
  expect(toCalendarDate(new Date(2026, 0, 5, 0, 0))).toBe('2026-01-05');
  expect(toCalendarDate(new Date(2026, 0, 5, 23, 59))).toBe('2026-01-05');
});

test.each([
  ['2026-03-07', '2026-03-30', 23],
  ['2028-02-28', '2028-03-01', 2],
  ['2027-01-01', '2026-12-31', -1],
])('from %s to %s are %d whole days', (start, end, dayCount) => {
  expect(countDaysBetween(start, end)).toBe(dayCount);
});

test.each([
  ['2027-01-01', 'Today'],
  ['2026-12-31', 'Yesterday'],
  ['2026-12-30', '30 Dec 2026'],
  ['2027-01-02', '2 Jan 2027'],
])('on New Year’s Day 2027, %s reads %s', (date, text) => {
  expect(formatRelativeDate(date, '2027-01-01')).toBe(text);
});

test('a timestamp is displayed in local time', () => {
  const timestamp = new Date(2026, 8, 3, 7, 5).toISOString();

  expect(formatTimestamp(timestamp)).toBe('3 Sep 2026, 07:05');
});

test('a timestamp with an offset is normalized to UTC', () => {
  expect(timestampSchema.parse('2026-03-12T01:00:00+02:00')).toBe(
    '2026-03-11T23:00:00.000Z',
  );
});

test.each(['2026-02-30T12:00:00Z', '2026-03-12', 'yesterday'])(
  '%s is not a timestamp',
  text => {
    expect(timestampSchema.safeParse(text).success).toBe(false);
  },
);
