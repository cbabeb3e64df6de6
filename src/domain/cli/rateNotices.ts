import { RATE_LIMIT } from '../rates/rateCurve';
import type { Rates } from '../rates/rates';
import { AXES, AXIS_LABELS } from '../rates/rateTypes';
import { getSetting, parseCliInteger, type CliSection } from './cliSection';
import { isBetaflightAtLeast, type VersionHeader } from './versionHeader';

const DEFAULT_THROTTLE_POINT = 50;
const THROTTLE_POINT_LABELS = {
  thr_mid: 'Throttle mid',
  thr_hover: 'Hover point',
};

/** Boards whose own code sets rates, which a diff then omits. */
const CUSTOM_RATES_TARGET_PATTERN =
  /^(?:ALIENWHOOP|BEEBRAIN_V2F|FF_PIKOBLX|MULTIFLITEPICO|NAZE)/i;

function listRateLimitNotices(section: CliSection): string[] {
  const limits = AXES.flatMap(axis => {
    const limit = parseCliInteger(getSetting(section, `${axis}_rate_limit`));
    return limit !== null && limit < RATE_LIMIT
      ? [`${AXIS_LABELS[axis].toLowerCase()} at ${limit} °/s`]
      : [];
  });
  return limits.length === 0
    ? []
    : [
        `A rate limit caps ${limits.join(', ')}. Quadbay doesn’t store it, so its curves ignore the cap.`,
      ];
}

function hasRateDynamics(section: CliSection): boolean {
  return [...section.settings.keys()].some(name =>
    /^rate_(?:center|end)_/.test(name),
  );
}

/** Points out where the profile may fly differently from the stored rates. */
export function listRateNotices(
  section: CliSection,
  header: VersionHeader | null,
  rates: Rates,
): string[] {
  const notices = listRateLimitNotices(section);
  if (header?.firmware === 'INAV') {
    notices.push(
      'INAV has no rate type. These are the Raceflight equivalent: the rates that draw the same curve.',
    );
  }
  if (
    rates.rateType === 'Quick' &&
    getSetting(section, 'quickrates_rc_expo')?.toUpperCase() === 'ON'
  ) {
    notices.push(
      'Quick’s RC expo mode is on, which softens the centre. Quadbay doesn’t store it, and draws the curve with it off.',
    );
  }
  if (header?.firmware === 'EmuFlight' && hasRateDynamics(section)) {
    notices.push(
      'EmuFlight’s rate dynamics can change the response while the stick moves. A curve can’t show that.',
    );
  }
  if (
    header === null &&
    AXES.some(axis => !section.settings.has(`${axis}_expo`))
  ) {
    notices.push(
      'Where the text gives no expo, it is read as 0, the default in every Betaflight version.',
    );
  }
  if (
    header !== null &&
    !section.isDump &&
    !isBetaflightAtLeast(header, [4, 3, 0]) &&
    CUSTOM_RATES_TARGET_PATTERN.test(header.target)
  ) {
    notices.push(
      'This board can have default rates of its own, which a diff leaves out. Import “dump all” to be sure.',
    );
  }
  if (!section.isComplete && isBetaflightAtLeast(header, [4, 0, 0])) {
    notices.push(
      'The text stops right after these rates, so it may be missing a rate limit.',
    );
  }
  return notices;
}

/** Points out settings that shape the throttle curve and have no field. */
export function listThrottleNotices(section: CliSection): string[] {
  return Object.entries(THROTTLE_POINT_LABELS).flatMap(([name, label]) => {
    const value = parseCliInteger(getSetting(section, name));
    return value === null || value === DEFAULT_THROTTLE_POINT
      ? []
      : [
          `${label} is ${(value / 100).toFixed(2)}, not the usual 0.50. It shapes the throttle curve too, and Quadbay doesn’t store it.`,
        ];
  });
}
