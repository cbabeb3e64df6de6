import { memo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import type { NumberRange } from '../../domain/input/numberRange';
import { SPACING } from '../../theme/theme';
import { AppText } from '../AppText';
import { AppTextInput } from './AppTextInput';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps
  extends Omit<FieldProps, 'error'>, TextInputProps {
  /** The field's path in the surrounding form. */
  name: string;
  unit?: string;
}

export const TextField = memo(function TextFieldView({
  name,
  label,
  warning,
  hint,
  unit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      error={fieldState.error?.message}
      warning={warning}
      hint={hint}
      isFocused={isFocused}
    >
      <AppTextInput
        ref={field.ref}
        aria-label={label}
        accessibilityHint={unit}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          field.onBlur();
        }}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        {...inputProps}
      />
      {unit && (
        <AppText
          aria-hidden
          variant="detail"
          color="foregroundMuted"
          style={styles.unit}
        >
          {unit}
        </AppText>
      )}
    </Field>
  );
});

/** Takes its unit and its keypad from the range. */
export function NumberField({
  range,
  ...props
}: TextFieldProps & { range: NumberRange }): ReactElement {
  return (
    <TextField
      unit={range.unit}
      inputMode={range.isInteger ? 'numeric' : 'decimal'}
      {...props}
    />
  );
}

/** For sentences, so it wraps and corrects spelling. */
export function NotesField(props: TextFieldProps): ReactElement {
  return <TextField multiline autoCorrect {...props} />;
}

const styles = StyleSheet.create({
  unit: { flexShrink: 0, paddingRight: SPACING.gap },
});
