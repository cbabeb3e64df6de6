import { screen } from '@testing-library/react-native';
import { buildEntry, buildFullDrone, buildPack } from '../builders';
import { openDrone, openEditDrone, openTab } from './fleetSteps';
import {
  addEntry,
  CURRENT_TIME,
  getRowValue,
  listEntryTitles,
} from './logbookSteps';
import {
  answerDialog,
  press,
  setCurrentTime,
  startApp,
  typeText,
} from './renderApp';

const DRONE = buildFullDrone();
const PACK = buildPack({ chargeState: 'storage', startingCycleCount: 10 });
const FLIGHT = buildEntry(DRONE.id, { packCount: 2, durationSeconds: 480 });
const FLIGHT_TITLE = 'Flight · 2 packs · 8 min';
const SEED = {
  drones: [DRONE],
  batteryPacks: [PACK],
  logEntries: [FLIGHT],
  packUses: [{ packId: PACK.id, entryId: FLIGHT.id }],
};

async function startInDetail() {
  const platform = await startApp(SEED);
  await openDrone('Fiver');
  return platform;
}

beforeEach(() => setCurrentTime(CURRENT_TIME));

test('the timeline holds every kind of entry, newest date first', async () => {
  const platform = await startInDetail();
  await press('Timeline');
  await addEntry('Note', { Date: '2026-06-05', Notes: 'Try 48 kHz' });
  await addEntry('Repair', { Date: '2026-06-03' });
  await addEntry('Part change', { Date: '2026-06-04', Notes: 'New arm' });
  await addEntry('Crash', { Date: '2026-06-02' });
  await answerDialog(platform, 'Set Maintenance');
  expect(listEntryTitles()).toEqual([
    'Set to Maintenance',
    'Note',
    'Part change',
    'Repair',
    'Crash',
    FLIGHT_TITLE,
  ]);
  expect(screen.getByText('4 Jun 2026\nNew arm')).toBeOnTheScreen();
});

test('the General tab shows the totals and the three latest entries', async () => {
  const logEntries = [1, 2, 3, 4].map(day =>
    buildEntry(DRONE.id, {
      date: `2026-06-0${day}`,
      packCount: day,
      durationSeconds: 1000,
    }),
  );
  await startApp({ drones: [DRONE], logEntries });
  await openDrone('Fiver');
  expect(['Packs flown', 'Flight time', 'Last flown'].map(getRowValue)).toEqual(
    ['10', '1 h 6 min', '4 Jun 2026'],
  );
  expect(screen.getAllByText(/^Flight · /)).toHaveLength(3);
  expect(screen.queryByText(/^Flight · 1 pack/)).toBeNull();
});

test('the starting count is added to the packs flown', async () => {
  await startApp(SEED);
  await openEditDrone('Fiver');
  await typeText('Packs flown before', '120');
  await press('Save');
  expect(getRowValue('Packs flown')).toBe('122');
});

test('editing a flight updates the totals', async () => {
  await startInDetail();
  await press(FLIGHT_TITLE);
  await typeText('Packs flown', '5');
  await typeText('Total flight time', '');
  await typeText('Date', '2026-06-14');
  await press('Save');
  expect(['Packs flown', 'Flight time', 'Last flown'].map(getRowValue)).toEqual(
    ['5', '—', 'Yesterday'],
  );
});

test('a flight that is changed to a note gives back its packs and its cycle', async () => {
  await startInDetail();
  await press(FLIGHT_TITLE);
  await press('Note', 'radio');
  await typeText('Notes', 'Only a bench test');
  await press('Save');
  expect(getRowValue('Packs flown')).toBe('0');
  await openTab('Power');
  expect(screen.getByText('Storage · 10 cycles')).toBeOnTheScreen();
});

test('deleting an entry asks first, then updates the totals', async () => {
  const platform = await startInDetail();
  await press(FLIGHT_TITLE);
  await press('Delete');
  await answerDialog(platform, 'Cancel');
  await press('Delete');
  await answerDialog(platform, 'Delete');
  expect(getRowValue('Packs flown')).toBe('0');
  expect(screen.queryByText(FLIGHT_TITLE)).toBeNull();
});

test('invalid input gets a message at each field', async () => {
  await startInDetail();
  await addEntry('Flight', { 'Packs flown': '0', 'Total flight time': 'long' });
  expect(screen.getByText('Enter 1 to 99 packs')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter minutes/)).toBeOnTheScreen();
});

test('the message for a missing note goes when the kind needs no note', async () => {
  await startInDetail();
  await addEntry('Part change');
  expect(screen.getByText('Write a few words')).toBeOnTheScreen();
  await press('Repair', 'radio');
  expect(screen.queryByText('Write a few words')).toBeNull();
});

test('the message for too many chosen packs goes when one is unticked', async () => {
  await startApp({
    ...SEED,
    batteryPacks: [PACK, buildPack({ label: 'Red' })],
  });
  await openDrone('Fiver');
  await press(FLIGHT_TITLE);
  await press(/^Red/, 'checkbox');
  await typeText('Packs flown', '1');
  await press('Save');
  expect(screen.getByText('You chose 2 packs below')).toBeOnTheScreen();
  await press(/^Red/, 'checkbox');
  expect(screen.queryByText('You chose 2 packs below')).toBeNull();
});

test('Cancel asks before a typed note is lost', async () => {
  const platform = await startInDetail();
  await press('Add entry');
  await typeText('Notes', 'Bent bell');
  await press('Cancel');
  await answerDialog(platform, 'Keep editing');
  expect(screen.getByDisplayValue('Bent bell')).toBeOnTheScreen();
});

test('a failed save keeps the form, and saving again stores one entry', async () => {
  const platform = await startInDetail();
  platform.faults.failWhen(operation => operation.startsWith('sql INSERT'));
  await addEntry('Note', { Notes: 'Bent bell' });
  expect(platform.device.dialog.message).toContain('out of storage');
  await answerDialog(platform, 'OK');
  platform.faults.clearFaults();
  await press('Save');
  expect(screen.getAllByText('Today\nBent bell')).toHaveLength(1);
});

test('deleting a drone says that its history goes, and keeps the cycles', async () => {
  const platform = await startApp({
    ...SEED,
    drones: [DRONE, buildFullDrone({ name: 'Spare' })],
  });
  await openDrone('Fiver');
  await press('Delete');
  expect(platform.device.dialog.message).toContain('history');
  await answerDialog(platform, 'Delete');
  await press('Logbook');
  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
  await press('Back');
  await press('Batteries');
  expect(screen.getByText(/ 11 cycles$/)).toBeOnTheScreen();
});

test('a duplicate has no history and no starting count', async () => {
  await startApp({ ...SEED, drones: [{ ...DRONE, startingPackCount: 120 }] });
  await openDrone('Fiver');
  await press('Duplicate');
  await press('Save');
  expect(screen.getByText('Fiver (copy)')).toBeOnTheScreen();
  expect(getRowValue('Packs flown')).toBe('0');
  expect(screen.queryByText(FLIGHT_TITLE)).toBeNull();
});
