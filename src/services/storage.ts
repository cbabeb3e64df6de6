import type { Platform } from '../platform/types';
import { createDatabase, type Database } from './database/database';
import { createTemporaryStorage, type TemporaryStorage } from './files';
import { createPhotoStore, type PhotoStore } from './photos/photoStore';

/** The stores that all services share. */
export interface Storage {
  database: Database;
  photoStore: PhotoStore;
  temporaryStorage: TemporaryStorage;
}

export function createStorage(
  platform: Pick<Platform, 'openDatabase' | 'fileSystem' | 'imageResizer'>,
): Storage {
  return {
    database: createDatabase(platform.openDatabase),
    photoStore: createPhotoStore(platform.fileSystem, platform.imageResizer),
    temporaryStorage: createTemporaryStorage(platform.fileSystem),
  };
}
