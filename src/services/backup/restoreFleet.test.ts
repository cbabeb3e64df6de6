import { Buffer } from 'buffer';
import {
  buildFleet,
  createBackupDevice,
  EMPTY_FLEET,
  exportFleet,
  ignoreProgress,
} from '../../../test/backupDevice';
import { buildDrone } from '../../../test/builders';
import { MAX_DRONE_COUNT } from '../../domain/limits';
import { dronesTable } from '../database/tables';

async function mergeFleets(storedFleet, exportedFleet) {
  const device = await createBackupDevice(storedFleet);
  await device.importFile(await exportFleet(exportedFleet), 'merge');
  return device.readFleet();
}

async function replaceFleet(device, fleet) {
  await device.importFile(await exportFleet(fleet), 'replace');
}

async function restoreSafetyBackup({ service }, index) {
  const { path } = (await service.listSafetyBackups())[index];
  const staged = await service.stageBackup(path, ignoreProgress);
  await service.applyBackup(staged, 'replace', ignoreProgress);
}

async function listSafetyDroneCounts({ service }) {
  return (await service.listSafetyBackups()).map(
    ({ droneCount }) => droneCount,
  );
}

/** Replaces fleets of 1, 2, 3 and 4 drones in turn. */
async function createDeviceAfterFourReplacements() {
  const device = await createBackupDevice(buildFleet('A'));
  for (const names of ['BC', 'DEF', 'GHIJ', 'K']) {
    await replaceFleet(device, buildFleet(...names));
  }
  return device;
}

afterEach(() => jest.restoreAllMocks());

describe('Merge', () => {
  test('adds new drones with their photos and records', async () => {
    expect(
      await mergeFleets(buildFleet('A', 'B'), buildFleet('B', 'C')),
    ).toEqual(buildFleet('A', 'B', 'C'));
  });

  test('keeps the stored fields and photo of an existing drone', async () => {
    const exportedFleet = buildFleet('A');
    exportedFleet.drones[0].name = 'Renamed';
    exportedFleet.drones[0].updatedAt = '2027-01-01T00:00:00.000Z';
    exportedFleet.photos.set('A', Buffer.from('new photo'));
    expect(await mergeFleets(buildFleet('A'), exportedFleet)).toEqual(
      buildFleet('A'),
    );
  });

  test('adds the new records of a skipped drone and a skipped pack', async () => {
    const { drones, photos, batteryPacks } = buildFleet('A');
    const storedFleet = { ...EMPTY_FLEET, drones, photos, batteryPacks };
    expect(await mergeFleets(storedFleet, buildFleet('A'))).toEqual(
      buildFleet('A'),
    );
  });

  test('adds nothing the second time', async () => {
    const device = await createBackupDevice();
    const text = await exportFleet(buildFleet('A', 'B'));
    await device.importFile(text, 'merge');
    await device.importFile(text, 'merge');
    expect(await device.readFleet()).toEqual(buildFleet('A', 'B'));
    expect(await device.photoStore.listFileNames()).toHaveLength(2);
  });

  test('gives a flight whose packs were removed none of its old uses', async () => {
    const storedFleet = { ...buildFleet('A'), packUses: [] };
    expect(await mergeFleets(storedFleet, buildFleet('A'))).toEqual(
      storedFleet,
    );
  });

  test("keeps the edited uses of a deleted drone's flight when the drone returns", async () => {
    const { batteryPacks } = buildFleet('A', 'B');
    const packUses = [{ packId: 'B pack', entryId: 'A flight' }];
    const merged = await mergeFleets(
      { ...EMPTY_FLEET, batteryPacks, packUses },
      buildFleet('A'),
    );
    expect(merged.packUses).toEqual(packUses);
  });

  test('counts no cycle twice when a deleted drone returns', async () => {
    const device = await createBackupDevice(buildFleet('A'));
    const text = await device.exportText();
    await device.database.write(sql => dronesTable.deleteById(sql, 'A'));
    await device.importFile(text, 'merge');
    expect(await device.readFleet()).toEqual(buildFleet('A'));
  });

  test('adds uses whose drone was deleted on the other device', async () => {
    const { batteryPacks, packUses } = buildFleet('A');
    const storedFleet = { ...EMPTY_FLEET, batteryPacks };
    const merged = await mergeFleets(storedFleet, { ...storedFleet, packUses });
    expect(merged.packUses).toEqual(packUses);
  });

  test('returns a deleted pack with its cycles', async () => {
    const storedFleet = {
      ...buildFleet('A'),
      batteryPacks: [],
      packUses: [],
      resistanceReadings: [],
    };
    expect(await mergeFleets(storedFleet, buildFleet('A'))).toEqual(
      buildFleet('A'),
    );
  });

  test('compares with the fleet at the time of applying', async () => {
    const device = await createBackupDevice();
    const staged = await device.stageFile(
      await exportFleet(buildFleet('A', 'B')),
    );
    await device.storeFleet(buildFleet('A'));
    await device.service.applyBackup(staged, 'merge', ignoreProgress);
    expect(await device.readFleet()).toEqual(buildFleet('A', 'B'));
  });

  test('refuses to exceed the drone limit', async () => {
    const drones = Array.from({ length: MAX_DRONE_COUNT }, () => buildDrone());
    await expect(
      mergeFleets({ ...EMPTY_FLEET, drones }, buildFleet('A')),
    ).rejects.toMatchObject({
      detail: expect.stringContaining('up to 10,000 drones'),
    });
  });
});

describe('Replace all', () => {
  test('leaves only the records of the file', async () => {
    const device = await createBackupDevice(buildFleet('A', 'B'));
    await replaceFleet(device, buildFleet('B', 'C'));
    expect(await device.readFleet()).toEqual(buildFleet('B', 'C'));
  });

  test('removes the old photos and the staged files', async () => {
    const device = await createBackupDevice(buildFleet('A', 'B'));
    await replaceFleet(device, buildFleet('C'));
    expect(await device.photoStore.listFileNames()).toHaveLength(1);
    expect(device.listFilePaths().join('\n')).not.toContain('/temporary/');
  });

  test('can be undone', async () => {
    const device = await createBackupDevice(buildFleet('A'));
    await replaceFleet(device, buildFleet('B'));
    await restoreSafetyBackup(device, 0);
    expect(await device.readFleet()).toEqual(buildFleet('A'));
  });

  test('writes no safety backup of an empty fleet', async () => {
    const device = await createBackupDevice();
    await replaceFleet(device, buildFleet('A'));
    expect(await device.service.listSafetyBackups()).toEqual([]);
  });

  test('can be undone for a fleet with packs but no drones', async () => {
    const fleet = {
      ...EMPTY_FLEET,
      batteryPacks: buildFleet('A').batteryPacks,
    };
    const device = await createBackupDevice(fleet);
    await replaceFleet(device, buildFleet('B'));
    await restoreSafetyBackup(device, 0);
    expect(await device.readFleet()).toEqual(fleet);
  });

  test('keeps the last three safety backups, newest first', async () => {
    const device = await createDeviceAfterFourReplacements();
    expect(await listSafetyDroneCounts(device)).toEqual([4, 3, 2]);
    expect(
      device.listFilePaths().filter(path => path.includes('safety')),
    ).toHaveLength(3);
  });

  test('can be undone from the oldest safety backup, which that undo prunes', async () => {
    const device = await createDeviceAfterFourReplacements();
    await restoreSafetyBackup(device, 2);
    expect(await device.readFleet()).toEqual(buildFleet('B', 'C'));
  });

  test('lists the latest safety backup first after the clock is set back', async () => {
    const device = await createDeviceAfterFourReplacements();
    const createdAt = '2020-01-01T00:00:00.000Z';
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(createdAt));
    await replaceFleet(device, EMPTY_FLEET);
    const [latestBackup] = await device.service.listSafetyBackups();
    expect(latestBackup).toEqual({
      path: expect.any(String),
      createdAt,
      droneCount: 1,
    });
  });

  test('displaces no safety backup when it fails', async () => {
    const device = await createDeviceAfterFourReplacements();
    device.platform.faults.failWhen(operation => operation === 'sql COMMIT');
    await expect(replaceFleet(device, buildFleet('L'))).rejects.toThrow(
      'ENOSPC',
    );
    expect(await listSafetyDroneCounts(device)).toEqual([4, 3, 2]);
  });
});
