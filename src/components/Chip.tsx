import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { FieldLabel } from './form/Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  isSelected = false,
  role = 'button',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'foreground';
  const iconName = icon ?? (isSelected ? 'check' : undefined);
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {iconName && <Icon name={iconName} size={16} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({
  label,
  children,
}: PropsWithChildren<{ label?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {label && <FieldLabel label={label} />}
      <View style={styles.group}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
  },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 4,
    borderRadius: RADII.summary,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
