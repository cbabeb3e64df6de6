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
