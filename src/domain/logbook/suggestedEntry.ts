import type { Drone } from '../drone/drone';
import { createEntry, type TimelineEntry } from './logEntry';

/** Starts the entry that a pilot most likely wants: a repair when one is pending, otherwise a crash. */
export function createSuggestedEntry(
  drone: Drone,
  isServiceDue: boolean,
): TimelineEntry {
  const needsRepair = isServiceDue || drone.status === 'maintenance';
  return createEntry(drone.id, needsRepair ? 'repair' : 'crash', {
    resetsService: isServiceDue,
  });
}
