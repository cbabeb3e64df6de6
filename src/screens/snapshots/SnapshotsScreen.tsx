import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { BarButton } from '../../components/layout/ActionBar';
import { ListCard, ListHeader } from '../../components/layout/ListParts';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { SummaryCard } from '../../components/SummaryCard';
import { createFormValues } from '../../domain/drone/droneForm';
import { formatCount } from '../../domain/formatting';
import { formatSnapshotSource } from '../../domain/snapshot/snapshot';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector, usePreference } from '../../store/hooks';
import { selectDrone } from '../../store/selectors/recordSelectors';
import { loadSnapshotSummaries } from '../../store/thunks/snapshotThunks';

export function SnapshotsScreen({
  route,
  navigation,
}: ScreenProps<'Snapshots'>): ReactElement {
  const { droneId } = route.params;
  const drone = useAppSelector(state => selectDrone(state, droneId));
  const weightUnit = usePreference('weightUnit');
  const query = useQuery(
    'snapshots',
    useMemo(() => loadSnapshotSummaries(droneId), [droneId]),
  );
  const snapshots = query.data ?? [];
  const openImport = (): void =>
    navigation.navigate('CliImport', {
      droneId,
      values: createFormValues(drone, weightUnit),
    });

  const header = snapshots.length > 0 && (
    <ListHeader>
      <SummaryCard
        overline={drone?.name}
        title={formatCount(snapshots.length, 'snapshot')}
      />
      <AppText variant="detail" color="foregroundMuted">
        Open one to compare, share or restore it.
      </AppText>
    </ListHeader>
  );
  const emptyState = query.data ? (
    <EmptyState
      icon="history"
      title="No snapshots yet"
      message="Import a “diff all” before you flash or retune. Quadbay keeps the whole text, so you can compare it or put it back."
    />
  ) : (
    <QueryFallback query={query} />
  );
  return (
    <Screen
      header={<ScreenHeader title="Snapshots" />}
      actions={
        <BarButton
          label="Import from CLI"
          icon="console-line"
          onPress={openImport}
        />
      }
    >
      <ScreenList
        data={snapshots}
        keyExtractor={snapshot => snapshot.id}
        ListHeaderComponent={header || null}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <ListCard>
            <ListRow
              title={item.label}
              detail={formatSnapshotSource(item)}
              icon="history"
              onPress={() =>
                navigation.navigate('Snapshot', { snapshotId: item.id })
              }
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
