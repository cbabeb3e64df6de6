import type { PackUse } from '../../../domain/battery/batteryPack';
import type { CalendarDate } from '../../../domain/dates';
import type { LogEntry, TimelineEntry } from '../../../domain/logbook/logEntry';
import type { MonthlyPackCount } from '../../../domain/logbook/monthlyPackCounts';
import type { SqlConnection, SqlValue } from '../../../platform/types';
import type { SqlRow } from '../table';
import { logEntriesTable, packUsesTable } from '../tables';

export interface TimelineQuery {
  /** null selects the whole fleet. */
  droneId: string | null;
  limit: number;
  /** The last entry of the previous page. */
  after?: LogEntry;
}

async function selectEntries(
  sql: SqlConnection,
  clauses: string,
  parameters: SqlValue[],
): Promise<TimelineEntry[]> {
  const rows = await sql.query<SqlRow>(
    `SELECT *, (SELECT json_group_array(packId) FROM packUses WHERE entryId = logEntries.id) AS packIds
     FROM logEntries ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    ...logEntriesTable.parseRow(row),
    packIds: JSON.parse(row.packIds as string),
  }));
}

/** Selects one page of entries, newest first. */
export function selectTimelinePage(
  sql: SqlConnection,
  { droneId, limit, after }: TimelineQuery,
): Promise<TimelineEntry[]> {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];
  if (droneId !== null) {
    conditions.push('droneId = ?');
    parameters.push(droneId);
  }
  if (after) {
    conditions.push('(date, createdAt, id) < (?, ?, ?)');
    parameters.push(after.date, after.createdAt, after.id);
  }
  return selectEntries(
    sql,
    `WHERE ${conditions.join(' AND ')} ORDER BY date DESC, createdAt DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
}

/** Selects the months from startDate on that have flights. A null droneId selects the whole fleet. */
export function selectMonthlyPackCounts(
  sql: SqlConnection,
  droneId: string | null,
  startDate: CalendarDate,
): Promise<MonthlyPackCount[]> {
  return sql.query(
    `SELECT substr(date, 1, 7) AS month, sum(packCount) AS packCount FROM logEntries
     WHERE kind = 'flight' AND date >= ? AND droneId = coalesce(?, droneId) GROUP BY month`,
    [startDate, droneId],
  );
}

/** Resolves to the ids of the packs that the entry used. */
async function deletePackUses(
  sql: SqlConnection,
  entryId: string,
): Promise<string[]> {
  const uses = await sql.query<PackUse>(
    'DELETE FROM packUses WHERE entryId = ? RETURNING packId',
    [entryId],
  );
  return uses.map(use => use.packId);
}

export async function upsertEntry(
  sql: SqlConnection,
  entry: TimelineEntry,
): Promise<void> {
  await logEntriesTable.upsertOne(sql, entry);
  await deletePackUses(sql, entry.id);
  await packUsesTable.insertAll(
    sql,
    entry.packIds.map(packId => ({ packId, entryId: entry.id })),
  );
}

/** Resolves to the ids of the packs that the entry used. */
export async function deleteEntry(
  sql: SqlConnection,
  entryId: string,
): Promise<string[]> {
  await logEntriesTable.deleteById(sql, entryId);
  return deletePackUses(sql, entryId);
}
