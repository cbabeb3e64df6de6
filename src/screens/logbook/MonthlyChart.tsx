import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SummaryCard } from '../../components/SummaryCard';
import { formatMonth } from '../../domain/dates';
import { formatCount, joinParts } from '../../domain/formatting';
import { useIsLargeText } from '../../hooks/useLayout';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../store/hooks';
import { loadMonthlyPackCounts } from '../../store/thunks/logbookThunks';
import { createStylesHook } from '../../theme/ThemeContext';

const BAR_AREA_HEIGHT = 76;
const EMPTY_BAR_HEIGHT = 3;
const LARGE_TEXT_MONTH_COUNT = 4;

/** The summary card of the logbook, with a bar of packs flown for each month. */
export function MonthlyChart({
  droneId,
  droneName,
}: {
  droneId: string | null;
  droneName: string | null;
}): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { data: months } = useQuery(
    'logEntries',
    useMemo(() => loadMonthlyPackCounts(droneId, today), [droneId, today]),
  );
  if (!months) {
    return null;
  }
  const totalCount = months.reduce(
    (total, { packCount }) => total + packCount,
    0,
  );
  const visibleMonths = isLargeText
    ? months.slice(-LARGE_TEXT_MONTH_COUNT)
    : months;
  const highestCount = Math.max(
    1,
    ...visibleMonths.map(({ packCount }) => packCount),
  );
  const description = months
    .map(({ month, packCount }) => `${formatMonth(month)} ${packCount}`)
    .join(', ');
  return (
    <SummaryCard
      overline={joinParts([droneName, `Last ${months.length} months`])}
      title={`${formatCount(totalCount, 'pack')} flown`}
    >
      <View
        accessible
        role="img"
        aria-label={`Packs flown per month: ${description}`}
        style={styles.chart}
      >
        {visibleMonths.map(({ month, packCount }) => (
          <View key={month} style={styles.column}>
            <AppText variant="caption" color="onSummary" style={styles.count}>
              {packCount || ''}
            </AppText>
            <View
              style={[
                styles.bar,
                packCount === 0 && styles.emptyBar,
                {
                  height:
                    EMPTY_BAR_HEIGHT +
                    (BAR_AREA_HEIGHT * packCount) / highestCount,
                },
              ]}
            />
            <AppText variant="caption" color="onSummaryMuted">
              {isLargeText ? formatMonth(month) : formatMonth(month).charAt(0)}
            </AppText>
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 3 },
  // A three-digit count may be wider than its column.
  count: { marginHorizontal: -6, letterSpacing: -0.6 },
  bar: { width: '66%', borderRadius: 4, backgroundColor: colors.summaryAccent },
  emptyBar: { backgroundColor: colors.summaryTile },
}));
