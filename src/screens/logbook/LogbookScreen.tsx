import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { BarButton } from '../../components/layout/ActionBar';
import { ListCard, ListHeader } from '../../components/layout/ListParts';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { QueryFallback } from '../../components/QueryFallback';
import { createEntry } from '../../domain/logbook/logEntry';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectDrone } from '../../store/selectors/recordSelectors';
import { EntryRow } from './EntryRow';
import { MonthlyChart } from './MonthlyChart';
import { useTimeline } from './useTimeline';

/** One drone's timeline, or the logbook of the whole fleet. */
export function LogbookScreen({
  route,
  navigation,
}: ScreenProps<'Logbook'>): ReactElement {
  const { droneId } = route.params;
  const droneName = useAppSelector(
    state => selectDrone(state, droneId ?? undefined)?.name ?? null,
  );
  const timeline = useTimeline(droneId);
  const hasEntries = (timeline.data ?? []).length > 0;
  const addEntry = (): void =>
    navigation.navigate('EntryForm', {
      entry: createEntry(droneId ?? '', 'flight'),
      isNew: true,
    });
  return (
    <Screen
      header={<ScreenHeader title="Logbook" />}
      actions={<BarButton label="Add entry" icon="plus" onPress={addEntry} />}
    >
      <ScreenList
        data={timeline.data}
        keyExtractor={entry => entry.id}
        onEndReached={timeline.loadNextPage}
        onEndReachedThreshold={1}
        renderItem={({ item }) => (
          <ListCard>
            <EntryRow entry={item} showsDroneName={droneId === null} />
          </ListCard>
        )}
        ListHeaderComponent={
          hasEntries ? (
            <ListHeader>
              <MonthlyChart droneId={droneId} droneName={droneName} />
            </ListHeader>
          ) : null
        }
        ListEmptyComponent={
          timeline.data ? (
            <EmptyState
              icon="notebook-outline"
              title="Nothing logged yet"
              message="Log flights, crashes, repairs and part changes to see what flew and what broke."
            />
          ) : (
            <QueryFallback query={timeline} />
          )
        }
      />
    </Screen>
  );
}
