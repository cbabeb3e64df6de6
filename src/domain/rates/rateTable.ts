import { calculateFullStickRate } from './rateCurve';
import { areDefaultRates, type Rates } from './rates';
import {
  AXES,
  AXIS_LABELS,
  RATE_COLUMN_KEYS,
  RATE_TYPE_DEFINITIONS,
  type Axis,
  type AxisRates,
  type RateType,
} from './rateTypes';
import { formatRateValue } from './rateValues';

/** SVG dash arrays that tell the curves apart without colour. */
export const AXIS_DASH_ARRAYS: Record<Axis, number[]> = {
  roll: [],
  pitch: [7, 5],
  yaw: [1, 5],
};

const FULL_STICK_LABEL = 'Full stick °/s';

export interface RateTable {
  /** The type's three column labels, then the full-stick speed. */
  columnLabels: string[];
  rows: { axis: Axis; label: string; cells: string[] }[];
}

function formatAxisValues(rateType: RateType, axisRates: AxisRates): string[] {
  const { columns } = RATE_TYPE_DEFINITIONS[rateType];
  return RATE_COLUMN_KEYS.map(key =>
    formatRateValue(axisRates[key], columns[key]),
  );
}

/** Such as "160 / 850 / 0.54". */
export function describeAxisRates(
  rateType: RateType,
  axisRates: AxisRates,
): string {
  return formatAxisValues(rateType, axisRates).join(' / ');
}

/** Such as "Actual · 850 / 760 / 600 °/s", with the full-stick speed of each axis. */
export function describeRates(rates: Rates): string {
  const speeds = AXES.map(axis =>
    calculateFullStickRate(rates.rateType, rates[axis]),
  );
  const values = areDefaultRates(rates)
    ? 'Default'
    : `${speeds.join(' / ')} °/s`;
  return `${rates.rateType} · ${values}`;
}

/** The text of the rates table, for the screens and the report. */
export function buildRateTable(rates: Rates): RateTable {
  const { columns } = RATE_TYPE_DEFINITIONS[rates.rateType];
  return {
    columnLabels: [
      ...RATE_COLUMN_KEYS.map(key => columns[key].label),
      FULL_STICK_LABEL,
    ],
    rows: AXES.map(axis => ({
      axis,
      label: AXIS_LABELS[axis],
      cells: [
        ...formatAxisValues(rates.rateType, rates[axis]),
        String(calculateFullStickRate(rates.rateType, rates[axis])),
      ],
    })),
  };
}
