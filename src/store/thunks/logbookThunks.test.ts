import fc from 'fast-check';
import { buildDrone, buildEntry, buildPack } from '../../../test/builders';
import { loadStore, startStore } from '../../../test/storeDevice';
import { DRONE_STATUSES } from '../../domain/drone/drone';
import {
  selectDrone,
  selectLogSummary,
  selectPack,
} from '../selectors/recordSelectors';
import { savePacks, setChargeState } from './batteryThunks';
import { setDroneStatus } from './droneThunks';
import {
  addEntry,
  deleteEntry,
  loadTimelinePage,
  updateEntry,
} from './logbookThunks';

const DRONE_IDS = ['first', 'second'];
const PACK_IDS = ['red', 'blue'];
const SEED = {
  drones: DRONE_IDS.map(id => buildDrone({ id })),
  batteryPacks: PACK_IDS.map(id => buildPack({ id, chargeState: 'charged' })),
};
const FLIGHT = buildEntry('first', { packIds: ['red'] });

function selectTotals(state) {
  return {
    summaries: DRONE_IDS.map(id => selectLogSummary(state, id)),
    packs: PACK_IDS.map(id => selectPack(state, id)),
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-01T15:00') }));
afterEach(() => jest.useRealTimers());

test('a flight marks its packs Used and counts one cycle each', async () => {
  const { dispatch, getState } = await startStore(SEED);
  await dispatch(addEntry({ ...FLIGHT, packCount: 3 }));
  expect(selectTotals(getState()).packs).toMatchObject([
    { chargeState: 'used', cycleCount: 1 },
    { chargeState: 'charged', cycleCount: 0 },
  ]);
});

test('flights that are logged at once all count', async () => {
  const { dispatch, getState } = await startStore(SEED);
  await Promise.all(
    [1, 2, 3].map(() => dispatch(addEntry(buildEntry('first')))),
  );
  expect(selectLogSummary(getState(), 'first').packCount).toBe(3);
});

test('a flight whose pack cannot be updated is not stored', async () => {
  const { dispatch, getState, platform } = await startStore(SEED);
  const initialTotals = selectTotals(getState());
  platform.faults.failWhen(operation => operation.startsWith('sql UPDATE'));
  await expect(dispatch(addEntry(FLIGHT))).rejects.toThrow('ENOSPC');
  expect(selectTotals(getState())).toEqual(initialTotals);
  expect(selectTotals((await loadStore(platform)).getState())).toEqual(
    initialTotals,
  );
});

test('changing the pack of a flight moves the cycle', async () => {
  const { dispatch, getState } = await startStore(SEED);
  await dispatch(addEntry(FLIGHT));
  await dispatch(updateEntry({ ...FLIGHT, packIds: ['blue'] }, FLIGHT));
  expect(selectTotals(getState()).packs).toMatchObject([
    { cycleCount: 0 },
    { chargeState: 'used', cycleCount: 1 },
  ]);
});

test('editing a flight leaves its recharged pack Charged', async () => {
  const { dispatch, getState } = await startStore(SEED);
  await dispatch(addEntry(FLIGHT));
  await dispatch(setChargeState([selectPack(getState(), 'red')], 'charged'));
  await dispatch(updateEntry({ ...FLIGHT, note: 'Windy' }, FLIGHT));
  expect(selectPack(getState(), 'red')).toMatchObject({
    chargeState: 'charged',
    cycleCount: 1,
  });
});

describe('Undo', () => {
  test('restores the totals, the cycles and the dated charge state', async () => {
    const { dispatch, getState } = await startStore(SEED);
    const initialTotals = selectTotals(getState());
    const undoEntry = await dispatch(addEntry(FLIGHT));
    await undoEntry();
    expect(selectTotals(getState())).toEqual(initialTotals);
  });

  test('keeps a charge state that was set after the flight', async () => {
    const { dispatch, getState } = await startStore(SEED);
    const undoEntry = await dispatch(addEntry(FLIGHT));
    await dispatch(setChargeState([selectPack(getState(), 'red')], 'storage'));
    await undoEntry();
    expect(selectPack(getState(), 'red').chargeState).toBe('storage');
  });

  test('restores the charge state of a pack that was renamed after the flight', async () => {
    const { dispatch, getState } = await startStore(SEED);
    const undoEntry = await dispatch(addEntry(FLIGHT));
    await dispatch(
      savePacks([{ ...selectPack(getState(), 'red'), label: 'Red' }]),
    );
    await undoEntry();
    expect(selectPack(getState(), 'red')).toMatchObject({
      label: 'Red',
      chargeState: 'charged',
    });
  });
});

describe('after any sequence of changes', () => {
  const flightFields = fc.record({
    kind: fc.constant('flight'),
    packCount: fc.integer({ min: 2, max: 9 }),
    durationSeconds: fc.option(fc.integer({ min: 1, max: 900 })),
    packIds: fc.subarray(PACK_IDS),
  });
  const otherFields = fc.constantFrom(
    { kind: 'crash', note: 'Arm' },
    { kind: 'repair', resetsService: true },
    { kind: 'note' },
  );
  const stepArbitrary = fc.record({
    action: fc.constantFrom('add', 'add', 'edit', 'delete', 'undo', 'status'),
    droneId: fc.constantFrom(...DRONE_IDS),
    date: fc.constantFrom('2026-05-30', '2026-05-31', '2026-06-01'),
    fields: fc.oneof(flightFields, otherFields),
    status: fc.constantFrom(...DRONE_STATUSES),
    entryIndex: fc.nat(),
    elapsedMilliseconds: fc.constantFrom(0, 1000),
  });

  const loadEntries = dispatch =>
    dispatch(loadTimelinePage({ droneId: null, limit: 100 }));

  async function runSteps(steps) {
    const store = await startStore(SEED);
    const { dispatch, getState } = store;
    const undoStack = [];
    for (const [index, step] of steps.entries()) {
      const { action, droneId, date, fields } = step;
      jest.advanceTimersByTime(step.elapsedMilliseconds);
      const entries = await loadEntries(dispatch);
      const previous = entries[step.entryIndex % entries.length];
      const createdAt = new Date().toISOString();
      const entry = buildEntry(droneId, { ...fields, date, createdAt });
      if (action === 'add') {
        undoStack.push(await dispatch(addEntry({ ...entry, id: `${index}` })));
      } else if (action === 'undo') {
        await undoStack.pop()?.();
      } else if (action === 'status') {
        const drone = selectDrone(getState(), droneId);
        await dispatch(setDroneStatus(drone, step.status));
      } else if (action === 'edit' && previous) {
        const identity = { id: previous.id, droneId: previous.droneId };
        await dispatch(updateEntry({ ...entry, ...identity }, previous));
      } else if (previous) {
        await dispatch(deleteEntry(previous));
      }
    }
    return store;
  }

  function checkSequences(assertStore) {
    return fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
        async steps => assertStore(await runSteps(steps)),
      ),
      { numRuns: 60 },
    );
  }

  test('the totals in the store equal those read after a restart', () =>
    checkSequences(async ({ platform, getState }) => {
      const restartedStore = await loadStore(platform);
      expect(selectTotals(getState())).toEqual(
        selectTotals(restartedStore.getState()),
      );
    }));

  test('packs flown and cycles equal the sums over the timeline', () =>
    checkSequences(async ({ dispatch, getState }) => {
      const entries = await loadEntries(dispatch);
      const sumPacks = id =>
        entries
          .filter(entry => entry.droneId === id)
          .reduce((sum, entry) => sum + entry.packCount, 0);
      const countUses = id =>
        entries.filter(entry => entry.packIds.includes(id)).length;
      expect(selectTotals(getState())).toMatchObject({
        summaries: DRONE_IDS.map(id => ({ packCount: sumPacks(id) })),
        packs: PACK_IDS.map(id => ({ cycleCount: countUses(id) })),
      });
    }));
});
