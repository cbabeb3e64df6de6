import type {
  BatteryPack,
  ResistanceReading,
} from '../domain/battery/batteryPack';
import type { RecordChanges } from '../domain/recordChanges';
import {
  selectPacksByIds,
  selectReadings,
} from './database/repositories/batteryPacks';
import { batteryPacksTable, resistanceReadingsTable } from './database/tables';
import type { Storage } from './storage';

export interface BatteryService {
  savePacks(packs: BatteryPack[]): Promise<RecordChanges>;
  deletePack(packId: string): Promise<RecordChanges>;
  loadReadings(packId: string): Promise<ResistanceReading[]>;
  saveReading(reading: ResistanceReading): Promise<RecordChanges>;
  deleteReading(readingId: string): Promise<RecordChanges>;
}

export function createBatteryService({ database }: Storage): BatteryService {
  return {
    savePacks: packs =>
      database.write(async sql => {
        for (const pack of packs) {
          await batteryPacksTable.upsertOne(sql, pack);
        }
        return {
          savedPacks: await selectPacksByIds(
            sql,
            packs.map(pack => pack.id),
          ),
        };
      }),

    async deletePack(packId) {
      await database.write(sql => batteryPacksTable.deleteById(sql, packId));
      return { deletedPackId: packId, changedCollections: ['logEntries'] };
    },

    loadReadings: packId => database.read(sql => selectReadings(sql, packId)),

    async saveReading(reading) {
      await database.write(sql =>
        resistanceReadingsTable.upsertOne(sql, reading),
      );
      return { changedCollections: ['resistanceReadings'] };
    },

    async deleteReading(readingId) {
      await database.write(sql =>
        resistanceReadingsTable.deleteById(sql, readingId),
      );
      return { changedCollections: ['resistanceReadings'] };
    },
  };
}
