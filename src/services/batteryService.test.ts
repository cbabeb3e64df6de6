import { seedStorage } from '../../test/acceptance/storage';
import { buildDrone, buildEntry, buildPack } from '../../test/builders';
import { createTestPlatform } from '../../test/fakes/testPlatform';
import { createServices } from './services';

const DRONE = buildDrone();
const PACK = buildPack({ startingCycleCount: 10 });
const FLIGHT = buildEntry(DRONE.id);

function buildReading(date, cellMilliohms = [4.1, 4.2]) {
  const { id: packId, createdAt } = PACK;
  return { id: `reading ${date}`, packId, date, createdAt, cellMilliohms };
}

async function startServices() {
  const platform = await createTestPlatform();
  await seedStorage(platform, {
    drones: [DRONE],
    logEntries: [FLIGHT],
    batteryPacks: [PACK],
    packUses: [{ packId: PACK.id, entryId: FLIGHT.id }],
    resistanceReadings: [buildReading('2026-05-01')],
  });
  return createServices(platform);
}

test('an edited pack keeps its uses and its readings', async () => {
  const { batteries } = await startServices();
  const editedPack = { ...PACK, startingCycleCount: 20, isRetired: true };
  expect((await batteries.savePacks([editedPack])).savedPacks).toEqual([
    { ...editedPack, cycleCount: 21 },
  ]);
  expect(await batteries.loadReadings(PACK.id)).toHaveLength(1);
});

test('several packs are saved together or not at all', async () => {
  const { batteries, fleet, platform } = await startServices();
  let insertCount = 0;
  platform.faults.failWhen(
    operation => operation.startsWith('sql INSERT') && ++insertCount === 2,
  );
  await expect(batteries.savePacks([buildPack(), buildPack()])).rejects.toThrow(
    'ENOSPC',
  );
  expect((await fleet.loadRecords()).packs).toHaveLength(1);
});

test('deleting a drone keeps the cycles of its packs', async () => {
  const { fleet } = await startServices();
  await fleet.deleteDrone(DRONE);
  expect((await fleet.loadRecords()).packs).toMatchObject([{ cycleCount: 11 }]);
});

test('deleting a pack deletes its readings and keeps its flights', async () => {
  const { batteries, logbook } = await startServices();
  await batteries.deletePack(PACK.id);
  expect(await batteries.loadReadings(PACK.id)).toEqual([]);
  expect(await logbook.loadTimelinePage({ droneId: null, limit: 9 })).toEqual([
    { ...FLIGHT, packIds: [] },
  ]);
});

test('readings are loaded in date order', async () => {
  const { batteries } = await startServices();
  await batteries.saveReading(buildReading('2026-04-01'));
  expect(await batteries.loadReadings(PACK.id)).toEqual([
    buildReading('2026-04-01'),
    buildReading('2026-05-01'),
  ]);
});

test('saving a reading again replaces it', async () => {
  const { batteries } = await startServices();
  const reading = buildReading('2026-05-01', [9, 9]);
  await batteries.saveReading(reading);
  expect(await batteries.loadReadings(PACK.id)).toEqual([reading]);
});
