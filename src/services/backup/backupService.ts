import {
  summarizeBackup,
  type BackupSummary,
} from '../../domain/backup/backupSummary';
import type { ProgressListener } from '../../domain/progress';
import type { Platform } from '../../platform/types';
import { removeQuietly } from '../files';
import type { Storage } from '../storage';
import type { BackupContext } from './backupContext';
import { selectFleetRecords, selectStoredKeys } from './fleetRecords';
import { runWithProgress } from './progress';
import { readBackupFile, type BackupContents } from './readBackupFile';
import { mergeFleet, replaceFleet } from './restoreFleet';
import { listSafetyBackups, type SafetyBackup } from './safetyBackups';
import { writeBackupFile, type ExportedBackup } from './writeBackupFile';

export type { ExportedBackup, SafetyBackup };

const DEFAULT_CHUNK_BYTE_COUNT = 512 * 1024;

export type ImportMode = 'merge' | 'replace';

/** A validated backup that no longer depends on its file. Callers read only summary. */
export interface StagedBackup {
  summary: BackupSummary;
  contents: BackupContents;
  stagingDirectory: string;
}

/** Each onProgress receives increasing fractions, and 1 when the call succeeds. */
export interface BackupService {
  /** Writes the fleet to a dated file that can be shared. */
  exportBackup(onProgress: ProgressListener): Promise<ExportedBackup>;
  /** Reads and validates the file, and changes neither it nor the fleet. */
  stageBackup(
    path: string,
    onProgress: ProgressListener,
  ): Promise<StagedBackup>;
  /** All or nothing. A success discards staged. After a failure, it can be applied again. */
  applyBackup(
    staged: StagedBackup,
    mode: ImportMode,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Idempotent, and never rejects. */
  discardBackup(staged: StagedBackup): Promise<void>;
  /** The fleets before the last three replacements, newest first. */
  listSafetyBackups(): Promise<SafetyBackup[]>;
}

export function createBackupService(
  { fileSystem }: Pick<Platform, 'fileSystem'>,
  storage: Storage,
  chunkByteCount: number = DEFAULT_CHUNK_BYTE_COUNT,
): BackupService {
  const context: BackupContext = { ...storage, fileSystem };
  const { database, temporaryStorage } = storage;

  function discardBackup(staged: StagedBackup): Promise<void> {
    return removeQuietly(fileSystem, staged.stagingDirectory);
  }

  return {
    discardBackup,
    listSafetyBackups: () => listSafetyBackups(fileSystem),
    exportBackup: onProgress =>
      runWithProgress(onProgress, async reportProgress => {
        const records = await database.read(selectFleetRecords);
        return writeBackupFile(context, records, reportProgress);
      }),
    stageBackup: (path, onProgress) =>
      runWithProgress(onProgress, async reportProgress => {
        const stagingDirectory = await temporaryStorage.createDirectory();
        try {
          const contents = await readBackupFile(
            fileSystem,
            { path, stagingDirectory, chunkByteCount },
            reportProgress,
          );
          const storedKeys = await database.read(selectStoredKeys);
          const summary = summarizeBackup(contents.backup, storedKeys);
          return { summary, contents, stagingDirectory };
        } catch (error) {
          await removeQuietly(fileSystem, stagingDirectory);
          throw error;
        }
      }),
    applyBackup: (staged, mode, onProgress) =>
      runWithProgress(onProgress, async reportProgress => {
        const restoreFleet = mode === 'merge' ? mergeFleet : replaceFleet;
        await restoreFleet(context, staged.contents, reportProgress);
        await discardBackup(staged);
      }),
  };
}
