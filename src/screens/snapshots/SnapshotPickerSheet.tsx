import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Sheet, SheetList } from '../../components/Sheet';
import type { SnapshotSummary } from '../../domain/snapshot/snapshot';
import { sortByKey } from '../../domain/sortByKey';
import { useQuery } from '../../hooks/useQuery';
import type { SheetController } from '../../hooks/useSheet';
import { loadSnapshotSummaries } from '../../store/thunks/snapshotThunks';
import { useSnapshotDetail } from './useSnapshotDetail';

const LOAD_ALL_SUMMARIES = loadSnapshotSummaries(null);

interface SnapshotPickerSheetProps {
  controller: SheetController;
  snapshot: SnapshotSummary;
  onPick(other: SnapshotSummary): void;
}

function OtherSnapshotRow({
  snapshot,
  onPress,
}: {
  snapshot: SnapshotSummary;
  onPress(): void;
}): ReactElement {
  return (
    <ListRow
      title={snapshot.label}
      detail={useSnapshotDetail(snapshot)}
      icon="history"
      onPress={onPress}
    />
  );
}

function OtherSnapshots({
  controller,
  snapshot,
  onPick,
}: SnapshotPickerSheetProps): ReactElement {
  const query = useQuery('snapshots', LOAD_ALL_SUMMARIES);
  const others = (query.data ?? []).filter(other => other.id !== snapshot.id);
  return (
    <SheetList
      data={sortByKey(others, other =>
        other.droneId === snapshot.droneId ? 0 : 1,
      )}
      renderItem={({ item }) => (
        <OtherSnapshotRow
          snapshot={item}
          onPress={() => controller.close(() => onPick(item))}
        />
      )}
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            title="Nothing to compare yet"
            message="Import another diff, for this drone or any other, and keep it as a snapshot."
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}

/** Lists the fleet's other snapshots, those of the same drone first. */
export function SnapshotPickerSheet(
  props: SnapshotPickerSheetProps,
): ReactElement {
  return (
    <Sheet hasList controller={props.controller} title="Compare with">
      <OtherSnapshots {...props} />
    </Sheet>
  );
}
