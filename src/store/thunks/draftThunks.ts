import type { DroneDraft } from '../../domain/drone/droneDraft';
import { selectDrone } from '../selectors/recordSelectors';
import type { AppThunk } from '../store';
import { removeUnsavedPhoto } from './photoThunks';

// A draft is a second copy of the open form, so a failed write does not interrupt the pilot.

export function saveDraft(draft: DroneDraft): AppThunk {
  return (_, getState, services) => {
    const baseUpdatedAt = selectDrone(getState(), draft.droneId)?.updatedAt;
    return services.draft.save({ ...draft, baseUpdatedAt }).catch(() => {});
  };
}

/** Drops a draft whose drone has been saved since. Rejects when the store fails. */
export function loadDraft(): AppThunk<Promise<DroneDraft | null>> {
  return async (dispatch, getState, services) => {
    const draft = await services.draft.load();
    const drone = selectDrone(getState(), draft?.droneId);
    if (draft && draft.baseUpdatedAt !== drone?.updatedAt) {
      await dispatch(removeDraft());
      return null;
    }
    return draft;
  };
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
