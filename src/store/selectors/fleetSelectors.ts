import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  countDronesByStatus,
  filterDrones,
  groupDronesByStatus,
  type FleetRow,
} from '../../domain/fleet/fleetRows';
import { createDroneSearch } from '../../domain/fleet/searchDrones';
import { sortDrones } from '../../domain/fleet/sortDrones';
import type { RootState } from '../store';
import { selectDrones, selectLogSummaries } from './recordSelectors';

// Sorting and filtering come before the search, so that a keystroke repeats neither.

const selectSortedDrones = createSelector(
  [
    selectDrones,
    (state: RootState) => state.preferences.sortKey,
    (state: RootState) => state.preferences.sortDir,
    // Only one sort key depends on the logbook.
    (state: RootState) =>
      state.preferences.sortKey === 'lastFlown'
        ? selectLogSummaries(state)
        : undefined,
  ],
  sortDrones,
);

const selectDroneSearch = createSelector(
  [
    selectSortedDrones,
    (state: RootState) => state.preferences.statusFilter,
    (state: RootState) => state.preferences.classFilter,
  ],
  (drones, statusFilter, classFilter) =>
    createDroneSearch(filterDrones(drones, statusFilter, classFilter)),
);

export const selectVisibleDrones = createSelector(
  [selectDroneSearch, (state: RootState) => state.session.searchText],
  (searchDrones, searchText) => searchDrones(searchText),
  // The default cache would keep the result of every query.
  { memoize: lruMemoize },
);

const selectGroupedRows = createSelector(
  [selectVisibleDrones],
  groupDronesByStatus,
);

export function selectFleetRows(state: RootState): readonly FleetRow[] {
  return state.preferences.groupByStatus
    ? selectGroupedRows(state)
    : selectVisibleDrones(state);
}

export const selectStatusCounts = createSelector(
  [selectDrones],
  countDronesByStatus,
);

export function selectHasFilters({ preferences, session }: RootState): boolean {
  return (
    preferences.statusFilter.length > 0 ||
    preferences.classFilter.length > 0 ||
    session.searchText.trim() !== ''
  );
}
