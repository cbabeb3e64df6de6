import * as z from 'zod';
import { createId } from '../createId';
import {
  calendarDateSchema,
  getCurrentTimestamp,
  getToday,
  timestampSchema,
} from '../dates';
import { DRONE_STATUSES } from '../drone/drone';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type NumberRange,
} from '../input/numberRange';
import { idSchema, optionalTextSchema } from '../input/recordSchemas';

/** The kinds that a pilot adds. The app adds status changes itself. */
export const MANUAL_ENTRY_KINDS = [
  'flight',
  'crash',
  'repair',
  'partChange',
  'note',
] as const;
export const ENTRY_KINDS = [...MANUAL_ENTRY_KINDS, 'statusChange'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const FLIGHT_PACK_RANGE: NumberRange = {
  min: 1,
  max: 99,
  isInteger: true,
  unit: 'packs',
};
export const DURATION_SECONDS_RANGE: NumberRange = {
  min: 1,
  max: 24 * 60 * 60,
  isInteger: true,
};

export const logEntrySchema = z.object({
  id: idSchema,
  droneId: idSchema,
  kind: z.enum(ENTRY_KINDS),
  date: calendarDateSchema,
  /** Orders the entries of one day. */
  createdAt: timestampSchema,
  /** Packs flown. 0 unless kind is flight. */
  packCount: createNumberSchema({ ...FLIGHT_PACK_RANGE, min: 0 }).default(0),
  /** The total of all packs of a flight. */
  durationSeconds: createOptionalNumberSchema(DURATION_SECONDS_RANGE),
  /** The new status of a status change. */
  status: z.enum(DRONE_STATUSES).nullable().default(null),
  /** Whether a repair restarts the service interval. */
  resetsService: z.boolean().default(false),
  note: optionalTextSchema,
});

export type LogEntry = z.output<typeof logEntrySchema>;

/** An entry with the battery packs that it used. */
export interface TimelineEntry extends LogEntry {
  packIds: string[];
}

/** Creates an entry dated today. */
export function createEntry(
  droneId: string,
  kind: EntryKind,
  fields: Partial<TimelineEntry> = {},
): TimelineEntry {
  return {
    id: createId(),
    droneId,
    kind,
    date: getToday(),
    createdAt: getCurrentTimestamp(),
    packCount: kind === 'flight' ? 1 : 0,
    durationSeconds: null,
    status: null,
    resetsService: false,
    note: '',
    packIds: [],
    ...fields,
  };
}
