import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openDialog(onChange) {
  render(
    <AndroidDatePicker
      label="Date"
      value="2027-01-04"
      maximumDate="2027-01-10"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('speaks the date as the value of its button', () => {
  openDialog();
  expect(screen.getByRole('button')).toHaveAccessibilityValue({
    text: '4 Jan 2027',
  });
});

test('opens the dialog at local noon of the value and the maximum', () => {
  expect(openDialog()).toMatchObject({
    value: new Date(2027, 0, 4, 12),
    maximumDate: new Date(2027, 0, 10, 12),
  });
});

test.each([0, 23])('reports the local day of a result at hour %d', hour => {
  const onChange = jest.fn();
  const date = new Date(2026, 11, 31, hour);
  openDialog(onChange).onValueChange(
    { nativeEvent: { timestamp: date.getTime() } },
    date,
  );
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});
