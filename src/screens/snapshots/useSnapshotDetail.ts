import { joinParts } from '../../domain/formatting';
import {
  formatSnapshotSource,
  type SnapshotSummary,
} from '../../domain/snapshot/snapshot';
import { useAppSelector } from '../../store/hooks';
import { selectDrone } from '../../store/selectors/recordSelectors';

/** Returns the snapshot's drone, date and firmware. */
export function useSnapshotDetail(snapshot: SnapshotSummary): string {
  const droneName = useAppSelector(
    state => selectDrone(state, snapshot.droneId)?.name ?? null,
  );
  return joinParts([droneName, formatSnapshotSource(snapshot)]);
}
