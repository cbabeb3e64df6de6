// text is the last column, so that listing snapshots does not read its overflow pages.
export const CREATE_SNAPSHOTS = `
  CREATE TABLE snapshots (
    id TEXT PRIMARY KEY NOT NULL,
    droneId TEXT NOT NULL REFERENCES drones (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    fcFirmware TEXT,
    fcVersion TEXT,
    text TEXT NOT NULL
  );
  CREATE INDEX snapshotsByDrone ON snapshots (droneId);
`;
