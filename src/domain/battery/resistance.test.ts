import {
  buildTrendPath,
  calculateResistanceTicks,
  describeResistanceTrend,
  getHighestResistance,
  readingFormSchema,
} from './resistance';

const PLOT = { width: 100, height: 10, maxValue: 10 };

const buildReading = (date, ...cellMilliohms) => ({ date, cellMilliohms });

test('a cell takes a decimal comma and its unit', () => {
  const values = buildReading('2026-06-01', '4,2', '5 mΩ', '6mohm');
  expect(readingFormSchema.parse(values).cellMilliohms).toEqual([4.2, 5, 6]);
});

test('each invalid cell has its own error', () => {
  const values = buildReading('2026-06-01', '', '4', '0');
  expect(readingFormSchema.safeParse(values).error.issues).toMatchObject([
    { path: ['cellMilliohms', 0], message: 'Enter a number' },
    { path: ['cellMilliohms', 2], message: 'Enter 0.1 to 999 mΩ' },
  ]);
});

test.each([
  [[5, 7], '6 mΩ per cell, up 50% since 1 Jan 2026'],
  [[3, 3], '3 mΩ per cell, down 25% since 1 Jan 2026'],
  [[3.9, 4.1], '4 mΩ per cell, unchanged since 1 Jan 2026'],
])('from 4 mΩ to %j reads %j', (cellMilliohms, expectedText) => {
  expect(
    describeResistanceTrend(
      buildReading('2026-01-01', 4, 4),
      buildReading('2026-06-01', ...cellMilliohms),
    ),
  ).toBe(expectedText);
});

test.each([
  [0.1, [0, 1, 2, 3, 4]],
  [8.1, [0, 3, 6, 9, 12]],
])('the axis holds a cell of %d mΩ', (milliohms, expectedTicks) => {
  const readings = [buildReading('2026-01-01', 0.1, milliohms)];
  expect(calculateResistanceTicks(readings)).toEqual(expectedTicks);
});

test.each([
  ['by date', ['01', '02', '11'], 'M0.0 8.0L10.0 6.0L100.0 4.0'],
  ['evenly within a day', ['01', '01', '01'], 'M0.0 8.0L50.0 6.0L100.0 4.0'],
])('readings are spaced %s', (_, days, expectedPath) => {
  const readings = days.map((day, index) =>
    buildReading(`2026-06-${day}`, 2 * (index + 1)),
  );
  expect(buildTrendPath(readings, getHighestResistance, PLOT)).toBe(
    expectedPath,
  );
});
