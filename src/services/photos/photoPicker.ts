import type {
  ImagePickResult,
  PhotoSource,
  Platform,
} from '../../platform/types';
import { removeQuietly } from '../files';
import type { PhotoStore } from './photoStore';

export type PhotoPickResult =
  | { status: 'stored'; fileName: string }
  | Exclude<ImagePickResult, { status: 'picked' }>;

export interface PhotoPicker {
  /** Asks for access, opens the picker and stores the chosen image. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

export function createPhotoPicker(
  { permissions, imagePicker, fileSystem }: Platform,
  photoStore: PhotoStore,
): PhotoPicker {
  return {
    async pickPhoto(source) {
      if (!(await permissions.requestAccess(source))) {
        return { status: 'denied' };
      }
      const result = await imagePicker.pickImage(source);
      if (result.status !== 'picked') {
        return result;
      }
      try {
        return {
          status: 'stored',
          fileName: await photoStore.importPhoto(result.path),
        };
      } finally {
        // The picker's copy can hold GPS metadata.
        await removeQuietly(fileSystem, result.path);
      }
    },
  };
}
