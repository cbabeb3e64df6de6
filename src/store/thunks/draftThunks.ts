import type { DroneDraft } from '../../domain/drone/droneDraft';
import type { AppThunk } from '../store';
import { removeUnsavedPhoto } from './photoThunks';

// A draft is a second copy of the open form, so a failed write does not interrupt the pilot.

export function saveDraft(draft: DroneDraft): AppThunk {
  return (_, __, services) => services.draft.save(draft).catch(() => {});
}

export function removeDraft(): AppThunk {
  return (_, __, services) => services.draft.remove().catch(() => {});
}

/** Removes the draft together with a photo that only the draft refers to. */
export function discardDraft(draft: DroneDraft): AppThunk {
  return async dispatch => {
    await dispatch(removeDraft());
    await dispatch(removeUnsavedPhoto(draft.droneId, draft.values.photoUri));
  };
}
