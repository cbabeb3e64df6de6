import { roundToDecimals } from '../formatting';
import {
  describeRange,
  isInRange,
  type NumberRange,
} from '../input/numberRange';
import {
  parseNumberInput,
  type NumberInputResult,
} from '../input/parseNumberInput';
import type { RateColumn } from './rateTypes';

/** Removes the floating-point error that scaling leaves, as in 0.29 × 100. */
function removeFloatError(value: number): number {
  return roundToDecimals(value, 8);
}

export function toCliInteger(value: number, column: RateColumn): number {
  return Math.round(removeFloatError(value / column.step));
}

export function fromCliInteger(cliInteger: number, column: RateColumn): number {
  return removeFloatError(cliInteger * column.step);
}

function toDisplayValue(value: number, column: RateColumn): number {
  return removeFloatError(value * column.displayScale);
}

export function formatRateValue(value: number, column: RateColumn): string {
  const displayValue = toDisplayValue(value, column);
  return column.hasFixedDecimal && Number.isInteger(displayValue)
    ? displayValue.toFixed(1)
    : String(displayValue);
}

/** The values that the app accepts, in display units. */
export function getDisplayRange(column: RateColumn): NumberRange {
  const { range } = column;
  return {
    ...range,
    min: toDisplayValue(range.min, column),
    max: toDisplayValue(range.max, column),
  };
}

/** The values that the firmware can hold, in display units. */
export function getFirmwareRange(column: RateColumn): NumberRange {
  const { min, max } = column.cliRange;
  return {
    min: toDisplayValue(fromCliInteger(min, column), column),
    max: toDisplayValue(fromCliInteger(max, column), column),
  };
}

/** Parses typed text in display units to a stored value. The value is required. */
export function parseRateInput(
  text: string,
  column: RateColumn,
): NumberInputResult {
  const { value, error } = parseNumberInput(text, getDisplayRange(column));
  if (value === undefined || value === null) {
    return { error: error ?? 'Enter a number' };
  }
  return { value: removeFloatError(value / column.displayScale) };
}

/** Returns a warning when the firmware cannot hold the stored value exactly. */
export function getFirmwareWarning(
  value: number,
  column: RateColumn,
): string | null {
  const cliInteger = toCliInteger(value, column);
  if (!isInRange(cliInteger, column.cliRange)) {
    return `Firmware holds ${describeRange(getFirmwareRange(column))}`;
  }
  const nearestValue = fromCliInteger(cliInteger, column);
  return nearestValue === value
    ? null
    : `Firmware rounds this to ${formatRateValue(nearestValue, column)}`;
}
