import { Buffer } from 'buffer';
import fc from 'fast-check';
import { fleetArbitrary } from '../../../test/arbitraries';
import {
  buildFleet,
  createBackupDevice,
  EMPTY_FLEET,
  exportFleet,
  ignoreProgress,
  normalizeFleet,
} from '../../../test/backupDevice';
import { buildDrone, buildSnapshot } from '../../../test/builders';
import { CURRENT_SCHEMA_VERSION } from '../../domain/backup/migrations';
import { getToday } from '../../domain/dates';
import {
  BYTES_PER_MEGABYTE,
  MAX_DRONE_COUNT,
  MAX_PHOTO_BYTES,
} from '../../domain/limits';

async function transferFleet(fleet, chunkByteCount?) {
  const target = await createBackupDevice(EMPTY_FLEET, chunkByteCount);
  await target.importFile(await exportFleet(fleet), 'replace');
  return target.readFleet();
}

function buildFleetWithPhoto(byteCount) {
  return {
    ...buildFleet('A'),
    photos: new Map([['A', Buffer.alloc(byteCount, 'photo')]]),
  };
}

test('any fleet, read at any chunk boundary, returns with equal fields and photo bytes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fleetArbitrary,
      fc.oneof(
        fc.integer({ min: 1, max: 8 }),
        fc.integer({ min: 9, max: 5000 }),
      ),
      async (fleet, chunkByteCount) => {
        expect(await transferFleet(fleet, chunkByteCount)).toEqual(
          normalizeFleet(fleet),
        );
      },
    ),
  );
});

test('the largest number of drones returns', async () => {
  const drones = Array.from({ length: MAX_DRONE_COUNT }, () => buildDrone());
  const restored = await transferFleet({ ...EMPTY_FLEET, drones });
  expect(restored.drones).toHaveLength(MAX_DRONE_COUNT);
});

test('the largest photo returns', async () => {
  const fleet = buildFleetWithPhoto(MAX_PHOTO_BYTES);
  const { photos } = await transferFleet(fleet);
  expect(fleet.photos.get('A').equals(photos.get('A'))).toBe(true);
});

test('the file is plain JSON with embedded photos', async () => {
  expect(JSON.parse(await exportFleet(buildFleet('A')))).toMatchObject({
    schemaVersion: CURRENT_SCHEMA_VERSION,
    exportedAt: expect.stringMatching(/^\d{4}-.*Z$/),
    drones: [{ id: 'A' }],
    photos: [{ id: 'A', mime: 'image/jpeg', base64: btoa('A photo') }],
  });
});

test('the result has a dated path in the cache directory, and the counts', async () => {
  const { service } = await createBackupDevice(buildFleet('A', 'B'));
  expect(await service.exportBackup(ignoreProgress)).toEqual({
    path: expect.stringMatching(
      `^/cache/.*/Quadbay-backup-${getToday()}.json$`,
    ),
    droneCount: 2,
    snapshotCount: 2,
    missingPhotoCount: 0,
  });
});

test('a drone whose photo file is missing is exported without it, and counted', async () => {
  const { service, photoStore, platform } = await createBackupDevice(
    buildFleet('A', 'B'),
  );
  const [fileName] = await photoStore.listFileNames();
  await photoStore.removePhoto(fileName);
  const { path, missingPhotoCount } =
    await service.exportBackup(ignoreProgress);
  expect(missingPhotoCount).toBe(1);
  expect(JSON.parse(await platform.fileSystem.readText(path))).toMatchObject({
    drones: [{ id: 'A' }, { id: 'B' }],
    photos: [{ id: 'B' }],
  });
});

test.each([
  ['10 MB', () => buildFleetWithPhoto(MAX_PHOTO_BYTES + 1)],
  [
    'Dry weight',
    () => ({ ...EMPTY_FLEET, drones: [{ ...buildDrone(), dryWeightG: -1 }] }),
  ],
  [
    '96 MB of text',
    () => ({
      ...buildFleet('A'),
      // JSON escapes a control character as six bytes.
      snapshots: [
        buildSnapshot('A', { text: '\x01'.repeat(16 * BYTES_PER_MEGABYTE) }),
      ],
    }),
  ],
])(
  'a fleet that an import would refuse (%s) leaves no file',
  async (cause, createFleet) => {
    const device = await createBackupDevice(createFleet());
    const originalPaths = device.listFilePaths();
    await expect(device.exportText()).rejects.toMatchObject({
      message: 'Your fleet cannot be backed up',
      detail: expect.stringContaining(cause),
    });
    expect(device.listFilePaths()).toEqual(originalPaths);
  },
);
