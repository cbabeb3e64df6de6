import * as z from 'zod';
import { createId } from '../createId';
import { getCurrentTimestamp } from '../dates';
import {
  CHEMISTRIES,
  CONNECTORS,
  DRONE_RANGES,
  type Chemistry,
  type Connector,
  type Power,
} from '../drone/drone';
import {
  createNumberInputSchema,
  createRequiredNumberInputSchema,
  createTextInputSchema,
  formatNumberInput,
} from '../input/inputSchemas';
import type { NumberRange } from '../input/numberRange';
import { MAX_NOTES_LENGTH } from '../limits';
import {
  batteryPackSchema,
  CYCLE_COUNT_RANGE,
  type BatteryPack,
} from './batteryPack';
import { createPackLabels } from './packLabels';

export const PACK_QUANTITY_RANGE: NumberRange = {
  min: 1,
  max: 50,
  isInteger: true,
  unit: 'packs',
};

export interface PackFormValues {
  label: string;
  cells: string;
  chemistry: Chemistry;
  capacityMah: string;
  connector: Connector | '';
  /** The empty string when unknown. */
  purchaseDate: string;
  startingCycleCount: string;
  notes: string;
  quantity: string;
}

export type PackFields = Omit<
  BatteryPack,
  'id' | 'isRetired' | 'chargeState' | 'chargeStateChangedAt' | 'createdAt'
>;

export interface PackFormOutput extends PackFields {
  quantity: number;
}

/** source is the edited pack, a pack to copy, or the power section of a drone. */
export function createPackFormValues(
  source: Partial<Omit<PackFields, 'cells'> & Power> = {},
): PackFormValues {
  return {
    label: source.label ?? '',
    cells: formatNumberInput(source.cells ?? null),
    chemistry: source.chemistry ?? 'LiPo',
    capacityMah: formatNumberInput(source.capacityMah ?? null),
    connector: source.connector ?? '',
    purchaseDate: source.purchaseDate ?? '',
    startingCycleCount: formatNumberInput(source.startingCycleCount || null),
    notes: source.notes ?? '',
    quantity: '1',
  };
}

export function createPackFormSchema(
  storedNotes: string,
): z.ZodType<PackFormOutput, PackFormValues> {
  return z.object({
    label: batteryPackSchema.shape.label,
    cells: createRequiredNumberInputSchema(DRONE_RANGES.cells),
    chemistry: z.enum(CHEMISTRIES),
    capacityMah: createNumberInputSchema(DRONE_RANGES.capacityMah),
    connector: z
      .custom<Connector | ''>()
      .pipe(z.enum(CONNECTORS, 'Choose a connector')),
    purchaseDate: z.string().transform(date => date || null),
    startingCycleCount: createNumberInputSchema(CYCLE_COUNT_RANGE).transform(
      count => count ?? 0,
    ),
    notes: createTextInputSchema(MAX_NOTES_LENGTH, storedNotes),
    quantity: createRequiredNumberInputSchema(PACK_QUANTITY_RANGE),
  });
}

/** Creates quantity packs in storage, with numbered labels. */
export function createPacks(
  { quantity, ...fields }: PackFormOutput,
  existingLabels: string[],
): BatteryPack[] {
  const timestamp = getCurrentTimestamp();
  return createPackLabels(fields.label, quantity, existingLabels).map(label =>
    batteryPackSchema.parse({
      ...fields,
      id: createId(),
      label,
      chargeStateChangedAt: timestamp,
      createdAt: timestamp,
    }),
  );
}
