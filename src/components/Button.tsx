import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  type ColorName,
} from '../theme/theme';
import { createStylesHook, useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'danger' | 'link';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'foreground',
  outline: 'accent',
  danger: 'danger',
  link: 'accent',
};

export interface ButtonProps {
  label: string;
  /** The accessible name, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const isLink = variant === 'link';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        !isLink && styles.framed,
        variant === 'primary' && styles.primary,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={isLink ? 'strong' : 'button'}
        color={color}
        style={!isLink && styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  framed: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { textAlign: 'center' },
}));
