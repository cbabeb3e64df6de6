import * as z from 'zod';
import { calendarDateSchema, timestampSchema } from '../dates';
import {
  CHEMISTRIES,
  CONNECTORS,
  DRONE_RANGES,
  MAX_NAME_LENGTH,
} from '../drone/drone';
import { createNameSchema } from '../input/inputSchemas';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type NumberRange,
} from '../input/numberRange';
import { idSchema, optionalTextSchema } from '../input/recordSchemas';

export const CHARGE_STATES = ['charged', 'used', 'storage'] as const;
export type ChargeState = (typeof CHARGE_STATES)[number];

export const CYCLE_COUNT_RANGE: NumberRange = {
  min: 0,
  max: 9999,
  isInteger: true,
  unit: 'cycles',
};
export const RESISTANCE_RANGE: NumberRange = {
  min: 0.1,
  max: 999,
  unit: 'mΩ',
  unitAliases: ['mohm'],
};

export const batteryPackSchema = z.object({
  id: idSchema,
  label: createNameSchema(MAX_NAME_LENGTH, 'Give this pack a label'),
  cells: createNumberSchema(DRONE_RANGES.cells),
  chemistry: z.enum(CHEMISTRIES).default('LiPo'),
  capacityMah: createOptionalNumberSchema(DRONE_RANGES.capacityMah),
  connector: z.enum(CONNECTORS).default('other'),
  purchaseDate: calendarDateSchema.nullable().default(null),
  startingCycleCount: createNumberSchema(CYCLE_COUNT_RANGE).default(0),
  notes: optionalTextSchema,
  isRetired: z.boolean().default(false),
  chargeState: z.enum(CHARGE_STATES).default('storage'),
  chargeStateChangedAt: timestampSchema,
  createdAt: timestampSchema,
});

export type BatteryPack = z.output<typeof batteryPackSchema>;

export interface PackWithCycles extends BatteryPack {
  /** startingCycleCount plus the recorded uses. */
  cycleCount: number;
}

/**
 * One cycle of one pack. It outlives its log entry when the entry's drone is
 * deleted, so that the pack's cycle count never falls.
 */
export const packUseSchema = z.object({ packId: idSchema, entryId: idSchema });
export type PackUse = z.output<typeof packUseSchema>;

export const resistanceReadingSchema = z.object({
  id: idSchema,
  packId: idSchema,
  date: calendarDateSchema,
  createdAt: timestampSchema,
  cellMilliohms: z
    .array(createNumberSchema(RESISTANCE_RANGE))
    .min(1)
    .max(DRONE_RANGES.cells.max),
});
export type ResistanceReading = z.output<typeof resistanceReadingSchema>;
