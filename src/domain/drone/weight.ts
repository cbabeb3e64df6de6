import { formatNumber, roundToDecimals } from '../formatting';
import type { NumberRange } from '../input/numberRange';
import {
  parseNumberInput,
  type NumberInputResult,
} from '../input/parseNumberInput';
import { DRONE_RANGES, type Drone } from './drone';

export const WEIGHT_UNITS = ['g', 'oz'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const GRAMS_PER_OUNCE = 28.349523125;

export const WEIGHT_RANGES: Record<WeightUnit, NumberRange> = {
  g: DRONE_RANGES.weightG,
  oz: {
    min: 0,
    max: Math.floor((DRONE_RANGES.weightG.max / GRAMS_PER_OUNCE) * 100) / 100,
    unit: 'oz',
    unitAliases: ['ounces'],
  },
};

export function convertFromGrams(grams: number, unit: WeightUnit): number {
  return roundToDecimals(unit === 'oz' ? grams / GRAMS_PER_OUNCE : grams, 2);
}

export function formatWeight(grams: number, unit: WeightUnit): string {
  return `${formatNumber(convertFromGrams(grams, unit))} ${unit}`;
}

/** Parses a weight typed in unit to grams. */
export function parseWeightInput(
  text: string,
  unit: WeightUnit,
): NumberInputResult {
  const result = parseNumberInput(text, WEIGHT_RANGES[unit]);
  return unit === 'oz' && result.value
    ? { value: roundToDecimals(result.value * GRAMS_PER_OUNCE, 2) }
    : result;
}

/** The weight that lists show and sort by: all-up if recorded, otherwise dry. */
export function getListWeight(drone: Drone): number | null {
  return drone.auwG ?? drone.dryWeightG;
}

export function formatListWeight(
  drone: Drone,
  unit: WeightUnit,
): string | null {
  const grams = getListWeight(drone);
  if (grams === null) {
    return null;
  }
  return formatWeight(grams, unit) + (drone.auwG === null ? ' dry' : '');
}
