import { createAppStore } from '../src/store/store';
import { loadRecords } from '../src/store/thunks/startupThunks';
import { seedStorage, type StorageSeed } from './acceptance/storage';
import { createTestPlatform, type TestPlatform } from './fakes/testPlatform';

/** Loads a new store from the platform's storage, as a restart does. */
export async function loadStore(platform: TestPlatform) {
  const store = createAppStore(platform);
  await store.dispatch(loadRecords());
  return store;
}

/** Starts the store, without screens, on a new device that holds the seed. */
export async function startStore(seed: StorageSeed) {
  const platform = await createTestPlatform();
  await seedStorage(platform, seed);
  const { dispatch, getState } = await loadStore(platform);
  return { platform, dispatch, getState };
}
