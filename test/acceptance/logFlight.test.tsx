import { screen } from '@testing-library/react-native';
import { buildEntry, buildFullDrone, buildPack } from '../builders';
import { listCardNames, openDrone, openDroneMenu, openTab } from './fleetSteps';
import { CURRENT_TIME, getRowValue } from './logbookSteps';
import {
  doubleTap,
  press,
  restartApp,
  setCurrentTime,
  startApp,
  typeText,
} from './renderApp';

const DRONE = buildFullDrone();
const PACKS = [
  buildPack({ label: 'Red', chargeState: 'charged' }),
  buildPack({ label: 'Blue', chargeState: 'charged' }),
  buildPack({ label: 'Whoop', cells: 1 }),
  buildPack({ label: 'Puffy', isRetired: true }),
];

async function openFlightSheet() {
  const platform = await startApp({ drones: [DRONE], batteryPacks: PACKS });
  await openDrone('Fiver');
  await press('Log flight');
  return platform;
}

beforeEach(() => setCurrentTime(CURRENT_TIME));

test('the first flight takes two taps from the fleet list', async () => {
  await startApp({ drones: [DRONE] });
  await openDroneMenu('Fiver');
  await press('Log flight');
  expect(screen.getByText('Logged 1 pack')).toBeOnTheScreen();
  await openDrone('Fiver');
  expect(getRowValue('Packs flown')).toBe('1');
});

test('a card has a Log flight button once the pilot keeps a logbook', async () => {
  await startApp({ drones: [DRONE], logEntries: [buildEntry(DRONE.id)] });
  await press('Log flight, Fiver');
  await press('Log 1 pack');
  await openDrone('Fiver');
  expect(getRowValue('Packs flown')).toBe('2');
});

test('without a logbook or packs, the home screen gains only two links', async () => {
  await startApp({ drones: [DRONE] });
  expect(screen.queryByLabelText(/Log flight/)).toBeNull();
  expect(screen.getByText('Logbook')).toBeOnTheScreen();
  expect(screen.getByText('Batteries')).toBeOnTheScreen();
});

test('a flight takes two taps from Drone detail, and survives a restart', async () => {
  const platform = await openFlightSheet();
  await press('Log 1 pack');
  expect(getRowValue('Last flown')).toBe('Today');
  await restartApp(platform);
  await openDrone('Fiver');
  expect(getRowValue('Packs flown')).toBe('1');
});

test('a double tap logs one flight', async () => {
  await openFlightSheet();
  await doubleTap('Log 1 pack');
  expect(getRowValue('Packs flown')).toBe('1');
});

test('the stepper counts packs, and starts at one for the next flight', async () => {
  await openFlightSheet();
  await press('One pack more');
  await press('One pack more');
  await press('Log 3 packs');
  await press('Log flight');
  await press('Log 1 pack');
  expect(getRowValue('Packs flown')).toBe('4');
});

test('the chosen packs become Used and count a cycle', async () => {
  await openFlightSheet();
  await press(/^Red/, 'checkbox');
  await press(/^Blue/, 'checkbox');
  await press('Log 2 packs');
  expect(screen.getByText('Today · Blue, Red')).toBeOnTheScreen();
  await openTab('Power');
  expect(screen.getAllByText('Used · 1 cycle')).toHaveLength(2);
});

test('packs that do not fit are one tap away, and retired ones are not offered', async () => {
  await openFlightSheet();
  expect(screen.queryByText('Whoop')).toBeNull();
  await press('Other packs');
  expect(screen.getByText('Whoop')).toBeOnTheScreen();
  expect(screen.queryByText('Puffy')).toBeNull();
});

test('Undo removes the flight, the cycle and the Used state', async () => {
  await openFlightSheet();
  await press(/^Red/, 'checkbox');
  await press('Log 1 pack');
  await press('Undo');
  expect(getRowValue('Packs flown')).toBe('0');
  expect(getRowValue('Last flown')).toBe('—');
  await openTab('Power');
  expect(screen.getByText('2 of 6 charged')).toBeOnTheScreen();
  expect(screen.queryByText(/1 cycle/)).toBeNull();
});

test('the full form keeps the sheet’s packs, and adds a time, a date and a note', async () => {
  await openFlightSheet();
  await press(/^Red/, 'checkbox');
  await press('One pack more');
  await press('Add time, date or note');
  await typeText('Total flight time', '8:30');
  await typeText('Date', '2026-06-14');
  await typeText('Notes', 'Windy');
  await press('Save');
  expect(screen.getByText('Flight · 2 packs · 8 min 30 s')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday · Red\nWindy')).toBeOnTheScreen();
  expect(getRowValue('Flight time')).toBe('8 min 30 s');
});

test('a flight that cannot be stored is reported and not counted', async () => {
  const { faults, device } = await openFlightSheet();
  faults.failWhen(operation => operation.startsWith('sql INSERT'));
  await press('Log 1 pack');
  expect(device.dialog.title).toBe('Could not log this flight');
  expect(getRowValue('Packs flown')).toBe('0');
});

test('sorted by last flown, a new flight moves its drone to the top', async () => {
  const drones = ['Alpha', 'Bravo', 'Charlie'].map(name =>
    buildFullDrone({ id: name, name }),
  );
  await startApp({
    drones,
    logEntries: [
      buildEntry('Bravo', { date: '2026-05-01' }),
      buildEntry('Charlie', { date: '2026-06-01' }),
    ],
  });
  await press(/^Sort:/);
  await press('Last flown', 'radio');
  await press('Done');
  expect(listCardNames()).toEqual(['Charlie', 'Bravo', 'Alpha']);
  await press('Log flight, Bravo');
  await press('Log 1 pack');
  expect(listCardNames()).toEqual(['Bravo', 'Charlie', 'Alpha']);
});

test('All charged chooses every charged pack that fits', async () => {
  await openFlightSheet();
  await press('All charged');
  expect(screen.getByRole('button', { name: 'Log 2 packs' })).toBeOnTheScreen();
});

test('the long-press menu starts a crash entry', async () => {
  await startApp({ drones: [DRONE] });
  await openDroneMenu('Fiver');
  await press('Log crash or repair');
  expect(screen.getByRole('radio', { name: 'Crash' })).toBeChecked();
});
