import fc from 'fast-check';
import { buildDrone, buildPack } from '../../../test/builders';
import { allocatePacks } from './allocatePacks';
import { doesPackFit } from './packFit';

function buildReadyDrone(power = {}) {
  return buildDrone({
    status: 'ready',
    power: { cells: 6, capacityMah: 1300, connector: 'XT60', ...power },
  });
}

function buildChargedPacks(count, fields = {}) {
  return Array.from({ length: count }, () =>
    buildPack({ chargeState: 'charged', ...fields }),
  );
}

function listPackCounts(drones, packs) {
  return allocatePacks(drones, packs).map(({ packCount }) => packCount);
}

test('packs that fit two drones are counted once', () => {
  const drones = [buildReadyDrone(), buildReadyDrone()];
  expect(listPackCounts(drones, buildChargedPacks(5))).toEqual([3, 2]);
});

test('only Ready drones are listed', () => {
  const drone = { ...buildReadyDrone(), status: 'maintenance' };
  expect(allocatePacks([drone], buildChargedPacks(1))).toEqual([]);
});

test.each([
  { chargeState: 'used' },
  { chargeState: 'storage' },
  { isRetired: true },
])('a pack with %j is not counted', fields => {
  expect(
    listPackCounts([buildReadyDrone()], buildChargedPacks(1, fields)),
  ).toEqual([0]);
});

test('a drone that takes any pack leaves another drone its only one', () => {
  const drones = [
    buildReadyDrone({ capacityMah: null }),
    buildReadyDrone({ capacityMah: 4000 }),
  ];
  const packs = [
    ...buildChargedPacks(1, { capacityMah: 4000 }),
    ...buildChargedPacks(1),
  ];
  expect(listPackCounts(drones, packs)).toEqual([1, 1]);
});

test.each([
  [6, [1, 5]],
  [8, [2, 6]],
])('%i packs for preferred counts of 1 and 5 give %j', (count, expected) => {
  const drones = [1, 5].map(packCount => buildReadyDrone({ packCount }));
  expect(listPackCounts(drones, buildChargedPacks(count))).toEqual(expected);
});

describe('against every possible assignment', () => {
  const capacity = fc.constantFrom(null, 650, 1300, 2600, 5200);
  const cells = fc.constantFrom(4, 6, 6);
  const droneArbitrary = fc
    .record({
      cells,
      capacityMah: capacity,
      packCount: fc.option(fc.integer({ min: 0, max: 3 })),
    })
    .map(buildReadyDrone);
  const packArbitrary = fc
    .record({ cells, capacityMah: capacity })
    .map(fields => buildPack({ ...fields, chargeState: 'charged' }));

  /** Returns the pack counts per drone of each way to assign every pack that fits a drone. */
  function listAssignments(drones, packs) {
    let assignments = [drones.map(() => 0)];
    for (const pack of packs) {
      const indices = [...drones.keys()].filter(index =>
        doesPackFit(pack, drones[index].power),
      );
      if (indices.length > 0) {
        assignments = assignments.flatMap(counts =>
          indices.map(index => counts.with(index, counts[index] + 1)),
        );
      }
    }
    return assignments;
  }

  function checkFleets(assertCounts) {
    fc.assert(
      fc.property(
        fc.array(droneArbitrary, { minLength: 1, maxLength: 4 }),
        fc.array(packArbitrary, { maxLength: 6 }),
        (drones, packs) =>
          assertCounts(
            listPackCounts(drones, packs),
            listAssignments(drones, packs),
            drones.map(drone => drone.power.packCount ?? Infinity),
          ),
      ),
      { numRuns: 500 },
    );
  }

  const sumWithinLimits = (counts, limits) =>
    counts.reduce(
      (sum, count, index) => sum + Math.min(count, limits[index]),
      0,
    );

  test('every pack that fits a drone is counted exactly once', () => {
    checkFleets((counts, assignments) => {
      expect(assignments.map(String)).toContain(String(counts));
    });
  });

  test.each([
    ['flies more drones', preferredCount => Math.min(preferredCount, 1)],
    ['fills more of the preferred counts', preferredCount => preferredCount],
  ])('no assignment %s', (_, getLimit) => {
    checkFleets((counts, assignments, preferredCounts) => {
      const limits = preferredCounts.map(getLimit);
      expect(sumWithinLimits(counts, limits)).toBe(
        Math.max(...assignments.map(other => sumWithinLimits(other, limits))),
      );
    });
  });
});
