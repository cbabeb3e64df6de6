import { describeRange, isInRange, type NumberRange } from './numberRange';

export type NumberInputResult =
  | { value: number | null; error?: undefined }
  | { value?: undefined; error: string };

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the grouped digits, their separator, the decimal mark and the fraction. */
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([.,'\s])\d{3}(?:\2\d{3})*)(?:([.,])(\d+))?$/;

function removeUnit(text: string, range: NumberRange): string {
  const unit = [range.unit, ...(range.unitAliases ?? [])].find(
    candidate =>
      candidate && text.toLowerCase().endsWith(candidate.toLowerCase()),
  );
  return unit ? text.slice(0, -unit.length).trimEnd() : text;
}

function parseDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

function parseGrouped(text: string): number | null {
  const [, digits, separator, decimalMark, fraction = '0'] =
    GROUPED_PATTERN.exec(text) ?? [];
  if (digits === undefined || separator === decimalMark) {
    return null;
  }
  return Number(`${digits.replace(/\D/g, '')}.${fraction}`);
}

/** Adds a trailing zero where three decimals could be read as a thousands group. */
export function formatUnambiguously(numberText: string): string {
  return parseGrouped(numberText) === null ? numberText : `${numberText}0`;
}

/**
 * Parses a typed number. Accepts a decimal comma or point, thousands
 * separators and the range's unit. Empty text is null.
 */
export function parseNumberInput(
  input: string,
  range: NumberRange,
): NumberInputResult {
  const trimmedInput = input.trim();
  if (trimmedInput === '') {
    return { value: null };
  }
  const text = removeUnit(trimmedInput, range);
  const grouped = parseGrouped(text);
  const decimal =
    range.isInteger && grouped !== null ? null : parseDecimal(text);
  const candidates = [grouped, decimal].filter(value => value !== null);
  if (candidates.length === 0) {
    return { error: 'Enter a number' };
  }
  const [value, alternative] = candidates.filter(candidate =>
    isInRange(candidate, range),
  );
  if (value === undefined) {
    return { error: `Enter ${describeRange(range)}` };
  }
  if (alternative !== undefined) {
    return {
      error: `Do you mean ${value} or ${formatUnambiguously(String(alternative))}?`,
    };
  }
  if (range.isInteger && !Number.isInteger(value)) {
    return { error: 'Enter a whole number' };
  }
  return { value };
}
