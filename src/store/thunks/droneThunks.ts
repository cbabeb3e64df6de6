import { getCurrentTimestamp } from '../../domain/dates';
import type { Drone, DroneStatus } from '../../domain/drone/drone';
import type { DroneFormOutput } from '../../domain/drone/droneForm';
import { UserFacingError } from '../../domain/errors';
import { formatNumber } from '../../domain/formatting';
import { MAX_DRONE_COUNT } from '../../domain/limits';
import { recordsChanged } from '../recordActions';
import { selectVisibleDrones } from '../selectors/fleetSelectors';
import { selectDrone, selectDrones } from '../selectors/recordSelectors';
import { filtersCleared } from '../slices/preferencesSlice';
import type { AppThunk, RootState } from '../store';

function assertBelowDroneLimit(state: RootState): void {
  if (selectDrones(state).length >= MAX_DRONE_COUNT) {
    throw new UserFacingError(
      'Your fleet is full',
      `Quadbay holds up to ${formatNumber(MAX_DRONE_COUNT)} drones. Delete one to add another.`,
    );
  }
}

function isDroneVisible(state: RootState, droneId: string): boolean {
  return selectVisibleDrones(state).some(drone => drone.id === droneId);
}

/** Adds the drone, or updates it when droneId exists. */
export function saveDrone(
  droneId: string,
  { pendingSnapshots, ...fields }: DroneFormOutput,
): AppThunk {
  return async (dispatch, getState, { fleet }) => {
    const previous = selectDrone(getState(), droneId);
    if (!previous) {
      assertBelowDroneLimit(getState());
    }
    const updatedAt = getCurrentTimestamp();
    const drone = {
      ...fields,
      id: droneId,
      createdAt: previous?.createdAt ?? updatedAt,
      updatedAt,
    };
    dispatch(
      recordsChanged(await fleet.saveDrone(drone, previous, pendingSnapshots)),
    );
    // A new drone that a filter hides would look as if it had not been saved.
    if (!previous && !isDroneVisible(getState(), droneId)) {
      dispatch(filtersCleared());
    }
  };
}

export function setDroneStatus(drone: Drone, status: DroneStatus): AppThunk {
  return saveDrone(drone.id, { ...drone, status, pendingSnapshots: [] });
}

export function duplicateDrone(source: Drone): AppThunk<Promise<Drone>> {
  return async (dispatch, getState, { fleet }) => {
    assertBelowDroneLimit(getState());
    const existingNames = selectDrones(getState()).map(drone => drone.name);
    const copy = await fleet.duplicateDrone(source, existingNames);
    dispatch(recordsChanged({ savedDrone: copy }));
    return copy;
  };
}

export function deleteDrone(drone: Drone): AppThunk {
  return async (dispatch, _, { fleet }) => {
    dispatch(recordsChanged(await fleet.deleteDrone(drone)));
  };
}
