import { mapAxes, mapRateColumns, type Rates } from '../rates/rates';
import {
  RATE_TYPE_DEFINITIONS,
  RATE_TYPES,
  THROTTLE_EXPO_COLUMN,
  type RateColumn,
} from '../rates/rateTypes';
import { fromCliInteger } from '../rates/rateValues';
import { parseCliInteger, type CliSection } from './cliSection';
import type { RateDialect } from './rateDialects';
import type { VersionHeader } from './versionHeader';

export type RatesResult =
  | { rates: Rates; missingReason: null }
  | { rates: null; missingReason: string };

const MAX_CLI_INTEGER = 255;
const TRUNCATED_REASON =
  'The text stops inside this rate profile, so its rates are unknown. Copy the output again, down to its last line.';

/** Every firmware but INAV prints `yaw_srate`, then these, after all other rate values. */
const TRAILING_SETTING_PATTERN =
  /^(?:yaw_srate$|tpa_|throttle_limit_|\w+_rate_limit$|rate_center_|rate_end_)/;

function listRateSettingNames(dialect: RateDialect): string[] {
  const names = Object.values(dialect.settingNames)
    .flatMap(axisNames => Object.values(axisNames))
    .filter(name => name !== null);
  return [...new Set(['rates_type', ...names, 'thr_expo'])];
}

/** Whether the text may end inside one of the named values. */
function hasTruncatedValue(section: CliSection, names: string[]): boolean {
  const name = section.unterminatedName;
  if (name === null || !names.includes(name)) {
    return false;
  }
  // No further digit can follow a 0, or make a value above the CLI's maximum.
  const value = parseCliInteger(section.settings.get(name));
  return value === null || (value > 0 && value * 10 <= MAX_CLI_INTEGER);
}

/** Whether the text gets past the last line that could change the rates. */
function hasAllRateLines(section: CliSection, header: VersionHeader): boolean {
  return (
    section.isComplete ||
    (header.firmware !== 'INAV' &&
      [...section.settings.keys()].some(name =>
        TRAILING_SETTING_PATTERN.test(name),
      ))
  );
}

function findMissingReason(
  section: CliSection,
  header: VersionHeader | null,
  dialect: RateDialect,
): string | null {
  const { settings } = section;
  const names = listRateSettingNames(dialect);
  if (
    hasTruncatedValue(section, names) ||
    (header !== null && !hasAllRateLines(section, header))
  ) {
    return TRUNCATED_REASON;
  }
  if (settings.get('ez_enabled')?.toUpperCase() === 'ON') {
    return 'EZ Tune is on in this profile. INAV works out the rates itself, so the ones in the text may not be the ones that fly.';
  }
  const unknownNames = names.filter(
    name => !settings.has(name) && !dialect.defaults.has(name),
  );
  if (unknownNames.length > 0) {
    return `The text leaves out ${unknownNames.join(', ')}, and has no version line to tell the defaults from. Paste the whole output of “diff all”.`;
  }
  const unreadableName = names.find(
    name =>
      name !== 'rates_type' &&
      settings.has(name) &&
      parseCliInteger(settings.get(name)) === null,
  );
  return unreadableName === undefined
    ? null
    : `The value of ${unreadableName} is not a whole number, so the rates are unknown.`;
}

/** Reads one profile's rates in stored units, without a range check. */
export function readRates(
  section: CliSection,
  header: VersionHeader | null,
  dialect: RateDialect,
): RatesResult {
  const missingReason = findMissingReason(section, header, dialect);
  if (missingReason !== null) {
    return { rates: null, missingReason };
  }
  const getValue = (name: string) =>
    section.settings.get(name) ?? dialect.defaults.get(name);
  const typeName = getValue('rates_type')?.toUpperCase();
  const rateType = RATE_TYPES.find(type => type.toUpperCase() === typeName);
  if (rateType === undefined) {
    return {
      rates: null,
      missingReason: 'This profile has a rate type that Quadbay doesn’t know.',
    };
  }
  const readColumn = (name: string | null, column: RateColumn) =>
    name === null ? 0 : fromCliInteger(Number(getValue(name)), column);
  const { columns } = RATE_TYPE_DEFINITIONS[rateType];
  const rates: Rates = {
    rateType,
    ...mapAxes(axis =>
      mapRateColumns(key =>
        readColumn(dialect.settingNames[axis][key], columns[key]),
      ),
    ),
    throttleExpo: readColumn('thr_expo', THROTTLE_EXPO_COLUMN),
  };
  return { rates, missingReason: null };
}
