import * as z from 'zod';
import { timestampSchema } from '../dates';
import { FC_FIRMWARES, MAX_NAME_LENGTH } from '../drone/drone';
import { createNameSchema } from '../input/inputSchemas';
import { idSchema } from '../input/recordSchemas';

/** A flight controller's CLI output, kept whole. */
export const snapshotSchema = z.object({
  id: idSchema,
  droneId: idSchema,
  label: createNameSchema(MAX_NAME_LENGTH, 'Give this snapshot a label'),
  createdAt: timestampSchema,
  fcFirmware: z.enum(FC_FIRMWARES).nullable().default(null),
  fcVersion: z.string().nullable().default(null),
  /** May hold binding secrets, device ids and locations. */
  text: z.string(),
});

export type Snapshot = z.output<typeof snapshotSchema>;
export type SnapshotSummary = Omit<Snapshot, 'text'>;

/** A snapshot that waits in the form until its drone is saved. */
export const pendingSnapshotSchema = snapshotSchema.omit({ droneId: true });
export type PendingSnapshot = z.output<typeof pendingSnapshotSchema>;
