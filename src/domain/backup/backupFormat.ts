import type {
  BatteryPack,
  PackUse,
  ResistanceReading,
} from '../battery/batteryPack';
import type { Drone } from '../drone/drone';
import type { LogEntry } from '../logbook/logEntry';
import type { Snapshot } from '../snapshot/snapshot';

/** Every stored record. Each key names both a table and an array of the backup file. */
export interface FleetRecords {
  drones: Drone[];
  snapshots: Snapshot[];
  logEntries: LogEntry[];
  batteryPacks: BatteryPack[];
  packUses: PackUse[];
  resistanceReadings: ResistanceReading[];
}

export interface BackupPhoto {
  /** The id of the photo's drone. */
  id: string;
  base64: string;
}

/** A migrated and validated backup file, in which every reference resolves. */
export interface Backup {
  /** The version of the file, before migration. */
  schemaVersion: number;
  exportedAt: string | null;
  /** Every drone's photoUri is null. */
  records: FleetRecords;
  photos: BackupPhoto[];
  /** One sentence for the pilot per value that was changed or omitted. */
  adjustments: string[];
}

/** Takes a fraction from 0 to 1. Awaiting it lets the interface draw. */
export type ProgressReporter = (fraction: number) => Promise<void>;

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function countAllRecords(records: FleetRecords): number {
  return Object.values(records).reduce((sum, items) => sum + items.length, 0);
}

export function collectIds(items: { id: string }[]): Set<string> {
  return new Set(items.map(({ id }) => id));
}
