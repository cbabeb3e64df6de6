import type { BatteryPack } from '../../domain/battery/batteryPack';
import type { CalendarDate } from '../../domain/dates';
import type { TimelineEntry } from '../../domain/logbook/logEntry';
import type { MonthlyPackCount } from '../../domain/logbook/monthlyPackCounts';
import type { TimelineQuery } from '../../services/database/repositories/logEntries';
import { recordsChanged } from '../recordActions';
import { selectLogSummary, selectPack } from '../selectors/recordSelectors';
import type { AppThunk } from '../store';

export function loadTimelinePage(
  query: TimelineQuery,
): AppThunk<Promise<TimelineEntry[]>> {
  return (_, __, { logbook }) => logbook.loadTimelinePage(query);
}

export function loadMonthlyPackCounts(
  droneId: string | null,
  today: CalendarDate,
): AppThunk<Promise<MonthlyPackCount[]>> {
  return (_, __, { logbook }) => logbook.loadMonthlyPackCounts(droneId, today);
}

function haveSameChargeState(
  first?: BatteryPack,
  second?: BatteryPack,
): boolean {
  return (
    first?.chargeState === second?.chargeState &&
    first?.chargeStateChangedAt === second?.chargeStateChangedAt
  );
}

/** Resolves to a function that undoes the entry, including its effect on the packs. */
export function addEntry(
  entry: TimelineEntry,
): AppThunk<Promise<() => Promise<void>>> {
  return async (dispatch, getState, { logbook }) => {
    const previousPacks = entry.packIds.flatMap(
      packId => selectPack(getState(), packId) ?? [],
    );
    const changes = await logbook.addEntry(entry, () =>
      selectLogSummary(getState(), entry.droneId),
    );
    dispatch(recordsChanged(changes));
    return async () => {
      // A pack whose charge state was set after the flight keeps that state.
      const restoredPacks = previousPacks.filter(({ id }) =>
        haveSameChargeState(
          changes.savedPacks?.find(pack => pack.id === id),
          selectPack(getState(), id),
        ),
      );
      dispatch(recordsChanged(await logbook.removeEntry(entry, restoredPacks)));
    };
  };
}

export function updateEntry(
  entry: TimelineEntry,
  previous: TimelineEntry,
): AppThunk {
  return async (dispatch, _, { logbook }) => {
    dispatch(recordsChanged(await logbook.updateEntry(entry, previous)));
  };
}

export function deleteEntry(entry: TimelineEntry): AppThunk {
  return async (dispatch, _, { logbook }) => {
    dispatch(recordsChanged(await logbook.removeEntry(entry, [])));
  };
}
