import { screen, within } from '@testing-library/react-native';
import { readFixture } from '../backupDevice';
import { buildDrone, buildFullDrone } from '../builders';
import { importFile, readSharedFile } from './backupSteps';
import {
  beginDrone,
  getCard,
  listCardNames,
  listRowLabels,
  openAddDrone,
  openDrone,
  openEditDrone,
  openTab,
} from './fleetSteps';
import {
  answerDialog,
  listOptions,
  press,
  selectOption,
  startApp,
  typeText,
} from './renderApp';
import { readDrones, readPhotoFiles } from './storage';

// The twelve acceptance checks of the product specification.

test('1. a fresh install shows the empty state and holds no drones', async () => {
  const platform = await startApp();

  expect(screen.getByText('No drones yet')).toBeOnTheScreen();
  expect(screen.getByText('Add drone')).toBeOnTheScreen();
  expect(await readDrones(platform)).toEqual([]);
});

test('2. an empty name blocks Save and shows an error', async () => {
  const platform = await startApp();
  await openAddDrone();
  await selectOption('Class', 'Freestyle');

  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give this drone a name');
  expect(await readDrones(platform)).toEqual([]);
});

test('3. the card of a new drone shows its photo, 6S and Building', async () => {
  const platform = await startApp();
  await beginDrone('Fiver');
  await press('Choose from library');
  await openTab('Power');
  await typeText('Cell count', '6');

  await press('Save');
  await press('Back');

  const card = within(getCard('Fiver'));
  const [{ photoUri }] = await readDrones(platform);
  expect(readPhotoFiles(platform)).toEqual({ [photoUri]: 'picked image' });
  expect(card.getByLabelText('Photo of Fiver')).toHaveProp('source', [
    { uri: `file:///documents/photos/${photoUri}` },
  ]);
  expect(card.getByText('6S')).toBeOnTheScreen();
  expect(card.getByText('Building')).toBeOnTheScreen();
});

test('4. PWM offers 24, 48 and 96 kHz, and the Software tab shows the choice', async () => {
  await startApp({ drones: [buildDrone()] });
  await openEditDrone('Fiver', 'Software');
  expect(listOptions('PWM frequency')).toEqual(['24 kHz', '48 kHz', '96 kHz']);

  await selectOption('PWM frequency', '96 kHz');
  await press('Save');

  expect(screen.getByRole('tab', { name: 'Software' })).toBeSelected();
  expect(screen.getByText('96 kHz PWM')).toBeOnTheScreen();
});

test('5. a confirmed switch from Actual to Betaflight shows 1.0, 0.7 and 0', async () => {
  const platform = await startApp({ drones: [buildFullDrone()] });
  await openEditDrone('Fiver', 'Software');

  await selectOption('Rate type', 'Betaflight');
  await answerDialog(platform, 'Load defaults');
  await press('Save');

  for (const axis of ['Roll', 'Pitch', 'Yaw']) {
    expect(
      screen.getByLabelText(
        `${axis}: RC rate 1.0, Super rate 0.7, Expo 0, Full stick °/s 667`,
      ),
    ).toBeOnTheScreen();
  }
});

test('6. a duplicate is identical, and editing it leaves the original unchanged', async () => {
  const original = buildFullDrone({ photoUri: 'fiver.jpg' });
  const platform = await startApp({
    drones: [original],
    photoFiles: { 'fiver.jpg': 'fiver photo' },
  });
  await openDrone('Fiver');

  await press('Duplicate');

  const [, copy] = await readDrones(platform);
  const { id, createdAt, updatedAt, photoUri } = copy;
  const name = 'Fiver (copy)';
  expect(copy).toEqual({
    ...original,
    id,
    name,
    createdAt,
    updatedAt,
    photoUri,
  });
  expect(readPhotoFiles(platform)[photoUri]).toBe('fiver photo');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);

  await press('Remove');
  await openTab('Software');
  await typeText('Roll Max rate', '1000');
  await press('Save');

  const [storedOriginal, editedCopy] = await readDrones(platform);
  expect(editedCopy.rates.roll.superRate).toBe(1000);
  expect(storedOriginal).toEqual(original);
  expect(readPhotoFiles(platform)).toEqual({ 'fiver.jpg': 'fiver photo' });
});

test('7. grouping counts 2 under Ready and 1 under Retired', async () => {
  await startApp({
    drones: [
      buildDrone({ name: 'Old', status: 'retired' }),
      buildDrone({ name: 'Fiver', status: 'ready' }),
      buildDrone({ name: 'Whoop', status: 'ready' }),
    ],
  });

  await press('Group by status', 'switch');

  expect(listRowLabels(/^\w+, \d drones?$/)).toEqual([
    'Ready, 2 drones',
    'Retired, 1 drone',
  ]);
  expect(listCardNames()).toEqual(['Fiver', 'Whoop', 'Old']);
});

test('8. the racing filter with weight descending lists racers, heaviest first', async () => {
  await startApp({
    drones: [
      buildDrone({ name: 'Light', droneClass: 'racing', auwG: 95 }),
      buildDrone({ name: 'Cruiser', droneClass: 'longRange', auwG: 900 }),
      buildDrone({ name: 'Heavy', droneClass: 'racing', auwG: 520 }),
      buildDrone({ name: 'Medium', droneClass: 'racing', dryWeightG: 300 }),
    ],
  });

  await press('Filter');
  await press('Racing', 'checkbox');
  await press('Show 3 drones');
  await press(/^Sort/);
  await press('Weight', 'radio');
  await press('Descending', 'radio');
  await press('Done');

  expect(listCardNames()).toEqual(['Heavy', 'Medium', 'Light']);
});

test('9. Replace all brings back every field and photo of deleted drones', async () => {
  const drones = [
    buildFullDrone({ photoUri: 'fiver.jpg' }),
    buildDrone({ name: 'Whoop' }),
  ];
  const platform = await startApp({
    drones,
    photoFiles: { 'fiver.jpg': 'fiver photo' },
  });
  await press('Settings');
  await press('Export backup');
  await screen.findByText('Backup saved');
  await press('Back');
  for (const { name } of drones) {
    await openDrone(name);
    await press('Delete');
    await answerDialog(platform, 'Delete');
  }
  expect(readPhotoFiles(platform)).toEqual({});

  await importFile(platform, readSharedFile(platform));
  await press('Replace all', 'radio');
  await press('Replace all');
  await answerDialog(platform, 'Replace all');
  await screen.findByText('Restored 2 drones');

  const [fiver, whoop] = await readDrones(platform);
  expect([{ ...fiver, photoUri: 'fiver.jpg' }, whoop]).toEqual(drones);
  expect(readPhotoFiles(platform)).toEqual({ [fiver.photoUri]: 'fiver photo' });
  expect(listCardNames()).toEqual(['Fiver', 'Whoop']);
});

test('10. a version 1 backup loads with Betaflight defaults and no PWM', async () => {
  const platform = await startApp();
  const backup = readFixture(1);

  await importFile(platform, backup);
  await press(/^Merge \d+ drones/);
  await screen.findByText('Backup merged');

  const drones = await readDrones(platform);
  const axis = { rcRate: 1, superRate: 0.7, expo: 0 };
  expect(listCardNames()).toHaveLength(JSON.parse(backup).drones.length);
  for (const drone of drones) {
    expect(drone).toMatchObject({
      software: { escPwmKhz: null },
      rates: { rateType: 'Betaflight', roll: axis, pitch: axis, yaw: axis },
    });
  }
  expect(platform.device.dialog).toBeNull();
});

// test/e2e/report.spec.ts repeats this check on the text of a real PDF.
test('11. a fleet report lists firmware and rates, and opens the share sheet', async () => {
  const software = { fcFirmware: 'INAV', fcVersion: '7.1' };
  const { device } = await startApp({
    drones: [buildFullDrone(), buildDrone({ name: 'Cruiser', software })],
  });
  await press('Report');

  await press('Generate');
  await screen.findByLabelText('PDF preview');

  const text = device.renderedHtml[0].replace(/(<[^>]*>|\s)+/g, ' ');
  expect(text).toMatch(/Cruiser.*INAV 7\.1.*Roll 70 670 0 /);
  expect(text).toMatch(/Fiver.*Betaflight 4\.5\.1.*Roll 160 850 0\.54 /);
  expect(device.sharedPaths).toEqual([expect.stringMatching(/\.pdf$/)]);
});

test('12. refused photo access is explained, and the drone saves without a photo', async () => {
  const platform = await startApp();
  platform.device.isPhotoAccessGranted = false;
  await beginDrone('Fiver');

  await press('Choose from library');
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  await press('Save');

  expect(await readDrones(platform)).toMatchObject([
    { name: 'Fiver', photoUri: null },
  ]);
});
