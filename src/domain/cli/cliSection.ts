export const PROFILE_KINDS = ['pid', 'rate', 'battery', 'mixer'] as const;
/** INAV's control profile, which holds PIDs and rates, is of kind `pid`. */
export type ProfileKind = (typeof PROFILE_KINDS)[number];

/** A nested rate profile's number is PID profile × this count + rate profile. */
export const NESTED_RATE_PROFILE_COUNT = 3;

/** The global configuration, or one profile. */
export interface CliSection {
  /** Values of `set` lines, by lower-case name. */
  settings: Map<string, string>;
  /** Lines other than `set`, such as `feature GPS`. */
  commands: string[];
  /** Whether the text holds the section from its start to its end. */
  isComplete: boolean;
  /** Whether the section also lists the values that equal their default. */
  isDump: boolean;
  /** The setting on the text's unterminated last line. Its value may be truncated. */
  unterminatedName: string | null;
}

export function createSection(): CliSection {
  return {
    settings: new Map(),
    commands: [],
    isComplete: false,
    isDump: false,
    unterminatedName: null,
  };
}

/** Returns undefined for a setting that is omitted or may be truncated. */
export function getSetting(
  section: CliSection | undefined,
  name: string,
): string | undefined {
  return section?.unterminatedName === name
    ? undefined
    : section?.settings.get(name);
}

export function parseCliInteger(value: string | undefined): number | null {
  return value !== undefined && /^\d{1,9}$/.test(value) ? Number(value) : null;
}

/** The firmware prints an unset name as a dash or as nothing. */
export function parseCliName(value: string | undefined): string | null {
  return value === undefined || value === '' || value === '-' ? null : value;
}

export function mapProfileKinds<Value>(
  getValue: (kind: ProfileKind) => Value,
): Record<ProfileKind, Value> {
  return {
    pid: getValue('pid'),
    rate: getValue('rate'),
    battery: getValue('battery'),
    mixer: getValue('mixer'),
  };
}
