import type { Drone } from '../domain/drone/drone';
import { createDroneCopy } from '../domain/drone/duplicateDrone';
import { createEntry } from '../domain/logbook/logEntry';
import type {
  LoadedRecords,
  OnDemandCollection,
  RecordChanges,
} from '../domain/recordChanges';
import type { PendingSnapshot } from '../domain/snapshot/snapshot';
import { selectAllPacks } from './database/repositories/batteryPacks';
import {
  selectAllLogSummaries,
  selectLogSummary,
} from './database/repositories/logSummaries';
import {
  dronesTable,
  logEntriesTable,
  snapshotsTable,
} from './database/tables';
import type { Storage } from './storage';

export interface FleetService {
  loadRecords(): Promise<LoadedRecords>;
  /** previous is the stored version of the drone, if there is one. */
  saveDrone(
    drone: Drone,
    previous: Drone | undefined,
    snapshots: PendingSnapshot[],
  ): Promise<RecordChanges>;
  duplicateDrone(source: Drone, existingNames: string[]): Promise<Drone>;
  deleteDrone(drone: Drone): Promise<RecordChanges>;
  /** Removes the files that an interrupted write left behind. */
  removeUnusedFiles(referencedPhotos: (string | null)[]): Promise<void>;
}

// Photo writes have one order: the new file, then the row, then removal of the old file.
export function createFleetService({
  database,
  photoStore,
  temporaryStorage,
}: Storage): FleetService {
  return {
    loadRecords: () =>
      database.read(async sql => {
        const drones = await dronesTable.selectAll(sql);
        const summaries = await selectAllLogSummaries(sql);
        const logSummaries = Array.from(summaries, ([id, summary]) => ({
          id,
          summary,
        }));
        return { drones, logSummaries, packs: await selectAllPacks(sql) };
      }),

    async saveDrone(drone, previous, snapshots) {
      const { id, status } = drone;
      const changes = await database.write(
        async (sql): Promise<RecordChanges> => {
          await dronesTable.upsertOne(sql, drone);
          for (const snapshot of snapshots) {
            await snapshotsTable.upsertOne(sql, { ...snapshot, droneId: id });
          }
          const changedCollections: OnDemandCollection[] =
            snapshots.length > 0 ? ['snapshots'] : [];
          if (previous === undefined || previous.status === status) {
            return { savedDrone: drone, changedCollections };
          }
          await logEntriesTable.upsertOne(
            sql,
            createEntry(id, 'statusChange', { status }),
          );
          const logSummary = { id, summary: await selectLogSummary(sql, id) };
          return {
            savedDrone: drone,
            logSummary,
            changedCollections: [...changedCollections, 'logEntries'],
          };
        },
      );
      if (previous && previous.photoUri !== drone.photoUri) {
        await photoStore.removePhoto(previous.photoUri);
      }
      return changes;
    },

    async duplicateDrone(source, existingNames) {
      const photoUri =
        source.photoUri && (await photoStore.copyPhoto(source.photoUri));
      const copy = createDroneCopy(source, existingNames, photoUri);
      try {
        await database.write(sql => dronesTable.upsertOne(sql, copy));
      } catch (error) {
        await photoStore.removePhoto(photoUri);
        throw error;
      }
      return copy;
    },

    async deleteDrone(drone) {
      await database.write(sql => dronesTable.deleteById(sql, drone.id));
      await photoStore.removePhoto(drone.photoUri);
      return {
        deletedDroneId: drone.id,
        changedCollections: ['logEntries', 'snapshots'],
      };
    },

    async removeUnusedFiles(referencedPhotos) {
      const referencedNames = new Set(referencedPhotos);
      for (const fileName of await photoStore.listFileNames()) {
        if (!referencedNames.has(fileName)) {
          await photoStore.removePhoto(fileName);
        }
      }
      await temporaryStorage.removeStaleFiles();
    },
  };
}
