import { fillMonths, listChartMonths } from './monthlyPackCounts';

test.each([
  ['2026-01-01', '2025-02', '2026-01'],
  ['2026-03-31', '2025-04', '2026-03'],
  ['2026-12-31', '2026-01', '2026-12'],
])('on %s the chart has the 12 months from %s to %s', (today, first, last) => {
  const months = listChartMonths(today);
  expect(new Set(months).size).toBe(12);
  expect([months[0], months.at(-1)]).toEqual([first, last]);
});

test('a month without flights counts 0, and a month outside the chart is dropped', () => {
  const counts = [
    { month: '2026-06', packCount: 4 },
    { month: '2026-07', packCount: 9 },
  ];
  expect(fillMonths(['2026-05', '2026-06'], counts)).toEqual([
    { month: '2026-05', packCount: 0 },
    { month: '2026-06', packCount: 4 },
  ]);
});
