import * as z from 'zod';
import { createId } from '../createId';
import {
  formatDate,
  formatTimestamp,
  getCurrentTimestamp,
  getToday,
  timestampSchema,
} from '../dates';
import { FC_FIRMWARES, MAX_NAME_LENGTH } from '../drone/drone';
import { formatFirmware } from '../drone/labels';
import { joinParts } from '../formatting';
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
export type PendingSnapshot = Omit<Snapshot, 'droneId'>;

export const snapshotLabelSchema = snapshotSchema.pick({ label: true });

export function getDefaultSnapshotLabel(): string {
  return `Tune of ${formatDate(getToday())}`;
}

export function createPendingSnapshot(
  label: string,
  text: string,
  { fcFirmware, fcVersion }: Pick<Snapshot, 'fcFirmware' | 'fcVersion'>,
): PendingSnapshot {
  return {
    id: createId(),
    label,
    createdAt: getCurrentTimestamp(),
    fcFirmware,
    fcVersion,
    text,
  };
}

export function formatSnapshotSource(snapshot: SnapshotSummary): string {
  const { createdAt, fcFirmware, fcVersion } = snapshot;
  return joinParts([
    formatTimestamp(createdAt),
    fcFirmware && formatFirmware(fcFirmware, fcVersion ?? ''),
  ]);
}
