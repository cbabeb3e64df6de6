import * as z from 'zod';
import {
  createNumberInputSchema,
  createParsedInputSchema,
  createTextInputSchema,
  formatNumberInput,
} from '../input/inputSchemas';
import { MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../limits';
import {
  ratesInputSchema,
  toRatesInput,
  type RatesInput,
} from '../rates/ratesInput';
import type { PendingSnapshot } from '../snapshot/snapshot';
import {
  CHEMISTRIES,
  CONNECTORS,
  createBlankFields,
  DRONE_RANGES,
  DRONE_STATUSES,
  droneSchema,
  ESC_FIRMWARES,
  ESC_PWM_FREQUENCIES,
  FC_FIRMWARES,
  type Drone,
  type DroneClass,
  type DroneFields,
} from './drone';
import { DRONE_SECTIONS, type DroneSection } from './labels';
import { convertFromGrams, parseWeightInput, type WeightUnit } from './weight';

/** The same record with each optional number as its text. */
type WithNumbersAsText<Fields> = {
  [Key in keyof Fields]: NonNullable<Fields[Key]> extends number
    ? string
    : Fields[Key];
};

export interface DroneFormValues extends WithNumbersAsText<
  Omit<
    DroneFields,
    'droneClass' | 'components' | 'power' | 'software' | 'rates'
  >
> {
  /** The empty string until a class is chosen. */
  droneClass: DroneClass | '';
  components: WithNumbersAsText<Drone['components']>;
  power: WithNumbersAsText<Drone['power']>;
  software: WithNumbersAsText<Drone['software']>;
  rates: RatesInput;
  pendingSnapshots: PendingSnapshot[];
}

export interface DroneFormOutput extends DroneFields {
  pendingSnapshots: PendingSnapshot[];
}

function formatWeightInput(grams: number | null, unit: WeightUnit): string {
  return grams === null ? '' : String(convertFromGrams(grams, unit));
}

/** An undefined drone gives the values of Add drone. */
export function createFormValues(
  drone: Drone | undefined,
  unit: WeightUnit,
): DroneFormValues {
  const fields = drone ?? createBlankFields();
  const { components, power, software } = fields;
  return {
    name: drone?.name ?? '',
    droneClass: drone?.droneClass ?? '',
    status: fields.status,
    frame: fields.frame,
    wheelbaseMm: formatNumberInput(fields.wheelbaseMm),
    propSizeIn: formatNumberInput(fields.propSizeIn),
    dryWeightG: formatWeightInput(fields.dryWeightG, unit),
    auwG: formatWeightInput(fields.auwG, unit),
    photoUri: fields.photoUri,
    notes: fields.notes,
    components: {
      ...components,
      motorKv: formatNumberInput(components.motorKv),
    },
    power: {
      ...power,
      cells: formatNumberInput(power.cells),
      capacityMah: formatNumberInput(power.capacityMah),
      packCount: formatNumberInput(power.packCount),
    },
    software: { ...software, escPwmKhz: formatNumberInput(software.escPwmKhz) },
    rates: toRatesInput(fields.rates),
    startingPackCount: formatNumberInput(fields.startingPackCount),
    serviceIntervalPacks: formatNumberInput(fields.serviceIntervalPacks),
    serviceIntervalDays: formatNumberInput(fields.serviceIntervalDays),
    pendingSnapshots: [],
  };
}

function createWeightInputSchema(
  storedGrams: number | null,
  unit: WeightUnit,
): z.ZodType<number | null, string> {
  return createParsedInputSchema(text =>
    text === formatWeightInput(storedGrams, unit)
      ? { value: storedGrams }
      : parseWeightInput(text, unit),
  );
}

function createShortTextSchema(storedText: string): z.ZodType<string, string> {
  return createTextInputSchema(MAX_SHORT_TEXT_LENGTH, storedText);
}

/** Builds the schema that validates the form and converts its text to stored values. */
export function createFormSchema(
  drone: Drone | undefined,
  unit: WeightUnit,
): z.ZodType<DroneFormOutput, DroneFormValues> {
  const stored = drone ?? createBlankFields();
  const { components, power, software } = stored;
  return z.object({
    name: droneSchema.shape.name,
    droneClass: z.custom<DroneClass | ''>().pipe(droneSchema.shape.droneClass),
    status: z.enum(DRONE_STATUSES),
    frame: createShortTextSchema(stored.frame),
    wheelbaseMm: createNumberInputSchema(DRONE_RANGES.wheelbaseMm),
    propSizeIn: createNumberInputSchema(
      DRONE_RANGES.propSizeIn,
      stored.propSizeIn,
    ),
    dryWeightG: createWeightInputSchema(stored.dryWeightG, unit),
    auwG: createWeightInputSchema(stored.auwG, unit),
    photoUri: z.string().nullable(),
    notes: createTextInputSchema(MAX_NOTES_LENGTH, stored.notes),
    components: z.object({
      motor: createShortTextSchema(components.motor),
      motorKv: createNumberInputSchema(DRONE_RANGES.motorKv),
      fc: createShortTextSchema(components.fc),
      esc: createShortTextSchema(components.esc),
      vtx: createShortTextSchema(components.vtx),
      camera: createShortTextSchema(components.camera),
      receiver: createShortTextSchema(components.receiver),
      antenna: createShortTextSchema(components.antenna),
      gps: createShortTextSchema(components.gps),
    }),
    power: z.object({
      cells: createNumberInputSchema(DRONE_RANGES.cells),
      chemistry: z.enum(CHEMISTRIES),
      capacityMah: createNumberInputSchema(DRONE_RANGES.capacityMah),
      connector: z.enum(CONNECTORS),
      packCount: createNumberInputSchema(
        DRONE_RANGES.packCount,
        power.packCount,
      ),
    }),
    software: z.object({
      fcFirmware: z.enum(FC_FIRMWARES),
      fcVersion: createShortTextSchema(software.fcVersion),
      fcTarget: createShortTextSchema(software.fcTarget),
      escFirmware: z.enum(ESC_FIRMWARES),
      escVersion: createShortTextSchema(software.escVersion),
      escPwmKhz: z
        .string()
        .transform(
          text =>
            ESC_PWM_FREQUENCIES.find(frequency => String(frequency) === text) ??
            null,
        ),
    }),
    rates: ratesInputSchema,
    startingPackCount: createNumberInputSchema(DRONE_RANGES.startingPackCount),
    serviceIntervalPacks: createNumberInputSchema(
      DRONE_RANGES.serviceIntervalPacks,
    ),
    serviceIntervalDays: createNumberInputSchema(
      DRONE_RANGES.serviceIntervalDays,
    ),
    pendingSnapshots: z.custom<PendingSnapshot[]>(),
  });
}

function getFieldSection(fieldName: string): DroneSection {
  const sectionName = fieldName === 'rates' ? 'software' : fieldName;
  return DRONE_SECTIONS.find(section => section === sectionName) ?? 'general';
}

/** Takes errors keyed by top-level field name and returns their sections in tab order. */
export function listInvalidSections(errors: object): DroneSection[] {
  const invalidSections = Object.keys(errors).map(getFieldSection);
  return DRONE_SECTIONS.filter(section => invalidSections.includes(section));
}

export function getWeightWarning(
  allUpText: string,
  dryText: string,
  unit: WeightUnit,
): string | null {
  const allUpGrams = parseWeightInput(allUpText, unit).value ?? Infinity;
  const dryGrams = parseWeightInput(dryText, unit).value ?? 0;
  return allUpGrams < dryGrams ? 'Lighter than dry weight' : null;
}
