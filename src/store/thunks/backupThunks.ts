import { getCurrentTimestamp } from '../../domain/dates';
import type { ProgressListener } from '../../domain/progress';
import type {
  ExportedBackup,
  ImportMode,
  SafetyBackup,
  StagedBackup,
} from '../../services/backup/backupService';
import { removeQuietly } from '../../services/files';
import { recordsChanged } from '../recordActions';
import { filtersCleared, preferencesChanged } from '../slices/preferencesSlice';
import type { AppThunk } from '../store';
import { loadRecords } from './startupThunks';

export type { ImportMode, SafetyBackup, StagedBackup };

const BACKUP_MIME_TYPE = 'application/json';

export type ExportDestination = 'shareSheet' | 'saveDialog';

export interface ExportResult extends ExportedBackup {
  /** Whether the system confirmed that the file was shared or saved. */
  isConfirmed: boolean;
}

export function exportBackup(
  destination: ExportDestination,
  onProgress: ProgressListener,
): AppThunk<Promise<ExportResult>> {
  return async (dispatch, _, { backup, platform }) => {
    const exported = await backup.exportBackup(onProgress);
    const isConfirmed =
      destination === 'shareSheet'
        ? await platform.shareSheet.shareFile(exported.path, BACKUP_MIME_TYPE)
        : await platform.documentPicker.saveFile(
            exported.path,
            BACKUP_MIME_TYPE,
          );
    if (isConfirmed) {
      dispatch(
        preferencesChanged({
          lastBackupAt: getCurrentTimestamp(),
          firstUnsavedChangeAt: null,
        }),
      );
    }
    return { ...exported, isConfirmed };
  };
}

/** A picked file is a temporary copy, which is removed once it has been read. */
export function stageBackup(
  path: string,
  isPickedFile: boolean,
  onProgress: ProgressListener,
): AppThunk<Promise<StagedBackup>> {
  return async (_, __, { backup, platform }) => {
    try {
      return await backup.stageBackup(path, onProgress);
    } finally {
      if (isPickedFile) {
        await removeQuietly(platform.fileSystem, path);
      }
    }
  };
}

export function applyBackup(
  staged: StagedBackup,
  mode: ImportMode,
  onProgress: ProgressListener,
): AppThunk {
  return async (dispatch, _, { backup }) => {
    await backup.applyBackup(staged, mode, onProgress);
    await dispatch(loadRecords());
    dispatch(
      recordsChanged({
        changedCollections: [
          'logEntries',
          'snapshots',
          'resistanceReadings',
          'safetyBackups',
        ],
      }),
    );
    // A filter would hide part of what has just arrived.
    dispatch(filtersCleared());
  };
}

export function discardBackup(staged: StagedBackup): AppThunk {
  return (_, __, { backup }) => backup.discardBackup(staged);
}

export function listSafetyBackups(): AppThunk<Promise<SafetyBackup[]>> {
  return (_, __, { backup }) => backup.listSafetyBackups();
}
