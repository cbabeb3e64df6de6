import { screen } from '@testing-library/react-native';
import { buildEntry, buildFullDrone } from '../builders';
import { getCard, openDrone, openEditDrone } from './fleetSteps';
import { CURRENT_TIME } from './logbookSteps';
import {
  press,
  restartApp,
  setCurrentTime,
  startApp,
  toggleSwitch,
  typeText,
} from './renderApp';

function startWithPacksFlown(packCount, serviceIntervalPacks) {
  const drone = buildFullDrone({ serviceIntervalPacks });
  return startApp({
    drones: [drone],
    logEntries: [buildEntry(drone.id, { packCount })],
  });
}

beforeEach(() => setCurrentTime(CURRENT_TIME));

test('an interval that is set in the form counts the logged packs', async () => {
  await startWithPacksFlown(5, null);
  await openEditDrone('Fiver');
  await typeText('Service after packs', '20');
  await press('Save');
  expect(screen.getByText('Service in 15 packs')).toBeOnTheScreen();
});

test('the flight that reaches the interval marks the card, until it is undone', async () => {
  await startWithPacksFlown(19, 20);
  await press('Log flight, Fiver');
  await press('Log 1 pack');
  expect(getCard('Fiver')).toHaveTextContent(/Service due/);
  await press('Undo');
  expect(getCard('Fiver')).not.toHaveTextContent(/Service/);
});

test('an interval in days marks the card on its last day', async () => {
  const drone = buildFullDrone({ serviceIntervalDays: 15 });
  const service = buildEntry(drone.id, { kind: 'repair', resetsService: true });
  const platform = await startApp({ drones: [drone], logEntries: [service] });
  expect(getCard('Fiver')).not.toHaveTextContent(/Service/);
  setCurrentTime('2026-06-16T00:01');
  await restartApp(platform);
  expect(getCard('Fiver')).toHaveTextContent(/Service due/);
});

test('when a service is due, a new entry is a repair that resets the interval', async () => {
  await startWithPacksFlown(25, 20);
  await openDrone('Fiver');
  await press('Add entry');
  await press('Save');
  expect(screen.getByText('Service in 20 packs')).toBeOnTheScreen();
});

test('a repair that does not count as a service leaves it due', async () => {
  await startWithPacksFlown(25, 20);
  await openDrone('Fiver');
  await press('Add entry');
  await toggleSwitch('Counts as a service');
  await press('Save');
  expect(screen.getByText('Service due')).toBeOnTheScreen();
});
