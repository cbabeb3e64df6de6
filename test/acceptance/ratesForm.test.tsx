import { screen } from '@testing-library/react-native';
import { buildDrone, buildFullDrone } from '../builders';
import { buildRates } from '../rateBuilders';
import { openEditDrone } from './fleetSteps';
import {
  answerDialog,
  getSelectedOption,
  press,
  selectOption,
  startApp,
  typeText,
} from './renderApp';
import { readDrones } from './storage';

async function editRates(drone = buildFullDrone()) {
  const platform = await startApp({ drones: [drone] });
  await openEditDrone('Fiver', 'Software');
  return platform;
}

test('a cancelled switch keeps the rate type and the values', async () => {
  const platform = await editRates();

  await selectOption('Rate type', 'KISS');
  await answerDialog(platform, 'Cancel');

  expect(getSelectedOption('Rate type')).toBe('Actual');
  expect(screen.getByLabelText('Roll Max rate')).toHaveDisplayValue('850');
});

test('a switch keeps the throttle expo', async () => {
  const platform = await editRates();

  await selectOption('Rate type', 'Quick');
  await answerDialog(platform, 'Load defaults');

  expect(screen.getByLabelText('Throttle expo')).toHaveDisplayValue('0.2');
});

test('a switch removes the errors of the replaced values', async () => {
  const platform = await editRates();
  await typeText('Roll Max rate', '9999');
  await press('Save');

  await selectOption('Rate type', 'Betaflight');
  await answerDialog(platform, 'Load defaults');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.queryByLabelText(/has errors/)).toBeNull();
});

test('a switch counts as an unsaved change', async () => {
  const platform = await editRates();
  await selectOption('Rate type', 'Betaflight');
  await answerDialog(platform, 'Load defaults');

  await press('Cancel');

  expect(platform.device.dialog?.title).toBe('Discard changes?');
});

test('the curve follows the typing, and stays while a value is incomplete', async () => {
  await editRates();
  const expectedDescription = /Roll: \d+ degrees[^.]*, 1200 at full stick/;

  await typeText('Roll Max rate', '1200');
  expect(screen.getByLabelText(expectedDescription)).toBeOnTheScreen();

  await typeText('Roll Max rate', '');
  expect(screen.getByLabelText(expectedDescription)).toBeOnTheScreen();
});

test('a value that the firmware cannot hold warns and still saves', async () => {
  const platform = await editRates();

  await typeText('Roll Max rate', '667');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Firmware rounds this to 670',
  );
  await press('Save');

  expect((await readDrones(platform))[0].rates.roll.superRate).toBe(667);
});

test('Raceflight expo is typed as 0 to 100 and stored as 0 to 1', async () => {
  const rates = buildRates('Raceflight', 370, 80, 0.5);
  const platform = await editRates(buildDrone({ rates }));
  expect(screen.getByLabelText('Roll Expo')).toHaveDisplayValue('50');

  await typeText('Roll Expo', '29');
  await press('Save');

  expect((await readDrones(platform))[0].rates.roll.expo).toBe(0.29);
});

test('a stored rate with three decimals does not block the next Save', async () => {
  const rates = buildRates('KISS', 1.125, 0.7, 0);
  const platform = await editRates(buildDrone({ rates }));

  await typeText('Target', 'FETTECG4');
  await press('Save');

  expect(await readDrones(platform)).toMatchObject([
    { rates, software: { fcTarget: 'FETTECG4' } },
  ]);
});
