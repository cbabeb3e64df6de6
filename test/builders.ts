import type * as z from 'zod';
import {
  batteryPackSchema,
  type BatteryPack,
} from '../src/domain/battery/batteryPack';
import { createId } from '../src/domain/createId';
import { droneSchema, type Drone } from '../src/domain/drone/drone';
import {
  createEntry,
  type TimelineEntry,
} from '../src/domain/logbook/logEntry';
import { createDefaultRates } from '../src/domain/rates/rates';
import type { Snapshot } from '../src/domain/snapshot/snapshot';

const TIMESTAMP = '2026-03-12T12:00:00.000Z';

type DroneOverrides = Partial<z.input<typeof droneSchema>>;

/** A drone with only the required fields. */
export function buildDrone(overrides: DroneOverrides = {}): Drone {
  return droneSchema.parse({
    id: createId(),
    name: 'Fiver',
    droneClass: 'freestyle',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    rates: createDefaultRates('Actual'),
    ...overrides,
  });
}

/** A drone with every field of the five sections filled, and no photo. */
export function buildFullDrone(overrides: DroneOverrides = {}): Drone {
  return buildDrone({
    status: 'ready',
    frame: 'Apex 5',
    wheelbaseMm: 225,
    propSizeIn: 5.1,
    dryWeightG: 412,
    auwG: 648,
    notes: 'Camera angle 25°.',
    components: {
      motor: '2207',
      motorKv: 1950,
      fc: 'SpeedyBee F405 V4',
      esc: '55A 4-in-1',
      vtx: 'DJI O3',
      camera: 'DJI O3 camera',
      receiver: 'ELRS 2.4 GHz',
      antenna: 'LHCP stubby',
      gps: 'M10',
    },
    power: {
      cells: 6,
      chemistry: 'LiPo',
      capacityMah: 1300,
      connector: 'XT60',
      packCount: 6,
    },
    software: {
      fcFirmware: 'Betaflight',
      fcVersion: '4.5.1',
      fcTarget: 'SPEEDYBEEF405V4',
      escFirmware: 'Bluejay',
      escVersion: '0.21',
      escPwmKhz: 48,
    },
    rates: {
      rateType: 'Actual',
      roll: { rcRate: 160, superRate: 850, expo: 0.54 },
      pitch: { rcRate: 150, superRate: 760, expo: 0.5 },
      yaw: { rcRate: 180, superRate: 600, expo: 0.3 },
      throttleExpo: 0.2,
    },
    ...overrides,
  });
}

export function buildSnapshot(
  droneId: string,
  overrides: Partial<Snapshot> = {},
): Snapshot {
  return {
    id: createId(),
    droneId,
    label: 'First tune',
    createdAt: TIMESTAMP,
    fcFirmware: 'Betaflight',
    fcVersion: '4.5.1',
    text: 'rateprofile 0\nset roll_srate = 85\n',
    ...overrides,
  };
}

/** A flight of one pack, unless overrides names another kind. */
export function buildEntry(
  droneId: string,
  overrides: Partial<TimelineEntry> = {},
): TimelineEntry {
  return createEntry(droneId, overrides.kind ?? 'flight', {
    date: '2026-06-01',
    createdAt: TIMESTAMP,
    ...overrides,
  });
}

/** A pack that fits buildFullDrone(). */
export function buildPack(overrides: Partial<BatteryPack> = {}): BatteryPack {
  return batteryPackSchema.parse({
    id: createId(),
    label: 'Pack 1',
    cells: 6,
    capacityMah: 1300,
    connector: 'XT60',
    chargeStateChangedAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    ...overrides,
  });
}
