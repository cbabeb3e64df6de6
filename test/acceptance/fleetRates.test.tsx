import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createDefaultRates } from '../../src/domain/rates/rates';
import { buildFullDrone } from '../builders';
import { buildRates } from '../rateBuilders';
import { getInputText } from './cliSteps';
import { openDrone, openEditDrone } from './fleetSteps';
import { getRowValue } from './logbookSteps';
import {
  answerDialog,
  flushPromises,
  press,
  selectOption,
  startApp,
} from './renderApp';
import { readDrones } from './storage';

const DRONE = buildFullDrone();
/** A straight line to 400 °/s. */
const CRUISER = buildFullDrone({
  name: 'Cruiser',
  rates: buildRates('Betaflight', 2, 0, 0),
});

describe('Copy rates for CLI', () => {
  async function openSoftwareTab(fields = {}) {
    const platform = await startApp({ drones: [{ ...DRONE, ...fields }] });
    await openDrone('Fiver', 'Software');
    return platform;
  }

  test('shows the exact lines, then copies them', async () => {
    const expectedText = [
      'set rates_type = ACTUAL',
      'set roll_rc_rate = 16',
      'set pitch_rc_rate = 15',
      'set yaw_rc_rate = 18',
      'set roll_srate = 85',
      'set pitch_srate = 76',
      'set yaw_srate = 60',
      'set roll_expo = 54',
      'set pitch_expo = 50',
      'set yaw_expo = 30',
      'set thr_expo = 20',
      'save',
    ].join('\n');
    const { device } = await openSoftwareTab();
    await press('Copy rates for CLI');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(device.clipboardText).toBe('');
    await press('Copy lines');
    expect(device.clipboardText).toBe(`${expectedText}\n`);
  });

  test('refuses a value that the firmware cannot hold', async () => {
    await openSoftwareTab({ rates: buildRates('Betaflight', 2.8, 0.7, 0) });
    await press('Copy rates for CLI');
    expect(screen.getByText(/^Roll RC rate is 2.8, but/)).toBeOnTheScreen();
    expect(screen.queryByText('Copy lines')).toBeNull();
  });

  test.each([
    [/still the defaults/, { rates: createDefaultRates('Actual') }],
    [
      /Betaflight and EmuFlight only/,
      { software: { ...DRONE.software, fcFirmware: 'INAV' } },
    ],
    [
      /4.1.0 lacks the settings/,
      { software: { ...DRONE.software, fcVersion: '4.1.0' } },
    ],
  ])('is not offered, with the reason %s', async (expectedReason, fields) => {
    await openSoftwareTab(fields);
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.queryByText('Copy rates for CLI')).toBeNull();
  });
});

test('a drone takes the rates of another, with their type', async () => {
  const platform = await startApp({ drones: [DRONE, CRUISER] });
  await openEditDrone('Fiver', 'Software');
  await press('Take rates from another drone');
  await press('Cruiser');
  await press('Save');
  expect((await readDrones(platform)).map(drone => drone.rates)).toEqual([
    CRUISER.rates,
    CRUISER.rates,
  ]);
});

test('the curves of two rate types are overlaid, one axis at a time', async () => {
  await startApp({ drones: [DRONE, CRUISER] });
  await openDrone('Fiver', 'Software');
  await press('Compare rates');
  await press('Cruiser');
  expect(getRowValue('Largest difference')).toBe('450 °/s');
  await press('Yaw', 'radio');
  expect(getRowValue('Largest difference')).toBe('200 °/s');
});

test('a fleet of one drone offers no comparison', async () => {
  await startApp({ drones: [DRONE] });
  await openDrone('Fiver', 'Software');
  expect(screen.queryByText('Compare rates')).toBeNull();
});

describe('a change of rate type', () => {
  async function switchToActual(choice) {
    const platform = await startApp({ drones: [CRUISER] });
    await openEditDrone('Cruiser', 'Software');
    await selectOption('Rate type', 'Actual');
    await answerDialog(platform, choice);
  }

  const getRollTexts = () =>
    ['Roll Centre sensitivity', 'Roll Max rate'].map(getInputText);

  test('still loads the defaults', async () => {
    await switchToActual('Load defaults');
    expect(getRollTexts()).toEqual(['70', '670']);
  });

  test('with Keep the feel shows the difference, then matches centre and full stick', async () => {
    await switchToActual('Keep the feel');
    expect(getRowValue('Largest difference')).toBe('0 °/s');
    await press('Use these rates');
    expect(getRollTexts()).toEqual(['400', '400']);
  });

  test('is dropped when Android back closes the preview', async () => {
    await switchToActual('Keep the feel');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await flushPromises();
    expect(screen.queryByText('Use these rates')).toBeNull();
    expect(getInputText('Roll RC rate')).toBe('2.0');
  });
});
