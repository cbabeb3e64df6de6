import {
  collectIds,
  countAllRecords,
  type FleetRecords,
  type ProgressReporter,
} from '../../domain/backup/backupFormat';
import type { StoredKeys } from '../../domain/backup/mergeRecords';
import type { SqlConnection } from '../../platform/types';
import type { Table } from '../database/table';
import {
  batteryPacksTable,
  dronesTable,
  logEntriesTable,
  packUsesTable,
  resistanceReadingsTable,
  snapshotsTable,
} from '../database/tables';

const RECORDS_PER_PROGRESS_STEP = 200;

export async function selectFleetRecords(
  sql: SqlConnection,
): Promise<FleetRecords> {
  return {
    drones: await dronesTable.selectAll(sql),
    snapshots: await snapshotsTable.selectAll(sql),
    logEntries: await logEntriesTable.selectAll(sql),
    batteryPacks: await batteryPacksTable.selectAll(sql),
    packUses: await packUsesTable.selectAll(sql),
    resistanceReadings: await resistanceReadingsTable.selectAll(sql),
  };
}

export async function selectStoredKeys(
  sql: SqlConnection,
): Promise<StoredKeys> {
  const selectIds = async (statement: string): Promise<Set<string>> =>
    collectIds(await sql.query(statement));
  const drones = await sql.query<{ id: string; updatedAt: string }>(
    'SELECT id, updatedAt FROM drones',
  );
  return {
    drones: new Map(drones.map(({ id, updatedAt }) => [id, updatedAt])),
    snapshots: await selectIds('SELECT id FROM snapshots'),
    logEntries: await selectIds('SELECT id FROM logEntries'),
    batteryPacks: await selectIds('SELECT id FROM batteryPacks'),
    resistanceReadings: await selectIds('SELECT id FROM resistanceReadings'),
    packUseEntryIds: await selectIds(
      'SELECT DISTINCT entryId AS id FROM packUses',
    ),
  };
}

export async function insertFleetRecords(
  sql: SqlConnection,
  records: FleetRecords,
  reportProgress: ProgressReporter,
): Promise<void> {
  const totalCount = countAllRecords(records);
  let insertedCount = 0;

  async function insertItems<Item>(
    table: Table<Item>,
    items: Item[],
  ): Promise<void> {
    for (
      let start = 0;
      start < items.length;
      start += RECORDS_PER_PROGRESS_STEP
    ) {
      const batch = items.slice(start, start + RECORDS_PER_PROGRESS_STEP);
      await table.insertAll(sql, batch);
      insertedCount += batch.length;
      await reportProgress(insertedCount / totalCount);
    }
  }

  await insertItems(dronesTable, records.drones);
  await insertItems(snapshotsTable, records.snapshots);
  await insertItems(logEntriesTable, records.logEntries);
  await insertItems(batteryPacksTable, records.batteryPacks);
  await insertItems(packUsesTable, records.packUses);
  await insertItems(resistanceReadingsTable, records.resistanceReadings);
}

/** The foreign keys cascade to all other tables. */
export function deleteFleetRecords(sql: SqlConnection): Promise<void> {
  return sql.execute('DELETE FROM drones; DELETE FROM batteryPacks;');
}
