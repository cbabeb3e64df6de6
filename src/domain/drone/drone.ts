import * as z from 'zod';
import { timestampSchema } from '../dates';
import { createNameSchema } from '../input/inputSchemas';
import {
  createOptionalNumberSchema,
  type NumberRange,
} from '../input/numberRange';
import { idSchema, optionalTextSchema } from '../input/recordSchemas';
import { createDefaultRates, ratesSchema } from '../rates/rates';

export const DRONE_CLASSES = [
  'freestyle',
  'longRange',
  'cinewhoop',
  'racing',
  'tinywhoop',
  'other',
] as const;
/** In the order of the status groups. */
export const DRONE_STATUSES = [
  'ready',
  'maintenance',
  'building',
  'grounded',
  'retired',
] as const;
export const CHEMISTRIES = ['LiPo', 'LiHV', 'Li-ion'] as const;
export const CONNECTORS = [
  'XT30',
  'XT60',
  'XT90',
  'PH2.0',
  'BT2.0',
  'other',
] as const;
export const FC_FIRMWARES = [
  'Betaflight',
  'INAV',
  'EmuFlight',
  'KISS',
  'other',
] as const;
export const ESC_FIRMWARES = [
  'BLHeli_S',
  'Bluejay',
  'BLHeli_32',
  'AM32',
  'other',
] as const;
export const ESC_PWM_FREQUENCIES = [24, 48, 96] as const;

export type DroneClass = (typeof DRONE_CLASSES)[number];
export type DroneStatus = (typeof DRONE_STATUSES)[number];
export type Chemistry = (typeof CHEMISTRIES)[number];
export type Connector = (typeof CONNECTORS)[number];
export type FcFirmware = (typeof FC_FIRMWARES)[number];

export const MAX_NAME_LENGTH = 60;

export const DRONE_RANGES = {
  wheelbaseMm: { min: 40, max: 1500, isInteger: true, unit: 'mm' },
  propSizeIn: {
    min: 1,
    max: 13,
    unit: 'in',
    unitAliases: ['inches', 'inch', '"', '″', '”'],
  },
  weightG: { min: 0, max: 5000, unit: 'g', unitAliases: ['grams'] },
  motorKv: { min: 100, max: 60_000, isInteger: true, unit: 'KV' },
  cells: { min: 1, max: 12, isInteger: true, unit: 'S' },
  capacityMah: { min: 50, max: 30_000, isInteger: true, unit: 'mAh' },
  packCount: { min: 0, max: 99, isInteger: true, unit: 'packs' },
  startingPackCount: { min: 0, max: 99_999, isInteger: true, unit: 'packs' },
  serviceIntervalPacks: { min: 1, max: 9999, isInteger: true, unit: 'packs' },
  serviceIntervalDays: { min: 1, max: 3650, isInteger: true, unit: 'days' },
} satisfies Record<string, NumberRange>;

const componentsSchema = z.object({
  motor: optionalTextSchema,
  motorKv: createOptionalNumberSchema(DRONE_RANGES.motorKv),
  fc: optionalTextSchema,
  esc: optionalTextSchema,
  vtx: optionalTextSchema,
  camera: optionalTextSchema,
  receiver: optionalTextSchema,
  antenna: optionalTextSchema,
  gps: optionalTextSchema,
});

const powerSchema = z.object({
  cells: createOptionalNumberSchema(DRONE_RANGES.cells),
  chemistry: z.enum(CHEMISTRIES).default('LiPo'),
  capacityMah: createOptionalNumberSchema(DRONE_RANGES.capacityMah),
  connector: z.enum(CONNECTORS).default('other'),
  // DRONE_RANGES.packCount.max limits typed input only.
  packCount: z.int().min(0).nullable().default(null),
});

const softwareSchema = z.object({
  fcFirmware: z.enum(FC_FIRMWARES).default('other'),
  fcVersion: optionalTextSchema,
  fcTarget: optionalTextSchema,
  escFirmware: z.enum(ESC_FIRMWARES).default('other'),
  escVersion: optionalTextSchema,
  escPwmKhz: z.literal(ESC_PWM_FREQUENCIES).nullable().default(null),
});

/** A stored drone: its types, its limits and the default of each optional field. */
export const droneSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_NAME_LENGTH, 'Give this drone a name'),
  droneClass: z.enum(DRONE_CLASSES, 'Choose a class'),
  status: z.enum(DRONE_STATUSES).default('building'),
  frame: optionalTextSchema,
  wheelbaseMm: createOptionalNumberSchema(DRONE_RANGES.wheelbaseMm),
  propSizeIn: createOptionalNumberSchema(DRONE_RANGES.propSizeIn),
  dryWeightG: createOptionalNumberSchema(DRONE_RANGES.weightG),
  auwG: createOptionalNumberSchema(DRONE_RANGES.weightG),
  /** A file name in the photo directory, whose absolute path changes between iOS updates. */
  photoUri: z.string().nullable().default(null),
  notes: optionalTextSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  components: componentsSchema.prefault({}),
  power: powerSchema.prefault({}),
  software: softwareSchema.prefault({}),
  rates: ratesSchema.default(() => createDefaultRates('Betaflight')),
  /** Packs flown before the logbook was started. */
  startingPackCount: createOptionalNumberSchema(DRONE_RANGES.startingPackCount),
  serviceIntervalPacks: createOptionalNumberSchema(
    DRONE_RANGES.serviceIntervalPacks,
  ),
  serviceIntervalDays: createOptionalNumberSchema(
    DRONE_RANGES.serviceIntervalDays,
  ),
});

export type Drone = z.output<typeof droneSchema>;
export type Power = Drone['power'];
export type Software = Drone['software'];

/** The part of a drone that the form edits. */
export type DroneFields = Omit<Drone, 'id' | 'createdAt' | 'updatedAt'>;

/** The fields that Add drone starts from, apart from the required name and class. */
export function createBlankFields(): Omit<DroneFields, 'name' | 'droneClass'> {
  return droneSchema
    .omit({
      id: true,
      name: true,
      droneClass: true,
      createdAt: true,
      updatedAt: true,
    })
    .parse({
      software: { fcFirmware: 'Betaflight' },
      rates: createDefaultRates('Actual'),
    });
}
