import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useIsLargeText } from '../../hooks/useLayout';
import {
  BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
  type ColorName,
} from '../../theme/theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

// The controls of a screen's bottom action bar.

/** Shares the bar's width. The primary button takes most of it. */
export function BarButton(props: ButtonProps): ReactElement {
  const isPrimary = (props.variant ?? 'primary') === 'primary';
  return (
    <Button {...props} style={isPrimary ? styles.primary : styles.secondary} />
  );
}

export function CancelButton(): ReactElement {
  const closeScreen = useCloseScreen();
  return <BarButton variant="secondary" label="Cancel" onPress={closeScreen} />;
}

interface ToolButtonProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  onPress(): void;
}

/** An icon over its label. Large text drops the label, so that the bar stays one row. */
export function ToolButton({
  label,
  icon,
  color = 'foregroundMuted',
  onPress,
}: ToolButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={isLargeText ? 30 : 22} color={color} />
      {!isLargeText && (
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  primary: { flexGrow: 4 },
  secondary: { flexGrow: 1 },
  tool: {
    flexGrow: 0.5,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
