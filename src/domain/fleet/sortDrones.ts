import type { Drone } from '../drone/drone';
import { getListWeight } from '../drone/weight';
import type { LogSummariesByDroneId } from '../logbook/logSummary';
import { sortByKey, type SortDirection } from '../sortByKey';
import { createNaturalSortKey } from '../textKeys';

export const SORT_KEYS = [
  'name',
  'weight',
  'createdAt',
  'updatedAt',
  'lastFlown',
] as const;
export type SortKey = (typeof SORT_KEYS)[number];

interface SortDefinition {
  label: string;
  /** The direction that choosing this key starts with. */
  initialDirection: SortDirection;
  getKey(
    drone: Drone,
    logSummaries: LogSummariesByDroneId,
  ): string | number | null;
}

export const SORT_DEFINITIONS: Record<SortKey, SortDefinition> = {
  name: {
    label: 'Name',
    initialDirection: 'asc',
    getKey: drone => createNaturalSortKey(drone.name),
  },
  weight: { label: 'Weight', initialDirection: 'asc', getKey: getListWeight },
  createdAt: {
    label: 'Date created',
    initialDirection: 'desc',
    getKey: drone => drone.createdAt,
  },
  updatedAt: {
    label: 'Date updated',
    initialDirection: 'desc',
    getKey: drone => drone.updatedAt,
  },
  lastFlown: {
    label: 'Last flown',
    initialDirection: 'desc',
    getKey: (drone, logSummaries) =>
      logSummaries.get(drone.id)?.lastFlownOn ?? null,
  },
};

export function sortDrones(
  drones: readonly Drone[],
  sortKey: SortKey,
  direction: SortDirection,
  logSummaries: LogSummariesByDroneId = new Map(),
): Drone[] {
  const { getKey } = SORT_DEFINITIONS[sortKey];
  return sortByKey(drones, drone => getKey(drone, logSummaries), direction);
}
