// packUses.entryId is not a foreign key: a use outlives the entry of a deleted drone.
// The last three columns of logEntriesByDrone let the totals be read from the index alone.
export const CREATE_LOGBOOK = `
  ALTER TABLE drones ADD COLUMN startingPackCount INTEGER;
  ALTER TABLE drones ADD COLUMN serviceIntervalPacks INTEGER;
  ALTER TABLE drones ADD COLUMN serviceIntervalDays INTEGER;

  CREATE TABLE logEntries (
    id TEXT PRIMARY KEY NOT NULL,
    droneId TEXT NOT NULL REFERENCES drones (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    packCount INTEGER NOT NULL,
    durationSeconds INTEGER,
    status TEXT,
    resetsService INTEGER NOT NULL,
    note TEXT NOT NULL
  );
  CREATE INDEX logEntriesByDate ON logEntries (date, createdAt);
  CREATE INDEX logEntriesByDrone
    ON logEntries (droneId, date, createdAt, kind, packCount, durationSeconds);
  CREATE INDEX servicesByDrone ON logEntries (droneId, date, createdAt)
    WHERE resetsService = 1;
  CREATE INDEX incidentsByDrone ON logEntries (droneId, date, createdAt)
    WHERE kind IN ('crash', 'statusChange');

  CREATE TABLE batteryPacks (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL,
    cells INTEGER NOT NULL,
    chemistry TEXT NOT NULL,
    capacityMah INTEGER,
    connector TEXT NOT NULL,
    purchaseDate TEXT,
    startingCycleCount INTEGER NOT NULL,
    notes TEXT NOT NULL,
    isRetired INTEGER NOT NULL,
    chargeState TEXT NOT NULL,
    chargeStateChangedAt TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE packUses (
    packId TEXT NOT NULL REFERENCES batteryPacks (id) ON DELETE CASCADE,
    entryId TEXT NOT NULL,
    PRIMARY KEY (packId, entryId)
  ) WITHOUT ROWID;
  CREATE INDEX packUsesByEntry ON packUses (entryId);

  CREATE TABLE resistanceReadings (
    id TEXT PRIMARY KEY NOT NULL,
    packId TEXT NOT NULL REFERENCES batteryPacks (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    cellMilliohms TEXT NOT NULL
  );
  CREATE INDEX resistanceReadingsByPack ON resistanceReadings (packId);
`;
