import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { CARD_PADDING, getCardFrame } from '../Card';

/** The card around one row of a virtualized list. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().card}>{children}</View>;
}

/** The content above the rows of a virtualized list. */
export function ListHeader({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().header}>{children}</View>;
}

const useStyles = createStylesHook(theme => ({
  card: {
    ...getCardFrame(theme),
    marginBottom: SPACING.small,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 2,
  },
  header: { gap: SPACING.gap, paddingBottom: SPACING.small },
}));
