import { readFixture } from '../../../test/backupDevice';
import { createDefaultRates } from '../rates/rates';
import { CURRENT_SCHEMA_VERSION, migrateDocument } from './migrations';
import { parseBackup } from './parseBackup';

const INVALID_MESSAGE = 'This file is not a valid fleet backup';
const SCHEMA_VERSIONS = Array.from(
  { length: CURRENT_SCHEMA_VERSION },
  (_, index) => index + 1,
);

/** Parses a fixture after editDocument has changed it in place. */
function parseFixture(
  editDocument = _ => {},
  schemaVersion = CURRENT_SCHEMA_VERSION,
) {
  const document = JSON.parse(readFixture(schemaVersion));
  editDocument(document);
  return parseBackup(document, async () => {});
}

function setValue(document, path, value) {
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], document)[lastKey] = value;
}

function parseWithValue(path, value) {
  return parseFixture(document => setValue(document, path, value));
}

describe('versions', () => {
  test.each(SCHEMA_VERSIONS)('the version %i fixture parses', async version => {
    const backup = await parseFixture(undefined, version);
    expect(backup.schemaVersion).toBe(version);
    expect(backup.records.drones.map(({ name }) => name)).toEqual([
      'Fiver',
      'Höhenflug 七',
      'Porch Whoop',
    ]);
  });

  test.each(SCHEMA_VERSIONS)(
    'migrating version %i leaves its input unchanged',
    version => {
      const document = JSON.parse(readFixture(version));
      expect(migrateDocument(document).schemaVersion).toBe(
        CURRENT_SCHEMA_VERSION,
      );
      expect(document).toEqual(JSON.parse(readFixture(version)));
    },
  );

  test('version 1 gains empty software and the default Betaflight rates', async () => {
    const [drone] = (await parseFixture(undefined, 1)).records.drones;
    expect(drone.software).toEqual({
      fcFirmware: 'other',
      fcVersion: '',
      fcTarget: '',
      escFirmware: 'other',
      escVersion: '',
      escPwmKhz: null,
    });
    expect(drone.rates).toEqual(createDefaultRates('Betaflight'));
  });

  test('version 3 keeps its snapshots and gains an empty logbook', async () => {
    expect((await parseFixture(undefined, 3)).records).toMatchObject({
      snapshots: [{ label: 'Before 4.5.2' }],
      logEntries: [],
      batteryPacks: [],
    });
  });

  test('a higher version is refused whatever its records hold', async () => {
    const document = { schemaVersion: CURRENT_SCHEMA_VERSION + 1, drones: [7] };
    await expect(parseBackup(document, async () => {})).rejects.toMatchObject({
      message: 'Backup made by a newer version',
    });
  });
});

describe('enums', () => {
  test.each([
    ['drones.0.droneClass', 'LONGRANGE', 'longRange'],
    ['drones.0.power.chemistry', 'li-ION', 'Li-ion'],
    ['drones.0.rates.rateType', 'actual', 'Actual'],
    ['drones.0.software.escPwmKhz', '96', 96],
    ['drones.0.status', null, 'building'],
    ['logEntries.0.kind', 'PartChange', 'partChange'],
  ])(
    '%s %j reads as %j without an adjustment',
    async (path, value, expected) => {
      const backup = await parseWithValue(path, value);
      expect(backup.records).toHaveProperty(path, expected);
      expect(backup.adjustments).toEqual([]);
    },
  );

  test.each([
    ['drones.0.droneClass', 'other', 'Drone “Fiver”: Class “X” becomes Other.'],
    [
      'drones.0.status',
      'building',
      'Drone “Fiver”: Status “X” becomes Building.',
    ],
    [
      'drones.0.power.chemistry',
      'LiPo',
      'Drone “Fiver”: Chemistry “X” becomes LiPo.',
    ],
    [
      'drones.0.power.connector',
      'other',
      'Drone “Fiver”: Connector “X” becomes Other.',
    ],
    [
      'drones.0.software.fcFirmware',
      'other',
      'Drone “Fiver”: FC firmware “X” becomes Other.',
    ],
    [
      'drones.0.software.escFirmware',
      'other',
      'Drone “Fiver”: ESC firmware “X” becomes Other.',
    ],
    [
      'drones.0.software.escPwmKhz',
      null,
      'Drone “Fiver”: PWM frequency “X” becomes empty.',
    ],
    [
      'snapshots.0.fcFirmware',
      'other',
      'Snapshot “Before 4.5.2”: FC firmware “X” becomes Other.',
    ],
    [
      'logEntries.0.kind',
      'note',
      'Logbook entry “2026-12-20”: Kind “X” becomes Note.',
    ],
    [
      'batteryPacks.0.chargeState',
      'storage',
      'Pack “6S 1”: Charge state “X” becomes Storage.',
    ],
  ])(
    'an unknown %s becomes %j and is listed',
    async (path, expected, sentence) => {
      const backup = await parseWithValue(path, 'X');
      expect(backup.records).toHaveProperty(path, expected);
      expect(backup.adjustments).toEqual([sentence]);
    },
  );

  test('an unknown rate type becomes Betaflight with its defaults', async () => {
    const { records } = await parseWithValue('drones.0.rates.rateType', 'X');
    expect(records.drones[0].rates).toEqual(createDefaultRates('Betaflight'));
  });

  test('a long unknown value is shortened in its sentence', async () => {
    const { adjustments } = await parseWithValue(
      'drones.0.status',
      '🔧'.repeat(500),
    );
    expect(adjustments[0]).toContain(`“${'🔧'.repeat(60)}…”`);
  });
});

describe('accepted input', () => {
  test.each([
    ['drones.0.frame', undefined, ''],
    ['drones.0.auwG', undefined, null],
    ['drones.0.rates', null, createDefaultRates('Betaflight')],
    ['drones.0.power.packCount', 150, 150],
    ['drones.0.photoUri', '../../SQLite/fleet.db', null],
    [
      'drones.0.updatedAt',
      '2026-11-02T19:05:00+02:00',
      '2026-11-02T17:05:00.000Z',
    ],
    ['snapshots', undefined, []],
  ])('%s %j reads as %j', async (path, value, expected) => {
    const { records } = await parseWithValue(path, value);
    expect(records).toHaveProperty(path, expected);
  });

  test('notes may exceed the limit of the form', async () => {
    const { records } = await parseWithValue(
      'drones.0.notes',
      'x'.repeat(30_000),
    );
    expect(records.drones[0].notes).toHaveLength(30_000);
  });

  test('an unknown field is dropped', async () => {
    expect(await parseWithValue('drones.0.colour', 'red')).toEqual(
      await parseFixture(),
    );
  });

  test('an unreadable export date is null', async () => {
    expect((await parseWithValue('exportedAt', 'today')).exportedAt).toBeNull();
  });
});

describe('references', () => {
  test('the records of a drone that is not in the file are omitted and listed', async () => {
    const backup = await parseFixture(document => document.drones.shift());
    expect(backup.records).toMatchObject({
      snapshots: [],
      logEntries: [{ kind: 'statusChange' }],
    });
    expect(backup.adjustments).toEqual([
      'Left out: 1 snapshot whose drone is not in this backup.',
      'Left out: 2 logbook entries whose drone is not in this backup.',
      'Left out: 1 photo whose drone is not in this backup.',
    ]);
  });

  test('the records of a pack that is not in the file are omitted and listed', async () => {
    const backup = await parseFixture(document =>
      document.batteryPacks.shift(),
    );
    expect(backup.records.packUses).toHaveLength(1);
    expect(backup.adjustments).toEqual([
      'Left out: 2 pack cycles whose pack is not in this backup.',
      'Left out: 1 resistance reading whose pack is not in this backup.',
    ]);
  });

  test('a pack use needs no entry', async () => {
    const { records } = await parseWithValue('logEntries', []);
    expect(records.packUses).toHaveLength(3);
  });
});

describe('refusals', () => {
  test.each([
    ['drones.1.name', undefined, 'Drone 2, Name: Give this drone a name.'],
    ['drones.0.droneClass', undefined, 'Drone “Fiver”, Class: Choose a class.'],
    [
      'drones.0.dryWeightG',
      5001,
      'Drone “Fiver”, Dry weight: Must be 0 to 5,000 g.',
    ],
    [
      'drones.0.power.cells',
      'six',
      'Drone “Fiver”, Cell count: Must be a number.',
    ],
    [
      'drones.0.rates.yaw.expo',
      2,
      'Drone “Fiver”, rates.yaw.expo: Must be 0 to 1.',
    ],
    [
      'logEntries.0.date',
      '2026-02-30',
      'Logbook entry “2026-02-30”, date: Must be written like 2026-12-31.',
    ],
    ['batteryPacks.1', null, 'Pack 2: Missing.'],
    ['drones.0.id', '', 'Drone “Fiver”, id: Not a valid value.'],
    ['photos', {}, 'Its list of photos is not readable.'],
  ])('%s %j is refused with its cause', async (path, value, detail) => {
    await expect(parseWithValue(path, value)).rejects.toMatchObject({
      message: INVALID_MESSAGE,
      detail,
    });
  });

  test.each([
    'drones',
    'snapshots',
    'logEntries',
    'batteryPacks',
    'packUses',
    'resistanceReadings',
    'photos',
  ])('a duplicate id in %s is refused', async name => {
    await expect(
      parseFixture(document => document[name].push(document[name][0])),
    ).rejects.toMatchObject({
      message: INVALID_MESSAGE,
      detail: expect.stringContaining('has the same id as another'),
    });
  });

  test.each([0, 1.5, '2', undefined])(
    'schemaVersion %j is refused',
    async value => {
      await expect(parseWithValue('schemaVersion', value)).rejects.toThrow(
        INVALID_MESSAGE,
      );
    },
  );
});
