import type { BatteryPack } from '../domain/battery/batteryPack';
import { withFlight } from '../domain/battery/chargeState';
import { getCurrentTimestamp, type CalendarDate } from '../domain/dates';
import type { TimelineEntry } from '../domain/logbook/logEntry';
import { addFlightTotals, type LogSummary } from '../domain/logbook/logSummary';
import {
  fillMonths,
  listChartMonths,
  type MonthlyPackCount,
} from '../domain/logbook/monthlyPackCounts';
import type { RecordChanges } from '../domain/recordChanges';
import type { SqlConnection } from '../platform/types';
import {
  selectPacksByIds,
  updateChargeStates,
} from './database/repositories/batteryPacks';
import {
  deleteEntry,
  selectMonthlyPackCounts,
  selectTimelinePage,
  upsertEntry,
  type TimelineQuery,
} from './database/repositories/logEntries';
import {
  selectFlightTotals,
  selectLogSummary,
} from './database/repositories/logSummaries';
import { batteryPacksTable } from './database/tables';
import type { Storage } from './storage';

export interface LogbookService {
  loadTimelinePage(query: TimelineQuery): Promise<TimelineEntry[]>;
  loadMonthlyPackCounts(
    droneId: string | null,
    today: CalendarDate,
  ): Promise<MonthlyPackCount[]>;
  /** getSummary returns the drone's summary without this entry. */
  addEntry(
    entry: TimelineEntry,
    getSummary: () => LogSummary,
  ): Promise<RecordChanges>;
  updateEntry(
    entry: TimelineEntry,
    previous: TimelineEntry,
  ): Promise<RecordChanges>;
  /** restoredPacks holds charge states to put back, when the removal is an undo. */
  removeEntry(
    entry: TimelineEntry,
    restoredPacks: BatteryPack[],
  ): Promise<RecordChanges>;
}

async function markPacksUsed(
  sql: SqlConnection,
  packIds: string[],
  flightDate: CalendarDate,
): Promise<void> {
  const timestamp = getCurrentTimestamp();
  const packs = await batteryPacksTable.selectByIds(sql, packIds);
  await updateChargeStates(
    sql,
    packs.map(pack => withFlight(pack, flightDate, timestamp)),
  );
}

async function collectChanges(
  sql: SqlConnection,
  droneId: string,
  packIds: string[],
  summary?: LogSummary,
): Promise<RecordChanges> {
  return {
    logSummary: {
      id: droneId,
      summary: summary ?? (await selectLogSummary(sql, droneId)),
    },
    savedPacks: await selectPacksByIds(sql, packIds),
    changedCollections: ['logEntries'],
  };
}

export function createLogbookService({ database }: Storage): LogbookService {
  return {
    loadTimelinePage: query =>
      database.read(sql => selectTimelinePage(sql, query)),

    async loadMonthlyPackCounts(droneId, today) {
      const months = listChartMonths(today);
      const counts = await database.read(sql =>
        selectMonthlyPackCounts(sql, droneId, `${months[0]}-01`),
      );
      return fillMonths(months, counts);
    },

    addEntry: (entry, getSummary) =>
      database.write(async sql => {
        await upsertEntry(sql, entry);
        await markPacksUsed(sql, entry.packIds, entry.date);
        // A flight only adds to the totals, so its cost does not grow with the logbook.
        const summary =
          entry.kind === 'flight'
            ? addFlightTotals(
                getSummary(),
                await selectFlightTotals(sql, entry.id),
              )
            : undefined;
        return collectChanges(sql, entry.droneId, entry.packIds, summary);
      }),

    updateEntry: (entry, previous) =>
      database.write(async sql => {
        await upsertEntry(sql, entry);
        const addedPackIds = entry.packIds.filter(
          packId => !previous.packIds.includes(packId),
        );
        await markPacksUsed(sql, addedPackIds, entry.date);
        return collectChanges(sql, entry.droneId, [
          ...previous.packIds,
          ...addedPackIds,
        ]);
      }),

    removeEntry: (entry, restoredPacks) =>
      database.write(async sql => {
        const packIds = await deleteEntry(sql, entry.id);
        await updateChargeStates(sql, restoredPacks);
        return collectChanges(sql, entry.droneId, [
          ...entry.packIds,
          ...packIds,
        ]);
      }),
  };
}
