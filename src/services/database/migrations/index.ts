import { CREATE_DRONES } from './001-drones';
import { CREATE_SNAPSHOTS } from './002-snapshots';
import { CREATE_LOGBOOK } from './003-logbook';

/** The script at index n upgrades user_version n to n + 1. Never edit a released script. */
export const MIGRATIONS: readonly string[] = [
  CREATE_DRONES,
  CREATE_SNAPSHOTS,
  CREATE_LOGBOOK,
];
