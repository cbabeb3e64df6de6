import { Buffer } from 'buffer';
import { seedStorage } from '../../test/acceptance/storage';
import { buildDrone, buildSnapshot } from '../../test/builders';
import { createTestPlatform } from '../../test/fakes/testPlatform';
import { MAX_CLI_TEXT_BYTES } from '../domain/cli/readCliText';
import { createServices } from './services';

const OLD_SNAPSHOT = buildSnapshot('first', {
  text: '# Zoë 🚁\r\nset expresslrs_uid = 1,2,3\r\nset roll_srate = 85\r\n',
});
const NEW_SNAPSHOT = buildSnapshot('second', {
  createdAt: '2026-06-01T12:00:00.000Z',
});

async function startService() {
  const platform = await createTestPlatform();
  await seedStorage(platform, {
    drones: [buildDrone({ id: 'first' }), buildDrone({ id: 'second' })],
    snapshots: [OLD_SNAPSHOT, NEW_SNAPSHOT],
  });
  return { ...platform, service: createServices(platform).snapshots };
}

test.each([
  [null, [NEW_SNAPSHOT, OLD_SNAPSHOT]],
  ['first', [OLD_SNAPSHOT]],
])(
  'the summaries of droneId %s are newest first, without text',
  async (droneId, expectedSnapshots) => {
    const { service } = await startService();
    expect(await service.loadSummaries(droneId)).toEqual(
      expectedSnapshots.map(snapshot => ({ ...snapshot, text: undefined })),
    );
  },
);

test('renaming changes the label and keeps the text whole', async () => {
  const { service } = await startService();
  await service.renameSnapshot(OLD_SNAPSHOT.id, 'Before 4.6');
  expect(await service.loadSnapshot(OLD_SNAPSHOT.id)).toEqual({
    ...OLD_SNAPSHOT,
    label: 'Before 4.6',
  });
});

test('deleting a snapshot leaves the others', async () => {
  const { service } = await startService();
  await service.deleteSnapshot(OLD_SNAPSHOT.id);
  expect(await service.loadSummaries(null)).toMatchObject([
    { id: NEW_SNAPSHOT.id },
  ]);
});

test('each share is a file of its own, without secrets and with a safe name', async () => {
  const { service, device, fileSystem } = await startService();
  const snapshot = { ...OLD_SNAPSHOT, label: '../Tune 4.5' };
  await service.shareSnapshot(snapshot);
  await service.shareSnapshot(snapshot);
  const path = device.sharedPaths[1];
  expect(path).toMatch(/\/Tune-4-5\.txt$/);
  expect(fileSystem.readBytes(path).toString()).toBe(
    '# Zoë 🚁\r\nset roll_srate = 85\r\n',
  );
});

describe('picking a file', () => {
  const listPickedFiles = ({ entries }) =>
    [...entries.keys()].filter(path => path.includes('/file-'));

  test('resolves to null on cancel', async () => {
    const { service } = await startService();
    expect(await service.pickCliText()).toBeNull();
  });

  test('reads it and removes the copy, which may hold secrets', async () => {
    const { service, device, fileSystem } = await startService();
    device.pickedFile = Buffer.from(OLD_SNAPSHOT.text);
    expect(await service.pickCliText()).toBe(OLD_SNAPSHOT.text);
    expect(listPickedFiles(fileSystem)).toEqual([]);
  });

  test('refuses one over 1 MB without reading it, and removes the copy', async () => {
    const { service, device, fileSystem, faults } = await startService();
    device.pickedFile = Buffer.alloc(MAX_CLI_TEXT_BYTES + 1);
    await expect(service.pickCliText()).rejects.toThrow('over 1 MB');
    expect(faults.operations.join()).not.toContain('readText');
    expect(listPickedFiles(fileSystem)).toEqual([]);
  });
});
