import type { ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { formatDate, type CalendarDate } from '../../../domain/dates';
import { RADII } from '../../../theme/theme';

interface DateFieldOverlayProps {
  label: string;
  value: CalendarDate;
  onPress(): void;
}

/** An invisible button over the field that its parent draws. */
export function DateFieldOverlay({
  label,
  value,
  onPress,
}: DateFieldOverlayProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: formatDate(value) }}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={({ pressed }) => [
        StyleSheet.absoluteFill,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {
    borderRadius: RADII.input,
    backgroundColor: 'rgba(128, 128, 128, 0.15)',
  },
});
