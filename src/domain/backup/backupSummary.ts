import type { Backup, FleetRecords } from './backupFormat';
import { filterNewRecords, type StoredKeys } from './mergeRecords';

export interface RecordCounts {
  snapshots: number;
  logEntries: number;
  batteryPacks: number;
  resistanceReadings: number;
}

/** What a backup holds, compared with the stored fleet. */
export interface BackupSummary {
  /** The version of the file, before migration. */
  schemaVersion: number;
  exportedAt: string | null;
  droneCount: number;
  photoCount: number;
  /** Drones that Merge adds. */
  newDroneCount: number;
  /** Drones that Merge skips, because their id is stored. */
  existingDroneCount: number;
  /** Existing drones whose updatedAt is later in the backup. */
  newerDroneCount: number;
  currentDroneCount: number;
  currentPackCount: number;
  recordCounts: RecordCounts;
  /** Records that Merge adds. */
  newRecordCounts: RecordCounts;
  /** One sentence for the pilot per value that the import changes or omits. */
  adjustments: string[];
}

function countRecords(records: FleetRecords): RecordCounts {
  return {
    snapshots: records.snapshots.length,
    logEntries: records.logEntries.length,
    batteryPacks: records.batteryPacks.length,
    resistanceReadings: records.resistanceReadings.length,
  };
}

export function summarizeBackup(
  { schemaVersion, exportedAt, records, photos, adjustments }: Backup,
  stored: StoredKeys,
): BackupSummary {
  const newRecords = filterNewRecords(records, stored);
  const newerDrones = records.drones.filter(({ id, updatedAt }) => {
    const storedUpdatedAt = stored.drones.get(id);
    return storedUpdatedAt !== undefined && updatedAt > storedUpdatedAt;
  });
  return {
    schemaVersion,
    exportedAt,
    droneCount: records.drones.length,
    photoCount: photos.length,
    newDroneCount: newRecords.drones.length,
    existingDroneCount: records.drones.length - newRecords.drones.length,
    newerDroneCount: newerDrones.length,
    currentDroneCount: stored.drones.size,
    currentPackCount: stored.batteryPacks.size,
    recordCounts: countRecords(records),
    newRecordCounts: countRecords(newRecords),
    adjustments,
  };
}
