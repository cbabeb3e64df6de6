import {
  CachesDirectoryPath,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Starts the name of each temporary file that an adapter names itself. */
export const TEMPORARY_FILE_PREFIX = 'quadbay-temporary-';

const STALE_NAME_PATTERNS = [
  new RegExp(`^${TEMPORARY_FILE_PREFIX}`),
  // On Android, the image picker makes a second copy of each photo, with its metadata.
  /^rn_image_picker_lib_temp_/,
  // The image manipulator's output directory.
  /^ImageManipulator$/,
  // The document picker puts each copy in a directory named by a UUID.
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i,
];

/**
 * Removes what the native libraries left in the cache directory. Call it only
 * at start, while none of them is running. Never rejects: the next start retries.
 */
export async function removeStaleCacheFiles(): Promise<void> {
  const names = await readdir(CachesDirectoryPath).catch(() => []);
  await Promise.allSettled(
    names
      .filter(name => STALE_NAME_PATTERNS.some(pattern => pattern.test(name)))
      .map(name => unlink(`${CachesDirectoryPath}/${name}`)),
  );
}
