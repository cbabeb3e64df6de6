import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
// react-native-fs converts UTF-8 in JavaScript, which takes seconds for a backup.
import { readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { createId } from '../../domain/createId';
import type { FileSystem } from '../types';
import { toFileUri } from './fileUri';
import { TEMPORARY_FILE_PREFIX } from './staleCacheFiles';

/**
 * The append option of expo-file-system calls FileHandle.write on iOS, where a
 * full disk raises an uncaught exception that ends the process. So that library
 * only encodes the text, and react-native-fs, which rejects instead, appends it.
 */
async function appendText(path: string, text: string): Promise<void> {
  const encodedPath = `${CachesDirectoryPath}/${TEMPORARY_FILE_PREFIX}${createId()}`;
  await writeAsStringAsync(toFileUri(encodedPath), text);
  try {
    await appendFile(path, await readFile(encodedPath, 'base64'), 'base64');
  } finally {
    await unlink(encodedPath);
  }
}

export const fileSystem: FileSystem = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  getUri: toFileUri,
  exists,
  getByteCount: async path => (await stat(path)).size,
  makeDirectory: path => mkdir(path),
  listDirectory: readdir,
  copyFile,
  moveFile,
  remove: unlink,
  readBase64: (path, position, byteCount) =>
    read(path, byteCount, position, 'base64'),
  appendBase64: (path, base64) => appendFile(path, base64, 'base64'),
  readText: path => readAsStringAsync(toFileUri(path)),
  appendText,
};
