import { formatNumber } from '../formatting';
import {
  BYTES_PER_MEGABYTE,
  MAX_DATABASE_BYTES,
  MAX_DRONE_COUNT,
  MAX_PHOTO_BYTES,
} from '../limits';
import { InvalidBackupError } from './backupErrors';

/**
 * The bytes of a file outside its photo data. JSON repeats each field name and
 * escapes line breaks and quotes, so a full database needs up to twice its size.
 */
export const MAX_TEXT_BYTES = 2 * MAX_DATABASE_BYTES;

/** The format itself nests 5 levels. */
export const MAX_NESTING_DEPTH = 32;

const LIMITS = {
  droneCount: {
    max: MAX_DRONE_COUNT,
    description: `A backup can hold up to ${formatNumber(MAX_DRONE_COUNT)} drones, with one photo each.`,
  },
  photoByteCount: {
    max: MAX_PHOTO_BYTES,
    description: `A photo can take up to ${MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB.`,
  },
  textByteCount: {
    max: MAX_TEXT_BYTES,
    description: `A backup can hold up to ${MAX_TEXT_BYTES / BYTES_PER_MEGABYTE} MB of text, not counting photos.`,
  },
  nestingDepth: {
    max: MAX_NESTING_DEPTH,
    description: `Data in a backup can be nested up to ${MAX_NESTING_DEPTH} levels deep.`,
  },
};

export function assertWithinLimit(
  limitName: keyof typeof LIMITS,
  value: number,
): void {
  const { max, description } = LIMITS[limitName];
  if (value > max) {
    throw new InvalidBackupError(description);
  }
}
