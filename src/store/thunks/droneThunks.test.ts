import { buildDrone } from '../../../test/builders';
import { startStore } from '../../../test/storeDevice';
import { MAX_DRONE_COUNT } from '../../domain/limits';
import { selectDrone } from '../selectors/recordSelectors';
import { duplicateDrone, saveDrone } from './droneThunks';

describe('a fleet at the drone limit', () => {
  const drone = buildDrone({ id: '0' });
  const output = { ...drone, name: 'Renamed', pendingSnapshots: [] };
  let store;

  beforeAll(async () => {
    const drones = Array.from({ length: MAX_DRONE_COUNT }, (_, index) => ({
      ...drone,
      id: String(index),
    }));
    store = await startStore({ drones });
  });

  test.each([
    ['a new drone', saveDrone('new', output)],
    ['a duplicate', duplicateDrone(drone)],
  ])('refuses %s', async (_, thunk) => {
    await expect(store.dispatch(thunk)).rejects.toThrow('Your fleet is full');
  });

  test('still saves an edit', async () => {
    await store.dispatch(saveDrone(drone.id, output));

    expect(selectDrone(store.getState(), drone.id).name).toBe('Renamed');
  });
});
