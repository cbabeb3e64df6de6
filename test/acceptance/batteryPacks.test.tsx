import { screen } from '@testing-library/react-native';
import { buildFullDrone, buildPack } from '../builders';
import { listRowLabels, openDrone } from './fleetSteps';
import { CURRENT_TIME, getRowValue } from './logbookSteps';
import {
  answerDialog,
  doubleTap,
  press,
  restartApp,
  selectOption,
  setCurrentTime,
  startApp,
  toggleSwitch,
  typeText,
} from './renderApp';

const PACK = buildPack({ label: 'GNB #1', cells: 2 });

const listPackLabels = () => listRowLabels(/^GNB( #\d+)?$/);

async function openBatteries(seed = {}) {
  const platform = await startApp({ drones: [buildFullDrone()], ...seed });
  await press('Batteries');
  return platform;
}

async function openPack(seed = {}) {
  const platform = await openBatteries({ batteryPacks: [PACK], ...seed });
  await press(PACK.label);
  return platform;
}

async function beginPack() {
  await press('Add pack');
  await typeText('Label', 'GNB');
  await typeText('Cell count', '4S');
  await selectOption('Connector', 'XT30');
}

beforeEach(() => setCurrentTime(CURRENT_TIME));

test('a pack keeps each of its fields after a restart', async () => {
  const platform = await openBatteries();
  await beginPack();
  await selectOption('Chemistry', 'LiHV');
  await typeText('Capacity', '850 mAh');
  await typeText('Purchase date', '2026-02-01');
  await typeText('Starting cycle count', '40');
  await typeText('Notes', 'Dented corner');
  await press('Save');
  await restartApp(platform);
  await press('Batteries');
  await press('GNB');
  expect(screen.getByText('4S · 850 mAh · LiHV · XT30')).toBeOnTheScreen();
  expect(getRowValue('Purchase date')).toBe('1 Feb 2026');
  expect(getRowValue('Cycles')).toBe('40');
  expect(screen.getByText('Dented corner')).toBeOnTheScreen();
});

test('invalid input gets a message at each field', async () => {
  await openBatteries();
  await press('Add pack');
  await typeText('Cell count', '13');
  await press('Save');
  expect(
    screen.getAllByRole('alert').map(alert => alert.props.children),
  ).toEqual(['Give this pack a label', 'Enter 1 to 12S', 'Choose a connector']);
});

test('“Add 6 like this” numbers six labels, also on a double tap', async () => {
  await openBatteries();
  await beginPack();
  await typeText('How many', '6');
  await doubleTap('Add 6 like this');
  expect(listPackLabels()).toEqual(
    [1, 2, 3, 4, 5, 6].map(number => `GNB #${number}`),
  );
});

test('more packs like an existing one continue its numbers, without its cycles', async () => {
  await openPack({ batteryPacks: [{ ...PACK, startingCycleCount: 40 }] });
  await press('Add like this');
  await typeText('How many', '2');
  await press('Add 2 like this');
  await press('Back');
  expect(listPackLabels()).toEqual(['GNB #1', 'GNB #2', 'GNB #3']);
  expect(screen.getAllByText(/^2S .* 0 cycles$/)).toHaveLength(2);
});

test('editing a pack keeps its charge state and its recorded cycles', async () => {
  await openPack({
    batteryPacks: [{ ...PACK, chargeState: 'charged' }],
    packUses: [{ packId: PACK.id, entryId: 'flight of a deleted drone' }],
  });
  await press('Edit');
  await typeText('Starting cycle count', '5');
  await press('Save');
  expect(getRowValue('Cycles')).toBe('6');
  expect(screen.getByRole('radio', { name: 'GNB #1 Charged' })).toBeChecked();
});

test('a retired pack is listed last, and has no charge state', async () => {
  await openPack({ batteryPacks: [PACK, buildPack({ label: 'GNB #2' })] });
  await toggleSwitch('Retired');
  await press('Back');
  expect(listPackLabels()).toEqual(['GNB #2', 'GNB #1']);
  expect(screen.getByText('0 of 1 pack charged')).toBeOnTheScreen();
  expect(screen.queryByLabelText('GNB #1 Charged')).toBeNull();
});

test('deleting the last pack asks first, and leaves the empty state', async () => {
  const platform = await openPack();
  await press('Delete');
  await answerDialog(platform, 'Delete');
  expect(screen.getByText('No packs yet')).toBeOnTheScreen();
});

describe('the Power tab', () => {
  test('lists the packs that fit, and counts the charged ones against the preferred count', async () => {
    await startApp({
      drones: [buildFullDrone()],
      batteryPacks: [
        buildPack({ label: 'GNB #1', chargeState: 'charged' }),
        buildPack({ label: 'GNB #2' }),
        buildPack({ label: 'GNB #3', chargeState: 'charged', cells: 4 }),
        buildPack({ label: 'GNB #4', chargeState: 'charged', isRetired: true }),
      ],
    });
    await openDrone('Fiver', 'Power');
    expect(screen.getAllByText(/^GNB/)).toHaveLength(2);
    expect(screen.getByText('1 of 6 charged')).toBeOnTheScreen();
  });

  test('adds a pack that fits from its label alone', async () => {
    await startApp({ drones: [buildFullDrone()] });
    await openDrone('Fiver', 'Power');
    await press('Add pack');
    await typeText('Label', 'GNB');
    await press('Save');
    expect(screen.getByText('0 of 6 charged')).toBeOnTheScreen();
  });
});

describe('internal resistance', () => {
  const FIRST_READING = {
    id: 'first',
    packId: PACK.id,
    date: '2026-01-01',
    createdAt: PACK.createdAt,
    cellMilliohms: [4, 4],
  };

  const openMeasuredPack = () =>
    openPack({ resistanceReadings: [FIRST_READING] });

  test('a second reading draws the trend', async () => {
    await openMeasuredPack();
    expect(screen.queryByLabelText(/resistance trend/)).toBeNull();
    await press('Add reading');
    await typeText('Cell 1', '5,5');
    await typeText('Cell 2', '6.5');
    await press('Save');
    expect(screen.getByLabelText(/resistance trend/)).toHaveAccessibleName(
      /6 mΩ per cell, up 50% since 1 Jan 2026/,
    );
  });

  test('a reading needs a value for every cell', async () => {
    await openPack();
    await press('Add reading');
    await typeText('Cell 1', '5');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  });

  test('a reading can be corrected', async () => {
    await openMeasuredPack();
    await press('1 Jan 2026');
    await typeText('Cell 2', '4.4');
    await press('Save');
    expect(screen.getByText(/ mΩ$/)).toHaveTextContent('4 · 4.4 mΩ');
  });

  test('a reading can be deleted', async () => {
    const platform = await openMeasuredPack();
    await press('1 Jan 2026');
    await press('Delete');
    await answerDialog(platform, 'Delete');
    expect(screen.queryByText('1 Jan 2026')).toBeNull();
  });
});
