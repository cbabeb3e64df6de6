import {
  countDaysBetween,
  formatDate,
  formatRelativeDate,
  toCalendarDate,
  type CalendarDate,
} from '../dates';
import type { Drone } from '../drone/drone';
import type { FieldRow } from '../drone/fieldRows';
import { formatCount, formatNumber } from '../formatting';
import { formatDuration } from './entryLabels';
import type { LogEntry } from './logEntry';

export interface FlightTotals {
  packCount: number;
  durationSeconds: number;
  lastFlownOn: CalendarDate | null;
  packCountSinceService: number;
}

/** What the cards and the General tab need to know of a drone's logbook. */
export interface LogSummary extends FlightTotals {
  lastServicedOn: CalendarDate | null;
  /** The latest crash, return to Ready, or status change with a note. */
  statusCause: Pick<LogEntry, 'kind' | 'date' | 'status' | 'note'> | null;
}

export type LogSummariesByDroneId = ReadonlyMap<string, LogSummary>;

export const EMPTY_LOG_SUMMARY: LogSummary = {
  packCount: 0,
  durationSeconds: 0,
  lastFlownOn: null,
  packCountSinceService: 0,
  lastServicedOn: null,
  statusCause: null,
};

export function addFlightTotals(
  summary: LogSummary,
  added: FlightTotals,
): LogSummary {
  const isLater = (added.lastFlownOn ?? '') > (summary.lastFlownOn ?? '');
  return {
    ...summary,
    packCount: summary.packCount + added.packCount,
    durationSeconds: summary.durationSeconds + added.durationSeconds,
    lastFlownOn: isLater ? added.lastFlownOn : summary.lastFlownOn,
    packCountSinceService:
      summary.packCountSinceService + added.packCountSinceService,
  };
}

/** Without today, the last flight is an absolute date, as print needs. */
export function listFlightTotalRows(
  drone: Drone,
  summary: LogSummary,
  today?: CalendarDate,
): FieldRow[] {
  const { packCount, durationSeconds, lastFlownOn } = summary;
  const formatDay = (date: CalendarDate): string =>
    today ? formatRelativeDate(date, today) : formatDate(date);
  return [
    {
      label: 'Packs flown',
      value: formatNumber((drone.startingPackCount ?? 0) + packCount),
    },
    { label: 'Flight time', value: formatDuration(durationSeconds) },
    { label: 'Last flown', value: lastFlownOn ? formatDay(lastFlownOn) : '' },
  ];
}

/** Returns why a drone is not flying, or null when it is Ready or the logbook does not say. */
export function getStatusReason(
  drone: Drone,
  summary: LogSummary,
): string | null {
  const cause = summary.statusCause;
  if (drone.status === 'ready' || cause === null) {
    return null;
  }
  if (cause.kind === 'statusChange') {
    return cause.status === drone.status ? cause.note : null;
  }
  const hasFlownSince = (summary.lastFlownOn ?? '') > cause.date;
  if (hasFlownSince) {
    return null;
  }
  return cause.note
    ? `Crash: ${cause.note}`
    : `Crashed on ${formatDate(cause.date)}`;
}

export interface ServiceStatus {
  isDue: boolean;
  label: string;
}

/** Returns null for a retired drone and for one without a service interval. */
export function getServiceStatus(
  drone: Drone,
  summary: LogSummary,
  today: CalendarDate,
): ServiceStatus | null {
  const remainders: { count: number; unit: string }[] = [];
  if (drone.serviceIntervalPacks !== null) {
    remainders.push({
      count: drone.serviceIntervalPacks - summary.packCountSinceService,
      unit: 'pack',
    });
  }
  if (drone.serviceIntervalDays !== null) {
    const startDate = summary.lastServicedOn ?? toCalendarDate(drone.createdAt);
    remainders.push({
      count: drone.serviceIntervalDays - countDaysBetween(startDate, today),
      unit: 'day',
    });
  }
  if (remainders.length === 0 || drone.status === 'retired') {
    return null;
  }
  if (remainders.some(({ count }) => count <= 0)) {
    return { isDue: true, label: 'Service due' };
  }
  const remaining = remainders.map(({ count, unit }) =>
    formatCount(count, unit),
  );
  return { isDue: false, label: `Service in ${remaining.join(' or ')}` };
}
