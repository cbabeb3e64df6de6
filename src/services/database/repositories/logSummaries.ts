import {
  EMPTY_LOG_SUMMARY,
  type FlightTotals,
  type LogSummary,
} from '../../../domain/logbook/logSummary';
import type { SqlConnection, SqlValue } from '../../../platform/types';

type SummaryRow = Omit<LogSummary, 'statusCause'> & {
  droneId: string;
  statusCause: string | null;
};

/**
 * Selects summaries over the entries that match the condition, one row per drone.
 * The join starts from drones, so that the last service is found once per drone.
 */
async function selectSummaries(
  sql: SqlConnection,
  condition: string,
  parameters: SqlValue[],
): Promise<Map<string, LogSummary>> {
  const rows = await sql.query<SummaryRow>(
    `SELECT
       drone.id AS droneId,
       sum(entry.packCount) AS packCount,
       total(entry.durationSeconds) AS durationSeconds,
       max(entry.date) FILTER (WHERE entry.kind = 'flight') AS lastFlownOn,
       total(entry.packCount) FILTER (
         WHERE service.date IS NULL OR (entry.date, entry.createdAt) > (service.date, service.createdAt)
       ) AS packCountSinceService,
       service.date AS lastServicedOn,
       (
         SELECT json_object('kind', kind, 'date', date, 'status', status, 'note', note)
         FROM logEntries
         WHERE droneId = drone.id AND kind IN ('crash', 'statusChange')
           AND (kind = 'crash' OR status = 'ready' OR note <> '')
         ORDER BY date DESC, createdAt DESC LIMIT 1
       ) AS statusCause
     FROM drones AS drone
     LEFT JOIN logEntries AS service ON service.rowid = (
       SELECT rowid FROM logEntries WHERE droneId = drone.id AND resetsService = 1
       ORDER BY date DESC, createdAt DESC LIMIT 1
     )
     JOIN logEntries AS entry ON entry.droneId = drone.id
     WHERE ${condition}
     GROUP BY drone.id`,
    parameters,
  );
  return new Map(
    rows.map(({ droneId, statusCause, ...totals }) => [
      droneId,
      {
        ...totals,
        statusCause: statusCause === null ? null : JSON.parse(statusCause),
      },
    ]),
  );
}

export function selectAllLogSummaries(
  sql: SqlConnection,
): Promise<Map<string, LogSummary>> {
  return selectSummaries(sql, 'TRUE', []);
}

export async function selectLogSummary(
  sql: SqlConnection,
  droneId: string,
): Promise<LogSummary> {
  const summaries = await selectSummaries(sql, 'drone.id = ?', [droneId]);
  return summaries.get(droneId) ?? EMPTY_LOG_SUMMARY;
}

/** Selects what one stored flight adds to its drone's totals, in constant time. */
export async function selectFlightTotals(
  sql: SqlConnection,
  entryId: string,
): Promise<FlightTotals> {
  const [totals] = (
    await selectSummaries(sql, 'entry.id = ?', [entryId])
  ).values();
  return totals ?? EMPTY_LOG_SUMMARY;
}
