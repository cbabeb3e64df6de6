import { formatTimestampDate } from '../dates';
import { joinParts } from '../formatting';
import { formatQuantity, type NumberRange } from '../input/numberRange';
import { DRONE_RANGES, type Drone } from './drone';
import {
  CLASS_LABELS,
  FIELD_LABELS,
  formatProductName,
  formatPwmFrequency,
  STATUS_LABELS,
  type DroneFieldKey,
} from './labels';
import { formatListWeight, formatWeight, type WeightUnit } from './weight';

// The labelled values of a drone, for the detail tabs and the report.

export interface FieldRow {
  label: string;
  /** The empty string when nothing is recorded. */
  value: string;
}

export const COMPONENT_TEXT_KEYS = [
  'fc',
  'esc',
  'vtx',
  'camera',
  'receiver',
  'antenna',
  'gps',
] as const;

export function formatOptionalQuantity(
  value: number | null,
  range: NumberRange,
): string {
  return value === null ? '' : formatQuantity(value, range);
}

function createRow(key: DroneFieldKey, value: string): FieldRow {
  return { label: FIELD_LABELS[key], value };
}

/** The weights and the prop size, each as a number, a space and a unit. */
export function listKeyFigureRows(drone: Drone, unit: WeightUnit): FieldRow[] {
  const formatGrams = (grams: number | null): string =>
    grams === null ? '' : formatWeight(grams, unit);
  return [
    createRow('auwG', formatGrams(drone.auwG)),
    createRow('dryWeightG', formatGrams(drone.dryWeightG)),
    createRow(
      'propSizeIn',
      formatOptionalQuantity(drone.propSizeIn, DRONE_RANGES.propSizeIn),
    ),
  ];
}

export function listGeneralRows(drone: Drone): FieldRow[] {
  return [
    createRow('droneClass', CLASS_LABELS[drone.droneClass]),
    createRow('status', STATUS_LABELS[drone.status]),
    createRow('frame', drone.frame),
    createRow(
      'wheelbaseMm',
      formatOptionalQuantity(drone.wheelbaseMm, DRONE_RANGES.wheelbaseMm),
    ),
    createRow('createdAt', formatTimestampDate(drone.createdAt)),
    createRow('updatedAt', formatTimestampDate(drone.updatedAt)),
  ];
}

export function listComponentRows({ components }: Drone): FieldRow[] {
  return [
    createRow('motor', components.motor),
    createRow(
      'motorKv',
      formatOptionalQuantity(components.motorKv, DRONE_RANGES.motorKv),
    ),
    ...COMPONENT_TEXT_KEYS.map(key => createRow(key, components[key])),
  ];
}

export function listPowerRows({ power }: Drone): FieldRow[] {
  return [
    createRow('cells', formatOptionalQuantity(power.cells, DRONE_RANGES.cells)),
    createRow('chemistry', power.chemistry),
    createRow(
      'capacityMah',
      formatOptionalQuantity(power.capacityMah, DRONE_RANGES.capacityMah),
    ),
    createRow('connector', formatProductName(power.connector)),
    createRow('packCount', String(power.packCount ?? '')),
  ];
}

export function formatPwmSetting({ software }: Drone): string {
  return software.escPwmKhz === null
    ? ''
    : formatPwmFrequency(software.escPwmKhz);
}

/** Such as "Freestyle · Apex 5". */
export function formatDroneSubtitle(drone: Drone): string {
  return joinParts([CLASS_LABELS[drone.droneClass], drone.frame]);
}

/** The recorded ones of cell count, weight and prop size, for a card. */
export function listDroneTags(drone: Drone, unit: WeightUnit): string[] {
  const tags = [
    formatOptionalQuantity(drone.power.cells, DRONE_RANGES.cells),
    formatListWeight(drone, unit) ?? '',
    drone.propSizeIn === null ? '' : `${drone.propSizeIn}″`,
  ];
  return tags.filter(tag => tag !== '');
}
