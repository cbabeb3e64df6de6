import type {
  Snapshot,
  SnapshotSummary,
} from '../../../domain/snapshot/snapshot';
import type { SqlConnection } from '../../../platform/types';

/** Selects snapshots without their text, newest first. A null droneId selects the whole fleet. */
export function selectSnapshotSummaries(
  sql: SqlConnection,
  droneId: string | null,
): Promise<SnapshotSummary[]> {
  return sql.query(
    `SELECT id, droneId, label, createdAt, fcFirmware, fcVersion FROM snapshots
     WHERE droneId = coalesce(?, droneId) ORDER BY createdAt DESC`,
    [droneId],
  );
}

export async function selectSnapshot(
  sql: SqlConnection,
  snapshotId: string,
): Promise<Snapshot> {
  const [snapshot] = await sql.query<Snapshot>(
    'SELECT * FROM snapshots WHERE id = ?',
    [snapshotId],
  );
  if (!snapshot) {
    throw new Error(`No snapshot has snapshotId ${snapshotId}`);
  }
  return snapshot;
}

export function updateSnapshotLabel(
  sql: SqlConnection,
  snapshotId: string,
  label: string,
): Promise<void> {
  return sql.run('UPDATE snapshots SET label = ? WHERE id = ?', [
    label,
    snapshotId,
  ]);
}
