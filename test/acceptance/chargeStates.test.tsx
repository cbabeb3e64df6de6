import { screen } from '@testing-library/react-native';
import { buildFullDrone, buildPack } from '../builders';
import { openDrone, openTab } from './fleetSteps';
import { CURRENT_TIME, getRowValue } from './logbookSteps';
import { press, restartApp, setCurrentTime, startApp } from './renderApp';

/** Starts with one pack per state, labelled "Pack 1" and so on, each set at localTime. */
function startWithPacks(
  chargeStates,
  { drones = [buildFullDrone()], localTime = CURRENT_TIME } = {},
) {
  const batteryPacks = chargeStates.map((chargeState, index) =>
    buildPack({
      label: `Pack ${index + 1}`,
      chargeState,
      chargeStateChangedAt: new Date(localTime).toISOString(),
    }),
  );
  return startApp({ drones, batteryPacks });
}

function listCheckedStates() {
  return screen
    .getAllByRole('radio', { checked: true })
    .map(radio => radio.props.accessibilityLabel)
    .sort();
}

beforeEach(() => setCurrentTime(CURRENT_TIME));

test('one tap changes a charge state, which survives a restart', async () => {
  const platform = await startWithPacks(['storage', 'storage']);
  await press('Batteries');
  await press('Pack 2 Charged', 'radio');
  expect(screen.getByText('1 of 2 packs charged')).toBeOnTheScreen();
  await restartApp(platform);
  await press('Batteries');
  expect(listCheckedStates()).toEqual(['Pack 1 Storage', 'Pack 2 Charged']);
});

test('a state that cannot be stored is reported and not shown', async () => {
  const { faults, device } = await startWithPacks(['storage']);
  await press('Batteries');
  faults.failWhen(operation => operation === 'sql COMMIT');
  await press('Pack 1 Charged', 'radio');
  expect(device.dialog.title).toBe('Could not change this pack');
  expect(listCheckedStates()).toEqual(['Pack 1 Storage']);
});

describe('many packs at once', () => {
  async function openSelection() {
    await startWithPacks(['used', 'used', 'storage']);
    await press('Batteries');
    await press('Change many');
  }

  test('all but one are charged', async () => {
    await openSelection();
    await press('Select all');
    await press('Pack 2', 'checkbox');
    await press('Set to Charged');
    expect(listCheckedStates()).toEqual([
      'Pack 1 Charged',
      'Pack 2 Used',
      'Pack 3 Charged',
    ]);
  });

  test('the Used packs are selected in one tap', async () => {
    await openSelection();
    await press('All Used');
    await press('Set to Storage');
    expect(screen.getByText('2 packs set to Storage')).toBeOnTheScreen();
  });

  test('Close returns to Batteries without a change', async () => {
    await openSelection();
    await press('Select all');
    await press('Close');
    expect(screen.getByText('0 of 3 packs charged')).toBeOnTheScreen();
  });
});

describe('after more than three days', () => {
  const FOUR_DAYS_AGO = { localTime: '2026-06-11T12:00' };

  test('Charged and Used packs are flagged, at the fleet summary too', async () => {
    await startWithPacks(['charged', 'used', 'storage'], FOUR_DAYS_AGO);
    expect(screen.getByText(/2 to store/)).toBeOnTheScreen();
    await press('Batteries');
    expect(screen.getByText('Left charged for 4 days')).toBeOnTheScreen();
    expect(screen.getByText('Left used for 4 days')).toBeOnTheScreen();
  });

  test('a storage charge removes the flag', async () => {
    await startWithPacks(['charged'], FOUR_DAYS_AGO);
    await press('Batteries');
    await press('Pack 1 Storage', 'radio');
    expect(screen.queryByText(/^Left /)).toBeNull();
  });

  test('a flight removes the flag of a pack that was never marked Charged', async () => {
    await startWithPacks(['used'], FOUR_DAYS_AGO);
    await openDrone('Fiver');
    await press('Log flight');
    await press(/^Pack 1/, 'checkbox');
    await press('Log 1 pack');
    await openTab('Power');
    expect(screen.getByText('Used · 1 cycle')).toBeOnTheScreen();
  });
});

describe('what can I fly today?', () => {
  const drones = [
    buildFullDrone({ name: 'Bando' }),
    buildFullDrone({ name: 'Fiver' }),
    buildFullDrone({ name: 'Wreck', status: 'maintenance' }),
  ];

  test('shares the charged packs among the Ready drones, each counted once', async () => {
    await startWithPacks(['charged', 'charged', 'charged', 'used'], { drones });
    await press('Batteries');
    expect(['Bando', 'Fiver'].map(getRowValue)).toEqual([
      '2 of 6 packs',
      '1 of 6 packs',
    ]);
    expect(screen.queryByText('Wreck')).toBeNull();
  });

  test('lists the drones after the fourth on request', async () => {
    const names = ['One', 'Two', 'Three', 'Four', 'Zulu'];
    await startWithPacks(Array(5).fill('charged'), {
      drones: names.map(name => buildFullDrone({ name })),
    });
    await press('Batteries');
    expect(screen.queryByText('Zulu')).toBeNull();
    await press('Show all 5');
    expect(getRowValue('Zulu')).toBe('1 of 6 packs');
  });

  test('follows a change of charge state', async () => {
    await startWithPacks(['storage'], { drones });
    await press('Batteries');
    expect(screen.getByText(/^No charged pack fits/)).toBeOnTheScreen();
    await press('Pack 1 Charged', 'radio');
    expect(screen.getByText(/left for 1 other Ready drone/)).toBeOnTheScreen();
  });
});
