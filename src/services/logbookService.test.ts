import fc from 'fast-check';
import { seedStorage } from '../../test/acceptance/storage';
import { buildDrone, buildEntry, buildPack } from '../../test/builders';
import { createTestPlatform } from '../../test/fakes/testPlatform';
import { createServices } from './services';

const DRONE_IDS = ['first', 'second'];

async function startServices(seed) {
  const platform = await createTestPlatform();
  const drones = DRONE_IDS.map(id => buildDrone({ id }));
  await seedStorage(platform, { drones, ...seed });
  return createServices(platform);
}

async function loadSummary(...entryFields) {
  const { fleet } = await startServices({
    logEntries: entryFields.map((fields, index) =>
      buildEntry('first', {
        createdAt: `2026-06-01T12:00:0${index}.000Z`,
        ...fields,
      }),
    ),
  });
  const { logSummaries } = await fleet.loadRecords();
  return logSummaries.find(({ id }) => id === 'first').summary;
}

test('pages hold each entry once, newest first, also where dates and times tie', async () => {
  const entryArbitrary = fc.record({
    droneId: fc.constantFrom(...DRONE_IDS),
    date: fc.constantFrom('2025-12-31', '2026-01-01'),
    createdAt: fc.constantFrom(
      '2026-01-01T08:00:00.000Z',
      '2026-01-01T09:00:00.000Z',
    ),
    id: fc.uuid(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(entryArbitrary, {
        selector: entry => entry.id,
        size: 'medium',
      }),
      fc.constantFrom(null, 'first'),
      fc.integer({ min: 1, max: 7 }),
      async (entryFields, droneId, limit) => {
        const logEntries = entryFields.map(fields =>
          buildEntry(fields.droneId, fields),
        );
        const { logbook } = await startServices({ logEntries });
        const loadedEntries = [];
        let page;
        do {
          const after = loadedEntries.at(-1);
          page = await logbook.loadTimelinePage({ droneId, limit, after });
          loadedEntries.push(...page);
        } while (page.length === limit);

        const getKey = ({ date, createdAt, id }) => date + createdAt + id;
        expect(loadedEntries.map(getKey)).toEqual(
          logEntries
            .filter(entry => entry.droneId === (droneId ?? entry.droneId))
            .map(getKey)
            .sort()
            .reverse(),
        );
      },
    ),
    { numRuns: 40 },
  );
});

test('an entry is loaded with its packs', async () => {
  const entry = buildEntry('first', { packIds: ['pack'], note: 'Windy' });
  const { logbook } = await startServices({
    logEntries: [entry],
    batteryPacks: [buildPack({ id: 'pack' })],
    packUses: [{ packId: 'pack', entryId: entry.id }],
  });
  expect(await logbook.loadTimelinePage({ droneId: null, limit: 9 })).toEqual([
    entry,
  ]);
});

describe('packs per month', () => {
  async function loadFlownMonths(droneId, logEntries) {
    const { logbook } = await startServices({ logEntries });
    const months = await logbook.loadMonthlyPackCounts(droneId, '2026-06-15');
    return months
      .filter(({ packCount }) => packCount > 0)
      .map(({ month, packCount }) => `${month} ${packCount}`);
  }

  test.each([
    [null, ['2025-07 2', '2026-06 7']],
    ['first', ['2025-07 2', '2026-06 3']],
  ])('cover 12 months for droneId %s', async (droneId, expectedMonths) => {
    const logEntries = [
      buildEntry('first', { date: '2025-06-30' }),
      buildEntry('first', { date: '2025-07-01', packCount: 2 }),
      buildEntry('first', { packCount: 3 }),
      buildEntry('second', { packCount: 4 }),
    ];
    expect(await loadFlownMonths(droneId, logEntries)).toEqual(expectedMonths);
  });

  test('follow the date of an entry that was made in another time zone', async () => {
    const entry = buildEntry('first', {
      date: '2026-06-01',
      createdAt: new Date('2026-06-01T00:30+14:00').toISOString(),
    });
    expect(await loadFlownMonths(null, [entry])).toEqual(['2026-06 1']);
  });
});

describe('a drone’s summary', () => {
  const service = { kind: 'repair', resetsService: true };

  test('totals its flights, and takes the last date from a flight', async () => {
    expect(
      await loadSummary(
        { date: '2026-05-02', packCount: 3, durationSeconds: 600 },
        { date: '2026-05-01', packCount: 2 },
        { date: '2026-05-09', kind: 'note' },
      ),
    ).toMatchObject({
      packCount: 5,
      durationSeconds: 600,
      lastFlownOn: '2026-05-02',
    });
  });

  test('counts the packs after the latest service, within its day too', async () => {
    expect(
      await loadSummary(
        { ...service, date: '2026-01-01' },
        { packCount: 1 },
        service,
        { packCount: 2 },
        { packCount: 4, date: '2026-05-31' },
        { kind: 'repair' },
      ),
    ).toMatchObject({ packCountSinceService: 2, lastServicedOn: '2026-06-01' });
  });

  test.each([
    ['Maintenance', 'maintenance', 'crash'],
    ['Ready', 'ready', 'statusChange'],
  ])(
    'after a crash and a change to %s, has the matching status cause',
    async (_, status, expectedKind) => {
      const { statusCause } = await loadSummary(
        { kind: 'crash' },
        { kind: 'statusChange', status },
      );
      expect(statusCause.kind).toBe(expectedKind);
    },
  );
});
