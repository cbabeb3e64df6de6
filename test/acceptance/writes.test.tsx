import { screen } from '@testing-library/react-native';
import { buildFullDrone } from '../builders';
import { beginDrone, openDrone, openEditDrone } from './fleetSteps';
import {
  answerDialog,
  doubleTap,
  press,
  startApp,
  typeText,
} from './renderApp';
import { readDrones, readPhotoFiles } from './storage';

const FLEET = {
  drones: [buildFullDrone({ photoUri: 'fiver.jpg' })],
  photoFiles: { 'fiver.jpg': 'fiver photo' },
};

async function readStorage(platform) {
  return {
    drones: await readDrones(platform),
    photoFiles: readPhotoFiles(platform),
  };
}

function failCommits({ faults }) {
  faults.failWhen(
    operation => operation === 'sql COMMIT',
    'database or disk is full',
  );
}

async function failSave() {
  const platform = await startApp(FLEET);
  await openEditDrone('Fiver');
  await typeText('Name', 'Renamed');
  await press('Choose from library');
  failCommits(platform);
  await press('Save');
  return platform;
}

describe('on a full disk', () => {
  test('Save says why it failed, keeps the input and changes nothing stored', async () => {
    const platform = await failSave();

    expect(platform.device.dialog).toMatchObject({
      title: 'Could not save this drone',
      message: expect.stringContaining('out of storage'),
    });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
    expect(await readStorage(platform)).toMatchObject(FLEET);
  });

  test('Save succeeds with the same input and photo once there is space', async () => {
    const platform = await failSave();
    await answerDialog(platform, 'OK');
    platform.faults.clearFaults();

    await press('Save');

    const { drones, photoFiles } = await readStorage(platform);
    expect(drones).toMatchObject([{ name: 'Renamed' }]);
    expect(photoFiles).toEqual({ [drones[0].photoUri]: 'picked image' });
  });

  test.each(['file copyFile', 'sql COMMIT'])(
    'Duplicate leaves no row and no file when %s fails',
    async failingOperation => {
      const platform = await startApp(FLEET);
      await openDrone('Fiver');
      platform.faults.failWhen(operation =>
        operation.startsWith(failingOperation),
      );

      await press('Duplicate');

      expect(platform.device.dialog.title).toMatch(/^Could not duplicate/);
      expect(await readStorage(platform)).toEqual(FLEET);
    },
  );

  test('Delete keeps the drone and its photo', async () => {
    const platform = await startApp(FLEET);
    await openDrone('Fiver');
    failCommits(platform);

    await press('Delete');
    await answerDialog(platform, 'Delete');

    expect(platform.device.dialog.title).toBe('Could not delete this drone');
    expect(await readStorage(platform)).toEqual(FLEET);
  });

  test('a status change leaves the old status on screen', async () => {
    const platform = await startApp(FLEET);
    await openDrone('Fiver');
    failCommits(platform);

    await press('Status: Ready');
    await press('Retired', 'radio');

    expect(platform.device.dialog.title).toBe('Could not change the status');
    expect(screen.getByLabelText('Status: Ready')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  test('on Save writes once', async () => {
    const { faults } = await startApp(FLEET);
    await beginDrone('Whoop');

    await doubleTap('Save');

    expect(
      faults.operations.filter(name => name === 'sql COMMIT'),
    ).toHaveLength(1);
  });

  test('on Duplicate makes one copy', async () => {
    const platform = await startApp(FLEET);
    await openDrone('Fiver');

    await doubleTap('Duplicate');

    expect(await readDrones(platform)).toHaveLength(2);
  });

  test('on Cancel closes only the form', async () => {
    await startApp(FLEET);
    await openEditDrone('Fiver');

    await doubleTap('Cancel');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  test('on Add drone opens one form', async () => {
    await startApp(FLEET);

    await doubleTap('Add drone');
    await press('Cancel');

    expect(screen.getByLabelText('Search')).toBeOnTheScreen();
  });
});
