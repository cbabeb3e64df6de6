import { CHARGE_STATES } from '../battery/batteryPack';
import {
  CHEMISTRIES,
  CONNECTORS,
  DRONE_CLASSES,
  DRONE_STATUSES,
  ESC_FIRMWARES,
  ESC_PWM_FREQUENCIES,
  FC_FIRMWARES,
} from '../drone/drone';
import { FIELD_LABELS } from '../drone/labels';
import { truncateText } from '../formatting';
import { ENTRY_KINDS } from '../logbook/logEntry';
import { createDefaultRates } from '../rates/rates';
import { RATE_TYPES } from '../rates/rateTypes';
import { isJsonObject, type JsonObject } from './backupFormat';

const MAX_QUOTED_LENGTH = 60;

interface EnumField {
  label: string;
  values: readonly (string | number)[];
  /** The fields that are assigned when the value is unknown. */
  fallback: JsonObject;
  fallbackLabel: string;
}

/** Maps each key of a record to its enum, or to the enums of an embedded object. */
export interface EnumFields {
  fields?: Record<string, EnumField>;
  sections?: Record<string, EnumFields>;
}

function defineOpenEnum(
  key: 'droneClass' | 'connector' | 'fcFirmware' | 'escFirmware',
  values: readonly string[],
): Record<string, EnumField> {
  const label = FIELD_LABELS[key];
  const fallback = { [key]: 'other' };
  return { [key]: { label, values, fallback, fallbackLabel: 'Other' } };
}

const status: EnumField = {
  label: FIELD_LABELS.status,
  values: DRONE_STATUSES,
  fallback: { status: 'building' },
  fallbackLabel: 'Building',
};
const chemistry: EnumField = {
  label: FIELD_LABELS.chemistry,
  values: CHEMISTRIES,
  fallback: { chemistry: 'LiPo' },
  fallbackLabel: 'LiPo',
};
const escPwmKhz: EnumField = {
  label: FIELD_LABELS.escPwmKhz,
  values: ESC_PWM_FREQUENCIES,
  fallback: { escPwmKhz: null },
  fallbackLabel: 'empty',
};
const rateType: EnumField = {
  label: FIELD_LABELS.rateType,
  values: RATE_TYPES,
  fallback: { ...createDefaultRates('Betaflight') },
  fallbackLabel: 'Betaflight with its default rates',
};
const kind: EnumField = {
  label: 'Kind',
  values: ENTRY_KINDS,
  fallback: { kind: 'note' },
  fallbackLabel: 'Note',
};
const chargeState: EnumField = {
  label: 'Charge state',
  values: CHARGE_STATES,
  fallback: { chargeState: 'storage' },
  fallbackLabel: 'Storage',
};
const powerFields = { chemistry, ...defineOpenEnum('connector', CONNECTORS) };
const firmwareFields = defineOpenEnum('fcFirmware', FC_FIRMWARES);

export const DRONE_ENUMS: EnumFields = {
  fields: { ...defineOpenEnum('droneClass', DRONE_CLASSES), status },
  sections: {
    components: {},
    power: { fields: powerFields },
    software: {
      fields: {
        ...firmwareFields,
        ...defineOpenEnum('escFirmware', ESC_FIRMWARES),
        escPwmKhz,
      },
    },
    rates: { fields: { rateType } },
  },
};
export const SNAPSHOT_ENUMS: EnumFields = { fields: firmwareFields };
export const LOG_ENTRY_ENUMS: EnumFields = { fields: { kind, status } };
export const BATTERY_PACK_ENUMS: EnumFields = {
  fields: { ...powerFields, chargeState },
};

/** Quotes text from a file for a message, shortened if it is long. */
export function quoteText(text: string): string {
  // A code point takes up to two UTF-16 code units.
  const prefix = text.slice(0, 2 * MAX_QUOTED_LENGTH);
  const shortText = truncateText(prefix, MAX_QUOTED_LENGTH);
  return `“${shortText}${shortText === text ? '' : '…'}”`;
}

function findEnumValue(
  { values }: EnumField,
  value: string | number,
): string | number | undefined {
  if (values.includes(value)) {
    return value;
  }
  const lowerCaseText = String(value).trim().toLowerCase();
  return values.find(known => String(known).toLowerCase() === lowerCaseText);
}

/**
 * Returns a copy of the record in which every enum has a known value, and calls
 * onFallback with a sentence for each unknown one. A null enum or section counts as missing.
 */
export function normalizeEnums(
  record: JsonObject,
  { fields = {}, sections = {} }: EnumFields,
  onFallback: (sentence: string) => void,
): JsonObject {
  const result = { ...record };
  for (const [key, field] of Object.entries(fields)) {
    const value = record[key];
    if (typeof value !== 'string' && typeof value !== 'number') {
      result[key] = value ?? undefined;
      continue;
    }
    result[key] = findEnumValue(field, value);
    if (result[key] === undefined) {
      Object.assign(result, field.fallback);
      onFallback(
        `${field.label} ${quoteText(String(value))} becomes ${field.fallbackLabel}.`,
      );
    }
  }
  for (const [key, sectionEnums] of Object.entries(sections)) {
    const section = record[key];
    result[key] = isJsonObject(section)
      ? normalizeEnums(section, sectionEnums, onFallback)
      : (section ?? undefined);
  }
  return result;
}
