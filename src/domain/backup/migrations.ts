import { createDefaultRates } from '../rates/rates';
import type { JsonObject } from './backupFormat';

/** A parsed file whose records have not been validated. */
export interface BackupDocument extends JsonObject {
  schemaVersion: number;
  drones: JsonObject[];
}

function addSoftwareAndRates(document: BackupDocument): BackupDocument {
  return {
    ...document,
    schemaVersion: 2,
    drones: document.drones.map(drone => ({
      ...drone,
      software: {
        fcFirmware: 'other',
        fcVersion: '',
        fcTarget: '',
        escFirmware: 'other',
        escVersion: '',
        escPwmKhz: null,
      },
      rates: createDefaultRates('Betaflight'),
    })),
  };
}

function addSnapshots(document: BackupDocument): BackupDocument {
  return { ...document, schemaVersion: 3, snapshots: [] };
}

function addLogbook(document: BackupDocument): BackupDocument {
  return {
    ...document,
    schemaVersion: 4,
    drones: document.drones.map(drone => ({
      ...drone,
      startingPackCount: null,
      serviceIntervalPacks: null,
      serviceIntervalDays: null,
    })),
    logEntries: [],
    batteryPacks: [],
    packUses: [],
    resistanceReadings: [],
  };
}

/** The function at index n upgrades schemaVersion n + 1 to n + 2. */
const MIGRATIONS = [addSoftwareAndRates, addSnapshots, addLogbook];

export const CURRENT_SCHEMA_VERSION = MIGRATIONS.length + 1;

export function migrateDocument(document: BackupDocument): BackupDocument {
  return MIGRATIONS.slice(document.schemaVersion - 1).reduce(
    (previous, applyMigration) => applyMigration(previous),
    document,
  );
}
