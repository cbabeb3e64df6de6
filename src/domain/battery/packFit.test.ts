import { buildFullDrone, buildPack } from '../../../test/builders';
import { doesPackFit } from './packFit';

const { power } = buildFullDrone();

test.each([
  [{}, true],
  [{ chemistry: 'LiHV' }, true],
  [{ capacityMah: 650 }, true],
  [{ capacityMah: 2600 }, true],
  [{ capacityMah: null }, true],
  [{ capacityMah: 649 }, false],
  [{ capacityMah: 2601 }, false],
  [{ cells: 4 }, false],
  [{ connector: 'XT30' }, false],
  [{ isRetired: true }, false],
])('a pack with %j fits a 6S 1300 mAh XT60 drone: %s', (fields, expected) => {
  expect(doesPackFit(buildPack(fields), power)).toBe(expected);
});

test('a drone without a capacity takes any capacity', () => {
  const pack = buildPack({ capacityMah: 8000 });
  expect(doesPackFit(pack, { ...power, capacityMah: null })).toBe(true);
});

test('no pack fits a drone without a cell count', () => {
  expect(doesPackFit(buildPack(), { ...power, cells: null })).toBe(false);
});
