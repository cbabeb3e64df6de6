import * as z from 'zod';
import { ratesInputSchema } from '../rates/ratesInput';
import type { DroneFormValues } from './droneForm';
import { WEIGHT_UNITS } from './weight';

const sectionSchema = z.record(z.string(), z.string());

/** The structure that the form needs in order to render. It validates the text at Save. */
const valuesStructureSchema = z.object({
  name: z.string(),
  photoUri: z.string().nullable(),
  components: sectionSchema,
  power: sectionSchema,
  software: sectionSchema,
  rates: ratesInputSchema.in,
  pendingSnapshots: z.array(z.object({})),
});

/** The unsaved state of the drone form, which survives the process being killed. */
export const droneDraftSchema = z.object({
  /** The id of the edited drone, or the id that a new drone will get. */
  droneId: z.string(),
  /** The unit that the weights were typed in. */
  weightUnit: z.enum(WEIGHT_UNITS),
  /** The stored drone's updatedAt when the draft was written. Absent for a new drone. */
  baseUpdatedAt: z.string().optional(),
  values: z.custom<DroneFormValues>(
    values => valuesStructureSchema.safeParse(values).success,
  ),
});

export type DroneDraft = z.output<typeof droneDraftSchema>;
