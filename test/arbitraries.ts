import fc from 'fast-check';
import type { FleetRecords } from '../src/domain/backup/backupFormat';
import {
  CHARGE_STATES,
  CYCLE_COUNT_RANGE,
  RESISTANCE_RANGE,
} from '../src/domain/battery/batteryPack';
import {
  CHEMISTRIES,
  CONNECTORS,
  DRONE_CLASSES,
  DRONE_RANGES,
  DRONE_STATUSES,
  ESC_FIRMWARES,
  ESC_PWM_FREQUENCIES,
  FC_FIRMWARES,
} from '../src/domain/drone/drone';
import type { NumberRange } from '../src/domain/input/numberRange';
import {
  DURATION_SECONDS_RANGE,
  ENTRY_KINDS,
  FLIGHT_PACK_RANGE,
} from '../src/domain/logbook/logEntry';
import { mapAxes, mapRateColumns } from '../src/domain/rates/rates';
import {
  RATE_TYPE_DEFINITIONS,
  RATE_TYPES,
  THROTTLE_EXPO_COLUMN,
} from '../src/domain/rates/rateTypes';

/** A fleet whose drones' photoUri is null. photos maps a drone's id to its photo's bytes. */
export interface Fleet extends FleetRecords {
  photos: Map<string, Uint8Array>;
}

const JSON_FRAGMENTS = ['"base64":"', '"photos":[{', '\\', '"', '}]', '\r\n'];

/** Any code points except U+0000, at which SQLite's bindings end a text value. */
export const textArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.string({ unit: 'binary-ascii', maxLength: 2 }),
      fc.constantFrom(...JSON_FRAGMENTS),
    ),
    maxLength: 5,
  })
  .filter(text => !text.includes('\0'));

const name = textArbitrary.map(text => text.trim()).filter(Boolean);
const id = textArbitrary.filter(Boolean);
const timestamp = fc
  .date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());
const calendarDate = timestamp.map(text => text.slice(0, 10));

function generateNumber({ min, max, isInteger }: NumberRange) {
  return isInteger
    ? fc.integer({ min, max })
    : fc.double({ min, max, noNaN: true });
}

function generateOptionalNumber(range: NumberRange) {
  return fc.option(generateNumber(range));
}

const ratesArbitrary = fc.constantFrom(...RATE_TYPES).chain(rateType => {
  const { columns } = RATE_TYPE_DEFINITIONS[rateType];
  return fc.record({
    rateType: fc.constant(rateType),
    ...mapAxes(() =>
      fc.record(mapRateColumns(key => generateNumber(columns[key].range))),
    ),
    throttleExpo: generateNumber(THROTTLE_EXPO_COLUMN.range),
  });
});

const powerFields = {
  chemistry: fc.constantFrom(...CHEMISTRIES),
  capacityMah: generateOptionalNumber(DRONE_RANGES.capacityMah),
  connector: fc.constantFrom(...CONNECTORS),
};

export const droneArbitrary = fc.record({
  id,
  name,
  droneClass: fc.constantFrom(...DRONE_CLASSES),
  status: fc.constantFrom(...DRONE_STATUSES),
  frame: textArbitrary,
  wheelbaseMm: generateOptionalNumber(DRONE_RANGES.wheelbaseMm),
  propSizeIn: generateOptionalNumber(DRONE_RANGES.propSizeIn),
  dryWeightG: generateOptionalNumber(DRONE_RANGES.weightG),
  auwG: generateOptionalNumber(DRONE_RANGES.weightG),
  photoUri: fc.constant(null),
  notes: textArbitrary,
  createdAt: timestamp,
  updatedAt: timestamp,
  components: fc.record({
    motor: textArbitrary,
    motorKv: generateOptionalNumber(DRONE_RANGES.motorKv),
    fc: textArbitrary,
    esc: textArbitrary,
    vtx: textArbitrary,
    camera: textArbitrary,
    receiver: textArbitrary,
    antenna: textArbitrary,
    gps: textArbitrary,
  }),
  power: fc.record({
    ...powerFields,
    cells: generateOptionalNumber(DRONE_RANGES.cells),
    packCount: generateOptionalNumber(DRONE_RANGES.packCount),
  }),
  software: fc.record({
    fcFirmware: fc.constantFrom(...FC_FIRMWARES),
    fcVersion: textArbitrary,
    fcTarget: textArbitrary,
    escFirmware: fc.constantFrom(...ESC_FIRMWARES),
    escVersion: textArbitrary,
    escPwmKhz: fc.option(fc.constantFrom(...ESC_PWM_FREQUENCIES)),
  }),
  rates: ratesArbitrary,
  startingPackCount: generateOptionalNumber(DRONE_RANGES.startingPackCount),
  serviceIntervalPacks: generateOptionalNumber(
    DRONE_RANGES.serviceIntervalPacks,
  ),
  serviceIntervalDays: generateOptionalNumber(DRONE_RANGES.serviceIntervalDays),
});

const packArbitrary = fc.record({
  ...powerFields,
  id,
  label: name,
  cells: generateNumber(DRONE_RANGES.cells),
  purchaseDate: fc.option(calendarDate),
  startingCycleCount: generateNumber(CYCLE_COUNT_RANGE),
  notes: textArbitrary,
  isRetired: fc.boolean(),
  chargeState: fc.constantFrom(...CHARGE_STATES),
  chargeStateChangedAt: timestamp,
  createdAt: timestamp,
});

function generateList<Item extends { id: string }>(item: fc.Arbitrary<Item>) {
  return fc.uniqueArray(item, { selector: value => value.id, maxLength: 4 });
}

/** Generates records that each refer to one of parents, and none when parents is empty. */
function generateChildren<Item extends { id: string }>(
  parents: { id: string }[],
  generateChild: (parentId: fc.Arbitrary<string>) => fc.Arbitrary<Item>,
) {
  return parents.length === 0
    ? fc.constant<Item[]>([])
    : generateList(
        generateChild(fc.constantFrom(...parents.map(parent => parent.id))),
      );
}

function generateSnapshot(droneId: fc.Arbitrary<string>) {
  return fc.record({
    id,
    droneId,
    label: name,
    createdAt: timestamp,
    fcFirmware: fc.option(fc.constantFrom(...FC_FIRMWARES)),
    fcVersion: fc.option(textArbitrary),
    text: textArbitrary,
  });
}

function generateEntry(droneId: fc.Arbitrary<string>) {
  return fc.record({
    id,
    droneId,
    kind: fc.constantFrom(...ENTRY_KINDS),
    date: calendarDate,
    createdAt: timestamp,
    packCount: generateNumber(FLIGHT_PACK_RANGE),
    durationSeconds: generateOptionalNumber(DURATION_SECONDS_RANGE),
    status: fc.option(fc.constantFrom(...DRONE_STATUSES)),
    resetsService: fc.boolean(),
    note: textArbitrary,
  });
}

function generateReading(packId: fc.Arbitrary<string>) {
  return fc.record({
    id,
    packId,
    date: calendarDate,
    createdAt: timestamp,
    cellMilliohms: fc.array(generateNumber(RESISTANCE_RANGE), {
      minLength: 1,
      maxLength: DRONE_RANGES.cells.max,
    }),
  });
}

function generatePhoto(droneId: fc.Arbitrary<string>) {
  const bytes = fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' });
  return fc.record({ id: droneId, bytes });
}

export const fleetArbitrary: fc.Arbitrary<Fleet> = fc
  .tuple(generateList(droneArbitrary), generateList(packArbitrary))
  .chain(([drones, batteryPacks]) =>
    fc.record({
      drones: fc.constant(drones),
      batteryPacks: fc.constant(batteryPacks),
      snapshots: generateChildren(drones, generateSnapshot),
      logEntries: generateChildren(drones, generateEntry),
      resistanceReadings: generateChildren(batteryPacks, generateReading),
      photos: generateChildren(drones, generatePhoto).map(
        photos => new Map(photos.map(photo => [photo.id, photo.bytes])),
      ),
    }),
  )
  .chain(fleet => {
    const entryIds = [
      ...fleet.logEntries.map(entry => entry.id),
      'deleted entry',
    ];
    const possibleUses = fleet.batteryPacks.flatMap(pack =>
      [...new Set(entryIds)].map(entryId => ({ packId: pack.id, entryId })),
    );
    return fc.subarray(possibleUses).map(packUses => ({ ...fleet, packUses }));
  });
