import type { FleetRecords } from './backupFormat';

/** The keys of the stored fleet. */
export interface StoredKeys {
  /** Maps each drone's id to its updatedAt. */
  drones: Map<string, string>;
  snapshots: Set<string>;
  logEntries: Set<string>;
  batteryPacks: Set<string>;
  resistanceReadings: Set<string>;
  /** Includes the ids of entries that were deleted with their drone. */
  packUseEntryIds: Set<string>;
}

function filterNewItems<Item extends { id: string }>(
  items: Item[],
  storedIds: { has(id: string): boolean },
): Item[] {
  return items.filter(({ id }) => !storedIds.has(id));
}

/** Returns the records of a backup that Merge adds. Merge changes no stored record. */
export function filterNewRecords(
  records: FleetRecords,
  stored: StoredKeys,
): FleetRecords {
  // The stored packs of a known flight may have been edited, so the file's are ignored.
  const isKnownFlight = (entryId: string): boolean =>
    stored.logEntries.has(entryId) || stored.packUseEntryIds.has(entryId);
  return {
    drones: filterNewItems(records.drones, stored.drones),
    snapshots: filterNewItems(records.snapshots, stored.snapshots),
    logEntries: filterNewItems(records.logEntries, stored.logEntries),
    batteryPacks: filterNewItems(records.batteryPacks, stored.batteryPacks),
    // A new pack keeps all of its uses, because they are its cycle count.
    packUses: records.packUses.filter(
      ({ packId, entryId }) =>
        !stored.batteryPacks.has(packId) || !isKnownFlight(entryId),
    ),
    resistanceReadings: filterNewItems(
      records.resistanceReadings,
      stored.resistanceReadings,
    ),
  };
}
