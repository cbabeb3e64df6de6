import { createId } from '../../domain/createId';
import { getPhotoDirectory, getPhotoPath } from '../../domain/drone/photoPath';
import { UserFacingError } from '../../domain/errors';
import { BYTES_PER_MEGABYTE, MAX_PHOTO_BYTES } from '../../domain/limits';
import type { FileSystem, ImageResizer } from '../../platform/types';
import { removeQuietly } from '../files';

const STORED_PHOTO_OPTIONS = { maxLongEdge: 1600, quality: 0.82 };

/**
 * The photo directory. Photos are addressed by file name, and every stored
 * photo gets a new name, because image caches are keyed by URI.
 */
export interface PhotoStore {
  getPath(fileName: string): string;
  /** Stores a downscaled JPEG of the image and returns its file name. */
  importPhoto(sourcePath: string): Promise<string>;
  /** Moves a file into the store unchanged and returns its file name. */
  moveIntoStore(sourcePath: string): Promise<string>;
  /** Returns the copy's file name, or null when the photo's file is missing. */
  copyPhoto(fileName: string): Promise<string | null>;
  /** Never rejects: the next start removes a file that stays behind. */
  removePhoto(fileName: string | null): Promise<void>;
  listFileNames(): Promise<string[]>;
}

function assertWithinPhotoLimit(byteCount: number): void {
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new UserFacingError(
      'This photo is too large',
      `A photo can take up to ${MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB after resizing.`,
    );
  }
}

export function createPhotoStore(
  fileSystem: FileSystem,
  imageResizer: ImageResizer,
): PhotoStore {
  const directory = getPhotoDirectory(fileSystem.documentsDirectory);
  const getPath = (fileName: string): string =>
    getPhotoPath(fileSystem.documentsDirectory, fileName);

  async function createFile(
    writeFile: (path: string) => Promise<void>,
  ): Promise<string> {
    const fileName = `${createId()}.jpg`;
    await fileSystem.makeDirectory(directory);
    try {
      await writeFile(getPath(fileName));
    } catch (error) {
      await removeQuietly(fileSystem, getPath(fileName));
      throw error;
    }
    return fileName;
  }

  function moveIntoStore(sourcePath: string): Promise<string> {
    return createFile(path => fileSystem.moveFile(sourcePath, path));
  }

  return {
    getPath,
    moveIntoStore,
    async importPhoto(sourcePath) {
      const resizedPath = await imageResizer.resizeToJpeg(
        sourcePath,
        STORED_PHOTO_OPTIONS,
      );
      try {
        assertWithinPhotoLimit(await fileSystem.getByteCount(resizedPath));
        return await moveIntoStore(resizedPath);
      } catch (error) {
        await removeQuietly(fileSystem, resizedPath);
        throw error;
      }
    },
    async copyPhoto(fileName) {
      if (!(await fileSystem.exists(getPath(fileName)))) {
        return null;
      }
      return createFile(path => fileSystem.copyFile(getPath(fileName), path));
    },
    async removePhoto(fileName) {
      if (fileName !== null) {
        await removeQuietly(fileSystem, getPath(fileName));
      }
    },
    async listFileNames() {
      await fileSystem.makeDirectory(directory);
      return fileSystem.listDirectory(directory);
    },
  };
}
