import { buildDrone } from '../../../test/builders';
import {
  countDronesByStatus,
  filterDrones,
  groupDronesByStatus,
} from './fleetRows';

const OLD_RACER = buildDrone({ droneClass: 'racing', status: 'retired' });
const RACER = buildDrone({ droneClass: 'racing', status: 'ready' });
const FIVER = buildDrone({ droneClass: 'freestyle', status: 'ready' });
const DRONES = [OLD_RACER, RACER, FIVER];

test('any value of one filter matches', () => {
  expect(filterDrones(DRONES, ['ready', 'retired'], [])).toEqual(DRONES);
});

test('the status filter and the class filter must both match', () => {
  expect(filterDrones(DRONES, ['ready'], ['racing'])).toEqual([RACER]);
});

test('groups follow the status order, keep the sort order and omit empty ones', () => {
  expect(groupDronesByStatus(DRONES)).toEqual([
    { groupStatus: 'ready', droneCount: 2 },
    RACER,
    FIVER,
    { groupStatus: 'retired', droneCount: 1 },
    OLD_RACER,
  ]);
});

test('every status has a count', () => {
  expect(countDronesByStatus(DRONES)).toEqual({
    ready: 2,
    maintenance: 0,
    building: 0,
    grounded: 0,
    retired: 1,
  });
});
