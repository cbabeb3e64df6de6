import { toCalendarDate, type CalendarDate } from '../dates';

const CHART_MONTH_COUNT = 12;

export interface MonthlyPackCount {
  /** YYYY-MM */
  month: string;
  packCount: number;
}

/** Returns the chart's months as YYYY-MM, oldest first, ending with today's month. */
export function listChartMonths(today: CalendarDate): string[] {
  const year = Number(today.slice(0, 4));
  const firstMonthIndex = Number(today.slice(5, 7)) - CHART_MONTH_COUNT;
  return Array.from({ length: CHART_MONTH_COUNT }, (_, offset) =>
    toCalendarDate(new Date(year, firstMonthIndex + offset, 15)).slice(0, 7),
  );
}

/** Gives every month a count, with 0 for the months that counts omits. */
export function fillMonths(
  months: string[],
  counts: MonthlyPackCount[],
): MonthlyPackCount[] {
  return months.map(
    month =>
      counts.find(count => count.month === month) ?? { month, packCount: 0 },
  );
}
