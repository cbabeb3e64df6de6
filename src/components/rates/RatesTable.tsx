import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import type { Rates } from '../../domain/rates/rates';
import { buildRateTable, type RateTable } from '../../domain/rates/rateTable';
import { useIsLargeText } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { DividedRows } from '../Card';
import { Stack } from '../layout/Stack';
import { LegendItem } from '../LineChart';
import { ValueRow } from '../ValueRows';
import { getAxisLegend } from './RateChart';

/** Five columns do not fit at large text sizes, so each axis becomes a list. */
function AxisLists({ columnLabels, rows }: RateTable): ReactElement {
  return (
    <Stack>
      {rows.map(({ axis, cells }) => (
        <DividedRows key={axis}>
          <LegendItem {...getAxisLegend(axis)} />
          {columnLabels.map((label, index) => (
            <ValueRow key={label} label={label} value={cells[index] ?? ''} />
          ))}
        </DividedRows>
      ))}
    </Stack>
  );
}

export function RatesTable({ rates }: { rates: Rates }): ReactElement {
  const table = buildRateTable(rates);
  const { columnLabels, rows } = table;
  if (useIsLargeText()) {
    return <AxisLists {...table} />;
  }
  const getCellStyle = (index: number): TextStyle =>
    index === 0 ? styles.wideCell : styles.cell;
  return (
    <DividedRows>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        <View style={styles.axisCell} />
        {columnLabels.map((label, index) => (
          <AppText
            key={label}
            variant="caption"
            color="foregroundMuted"
            style={[getCellStyle(index), index > 0 && styles.heading]}
          >
            {label}
          </AppText>
        ))}
      </View>
      {rows.map(({ axis, label, cells }) => (
        <View
          key={axis}
          accessible
          role="group"
          aria-label={`${label}: ${cells.map((cell, index) => `${columnLabels[index]} ${cell}`).join(', ')}`}
          style={styles.row}
        >
          <View style={styles.axisCell}>
            <LegendItem {...getAxisLegend(axis)} />
          </View>
          {cells.map((cell, index) => (
            <AppText
              key={index}
              variant="strong"
              color={
                index === cells.length - 1 ? 'foregroundMuted' : 'foreground'
              }
              style={[getCellStyle(index), styles.number]}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </DividedRows>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 9 },
  headerRow: { alignItems: 'flex-end', paddingTop: 0, paddingBottom: 6 },
  axisCell: { width: 68 },
  wideCell: { flex: 1.4, textAlign: 'right' },
  cell: { flex: 1, textAlign: 'right' },
  heading: { paddingLeft: 8 },
  number: { fontVariant: ['tabular-nums'] },
});
