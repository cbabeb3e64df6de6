import { Buffer } from 'buffer';
import type { Drone } from '../../src/domain/drone/drone';
import {
  getPhotoDirectory,
  getPhotoPath,
} from '../../src/domain/drone/photoPath';
import type { Preferences } from '../../src/domain/preferences/preferences';
import { insertFleetRecords } from '../../src/services/backup/fleetRecords';
import { createDatabase } from '../../src/services/database/database';
import { dronesTable } from '../../src/services/database/tables';
import type { Fleet } from '../arbitraries';
import { EMPTY_FLEET } from '../backupDevice';
import { createSqlJsConnection } from '../fakes/sqlJsConnection';
import type { TestPlatform } from '../fakes/testPlatform';

export interface StorageSeed extends Partial<Omit<Fleet, 'photos'>> {
  /** The text of each photo file, by the file name that a drone's photoUri holds. */
  photoFiles?: Record<string, string>;
  preferences?: Partial<Preferences>;
}

/** Writes to the device's storage. Call it while the app is not running. */
export async function seedStorage(
  platform: TestPlatform,
  { photoFiles = {}, preferences, ...records }: StorageSeed,
) {
  const { fileSystem, storedItems } = platform;
  await createDatabase(platform.openDatabase).write(sql =>
    insertFleetRecords(sql, { ...EMPTY_FLEET, ...records }, async () => {}),
  );
  const directory = getPhotoDirectory(fileSystem.documentsDirectory);
  await fileSystem.makeDirectory(directory);
  for (const [fileName, text] of Object.entries(photoFiles)) {
    fileSystem.writeBytes(`${directory}/${fileName}`, Buffer.from(text));
  }
  if (preferences) {
    storedItems.set('preferences', JSON.stringify(preferences));
  }
  platform.faults.operations.length = 0;
}

/** The stored drones, in the order of their first insertion. */
export function readDrones({ sqlDatabase }: TestPlatform): Promise<Drone[]> {
  return dronesTable.selectAll(createSqlJsConnection(sqlDatabase));
}

/** The text of each stored photo, by file name. */
export function readPhotoFiles({
  fileSystem,
}: TestPlatform): Record<string, string> {
  const prefix = getPhotoPath(fileSystem.documentsDirectory, '');
  return Object.fromEntries(
    [...fileSystem.entries.keys()]
      .filter(path => path.startsWith(prefix))
      .map(path => [
        path.slice(prefix.length),
        fileSystem.readBytes(path).toString(),
      ]),
  );
}
