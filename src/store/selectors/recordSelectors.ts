import { createSelector } from '@reduxjs/toolkit';
import { allocatePacks } from '../../domain/battery/allocatePacks';
import type { PackWithCycles } from '../../domain/battery/batteryPack';
import type { Drone } from '../../domain/drone/drone';
import { sortDrones } from '../../domain/fleet/sortDrones';
import {
  EMPTY_LOG_SUMMARY,
  type LogSummary,
} from '../../domain/logbook/logSummary';
import { sortByKey } from '../../domain/sortByKey';
import { createNaturalSortKey } from '../../domain/textKeys';
import type { RootState } from '../store';

export function selectDrones(state: RootState): Drone[] {
  return state.records.drones;
}

const selectDronesById = createSelector(
  [selectDrones],
  drones => new Map(drones.map(drone => [drone.id, drone])),
);

export function selectDrone(
  state: RootState,
  droneId: string | undefined,
): Drone | undefined {
  return droneId === undefined
    ? undefined
    : selectDronesById(state).get(droneId);
}

export const selectDronesByName = createSelector([selectDrones], drones =>
  sortDrones(drones, 'name', 'asc'),
);

export const selectLogSummaries = createSelector(
  [(state: RootState) => state.records.logSummaries],
  summaries => new Map(summaries.map(({ id, summary }) => [id, summary])),
);

export function selectLogSummary(
  state: RootState,
  droneId: string,
): LogSummary {
  return selectLogSummaries(state).get(droneId) ?? EMPTY_LOG_SUMMARY;
}

export const selectHasFlights = createSelector(
  [(state: RootState) => state.records.logSummaries],
  summaries => summaries.some(({ summary }) => summary.packCount > 0),
);

/** In label order, with the retired packs last. */
export const selectPacks = createSelector(
  [(state: RootState) => state.records.packs],
  packs =>
    sortByKey(
      packs,
      pack => `${Number(pack.isRetired)}${createNaturalSortKey(pack.label)}`,
    ),
);

export function selectPack(
  state: RootState,
  packId: string | undefined,
): PackWithCycles | undefined {
  return state.records.packs.find(pack => pack.id === packId);
}

export const selectPackAllocations = createSelector(
  [selectDronesByName, selectPacks],
  allocatePacks,
);

export function selectHasRecords({ records }: RootState): boolean {
  return records.drones.length > 0 || records.packs.length > 0;
}
