import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildFullDrone } from '../builders';
import { openAddDrone, openDroneMenu, openEditDrone } from './fleetSteps';
import {
  answerDialog,
  flushPromises,
  press,
  startApp,
  typeText,
} from './renderApp';

const FLEET = { drones: [buildFullDrone()] };

function getWheel() {
  return screen.UNSAFE_getByType('RNCPicker');
}

async function turnWheel(optionLabel: string) {
  const { items } = getWheel().props;
  const newIndex = items.findIndex(item => item.label === optionLabel);
  fireEvent(getWheel(), 'change', {
    nativeEvent: { newIndex, newValue: items[newIndex].value },
  });
  await flushPromises();
}

/** iOS reports that the modal has left the screen. */
async function finishDismissal() {
  const { onDismiss } = screen.UNSAFE_getByType(Modal).props;
  await act(async () => onDismiss());
  await flushPromises();
}

function getPickerText(name: string): string {
  return screen.getByRole('combobox', { name }).props.accessibilityValue.text;
}

async function openSoftwarePicker(label: string) {
  const platform = await startApp(FLEET);
  await openEditDrone('Fiver', 'Software');
  await press(label, 'combobox');
  return platform;
}

describe('the picker wheel', () => {
  test('offers only 24, 48 and 96 kHz, and opens on the current value', async () => {
    await openSoftwarePicker('PWM frequency');

    const { items, selectedIndex } = getWheel().props;
    expect(items.map(item => item.label)).toEqual([
      '24 kHz',
      '48 kHz',
      '96 kHz',
    ]);
    expect(selectedIndex).toBe(1);
  });

  test('applies its row with Done', async () => {
    await openSoftwarePicker('PWM frequency');

    await turnWheel('96 kHz');
    await press('Done');
    await finishDismissal();

    expect(getPickerText('PWM frequency')).toBe('96 kHz');
  });

  test('changes nothing when it is closed without Done', async () => {
    await openSoftwarePicker('PWM frequency');

    await turnWheel('96 kHz');
    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    await finishDismissal();

    expect(getPickerText('PWM frequency')).toBe('48 kHz');
  });

  test('chooses its first row with Done when it has not been turned', async () => {
    await startApp();
    await openAddDrone();

    await press('Class', 'combobox');
    await press('Done');
    await finishDismissal();

    expect(getPickerText('Class')).toBe('Freestyle');
  });
});

describe('an alert waits for the modal to be dismissed', () => {
  test('for the rate type, however many rows the wheel passes', async () => {
    const platform = await openSoftwarePicker('Rate type');
    await turnWheel('KISS');
    await turnWheel('Betaflight');

    await press('Done');
    expect(platform.device.dialog).toBeNull();
    await finishDismissal();

    expect(platform.device.dialog.title).toBe('Switch to Betaflight rates?');
    await answerDialog(platform, 'Load defaults');
    expect(screen.getByLabelText('Roll RC rate')).toHaveDisplayValue('1.0');
  });

  test('for Delete in the long-press menu', async () => {
    const { device } = await startApp(FLEET);
    await openDroneMenu('Fiver');

    await press('Delete');
    expect(device.dialog).toBeNull();
    await finishDismissal();

    expect(device.dialog.title).toBe('Delete Fiver?');
  });
});

test('the back swipe is held for the discard question', async () => {
  const { device } = await startApp(FLEET);
  await openEditDrone('Fiver');
  await typeText('Name', 'Renamed');
  const formScreen = screen.UNSAFE_getByProps({ preventNativeDismiss: true });

  fireEvent(formScreen, 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
  await flushPromises();

  expect(device.dialog.title).toBe('Discard changes?');
});

test('Settings names the device backup, and leaves saving to the share sheet', async () => {
  await startApp(FLEET);

  await press('Settings');

  expect(
    screen.getByText(/your own iCloud or computer backup/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Save backup to…')).toBeNull();
});
