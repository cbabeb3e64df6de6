import type { FcFirmware, Software } from '../drone/drone';
import { describeRange, isInRange } from '../input/numberRange';
import {
  areDefaultRates,
  listRateValues,
  type Rates,
  type RateValue,
} from '../rates/rates';
import { RATE_COLUMN_KEYS, type RateType } from '../rates/rateTypes';
import {
  formatRateValue,
  fromCliInteger,
  getFirmwareRange,
  toCliInteger,
} from '../rates/rateValues';
import {
  isVersionAtLeast,
  parseFirmwareVersion,
  type FirmwareVersion,
} from './firmwareVersion';
import { formatRateValueName, getRateSettingName } from './rateValueNames';

type Firmware = Pick<Software, 'fcFirmware' | 'fcVersion'>;

export type RateCommands =
  { lines: string[]; notices: string[] } | { problems: string[] };

/** The first version that has `rates_type`, the per-axis settings and the type. */
const FIRST_VERSIONS: Partial<
  Record<FcFirmware, Partial<Record<RateType, FirmwareVersion>>>
> = {
  Betaflight: {
    Betaflight: [3, 3, 0],
    Raceflight: [3, 3, 0],
    KISS: [4, 1, 0],
    Actual: [4, 2, 0],
    Quick: [4, 2, 0],
  },
  EmuFlight: {
    Betaflight: [0, 1, 0],
    Raceflight: [0, 1, 0],
    KISS: [0, 3, 6],
    Actual: [0, 3, 6],
  },
};
const FIRST_QUICK_RC_EXPO_VERSION: FirmwareVersion = [4, 3, 0];

function readVersion({ fcVersion }: Firmware): FirmwareVersion | null {
  const version = parseFirmwareVersion(fcVersion);
  // Betaflight goes from 4 to 2025. A number between, such as 10.10, is the
  // configurator's version.
  return version !== null && version[0] > 4 && version[0] < 2025
    ? null
    : version;
}

/**
 * Says why the rates cannot be copied, or returns null when they can. The
 * version must be known: firmware that rejects the type still takes the
 * integers, and flies them as another type.
 */
export function getRateCommandsUnavailableReason(
  software: Firmware,
  rates: Rates,
): string | null {
  const { fcFirmware, fcVersion } = software;
  const firstVersions = FIRST_VERSIONS[fcFirmware];
  if (firstVersions === undefined) {
    return 'Rates can be copied for Betaflight and EmuFlight only.';
  }
  if (areDefaultRates(rates)) {
    return 'These rates are still the defaults. Copying them could overwrite a real tune.';
  }
  const version = readVersion(software);
  if (version === null) {
    return `Enter this drone’s ${fcFirmware} version first. The lines that are safe to paste depend on it.`;
  }
  const firstVersion = firstVersions[rates.rateType];
  return firstVersion !== undefined && isVersionAtLeast(version, firstVersion)
    ? null
    : `${fcFirmware} ${fcVersion} lacks the settings for these ${rates.rateType} rates.`;
}

/** Orders the values by column and then by axis, with throttle expo last. */
function listOrderedValues(rates: Rates): RateValue[] {
  const rateValues = listRateValues(rates);
  return [...RATE_COLUMN_KEYS, 'throttleExpo'].flatMap(key =>
    rateValues.filter(({ path }) => path[path.length - 1] === key),
  );
}

function listRangeProblems(rateValue: RateValue): string[] {
  const { value, column } = rateValue;
  const range = describeRange(getFirmwareRange(column));
  return isInRange(toCliInteger(value, column), column.cliRange)
    ? []
    : [
        `${formatRateValueName(rateValue)} is ${formatRateValue(value, column)}, but the firmware holds ${range}.`,
      ];
}

function listRoundingNotices(rateValue: RateValue): string[] {
  const { value, column } = rateValue;
  const roundedValue = fromCliInteger(toCliInteger(value, column), column);
  const text = formatRateValue(value, column);
  const roundedText = formatRateValue(roundedValue, column);
  return text === roundedText
    ? []
    : [
        `${formatRateValueName(rateValue)} is rounded from ${text} to ${roundedText}.`,
      ];
}

/** Builds the lines that set the active rate profile and save it. */
export function buildRateCommands(
  software: Firmware,
  rates: Rates,
): RateCommands {
  const unavailableReason = getRateCommandsUnavailableReason(software, rates);
  if (unavailableReason !== null) {
    return { problems: [unavailableReason] };
  }
  const rateValues = listOrderedValues(rates);
  const problems = rateValues.flatMap(listRangeProblems);
  if (problems.length > 0) {
    return { problems };
  }
  const version = readVersion(software);
  const hasRcExpoMode =
    rates.rateType === 'Quick' &&
    version !== null &&
    isVersionAtLeast(version, FIRST_QUICK_RC_EXPO_VERSION);
  return {
    lines: [
      `set rates_type = ${rates.rateType.toUpperCase()}`,
      ...rateValues.map(
        rateValue =>
          `set ${getRateSettingName(rateValue)} = ${toCliInteger(rateValue.value, rateValue.column)}`,
      ),
      ...(hasRcExpoMode ? ['set quickrates_rc_expo = OFF'] : []),
      'save',
    ],
    notices: rateValues.flatMap(listRoundingNotices),
  };
}
