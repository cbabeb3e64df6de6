/** Shown in place of a value that is not recorded. */
export const EMPTY_VALUE = '—';

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Groups thousands with commas. Avoids Intl, which is slow on Hermes. */
export function formatNumber(value: number): string {
  return String(value).replace(/^\d{4,}/, digits =>
    digits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, characterCount: number): string {
  return Array.from(text).slice(0, characterCount).join('');
}

/** Shortens the text as far as needed for the result to fit in maxLength characters. */
export function appendSuffix(
  text: string,
  suffix: string,
  maxLength: number,
): string {
  return truncateText(text, maxLength - suffix.length).trimEnd() + suffix;
}
