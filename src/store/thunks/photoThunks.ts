import type { PhotoSource } from '../../platform/types';
import type { PhotoPickResult } from '../../services/photos/photoPicker';
import { selectDrone } from '../selectors/recordSelectors';
import type { AppThunk } from '../store';

export function pickPhoto(
  source: PhotoSource,
): AppThunk<Promise<PhotoPickResult>> {
  return (_, __, { photoPicker }) => photoPicker.pickPhoto(source);
}

/** Removes a photo that the form no longer shows, unless the stored drone refers to it. */
export function removeUnsavedPhoto(
  droneId: string,
  fileName: string | null,
): AppThunk {
  return async (_, getState, { photoStore }) => {
    if (fileName !== selectDrone(getState(), droneId)?.photoUri) {
      await photoStore.removePhoto(fileName);
    }
  };
}
