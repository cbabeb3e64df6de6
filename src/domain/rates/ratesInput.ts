import * as z from 'zod';
import { formatUnambiguously } from '../input/parseNumberInput';
import { mapAxes, mapRateColumns, type Rates } from './rates';
import {
  RATE_TYPE_DEFINITIONS,
  RATE_TYPES,
  THROTTLE_EXPO_COLUMN,
  type RateColumn,
} from './rateTypes';
import { formatRateValue, parseRateInput } from './rateValues';

const axisInputSchema = z.object(mapRateColumns(() => z.string()));

const ratesTextSchema = z.object({
  rateType: z.enum(RATE_TYPES),
  ...mapAxes(() => axisInputSchema),
  throttleExpo: z.string(),
});

/** Rates as they are typed: text, in display units. */
export type RatesInput = z.output<typeof ratesTextSchema>;

export function toRatesInput(rates: Rates): RatesInput {
  const { columns } = RATE_TYPE_DEFINITIONS[rates.rateType];
  return {
    rateType: rates.rateType,
    ...mapAxes(axis =>
      mapRateColumns(key =>
        formatUnambiguously(formatRateValue(rates[axis][key], columns[key])),
      ),
    ),
    throttleExpo: formatRateValue(rates.throttleExpo, THROTTLE_EXPO_COLUMN),
  };
}

export const ratesInputSchema = ratesTextSchema.transform(
  (input, context): Rates => {
    function parseValue(
      text: string,
      column: RateColumn,
      path: string[],
    ): number {
      const { value, error } = parseRateInput(text, column);
      if (error !== undefined) {
        context.addIssue({ code: 'custom', path, message: error });
      }
      return value ?? 0;
    }
    const { columns } = RATE_TYPE_DEFINITIONS[input.rateType];
    return {
      rateType: input.rateType,
      ...mapAxes(axis =>
        mapRateColumns(key =>
          parseValue(input[axis][key], columns[key], [axis, key]),
        ),
      ),
      throttleExpo: parseValue(input.throttleExpo, THROTTLE_EXPO_COLUMN, [
        'throttleExpo',
      ]),
    };
  },
);

/** Returns null while any value is invalid. */
export function parseRatesInput(input: RatesInput): Rates | null {
  return ratesInputSchema.safeParse(input).data ?? null;
}
