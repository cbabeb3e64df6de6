import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { formatNumber } from '../domain/formatting';
import { useIsLargeText, useIsNarrowWindow } from '../hooks/useLayout';
import { RADII, SPACING } from '../theme/theme';
import { createStylesHook, useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SummaryTile {
  label: string;
  count: number;
  /** Makes the tile a filter toggle. */
  onPress?(): void;
  isSelected?: boolean;
}

function Gradient(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.summaryStart} />
            <Stop offset="1" stopColor={colors.summaryEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function Tile({
  label,
  count,
  onPress,
  isSelected = false,
}: SummaryTile): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const tileStyle = [
    styles.tile,
    isNarrow && !isLargeText && styles.narrowTile,
  ];
  const content = (
    <>
      <AppText
        variant="heading"
        color={isSelected ? 'summaryStart' : 'onSummary'}
      >
        {formatNumber(count)}
      </AppText>
      <AppText
        variant="caption"
        color={isSelected ? 'summaryStart' : 'onSummaryMuted'}
        style={styles.tileLabel}
      >
        {label}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={tileStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={`${count} ${label}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[tileStyle, isSelected && styles.selectedTile]}
    >
      {content}
    </Touchable>
  );
}

interface SummaryCardProps extends PropsWithChildren {
  overline?: string;
  title: string;
  tiles?: SummaryTile[];
}

export function SummaryCard({
  overline,
  title,
  tiles,
  children,
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Gradient />
      <View style={styles.heading}>
        {overline && (
          <AppText variant="label" color="onSummaryMuted">
            {overline}
          </AppText>
        )}
        <AppText variant="title" color="onSummary" role="heading">
          {title}
        </AppText>
      </View>
      {tiles && (
        <View style={styles.tiles}>
          {tiles.map(tile => (
            <Tile key={tile.label} {...tile} />
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: 14,
    gap: SPACING.gap,
    borderRadius: RADII.summary,
    overflow: 'hidden',
    backgroundColor: colors.summaryStart,
  },
  heading: { gap: 2, paddingHorizontal: 2, paddingTop: 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  tile: {
    flexGrow: 1,
    minWidth: 44,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 7,
    borderRadius: RADII.button,
    backgroundColor: colors.summaryTile,
  },
  // Five tiles wrap as three and two.
  narrowTile: { flexBasis: '30%' },
  tileLabel: { letterSpacing: -0.3 },
  selectedTile: { backgroundColor: colors.onSummary },
}));
