import { calculateFullStickRate } from './rateCurve';
import type { Rates } from './rates';
import {
  AXES,
  AXIS_LABELS,
  RATE_COLUMN_KEYS,
  RATE_TYPE_DEFINITIONS,
  type Axis,
} from './rateTypes';
import { formatRateValue } from './rateValues';

/** SVG dash arrays that tell the curves apart without colour. */
export const AXIS_DASH_ARRAYS: Record<Axis, number[]> = {
  roll: [],
  pitch: [7, 5],
  yaw: [1, 5],
};

export const FULL_STICK_LABEL = 'Full stick °/s';

export interface RateTable {
  /** The type's three column labels, then the full-stick speed. */
  columnLabels: string[];
  rows: { axis: Axis; label: string; cells: string[] }[];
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
        ...RATE_COLUMN_KEYS.map(key =>
          formatRateValue(rates[axis][key], columns[key]),
        ),
        String(calculateFullStickRate(rates.rateType, rates[axis])),
      ],
    })),
  };
}
