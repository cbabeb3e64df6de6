import { Alert } from 'react-native';
import { dialogs } from './dialogs';

const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

function openDialog() {
  const result = dialogs.showDialog({
    title: 'Import',
    message: '3 drones',
    cancelLabel: 'Cancel',
    actions: [
      { label: 'Replace all', value: 'replace', isDestructive: true },
      { label: 'Merge', value: 'merge' },
    ],
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { result, buttons, options };
}

test('lists Cancel first and marks the destructive action', () => {
  expect(openDialog().buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Replace all', style: 'destructive' },
    { text: 'Merge', style: 'default' },
  ]);
});

test('resolves to the value of the pressed action', async () => {
  const { result, buttons } = openDialog();
  buttons[2].onPress();
  expect(await result).toBe('merge');
});

test('resolves to null on Cancel', async () => {
  const { result, buttons } = openDialog();
  buttons[0].onPress();
  expect(await result).toBeNull();
});

test('resolves to null when Android back dismisses it', async () => {
  const { result, options } = openDialog();
  expect(options.cancelable).toBe(true);
  options.onDismiss();
  expect(await result).toBeNull();
});
