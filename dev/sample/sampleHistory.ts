import {
  batteryPackSchema,
  type BatteryPack,
  type ChargeState,
  type ResistanceReading,
} from '../../src/domain/battery/batteryPack';
import { toCalendarDate } from '../../src/domain/dates';
import {
  createEntry,
  type EntryKind,
  type TimelineEntry,
} from '../../src/domain/logbook/logEntry';
import {
  createPendingSnapshot,
  type Snapshot,
} from '../../src/domain/snapshot/snapshot';
import { createSampleCliText } from './sampleCliText';
import { getPastTimestamp } from './sampleDrones';

function createPastEntry(
  dayCount: number,
  droneId: string,
  kind: EntryKind,
  fields: Partial<TimelineEntry>,
): TimelineEntry {
  const createdAt = getPastTimestamp(dayCount);
  return createEntry(droneId, kind, {
    createdAt,
    date: toCalendarDate(createdAt),
    ...fields,
  });
}

export function createSampleEntries(): TimelineEntry[] {
  const flights = Array.from({ length: 48 }, (_, index) => {
    const packCount = 2 + ((index * 7) % 5);
    const isFiver = index % 3 !== 2;
    const dayCount = 1 + Math.round(index * index * 0.09 + index * 2);
    const packIds = isFiver ? ['CNHL #1', 'CNHL #2'] : [];
    return createPastEntry(
      dayCount,
      isFiver ? 'fiver' : 'bando-basher',
      'flight',
      { packCount, durationSeconds: packCount * 230, packIds },
    );
  });
  return [
    ...flights,
    createPastEntry(2, 'porch-whoop', 'crash', {
      note: 'Front left motor wire tore off',
    }),
    createPastEntry(2, 'porch-whoop', 'statusChange', {
      status: 'maintenance',
    }),
    createPastEntry(5, 'fiver', 'partChange', { note: 'New props, 5.1 × 3.6' }),
    createPastEntry(9, 'gate-two', 'statusChange', {
      status: 'grounded',
      note: 'ESC desyncs at full throttle',
    }),
    createPastEntry(12, 'ridge-runner', 'flight', {
      durationSeconds: 1140,
      note: 'Ridge line, 6 km out and back',
    }),
    createPastEntry(30, 'fiver', 'repair', {
      note: 'Rear left arm and all bearings',
      resetsService: true,
    }),
  ];
}

export function createSamplePacks(): BatteryPack[] {
  const createPack = (
    label: string,
    chargeState: ChargeState,
    dayCount: number,
    fields: Partial<BatteryPack> = {},
  ): BatteryPack =>
    batteryPackSchema.parse({
      id: label,
      label,
      cells: 6,
      capacityMah: 1300,
      connector: 'XT60',
      chargeState,
      chargeStateChangedAt: getPastTimestamp(dayCount),
      createdAt: getPastTimestamp(300),
      purchaseDate: toCalendarDate(getPastTimestamp(300)),
      ...fields,
    });
  return [
    createPack('CNHL #1', 'charged', 0, {
      startingCycleCount: 12,
      notes: 'Small dent at one corner.',
    }),
    createPack('CNHL #2', 'charged', 0),
    createPack('CNHL #3', 'charged', 5),
    createPack('CNHL #4', 'used', 1),
    createPack('CNHL #5', 'storage', 20),
    createPack('Molicel 4000', 'charged', 1, {
      chemistry: 'Li-ion',
      capacityMah: 4000,
    }),
    createPack('Old 4S', 'storage', 200, {
      cells: 4,
      capacityMah: 1500,
      isRetired: true,
      startingCycleCount: 180,
    }),
  ];
}

export function createSampleReadings(): ResistanceReading[] {
  return [280, 190, 100, 10].map((dayCount, index) => {
    const createdAt = getPastTimestamp(dayCount);
    const cellMilliohms = [0, 2, 1, 3 + 4 * index, 1, 2].map(
      offset => (40 + 9 * index + offset) / 10,
    );
    return {
      id: `reading-${index}`,
      packId: 'CNHL #1',
      date: toCalendarDate(createdAt),
      createdAt,
      cellMilliohms,
    };
  });
}

export function createSampleSnapshots(): Snapshot[] {
  const samples = [
    {
      label: 'Before the update',
      dayCount: 60,
      fcVersion: '4.5.0',
      text: createSampleCliText('4.5.0', 75),
    },
    {
      label: 'Winter tune',
      dayCount: 6,
      fcVersion: '4.5.1',
      text: createSampleCliText('4.5.1', 85, ['set dyn_notch_count = 1']),
    },
  ];
  return samples.map(({ label, dayCount, fcVersion, text }) => ({
    ...createPendingSnapshot(label, text, {
      fcFirmware: 'Betaflight',
      fcVersion,
    }),
    droneId: 'fiver',
    createdAt: getPastTimestamp(dayCount),
  }));
}
