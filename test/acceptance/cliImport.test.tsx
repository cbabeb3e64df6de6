import { screen } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import { buildFullDrone } from '../builders';
import { buildOutput } from '../cliTexts';
import { buildDiff } from '../sampleDiff';
import { getInputText, pasteCliText } from './cliSteps';
import { openAddDrone, openDrone, openEditDrone, openTab } from './fleetSteps';
import {
  answerDialog,
  press,
  selectOption,
  startApp,
  typeText,
} from './renderApp';
import { readDrones } from './storage';

const DRONE = buildFullDrone();

async function startInSoftwareTab() {
  const platform = await startApp({ drones: [DRONE] });
  await openDrone('Fiver', 'Software');
  return platform;
}

async function openReview(text) {
  const platform = await startInSoftwareTab();
  await pasteCliText(platform, text);
  return platform;
}

async function applyAndSave(platform) {
  await press(/^Apply/);
  await press('Save');
  return (await readDrones(platform))[0];
}

test('in Add, a diff fills in the drone, with the firmware’s defaults for omitted rates', async () => {
  const platform = await startApp();
  await openAddDrone();
  await selectOption('Class', 'Freestyle');
  await pasteCliText(
    platform,
    buildDiff(
      'set force_battery_cell_count = 4',
      'set bat_capacity = 850',
      'set motor_kv = 2750',
    ),
  );
  expect(await applyAndSave(platform)).toMatchObject({
    name: 'Bando',
    droneClass: 'freestyle',
    software: { fcVersion: '4.5.2', fcTarget: 'MATEKF405TE' },
    power: { cells: 4, capacityMah: 850 },
    components: { motorKv: 2750 },
    rates: {
      rateType: 'Actual',
      roll: { rcRate: 200, superRate: 900, expo: 0 },
      pitch: { rcRate: 70, superRate: 670, expo: 0 },
      throttleExpo: 0.35,
    },
  });
});

test('an imported name removes the error of a blocked Save', async () => {
  const platform = await startApp();
  await openAddDrone();
  await press('Save');
  expect(screen.getByText('Give this drone a name')).toBeOnTheScreen();
  await pasteCliText(platform, buildDiff());
  await press(/^Apply/);
  await openTab('General');
  expect(screen.queryByText('Give this drone a name')).toBeNull();
});

test('in Edit, the review compares with the typed values, and keeps the others', async () => {
  const platform = await startApp({ drones: [DRONE] });
  await openEditDrone('Fiver', 'Software');
  await typeText('FC version', '4.4.0');
  await typeText('ESC version', '0.22');
  await pasteCliText(platform, buildDiff());
  expect(
    screen.getByLabelText(/FC version: from 4.4.0 to 4.5.2/),
  ).toBeChecked();
  expect((await applyAndSave(platform)).software).toMatchObject({
    fcVersion: '4.5.2',
    escVersion: '0.22',
  });
});

test('from the Software tab, Save returns to that tab with the new values', async () => {
  await applyAndSave(await openReview(buildDiff()));
  expect(screen.getByRole('tab', { name: 'Software' })).toBeSelected();
  expect(screen.getByText('Betaflight 4.5.2')).toBeOnTheScreen();
});

test('values that the pilot does not accept stay as they are', async () => {
  const platform = await openReview(buildDiff('set bat_capacity = 850'));
  await press(/^Rates: /, 'checkbox');
  expect(await applyAndSave(platform)).toMatchObject({
    name: 'Fiver',
    power: DRONE.power,
    rates: { ...DRONE.rates, throttleExpo: 0.35 },
  });
});

test('the craft name replaces a name when the pilot accepts it', async () => {
  const platform = await openReview(buildDiff());
  await press('Name: from Fiver to Bando', 'checkbox');
  expect((await applyAndSave(platform)).name).toBe('Bando');
});

test('the active rate profile is preselected, and another can be chosen', async () => {
  const platform = await openReview(buildDiff());
  expect(screen.getByRole('radio', { name: /Rip.*active/ })).toBeChecked();
  await press(/Cruise/, 'radio');
  expect((await applyAndSave(platform)).rates).toMatchObject({
    roll: { rcRate: 70, superRate: 500 },
    throttleExpo: 0,
  });
});

test('a value outside the limits is shown and not applied', async () => {
  const platform = await startApp();
  await openAddDrone();
  await pasteCliText(platform, buildDiff('set bat_capacity = 20'));
  expect(screen.getByText('20 mAh')).toBeOnTheScreen();
  expect(screen.getByText('Quadbay takes 50 to 30,000 mAh.')).toBeOnTheScreen();
  await press(/^Apply/);
  await openTab('Power');
  expect(getInputText('Capacity')).toBe('');
});

test('truncated text has unknown rates, and leaves the stored ones', async () => {
  const [text] = buildDiff().split('set roll_srate = 90');
  const platform = await openReview(text);
  expect(screen.getByText('Rates unknown')).toBeOnTheScreen();
  expect((await applyAndSave(platform)).rates).toEqual(DRONE.rates);
});

test.each([
  [
    'a rate limit',
    ['Betaflight 4.5.1', 'rateprofile 0', 'set roll_rate_limit = 600'],
    /rate limit caps roll at 600/,
  ],
  ['INAV’s rates', ['INAV 7.1.2', 'profile 1'], /Raceflight equivalent/],
])('the review points out %s', async (_, lines, expectedNotice) => {
  await openReview(buildOutput(...lines));
  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

test.each([
  ['This is not CLI output', 'Shopping list'],
  ['This is not CLI output', ''],
  ['This text is over 1 MB', buildDiff().padEnd(1024 * 1024 + 1, '\n')],
])('pasted text is refused with "%s" (%#)', async (expectedTitle, text) => {
  const { device } = await openReview(text);
  expect(device.dialog.title).toBe(expectedTitle);
  expect(screen.queryByText('Review import')).toBeNull();
});

test('a file with a byte order mark and CRLF is imported', async () => {
  const platform = await startInSoftwareTab();
  platform.device.pickedFile = Buffer.from(
    `\ufeff${buildDiff().replaceAll('\n', '\r\n')}`,
  );
  await press('Import from CLI');
  await press('Choose a file');
  expect((await applyAndSave(platform)).software.fcVersion).toBe('4.5.2');
});

test('cancelling the file picker changes nothing', async () => {
  const { device } = await startInSoftwareTab();
  await press('Import from CLI');
  await press('Choose a file');
  expect(device.dialog).toBeNull();
  expect(screen.getByLabelText('CLI text')).toBeOnTheScreen();
});

test.each([
  ['the Software tab', openDrone],
  ['Edit', openEditDrone],
])(
  'after an import from %s, Cancel asks, and Discard stores nothing',
  async (_, openScreen) => {
    const platform = await startApp({ drones: [DRONE] });
    await openScreen('Fiver', 'Software');
    await pasteCliText(platform, buildDiff());
    await press(/^Apply/);
    await press('Cancel');
    await answerDialog(platform, 'Discard');
    expect(await readDrones(platform)).toEqual([DRONE]);
    await press('Snapshots');
    expect(screen.getByText('No snapshots yet')).toBeOnTheScreen();
  },
);
