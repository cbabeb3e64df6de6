import * as z from 'zod';
import { countCharacters, formatNumber } from '../formatting';
import type { NumberRange } from './numberRange';
import { parseNumberInput, type NumberInputResult } from './parseNumberInput';
import { removeNullCharacters } from './removeNullCharacters';

// Schemas that turn the text of a form field into its stored value. A field
// whose text is untouched keeps its stored value, even past an input limit.

export function formatNumberInput(value: number | null): string {
  return value === null ? '' : String(value);
}

export function createParsedInputSchema(
  parseText: (text: string) => NumberInputResult,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const { value, error } = parseText(text);
    if (error !== undefined) {
      context.addIssue(error);
      return z.NEVER;
    }
    return value;
  });
}

export function createNumberInputSchema(
  range: NumberRange,
  storedValue: number | null = null,
): z.ZodType<number | null, string> {
  return createParsedInputSchema(text =>
    text === formatNumberInput(storedValue)
      ? { value: storedValue }
      : parseNumberInput(text, range),
  );
}

export function createRequiredNumberInputSchema(
  range: NumberRange,
): z.ZodType<number, string> {
  return createNumberInputSchema(range).pipe(z.number('Enter a number'));
}

export function createTextInputSchema(
  maxLength: number,
  storedText: string = '',
): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(removeNullCharacters)
    .refine(
      text => text === storedText || countCharacters(text.trim()) <= maxLength,
      `Use at most ${formatNumber(maxLength)} characters`,
    )
    .transform(text => (text === storedText ? text : text.trim()));
}

/** A required, trimmed name or label. */
export function createNameSchema(
  maxLength: number,
  missingMessage: string,
): z.ZodString {
  return z
    .string(missingMessage)
    .overwrite(removeNullCharacters)
    .trim()
    .min(1, missingMessage)
    .refine(
      name => countCharacters(name) <= maxLength,
      `Use at most ${maxLength} characters`,
    );
}
