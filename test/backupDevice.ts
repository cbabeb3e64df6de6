import { Buffer } from 'buffer';
import { readFileSync } from 'node:fs';
import { createId } from '../src/domain/createId';
import {
  createBackupService,
  type ImportMode,
} from '../src/services/backup/backupService';
import {
  insertFleetRecords,
  selectFleetRecords,
} from '../src/services/backup/fleetRecords';
import { createStorage } from '../src/services/storage';
import type { Fleet } from './arbitraries';
import {
  buildEntry,
  buildFullDrone,
  buildPack,
  buildSnapshot,
} from './builders';
import { createTestPlatform, type TestPlatform } from './fakes/testPlatform';

export const EMPTY_FLEET: Fleet = {
  drones: [],
  snapshots: [],
  logEntries: [],
  batteryPacks: [],
  packUses: [],
  resistanceReadings: [],
  photos: new Map(),
};

export function ignoreProgress() {}

export function readFixture(schemaVersion: number): string {
  return readFileSync(
    `${__dirname}/fixtures/backup-v${schemaVersion}.json`,
    'utf8',
  );
}

function compareText(left: string, right: string): number {
  return left < right ? -1 : 1;
}

/** Sorts every array and copies every photo to a Buffer, so that equal fleets compare equal. */
export function normalizeFleet({ photos, ...records }: Fleet): Fleet {
  const getKey = item => item.id ?? JSON.stringify([item.packId, item.entryId]);
  const sortedArrays = Object.entries(records).map(([name, items]) => [
    name,
    [...items].sort((left, right) => compareText(getKey(left), getKey(right))),
  ]);
  return {
    ...Object.fromEntries(sortedArrays),
    photos: new Map([...photos].map(([id, bytes]) => [id, Buffer.from(bytes)])),
  };
}

/** Per name: a drone with a photo and a snapshot, and a flight on a pack with a reading. */
export function buildFleet(...names: string[]): Fleet {
  const logEntries = names.map(name => {
    const entry = buildEntry(name, { id: `${name} flight` });
    delete entry.packIds;
    return entry;
  });
  return normalizeFleet({
    drones: names.map(name => buildFullDrone({ id: name, name })),
    snapshots: names.map(name =>
      buildSnapshot(name, { id: `${name} snapshot` }),
    ),
    logEntries,
    batteryPacks: names.map(name => buildPack({ id: `${name} pack` })),
    packUses: names.map(name => ({
      packId: `${name} pack`,
      entryId: `${name} flight`,
    })),
    resistanceReadings: logEntries.map(({ droneId, date, createdAt }) => ({
      id: `${droneId} reading`,
      packId: `${droneId} pack`,
      date,
      createdAt,
      cellMilliohms: [4.1, 4.2],
    })),
    photos: new Map(names.map(name => [name, Buffer.from(`${name} photo`)])),
  });
}

function startBackupDevice(platform: TestPlatform, chunkByteCount?: number) {
  const { fileSystem } = platform;
  const storage = createStorage(platform);
  const { database, photoStore } = storage;
  const service = createBackupService(platform, storage, chunkByteCount);

  function writeFile(content: string | Uint8Array): string {
    const path = `${fileSystem.cacheDirectory}/${createId()}`;
    fileSystem.writeBytes(path, Buffer.from(content));
    return path;
  }

  function stageFile(content: string | Uint8Array) {
    return service.stageBackup(writeFile(content), ignoreProgress);
  }

  return {
    ...storage,
    platform,
    service,
    writeFile,
    stageFile,
    async importFile(content: string | Uint8Array, mode: ImportMode) {
      await service.applyBackup(await stageFile(content), mode, ignoreProgress);
    },
    async exportText(): Promise<string> {
      const { path } = await service.exportBackup(ignoreProgress);
      return fileSystem.readBytes(path).toString();
    },
    async storeFleet({ photos, ...records }: Fleet) {
      const drones = [];
      for (const drone of records.drones) {
        const bytes = photos.get(drone.id);
        const photoUri = bytes
          ? await photoStore.moveIntoStore(writeFile(bytes))
          : null;
        drones.push({ ...drone, photoUri });
      }
      await database.write(sql =>
        insertFleetRecords(sql, { ...records, drones }, async () => {}),
      );
    },
    /** Rejects when a drone's photo file is missing. */
    async readFleet(): Promise<Fleet> {
      const records = await database.read(selectFleetRecords);
      const photos = records.drones
        .filter(({ photoUri }) => photoUri !== null)
        .map(({ id, photoUri }) => [
          id,
          fileSystem.readBytes(photoStore.getPath(photoUri)),
        ]);
      return normalizeFleet({
        ...records,
        drones: records.drones.map(drone => ({ ...drone, photoUri: null })),
        photos: new Map(photos),
      });
    },
    listFilePaths(): string[] {
      return [...fileSystem.entries]
        .filter(([, bytes]) => bytes !== null)
        .map(([path]) => path)
        .sort();
    },
  };
}

/** Starts a new process on the same storage. SQLite discards the transaction of a killed process. */
export function restartBackupDevice({ platform }: { platform: TestPlatform }) {
  return startBackupDevice(platform);
}

export async function createBackupDevice(
  fleet: Fleet = EMPTY_FLEET,
  chunkByteCount?: number,
) {
  const device = startBackupDevice(await createTestPlatform(), chunkByteCount);
  await device.storeFleet(fleet);
  return device;
}

/** Resolves to the backup file of another device that holds the fleet. */
export async function exportFleet(fleet: Fleet): Promise<string> {
  return (await createBackupDevice(fleet)).exportText();
}
