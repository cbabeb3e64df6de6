import { screen } from '@testing-library/react-native';
import { buildEntry, buildFullDrone } from '../builders';
import { getCard, openDrone, openDroneMenu, openEditDrone } from './fleetSteps';
import { addEntry, CURRENT_TIME } from './logbookSteps';
import {
  answerDialog,
  press,
  restartApp,
  selectOption,
  setCurrentTime,
  startApp,
  typeText,
} from './renderApp';

const DRONE = buildFullDrone();
const CRASHED_SEED = {
  drones: [{ ...DRONE, status: 'maintenance' }],
  logEntries: [buildEntry(DRONE.id, { kind: 'crash', note: 'Broke an arm' })],
};

async function groundWithReason(reason) {
  await openDroneMenu('Fiver');
  await press('Grounded', 'radio');
  await press('Add reason');
  await typeText('Reason', reason);
  await press('Save');
}

beforeEach(() => setCurrentTime(CURRENT_TIME));

test('a crash offers Maintenance, and becomes the reason on the card', async () => {
  const platform = await startApp({ drones: [DRONE] });
  await openDrone('Fiver');
  await addEntry('Crash', { Notes: 'Broke an arm' });
  await answerDialog(platform, 'Set Maintenance');
  await press('Back');
  expect(getCard('Fiver')).toHaveTextContent(
    /Maintenance.*Crash: Broke an arm/,
  );
});

test('declining the offer keeps the crash and the status', async () => {
  const platform = await startApp({ drones: [DRONE] });
  await openDrone('Fiver');
  await addEntry('Crash');
  await answerDialog(platform, 'Not now');
  expect(screen.getByLabelText('Status: Ready')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Crash' })).toBeOnTheScreen();
});

test('a repair offers Ready, which takes the reason off the card', async () => {
  const platform = await startApp(CRASHED_SEED);
  await openDrone('Fiver');
  await addEntry('Repair');
  await answerDialog(platform, 'Set Ready');
  expect(screen.getByText('Set to Ready')).toBeOnTheScreen();
  await press('Back');
  expect(getCard('Fiver')).not.toHaveTextContent(/Crash|Maintenance/);
});

test('a crash is not the reason again after the drone was Ready', async () => {
  await startApp(CRASHED_SEED);
  for (const statusLabel of ['Ready', 'Grounded']) {
    await openDroneMenu('Fiver');
    await press(statusLabel, 'radio');
  }
  expect(getCard('Fiver')).not.toHaveTextContent(/Crash/);
});

test('editing an old crash offers no status', async () => {
  const { device } = await startApp({ ...CRASHED_SEED, drones: [DRONE] });
  await openDrone('Fiver');
  await press('Crash');
  await typeText('Notes', 'Broke two arms');
  await press('Save');
  expect(device.dialog).toBeNull();
});

test('a status change in the form is recorded, and another edit is not', async () => {
  await startApp({ drones: [DRONE] });
  await openEditDrone('Fiver');
  await selectOption('Status', 'Retired');
  await press('Save');
  await press('Edit');
  await typeText('Frame', 'Source One');
  await press('Save');
  expect(screen.getAllByText('Set to Retired')).toHaveLength(1);
});

test('the reason for a status change is on the card, also after a restart', async () => {
  const platform = await startApp({ drones: [DRONE] });
  await groundWithReason('Waiting for props');
  expect(getCard('Fiver')).toHaveTextContent(/Waiting for props/);
  await restartApp(platform);
  expect(getCard('Fiver')).toHaveTextContent(/Waiting for props/);
});

test('Add reason opens the status change, also after a flight in a later time zone', async () => {
  const flight = buildEntry(DRONE.id, { date: '2026-06-16' });
  await startApp({ drones: [DRONE], logEntries: [flight] });
  await groundWithReason('Lost by the airline');
  expect(getCard('Fiver')).toHaveTextContent(/Lost by the airline/);
});
