import type * as z from 'zod';
import { MILLISECONDS_PER_DAY } from '../../src/domain/dates';
import { droneSchema, type Drone } from '../../src/domain/drone/drone';
import { createDefaultRates, type Rates } from '../../src/domain/rates/rates';
import type { AxisRates, RateType } from '../../src/domain/rates/rateTypes';

export function getPastTimestamp(dayCount: number): string {
  return new Date(Date.now() - dayCount * MILLISECONDS_PER_DAY).toISOString();
}

type AxisValues = [rcRate: number, superRate: number, expo: number];

function createRates(
  rateType: RateType,
  roll: AxisValues,
  pitch: AxisValues,
  yaw: AxisValues,
): Rates {
  const toAxis = ([rcRate, superRate, expo]: AxisValues): AxisRates => ({
    rcRate,
    superRate,
    expo,
  });
  return {
    rateType,
    roll: toAxis(roll),
    pitch: toAxis(pitch),
    yaw: toAxis(yaw),
    throttleExpo: 0.2,
  };
}

const SIX_CELL_POWER = {
  cells: 6,
  capacityMah: 1300,
  connector: 'XT60',
  packCount: 4,
} as const;
const BETAFLIGHT = {
  fcFirmware: 'Betaflight',
  fcVersion: '4.5.1',
  escFirmware: 'Bluejay',
  escVersion: '0.21',
} as const;

const SAMPLES: Omit<z.input<typeof droneSchema>, 'createdAt' | 'updatedAt'>[] =
  [
    {
      id: 'fiver',
      name: 'Fiver',
      droneClass: 'freestyle',
      status: 'ready',
      frame: 'Apex 5',
      wheelbaseMm: 225,
      propSizeIn: 5.1,
      dryWeightG: 412,
      auwG: 648,
      notes:
        'Camera angle 25°. Receiver on UART2, VTX on UART1.\nFlies best on 5.1 × 3.6 props.',
      components: {
        motor: '2207',
        motorKv: 1950,
        fc: 'SpeedyBee F405 V4',
        esc: '55A 4-in-1',
        vtx: 'DJI O3',
        camera: 'DJI O3',
        receiver: 'ELRS 2.4 GHz',
        antenna: 'LHCP stubby',
      },
      power: SIX_CELL_POWER,
      software: { ...BETAFLIGHT, fcTarget: 'SPEEDYBEEF405V4', escPwmKhz: 48 },
      rates: createRates(
        'Actual',
        [160, 850, 0.54],
        [150, 760, 0.5],
        [180, 600, 0.3],
      ),
      startingPackCount: 120,
      serviceIntervalPacks: 50,
    },
    {
      id: 'ridge-runner',
      name: 'Ridge Runner',
      droneClass: 'longRange',
      status: 'ready',
      frame: 'Chimera 7',
      propSizeIn: 7,
      dryWeightG: 725,
      auwG: 1120,
      components: {
        motor: '2809',
        motorKv: 1250,
        receiver: 'Crossfire Nano',
        gps: 'M10',
      },
      power: {
        cells: 6,
        chemistry: 'Li-ion',
        capacityMah: 4000,
        connector: 'XT60',
        packCount: 2,
      },
      software: {
        fcFirmware: 'INAV',
        fcVersion: '8.0.1',
        fcTarget: 'IFLIGHT_BLITZ_F722',
        escFirmware: 'AM32',
        escPwmKhz: 24,
      },
      rates: createRates(
        'Raceflight',
        [400, 0, 0.7],
        [400, 0, 0.7],
        [300, 0, 0.2],
      ),
      serviceIntervalDays: 90,
    },
    {
      id: 'porch-whoop',
      name: 'Porch Whoop',
      droneClass: 'tinywhoop',
      status: 'maintenance',
      frame: 'Air65',
      propSizeIn: 1.2,
      dryWeightG: 17.3,
      auwG: 26.5,
      components: { motor: '0702', motorKv: 27000, receiver: 'ELRS, on board' },
      power: {
        cells: 1,
        chemistry: 'LiHV',
        capacityMah: 300,
        connector: 'BT2.0',
        packCount: 8,
      },
      software: { ...BETAFLIGHT, fcTarget: 'BETAFPVG473', escPwmKhz: 96 },
      rates: createRates(
        'Betaflight',
        [1.1, 0.72, 0.1],
        [1.1, 0.72, 0.1],
        [1, 0.7, 0],
      ),
    },
    {
      id: 'indoor-cine',
      name: 'Indoor Cine',
      droneClass: 'cinewhoop',
      status: 'building',
      frame: 'Cinelog 25',
      propSizeIn: 2.5,
      dryWeightG: 148,
      power: { cells: 4, capacityMah: 660, connector: 'XT30' },
    },
    {
      id: 'gate-two',
      name: 'Gate Two',
      droneClass: 'racing',
      status: 'grounded',
      frame: 'Switchback',
      propSizeIn: 5,
      auwG: 465,
      power: SIX_CELL_POWER,
      software: BETAFLIGHT,
      // This RC rate is past what the firmware holds.
      rates: createRates(
        'KISS',
        [2.7, 0.2, 0.2],
        [1.2, 0.6, 0.2],
        [1.1, 0.6, 0.1],
      ),
    },
    {
      id: 'bando-basher',
      name: 'Bando Basher',
      droneClass: 'freestyle',
      status: 'ready',
      frame: 'Source One V5',
      propSizeIn: 5,
      auwG: 702,
      power: SIX_CELL_POWER,
      software: BETAFLIGHT,
      rates: createRates(
        'Quick',
        [1.2, 800, 0.3],
        [1.2, 800, 0.3],
        [1, 650, 0.1],
      ),
    },
    {
      id: 'long-name',
      name: 'The spare seven-inch mountain cruiser with the replaced arms',
      droneClass: 'longRange',
      status: 'maintenance',
      frame: 'A folding deadcat frame with six-millimetre arms and a GPS mast',
      propSizeIn: 7.5,
      dryWeightG: 1234.5,
      power: { cells: 6 },
    },
    {
      id: 'toothpick',
      name: 'Toothpick',
      droneClass: 'other',
      status: 'ready',
    },
    {
      id: 'first-quad',
      name: 'First Quad',
      droneClass: 'freestyle',
      status: 'retired',
      frame: 'Martian II',
      propSizeIn: 5,
      auwG: 590,
      power: { cells: 4 },
    },
  ];

export function createSampleDrones(): Drone[] {
  return SAMPLES.map((sample, index) =>
    droneSchema.parse({
      rates: createDefaultRates('Actual'),
      createdAt: getPastTimestamp(330 - 20 * index),
      updatedAt: getPastTimestamp(2 + 3 * index),
      ...sample,
    }),
  );
}
