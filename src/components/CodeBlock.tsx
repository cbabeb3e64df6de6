import type { ReactElement } from 'react';
import { RADII, SPACING } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { AppText } from './AppText';

export function CodeBlock({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="code" style={useStyles().block}>
      {text}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  block: {
    flexShrink: 0,
    padding: SPACING.gap,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceInset,
  },
}));
