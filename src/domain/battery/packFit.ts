import type { Power } from '../drone/drone';
import type { BatteryPack } from './batteryPack';

/** Keeps a long-range pack off a freestyle quad that has the same cells and connector. */
const MAX_CAPACITY_RATIO = 2;

/** A pack fits when cells and connector match, and its capacity is from half to twice the drone's. */
export function doesPackFit(pack: BatteryPack, power: Power): boolean {
  if (
    pack.isRetired ||
    pack.cells !== power.cells ||
    pack.connector !== power.connector
  ) {
    return false;
  }
  if (pack.capacityMah === null || power.capacityMah === null) {
    return true;
  }
  const ratio = pack.capacityMah / power.capacityMah;
  return ratio <= MAX_CAPACITY_RATIO && ratio >= 1 / MAX_CAPACITY_RATIO;
}
