import type {
  FleetRecords,
  ProgressReporter,
} from '../../domain/backup/backupFormat';
import { filterNewRecords } from '../../domain/backup/mergeRecords';
import type { Drone } from '../../domain/drone/drone';
import { UserFacingError } from '../../domain/errors';
import { formatNumber } from '../../domain/formatting';
import { MAX_DRONE_COUNT } from '../../domain/limits';
import type { SqlConnection } from '../../platform/types';
import { removeQuietly } from '../files';
import type { BackupContext } from './backupContext';
import {
  deleteFleetRecords,
  insertFleetRecords,
  selectFleetRecords,
  selectStoredKeys,
} from './fleetRecords';
import { scaleProgress } from './progress';
import type { BackupContents } from './readBackupFile';
import { pruneSafetyBackups, writeSafetyBackup } from './safetyBackups';

// COMMIT is the one step that switches fleets. New photo files are written before
// it under new names, and old files are removed after it.

interface RestoreTransaction {
  sql: SqlConnection;
  /** File operations that revert those of the transaction if it does not commit. */
  rollbackTasks: (() => Promise<void>)[];
}

async function runRestoreTransaction<Result>(
  { database }: BackupContext,
  task: (transaction: RestoreTransaction) => Promise<Result>,
): Promise<Result> {
  const rollbackTasks: RestoreTransaction['rollbackTasks'] = [];
  try {
    return await database.write(sql => task({ sql, rollbackTasks }));
  } catch (error) {
    for (const runRollbackTask of rollbackTasks) {
      // A photo that does not return to staging makes a retry reject, and is removed at the next start.
      await runRollbackTask().catch(() => {});
    }
    throw error;
  }
}

/** Moves the drones' staged photos into the photo store, then inserts the records. */
async function addRecords(
  { fileSystem, photoStore }: BackupContext,
  { sql, rollbackTasks }: RestoreTransaction,
  records: FleetRecords,
  photoPaths: Map<string, string>,
  reportProgress: ProgressReporter,
): Promise<void> {
  const reportPhotoProgress = scaleProgress(reportProgress, 0, 0.5);
  const drones: Drone[] = [];
  for (const drone of records.drones) {
    const stagedPath = photoPaths.get(drone.id);
    if (stagedPath === undefined) {
      drones.push(drone);
      continue;
    }
    const photoUri = await photoStore.moveIntoStore(stagedPath);
    rollbackTasks.push(() =>
      fileSystem.moveFile(photoStore.getPath(photoUri), stagedPath),
    );
    drones.push({ ...drone, photoUri });
    await reportPhotoProgress(drones.length / records.drones.length);
  }
  await insertFleetRecords(
    sql,
    { ...records, drones },
    scaleProgress(reportProgress, 0.5, 1),
  );
}

export function mergeFleet(
  context: BackupContext,
  { backup, photoPaths }: BackupContents,
  reportProgress: ProgressReporter,
): Promise<void> {
  return runRestoreTransaction(context, async transaction => {
    const storedKeys = await selectStoredKeys(transaction.sql);
    const records = filterNewRecords(backup.records, storedKeys);
    const droneCount = storedKeys.drones.size + records.drones.length;
    if (droneCount > MAX_DRONE_COUNT) {
      throw new UserFacingError(
        'Too many drones to merge',
        `Quadbay holds up to ${formatNumber(MAX_DRONE_COUNT)} drones, and this would make ${formatNumber(droneCount)}. Nothing was changed.`,
      );
    }
    await addRecords(context, transaction, records, photoPaths, reportProgress);
  });
}

export async function replaceFleet(
  context: BackupContext,
  { backup, photoPaths }: BackupContents,
  reportProgress: ProgressReporter,
): Promise<void> {
  const { fileSystem, photoStore } = context;
  const oldDrones = await runRestoreTransaction(context, async transaction => {
    const oldRecords = await selectFleetRecords(transaction.sql);
    if (oldRecords.drones.length > 0 || oldRecords.batteryPacks.length > 0) {
      const safetyPath = await writeSafetyBackup(
        context,
        oldRecords,
        scaleProgress(reportProgress, 0, 0.5),
      );
      // Failed attempts must not displace the safety backups of earlier restores.
      transaction.rollbackTasks.push(() =>
        removeQuietly(fileSystem, safetyPath),
      );
    }
    await deleteFleetRecords(transaction.sql);
    await addRecords(
      context,
      transaction,
      backup.records,
      photoPaths,
      scaleProgress(reportProgress, 0.5, 1),
    );
    return oldRecords.drones;
  });
  for (const { photoUri } of oldDrones) {
    await photoStore.removePhoto(photoUri);
  }
  await pruneSafetyBackups(fileSystem);
}
