import type { FcFirmware } from '../drone/drone';
import {
  isVersionAtLeast,
  parseFirmwareVersion,
  type FirmwareVersion,
} from './firmwareVersion';

export interface VersionHeader {
  firmware: FcFirmware;
  /** The name as printed, which tells forks apart. */
  firmwareName: string;
  target: string;
  /** The version as printed, with any suffix. */
  versionText: string;
  version: FirmwareVersion;
  /** YYYY-MM-DD. */
  buildDate: string | null;
}

const HEADER_PATTERN =
  /^[#\s]*([a-z][\w-]*)\s*\/\s*(\S+)\s+(?:\([^)]*\)\s+)?(\d+\.\d+\.\d\S*)(?:\s+([a-z]{3})\s+(\d{1,2})\s+(\d{4}))?/i;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const KNOWN_FIRMWARES: FcFirmware[] = ['Betaflight', 'EmuFlight', 'INAV'];

function formatBuildDate(month = '', day = '', year = ''): string | null {
  const monthNumber = MONTHS.indexOf(month.toLowerCase()) + 1;
  return monthNumber === 0
    ? null
    : `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** isUnterminated is true for a last line, which may end inside the version. */
export function parseVersionHeader(
  line: string,
  isUnterminated: boolean,
): VersionHeader | null {
  const match = HEADER_PATTERN.exec(line);
  if (!match) {
    return null;
  }
  const [, firmwareName = '', target = '', versionText = '', ...date] = match;
  const version = parseFirmwareVersion(versionText);
  const buildDate = formatBuildDate(...date);
  const firmware =
    KNOWN_FIRMWARES.find(
      name => name.toLowerCase() === firmwareName.toLowerCase(),
    ) ?? 'other';
  // Without a build date, an unknown name is an author's comment and not a fork.
  const isComment = firmware === 'other' && buildDate === null;
  const isVersionTruncated = isUnterminated && line.endsWith(versionText);
  return version === null || isComment || isVersionTruncated
    ? null
    : { firmware, firmwareName, target, versionText, version, buildDate };
}

export function isSameBuild(a: VersionHeader, b: VersionHeader): boolean {
  return (
    a.firmwareName === b.firmwareName &&
    a.versionText === b.versionText &&
    a.target === b.target
  );
}

export function isBetaflightAtLeast(
  header: VersionHeader | null,
  minimum: FirmwareVersion,
): boolean {
  return (
    header?.firmware === 'Betaflight' &&
    isVersionAtLeast(header.version, minimum)
  );
}

/** Before Betaflight 3.2, each PID profile has rate profiles of its own. */
export function hasNestedRateProfiles(header: VersionHeader | null): boolean {
  return (
    header?.firmware === 'Betaflight' && !isBetaflightAtLeast(header, [3, 2, 0])
  );
}
