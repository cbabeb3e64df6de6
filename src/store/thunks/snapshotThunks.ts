import {
  compareCliTexts,
  listComparisonNotices,
  type CliChangeSection,
} from '../../domain/cli/compareCliTexts';
import type { Snapshot, SnapshotSummary } from '../../domain/snapshot/snapshot';
import { recordsChanged } from '../recordActions';
import type { AppThunk } from '../store';

export function pickCliText(): AppThunk<Promise<string | null>> {
  return (_, __, { snapshots }) => snapshots.pickCliText();
}

export function loadSnapshotSummaries(
  droneId: string | null,
): AppThunk<Promise<SnapshotSummary[]>> {
  return (_, __, { snapshots }) => snapshots.loadSummaries(droneId);
}

export function loadSnapshot(snapshotId: string): AppThunk<Promise<Snapshot>> {
  return (_, __, { snapshots }) => snapshots.loadSnapshot(snapshotId);
}

export function renameSnapshot(snapshotId: string, label: string): AppThunk {
  return async (dispatch, _, { snapshots }) => {
    dispatch(recordsChanged(await snapshots.renameSnapshot(snapshotId, label)));
  };
}

export function deleteSnapshot(snapshotId: string): AppThunk {
  return async (dispatch, _, { snapshots }) => {
    dispatch(recordsChanged(await snapshots.deleteSnapshot(snapshotId)));
  };
}

export function shareSnapshot(snapshot: Snapshot): AppThunk {
  return (_, __, { snapshots }) => snapshots.shareSnapshot(snapshot);
}

export interface SnapshotComparison {
  before: SnapshotSummary;
  after: SnapshotSummary;
  sections: CliChangeSection[];
  notices: string[];
}

/** Compares the older snapshot with the newer one. */
export function compareSnapshots([firstId, secondId]: [
  string,
  string,
]): AppThunk<Promise<SnapshotComparison>> {
  return async (_, __, { snapshots }) => {
    const first = await snapshots.loadSnapshot(firstId);
    const second = await snapshots.loadSnapshot(secondId);
    const [before, after] =
      first.createdAt <= second.createdAt ? [first, second] : [second, first];
    return {
      before,
      after,
      sections: compareCliTexts(before.text, after.text),
      notices: listComparisonNotices(before.text, after.text),
    };
  };
}
