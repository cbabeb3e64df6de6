import {
  collectIds,
  type FleetRecords,
} from '../../domain/backup/backupFormat';
import type { StoredKeys } from '../../domain/backup/mergeRecords';
import type { SqlConnection } from '../../platform/types';
import {
  batteryPacksTable,
  dronesTable,
  logEntriesTable,
  packUsesTable,
  resistanceReadingsTable,
  snapshotsTable,
} from '../database/tables';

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
): Promise<void> {
  await dronesTable.insertAll(sql, records.drones);
  await snapshotsTable.insertAll(sql, records.snapshots);
  await logEntriesTable.insertAll(sql, records.logEntries);
  await batteryPacksTable.insertAll(sql, records.batteryPacks);
  await packUsesTable.insertAll(sql, records.packUses);
  await resistanceReadingsTable.insertAll(sql, records.resistanceReadings);
}

/** The foreign keys cascade to all other tables. */
export function deleteFleetRecords(sql: SqlConnection): Promise<void> {
  return sql.execute('DELETE FROM drones; DELETE FROM batteryPacks;');
}
