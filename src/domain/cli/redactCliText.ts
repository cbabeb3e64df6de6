import { unescapeMarkdown } from './unescapeMarkdown';

const SECRET_NAME_PATTERNS = [
  // Radio binding
  'expresslrs_uid',
  'frsky_(?:spi|d)_(?:tx_id|bind_hop_data)',
  'flysky_spi_(?:tx_id|rf_channels)',
  'spektrum_spi_mfg_id',
  'bind(?:ing)?[ _-]?phrase',
  // Device identity
  'mcu_id',
  'signature',
  // Person
  'pilot_name',
  'display_name',
  // Location
  'gps_lap_timer_gate_(?:lat|lon)',
  'frsky_default_(?:lat|long)(?:itude)?',
  'timezone_offset_minutes',
  'tz_offset',
  '(?:wp|waypoint|safehome|geozone)\\s+(?:[a-z]+\\s+)?\\d+',
  // Usage
  'stats_total_\\w+',
];
const SECRET_PATTERN = new RegExp(
  `\\b(?:${SECRET_NAME_PATTERNS.join('|')})\\b`,
  'i',
);

/** A craft name can be a handle or a phone number. */
const CRAFT_NAME_PATTERN =
  /\bcraft_name\b|\bset\s+name\b|^\W*name(?:\s*[:=]|\s+\S)/i;

/** The wrapped rest of a list of numbers, or the rest of a reply to `get`. */
const CONTINUATION_PATTERN =
  /^\s*(?:[\d,-][\d,\s-]*$|(?:default value|allowed \w+|(?:array|string) length):)/i;

/** Whether a line, or the name of a setting or command, concerns a secret. */
export function isSecret(text: string): boolean {
  return SECRET_PATTERN.test(text);
}

export interface RedactedCliText {
  text: string;
  removedLineCount: number;
}

/** Removes every line that holds a secret or personal value, and changes no other. */
export function redactCliText(text: string): RedactedCliText {
  const lines = text.match(/[^\r\n]*(?:\r\n?|\n)|[^\r\n]+/g) ?? [];
  const keptLines: string[] = [];
  let isRemoved = false;
  for (const line of lines) {
    const plainLine = unescapeMarkdown(line);
    isRemoved =
      isSecret(plainLine) ||
      CRAFT_NAME_PATTERN.test(plainLine) ||
      (isRemoved && CONTINUATION_PATTERN.test(plainLine));
    if (!isRemoved) {
      keptLines.push(line);
    }
  }
  return {
    text: keptLines.join(''),
    removedLineCount: lines.length - keptLines.length,
  };
}
