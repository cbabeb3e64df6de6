import { RATE_LIMIT } from '../rates/rateCurve';
import { AXES } from '../rates/rateTypes';
import type { FirmwareVersion } from './firmwareVersion';
import { getRateDialect } from './rateDialects';
import { isBetaflightAtLeast, type VersionHeader } from './versionHeader';

const PID_TERMS = ['p', 'i', 'd', 'f'];

/** Betaflight's P/I/D/F for roll, pitch and yaw, from each version on. Newest first. */
const PID_DEFAULTS: [FirmwareVersion, string, string, string][] = [
  [[2025, 12, 0], '45/80/30/120', '47/84/34/125', '45/80/0/120'],
  // Development builds named 4.6 can have either D, so only P and I are known.
  [[4, 6, 0], '45/80', '47/84', '45/80'],
  [[4, 3, 0], '45/80/40/120', '47/84/46/125', '45/80/0/120'],
  [[4, 2, 0], '42/85/35/90', '46/90/38/95', '45/90/0/90'],
  [[4, 1, 0], '42/85/35/90', '46/90/38/95', '30/90/0/90'],
  [[4, 0, 0], '42/60/35/70', '46/70/38/75', '35/100/0/0'],
  [[3, 5, 0], '46/45/25/60', '50/50/27/60', '65/45/0/60'],
  [[3, 4, 0], '46/45/25', '50/50/27', '65/45/0'],
  [[3, 2, 0], '40/40/30', '58/50/35', '70/45/20'],
  [[3, 1, 0], '44/40/30', '58/50/35', '70/45/20'],
];

/** The defaults that Quadbay knows for a firmware version: rates and PID gains. */
export function getKnownDefaults(
  header: VersionHeader | null,
): Map<string, string> {
  const defaults = new Map(getRateDialect(header)?.defaults);
  defaults.set('thr_mid', '50');
  defaults.set('quickrates_rc_expo', 'OFF');
  const [, ...axisGains] =
    PID_DEFAULTS.find(([version]) => isBetaflightAtLeast(header, version)) ??
    [];
  AXES.forEach((axis, axisIndex) => {
    defaults.set(`${axis}_rate_limit`, String(RATE_LIMIT));
    axisGains[axisIndex]?.split('/').forEach((gain, termIndex) => {
      defaults.set(`${PID_TERMS[termIndex]}_${axis}`, gain);
    });
  });
  return defaults;
}
