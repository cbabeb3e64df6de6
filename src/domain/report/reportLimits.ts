// The whole document is one string in memory, and Android's converter has a
// fixed timeout of 30 seconds. So photos and entries share fixed budgets.

export const MAX_REPORT_DRONE_COUNT = 1000;

/** 50 square photos with an edge of 480 pixels. */
const PHOTO_PIXEL_BUDGET = 50 * 480 * 480;
/** Limits 50 photos to 2.8 MB, which keeps their PDF under 5 MB. */
const MAX_BYTES_PER_PIXEL = 0.24;
const MIN_PHOTO_EDGE = 240;
const MAX_PHOTO_EDGE = 1000;

const ENTRY_BUDGET = 2000;
const MIN_ENTRY_LIMIT = 10;

export interface PhotoLimits {
  /** In pixels. */
  maxLongEdge: number;
  maxByteCount: number;
}

/** Returns the limits for each of photoCount build sheet photos. */
export function calculatePhotoLimits(photoCount: number): PhotoLimits {
  const edge = Math.floor(Math.sqrt(PHOTO_PIXEL_BUDGET / photoCount));
  const maxLongEdge = Math.min(Math.max(edge, MIN_PHOTO_EDGE), MAX_PHOTO_EDGE);
  return { maxLongEdge, maxByteCount: maxLongEdge ** 2 * MAX_BYTES_PER_PIXEL };
}

/** Returns the maximum number of log entries for each of droneCount drones. */
export function calculateEntryLimit(droneCount: number): number {
  return Math.max(Math.floor(ENTRY_BUDGET / droneCount), MIN_ENTRY_LIMIT);
}
