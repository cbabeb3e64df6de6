import * as z from 'zod';
import {
  batteryPackSchema,
  packUseSchema,
  resistanceReadingSchema,
} from '../battery/batteryPack';
import { droneSchema } from '../drone/drone';
import { FIELD_LABELS } from '../drone/labels';
import { idSchema } from '../input/recordSchemas';
import { logEntrySchema } from '../logbook/logEntry';
import { snapshotSchema } from '../snapshot/snapshot';
import type { BackupPhoto, FleetRecords } from './backupFormat';
import {
  BATTERY_PACK_ENUMS,
  DRONE_ENUMS,
  LOG_ENTRY_ENUMS,
  SNAPSHOT_ENUMS,
  type EnumFields,
} from './enumFields';

/** How the items of one array of a backup file are validated and named in messages. */
export interface RecordKind<Item> {
  singular: string;
  plural: string;
  schema: z.ZodType<Item>;
  /** Returns the value that must be unique within the array. */
  getKey(item: Item): string;
  enums?: EnumFields;
  /** The field by which the pilot knows an item. */
  titleField?: string;
  fieldLabels?: Record<string, string>;
}

export type BackupArrays = FleetRecords & { photos: BackupPhoto[] };

function getId({ id }: { id: string }): string {
  return id;
}

export const RECORD_KINDS: {
  [Name in keyof BackupArrays]: RecordKind<BackupArrays[Name][number]>;
} = {
  drones: {
    singular: 'drone',
    plural: 'drones',
    // photoUri is a path on the exporting device, so its value is ignored.
    schema: droneSchema
      .omit({ photoUri: true })
      .transform(drone => ({ ...drone, photoUri: null })),
    getKey: getId,
    enums: DRONE_ENUMS,
    titleField: 'name',
    fieldLabels: FIELD_LABELS,
  },
  snapshots: {
    singular: 'snapshot',
    plural: 'snapshots',
    schema: snapshotSchema,
    getKey: getId,
    enums: SNAPSHOT_ENUMS,
    titleField: 'label',
  },
  logEntries: {
    singular: 'logbook entry',
    plural: 'logbook entries',
    schema: logEntrySchema,
    getKey: getId,
    enums: LOG_ENTRY_ENUMS,
    titleField: 'date',
  },
  batteryPacks: {
    singular: 'pack',
    plural: 'packs',
    schema: batteryPackSchema,
    getKey: getId,
    enums: BATTERY_PACK_ENUMS,
    titleField: 'label',
  },
  packUses: {
    singular: 'pack cycle',
    plural: 'pack cycles',
    schema: packUseSchema,
    getKey: ({ packId, entryId }) => JSON.stringify([packId, entryId]),
  },
  resistanceReadings: {
    singular: 'resistance reading',
    plural: 'resistance readings',
    schema: resistanceReadingSchema,
    getKey: getId,
    titleField: 'date',
  },
  photos: {
    singular: 'photo',
    plural: 'photos',
    schema: z.object({ id: idSchema, base64: z.string() }),
    getKey: getId,
  },
};
