import type { PackWithCycles } from './battery/batteryPack';
import type { Drone } from './drone/drone';
import type { LogSummary } from './logbook/logSummary';

export interface DroneLogSummary {
  /** The drone's id. */
  id: string;
  summary: LogSummary;
}

/** The records that are kept in memory. */
export interface LoadedRecords {
  drones: Drone[];
  logSummaries: DroneLogSummary[];
  packs: PackWithCycles[];
}

/** The collections that screens read on demand. */
export type OnDemandCollection =
  'logEntries' | 'snapshots' | 'resistanceReadings' | 'safetyBackups';

/** What a committed write changed, so that nothing has to be reloaded. */
export interface RecordChanges {
  savedDrone?: Drone;
  deletedDroneId?: string;
  logSummary?: DroneLogSummary;
  savedPacks?: PackWithCycles[];
  deletedPackId?: string;
  changedCollections?: OnDemandCollection[];
}
