import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, DividedRows } from '../../components/Card';
import { Inline } from '../../components/layout/Stack';
import { LegendItem, LineChart } from '../../components/LineChart';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import type {
  BatteryPack,
  ResistanceReading,
} from '../../domain/battery/batteryPack';
import {
  buildTrendPath,
  calculateAverageResistance,
  calculateResistanceTicks,
  describeResistanceTrend,
  getHighestResistance,
} from '../../domain/battery/resistance';
import { formatDate } from '../../domain/dates';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';
import { loadReadings } from '../../store/thunks/batteryThunks';
import { SPACING, type ColorName } from '../../theme/theme';

const TREND_LINES = [
  {
    label: 'Average',
    color: 'accent' as ColorName,
    dashArray: [],
    getValue: calculateAverageResistance,
  },
  {
    label: 'Highest cell',
    color: 'warning' as ColorName,
    dashArray: [7, 5],
    getValue: getHighestResistance,
  },
];

function ResistanceTrend({
  readings,
}: {
  readings: ResistanceReading[];
}): ReactElement {
  const [first] = readings;
  const latest = readings.at(-1);
  if (!first || !latest || first === latest) {
    return (
      <AppText variant="detail" color="foregroundMuted">
        Note each cell’s resistance from your charger now and then. Two readings
        draw the trend, which shows a pack ageing.
      </AppText>
    );
  }
  const ticks = calculateResistanceTicks(readings);
  const description = describeResistanceTrend(first, latest);
  return (
    <>
      <AppText>{description}</AppText>
      <LineChart
        description={`Internal resistance trend: ${description}`}
        ticks={ticks}
        xLabels={[formatDate(first.date), '', formatDate(latest.date)]}
        series={TREND_LINES.map(({ label, getValue, ...lineStyle }) => ({
          ...lineStyle,
          key: label,
          buildPath: plot =>
            buildTrendPath(readings, getValue, {
              ...plot,
              maxValue: Math.max(...ticks),
            }),
        }))}
      />
      <Inline columnGap={SPACING.page}>
        {TREND_LINES.map(({ label, color, dashArray }) => (
          <LegendItem
            key={label}
            label={label}
            color={color}
            dashArray={dashArray}
          />
        ))}
      </Inline>
    </>
  );
}

export function ResistanceCard({ pack }: { pack: BatteryPack }): ReactElement {
  const navigation = useAppNavigation();
  const packId = pack.id;
  const query = useQuery(
    'resistanceReadings',
    useMemo(() => loadReadings(packId), [packId]),
  );
  const readings = query.data;
  const openForm = (reading?: ResistanceReading): void =>
    navigation.navigate('ReadingForm', {
      packId,
      cellCount: pack.cells,
      reading,
    });
  return (
    <Card title="Internal resistance">
      {readings ? (
        <ResistanceTrend readings={readings} />
      ) : (
        <QueryFallback query={query} />
      )}
      <Button
        variant="outline"
        icon="plus"
        label="Add reading"
        onPress={openForm}
      />
      {readings && readings.length > 0 && (
        <DividedRows>
          {[...readings].reverse().map(reading => (
            <ListRow
              key={reading.id}
              title={formatDate(reading.date)}
              detail={`${reading.cellMilliohms.join(' · ')} mΩ`}
              onPress={() => openForm(reading)}
            />
          ))}
        </DividedRows>
      )}
    </Card>
  );
}
