import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import { useTheme } from '../../theme/ThemeContext';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

export const EMPTY_CHOICE_LABEL = 'Choose';

export interface PickerOption {
  value: string;
  label: string;
}

interface SystemPickerProps {
  label: string;
  options: PickerOption[];
  /** The empty string while nothing is chosen. */
  value: string;
  onChange(value: string): void;
}

function renderItems(options: PickerOption[]): ReactElement[] {
  return options.map(option => <Picker.Item key={option.value} {...option} />);
}

/** The wheel reports every row that it passes, so the choice is made with Done. */
function WheelPicker({
  label,
  options,
  value,
  onChange,
}: SystemPickerProps): ReactElement {
  const { colors } = useTheme();
  const sheet = useSheet();
  const [wheelValue, setWheelValue] = useState(value);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Touchable
        role="combobox"
        aria-label={label}
        aria-valuetext={selectedOption?.label ?? 'Not chosen'}
        style={StyleSheet.absoluteFill}
        onPress={() => {
          setWheelValue((selectedOption ?? options[0])?.value ?? '');
          sheet.open();
        }}
      />
      <Sheet
        controller={sheet}
        title={label}
        footer={
          <Button
            label="Done"
            onPress={() => sheet.close(() => onChange(wheelValue))}
          />
        }
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={wheelValue}
          onValueChange={setWheelValue}
          itemStyle={{ color: colors.foreground }}
        >
          {renderItems(options)}
        </Picker>
      </Sheet>
    </>
  );
}

/** The picker would show its first item for an empty value, so a disabled item stands for it. */
function DialogPicker({
  label,
  options,
  value,
  onChange,
}: SystemPickerProps): ReactElement {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={choice => onChange(choice)}
      style={styles.invisible}
    >
      {value === '' && (
        <Picker.Item value="" label={EMPTY_CHOICE_LABEL} enabled={false} />
      )}
      {renderItems(options)}
    </Picker>
  );
}

/** An invisible control that fills its parent and opens the platform's picker. */
export function SystemPicker(props: SystemPickerProps): ReactElement {
  return Platform.OS === 'ios' ? (
    <WheelPicker {...props} />
  ) : (
    <DialogPicker {...props} />
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  invisible: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    opacity: 0.01,
  },
});
