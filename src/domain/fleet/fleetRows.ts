import {
  DRONE_STATUSES,
  type Drone,
  type DroneClass,
  type DroneStatus,
} from '../drone/drone';

export interface StatusHeading {
  groupStatus: DroneStatus;
  droneCount: number;
}

export type FleetRow = Drone | StatusHeading;

export function isStatusHeading(row: FleetRow): row is StatusHeading {
  return 'groupStatus' in row;
}

/** An empty filter lets every drone through. */
export function filterDrones(
  drones: readonly Drone[],
  statusFilter: DroneStatus[],
  classFilter: DroneClass[],
): readonly Drone[] {
  if (statusFilter.length === 0 && classFilter.length === 0) {
    return drones;
  }
  return drones.filter(
    drone =>
      (statusFilter.length === 0 || statusFilter.includes(drone.status)) &&
      (classFilter.length === 0 || classFilter.includes(drone.droneClass)),
  );
}

/** Puts a heading before each status's drones, and omits empty groups. */
export function groupDronesByStatus(drones: readonly Drone[]): FleetRow[] {
  return DRONE_STATUSES.flatMap((groupStatus): FleetRow[] => {
    const group = drones.filter(drone => drone.status === groupStatus);
    return group.length === 0
      ? []
      : [{ groupStatus, droneCount: group.length }, ...group];
  });
}

export function countDronesByStatus(
  drones: readonly Drone[],
): Record<DroneStatus, number> {
  const counts = {
    ready: 0,
    maintenance: 0,
    building: 0,
    grounded: 0,
    retired: 0,
  };
  for (const drone of drones) {
    counts[drone.status] += 1;
  }
  return counts;
}
