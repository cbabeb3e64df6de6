import type { Platform } from '../../src/platform/types';
import { createDatabase } from '../../src/services/database/database';
import { upsertEntry } from '../../src/services/database/repositories/logEntries';
import {
  batteryPacksTable,
  dronesTable,
  resistanceReadingsTable,
  snapshotsTable,
} from '../../src/services/database/tables';
import { createSampleDrones } from './sampleDrones';
import {
  createSampleEntries,
  createSamplePacks,
  createSampleReadings,
  createSampleSnapshots,
} from './sampleHistory';

/** Writes the sample fleet to an empty database. */
export function storeSampleFleet(platform: Platform): Promise<void> {
  return createDatabase(platform.openDatabase).write(async sql => {
    await dronesTable.insertAll(sql, createSampleDrones());
    await snapshotsTable.insertAll(sql, createSampleSnapshots());
    await batteryPacksTable.insertAll(sql, createSamplePacks());
    await resistanceReadingsTable.insertAll(sql, createSampleReadings());
    for (const entry of createSampleEntries()) {
      await upsertEntry(sql, entry);
    }
  });
}
