import type { Drone } from '../drone/drone';
import { foldText } from '../textKeys';

export type DroneSearch = (query: string) => readonly Drone[];

/** Drones are immutable, so an edited drone is a new key. */
const searchableTextCache = new WeakMap<Drone, string>();

function buildSearchableText({
  name,
  frame,
  notes,
  components,
  software,
}: Drone): string {
  const firmwares = [software.fcFirmware, software.escFirmware].filter(
    firmware => firmware !== 'other',
  );
  const parts = [
    name,
    frame,
    ...Object.values(components),
    components.motorKv && `${components.motorKv}kv`,
    ...firmwares,
    software.fcVersion,
    software.fcTarget,
    software.escVersion,
    notes,
  ];
  return foldText(parts.join('\n'));
}

function getSearchableText(drone: Drone): string {
  let text = searchableTextCache.get(drone);
  if (text === undefined) {
    text = buildSearchableText(drone);
    searchableTextCache.set(drone, text);
  }
  return text;
}

/** Builds the drones' searchable text ahead of the first query. */
export function indexDrones(drones: readonly Drone[]): void {
  drones.forEach(getSearchableText);
}

/**
 * Returns a search that keeps the order of drones. It ignores case and
 * accents, and every word must match.
 */
export function createDroneSearch(drones: readonly Drone[]): DroneSearch {
  let previousQuery = '';
  let previousMatches = drones;
  return query => {
    const foldedQuery = foldText(query).trim();
    // A query that extends the previous one can only narrow its matches.
    let matches = foldedQuery.startsWith(previousQuery)
      ? previousMatches
      : drones;
    for (const word of foldedQuery.match(/\S+/g) ?? []) {
      matches = matches.filter(drone =>
        getSearchableText(drone).includes(word),
      );
    }
    previousQuery = foldedQuery;
    previousMatches = matches;
    return matches;
  };
}
