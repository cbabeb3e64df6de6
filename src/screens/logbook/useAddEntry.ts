import { useShowToast } from '../../components/Toast';
import { STATUS_LABELS } from '../../domain/drone/labels';
import { formatCount } from '../../domain/formatting';
import type { TimelineEntry } from '../../domain/logbook/logEntry';
import { getSuggestedStatus } from '../../domain/logbook/suggestedStatus';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { selectDrone } from '../../store/selectors/recordSelectors';
import { setDroneStatus } from '../../store/thunks/droneThunks';
import { addEntry } from '../../store/thunks/logbookThunks';

/**
 * Returns a function that stores a new entry. A flight then offers Undo, and a
 * crash or a repair offers a status. It rejects only when the entry was not stored.
 */
export function useAddEntry(): (entry: TimelineEntry) => Promise<void> {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useShowToast();
  const { haptics } = usePlatform();
  const { confirmAction, showError } = useDialogs();

  async function offerStatus({ droneId, kind }: TimelineEntry): Promise<void> {
    const drone = selectDrone(store.getState(), droneId);
    const status = drone && getSuggestedStatus(kind, drone.status);
    if (!status) {
      return;
    }
    const isConfirmed = await confirmAction({
      title: `Set ${drone.name} to ${STATUS_LABELS[status]}?`,
      message: `It is marked ${STATUS_LABELS[drone.status]} now.`,
      confirmLabel: `Set ${STATUS_LABELS[status]}`,
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await dispatch(setDroneStatus(drone, status));
    }
  }

  return async entry => {
    const undoEntry = await dispatch(addEntry(entry));
    if (entry.kind === 'flight') {
      haptics.triggerEffect('success');
      showToast({
        message: `Logged ${formatCount(entry.packCount, 'pack')}`,
        action: {
          label: 'Undo',
          onPress: () =>
            undoEntry().catch(error => showError(error, 'Could not undo')),
        },
      });
    }
    await offerStatus(entry).catch(error =>
      showError(error, 'Could not change the status'),
    );
  };
}

/** Logs a flight straight from a press, outside a form. */
export function useLogFlight(): (flight: TimelineEntry) => void {
  return useAction('Could not log this flight', useAddEntry()).run;
}
