import * as z from 'zod';
import { describeRange, isInRange } from '../input/numberRange';
import {
  AXES,
  RATE_COLUMN_KEYS,
  RATE_TYPE_DEFINITIONS,
  RATE_TYPES,
  THROTTLE_EXPO_COLUMN,
  type Axis,
  type AxisRates,
  type RateColumn,
  type RateColumnKey,
  type RateType,
} from './rateTypes';

export interface Rates extends Record<Axis, AxisRates> {
  rateType: RateType;
  throttleExpo: number;
}

/** One of the ten values of a rate profile. */
export interface RateValue {
  path: [Axis, RateColumnKey] | ['throttleExpo'];
  column: RateColumn;
  value: number;
}

export function listRateValues(rates: Rates): RateValue[] {
  const { columns } = RATE_TYPE_DEFINITIONS[rates.rateType];
  const axisValues = AXES.flatMap(axis =>
    RATE_COLUMN_KEYS.map((key): RateValue => ({
      path: [axis, key],
      column: columns[key],
      value: rates[axis][key],
    })),
  );
  return [
    ...axisValues,
    {
      path: ['throttleExpo'],
      column: THROTTLE_EXPO_COLUMN,
      value: rates.throttleExpo,
    },
  ];
}

export function mapAxes<Value>(
  getValue: (axis: Axis) => Value,
): Record<Axis, Value> {
  return {
    roll: getValue('roll'),
    pitch: getValue('pitch'),
    yaw: getValue('yaw'),
  };
}

export function mapRateColumns<Value>(
  getValue: (key: RateColumnKey) => Value,
): Record<RateColumnKey, Value> {
  return {
    rcRate: getValue('rcRate'),
    superRate: getValue('superRate'),
    expo: getValue('expo'),
  };
}

export function createDefaultRates(rateType: RateType): Rates {
  const { defaults } = RATE_TYPE_DEFINITIONS[rateType];
  return { rateType, ...mapAxes(() => ({ ...defaults })), throttleExpo: 0 };
}

/** Whether all three axes hold their type's defaults. Throttle expo is not considered. */
export function areDefaultRates(rates: Rates): boolean {
  const { defaults } = RATE_TYPE_DEFINITIONS[rates.rateType];
  return AXES.every(axis =>
    RATE_COLUMN_KEYS.every(key => rates[axis][key] === defaults[key]),
  );
}

const axisRatesSchema = z.object(mapRateColumns(() => z.number()));

export const ratesSchema: z.ZodType<Rates> = z
  .object({
    rateType: z.enum(RATE_TYPES),
    ...mapAxes(() => axisRatesSchema),
    throttleExpo: z.number().default(0),
  })
  .superRefine((rates, context) => {
    for (const { path, column, value } of listRateValues(rates)) {
      if (!isInRange(value, column.range)) {
        const message = `Must be ${describeRange(column.range)}`;
        context.addIssue({ code: 'custom', path, message });
      }
    }
  });
