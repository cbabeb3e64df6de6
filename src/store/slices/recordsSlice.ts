import { createSlice, original } from '@reduxjs/toolkit';
import type {
  LoadedRecords,
  OnDemandCollection,
} from '../../domain/recordChanges';
import { recordsChanged, recordsLoaded } from '../recordActions';

interface RecordsState extends LoadedRecords {
  /** Each counter rises when its collection changes, which makes screens read it again. */
  revisions: Record<OnDemandCollection, number>;
}

const initialState: RecordsState = {
  drones: [],
  logSummaries: [],
  packs: [],
  revisions: {
    logEntries: 0,
    snapshots: 0,
    resistanceReadings: 0,
    safetyBackups: 0,
  },
};

/** Immer skips a frozen array, where it would otherwise walk and freeze every record. */
function freezeList<Item>(items: Item[]): Item[] {
  return Object.freeze(items) as Item[];
}

/** Returns the same array when nothing changes. */
function applyChanges<Item extends { id: string }>(
  items: Item[],
  savedItems: Item[],
  deletedId?: string,
): Item[] {
  if (savedItems.length === 0 && deletedId === undefined) {
    return items;
  }
  const itemsById = new Map(
    [...items, ...savedItems].map(item => [item.id, item]),
  );
  return freezeList(
    [...itemsById.values()].filter(item => item.id !== deletedId),
  );
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(recordsLoaded, (state, { payload }) => {
        state.drones = freezeList(payload.drones);
        state.logSummaries = freezeList(payload.logSummaries);
        state.packs = freezeList(payload.packs);
      })
      .addCase(recordsChanged, (state, { payload }) => {
        const { drones, logSummaries, packs } = original(state) ?? state;
        const {
          savedDrone,
          deletedDroneId,
          logSummary,
          savedPacks = [],
          deletedPackId,
        } = payload;
        state.drones = applyChanges(
          drones,
          savedDrone ? [savedDrone] : [],
          deletedDroneId,
        );
        state.logSummaries = applyChanges(
          logSummaries,
          logSummary ? [logSummary] : [],
          deletedDroneId,
        );
        state.packs = applyChanges(packs, savedPacks, deletedPackId);
        for (const collection of payload.changedCollections ?? []) {
          state.revisions[collection] += 1;
        }
      }),
});
