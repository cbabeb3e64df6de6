import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { toCalendarDate } from '../../../domain/dates';
import {
  BUTTON_HEIGHT,
  DARK_THEME,
  LIGHT_THEME,
  RADII,
  SPACING,
  TEXT_VARIANTS,
} from '../../../theme/theme';
import type { DatePickerProps } from '../../types';
import { DateFieldOverlay } from './DateFieldOverlay';
import { toLocalNoon } from './toLocalNoon';

interface PopoverButtonProps {
  label: string;
  color: string;
  onPress(): void;
}

function PopoverButton({
  label,
  color,
  onPress,
}: PopoverButtonProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text
        maxFontSizeMultiplier={1.6}
        style={[TEXT_VARIANTS.button, { color }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** The calendar reports every day and month that is browsed, so only Done commits the date. */
export function IosDatePicker({
  label,
  value,
  maximumDate,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedDate, setSelectedDate] = useState(value);
  const { colors } = isDark ? DARK_THEME : LIGHT_THEME;

  function openCalendar(): void {
    setSelectedDate(value);
    setIsOpen(true);
  }

  function closeCalendar(): void {
    setIsOpen(false);
  }

  function commitDate(): void {
    closeCalendar();
    onChange(selectedDate);
  }

  return (
    <>
      <DateFieldOverlay label={label} value={value} onPress={openCalendar} />
      <Modal
        transparent
        animationType="fade"
        visible={isOpen}
        onRequestClose={closeCalendar}
      >
        <View
          style={[styles.backdrop, { backgroundColor: colors.scrim }]}
          onAccessibilityEscape={closeCalendar}
        >
          <Pressable
            accessible={false}
            style={StyleSheet.absoluteFill}
            onPress={closeCalendar}
          />
          <View style={[styles.popover, { backgroundColor: colors.surface }]}>
            <DateTimePicker
              mode="date"
              display="inline"
              value={toLocalNoon(selectedDate)}
              maximumDate={toLocalNoon(maximumDate)}
              themeVariant={isDark ? 'dark' : 'light'}
              accentColor={colors.accent}
              onValueChange={(_event, date) =>
                setSelectedDate(toCalendarDate(date))
              }
            />
            <View style={styles.buttonRow}>
              <PopoverButton
                label="Cancel"
                color={colors.accent}
                onPress={closeCalendar}
              />
              <PopoverButton
                label="Done"
                color={colors.accent}
                onPress={commitDate}
              />
            </View>
          </View>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  popover: { borderRadius: RADII.summary, padding: SPACING.small },
  buttonRow: { flexDirection: 'row', justifyContent: 'space-between' },
  button: {
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.page,
  },
  pressed: { opacity: 0.5 },
});
