import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosDatePicker } from './IosDatePicker';

const onChange = jest.fn();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function getCalendar() {
  return screen.UNSAFE_queryByType(DateTimePicker);
}

function selectDay(day) {
  const nativeCalendar = getCalendar().find(
    node => typeof node.type === 'string',
  );
  fireEvent(nativeCalendar, 'change', {
    nativeEvent: {
      timestamp: new Date(2027, 0, day, 12).getTime(),
      utcOffset: 0,
    },
  });
}

beforeEach(() => {
  onChange.mockClear();
  render(
    <IosDatePicker
      label="Date"
      value="2027-01-04"
      maximumDate="2027-01-10"
      isDark
      onChange={onChange}
    />,
  );
  pressButton('Date');
});

test("opens an inline calendar in the app's theme", () => {
  expect(getCalendar().props).toMatchObject({
    display: 'inline',
    themeVariant: 'dark',
    value: new Date(2027, 0, 4, 12),
    maximumDate: new Date(2027, 0, 10, 12),
  });
});

test('reports only the last selected day, on Done', () => {
  selectDay(2);
  selectDay(7);
  pressButton('Done');
  expect(onChange.mock.calls).toEqual([['2027-01-07']]);
});

test.each(['Done', 'Cancel'])('closes on %s', name => {
  pressButton(name);
  expect(getCalendar()).toBeNull();
});

test('reports nothing on Cancel', () => {
  selectDay(2);
  pressButton('Cancel');
  expect(onChange).not.toHaveBeenCalled();
});

test('reopens at the value after a cancelled selection', () => {
  selectDay(2);
  pressButton('Cancel');
  pressButton('Date');
  expect(getCalendar().props.value).toEqual(new Date(2027, 0, 4, 12));
});
