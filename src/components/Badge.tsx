import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTint, RADII, type ColorName } from '../theme/theme';
import { createStylesHook, useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  color: ColorName;
  icon: IconName;
  trailingIcon?: IconName;
}

/** A tinted pill for a state. */
export function Badge({
  label,
  color,
  icon,
  trailingIcon,
}: BadgeProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.badge, getTint(theme, color)]}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </View>
  );
}

/** A neutral label for a fact. */
export function Tag({ label }: { label: string }): ReactElement {
  return (
    <View style={useStyles().tag}>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  tag: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADII.tag,
    backgroundColor: colors.surfaceInset,
  },
}));
