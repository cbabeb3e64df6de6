import type { CalendarDate } from '../../../domain/dates';

/** Noon exists on every day, whereas a daylight saving change can skip midnight. */
export function toLocalNoon(date: CalendarDate): Date {
  // A date and time without an offset is parsed as local time.
  return new Date(`${date}T12:00:00`);
}
