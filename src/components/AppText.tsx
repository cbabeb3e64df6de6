import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  TEXT_VARIANTS,
  type ColorName,
  type TextVariant,
} from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';

/** Layouts are designed for text up to twice its default size. */
export const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        variantStyles[variant],
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const styles = StyleSheet.create({
  // Text in a row wraps instead of pushing its neighbours off the screen.
  text: { flexShrink: 1, minWidth: 0 },
});
