import {
  MILLISECONDS_PER_DAY,
  toCalendarDate,
  type CalendarDate,
} from '../dates';
import { formatCount } from '../formatting';
import type { BatteryPack, ChargeState } from './batteryPack';

const MAX_DAYS_OUT_OF_STORAGE = 3;

export const CHARGE_STATE_LABELS: Record<ChargeState, string> = {
  charged: 'Charged',
  used: 'Used',
  storage: 'Storage',
};

/** Setting the state that a pack already has keeps its date, and so its warning. */
export function withChargeState<Pack extends BatteryPack>(
  pack: Pack,
  chargeState: ChargeState,
  timestamp: string,
): Pack {
  return pack.chargeState === chargeState
    ? pack
    : { ...pack, chargeState, chargeStateChangedAt: timestamp };
}

/**
 * Marks the pack Used as of the flight, unless its state was set on a later day.
 * A pack that is already Used gets the new date too: it was charged in between.
 */
export function withFlight<Pack extends BatteryPack>(
  pack: Pack,
  flightDate: CalendarDate,
  timestamp: string,
): Pack {
  if (toCalendarDate(pack.chargeStateChangedAt) > flightDate) {
    return pack;
  }
  const flightDayEnd = new Date(`${flightDate}T23:59:59.999`).toISOString();
  return {
    ...pack,
    chargeState: 'used',
    chargeStateChangedAt: flightDayEnd < timestamp ? flightDayEnd : timestamp,
  };
}

/** Flags a pack left Charged or Used for more than three days. */
export function getStorageWarning(
  pack: BatteryPack,
  nowMilliseconds: number,
): string | null {
  const dayCount =
    (nowMilliseconds - Date.parse(pack.chargeStateChangedAt)) /
    MILLISECONDS_PER_DAY;
  if (
    pack.isRetired ||
    pack.chargeState === 'storage' ||
    dayCount <= MAX_DAYS_OUT_OF_STORAGE
  ) {
    return null;
  }
  return `Left ${pack.chargeState} for ${formatCount(Math.floor(dayCount), 'day')}`;
}

export function countPacksInState(
  packs: readonly BatteryPack[],
  chargeState: ChargeState,
): number {
  return packs.filter(
    pack => !pack.isRetired && pack.chargeState === chargeState,
  ).length;
}
