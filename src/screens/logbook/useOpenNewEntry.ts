import type { Drone } from '../../domain/drone/drone';
import { createSuggestedEntry } from '../../domain/logbook/suggestedEntry';
import { getServiceStatus } from '../../domain/logbook/logSummary';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useToday } from '../../store/hooks';
import { selectLogSummary } from '../../store/selectors/recordSelectors';

/** Returns a function that opens the entry form for the drone. */
export function useOpenNewEntry(drone: Drone): () => void {
  const navigation = useAppNavigation();
  const summary = useAppSelector(state => selectLogSummary(state, drone.id));
  const isServiceDue =
    getServiceStatus(drone, summary, useToday())?.isDue ?? false;
  return () =>
    navigation.navigate('EntryForm', {
      entry: createSuggestedEntry(drone, isServiceDue),
      isNew: true,
    });
}
