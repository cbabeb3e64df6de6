import {
  combineSlices,
  configureStore,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Platform } from '../platform/types';
import { createServices, type Services } from '../services/services';
import { preferencesLoaded, preferencesSlice } from './slices/preferencesSlice';
import { recordsSlice } from './slices/recordsSlice';
import { sessionSlice } from './slices/sessionSlice';

const rootReducer = combineSlices(recordsSlice, preferencesSlice, sessionSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function createPreferencesSaver(
  services: Services,
): Middleware<object, RootState> {
  return store => next => action => {
    const previousPreferences = store.getState().preferences;
    const result = next(action);
    const { preferences } = store.getState();
    if (
      preferences !== previousPreferences &&
      !preferencesLoaded.match(action)
    ) {
      // After a failed write the preferences stay in effect, and the next change writes them all.
      services.preferences.save(preferences).catch(() => {});
    }
    return result;
  };
}

export function createAppStore(platform: Platform): AppStore {
  const services = createServices(platform);
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every record after every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPreferencesSaver(services)),
  });
}
