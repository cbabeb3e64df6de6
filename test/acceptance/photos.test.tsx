import { act, screen } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import { buildDrone } from '../builders';
import { openEditDrone, openTab } from './fleetSteps';
import { answerDialog, flushPromises, press, startApp } from './renderApp';
import { readDrones, readPhotoFiles } from './storage';

const STORED_PHOTOS = { 'fiver.jpg': 'fiver photo' };

async function editDroneWithPhoto() {
  const platform = await startApp({
    drones: [buildDrone({ photoUri: 'fiver.jpg' })],
    photoFiles: STORED_PHOTOS,
  });
  await openEditDrone('Fiver');
  return platform;
}

async function readDronePhoto(platform) {
  const [{ photoUri }] = await readDrones(platform);
  return readPhotoFiles(platform)[photoUri];
}

function listCacheFiles({ fileSystem }): string[] {
  return [...fileSystem.entries]
    .filter(([path, bytes]) => path.startsWith('/cache/') && bytes !== null)
    .map(([path]) => path);
}

/** Picks a photo whose resize lasts until the returned function is called. */
async function pickSlowPhoto({ imageResizer }) {
  const { resizeToJpeg } = imageResizer;
  let resolveResize;
  const resizeEnd = new Promise(resolve => (resolveResize = resolve));
  imageResizer.resizeToJpeg = (...args) =>
    resizeEnd.then(() => resizeToJpeg(...args));
  await press('Choose from library');
  return async () => {
    await act(async () => resolveResize());
    await flushPromises();
  };
}

describe('stored files', () => {
  test('a replacement writes the new file, then the row, then removes the old file', async () => {
    const platform = await editDroneWithPhoto();

    await press('Take photo');
    await press('Save');

    const stepPattern = /resize \d+|moveFile|COMMIT|remove \/documents.*/g;
    expect(platform.faults.operations.join('\n').match(stepPattern)).toEqual([
      'resize 1600',
      'moveFile',
      'COMMIT',
      'remove /documents/photos/fiver.jpg',
    ]);
    expect(await readDronePhoto(platform)).toBe('picked image');
  });

  test('only the last of several picks is kept, and no temporary copy', async () => {
    const platform = await editDroneWithPhoto();
    await press('Choose from library');
    platform.device.pickedImage = Buffer.from('second image');

    await press('Choose from library');
    await press('Save');

    expect(Object.values(readPhotoFiles(platform))).toEqual(['second image']);
    expect(listCacheFiles(platform)).toEqual([]);
  });

  test('Remove deletes the file only at Save', async () => {
    const platform = await editDroneWithPhoto();

    await press('Remove');
    expect(screen.queryByLabelText('Photo preview')).toBeNull();
    expect(readPhotoFiles(platform)).toEqual(STORED_PHOTOS);

    await press('Save');
    expect(readPhotoFiles(platform)).toEqual({});
  });

  test('Discard removes the picked file and keeps the stored one', async () => {
    const platform = await editDroneWithPhoto();
    await press('Choose from library');

    await press('Cancel');
    await answerDialog(platform, 'Discard');

    expect(readPhotoFiles(platform)).toEqual(STORED_PHOTOS);
  });

  test('a failed copy is reported, keeps the stored photo and leaves no file', async () => {
    const platform = await editDroneWithPhoto();
    platform.faults.failWhen(operation => operation.includes('moveFile'));

    await press('Choose from library');

    expect(platform.device.dialog.title).toBe('Could not add this photo');
    expect(readPhotoFiles(platform)).toEqual(STORED_PHOTOS);
    expect(listCacheFiles(platform)).toEqual([]);
  });
});

describe('while a photo is being resized', () => {
  test('a change of tab does not lose it', async () => {
    const platform = await editDroneWithPhoto();
    const finishResize = await pickSlowPhoto(platform);

    await openTab('Power');
    await finishResize();
    await press('Save');

    expect(await readDronePhoto(platform)).toBe('picked image');
  });

  test('Save waits for it', async () => {
    const platform = await editDroneWithPhoto();
    const finishResize = await pickSlowPhoto(platform);

    await press('Save');
    await finishResize();

    expect(await readDronePhoto(platform)).toBe('picked image');
  });
});

describe('without a picked image', () => {
  test('a cancelled picker keeps the photo and says nothing', async () => {
    const { device } = await editDroneWithPhoto();
    device.pickedImage = { status: 'cancelled' };

    await press('Choose from library');

    expect(screen.getByLabelText('Photo preview')).toBeOnTheScreen();
    expect(device.dialog).toBeNull();
  });

  test('a missing camera is explained', async () => {
    const { device } = await editDroneWithPhoto();
    device.pickedImage = { status: 'unavailable' };

    await press('Take photo');

    expect(device.dialog.title).toBe('No camera available');
  });

  test('a refusal from the picker is explained, with a link to the system settings', async () => {
    const { device } = await editDroneWithPhoto();
    device.pickedImage = { status: 'denied' };

    await press('Take photo');
    await press('Open system settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(device.systemSettingsOpenCount).toBe(1);
  });

  test('the explanation goes away once access is granted', async () => {
    const { device } = await editDroneWithPhoto();
    device.isPhotoAccessGranted = false;
    await press('Choose from library');
    device.isPhotoAccessGranted = true;

    await press('Choose from library');

    expect(screen.queryByText('Photo access is off')).toBeNull();
  });
});
