export const CREATE_DRONES = `
  CREATE TABLE drones (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    droneClass TEXT NOT NULL,
    status TEXT NOT NULL,
    frame TEXT NOT NULL,
    wheelbaseMm INTEGER,
    propSizeIn REAL,
    dryWeightG REAL,
    auwG REAL,
    photoUri TEXT,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    components TEXT NOT NULL,
    power TEXT NOT NULL,
    software TEXT NOT NULL,
    rates TEXT NOT NULL
  );
`;
