import * as z from 'zod';

/** A day without a time zone, as YYYY-MM-DD. It names the same day everywhere. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso.date();

/** An ISO 8601 instant, normalized to UTC so that text order is time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform(timestamp => new Date(timestamp).toISOString());

export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

/** Returns the day on which the instant falls in the device's time zone. */
export function toCalendarDate(instant: Date | string): CalendarDate {
  const date = new Date(instant);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

/** Takes YYYY-MM or YYYY-MM-DD and returns the short month name. */
export function formatMonth(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

export function formatDate(date: CalendarDate): string {
  return `${Number(date.slice(8))} ${formatMonth(date)} ${date.slice(0, 4)}`;
}

export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return (
    ['Today', 'Yesterday'][countDaysBetween(date, today)] ?? formatDate(date)
  );
}

export function formatTimestampDate(timestamp: string): string {
  return formatDate(toCalendarDate(timestamp));
}

export function formatTimestamp(timestamp: string): string {
  const localTime = new Date(timestamp).toTimeString().slice(0, 5);
  return `${formatTimestampDate(timestamp)}, ${localTime}`;
}
