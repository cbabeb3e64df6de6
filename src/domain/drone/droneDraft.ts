import * as z from 'zod';
import type { DroneFormValues } from './droneForm';
import { WEIGHT_UNITS } from './weight';

/** The unsaved state of the drone form, which survives the process being killed. */
export const droneDraftSchema = z.object({
  /** The id of the edited drone, or the id that a new drone will get. */
  droneId: z.string(),
  /** The unit that the weights were typed in. */
  weightUnit: z.enum(WEIGHT_UNITS),
  // The form validates the values at Save.
  values: z.custom<DroneFormValues>(
    values => z.object({ name: z.string() }).safeParse(values).success,
  ),
});

export type DroneDraft = z.output<typeof droneDraftSchema>;
