import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useLayout';
import { SPACING } from '../../theme/theme';

/** Children below each other, with the standard gap. */
export function Stack({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.stack}>{children}</View>;
}

/** Children beside each other, wrapping when they do not fit. */
export function Inline({
  columnGap = 6,
  children,
}: PropsWithChildren<{ columnGap?: number }>): ReactElement {
  return <View style={[styles.inline, { columnGap }]}>{children}</View>;
}

/** Columns of equal width, which stack at large text sizes. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  if (useIsLargeText()) {
    return <Stack>{children}</Stack>;
  }
  return (
    <View style={styles.columns}>
      {Children.map(children, child => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.gap },
  inline: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 6,
  },
  columns: { flexDirection: 'row', gap: SPACING.small },
  column: { flex: 1 },
});
