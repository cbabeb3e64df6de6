import * as z from 'zod';
import { formatNumber } from '../formatting';

/** The rule of one numeric field, shared by the forms and the backup import. */
export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
  /** The displayed unit. It may also follow a typed number. */
  unit?: string;
  /** Other spellings of the unit that may follow a typed number. */
  unitAliases?: string[];
}

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function formatQuantity(value: number, { unit }: NumberRange): string {
  // Cell counts are written without a space: 6S.
  const separator = unit === undefined || unit === 'S' ? '' : ' ';
  return `${formatNumber(value)}${separator}${unit ?? ''}`;
}

export function describeRange(range: NumberRange): string {
  return `${formatNumber(range.min)} to ${formatQuantity(range.max, range)}`;
}

export function createNumberSchema(range: NumberRange): z.ZodNumber {
  const message = `Must be ${describeRange(range)}`;
  const schema = z.number().min(range.min, message).max(range.max, message);
  return range.isInteger ? schema.int('Must be a whole number') : schema;
}

/** A missing value becomes null. */
export function createOptionalNumberSchema(
  range: NumberRange,
): z.ZodDefault<z.ZodNullable<z.ZodNumber>> {
  return createNumberSchema(range).nullable().default(null);
}
