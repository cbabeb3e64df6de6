import type { ReactElement } from 'react';
import {
  DronePickerSheet,
  type DronePickerSheetProps,
} from '../../components/drone/DronePickerSheet';
import { describeRates } from '../../domain/rates/rateTable';

/** Picks a drone by its rates. */
export function RatesPickerSheet(
  props: Omit<DronePickerSheetProps, 'describeDrone'>,
): ReactElement {
  return (
    <DronePickerSheet
      {...props}
      describeDrone={drone => describeRates(drone.rates)}
    />
  );
}
