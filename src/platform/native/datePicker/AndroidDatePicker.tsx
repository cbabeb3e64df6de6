import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { toCalendarDate } from '../../../domain/dates';
import type { DatePickerProps } from '../../types';
import { DateFieldOverlay } from './DateFieldOverlay';
import { toLocalNoon } from './toLocalNoon';

export function AndroidDatePicker({
  label,
  value,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      maximumDate: toLocalNoon(maximumDate),
      onValueChange: (_event, date) => onChange(toCalendarDate(date)),
    });
  }

  return <DateFieldOverlay label={label} value={value} onPress={openDialog} />;
}
