import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { AppText } from './AppText';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="strong">{label}</AppText>
        <AppText
          color="foregroundMuted"
          style={styles.percent}
        >{`${percent}%`}</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { width: '100%', gap: SPACING.small, paddingVertical: 7 },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
  percent: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  track: {
    height: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  fill: {
    height: '100%',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
