import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../types';
import { toFilePath, toFileUri } from './fileUri';

/** The library rejects on cancel, and on a second call while its dialog is open. */
const CANCEL_ERROR_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

function ignoreCancel(error: unknown): null {
  if (isErrorWithCode(error) && CANCEL_ERROR_CODES.includes(error.code)) {
    return null;
  }
  throw error;
}

async function createEmptyFile(): Promise<string> {
  const path = `${CachesDirectoryPath}/empty-file`;
  await writeFile(path, '');
  return path;
}

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // Some Android providers label JSON as text/plain or application/octet-stream.
    const files = await pick({ type: types.allFiles }).catch(ignoreCancel);
    if (files === null) {
      return null;
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: files[0].uri, fileName: 'picked-file' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'success') {
      return toFilePath(copy.localUri);
    }
    // On Android, keepLocalCopy fails for an empty file.
    if (files[0].size === 0) {
      return createEmptyFile();
    }
    throw new Error(copy.copyError);
  },

  async saveFile(path, mimeType) {
    const files = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      // Without this option, iOS moves the file out of the cache directory.
      copy: true,
    }).catch(ignoreCancel);
    if (files?.[0].error) {
      throw new Error(files[0].error);
    }
    return files !== null;
  },
};
