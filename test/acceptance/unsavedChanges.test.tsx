import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { buildDrone, buildFullDrone } from '../builders';
import { beginDrone, openEditDrone, openTab } from './fleetSteps';
import {
  answerDialog,
  doubleTap,
  flushPromises,
  getSelectedOption,
  press,
  restartApp,
  startApp,
  typeText,
} from './renderApp';
import { readDrones, readPhotoFiles } from './storage';

async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress', {}));
  await flushPromises();
}

async function renameDrone(drone = buildDrone()) {
  const platform = await startApp({ drones: [drone] });
  await openEditDrone('Fiver');
  await typeText('Name', 'Renamed');
  return platform;
}

async function waitForDraft({ storedItems }, expectedText: string) {
  await waitFor(
    () => expect(storedItems.get('droneDraft')).toContain(expectedText),
    { timeout: 10_000 },
  );
}

/** Fills in a new drone with a photo, and kills the process. */
async function restartWithDraft() {
  const platform = await startApp();
  await beginDrone('Half built');
  await press('Choose from library');
  await openTab('Power');
  await typeText('Capacity', '1,3');
  await waitForDraft(platform, '1,3');
  await restartApp(platform);
  return platform;
}

describe('the discard question', () => {
  test.each([
    ['Cancel', () => press('Cancel')],
    ['the header button', () => press('Close')],
    ['Android back', pressAndroidBack],
  ])('follows %s, and Keep editing keeps the input', async (_, leaveForm) => {
    const platform = await renameDrone();

    await leaveForm();
    await answerDialog(platform, 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  test('Discard closes the form and stores nothing', async () => {
    const drone = buildDrone();
    const platform = await renameDrone(drone);

    await press('Cancel');
    await answerDialog(platform, 'Discard');

    expect(screen.getByRole('heading', { name: 'Fiver' })).toBeOnTheScreen();
    expect(await readDrones(platform)).toEqual([drone]);
  });

  test('is not asked when an edit has been typed back', async () => {
    const { device } = await renameDrone();
    await typeText('Name', 'Fiver');

    await press('Cancel');

    expect(device.dialog).toBeNull();
    expect(screen.queryByText('Edit drone')).toBeNull();
  });

  test('is not asked after only visiting the tabs', async () => {
    const { device } = await startApp({ drones: [buildFullDrone()] });
    await openEditDrone('Fiver');
    for (const label of ['Components', 'Power', 'Software', 'Notes']) {
      await openTab(label);
    }

    await press('Cancel');

    expect(device.dialog).toBeNull();
  });

  test('is asked once after a double tap on Cancel', async () => {
    const { dialogs } = await renameDrone();
    const showDialog = jest.spyOn(dialogs, 'showDialog');

    await doubleTap('Cancel');

    expect(showDialog).toHaveBeenCalledTimes(1);
  });
});

describe('a draft', () => {
  test('comes back with its photo and its incomplete input', async () => {
    const platform = await restartWithDraft();
    expect(platform.device.dialog.message).toContain('Half built');

    await answerDialog(platform, 'Continue editing');

    expect(getSelectedOption('Class')).toBe('Freestyle');
    await openTab('Power');
    expect(screen.getByLabelText('Capacity')).toHaveDisplayValue('1,3');
    await typeText('Capacity', '1300');
    await press('Save');
    const [{ photoUri }] = await readDrones(platform);
    expect(readPhotoFiles(platform)).toEqual({ [photoUri]: 'picked image' });
  });

  test('is removed with its photo by Discard', async () => {
    const platform = await restartWithDraft();

    await answerDialog(platform, 'Discard');

    expect(platform.storedItems.has('droneDraft')).toBe(false);
    expect(readPhotoFiles(platform)).toEqual({});
  });

  test('is guarded by the discard question once it has been reopened', async () => {
    const platform = await restartWithDraft();
    await answerDialog(platform, 'Continue editing');

    await press('Cancel');

    expect(platform.device.dialog?.title).toBe('Discard changes?');
  });

  test('of an edit is discarded without the stored photo', async () => {
    const photoFiles = { 'fiver.jpg': 'fiver photo' };
    const drones = [buildDrone({ photoUri: 'fiver.jpg' })];
    const platform = await startApp({ drones, photoFiles });
    await openEditDrone('Fiver');
    await typeText('Name', 'Renamed');
    await waitForDraft(platform, 'Renamed');
    await restartApp(platform);

    await answerDialog(platform, 'Discard');

    expect(readPhotoFiles(platform)).toEqual(photoFiles);
  });

  test('is stored before the camera opens', async () => {
    const platform = await renameDrone();
    let draftBehindCamera;
    platform.imagePicker.pickImage = async () => {
      draftBehindCamera = platform.storedItems.get('droneDraft');
      return { status: 'cancelled' };
    };

    await press('Take photo');

    expect(draftBehindCamera).toContain('Renamed');
  });

  test('is not offered after Save', async () => {
    const platform = await renameDrone();
    await waitForDraft(platform, 'Renamed');
    await press('Save');

    await restartApp(platform);

    expect(platform.device.dialog).toBeNull();
  });

  test('is not offered when the process ended between the Save and its removal', async () => {
    const platform = await renameDrone();
    await waitForDraft(platform, 'Renamed');
    platform.faults.failWhen(operation => operation.startsWith('item remove'));
    await press('Save');
    platform.faults.clearFaults();

    await restartApp(platform);

    expect(platform.device.dialog).toBeNull();
  });

  test('that is malformed is not offered', async () => {
    const platform = await startApp();
    const values = { name: 'Half built', rates: null };
    const draft = { droneId: 'new', weightUnit: 'g', values };
    platform.storedItems.set('droneDraft', JSON.stringify(draft));

    await restartApp(platform);

    expect(platform.device.dialog).toBeNull();
  });
});
