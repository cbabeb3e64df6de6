import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { RowGroup, SectionTitle } from '../../components/Card';
import { BarButton, ToolButton } from '../../components/layout/ActionBar';
import { ListHeader } from '../../components/layout/ListParts';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { SummaryCard } from '../../components/SummaryCard';
import { redactCliText } from '../../domain/cli/redactCliText';
import { formatCount } from '../../domain/formatting';
import {
  formatSnapshotSource,
  type Snapshot,
} from '../../domain/snapshot/snapshot';
import { useAction } from '../../hooks/useAction';
import { useDeletion } from '../../hooks/useDeletion';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useQuery } from '../../hooks/useQuery';
import { useSheet } from '../../hooks/useSheet';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import {
  deleteSnapshot,
  loadSnapshot,
  shareSnapshot,
} from '../../store/thunks/snapshotThunks';
import { useCopyText } from '../cli/useCopyText';
import { SnapshotPickerSheet } from './SnapshotPickerSheet';

/** One text view per block of lines keeps a long dump fast to draw. */
const LINES_PER_BLOCK = 30;

function splitIntoBlocks(text: string): string[] {
  const lines = text.split(/\r\n?|\n/);
  return Array.from(
    { length: Math.ceil(lines.length / LINES_PER_BLOCK) },
    (_, index) =>
      lines
        .slice(index * LINES_PER_BLOCK, (index + 1) * LINES_PER_BLOCK)
        .join('\n'),
  );
}

function SnapshotHeader({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const redacted = useMemo(() => redactCliText(snapshot.text), [snapshot.text]);
  const share = useAction('Could not share this snapshot', () =>
    dispatch(shareSnapshot(snapshot)),
  );
  const redactionDetail =
    redacted.removedLineCount > 0
      ? `Leaves out ${formatCount(redacted.removedLineCount, 'private line')}`
      : 'No binding secrets, ids or locations found';
  return (
    <ListHeader>
      <SummaryCard
        overline={formatSnapshotSource(snapshot)}
        title={snapshot.label}
      />
      <RowGroup>
        <ListRow
          title="Share"
          detail={redactionDetail}
          icon="export-variant"
          trailing={null}
          onPress={share.run}
        />
        <ListRow
          title="Copy"
          detail={redactionDetail}
          icon="content-copy"
          trailing={null}
          onPress={() =>
            copyText(redacted.text, 'Copied without private lines')
          }
        />
        <ListRow
          title="Copy to restore"
          detail="The whole text, for your own flight controller. Don’t post it."
          icon="backup-restore"
          color="warning"
          trailing={null}
          onPress={() => copyText(snapshot.text, 'Copied the whole text')}
        />
      </RowGroup>
      <SectionTitle title="CLI text" />
    </ListHeader>
  );
}

function SnapshotActions({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const pickerSheet = useSheet();
  const runDeletion = useDeletion('Could not delete this snapshot');
  const deletion = {
    title: `Delete ${snapshot.label}?`,
    onDelete: () => dispatch(deleteSnapshot(snapshot.id)),
  };
  return (
    <>
      <ToolButton
        label="Rename"
        icon="pencil-outline"
        onPress={() => navigation.navigate('RenameSnapshot', { snapshot })}
      />
      <ToolButton
        label="Delete"
        icon="trash-can-outline"
        color="danger"
        onPress={() => runDeletion(deletion)}
      />
      <BarButton
        label="Compare"
        icon="compare-horizontal"
        onPress={pickerSheet.open}
      />
      <SnapshotPickerSheet
        controller={pickerSheet}
        snapshot={snapshot}
        onPick={other =>
          navigation.navigate('CompareSnapshots', {
            snapshotIds: [snapshot.id, other.id],
          })
        }
      />
    </>
  );
}

export function SnapshotScreen({
  route,
}: ScreenProps<'Snapshot'>): ReactElement {
  const { snapshotId } = route.params;
  const query = useQuery(
    'snapshots',
    useMemo(() => loadSnapshot(snapshotId), [snapshotId]),
  );
  const snapshot = useLastDefined(query.data);
  const blocks = useMemo(
    () => splitIntoBlocks(snapshot?.text ?? ''),
    [snapshot?.text],
  );
  return (
    <Screen
      header={<ScreenHeader title="Snapshot" />}
      actions={snapshot && <SnapshotActions snapshot={snapshot} />}
    >
      {snapshot ? (
        <ScreenList
          data={blocks}
          ListHeaderComponent={<SnapshotHeader snapshot={snapshot} />}
          renderItem={({ item }) => <AppText variant="code">{item}</AppText>}
        />
      ) : (
        <ScreenScrollView>
          <QueryFallback query={query} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
