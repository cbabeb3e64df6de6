import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONTS, SPACING, TEXT_VARIANTS } from '../../theme/theme';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE } from '../AppText';

/** A text input in the app's type and colours, which fills the box around it. */
export function AppTextInput({
  style,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      autoCorrect={false}
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.foregroundMuted}
      cursorColor={colors.accent}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.gap,
    color: colors.foreground,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  // The height is capped so that the caret of a long text stays above the keyboard.
  multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: 'top' },
}));
