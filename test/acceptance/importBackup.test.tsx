import { screen } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import { buildDrone, buildFullDrone } from '../builders';
import { importFile, waitUntilBackupRead } from './backupSteps';
import { listCardNames } from './fleetSteps';
import { answerDialog, doubleTap, press, startApp } from './renderApp';
import { readDrones, readPhotoFiles } from './storage';

const FIVER = buildFullDrone({ photoUri: 'fiver.jpg' });
const NEWER_FIVER = {
  ...FIVER,
  name: 'Fiver v2',
  updatedAt: '2026-09-01T12:00:00.000Z',
};
const WHOOP = buildDrone({ name: 'Whoop' });
const PHOTO_FILES = { 'fiver.jpg': 'fiver photo' };
const INVALID_MESSAGE = 'This file is not a valid fleet backup';

function buildBackup(drones: object[], schemaVersion = 2): string {
  const exportedAt = '2026-09-02T12:00:00.000Z';
  return JSON.stringify({ schemaVersion, exportedAt, drones, photos: [] });
}

/** Picks the file in Settings, on a device that holds Fiver. */
async function stageFile(text: string, preferences = {}) {
  const platform = await startApp({
    drones: [FIVER],
    photoFiles: PHOTO_FILES,
    preferences,
  });
  await press('Settings');
  await importFile(platform, text);
  return platform;
}

async function confirmReplaceAll(platform) {
  await press('Replace all', 'radio');
  await press('Replace all');
  await answerDialog(platform, 'Replace all');
}

async function expectUnchangedFleet(platform) {
  expect(await readDrones(platform)).toEqual([FIVER]);
  expect(readPhotoFiles(platform)).toEqual(PHOTO_FILES);
}

describe('the summary', () => {
  test('names the drone count, the schema version and what Merge skips', async () => {
    await stageFile(buildBackup([NEWER_FIVER, WHOOP]));

    expect(screen.getByRole('heading', { name: '2 drones' })).toBeOnTheScreen();
    expect(screen.getByText(/Schema version 2/)).toBeOnTheScreen();
    expect(
      screen.getByText(
        /Adds 1 new drone\. Skips 1 drone.* 1 of those is newer/,
      ),
    ).toBeOnTheScreen();
  });

  test('lists each unknown value that the import changes', async () => {
    await stageFile(buildBackup([{ ...WHOOP, status: 'lost' }]));

    expect(screen.getByText('1 value will be changed')).toBeOnTheScreen();
    expect(screen.getByText(/Whoop.*lost.*Building/i)).toBeOnTheScreen();
  });

  test('can be cancelled without a change', async () => {
    const platform = await stageFile(buildBackup([WHOOP]));

    await press('Cancel');

    expect(screen.getByLabelText('Export backup')).toBeOnTheScreen();
    await expectUnchangedFleet(platform);
  });

  test('does not open when the file picker is cancelled', async () => {
    await startApp();

    await press('Import backup');

    expect(screen.getByText('No drones yet')).toBeOnTheScreen();
  });
});

describe('a refusal', () => {
  test.each([
    ['an empty file', '', INVALID_MESSAGE],
    ['a truncated file', buildBackup([WHOOP]).slice(0, -40), INVALID_MESSAGE],
    ['JSON of another app', '{"tracks":[]}', INVALID_MESSAGE],
    ['a newer schema', buildBackup([], 99), 'Backup made by a newer version'],
  ])(
    'of %s is worded exactly and changes nothing',
    async (_, text, message) => {
      const platform = await stageFile(text);

      expect(screen.getByRole('heading', { name: message })).toBeOnTheScreen();
      await expectUnchangedFleet(platform);
    },
  );

  test('names the drone and the field of a number out of range', async () => {
    await stageFile(buildBackup([{ ...WHOOP, wheelbaseMm: 9 }]));

    expect(screen.getByText(/Whoop.*wheelbase/i)).toBeOnTheScreen();
  });

  test('offers another file', async () => {
    const { device } = await stageFile('not JSON');
    device.pickedFile = Buffer.from(buildBackup([WHOOP]));

    await press('Choose another file');

    expect(await screen.findByLabelText('Merge 1 drone')).toBeOnTheScreen();
  });
});

describe('Merge', () => {
  test('adds new drones once and skips existing ids, also after a double tap', async () => {
    const platform = await stageFile(buildBackup([NEWER_FIVER, WHOOP]));

    await doubleTap('Merge 1 drone');
    await screen.findByText('Backup merged');

    expect(await readDrones(platform)).toEqual([FIVER, WHOOP]);
    expect(platform.device.dialog).toBeNull();
  });

  test('clears a filter that would hide the new drones', async () => {
    await stageFile(buildBackup([WHOOP]), { statusFilter: ['ready'] });

    await press('Merge 1 drone');
    await screen.findByText('Backup merged');

    expect(listCardNames()).toEqual(['Fiver', 'Whoop']);
  });

  test('reports a failure, and can be repeated', async () => {
    const platform = await stageFile(buildBackup([WHOOP]));
    platform.faults.failWhen(operation => operation === 'sql COMMIT');
    await press('Merge 1 drone');
    await screen.findByText('Could not import this backup');
    await expectUnchangedFleet(platform);
    platform.faults.clearFaults();

    await press('Merge 1 drone');

    expect(await screen.findByText('Backup merged')).toBeOnTheScreen();
  });
});

describe('Replace all', () => {
  test('changes nothing when its question is cancelled', async () => {
    const platform = await stageFile(buildBackup([WHOOP]));
    await press('Replace all', 'radio');

    await press('Replace all');
    await answerDialog(platform, 'Cancel');

    await expectUnchangedFleet(platform);
  });

  test('replaces nothing when the safety backup cannot be written', async () => {
    const platform = await stageFile(buildBackup([WHOOP]));
    platform.faults.failWhen(operation => operation.startsWith('file append'));

    await confirmReplaceAll(platform);

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    await expectUnchangedFleet(platform);
  });

  test('is undone from Settings, photo included', async () => {
    const platform = await stageFile(buildBackup([WHOOP]));
    await confirmReplaceAll(platform);
    await screen.findByText('Restored 1 drone');
    expect(listCardNames()).toEqual(['Whoop']);

    await press('Settings');
    await press('Your fleet of 1 drone');
    await waitUntilBackupRead();
    await confirmReplaceAll(platform);
    await screen.findByLabelText('Search');

    const [drone] = await readDrones(platform);
    expect(listCardNames()).toEqual(['Fiver']);
    expect(drone).toEqual({ ...FIVER, photoUri: drone.photoUri });
    expect(readPhotoFiles(platform)).toEqual({
      [drone.photoUri]: 'fiver photo',
    });
  });
});
