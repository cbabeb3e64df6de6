import { assertCliTextSize } from '../domain/cli/readCliText';
import { redactCliText } from '../domain/cli/redactCliText';
import type { RecordChanges } from '../domain/recordChanges';
import type { Snapshot, SnapshotSummary } from '../domain/snapshot/snapshot';
import type { Platform } from '../platform/types';
import {
  selectSnapshot,
  selectSnapshotSummaries,
  updateSnapshotLabel,
} from './database/repositories/snapshots';
import { snapshotsTable } from './database/tables';
import { removeQuietly, toSafeFileName } from './files';
import type { Storage } from './storage';

export interface SnapshotService {
  /** Resolves to the text of a file that the pilot picks, or to null on cancel. */
  pickCliText(): Promise<string | null>;
  loadSummaries(droneId: string | null): Promise<SnapshotSummary[]>;
  loadSnapshot(snapshotId: string): Promise<Snapshot>;
  renameSnapshot(snapshotId: string, label: string): Promise<RecordChanges>;
  deleteSnapshot(snapshotId: string): Promise<RecordChanges>;
  /** Shares the text as a file, without its secret lines. */
  shareSnapshot(snapshot: Snapshot): Promise<void>;
}

export function createSnapshotService(
  { documentPicker, fileSystem, shareSheet }: Platform,
  { database, temporaryStorage }: Storage,
): SnapshotService {
  return {
    async pickCliText() {
      const path = await documentPicker.pickFile();
      if (path === null) {
        return null;
      }
      try {
        assertCliTextSize(await fileSystem.getByteCount(path));
        return await fileSystem.readText(path);
      } finally {
        await removeQuietly(fileSystem, path);
      }
    },

    loadSummaries: droneId =>
      database.read(sql => selectSnapshotSummaries(sql, droneId)),

    loadSnapshot: snapshotId =>
      database.read(sql => selectSnapshot(sql, snapshotId)),

    async renameSnapshot(snapshotId, label) {
      await database.write(sql => updateSnapshotLabel(sql, snapshotId, label));
      return { changedCollections: ['snapshots'] };
    },

    async deleteSnapshot(snapshotId) {
      await database.write(sql => snapshotsTable.deleteById(sql, snapshotId));
      return { changedCollections: ['snapshots'] };
    },

    async shareSnapshot(snapshot) {
      const directory = await temporaryStorage.createDirectory();
      const path = `${directory}/${toSafeFileName(snapshot.label)}.txt`;
      await fileSystem.appendText(path, redactCliText(snapshot.text).text);
      await shareSheet.shareFile(path, 'text/plain');
    },
  };
}
