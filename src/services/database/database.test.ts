import { buildFullDrone, buildDrone } from '../../../test/builders';
import { createTestPlatform } from '../../../test/fakes/testPlatform';
import { MAX_DATABASE_BYTES } from '../../domain/limits';
import { createDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { dronesTable } from './tables';

const INSERT_VERSION_1_DRONE = `
  INSERT INTO drones VALUES ('a', 'Fiver', 'freestyle', 'ready', 'Apex 5', 225, 5.1, 412, 648,
    'a.jpg', 'Notes', '2026-03-12T12:00:00.000Z', '2026-03-12T12:00:00.000Z',
    '{"motor":"2207"}', '{"cells":6}', '{"escPwmKhz":48}', '{"rateType":"Actual"}')`;

async function createPlatformAtVersion(version) {
  const platform = await createTestPlatform();
  platform.sqlDatabase.exec(MIGRATIONS.slice(0, version).join(''));
  platform.sqlDatabase.exec(
    `${INSERT_VERSION_1_DRONE}; PRAGMA user_version = ${version}`,
  );
  return platform;
}

async function createEmptyDatabase() {
  return createDatabase((await createTestPlatform()).openDatabase);
}

test('a drone reads back as it was written', async () => {
  const database = await createEmptyDatabase();
  const drone = buildFullDrone({ notes: "'); DROP TABLE drones; --" });
  await database.write(sql => dronesTable.upsertOne(sql, drone));
  expect(await database.read(dronesTable.selectAll)).toEqual([drone]);
});

test.each([1, 2])('a version %i database keeps its drones', async version => {
  const platform = await createPlatformAtVersion(version);
  const drones = await createDatabase(platform.openDatabase).read(
    dronesTable.selectAll,
  );
  expect(drones).toMatchObject([
    {
      name: 'Fiver',
      auwG: 648,
      photoUri: 'a.jpg',
      power: { cells: 6 },
      serviceIntervalPacks: null,
    },
  ]);
});

test('a failed migration leaves the database file unchanged', async () => {
  const platform = await createPlatformAtVersion(1);
  platform.sqlDatabase.exec('CREATE TABLE packUses (conflict TEXT)');
  const originalBytes = platform.sqlDatabase.export();
  await expect(
    createDatabase(platform.openDatabase).read(dronesTable.selectAll),
  ).rejects.toThrow('already exists');
  expect(platform.sqlDatabase.export()).toEqual(originalBytes);
});

test('a database from a newer release is refused', async () => {
  const platform = await createTestPlatform();
  platform.sqlDatabase.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await expect(
    createDatabase(platform.openDatabase).read(dronesTable.selectAll),
  ).rejects.toThrow('newer Quadbay');
});

test('a failed write does not roll back an overlapping write', async () => {
  const database = await createEmptyDatabase();
  const keptDrone = buildDrone({ name: 'Kept' });
  await Promise.allSettled([
    database.write(async sql => {
      await dronesTable.upsertOne(sql, buildDrone({ name: 'Rolled back' }));
      throw new Error('Injected failure');
    }),
    database.write(sql => dronesTable.upsertOne(sql, keptDrone)),
  ]);
  expect(await database.read(dronesTable.selectAll)).toEqual([keptDrone]);
});

test('a write past the size limit is refused and rolled back', async () => {
  const database = await createEmptyDatabase();
  const drone = buildDrone({ notes: 'x'.repeat(MAX_DATABASE_BYTES) });
  await expect(
    database.write(sql => dronesTable.upsertOne(sql, drone)),
  ).rejects.toThrow('too large');
  expect(await database.read(dronesTable.selectAll)).toEqual([]);
});
