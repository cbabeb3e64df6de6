import { Buffer } from 'buffer';
import {
  buildFleet,
  createBackupDevice,
  exportFleet,
  ignoreProgress,
  readFixture,
} from '../../../test/backupDevice';
import { UserFacingError } from '../../domain/errors';
import { MAX_PHOTO_BYTES } from '../../domain/limits';

const INVALID_MESSAGE = 'This file is not a valid fleet backup';
const FIXTURE = readFixture(4);
const [{ base64: FIXTURE_BASE64 }] = JSON.parse(FIXTURE).photos;

function replacePhoto(base64) {
  return FIXTURE.replace(FIXTURE_BASE64, base64);
}

function reverseKeys(_, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

async function readImportedFleet(content) {
  const device = await createBackupDevice();
  await device.importFile(content, 'merge');
  return device.readFleet();
}

test('the summary compares the file with the stored fleet', async () => {
  const exportedFleet = buildFleet('A', 'B', 'C');
  exportedFleet.drones[1].updatedAt = '2027-01-01T00:00:00.000Z';
  exportedFleet.photos.delete('C');
  const device = await createBackupDevice({
    ...buildFleet('A', 'B', 'D', 'E'),
    logEntries: [],
  });
  const { summary } = await device.stageFile(await exportFleet(exportedFleet));
  expect(summary).toEqual({
    schemaVersion: 4,
    exportedAt: expect.any(String),
    droneCount: 3,
    photoCount: 2,
    newDroneCount: 1,
    existingDroneCount: 2,
    newerDroneCount: 1,
    currentDroneCount: 4,
    currentPackCount: 4,
    recordCounts: {
      snapshots: 3,
      logEntries: 3,
      batteryPacks: 3,
      resistanceReadings: 3,
    },
    newRecordCounts: {
      snapshots: 1,
      logEntries: 3,
      batteryPacks: 1,
      resistanceReadings: 1,
    },
    adjustments: [],
  });
});

test('the summary of an old file has its own version and its adjustments', async () => {
  const device = await createBackupDevice();
  expect((await device.stageFile(readFixture(1))).summary).toMatchObject({
    schemaVersion: 1,
    exportedAt: '2026-11-03T10:00:00.000Z',
    adjustments: ['Drone “Porch Whoop”: Connector “A30” becomes Other.'],
  });
});

test('staging and discarding change neither the fleet nor any file', async () => {
  const device = await createBackupDevice(buildFleet('A'));
  const path = device.writeFile(FIXTURE);
  const originalPaths = device.listFilePaths();
  await device.service.discardBackup(
    await device.service.stageBackup(path, ignoreProgress),
  );
  expect(device.listFilePaths()).toEqual(originalPaths);
  expect(await device.readFleet()).toEqual(buildFleet('A'));
});

test('discarding resolves although the removal fails', async () => {
  const device = await createBackupDevice();
  const staged = await device.stageFile(FIXTURE);
  device.platform.faults.failWhen(() => true);
  await expect(device.service.discardBackup(staged)).resolves.toBeUndefined();
});

test.each([
  ['a byte order mark', `\uFEFF${FIXTURE}`],
  [
    'CRLF and tabs',
    JSON.stringify(JSON.parse(FIXTURE), null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['reversed keys', JSON.stringify(JSON.parse(FIXTURE, reverseKeys))],
  ['U+0000 inside a name', FIXTURE.replace('Fiver', 'Fi\\u0000ver')],
  ['escaped slashes', FIXTURE.replaceAll('/', '\\/')],
  [
    'line breaks in base64',
    replacePhoto(FIXTURE_BASE64.replace(/.{76}/g, '$&\\n')),
  ],
  ['no base64 padding', FIXTURE.replace(/[=]+"/g, '"')],
])('a file with %s imports the same fleet', async (_, content) => {
  expect(content).not.toBe(FIXTURE);
  expect(await readImportedFleet(content)).toEqual(
    await readImportedFleet(FIXTURE),
  );
});

test('a note that looks like photo data stays text', async () => {
  const fleet = buildFleet('A');
  fleet.drones[0].notes = '"photos":[{"id":"A","base64":"QUJD"}]';
  expect(await readImportedFleet(await exportFleet(fleet))).toEqual(fleet);
});

test.each([
  '../x',
  '/documents/SQLite/fleet.db',
  '__proto__',
  "'); DROP TABLE drones; --",
])(
  'the id %j imports as text and reaches no path or SQL statement',
  async id => {
    const device = await createBackupDevice();
    await device.importFile(await exportFleet(buildFleet(id)), 'replace');
    expect(await device.readFleet()).toEqual(buildFleet(id));
    expect(device.platform.faults.operations.join('\n')).not.toContain(id);
  },
);

test.each(
  [
    ['an empty file', '', 'empty'],
    ['a blank file', ' \r\n', 'incomplete'],
    ['a file cut in a record', FIXTURE.slice(0, 500), 'incomplete'],
    ['a file cut in a photo', FIXTURE.slice(0, -500), 'incomplete'],
    ['a file with trailing text', `${FIXTURE}{}`, 'incomplete'],
    ['a CSV file', 'name,class\nFiver,freestyle', 'Export backup'],
    ['a JPEG file', Buffer.from(FIXTURE_BASE64, 'base64'), 'Export backup'],
    ['a JSON array', '[{"name":"Fiver"}]', 'Export backup'],
    ["another app's JSON", '{"version":1,"drones":[]}', 'Export backup'],
    [
      "another app's high schemaVersion",
      '{"schemaVersion":39,"panels":[]}',
      'Export backup',
    ],
    ['a damaged photo', replacePhoto('not*base64'), 'drone “Fiver” is damaged'],
    [
      'a photo with a malformed escape',
      replacePhoto('QUJD\\x'),
      'drone “Fiver” is damaged',
    ],
    [
      'a photo past the limit',
      replacePhoto(Buffer.alloc(MAX_PHOTO_BYTES + 1).toString('base64')),
      '10 MB',
    ],
  ].map(([title, content, cause]) => ({ title, content, cause })),
)('$title is refused and leaves no trace', async ({ content, cause }) => {
  const device = await createBackupDevice(buildFleet('A'));
  const path = device.writeFile(content);
  const originalPaths = device.listFilePaths();
  await expect(
    device.service.stageBackup(path, ignoreProgress),
  ).rejects.toMatchObject({
    message: INVALID_MESSAGE,
    detail: expect.stringContaining(cause),
  });
  expect(device.listFilePaths()).toEqual(originalPaths);
  expect(await device.readFleet()).toEqual(buildFleet('A'));
});

test('a newer version is named as such, even with photo data that this one cannot read', async () => {
  const device = await createBackupDevice();
  const content = replacePhoto('*').replace(
    '"schemaVersion":4',
    '"schemaVersion":5',
  );
  await expect(device.stageFile(content)).rejects.toMatchObject({
    message: 'Backup made by a newer version',
    detail: expect.stringContaining('schema version 5'),
  });
});

test('a full disk is not reported as an invalid backup', async () => {
  const device = await createBackupDevice();
  device.platform.faults.failWhen(operation =>
    operation.startsWith('file append'),
  );
  const error = await device.stageFile(FIXTURE).catch(reason => reason);
  expect(error.message).toContain('ENOSPC');
  expect(error).not.toBeInstanceOf(UserFacingError);
});
