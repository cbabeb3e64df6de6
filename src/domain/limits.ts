export const BYTES_PER_MEGABYTE = 1024 * 1024;

// Capacity limits. They apply both when data is created and when a backup is
// imported, so that every export can be imported.
export const MAX_DRONE_COUNT = 10_000;
export const MAX_PHOTO_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_DATABASE_BYTES = 48 * BYTES_PER_MEGABYTE;

// Input limits. They apply to typed text and never refuse a backup.
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;
