import {
  batteryPackSchema,
  packUseSchema,
  resistanceReadingSchema,
  type BatteryPack,
  type PackUse,
  type ResistanceReading,
} from '../../domain/battery/batteryPack';
import { droneSchema, type Drone } from '../../domain/drone/drone';
import { logEntrySchema, type LogEntry } from '../../domain/logbook/logEntry';
import { snapshotSchema, type Snapshot } from '../../domain/snapshot/snapshot';
import { createTable, listColumns } from './table';

export const dronesTable = createTable<Drone>({
  name: 'drones',
  columns: listColumns(droneSchema),
  jsonColumns: ['components', 'power', 'software', 'rates'],
});

export const snapshotsTable = createTable<Snapshot>({
  name: 'snapshots',
  columns: listColumns(snapshotSchema),
});

export const logEntriesTable = createTable<LogEntry>({
  name: 'logEntries',
  columns: listColumns(logEntrySchema),
  booleanColumns: ['resetsService'],
});

export const batteryPacksTable = createTable<BatteryPack>({
  name: 'batteryPacks',
  columns: listColumns(batteryPackSchema),
  booleanColumns: ['isRetired'],
});

export const packUsesTable = createTable<PackUse>({
  name: 'packUses',
  columns: listColumns(packUseSchema),
});

export const resistanceReadingsTable = createTable<ResistanceReading>({
  name: 'resistanceReadings',
  columns: listColumns(resistanceReadingSchema),
  jsonColumns: ['cellMilliohms'],
});
