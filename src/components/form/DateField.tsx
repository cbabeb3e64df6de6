import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { formatDate } from '../../domain/dates';
import { usePlatform } from '../../hooks/usePlatform';
import { useToday } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeContext';
import { Field } from './Field';
import { FieldValue } from './FieldValue';

interface DateFieldProps {
  /** The field's path in the surrounding form. */
  name: string;
  label: string;
  isClearable?: boolean;
}

/** Picks today or an earlier day. */
export function DateField({
  name,
  label,
  isClearable,
}: DateFieldProps): ReactElement {
  const { DatePicker } = usePlatform();
  const { isDark } = useTheme();
  const today = useToday();
  const { field, fieldState } = useController({ name });
  const hasDate = field.value !== '';
  return (
    <Field
      label={label}
      error={fieldState.error?.message}
      onClear={isClearable && hasDate ? () => field.onChange('') : undefined}
    >
      <FieldValue
        text={hasDate ? formatDate(field.value) : undefined}
        placeholder="Not set"
        icon="calendar-outline"
      />
      <DatePicker
        label={label}
        value={field.value || today}
        maximumDate={today}
        isDark={isDark}
        onChange={field.onChange}
      />
    </Field>
  );
}
