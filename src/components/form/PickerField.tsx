import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from './Field';
import { FieldValue } from './FieldValue';
import {
  EMPTY_CHOICE_LABEL,
  SystemPicker,
  type PickerOption,
} from './SystemPicker';

export function createOptions<Value extends string | number>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): PickerOption[] {
  return values.map(value => ({
    value: String(value),
    label: getLabel(value),
  }));
}

interface PickerFieldProps {
  /** The field's path in the surrounding form. */
  name: string;
  label: string;
  options: PickerOption[];
  isClearable?: boolean;
  /** Receives a new choice in place of the form, for a change that needs confirmation. */
  onChoose?(value: string): void;
}

export const PickerField = memo(function PickerFieldView({
  name,
  label,
  options,
  isClearable,
  onChoose,
}: PickerFieldProps): ReactElement {
  const { field, fieldState } = useController({ name });

  function handleChange(value: string): void {
    if (value !== field.value) {
      (onChoose ?? field.onChange)(value);
    }
  }

  return (
    <Field
      label={label}
      error={fieldState.error?.message}
      onClear={
        isClearable && field.value !== '' ? () => field.onChange('') : undefined
      }
    >
      <FieldValue
        text={options.find(option => option.value === field.value)?.label}
        placeholder={EMPTY_CHOICE_LABEL}
        icon="chevron-down"
      />
      <SystemPicker
        label={label}
        options={options}
        value={field.value}
        onChange={handleChange}
      />
    </Field>
  );
});
