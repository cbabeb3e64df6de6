import type { RefObject } from 'react';
import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type {
  DroneFormOutput,
  DroneFormValues,
} from '../../../domain/drone/droneForm';
import type { DroneDraft } from '../../../domain/drone/droneDraft';
import type { WeightUnit } from '../../../domain/drone/weight';

/** What stays fixed while the form is open. */
export interface FormSession {
  droneId: string;
  isNew: boolean;
  weightUnit: WeightUnit;
  /** The latest photo pick. Save waits for it, because resizing can take seconds. */
  photoTask: RefObject<Promise<unknown>>;
}

export function useDroneForm(): UseFormReturn<
  DroneFormValues,
  unknown,
  DroneFormOutput
> {
  return useFormContext();
}

export function createDraft(
  { droneId, weightUnit }: FormSession,
  values: DroneFormValues,
): DroneDraft {
  return { droneId, weightUnit, values };
}
