import { useShowToast } from '../../components/Toast';
import type { Drone, DroneStatus } from '../../domain/drone/drone';
import { STATUS_LABELS } from '../../domain/drone/labels';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import {
  deleteDrone,
  duplicateDrone,
  setDroneStatus,
} from '../../store/thunks/droneThunks';
import { loadTimelinePage } from '../../store/thunks/logbookThunks';

/** Entries that were logged in a time zone further east can be dated after today's. */
const RECENT_ENTRY_COUNT = 40;

interface DroneActions {
  duplicateDrone(drone: Drone): void;
  deleteDrone(drone: Drone): void;
  changeStatus(drone: Drone, status: DroneStatus): void;
}

/** The actions that the long-press menu and Drone detail share. */
export function useDroneActions(): DroneActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { confirmDeletion, showError } = useDialogs();

  const duplicate = useAction(
    'Could not duplicate this drone',
    async (drone: Drone) => {
      const copy = await dispatch(duplicateDrone(drone));
      navigation.navigate('DroneForm', { droneId: copy.id });
    },
  );

  const remove = useAction(
    'Could not delete this drone',
    async (drone: Drone) => {
      const isConfirmed = await confirmDeletion(
        `Delete ${drone.name}?`,
        'Its photo, logbook history and snapshots go too. This cannot be undone. To keep them, set it to Retired instead.',
      );
      if (isConfirmed) {
        await dispatch(deleteDrone(drone));
        navigation.popTo('Fleet');
        showToast({ message: `Deleted ${drone.name}` });
      }
    },
  );

  async function openReasonForm(droneId: string): Promise<void> {
    const entries = await dispatch(
      loadTimelinePage({ droneId, limit: RECENT_ENTRY_COUNT }),
    );
    const entry = entries.find(({ kind }) => kind === 'statusChange');
    if (entry) {
      navigation.navigate('EntryForm', { entry, isNew: false });
    }
  }

  const changeStatus = useAction(
    'Could not change the status',
    async (drone: Drone, status: DroneStatus) => {
      if (status === drone.status) {
        return;
      }
      await dispatch(setDroneStatus(drone, status));
      const addReason = {
        label: 'Add reason',
        onPress: () =>
          openReasonForm(drone.id).catch(error =>
            showError(error, 'Could not open the logbook'),
          ),
      };
      showToast({
        message: `Set to ${STATUS_LABELS[status]}`,
        action: status === 'ready' ? undefined : addReason,
      });
    },
  );

  return {
    duplicateDrone: duplicate.run,
    deleteDrone: remove.run,
    changeStatus: changeStatus.run,
  };
}
