import { describeError } from '../../domain/errors';
import { DEFAULT_PREFERENCES } from '../../domain/preferences/preferences';
import { recordsLoaded } from '../recordActions';
import { selectDrones } from '../selectors/recordSelectors';
import { preferencesLoaded } from '../slices/preferencesSlice';
import { recoveredDraftChanged, startupChanged } from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { loadDraft } from './draftThunks';

function loadPreferences(): AppThunk {
  return async (dispatch, _, services) => {
    const preferences = await services.preferences.load().catch(() => null);
    dispatch(preferencesLoaded(preferences ?? DEFAULT_PREFERENCES));
  };
}

/** A draft's photo counts as a reference, so no file is removed unless the draft could be read. */
function recoverFromPreviousRun(): AppThunk {
  return async (dispatch, getState, services) => {
    const draft = await dispatch(loadDraft());
    dispatch(recoveredDraftChanged(draft));
    const storedPhotos = selectDrones(getState()).map(drone => drone.photoUri);
    await services.fleet.removeUnusedFiles([
      ...storedPhotos,
      draft?.values.photoUri ?? null,
    ]);
  };
}

/** Resolves to false after a failure, which replaces the app with the error screen. */
export function loadRecords(): AppThunk<Promise<boolean>> {
  return async (dispatch, _, services) => {
    try {
      dispatch(recordsLoaded(await services.fleet.loadRecords()));
      return true;
    } catch (error) {
      const description = describeError(error, 'Could not open your fleet');
      dispatch(startupChanged({ status: 'failed', error: description }));
      return false;
    }
  };
}

export function startApp(): AppThunk {
  return async dispatch => {
    dispatch(startupChanged({ status: 'loading' }));
    const [isLoaded] = await Promise.all([
      dispatch(loadRecords()),
      dispatch(loadPreferences()),
    ]);
    if (isLoaded) {
      dispatch(startupChanged({ status: 'ready' }));
      // The app works without this step, and the next start repeats it.
      await dispatch(recoverFromPreviousRun()).catch(() => {});
    }
  };
}
