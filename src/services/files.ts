import { createId } from '../domain/createId';
import type { FileSystem } from '../platform/types';

/** Removes a file or directory that nothing depends on, so a failure is not an error. */
export function removeQuietly(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  return fileSystem.remove(path).catch(() => {});
}

/** Turns user text into a file name without separators, percent signs or a leading dot. */
export function toSafeFileName(text: string): string {
  const words = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[A-Za-z0-9]+/g);
  return words?.join('-').slice(0, 60) ?? 'Quadbay';
}

/**
 * Work space in the cache directory, for files that are staged or shared. The
 * receiver of a share may read its file late, so clean-up waits for the next start.
 */
export interface TemporaryStorage {
  /** Creates an empty directory and returns its path. */
  createDirectory(): Promise<string>;
  /** Removes what earlier runs of the app left. */
  removeStaleFiles(): Promise<void>;
}

export function createTemporaryStorage(
  fileSystem: FileSystem,
): TemporaryStorage {
  const rootDirectory = `${fileSystem.cacheDirectory}/temporary`;
  const runId = createId();
  return {
    async createDirectory() {
      const directory = `${rootDirectory}/${runId}/${createId()}`;
      await fileSystem.makeDirectory(directory);
      return directory;
    },
    async removeStaleFiles() {
      await fileSystem.makeDirectory(rootDirectory);
      for (const name of await fileSystem.listDirectory(rootDirectory)) {
        if (name !== runId) {
          await removeQuietly(fileSystem, `${rootDirectory}/${name}`);
        }
      }
    },
  };
}
