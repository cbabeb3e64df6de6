import type { FcFirmware } from '../drone/drone';
import { joinParts } from '../formatting';
import type { Rates } from '../rates/rates';
import {
  formatProfileTitle,
  parseCliDocument,
  type CliDocument,
} from './cliDocument';
import { getSetting, parseCliName, type CliSection } from './cliSection';
import { getRateDialect } from './rateDialects';
import { listRateNotices, listThrottleNotices } from './rateNotices';
import { readPowerSettings, type PowerSettings } from './readPowerSettings';
import { readRates } from './readRates';
import type { VersionHeader } from './versionHeader';

/** What one rate profile gives. */
export interface CliRates {
  /** In stored units, before any range check. */
  rates: Rates | null;
  /** Why rates is null. */
  missingReason: string | null;
  notices: string[];
  /** Null when the text neither gives the value nor implies its default. */
  throttleExpo: number | null;
  throttleNotices: string[];
}

export interface CliRateProfile extends CliRates {
  /** Zero-based, for INAV too. */
  index: number;
  label: string;
}

export interface CliOutput extends PowerSettings {
  /** Whether the text has a version header or any setting. */
  isCliOutput: boolean;
  fcFirmware: FcFirmware | null;
  /** The name in the header, which identifies a fork. */
  firmwareName: string | null;
  fcVersion: string | null;
  fcTarget: string | null;
  craftName: string | null;
  /** Whether earlier output of another firmware build was ignored. */
  hasOtherBuild: boolean;
  /** The rates of activeRates. */
  rates: Rates | null;
  /** The active profile, or the rate lines of a text without profiles. */
  activeRates: CliRates;
  rateProfiles: CliRateProfile[];
  activeRateProfileIndex: number | null;
}

/** Every setting that an import reads starts with one of these. */
const READ_SETTING_PREFIXES =
  'roll_|pitch_|yaw_|rc_|rate|quickrates_|thr|tpa_|ez_|bat|force_battery|motor_kv|name|craft_name';
const UNREAD_COMMANDS =
  'resource|timer|dma|feature|beeper|serial|aux|adjrange|led|color|mode_color|servo|vtx|vtxtable|osd_layout|wp|logic';
/** Most lines of a dump. Skipping them keeps an import fast without a JIT. */
const UNREAD_LINE_PATTERN = new RegExp(
  `^(?:set (?!${READ_SETTING_PREFIXES})\\w+ =|(?:${UNREAD_COMMANDS}) )`,
  'i',
);

/** Setting names join words with underscores, unlike the "set x = 1" of prose. */
const ANY_SETTING_PATTERN = /^[^\S\r\n]*set +[a-z\d]+_\w+ *= *[\w-]/im;

const UNSUPPORTED_FIRMWARE_REASON =
  'Rates can’t be read from this firmware, because its rate settings may mean something else. Quadbay reads Betaflight from 3.1, EmuFlight and INAV.';

function createMissingRates(missingReason: string): CliRates {
  return {
    rates: null,
    missingReason,
    notices: [],
    throttleExpo: null,
    throttleNotices: [],
  };
}

function readCliRates(
  section: CliSection,
  header: VersionHeader | null,
): CliRates {
  const dialect = getRateDialect(header);
  if (dialect === null) {
    return createMissingRates(UNSUPPORTED_FIRMWARE_REASON);
  }
  const { rates, missingReason } = readRates(section, header, dialect);
  if (rates === null) {
    return createMissingRates(missingReason);
  }
  const hasThrottleExpo = header !== null || section.settings.has('thr_expo');
  return {
    rates,
    missingReason: null,
    notices: listRateNotices(section, header, rates),
    throttleExpo: hasThrottleExpo ? rates.throttleExpo : null,
    throttleNotices: listThrottleNotices(section),
  };
}

/** Gives the rates when no numbered profile is known to be active. */
function readFallbackRates(
  { header, unnumberedRates }: CliDocument,
  rateProfiles: CliRateProfile[],
): CliRates {
  if (getRateDialect(header) === null) {
    return createMissingRates(UNSUPPORTED_FIRMWARE_REASON);
  }
  if (rateProfiles.length > 0) {
    return createMissingRates(
      'The text doesn’t say which rate profile is active. Choose the one you fly.',
    );
  }
  if (unnumberedRates.settings.size > 0) {
    return readCliRates(unnumberedRates, header);
  }
  return createMissingRates(
    'The text stops before any rate profile, so the rates are unknown. Copy the output of “diff all” down to its last line.',
  );
}

/** Reads the output of `diff` or `dump`. Whatever is unknown is null. */
export function parseCliOutput(text: string): CliOutput {
  const document = parseCliDocument(text, UNREAD_LINE_PATTERN);
  const { header } = document;
  const kind = header?.firmware === 'INAV' ? 'pid' : 'rate';
  const { sections, activeIndex } = document.profiles[kind];
  const rateProfiles = [...sections]
    .sort(([indexA], [indexB]) => indexA - indexB)
    .map(([index, section]): CliRateProfile => ({
      index,
      label: joinParts([
        formatProfileTitle(header, kind, index),
        parseCliName(getSetting(section, 'rateprofile_name')),
      ]),
      ...readCliRates(section, header),
    }));
  const activeProfile = rateProfiles.find(({ index }) => index === activeIndex);
  const activeRates =
    activeProfile ?? readFallbackRates(document, rateProfiles);
  return {
    isCliOutput: header !== null || ANY_SETTING_PATTERN.test(text),
    fcFirmware: header?.firmware ?? null,
    firmwareName: header?.firmwareName ?? null,
    fcVersion: header?.versionText ?? null,
    fcTarget: document.boardName ?? header?.target ?? null,
    craftName: document.craftName,
    hasOtherBuild: document.hasOtherBuild,
    rates: activeRates.rates,
    activeRates,
    rateProfiles,
    activeRateProfileIndex: activeProfile?.index ?? null,
    ...readPowerSettings(document),
  };
}
