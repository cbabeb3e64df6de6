import type {
  BatteryPack,
  ChargeState,
  ResistanceReading,
} from '../../domain/battery/batteryPack';
import { withChargeState } from '../../domain/battery/chargeState';
import {
  createPacks,
  type PackFormOutput,
} from '../../domain/battery/packForm';
import { getCurrentTimestamp } from '../../domain/dates';
import { recordsChanged } from '../recordActions';
import { selectPacks } from '../selectors/recordSelectors';
import type { AppThunk } from '../store';

export function savePacks(packs: BatteryPack[]): AppThunk {
  return async (dispatch, _, { batteries }) => {
    dispatch(recordsChanged(await batteries.savePacks(packs)));
  };
}

export function addPacks(output: PackFormOutput): AppThunk {
  return (dispatch, getState) => {
    const existingLabels = selectPacks(getState()).map(pack => pack.label);
    return dispatch(savePacks(createPacks(output, existingLabels)));
  };
}

export function setChargeState(
  packs: BatteryPack[],
  chargeState: ChargeState,
): AppThunk {
  const timestamp = getCurrentTimestamp();
  return savePacks(
    packs.map(pack => withChargeState(pack, chargeState, timestamp)),
  );
}

export function deletePack(packId: string): AppThunk {
  return async (dispatch, _, { batteries }) => {
    dispatch(recordsChanged(await batteries.deletePack(packId)));
  };
}

export function loadReadings(
  packId: string,
): AppThunk<Promise<ResistanceReading[]>> {
  return (_, __, { batteries }) => batteries.loadReadings(packId);
}

export function saveReading(reading: ResistanceReading): AppThunk {
  return async (dispatch, _, { batteries }) => {
    dispatch(recordsChanged(await batteries.saveReading(reading)));
  };
}

export function deleteReading(readingId: string): AppThunk {
  return async (dispatch, _, { batteries }) => {
    dispatch(recordsChanged(await batteries.deleteReading(readingId)));
  };
}
