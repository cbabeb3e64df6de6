import { screen } from '@testing-library/react-native';
import { buildDrone, buildFullDrone } from '../builders';
import { beginDrone, openAddDrone, openEditDrone, openTab } from './fleetSteps';
import {
  getSelectedOption,
  press,
  restartApp,
  selectOption,
  setCurrentTime,
  startApp,
  typeText,
} from './renderApp';
import { readDrones } from './storage';

/** The error or warning that shares the closest ancestor with the field. */
function getFieldMessage(label: string): string | undefined {
  const alerts = screen.queryAllByRole('alert');
  let field = screen.getByLabelText(label);
  while (field.type.name !== 'Field') {
    field = field.parent;
  }
  return field.findAll(node => alerts.includes(node))[0]?.props.children;
}

describe('Add drone', () => {
  test('starts with no class chosen, which blocks Save', async () => {
    await startApp();
    await openAddDrone();
    await typeText('Name', 'Fiver');

    await press('Save');

    expect(getSelectedOption('Class')).toBe('Choose');
    expect(getFieldMessage('Class')).toBe('Choose a class');
  });

  test('saves the defaults with the trimmed name, and opens Drone detail', async () => {
    const platform = await startApp();
    await beginDrone('  Fiver ');

    await press('Save');

    expect(screen.getByRole('heading', { name: 'Fiver' })).toBeOnTheScreen();
    expect(await readDrones(platform)).toMatchObject([
      {
        name: 'Fiver',
        status: 'building',
        power: { chemistry: 'LiPo', connector: 'other' },
        software: {
          fcFirmware: 'Betaflight',
          escFirmware: 'other',
          escPwmKhz: null,
        },
        rates: {
          rateType: 'Actual',
          roll: { rcRate: 70, superRate: 670, expo: 0 },
        },
      },
    ]);
  });

  test('keeps what was typed on each tab, also after a restart', async () => {
    const platform = await startApp();
    await beginDrone('Fiver');
    await typeText('Dry weight', ' 26,5 ');
    await openTab('Components');
    await typeText('Motor KV', '19,000');
    await openTab('Power');
    await typeText('Cell count', '1s');
    await typeText('Capacity', '300 mAh');
    await selectOption('Connector', 'BT2.0');

    await press('Save');
    await restartApp(platform);

    expect(screen.getByText('26.5 g dry')).toBeOnTheScreen();
    expect(await readDrones(platform)).toMatchObject([
      {
        components: { motorKv: 19000 },
        power: { cells: 1, capacityMah: 300, connector: 'BT2.0' },
      },
    ]);
  });
});

describe('limits', () => {
  test.each([
    [
      'General',
      [
        ['Name', 'x'.repeat(61), 'Use at most 60 characters'],
        ['Frame', 'x'.repeat(201), 'Use at most 200 characters'],
        ['Wheelbase', '39', 'Enter 40 to 1,500 mm'],
        ['Prop size', '13.5', 'Enter 1 to 13 in'],
        ['Dry weight', '5001', 'Enter 0 to 5,000 g'],
        ['All-up weight', '1,300', 'Do you mean 1300 or 1.3?'],
      ],
    ],
    ['Components', [['Motor KV', '99', 'Enter 100 to 60,000 KV']]],
    [
      'Power',
      [
        ['Cell count', '4.5', 'Enter a whole number'],
        ['Capacity', '30001', 'Enter 50 to 30,000 mAh'],
        ['Preferred pack count', '100', 'Enter 0 to 99 packs'],
      ],
    ],
    [
      'Software',
      [
        ['Roll Max rate', '2001', 'Enter 0 to 2,000 °/s'],
        ['Yaw Expo', '', 'Enter a number'],
        ['Throttle expo', '1.1', 'Enter 0 to 1'],
      ],
    ],
  ])('%s shows each message at its field', async (tabLabel, fields) => {
    const drone = buildDrone();
    const platform = await startApp({ drones: [drone] });
    await openEditDrone('Fiver', tabLabel);
    for (const [label, text] of fields) {
      await typeText(label, text);
    }

    await press('Save');

    expect(
      fields.map(([label, text]) => [label, text, getFieldMessage(label)]),
    ).toEqual(fields);
    expect(await readDrones(platform)).toEqual([drone]);
  });

  test('a blocked Save opens the first tab with an error and marks every such tab', async () => {
    await startApp({ drones: [buildDrone()] });
    await openEditDrone('Fiver', 'Software');
    await typeText('Roll Expo', '5');
    await openTab('Power');
    await typeText('Cell count', '13');
    await openTab('General');

    await press('Save');

    const markedTabs = screen.getAllByRole('tab', { name: /has errors/ });
    expect(markedTabs.map(tab => tab.props.accessibilityLabel)).toEqual([
      'Power, has errors',
      'Software, has errors',
    ]);
    expect(markedTabs[0]).toBeSelected();
  });

  test('a correction removes the message and the mark while typing', async () => {
    await startApp({ drones: [buildDrone()] });
    await openEditDrone('Fiver', 'Power');
    await typeText('Cell count', '13');
    await press('Save');

    await typeText('Cell count', '12');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.queryByLabelText(/has errors/)).toBeNull();
  });

  test('number fields open a keypad with the characters that they need', async () => {
    await startApp();

    await openAddDrone();

    expect(screen.getByLabelText('Wheelbase')).toHaveProp(
      'inputMode',
      'numeric',
    );
    expect(screen.getByLabelText('Prop size')).toHaveProp(
      'inputMode',
      'decimal',
    );
  });
});

describe('weights', () => {
  test('an all-up weight below the dry weight warns and still saves', async () => {
    const platform = await startApp({ drones: [buildFullDrone()] });
    await openEditDrone('Fiver');

    await typeText('All-up weight', '400');
    expect(getFieldMessage('All-up weight')).toBe('Lighter than dry weight');
    await press('Save');

    expect(await readDrones(platform)).toMatchObject([{ auwG: 400 }]);
  });

  test('saving in ounces converts the edited field and leaves untouched grams exact', async () => {
    const platform = await startApp({
      drones: [buildFullDrone()],
      preferences: { weightUnit: 'oz' },
    });
    await openEditDrone('Fiver');
    expect(screen.getByLabelText('Dry weight')).toHaveDisplayValue('14.53');

    await typeText('All-up weight', '20 oz');
    await press('Save');

    expect(await readDrones(platform)).toMatchObject([
      { dryWeightG: 412, auwG: 566.99 },
    ]);
  });
});

test('a Save without edits changes only updatedAt', async () => {
  const drone = buildFullDrone();
  const updatedAt = '2026-07-01T08:00:00.000Z';
  setCurrentTime(updatedAt);
  const platform = await startApp({ drones: [drone] });
  await openEditDrone('Fiver');

  await press('Save');

  expect(await readDrones(platform)).toEqual([{ ...drone, updatedAt }]);
});

test('Clear empties the PWM frequency', async () => {
  const platform = await startApp({ drones: [buildFullDrone()] });
  await openEditDrone('Fiver', 'Software');

  await press('Clear PWM frequency');
  await press('Save');

  expect((await readDrones(platform))[0].software.escPwmKhz).toBeNull();
});
