import type { DroneClass, DroneStatus } from './drone';

export const CLASS_LABELS: Record<DroneClass, string> = {
  freestyle: 'Freestyle',
  longRange: 'Long range',
  cinewhoop: 'Cinewhoop',
  racing: 'Racing',
  tinywhoop: 'Tinywhoop',
  other: 'Other',
};

export const STATUS_LABELS: Record<DroneStatus, string> = {
  ready: 'Ready',
  maintenance: 'Maintenance',
  building: 'Building',
  grounded: 'Grounded',
  retired: 'Retired',
};

export const DRONE_SECTIONS = [
  'general',
  'components',
  'power',
  'software',
  'notes',
] as const;
export type DroneSection = (typeof DRONE_SECTIONS)[number];

export const SECTION_LABELS: Record<DroneSection, string> = {
  general: 'General',
  components: 'Components',
  power: 'Power',
  software: 'Software',
  notes: 'Notes',
};

export const FIELD_LABELS = {
  name: 'Name',
  droneClass: 'Class',
  status: 'Status',
  frame: 'Frame',
  wheelbaseMm: 'Wheelbase',
  propSizeIn: 'Prop size',
  dryWeightG: 'Dry weight',
  auwG: 'All-up weight',
  notes: 'Notes',
  createdAt: 'Created',
  updatedAt: 'Updated',
  motor: 'Motors',
  motorKv: 'Motor KV',
  fc: 'FC',
  esc: 'ESC',
  vtx: 'VTX',
  camera: 'Camera',
  receiver: 'Receiver',
  antenna: 'Antenna',
  gps: 'GPS',
  cells: 'Cell count',
  chemistry: 'Chemistry',
  capacityMah: 'Capacity',
  connector: 'Connector',
  packCount: 'Preferred pack count',
  fcFirmware: 'FC firmware',
  fcVersion: 'FC version',
  fcTarget: 'Target',
  escFirmware: 'ESC firmware',
  escVersion: 'ESC version',
  escPwmKhz: 'PWM frequency',
  rateType: 'Rate type',
  throttleExpo: 'Throttle expo',
  startingPackCount: 'Packs flown before',
  serviceIntervalPacks: 'Service after packs',
  serviceIntervalDays: 'Service after days',
} as const;

export type DroneFieldKey = keyof typeof FIELD_LABELS;

/** Labels an enum value that is a product name, such as a connector or a firmware. */
export function formatProductName(value: string): string {
  return value === 'other' ? 'Other' : value;
}

export function formatPwmFrequency(kilohertz: number | string): string {
  return `${kilohertz} kHz`;
}

export function formatFirmware(firmware: string, version: string): string {
  return firmware === 'other' && version === ''
    ? 'Not set'
    : `${formatProductName(firmware)} ${version}`.trim();
}
