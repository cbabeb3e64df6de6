import type { DroneStatus } from '../drone/drone';
import type { EntryKind } from './logEntry';

/** Returns the status to offer after a new entry, or null when none applies. */
export function getSuggestedStatus(
  kind: EntryKind,
  currentStatus: DroneStatus,
): DroneStatus | null {
  if (
    kind === 'crash' &&
    currentStatus !== 'maintenance' &&
    currentStatus !== 'retired'
  ) {
    return 'maintenance';
  }
  if (kind === 'partChange' && currentStatus === 'maintenance') {
    return 'ready';
  }
  return kind === 'repair' && currentStatus !== 'ready' ? 'ready' : null;
}
