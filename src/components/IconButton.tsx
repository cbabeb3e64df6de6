import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, type ColorName } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  color?: ColorName;
  fillColor?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  fillColor,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        fillColor && { backgroundColor: colors[fillColor] },
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
