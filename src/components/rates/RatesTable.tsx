import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rates } from '../../domain/rates/rates';
import { buildRateTable, type RateTable } from '../../domain/rates/rateTable';
import { useIsLargeText } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { DividedRows } from '../Card';
import { Stack } from '../layout/Stack';
import { LegendItem } from '../LineChart';
import { ValueRow } from '../ValueRows';
import { getAxisLegend } from './RateChart';

const AXIS_COLUMN_WIDTH = 68;
const HEADING_GAP = 6;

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
  return (
    <DividedRows>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        {columnLabels.map((label, index) => (
          <AppText
            key={label}
            variant="caption"
            color="foregroundMuted"
            style={
              index === 0 ? styles.firstHeading : [styles.cell, styles.heading]
            }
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
              style={[styles.cell, styles.number]}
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
  axisCell: { width: AXIS_COLUMN_WIDTH },
  cell: { flex: 1, textAlign: 'right' },
  heading: { paddingLeft: HEADING_GAP },
  // Spans the axis column too, which leaves room for the longest label.
  firstHeading: {
    flexBasis: AXIS_COLUMN_WIDTH + HEADING_GAP,
    flexGrow: 1,
    textAlign: 'right',
  },
  number: { fontVariant: ['tabular-nums'] },
});
