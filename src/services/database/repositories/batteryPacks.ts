import type {
  BatteryPack,
  PackWithCycles,
  ResistanceReading,
} from '../../../domain/battery/batteryPack';
import type { SqlConnection } from '../../../platform/types';
import { selectRowsByIds, type SqlRow } from '../table';
import { batteryPacksTable, resistanceReadingsTable } from '../tables';

const SELECT_PACKS = `
  SELECT *,
    startingCycleCount + (SELECT count(*) FROM packUses WHERE packId = batteryPacks.id) AS cycleCount
  FROM batteryPacks`;

function parsePackRow(row: SqlRow): PackWithCycles {
  return batteryPacksTable.parseRow(row) as PackWithCycles;
}

export async function selectAllPacks(
  sql: SqlConnection,
): Promise<PackWithCycles[]> {
  return (await sql.query<SqlRow>(SELECT_PACKS)).map(parsePackRow);
}

export async function selectPacksByIds(
  sql: SqlConnection,
  packIds: string[],
): Promise<PackWithCycles[]> {
  const rows = await selectRowsByIds(sql, SELECT_PACKS, packIds);
  return rows.map(parsePackRow);
}

/** Selects a pack's readings, oldest first. */
export async function selectReadings(
  sql: SqlConnection,
  packId: string,
): Promise<ResistanceReading[]> {
  const rows = await sql.query<SqlRow>(
    'SELECT * FROM resistanceReadings WHERE packId = ? ORDER BY date, createdAt',
    [packId],
  );
  return rows.map(resistanceReadingsTable.parseRow);
}

export async function updateChargeStates(
  sql: SqlConnection,
  packs: BatteryPack[],
): Promise<void> {
  for (const { id, chargeState, chargeStateChangedAt } of packs) {
    await sql.run(
      'UPDATE batteryPacks SET chargeState = ?, chargeStateChangedAt = ? WHERE id = ?',
      [chargeState, chargeStateChangedAt, id],
    );
  }
}
