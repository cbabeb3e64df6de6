import * as z from 'zod';
import { timestampSchema } from '../dates';
import { DRONE_CLASSES, DRONE_STATUSES } from '../drone/drone';
import { WEIGHT_UNITS } from '../drone/weight';
import { SORT_KEYS } from '../fleet/sortDrones';

const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const optionalTimestampSchema = timestampSchema.nullable().catch(null);

/** Each unreadable preference falls back to its own default. */
export const preferencesSchema = z.object({
  sortKey: z.enum(SORT_KEYS).catch('updatedAt'),
  sortDir: z.enum(['asc', 'desc']).catch('desc'),
  statusFilter: z.array(z.enum(DRONE_STATUSES)).catch([]),
  classFilter: z.array(z.enum(DRONE_CLASSES)).catch([]),
  groupByStatus: z.boolean().catch(false),
  weightUnit: z.enum(WEIGHT_UNITS).catch('g'),
  theme: z.enum(THEME_CHOICES).catch('system'),
  lastBackupAt: optionalTimestampSchema,
  /** The first change since the last saved backup. */
  firstUnsavedChangeAt: optionalTimestampSchema,
  backupReminderDismissedAt: optionalTimestampSchema,
});

export type Preferences = z.output<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
