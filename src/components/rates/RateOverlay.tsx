import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateLargestDifference } from '../../domain/rates/matchRates';
import type { Rates } from '../../domain/rates/rates';
import { describeAxisRates } from '../../domain/rates/rateTable';
import { AXES, AXIS_LABELS, type Axis } from '../../domain/rates/rateTypes';
import { AppText } from '../AppText';
import { DividedRows } from '../Card';
import { Stack } from '../layout/Stack';
import { LegendItem } from '../LineChart';
import { SegmentedControl } from '../SegmentedControl';
import { ValueRow } from '../ValueRows';
import { RateChart, type RateCurve } from './RateChart';

const AXIS_OPTIONS = AXES.map(axis => ({
  value: axis,
  label: AXIS_LABELS[axis],
}));

interface LabelledRates {
  label: string;
  rates: Rates;
}

/** Draws two sets of rates, of any types, over each other, one axis at a time. */
export function RateOverlay({
  first,
  second,
}: {
  first: LabelledRates;
  second: LabelledRates;
}): ReactElement {
  const [axis, setAxis] = useState<Axis>('roll');
  const toCurve = (
    { label, rates }: LabelledRates,
    lineStyle: Pick<RateCurve, 'color' | 'dashArray'>,
  ): RateCurve => ({
    ...lineStyle,
    label,
    rateType: rates.rateType,
    axisRates: rates[axis],
  });
  const curves = [
    toCurve(first, { color: 'accent', dashArray: [] }),
    toCurve(second, { color: 'warning', dashArray: [7, 5] }),
  ];
  const difference = calculateLargestDifference(
    first.rates,
    second.rates,
    axis,
  );
  return (
    <Stack>
      <SegmentedControl
        label="Axis"
        options={AXIS_OPTIONS}
        value={axis}
        onChange={setAxis}
      />
      <RateChart curves={curves} />
      <DividedRows>
        {curves.map(({ label, color, dashArray, rateType, axisRates }) => (
          <View key={color} style={styles.legendRow}>
            <LegendItem label={label} color={color} dashArray={dashArray} />
            <AppText variant="detail" color="foregroundMuted">
              {`${rateType} · ${describeAxisRates(rateType, axisRates)}`}
            </AppText>
          </View>
        ))}
        <ValueRow label="Largest difference" value={`${difference} °/s`} />
      </DividedRows>
    </Stack>
  );
}

const styles = StyleSheet.create({
  legendRow: { gap: 2, paddingVertical: 10 },
});
