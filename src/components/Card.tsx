import {
  Children,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, type Theme } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { AppText } from './AppText';

export const CARD_PADDING = 14;

export function getCardFrame({ colors }: Theme): ViewStyle {
  return {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  };
}

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  accessory,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title && (
        <View style={styles.titleRow}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

/** Rows with a line between each two. */
export function DividedRows({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <View
          key={(row as ReactElement).key}
          style={index > 0 && styles.divider}
        >
          {row}
        </View>
      ))}
    </View>
  );
}

/** Content under an optional section title. */
export function Section({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View style={useStyles().section}>
      {title && <SectionTitle title={title} />}
      {children}
    </View>
  );
}

/** A section that is one card of divided rows. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <Section title={title}>
      <View style={useStyles().rowCard}>
        <DividedRows>{children}</DividedRows>
      </View>
    </Section>
  );
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      variant="label"
      color="foregroundMuted"
      role="heading"
      style={useStyles().sectionTitle}
    >
      {title}
    </AppText>
  );
}

const useStyles = createStylesHook(theme => ({
  card: { ...getCardFrame(theme), padding: CARD_PADDING, gap: SPACING.gap },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  divider: { borderTopWidth: 1, borderTopColor: theme.colors.outline },
  section: { gap: SPACING.small },
  rowCard: {
    ...getCardFrame(theme),
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 2,
  },
  sectionTitle: { marginTop: 4, marginHorizontal: 4 },
}));
