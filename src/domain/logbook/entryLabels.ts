import { STATUS_LABELS } from '../drone/labels';
import { formatCount, formatNumber, joinParts } from '../formatting';
import type { EntryKind, LogEntry } from './logEntry';

export const ENTRY_KIND_LABELS: Record<EntryKind, string> = {
  flight: 'Flight',
  crash: 'Crash',
  repair: 'Repair',
  partChange: 'Part change',
  note: 'Note',
  statusChange: 'Status change',
};

/** Shows the two largest units, as in "4 min 30 s" or "12 h 5 min". */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  return [
    hours > 0 && `${formatNumber(hours)} h`,
    minutes > 0 && `${minutes} min`,
    hours === 0 && seconds > 0 && `${seconds} s`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatEntryTitle(entry: LogEntry): string {
  if (entry.kind === 'statusChange' && entry.status !== null) {
    return `Set to ${STATUS_LABELS[entry.status]}`;
  }
  return joinParts([
    ENTRY_KIND_LABELS[entry.kind],
    entry.packCount > 0 && formatCount(entry.packCount, 'pack'),
    entry.durationSeconds !== null && formatDuration(entry.durationSeconds),
    entry.resetsService && 'serviced',
  ]);
}
