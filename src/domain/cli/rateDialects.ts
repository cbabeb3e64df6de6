import { mapAxes } from '../rates/rates';
import type { Axis, RateColumnKey } from '../rates/rateTypes';
import { isBetaflightAtLeast, type VersionHeader } from './versionHeader';

/** How one range of firmware versions names its rate settings. */
export interface RateDialect {
  /** Null for a column that the firmware lacks, whose value is 0. */
  settingNames: Record<Axis, Record<RateColumnKey, string | null>>;
  /** CLI values by setting name. A name that is absent has no known default. */
  defaults: Map<string, string>;
}

export const AXIS_SETTING_NAMES = mapAxes(axis => ({
  rcRate: `${axis}_rc_rate`,
  superRate: `${axis}_srate`,
  expo: `${axis}_expo`,
}));

/** The day on which 4.3.0 development builds changed to Actual defaults. */
const ACTUAL_DEFAULTS_DATE = '2021-05-16';

function createDialect(
  settingNames: RateDialect['settingNames'],
  rateType: string | null,
  columnDefaults: Partial<Record<RateColumnKey, string>>,
): RateDialect {
  const defaults = new Map([['thr_expo', '0']]);
  if (rateType !== null) {
    defaults.set('rates_type', rateType);
  }
  for (const names of Object.values(settingNames)) {
    for (const [key, value] of Object.entries(columnDefaults)) {
      const name = names[key as RateColumnKey];
      if (name !== null) {
        defaults.set(name, value);
      }
    }
  }
  return { settingNames, defaults };
}

function createClassicDialect(
  settingNames: RateDialect['settingNames'],
): RateDialect {
  const columnDefaults = { rcRate: '100', superRate: '70', expo: '0' };
  return createDialect(settingNames, 'BETAFLIGHT', columnDefaults);
}

/** Up to Betaflight 3.2, roll and pitch share one RC rate and one expo. */
function createSharedAxisDialect(yawExpoName: string): RateDialect {
  return createClassicDialect(
    mapAxes(axis => ({
      rcRate: axis === 'yaw' ? 'rc_rate_yaw' : 'rc_rate',
      superRate: `${axis}_srate`,
      expo: axis === 'yaw' ? yawExpoName : 'rc_expo',
    })),
  );
}

const BETAFLIGHT_3_1_DIALECT = createSharedAxisDialect('rc_yaw_expo');
const BETAFLIGHT_3_2_DIALECT = createSharedAxisDialect('rc_expo_yaw');
const CLASSIC_DIALECT = createClassicDialect(AXIS_SETTING_NAMES);
const ACTUAL_DIALECT = createDialect(AXIS_SETTING_NAMES, 'ACTUAL', {
  rcRate: '7',
  superRate: '67',
  expo: '0',
});

/** Holds only the defaults that every Betaflight version shares. */
const HEADERLESS_DIALECT = createDialect(AXIS_SETTING_NAMES, null, {
  expo: '0',
});

/** INAV's curve is the Raceflight curve with an Acro+ of 0. */
const INAV_DIALECT: RateDialect = {
  settingNames: mapAxes(axis => ({
    rcRate: `${axis}_rate`,
    superRate: null,
    expo: axis === 'yaw' ? 'rc_yaw_expo' : 'rc_expo',
  })),
  defaults: new Map([
    ['rates_type', 'RACEFLIGHT'],
    ['roll_rate', '20'],
    ['pitch_rate', '20'],
    ['yaw_rate', '20'],
    ['rc_expo', '70'],
    ['rc_yaw_expo', '20'],
    ['thr_expo', '0'],
  ]),
};

function getBetaflightDialect(header: VersionHeader): RateDialect | null {
  if (isBetaflightAtLeast(header, [4, 3, 0])) {
    const { buildDate } = header;
    const isEarlyBuild =
      !isBetaflightAtLeast(header, [4, 3, 1]) &&
      buildDate !== null &&
      buildDate < ACTUAL_DEFAULTS_DATE;
    return isEarlyBuild ? CLASSIC_DIALECT : ACTUAL_DIALECT;
  }
  if (isBetaflightAtLeast(header, [3, 3, 0])) {
    return CLASSIC_DIALECT;
  }
  if (isBetaflightAtLeast(header, [3, 2, 0])) {
    return BETAFLIGHT_3_2_DIALECT;
  }
  return isBetaflightAtLeast(header, [3, 1, 0]) ? BETAFLIGHT_3_1_DIALECT : null;
}

/** Returns null for firmware whose rate settings may mean something else. */
export function getRateDialect(
  header: VersionHeader | null,
): RateDialect | null {
  if (header === null) {
    return HEADERLESS_DIALECT;
  }
  switch (header.firmwareName.toLowerCase()) {
    case 'betaflight':
      return getBetaflightDialect(header);
    case 'emuflight':
    case 'butterflight':
      return CLASSIC_DIALECT;
    case 'inav':
      return header.version[0] >= 2 ? INAV_DIALECT : null;
    default:
      return null;
  }
}
